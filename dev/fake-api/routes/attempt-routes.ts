import { randomUUID } from 'node:crypto';
import type {
  AnswersSaved,
  Attempt,
  AttemptKind,
  AttemptState,
  FinishTimingGroupRequest,
  OpenAttemptList,
  Paper,
  Profile,
  SaveAnswersRequest,
  StartAttemptRequest,
  SubmitAttemptRequest,
} from '@/src/lib/api/generated-endpoints';
import {
  FakeApiError,
  type FakeAttempt,
  type FakeState,
  type RouteContext,
  type Routes,
} from '../fake-api-types';
import { TIMED_PAPER, UNTIMED_PAPER } from '../fixtures';
import { admitToLiveExam } from '../live-exams';

const TIMING_GROUP_MS = 15 * 60_000;

export function getPaper(kind: AttemptKind): Paper {
  return kind === 'mock' || kind === 'live' ? TIMED_PAPER : UNTIMED_PAPER;
}

export function getAttemptState({ state, deadline }: FakeAttempt, nowMs: number): AttemptState {
  return state === 'in_progress' && deadline !== null && Date.parse(deadline) <= nowMs
    ? 'auto_submitted'
    : state;
}

export function isQuotaSpent(profile: Profile): boolean {
  return !profile.entitlement.active && profile.freeMocksUsed >= profile.freeMockLimit;
}

export function listOpenAttempts(state: FakeState, profile: Profile, nowMs: number): FakeAttempt[] {
  return [...state.attempts.values()].filter(
    (attempt) =>
      attempt.userId === profile.userId && getAttemptState(attempt, nowMs) === 'in_progress',
  );
}

export function getOwnAttempt({ state, id, getProfile }: RouteContext<unknown>): FakeAttempt {
  const { userId } = getProfile();
  const attempt = state.attempts.get(id);
  if (attempt?.userId !== userId) {
    throw new FakeApiError(404, 'not_found');
  }
  return attempt;
}

function createView(attempt: FakeAttempt, nowMs: number): Attempt {
  return {
    ...attempt,
    state: getAttemptState(attempt, nowMs),
    answers: [...attempt.answers.values()],
    serverTime: new Date(nowMs).toISOString(),
  };
}

function createSchedule(endsMs: number[]): Pick<Attempt, 'timingGroupEnds' | 'deadline'> {
  const timingGroupEnds = endsMs.map((endMs) => new Date(endMs).toISOString());
  return { timingGroupEnds, deadline: timingGroupEnds.at(-1) ?? null };
}

function startAttempt({
  state,
  body,
  nowMs,
  getProfile,
}: RouteContext<StartAttemptRequest>): Attempt {
  const profile = getProfile();
  const { kind, refId, clientId, level = null, sectionChoices = {} } = body;
  const existing =
    [...state.attempts.values()].find((attempt) => clientId && attempt.clientId === clientId) ??
    listOpenAttempts(state, profile, nowMs).find(
      (attempt) => attempt.kind === kind && attempt.refId === refId,
    );
  if (existing) {
    return createView(existing, nowMs);
  }
  if (kind === 'mock' && !profile.entitlement.active) {
    if (isQuotaSpent(profile)) throw new FakeApiError(402, 'quota_exhausted');
    profile.freeMocksUsed += 1;
  }
  const startTimeMs = kind === 'live' ? admitToLiveExam(state, profile, refId, nowMs) : nowMs;
  const { title, timingGroups } = getPaper(kind);
  const attempt: FakeAttempt = {
    id: randomUUID(),
    userId: profile.userId,
    kind,
    refId,
    clientId,
    level,
    title,
    sectionChoices,
    state: 'in_progress',
    startedAt: new Date(nowMs).toISOString(),
    answers: new Map(),
    ...createSchedule(
      timingGroups.map((_group, index) => startTimeMs + (index + 1) * TIMING_GROUP_MS),
    ),
  };
  state.attempts.set(attempt.id, attempt);
  return createView(attempt, nowMs);
}

function saveAnswers(context: RouteContext<SaveAnswersRequest>): AnswersSaved {
  const { body, nowMs } = context;
  const attempt = getOwnAttempt(context);
  const { questions } = getPaper(attempt.kind);
  if (body.answers.some(({ questionId }) => !questions.some(({ id }) => id === questionId))) {
    throw new FakeApiError(400, 'question_not_in_attempt');
  }
  let discardedCount = 0;
  for (const answer of body.answers) {
    if (answer.clientSeq <= (attempt.answers.get(answer.questionId)?.clientSeq ?? -1)) continue;
    // In the fixtures, each section is its own timing group.
    const question = questions.find(({ id }) => id === answer.questionId);
    const groupEnd = attempt.timingGroupEnds[question?.sectionIndex ?? 0];
    const isLate =
      groupEnd !== undefined &&
      Math.min(Date.parse(answer.answeredAt), nowMs) > Date.parse(groupEnd);
    if (isLate || attempt.state === 'submitted') {
      discardedCount += 1;
    } else {
      attempt.answers.set(answer.questionId, { ...answer, savedAt: new Date(nowMs).toISOString() });
    }
  }
  return { discardedCount };
}

function finishTimingGroup(context: RouteContext<FinishTimingGroupRequest>): Attempt {
  const { timingGroupIndex, finishedAt } = context.body;
  const attempt = getOwnAttempt(context);
  const endsMs = attempt.timingGroupEnds.map((end) => Date.parse(end));
  if ((endsMs[timingGroupIndex - 1] ?? 0) > context.nowMs) {
    throw new FakeApiError(409, 'timing_group_locked');
  }
  const unusedMs = Math.max(0, (endsMs[timingGroupIndex] ?? 0) - Date.parse(finishedAt));
  Object.assign(
    attempt,
    createSchedule(
      endsMs.map((endMs, index) => (index < timingGroupIndex ? endMs : endMs - unusedMs)),
    ),
  );
  return createView(attempt, context.nowMs);
}

export const attemptRoutes: Routes = {
  'POST /attempts': startAttempt,
  'PUT /attempts/:id/answers': saveAnswers,
  'POST /attempts/:id/finish-timing-group': finishTimingGroup,
  'GET /attempts/:id': (context): Attempt => createView(getOwnAttempt(context), context.nowMs),
  'GET /attempts/:id/paper': (context): Paper => getPaper(getOwnAttempt(context).kind),

  'GET /attempts': ({ state, getProfile, nowMs }): OpenAttemptList => ({
    items: listOpenAttempts(state, getProfile(), nowMs).map((attempt) => ({
      ...attempt,
      questionCount: getPaper(attempt.kind).questionCount,
      answeredCount: [...attempt.answers.values()].filter(({ chosenIndex }) => chosenIndex !== null)
        .length,
    })),
  }),

  'POST /attempts/:id/submit': (context: RouteContext<SubmitAttemptRequest>): Attempt => {
    const attempt = getOwnAttempt(context);
    attempt.state = 'submitted';
    return createView(attempt, context.nowMs);
  },
};
