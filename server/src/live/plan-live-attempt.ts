import type { AttemptPlan, PlanContext } from '../attempts/attempt-planner.js';
import { computeTimingGroupEnds } from '../attempts/attempt-timing.js';
import { clampTime } from '../common/time.js';
import { selectVariant } from '../exams/test-outline.js';
import { ApiError } from '../http/api-error.js';
import { freezeLiveExam } from './freeze-live-exam.js';
import { lockLiveExam } from './live-exams.repository.js';
import { getAnswersCloseTime } from './live-schedule.js';
import { registerForLiveExam } from './register-for-live-exam.js';

export async function planLiveAttempt(context: PlanContext): Promise<AttemptPlan> {
  const { transaction, account, request, now } = context;
  const liveExam = await lockLiveExam(transaction, request.refId, 'key share');
  const { id, startsAt, endsAt } = liveExam;
  if (now < startsAt) {
    throw new ApiError('live_not_started', `Live exam ${id} starts at ${startsAt.toISOString()}`);
  }
  await registerForLiveExam(transaction, account, liveExam, now);

  const snapshots = liveExam.snapshots ?? (await freezeLiveExam(transaction, id));
  const { snapshotId, sectionChoices, timingGroups } = selectVariant(
    snapshots,
    request.sectionChoices,
  );
  // The last group ends with the exam, whatever its own duration.
  const earlierGroupEnds = computeTimingGroupEnds(startsAt, timingGroups.slice(0, -1));
  return {
    snapshotId,
    sectionChoices,
    timingGroupEnds: [...earlierGroupEnds.map((end) => clampTime(end, startsAt, endsAt)), endsAt],
    answersCloseAt: getAnswersCloseTime(endsAt),
    isCompared: !account.isEditor,
  };
}
