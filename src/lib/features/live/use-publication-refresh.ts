import { useState } from 'react';
import { api, type LiveExam } from '@/src/lib/api/api';
import { SECOND_MS } from '@/src/lib/i18n/format';
import { useAppDispatch } from '@/src/lib/store/hooks';
import { useSpreadRequest } from './use-spread-request';

/** The server accepts answers for this long after `endsAt`, and then publishes the scores. */
const SCORE_DELAY_MS = 120 * SECOND_MS;

export function isRankPending(exam: LiveExam): boolean {
  return exam.attempt !== null && exam.status !== 'ranked';
}

/**
 * Refetches the user's results once when `exam` is scored, and once when it is ranked. From
 * `rankingAt` until then it polls only the list of exams, since every participant polls at once.
 */
export function usePublicationRefresh(exam: LiveExam): void {
  const dispatch = useAppDispatch();
  const [hasRequestedScore, setHasRequestedScore] = useState(false);

  const requestScore = (): Promise<object> => {
    setHasRequestedScore(true);
    dispatch(api.util.invalidateTags(['Attempts']));
    return Promise.resolve({});
  };
  const requestRank = async (): Promise<{ error?: unknown }> => {
    const { data, error } = await dispatch(
      api.endpoints.listLiveExams.initiate(undefined, { subscribe: false, forceRefetch: true }),
    );
    if (data?.items.some(({ id, status }) => id === exam.id && status === 'ranked')) {
      dispatch(api.util.invalidateTags(['Attempts']));
    }
    return { error };
  };

  const publicationTimeMs = hasRequestedScore
    ? Date.parse(exam.rankingAt)
    : Date.parse(exam.endsAt) + SCORE_DELAY_MS;
  useSpreadRequest({
    dueTimeMs: isRankPending(exam) ? publicationTimeMs : Infinity,
    spreadWindowMs: exam.spreadWindowMs,
    sendRequest: hasRequestedScore ? requestRank : requestScore,
  });
}
