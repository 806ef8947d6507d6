import { api, type AnswerInput, type Attempt } from '@/src/lib/api/api';
import { getResponseKeyPrefix } from '@/src/lib/api/base-query';
import { selectUserId } from '@/src/lib/api/session-slice';
import { getErrorCode } from '@/src/lib/i18n/error-message';
import type { AppThunk } from '@/src/lib/store/store-types';
import {
  answersAcknowledged,
  attemptRefreshed,
  attemptRemoved,
  finishAcknowledged,
  selectLocalAttempt,
} from './attempts-slice';
import {
  getPendingAnswers,
  isAttemptFinished,
  type LocalAnswer,
  type LocalAttempt,
} from './local-attempt';

const UNTRACKED = { track: false };

function createAnswerInput(answer: LocalAnswer): AnswerInput {
  const { questionId, chosenIndex, markedForReview, clientSeq, answeredAt, timeSpentMs } = answer;
  return { questionId, chosenIndex, markedForReview, clientSeq, answeredAt, timeSpentMs };
}

export function fetchAttempt(attemptId: string): AppThunk<Promise<Attempt>> {
  return (dispatch) =>
    dispatch(
      api.endpoints.getAttempt.initiate(attemptId, { subscribe: false, forceRefetch: true }),
    ).unwrap();
}

function removeAttempt(attemptId: string): AppThunk {
  return (dispatch, getState, { readCache }) => {
    const userId = selectUserId(getState());
    if (userId !== undefined) {
      void readCache.removeByPrefix(getResponseKeyPrefix(userId, `/attempts/${attemptId}/`));
    }
    dispatch(api.util.invalidateTags(['Attempts']));
    dispatch(attemptRemoved({ attemptId }));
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
    const { saveAnswers, finishTimingGroup, submitAttempt } = api.endpoints;

    if (answers.length > 0) {
      const saveAnswersRequest = { answers: answers.map(createAnswerInput) };
      const { discardedCount } = await dispatch(
        saveAnswers.initiate({ id, saveAnswersRequest }, UNTRACKED),
      ).unwrap();
      dispatch(answersAcknowledged({ attemptId: id, answers, discardedCount }));
    } else if (pendingFinish) {
      await dispatch(
        finishTimingGroup.initiate({ id, finishTimingGroupRequest: pendingFinish }, UNTRACKED),
      ).unwrap();
      dispatch(finishAcknowledged({ attemptId: id }));
    } else if (submittedAt !== null) {
      await dispatch(submitAttempt.initiate({ id, body: { submittedAt } }, UNTRACKED)).unwrap();
      dispatch(removeAttempt(id));
    } else if (isFinishedOnServer) {
      dispatch(removeAttempt(id));
    } else if (isAttemptFinished(attempt.progress, serverClock.getTimeMs())) {
      // Only the server ends an attempt at its deadline, so a wrong device clock cannot.
      dispatch(attemptRefreshed(await dispatch(fetchAttempt(id))));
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
