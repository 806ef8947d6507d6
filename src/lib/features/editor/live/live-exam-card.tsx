import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import type { EditorLiveExam, LiveStatus } from '@/src/lib/api/api';
import { useCancelLiveExamMutation } from '@/src/lib/api/editor-endpoints';
import { Badge } from '@/src/lib/components/badge';
import { Button } from '@/src/lib/components/button';
import { Card } from '@/src/lib/components/card';
import { ConfirmationDialog } from '@/src/lib/components/dialog';
import { Column, Divider, Row } from '@/src/lib/components/layout';
import { Statistic } from '@/src/lib/components/statistic';
import { Text } from '@/src/lib/components/text';
import { formatDateWithYear, formatNumber, formatTime } from '@/src/lib/i18n/format';
import { useLanguage } from '@/src/lib/i18n/use-language';
import { spacing, type Tone } from '@/src/lib/theme/tokens';
import { useEditorRequest } from '../use-editor-request';

const statusTones: Record<LiveStatus, Tone> = {
  scheduled: 'primary',
  open: 'danger',
  closed: 'warning',
  ranked: 'success',
  cancelled: 'neutral',
};

export function LiveExamCard({ exam }: { exam: EditorLiveExam }): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  return (
    <Card role="group" aria-label={exam.title[language]}>
      <Column gap="sm">
        <Row wrap justify="space-between">
          <Text bold>{exam.title[language]}</Text>
          <Badge tone={statusTones[exam.status]} label={t(`editorLive.status.${exam.status}`)} />
        </Row>
        <Text variant="small" color="textMuted">
          {`${formatDateWithYear(t, exam.startsAt)}, ${formatTime(t, exam.startsAt)} – ${formatTime(t, exam.endsAt)} IST`}
        </Text>
        <Divider />
        <Row align="flex-start">
          <Statistic
            value={formatNumber(exam.registeredCount)}
            label={t('editorLive.registered')}
          />
          <Statistic
            value={formatNumber(exam.freeRegistrationCount)}
            label={t('editorLive.onFreeQuota')}
          />
          <Statistic value={formatNumber(exam.participantCount)} label={t('editorLive.entered')} />
        </Row>
        {(exam.canCancel || exam.canReschedule) && (
          <Row wrap justify="flex-end" style={styles.actions}>
            {exam.canCancel && <CancelButton exam={exam} />}
            {exam.canReschedule && (
              <Button
                variant="text"
                icon="calendar-edit"
                label={t('editorLive.reschedule')}
                onPress={() => router.push(`/editor/live/${exam.id}`)}
              />
            )}
          </Row>
        )}
      </Column>
    </Card>
  );
}

function CancelButton({ exam }: { exam: EditorLiveExam }): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const runRequest = useEditorRequest();
  const [isConfirming, setIsConfirming] = useState(false);
  const [cancelLiveExam, cancellation] = useCancelLiveExamMutation();
  const cancelExam = async (): Promise<void> => {
    await runRequest(cancelLiveExam(exam.id), t('editorLive.cancelled'));
    setIsConfirming(false);
  };
  return (
    <>
      <Button
        variant="text"
        icon="calendar-remove-outline"
        label={t('editorLive.cancel')}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmationDialog
        destructive
        visible={isConfirming}
        title={t('editorLive.cancelTitle')}
        message={t(
          exam.status === 'scheduled' ? 'editorLive.cancelMessage' : 'editorLive.cancelOpenMessage',
          { title: exam.title[language] },
        )}
        confirmLabel={t('editorLive.confirmCancel')}
        cancelLabel={t('editorLive.keep')}
        loading={cancellation.isLoading}
        onConfirm={() => void cancelExam()}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({ actions: { rowGap: 0, marginBottom: -spacing.sm } });
