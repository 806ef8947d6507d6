import { useState, type ReactElement } from 'react';
import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import type { QuestionStatus, StatusChange } from '@/src/lib/api/api';
import { ConfirmationDialog } from '@/src/lib/components/dialog';
import { useSnackbar } from '@/src/lib/components/snackbar';
import type { Language } from '@/src/lib/i18n/language';
import { useLanguage } from '@/src/lib/i18n/use-language';
import { useEditorRequest } from '../use-editor-request';

/** Describes what a status change did to the mocks; empty when it affected none. */
export function formatMockChanges(
  t: TFunction,
  language: Language,
  { replacedCount, shortMocks }: Pick<StatusChange, 'replacedCount' | 'shortMocks'>,
): string[] {
  const titles = shortMocks.map(({ title }) => title[language]).join(', ');
  return [
    replacedCount > 0 && t('editorQuestions.replaced', { count: replacedCount }),
    shortMocks.length > 0 && t('editorQuestions.shortMocks', { titles }),
  ].filter((sentence) => sentence !== false);
}

interface StatusDialogProps {
  status: QuestionStatus;
  questionCount: number;
  sendRequest: () => { unwrap: () => Promise<StatusChange> };
  onChanged?: () => void;
  onClose: () => void;
}

/** Confirms a status change of one or more questions, sends it and shows its outcome. */
export function StatusDialog({
  status,
  questionCount,
  sendRequest,
  onChanged,
  onClose,
}: StatusDialogProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const runRequest = useEditorRequest();
  const showSnackbar = useSnackbar();
  const [isSending, setIsSending] = useState(false);

  const changeStatus = async (): Promise<void> => {
    setIsSending(true);
    const change = (await runRequest(sendRequest()))?.data;
    onClose();
    if (!change) return;
    const sentences = [
      t(`editorQuestions.change.${status}.done`, { count: change.changedCount }),
      change.incompleteCount > 0 &&
        t('editorQuestions.leftIncomplete', { count: change.incompleteCount }),
      ...formatMockChanges(t, language, change),
    ];
    showSnackbar({ message: sentences.filter(Boolean).join(' ') });
    onChanged?.();
  };

  return (
    <ConfirmationDialog
      visible
      destructive={status === 'withdrawn'}
      title={t(`editorQuestions.change.${status}.title`, { count: questionCount })}
      message={t(`editorQuestions.change.${status}.message`)}
      confirmLabel={t(`editorQuestions.change.${status}.action`)}
      loading={isSending}
      onConfirm={() => void changeStatus()}
      onClose={onClose}
    />
  );
}
