import { useState, type ReactElement } from 'react';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useCancelLiveExamMutation, type EditorLiveExam, type LiveStatus } from '@/src/lib/api/api';
import { useListEditorLiveExamPagesInfiniteQuery } from '@/src/lib/api/editor-endpoints';
import { Badge } from '@/src/lib/components/badge';
import { Button } from '@/src/lib/components/button';
import { Card } from '@/src/lib/components/card';
import { ConfirmationDialog } from '@/src/lib/components/dialog';
import { EmptyState } from '@/src/lib/components/empty-state';
import { Column, Divider, Row } from '@/src/lib/components/layout';
import { PagedList } from '@/src/lib/components/paged-list';
import { QueryState } from '@/src/lib/components/query-state';
import { Screen, ScreenFooter } from '@/src/lib/components/screen';
import { Statistic } from '@/src/lib/components/statistic';
import { Text } from '@/src/lib/components/text';
import { TopBar } from '@/src/lib/components/top-bar';
import { formatDateWithYear, formatNumber, formatTime } from '@/src/lib/i18n/format';
import { useLanguage } from '@/src/lib/i18n/use-language';
import type { Tone } from '@/src/lib/theme/tokens';
import { useEditorRequest } from '../use-editor-request';

const statusTones: Record<LiveStatus, Tone> = {
  scheduled: 'primary',
  open: 'danger',
  closed: 'warning',
  ranked: 'success',
  cancelled: 'neutral',
};

export function EditorLiveListScreen(): ReactElement {
  const { t } = useTranslation();
  const examsQuery = useListEditorLiveExamPagesInfiniteQuery();
  return (
    <Screen header={<TopBar title={t('editor.areas.live.title')} />}>
      <QueryState query={examsQuery} skeletonHeights={[190, 190, 140]}>
        {({ pages }) => (
          <PagedList
            query={examsQuery}
            data={pages.flatMap((page) => page.items)}
            keyExtractor={(exam) => exam.id}
            renderItem={({ item }) => <LiveExamCard exam={item} />}
            ListEmptyComponent={
              <EmptyState
                illustration="timer"
                title={t('editorLive.emptyTitle')}
                message={t('editorLive.mockHint')}
              />
            }
          />
        )}
      </QueryState>
      <ScreenFooter>
        <Button
          icon="plus"
          label={t('editorLive.schedule')}
          onPress={() => router.push('/editor/live/new')}
        />
      </ScreenFooter>
    </Screen>
  );
}

function LiveExamCard({ exam }: { exam: EditorLiveExam }): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  return (
    <Card role="group" aria-label={exam.title[language]}>
      <Column gap="sm">
        <Row align="flex-start">
          <Column fill>
            <Text bold>{exam.title[language]}</Text>
          </Column>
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
          <Row justify="flex-end">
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
  const runRequest = useEditorRequest();
  const [isConfirming, setIsConfirming] = useState(false);
  const [cancelLiveExam, cancellation] = useCancelLiveExamMutation();
  const cancel = async (): Promise<void> => {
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
        )}
        confirmLabel={t('editorLive.confirmCancel')}
        cancelLabel={t('editorLive.keep')}
        loading={cancellation.isLoading}
        onConfirm={() => void cancel()}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
