import type { Profile, Result, ScoredResult } from '@/src/lib/api/generated-endpoints';
import {
  FakeApiError,
  type FakeAttempt,
  type FakeLiveExam,
  type FakeState,
  type RouteContext,
} from './fake-api-types';

const MINUTE_MS = 60_000;

/** The figures of every ranked result, whatever was answered. */
export const RANKING_FIGURES = {
  rank: 412,
  percentile: 82.3,
  participantCount: 2380,
  distribution: [380, 1700, 300].map((participantCount, index) => ({
    minScore: index * 5,
    maxScore: (index + 1) * 5,
    participantCount,
  })),
};

type Schedule = Record<
  'startsAt' | 'entryClosesAt' | 'endsAt' | 'scoreAvailableAt' | 'rankingAt',
  string
>;

export function getSchedule({ startTimeMs }: FakeLiveExam): Schedule {
  const formatMinute = (minute: number): string =>
    new Date(startTimeMs + minute * MINUTE_MS).toISOString();
  return {
    startsAt: formatMinute(0),
    entryClosesAt: formatMinute(50),
    endsAt: formatMinute(60),
    scoreAvailableAt: formatMinute(62),
    rankingAt: formatMinute(90),
  };
}

export function isRanked(exam: FakeLiveExam, nowMs: number): boolean {
  return nowMs >= Date.parse(getSchedule(exam).rankingAt) + exam.rankingDelayMs;
}

export function getLiveExam(state: FakeState, id: string): FakeLiveExam {
  const exam = state.liveExams.get(id);
  if (!exam) throw new FakeApiError(404, 'not_found');
  return exam;
}

export function isLiveQuotaSpent(profile: Profile): boolean {
  return !profile.entitlement.active && profile.freeLiveUsed >= profile.freeLiveLimit;
}

export function registerUser(exam: FakeLiveExam, profile: Profile, nowMs: number): void {
  if (exam.isCancelled || nowMs > Date.parse(getSchedule(exam).entryClosesAt)) {
    throw new FakeApiError(409, 'live_entry_closed');
  }
  if (exam.registeredUserIds.has(profile.userId)) return;
  if (isLiveQuotaSpent(profile)) throw new FakeApiError(402, 'quota_exhausted');
  if (!profile.entitlement.active) profile.freeLiveUsed += 1;
  exam.registeredUserIds.add(profile.userId);
}

/** Registers the user if necessary, and returns the time from which the timing groups run. */
export function admitToLiveExam(
  state: FakeState,
  profile: Profile,
  id: string,
  nowMs: number,
): number {
  const exam = getLiveExam(state, id);
  if (nowMs < exam.startTimeMs) throw new FakeApiError(409, 'live_not_started');
  registerUser(exam, profile, nowMs);
  return exam.startTimeMs;
}

/** Returns `result` as a pending, provisional or ranked result, according to the time. */
export function applyLiveStage(
  result: ScoredResult,
  attempt: FakeAttempt,
  { state, nowMs }: RouteContext<unknown>,
): Result {
  const exam = getLiveExam(state, attempt.refId);
  const { scoreAvailableAt, rankingAt } = getSchedule(exam);
  if (nowMs < Date.parse(scoreAvailableAt)) {
    const answers = [...attempt.answers.values()];
    const answeredCount = answers.filter(({ chosenIndex }) => chosenIndex !== null).length;
    return { ...result, status: 'pending', answeredCount, scoreAvailableAt, rankingAt };
  }
  return isRanked(exam, nowMs)
    ? { ...result, ...RANKING_FIGURES, state: 'ranked', rankingAt }
    : { ...result, rankingAt };
}
