import type { LiveExamDetail, LiveExamList, LiveStatus } from '@/src/lib/api/generated-endpoints';
import type { FakeLiveExam, RouteContext, Routes } from '../fake-api-types';
import { EXAM, TEST_FORMAT, TIMED_PAPER } from '../fixtures';
import {
  getLiveExam,
  getSchedule,
  isLiveQuotaSpent,
  isRanked,
  RANKING_FIGURES,
  registerUser,
} from '../live-exams';
import { getAttemptState } from './attempt-routes';

function getStatus(exam: FakeLiveExam, nowMs: number): LiveStatus {
  if (exam.isCancelled) return 'cancelled';
  if (nowMs < exam.startTimeMs) return 'scheduled';
  if (nowMs < Date.parse(getSchedule(exam).endsAt)) return 'open';
  return isRanked(exam, nowMs) ? 'ranked' : 'closed';
}

function createView(
  exam: FakeLiveExam,
  { state, nowMs, getProfile }: RouteContext<unknown>,
): LiveExamDetail {
  const profile = getProfile();
  const status = getStatus(exam, nowMs);
  const isRegistered = exam.registeredUserIds.has(profile.userId);
  const isLocked = !isRegistered && isLiveQuotaSpent(profile);
  const attempt = [...state.attempts.values()].find(
    ({ userId, refId }) => userId === profile.userId && refId === exam.id,
  );
  const hasRank = status === 'ranked' && attempt !== undefined;
  return {
    ...getSchedule(exam),
    id: exam.id,
    mockTestId: 'ssc-cgl-live',
    examId: EXAM.id,
    title: { en: `SSC CGL Live ${exam.id}`, hi: `SSC CGL लाइव ${exam.id}` },
    status,
    questionCount: TIMED_PAPER.questionCount,
    maxScore: TIMED_PAPER.maxScore,
    durationMin: 60,
    format: TEST_FORMAT,
    registeredCount: exam.registeredUserIds.size,
    participantCount: status === 'ranked' ? RANKING_FIGURES.participantCount : null,
    spreadWindowMs: exam.spreadWindowMs,
    isRegistered,
    isLocked,
    usesFreeQuota: !isRegistered && !isLocked && !profile.entitlement.active,
    attempt: attempt ? { id: attempt.id, state: getAttemptState(attempt, nowMs) } : null,
    rank: hasRank ? RANKING_FIGURES.rank : null,
    percentile: hasRank ? RANKING_FIGURES.percentile : null,
  };
}

export const liveRoutes: Routes = {
  'GET /live': (context): LiveExamList => ({
    items: [...context.state.liveExams.values()]
      .filter((exam) => !exam.isCancelled)
      .sort((first, second) => second.startTimeMs - first.startTimeMs)
      .map((exam) => createView(exam, context)),
  }),

  'GET /live/:id': (context): LiveExamDetail =>
    createView(getLiveExam(context.state, context.id), context),

  'POST /live/:id/register': (context): LiveExamDetail => {
    const exam = getLiveExam(context.state, context.id);
    registerUser(exam, context.getProfile(), context.nowMs);
    return createView(exam, context);
  },
};
