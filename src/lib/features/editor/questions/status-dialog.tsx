import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { QuestionStatus, StatusChange } from '@/src/lib/api/api';
import { ConfirmationDialog } from '@/src/lib/components/dialog';
import { useSnackbar } from '@/src/lib/components/snackbar';
import { useLanguage } from '@/src/lib/i18n/use-language';
import { useEditorRequest } from '../use-editor-request';
import { formatStatusChange } from './format-status-change';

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
    showSnackbar({ message: formatStatusChange(t, language, status, change) });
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
