import { api, type Result } from '@/src/lib/api/api';
import { refreshDeferred } from '@/src/lib/api/deferred-refresh-slice';
import { useAppDispatch } from '@/src/lib/store/hooks';
import { useSpreadRequest } from './use-spread-request';

function getNextPublicationTimeMs(result: Result | undefined): number {
  if (result?.status === 'pending') return Date.parse(result.scoreAvailableAt);
  return result?.rankingAt && result.state !== 'ranked' ? Date.parse(result.rankingAt) : Infinity;
}

/** Refetches the result of a live attempt when its score, and then its rank, is published. */
export function useLiveResultRefresh(resultQuery: {
  currentData?: Result;
  refetch: () => Promise<{ error?: unknown }>;
}): void {
  const dispatch = useAppDispatch();
  const { data: exams } = api.endpoints.listLiveExams.useQueryState();
  const exam = exams?.items.find(({ id }) => id === resultQuery.currentData?.refId);

  useSpreadRequest({
    dueTimeMs: getNextPublicationTimeMs(resultQuery.currentData),
    spreadWindowMs: exam?.spreadWindowMs ?? 0,
    sendRequest: () => {
      dispatch(refreshDeferred());
      return resultQuery.refetch();
    },
  });
}
