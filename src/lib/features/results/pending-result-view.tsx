import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { PendingResult } from '@/src/lib/api/api';
import { EmptyState } from '@/src/lib/components/empty-state';
import { ScreenContent } from '@/src/lib/components/screen';
import { formatTime } from '@/src/lib/i18n/format';

/** The result of a live attempt whose exam has not closed. */
export function PendingResultView({
  result,
  onRefresh,
}: {
  result: PendingResult;
  onRefresh: () => unknown;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <ScreenContent onRefresh={onRefresh}>
      <EmptyState
        illustration="timer"
        title={t('results.rankPending')}
        message={t('results.pendingMessage', {
          answeredCount: result.answeredCount,
          questionCount: result.questionCount,
          scoreTime: formatTime(t, result.scoreAvailableAt),
          rankTime: formatTime(t, result.rankingAt),
        })}
      />
    </ScreenContent>
  );
}
