import {
  api,
  type AnswerInput,
  type Attempt,
  type FinishTimingGroupRequest,
  type GetAttemptApiArg,
} from '@/src/lib/api/api';
import { getResponseKeyPrefix } from '@/src/lib/api/base-query';
import { refreshDeferred } from '@/src/lib/api/deferred-refresh-slice';
import { selectUserId } from '@/src/lib/api/session-slice';
import { getErrorCode } from '@/src/lib/i18n/error-message';
import { HOUR_MS } from '@/src/lib/i18n/format';
import type { AppThunk } from '@/src/lib/store/store-types';
import {
  answersAcknowledged,
  attemptRefreshed,
  attemptRemoved,
  finishAcknowledged,
  finishRejected,
  selectLocalAttempt,
} from './attempts-slice';
import {
  getPendingAnswers,
  isAttemptFinished,
  type LocalAnswer,
  type LocalAttempt,
} from './local-attempt';

const UNTRACKED = { track: false };
/** A clock correction can add weeks to a visit, and the API rejects a `timeSpentMs` above int32. */
const MAX_TIME_SPENT_MS = HOUR_MS;
/** Refusals of a request's content. Any other error, such as a proxy's 403, is retried. */
const REJECTION_CODES = ['invalid_request', 'question_not_in_attempt', 'timing_group_locked'];

function isRejection(error: unknown): boolean {
  return REJECTION_CODES.includes(getErrorCode(error) ?? '');
}

function createAnswerInput(answer: LocalAnswer): AnswerInput {
  const { questionId, chosenIndex, markedForReview, clientSeq, answeredAt } = answer;
  const timeSpentMs = Math.min(answer.timeSpentMs, MAX_TIME_SPENT_MS);
  return { questionId, chosenIndex, markedForReview, clientSeq, answeredAt, timeSpentMs };
}

export function fetchAttempt(
  attemptId: string,
  answers?: GetAttemptApiArg['answers'],
): AppThunk<Promise<Attempt>> {
  return (dispatch) =>
    dispatch(
      api.endpoints.getAttempt.initiate(
        { id: attemptId, answers },
        { subscribe: false, forceRefetch: true },
      ),
    ).unwrap();
}

function removeAttempt(attemptId: string): AppThunk {
  return (dispatch, getState, { readCache }) => {
    const userId = selectUserId(getState());
    if (userId !== undefined) {
      void readCache.removeByPrefix(getResponseKeyPrefix(userId, `/attempts/${attemptId}/`));
    }
    const isLive = selectLocalAttempt(getState(), attemptId)?.header.kind === 'live';
    dispatch(isLive ? refreshDeferred() : api.util.invalidateTags(['Attempts']));
    dispatch(attemptRemoved({ attemptId }));
  };
}

/** Splits a rejected batch, so that only the answers that cause the rejection are discarded. */
function sendAnswers(attemptId: string, answers: LocalAnswer[]): AppThunk<Promise<void>> {
  return async (dispatch) => {
    const args = { id: attemptId, saveAnswersRequest: { answers: answers.map(createAnswerInput) } };
    try {
      const { discardedCount } = await dispatch(
        api.endpoints.saveAnswers.initiate(args, UNTRACKED),
      ).unwrap();
      dispatch(answersAcknowledged({ attemptId, answers, discardedCount }));
    } catch (error) {
      if (!isRejection(error)) throw error;
      if (answers.length === 1) {
        dispatch(answersAcknowledged({ attemptId, answers, discardedCount: 1 }));
        return;
      }
      const middleIndex = Math.ceil(answers.length / 2);
      await dispatch(sendAnswers(attemptId, answers.slice(0, middleIndex)));
      await dispatch(sendAnswers(attemptId, answers.slice(middleIndex)));
    }
  };
}

function sendFinish(attemptId: string, finish: FinishTimingGroupRequest): AppThunk<Promise<void>> {
  return async (dispatch) => {
    const args = { id: attemptId, finishTimingGroupRequest: finish };
    try {
      await dispatch(api.endpoints.finishTimingGroup.initiate(args, UNTRACKED)).unwrap();
      dispatch(finishAcknowledged({ attemptId }));
    } catch (error) {
      if (!isRejection(error)) throw error;
      dispatch(finishRejected(await dispatch(fetchAttempt(attemptId))));
    }
  };
}

/** The order matters: the server accepts no answer after a submit. */
function sendNextRequest(attempt: LocalAttempt): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { serverClock }) => {
    const { id } = attempt.header;
    const {
      pendingFinishes: [pendingFinish],
      submittedAt,
      isFinishedOnServer,
    } = attempt.progress;
    const answers = getPendingAnswers(attempt);
    const { submitAttempt } = api.endpoints;

    if (answers.length > 0) {
      await dispatch(sendAnswers(id, answers));
    } else if (pendingFinish) {
      await dispatch(sendFinish(id, pendingFinish));
    } else if (submittedAt !== null) {
      await dispatch(submitAttempt.initiate({ id, body: { submittedAt } }, UNTRACKED)).unwrap();
      dispatch(removeAttempt(id));
    } else if (isFinishedOnServer) {
      dispatch(removeAttempt(id));
    } else if (isAttemptFinished(attempt.progress, serverClock.getTimeMs())) {
      // Only the server ends an attempt at its deadline, so a wrong device clock cannot.
      dispatch(attemptRefreshed(await dispatch(fetchAttempt(id, 'none'))));
    }
  };
}

/** Sends the attempt's next queued request. Rejects when it must be retried. */
export function syncAttempt(attemptId: string): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const attempt = selectLocalAttempt(getState(), attemptId);
    try {
      if (attempt) await dispatch(sendNextRequest(attempt));
    } catch (error) {
      if (getErrorCode(error) !== 'not_found') {
        throw error;
      }
      // The server has no such attempt, so no retry can deliver its answers.
      dispatch(removeAttempt(attemptId));
    }
  };
}
