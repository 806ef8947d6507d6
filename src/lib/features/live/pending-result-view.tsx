import type { ReactElement } from 'react';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import type { PendingResult } from '@/src/lib/api/api';
import { Button } from '@/src/lib/components/button';
import { EmptyState } from '@/src/lib/components/empty-state';
import { IconTile } from '@/src/lib/components/icon';
import { ListGroup, ListRow } from '@/src/lib/components/list';
import { ScreenContent, ScreenFooter } from '@/src/lib/components/screen';
import { formatTime } from '@/src/lib/i18n/format';
import { PublicationCountdown } from './countdown';

/** The result of a live attempt whose exam has not closed. */
export function PendingResultView({
  result,
  onRefresh,
}: {
  result: PendingResult;
  onRefresh: () => unknown;
}): ReactElement {
  const { t } = useTranslation();
  const { answeredCount, questionCount, scoreAvailableAt, rankingAt } = result;
  return (
    <>
      <ScreenContent onRefresh={onRefresh}>
        <EmptyState
          illustration="timer"
          title={t('results.rankPending')}
          message={t('live.pending.message')}
        />
        <ListGroup>
          <ListRow
            leading={<IconTile name="check" tone="success" />}
            title={t(
              `live.pending.${result.state === 'submitted' ? 'submitted' : 'autoSubmitted'}`,
            )}
            subtitle={t('live.pending.answered', { answeredCount, questionCount })}
          />
          <ListRow
            leading={<IconTile name="file-document-check-outline" />}
            title={t('live.pending.score')}
            subtitle={t('live.pending.at', { time: formatTime(t, scoreAvailableAt) })}
            trailing={<PublicationCountdown publishedAt={scoreAvailableAt} />}
          />
          <ListRow
            leading={<IconTile name="podium" />}
            title={t('live.pending.rank')}
            subtitle={t('live.pending.at', { time: formatTime(t, rankingAt) })}
            trailing={<PublicationCountdown publishedAt={rankingAt} />}
          />
        </ListGroup>
      </ScreenContent>
      <ScreenFooter>
        <Button
          variant="secondary"
          label={t('common.goHome')}
          onPress={() => router.dismissTo('/')}
        />
      </ScreenFooter>
    </>
  );
}
