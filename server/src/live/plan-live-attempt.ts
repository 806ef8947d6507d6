import type { AttemptPlan, PlanContext } from '../attempts/attempt-planner.js';
import { computeTimingGroupEnds } from '../attempts/attempt-timing.js';
import type { StartAttemptRequest } from '../attempts/attempts.schemas.js';
import { clampTime } from '../common/time.js';
import type { Executor } from '../database/database.js';
import type { LiveExam } from '../database/schema/live.js';
import { selectVariant } from '../exams/test-outline.js';
import { ApiError } from '../http/api-error.js';
import { freezeLiveExam } from './freeze-live-exam.js';
import { lockLiveExam } from './live-exams.repository.js';
import { getAnswersCloseTime, getLiveStatus, requireEntryNotClosed } from './live-schedule.js';
import { registerForLiveExam } from './register-for-live-exam.js';

export async function planLiveAttempt(context: PlanContext): Promise<AttemptPlan> {
  const { transaction, account, request, now } = context;
  const liveExam = await openLiveExam(transaction, request.refId, now);
  const plan = createLivePlan(liveExam, request, account.isEditor, now);
  await registerForLiveExam(transaction, account, liveExam, now);
  return plan;
}

/** Locks the exam for entry. If it is open and the scheduled job has not frozen it, this does. */
export async function openLiveExam(
  transaction: Executor,
  liveExamId: string,
  now: Date,
): Promise<LiveExam> {
  const liveExam = await lockLiveExam(transaction, liveExamId, 'key share');
  if (liveExam.snapshots || getLiveStatus(liveExam, now) !== 'open') return liveExam;
  return { ...liveExam, snapshots: await freezeLiveExam(transaction, liveExamId) };
}

/** Throws unless the exam, as `openLiveExam` returned it, admits participants at `now`. */
export function createLivePlan(
  liveExam: LiveExam,
  request: StartAttemptRequest,
  isEditor: boolean,
  now: Date,
): AttemptPlan {
  const { id, startsAt, endsAt, snapshots } = liveExam;
  requireEntryNotClosed(liveExam, now);
  if (now < startsAt || !snapshots) {
    throw new ApiError('live_not_started', `Live exam ${id} starts at ${startsAt.toISOString()}`);
  }
  const { snapshotId, sectionChoices, timingGroups } = selectVariant(
    snapshots,
    request.sectionChoices,
  );
  if (timingGroups.length === 0) {
    throw new ApiError('no_questions', `The paper of live exam ${id} has no question`);
  }
  // The last group ends with the exam, whatever its own duration.
  const earlierGroupEnds = computeTimingGroupEnds(startsAt, timingGroups.slice(0, -1));
  return {
    snapshotId,
    sectionChoices,
    timingGroupEnds: [...earlierGroupEnds.map((end) => clampTime(end, startsAt, endsAt)), endsAt],
    answersCloseAt: getAnswersCloseTime(endsAt),
    isCompared: !isEditor,
  };
}
