import { useEffect, useRef } from 'react';
import { api, type Result } from '@/src/lib/api/api';
import { useAppDispatch } from '@/src/lib/store/hooks';
import { useSpreadRequest } from './use-spread-request';

function getNextPublicationTimeMs(result: Result | undefined): number {
  if (result?.status === 'pending') return Date.parse(result.scoreAvailableAt);
  return result?.rankingAt && result.state !== 'ranked' ? Date.parse(result.rankingAt) : Infinity;
}

/** Refetches the result of a live attempt when its score, and then its rank, is published. */
export function useLiveResultRefresh(
  attemptId: string,
  resultQuery: { currentData?: Result; refetch: () => Promise<{ error?: unknown }> },
): void {
  const dispatch = useAppDispatch();
  const { data: exams } = api.endpoints.listLiveExams.useQueryState();
  const exam = exams?.items.find(({ attempt }) => attempt?.id === attemptId);
  const hasRefetched = useRef(false);

  useSpreadRequest({
    dueTimeMs: getNextPublicationTimeMs(resultQuery.currentData),
    spreadWindowMs: exam?.spreadWindowMs ?? 0,
    sendRequest: () => {
      hasRefetched.current = true;
      return resultQuery.refetch();
    },
  });

  // Other screens show the new figures too. They refetch on leaving, outside the peak of requests.
  useEffect(
    () => () => {
      if (hasRefetched.current) dispatch(api.util.invalidateTags(['Attempts']));
    },
    [dispatch],
  );
}
