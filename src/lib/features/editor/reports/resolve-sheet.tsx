import type { ReactElement } from 'react';
import { router } from 'expo-router';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useResolveReportsMutation } from '@/src/lib/api/editor-endpoints';
import { Banner } from '@/src/lib/components/banner';
import { Button } from '@/src/lib/components/button';
import { FormSheet } from '@/src/lib/components/form-sheet';
import { FormTextField } from '@/src/lib/components/form-text-field';
import { useSnackbar } from '@/src/lib/components/snackbar';
import { Text } from '@/src/lib/components/text';
import { getErrorCode, getErrorMessage } from '@/src/lib/i18n/error-message';
import { useLanguage } from '@/src/lib/i18n/use-language';
import { MAX_NOTE_LENGTH } from '../../reports/report-sheet';
import { formatMockChanges } from '../questions/format-status-change';

export type ResolveAction = 'withdraw' | 'reject';

export function ResolveSheet({
  questionId,
  action,
  onClose,
}: {
  questionId: string;
  action: ResolveAction;
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const showSnackbar = useSnackbar();
  const [resolveReports, { error, isLoading }] = useResolveReportsMutation();
  const { control, handleSubmit, formState } = useForm({ defaultValues: { editorNote: '' } });

  const sendResolution = handleSubmit(async ({ editorNote }) => {
    const { data: resolution } = await resolveReports({
      questionId,
      resolveReportsRequest: { action, editorNote },
    });
    if (!resolution) return;
    const outcome = t(`editorReports.${action}.done`, { count: resolution.resolvedCount });
    showSnackbar({ message: [outcome, ...formatMockChanges(t, language, resolution)].join(' ') });
    onClose();
    router.dismissTo('/editor/reports');
  });

  return (
    <FormSheet
      title={t(`editorReports.${action}.title`)}
      hasChanges={formState.isDirty}
      onClose={onClose}
    >
      <Text color="textMuted">{t(`editorReports.${action}.message`)}</Text>
      <FormTextField
        multiline
        showCounter
        control={control}
        name="editorNote"
        maxLength={MAX_NOTE_LENGTH}
        label={t(action === 'reject' ? 'editorReports.reply' : 'editorReports.optionalReply')}
        rules={{
          validate: (text) =>
            action !== 'reject' || text.trim() !== '' || t('editorReports.replyRequired'),
        }}
      />
      {error && (
        <Banner
          tone="danger"
          message={
            getErrorCode(error) === 'edit_conflict'
              ? t('editorReports.alreadyResolved')
              : getErrorMessage(t, error)
          }
        />
      )}
      <Button
        variant={action === 'withdraw' ? 'danger' : 'primary'}
        label={t(`editorReports.${action}.confirm`)}
        loading={isLoading}
        onPress={() => void sendResolution()}
      />
    </FormSheet>
  );
}
