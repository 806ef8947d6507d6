import type { ExamList, MockDetail, MockList, Profile } from '@/src/lib/api/generated-endpoints';
import type { FakeState, Routes } from '../fake-api-types';
import { EXAM, MOCK_ID, TEST_FORMAT, TIMED_PAPER } from '../fixtures';
import { isQuotaSpent, listOpenAttempts } from './attempt-routes';

function createMock(state: FakeState, profile: Profile, nowMs: number): MockDetail {
  const { title, questionCount, maxScore, durationMin } = TIMED_PAPER;
  const totals = { questionCount, maxScore, durationMin };
  const openAttempt = listOpenAttempts(state, profile, nowMs).find(
    ({ refId }) => refId === MOCK_ID,
  );
  return {
    ...totals,
    id: MOCK_ID,
    examId: EXAM.id,
    title,
    isFree: true,
    isLocked: !openAttempt && isQuotaSpent(profile),
    usesFreeQuota: !openAttempt && !profile.entitlement.active,
    openAttemptId: openAttempt?.id ?? null,
    lastResult: null,
    format: TEST_FORMAT,
  };
}

export const mockRoutes: Routes = {
  'GET /exams': (): ExamList => ({ items: [EXAM] }),
  'GET /mocks': ({ state, getProfile, nowMs }): MockList => ({
    items: [createMock(state, getProfile(), nowMs)],
  }),
  'GET /mocks/:id': ({ state, getProfile, nowMs }): MockDetail =>
    createMock(state, getProfile(), nowMs),
};
