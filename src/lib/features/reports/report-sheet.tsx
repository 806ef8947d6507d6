import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { router } from 'expo-router';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useCreateReportMutation, type ReportReason } from '@/src/lib/api/api';
import { Banner } from '@/src/lib/components/banner';
import { Button } from '@/src/lib/components/button';
import { FormSheet } from '@/src/lib/components/form-sheet';
import { FormTextField } from '@/src/lib/components/form-text-field';
import { SelectionRow } from '@/src/lib/components/list';
import { useSnackbar } from '@/src/lib/components/snackbar';
import { Text } from '@/src/lib/components/text';
import { getErrorCode, getErrorMessage } from '@/src/lib/i18n/error-message';
import { spacing } from '@/src/lib/theme/tokens';

export const MAX_NOTE_LENGTH = 500;

const REASONS: ReportReason[] = ['wrong_answer', 'wrong_question', 'translation_error', 'other'];

export function ReportSheet({
  questionId,
  onClose,
}: {
  questionId: string;
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const showSnackbar = useSnackbar();
  const [createReport, { error, isLoading }] = useCreateReportMutation();
  const { control, handleSubmit, formState } = useForm<{ reason: ReportReason; note: string }>({
    defaultValues: { note: '' },
  });
  const isDuplicate = getErrorCode(error) === 'already_reported';

  const openMyReports = (): void => {
    onClose();
    router.push('/reports');
  };
  const sendReport = handleSubmit(async (values) => {
    const { data: report } = await createReport({ questionId, ...values });
    if (!report) return;
    onClose();
    showSnackbar({
      message: t('reports.sent'),
      action: { label: t('reports.title'), onPress: openMyReports },
    });
  });

  return (
    <FormSheet
      title={t('reports.report')}
      hasChanges={Boolean(formState.dirtyFields.note) && !isDuplicate}
      onClose={onClose}
    >
      <Controller
        control={control}
        name="reason"
        rules={{ required: true }}
        render={({ field }) => (
          <View role="radiogroup" aria-label={t('reports.reason')} style={styles.reasons}>
            {REASONS.map((reason) => (
              <SelectionRow
                key={reason}
                role="radio"
                title={t(`reports.reasons.${reason}`)}
                selected={field.value === reason}
                onPress={() => field.onChange(reason)}
              />
            ))}
          </View>
        )}
      />
      {formState.errors.reason && (
        <Text role="alert" variant="small" color="danger">
          {t('reports.chooseReason')}
        </Text>
      )}
      <FormTextField
        multiline
        showCounter
        control={control}
        name="note"
        maxLength={MAX_NOTE_LENGTH}
        label={t('reports.note')}
        placeholder={t('reports.notePlaceholder')}
      />
      {error && (
        <Banner tone={isDuplicate ? 'warning' : 'danger'} message={getErrorMessage(t, error)} />
      )}
      {isDuplicate ? (
        <Button variant="secondary" label={t('reports.seeMine')} onPress={openMyReports} />
      ) : (
        <Button label={t('reports.send')} loading={isLoading} onPress={() => void sendReport()} />
      )}
    </FormSheet>
  );
}

const styles = StyleSheet.create({ reasons: { marginHorizontal: -spacing.md } });
