import { createSlice, current, type PayloadAction } from '@reduxjs/toolkit';
import type { AnswerInput, Attempt } from '@/src/lib/api/api';
import { sessionEnded } from '@/src/lib/api/session-slice';
import {
  countPendingChoices,
  getOpenGroupIndex,
  type AttemptOptions,
  type LocalAnswer,
  type LocalAttempt,
} from './local-attempt';

/** The question on screen, and the time from which its viewing time is not yet recorded. */
interface Visit {
  attemptId: string;
  questionId: string;
  startTimeMs: number;
}

export interface AttemptsState {
  byId: Record<string, LocalAttempt>;
  /** Per attempt, the number of answers that reached the server too late. */
  discardedCounts: Record<string, number>;
  visit: Visit | null;
  hasSyncFailure: boolean;
}

export type AnswerChange = Partial<Pick<AnswerInput, 'chosenIndex' | 'markedForReview'>>;

type AttemptAction<Payload = unknown> = PayloadAction<{ attemptId: string } & Payload>;

const initialState: AttemptsState = {
  byId: {},
  discardedCounts: {},
  visit: null,
  hasSyncFailure: false,
};

function formatTimestamp(timeMs: number): string {
  return new Date(timeMs).toISOString();
}

function getLastClientSeq(attempt: LocalAttempt): number {
  // Reading through the draft would create a proxy for every answer.
  return Math.max(0, ...Object.values(current(attempt).answers).map(({ clientSeq }) => clientSeq));
}

/** Adds the time since the visit's start to its question, and applies `change` if there is one. */
function recordVisit(state: AttemptsState, timeMs: number, change?: AnswerChange): void {
  const { visit } = state;
  const attempt = visit && state.byId[visit.attemptId];
  if (!visit || !attempt) {
    return;
  }
  const { questionId, startTimeMs } = visit;
  const previous = attempt.answers[questionId];
  const visitEndMs = Math.min(
    timeMs,
    attempt.progress.timingGroupEndsMs.find((endMs) => endMs > startTimeMs) ?? timeMs,
  );

  attempt.answers[questionId] = {
    questionId,
    chosenIndex: previous?.chosenIndex ?? null,
    markedForReview: previous?.markedForReview ?? false,
    ...change,
    // The time spent alone advances by one step, so that viewing a question does not outrank a
    // choice that another device made for it.
    clientSeq: (change ? getLastClientSeq(attempt) : (previous?.clientSeq ?? -1)) + 1,
    // A visit can end after its timing group. It keeps the earlier `answeredAt`, because a later
    // one would make the server discard a choice that was made in time.
    answeredAt: change
      ? formatTimestamp(timeMs)
      : (previous?.answeredAt ?? formatTimestamp(startTimeMs)),
    timeSpentMs: (previous?.timeSpentMs ?? 0) + Math.max(0, visitEndMs - startTimeMs),
    pendingChange: change ? 'choice' : (previous?.pendingChange ?? 'time'),
  };
  visit.startTimeMs = timeMs;
}

function endVisit(state: AttemptsState, timeMs: number): void {
  recordVisit(state, timeMs);
  state.visit = null;
}

function mergeServerAttempt(local: LocalAttempt, attempt: Attempt): void {
  const { progress, answers } = local;
  progress.isFinishedOnServer ||= attempt.state !== 'in_progress';
  // An early finish only moves end times earlier, so the minimum includes those of both sides.
  progress.timingGroupEndsMs = attempt.timingGroupEnds.map((end, index) =>
    Math.min(Date.parse(end), progress.timingGroupEndsMs[index] ?? Infinity),
  );
  for (const { savedAt, ...answer } of attempt.answers) {
    const localAnswer = answers[answer.questionId];
    if (answer.clientSeq <= (localAnswer?.clientSeq ?? -1)) continue;
    if (
      localAnswer?.pendingChange === 'choice' &&
      Date.parse(localAnswer.answeredAt) > Date.parse(savedAt)
    ) {
      // The unsent choice is the later one, and the server would ignore its lower clientSeq.
      localAnswer.clientSeq = answer.clientSeq + 1;
    } else {
      answers[answer.questionId] = { ...answer, answeredAt: savedAt, pendingChange: null };
    }
  }
}

export const attemptsSlice = createSlice({
  name: 'attempts',
  initialState,
  reducers: {
    attemptsRestored: (
      state,
      action: PayloadAction<Pick<AttemptsState, 'byId' | 'discardedCounts'>>,
    ) => {
      Object.assign(state, action.payload);
    },
    attemptOpened: (
      state,
      action: PayloadAction<{ attempt: Attempt; options: AttemptOptions }>,
    ) => {
      const { attempt, options } = action.payload;
      const { id, kind, refId, level, title } = attempt;
      const local = state.byId[id] ?? {
        header: { id, kind, refId, level, title, ...options },
        progress: {
          questionIndex: 0,
          timingGroupEndsMs: [],
          pendingFinishes: [],
          submittedAt: null,
          isFinishedOnServer: false,
        },
        answers: {},
      };
      mergeServerAttempt(local, attempt);
      state.byId[id] = local;
    },
    attemptRefreshed: (state, action: PayloadAction<Attempt>) => {
      const local = state.byId[action.payload.id];
      if (local) mergeServerAttempt(local, action.payload);
    },
    questionSelected: (state, action: AttemptAction<{ questionIndex: number }>) => {
      const attempt = state.byId[action.payload.attemptId];
      if (attempt) attempt.progress.questionIndex = action.payload.questionIndex;
    },
    visitStarted: (state, action: PayloadAction<Visit>) => {
      state.visit = { ...action.payload };
    },
    visitEnded: (state, action: PayloadAction<{ timeMs: number }>) => {
      endVisit(state, action.payload.timeMs);
    },
    answerChanged: (
      state,
      action: AttemptAction<{
        questionId: string;
        timingGroupIndex: number;
        change: AnswerChange;
        timeMs: number;
      }>,
    ) => {
      const { attemptId, questionId, timingGroupIndex, change, timeMs } = action.payload;
      const attempt = state.byId[attemptId];
      // A tap can land between the end of a timing group and the render that locks it.
      if (!attempt || getOpenGroupIndex(attempt.progress, timeMs) !== timingGroupIndex) {
        return;
      }
      if (state.visit?.attemptId !== attemptId || state.visit.questionId !== questionId) {
        endVisit(state, timeMs);
        state.visit = { attemptId, questionId, startTimeMs: timeMs };
      }
      recordVisit(state, timeMs, change);
    },
    timingGroupFinished: (
      state,
      action: AttemptAction<{ timingGroupIndex: number; timeMs: number }>,
    ) => {
      const { attemptId, timingGroupIndex, timeMs } = action.payload;
      const progress = state.byId[attemptId]?.progress;
      const groupEndMs = progress?.timingGroupEndsMs[timingGroupIndex];
      if (
        !progress ||
        groupEndMs === undefined ||
        getOpenGroupIndex(progress, timeMs) !== timingGroupIndex
      ) {
        return;
      }
      endVisit(state, timeMs);
      progress.timingGroupEndsMs = progress.timingGroupEndsMs.map((endMs, index) =>
        index < timingGroupIndex ? endMs : endMs - (groupEndMs - timeMs),
      );
      progress.pendingFinishes.push({ timingGroupIndex, finishedAt: formatTimestamp(timeMs) });
    },
    attemptSubmitted: (state, action: AttemptAction<{ timeMs: number }>) => {
      const attempt = state.byId[action.payload.attemptId];
      if (attempt) {
        endVisit(state, action.payload.timeMs);
        attempt.progress.submittedAt ??= formatTimestamp(action.payload.timeMs);
      }
    },
    answersAcknowledged: (
      state,
      action: AttemptAction<{ answers: LocalAnswer[]; discardedCount: number }>,
    ) => {
      const { attemptId, answers, discardedCount } = action.payload;
      for (const { questionId, clientSeq } of answers) {
        const answer = state.byId[attemptId]?.answers[questionId];
        // An answer that changed while the request was in flight stays in the queue.
        if (answer?.clientSeq === clientSeq) answer.pendingChange = null;
      }
      // A discarded update of the time spent is not a lost answer.
      const lostCount = Math.min(discardedCount, countPendingChoices(answers));
      if (lostCount > 0 && state.byId[attemptId]) {
        state.discardedCounts[attemptId] = (state.discardedCounts[attemptId] ?? 0) + lostCount;
      }
    },
    finishAcknowledged: (state, action: AttemptAction) => {
      state.byId[action.payload.attemptId]?.progress.pendingFinishes.shift();
    },
    /** The server's schedule replaces the one that the rejected early finish had shifted. */
    finishRejected: (state, action: PayloadAction<Attempt>) => {
      const local = state.byId[action.payload.id];
      if (local) {
        Object.assign(local.progress, { pendingFinishes: [], timingGroupEndsMs: [] });
        mergeServerAttempt(local, action.payload);
      }
    },
    attemptRemoved: (state, action: AttemptAction) => {
      delete state.byId[action.payload.attemptId];
    },
    syncFailureChanged: (state, action: PayloadAction<boolean>) => {
      state.hasSyncFailure = action.payload;
    },
  },
  extraReducers: (builder) => {
    builder.addCase(sessionEnded, () => initialState);
  },
  selectors: {
    selectLocalAttempts: (state) => state.byId,
    selectLocalAttempt: (state, attemptId: string) => state.byId[attemptId],
    selectAttemptHeader: (state, attemptId: string) => state.byId[attemptId]?.header,
    selectAttemptProgress: (state, attemptId: string) => state.byId[attemptId]?.progress,
    selectAnswers: (state, attemptId: string) => state.byId[attemptId]?.answers,
    selectAnswer: (state, attemptId: string, questionId: string) =>
      state.byId[attemptId]?.answers[questionId],
    selectDiscardedCount: (state, attemptId: string) => state.discardedCounts[attemptId] ?? 0,
    selectHasSyncFailure: (state) => state.hasSyncFailure,
    /** Counts the selections and marks of all attempts that the server does not have yet. */
    selectUnsyncedAnswerCount: (state) =>
      countPendingChoices(
        Object.values(state.byId).flatMap((attempt) => Object.values(attempt.answers)),
      ),
  },
});

export const {
  attemptsRestored,
  attemptOpened,
  attemptRefreshed,
  questionSelected,
  visitStarted,
  visitEnded,
  answerChanged,
  timingGroupFinished,
  attemptSubmitted,
  answersAcknowledged,
  finishAcknowledged,
  finishRejected,
  attemptRemoved,
  syncFailureChanged,
} = attemptsSlice.actions;

export const {
  selectLocalAttempts,
  selectLocalAttempt,
  selectAttemptHeader,
  selectAttemptProgress,
  selectAnswers,
  selectAnswer,
  selectDiscardedCount,
  selectHasSyncFailure,
  selectUnsyncedAnswerCount,
} = attemptsSlice.selectors;
