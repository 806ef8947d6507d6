import type { ReactElement } from 'react';
import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useGetResultQuery, type ScoredResult } from '@/src/lib/api/api';
import { Button } from '@/src/lib/components/button';
import { ButtonRow } from '@/src/lib/components/button-row';
import { QueryState } from '@/src/lib/components/query-state';
import { Screen, ScreenContent, ScreenFooter } from '@/src/lib/components/screen';
import { TopBar } from '@/src/lib/components/top-bar';
import { useLanguage } from '@/src/lib/i18n/use-language';
import { ResultInsightCard } from '../analysis/result-insight-card';
import { DiscardedAnswersBanner } from '../attempt/attempt-banners';
import { formatAttemptTitle } from '../attempt/format-attempt-title';
import { SubmissionGate } from '../attempt/submission-gate';
import { PendingResultView } from '../live/pending-result-view';
import { RankStatusCard } from '../live/rank-status-card';
import { ScoreDistributionCard } from '../live/score-distribution-card';
import { useLiveResultRefresh } from '../live/use-live-result-refresh';
import { NextSetCard } from '../practice/next-set-card';
import { UnlockCard } from '../practice/unlock-card';
import { RetryMistakesButton } from '../practice/retry-mistakes-button';
import { ComparisonCard } from './comparison-card';
import { NegativeMarksCard } from './negative-marks-card';
import { ScoreCard } from './score-card';
import { SectionResultsCard } from './section-results-card';

export function ResultScreen(): ReactElement {
  const { attemptId } = useLocalSearchParams<{ attemptId: string }>();
  return (
    <SubmissionGate attemptId={attemptId}>
      <ResultLoader attemptId={attemptId} />
    </SubmissionGate>
  );
}

function ResultLoader({ attemptId }: { attemptId: string }): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const resultQuery = useGetResultQuery(attemptId);
  useLiveResultRefresh(resultQuery);
  const title = resultQuery.currentData
    ? formatAttemptTitle(t, language, resultQuery.currentData)
    : t('results.title');
  return (
    <Screen header={<TopBar title={title} />}>
      <DiscardedAnswersBanner attemptId={attemptId} />
      <QueryState query={resultQuery} skeletonHeights={[280, 68, 168, 104]}>
        {(result) =>
          result.status === 'scored' ? (
            <ScoredResultView result={result} onRefresh={resultQuery.refetch} />
          ) : (
            <PendingResultView result={result} onRefresh={resultQuery.refetch} />
          )
        }
      </QueryState>
    </Screen>
  );
}

function ScoredResultView({
  result,
  onRefresh,
}: {
  result: ScoredResult;
  onRefresh: () => unknown;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <ScreenContent onRefresh={onRefresh}>
        <UnlockCard result={result} />
        <ScoreCard result={result} />
        <RankStatusCard result={result} />
        <ScoreDistributionCard result={result} />
        <NextSetCard result={result} />
        <NegativeMarksCard result={result} />
        <SectionResultsCard sections={result.sections} />
        <ComparisonCard result={result} />
        <ResultInsightCard result={result} />
      </ScreenContent>
      <ScreenFooter>
        <ButtonRow>
          <RetryMistakesButton result={result} />
          <Button
            fill
            label={t('results.viewSolutions')}
            onPress={() => router.push(`/result/${result.id}/solutions`)}
          />
        </ButtonRow>
      </ScreenFooter>
    </>
  );
}
