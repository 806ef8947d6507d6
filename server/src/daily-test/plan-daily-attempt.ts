import type { AttemptPlan, PlanContext } from '../attempts/attempt-planner.js';
import { getIstDate, getIstDayEnd } from '../common/time.js';
import { ApiError } from '../http/api-error.js';
import { listAvailableKeys } from '../questions/questions.repository.js';
import { storeUntimedSnapshot } from '../snapshots/snapshots.repository.js';
import { prepareDailyTest } from './build-daily-test.js';

const TITLE = { en: 'Daily test', hi: 'डेली टेस्ट' };

export async function planDailyAttempt(context: PlanContext): Promise<AttemptPlan> {
  const { transaction, account, request, now } = context;
  const today = getIstDate(now);
  if (request.refId !== today) {
    throw new ApiError('daily_test_expired', `refId ${request.refId} is not the IST date ${today}`);
  }
  const { questionIds } = await prepareDailyTest(transaction, account, now);
  const questions = await listAvailableKeys(transaction, questionIds);
  if (questions.length === 0) {
    throw new ApiError('no_questions', `No question is available for the daily test of ${today}`);
  }
  const snapshotId = await storeUntimedSnapshot(transaction, TITLE, questions);
  return { snapshotId, timingGroupEnds: [getIstDayEnd(today)] };
}
