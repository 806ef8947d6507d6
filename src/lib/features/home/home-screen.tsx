import type { ReactElement } from 'react';
import { api, TAG_TYPES, useGetProfileQuery } from '@/src/lib/api/api';
import { QueryState } from '@/src/lib/components/query-state';
import { ScreenContent } from '@/src/lib/components/screen';
import { useAppDispatch } from '@/src/lib/store/hooks';
import { DailyTestCard } from '../daily-test/daily-test-card';
import { NextLiveExamCard } from '../live/next-live-exam-card';
import { PendingRankCards } from '../live/pending-rank-cards';
import { TabScreen } from '../shell/tab-screen';
import { QuotaCards } from './quota-cards';
import { RecentResults } from './recent-results';
import { ResumeCards } from './resume-cards';

export function HomeScreen(): ReactElement {
  const dispatch = useAppDispatch();
  const profileQuery = useGetProfileQuery();
  const refreshCards = (): Promise<unknown> => {
    dispatch(api.util.invalidateTags([...TAG_TYPES]));
    return Promise.all(dispatch(api.util.getRunningQueriesThunk()));
  };

  return (
    <TabScreen>
      <QueryState
        query={{ ...profileQuery, refetch: refreshCards }}
        skeletonHeights={[164, 104, 80, 32, 192]}
      >
        {(profile) => (
          <ScreenContent onRefresh={refreshCards}>
            <ResumeCards />
            <DailyTestCard />
            <PendingRankCards />
            <NextLiveExamCard />
            <QuotaCards profile={profile} />
            <RecentResults />
          </ScreenContent>
        )}
      </QueryState>
    </TabScreen>
  );
}
