import { and, eq, inArray, isNull, sql } from 'drizzle-orm';
import { sumBy } from 'es-toolkit';
import { addMs, DAY_MS, MINUTE_MS } from '../../common/time.js';
import { mockTests } from '../../database/schema/content.js';
import { liveExams, type LiveExam } from '../../database/schema/live.js';
import type { ExamPattern } from '../../exams/exam-pattern.js';
import { ApiError } from '../../http/api-error.js';
import { getEntryCloseTime } from '../../live/live-schedule.js';
import type { EditContext } from '../edit-runner.js';
import type { LiveWindowRequest } from './live-scheduling.schemas.js';

/** Keeps both times within the range that PostgreSQL accepts and a page cursor can express. */
const MAX_LEAD_DAYS = 3650;

export function getPatternDuration({ timingGroups }: ExamPattern): {
  durationMin: number;
  isDurationFixed: boolean;
} {
  return {
    durationMin: sumBy(timingGroups, (group) => group.durationMin),
    isDurationFixed: timingGroups.length > 1,
  };
}

/** Applies the default of `endsAt`, and throws `invalid_request` for a window that cannot run. */
export function resolveLiveWindow(
  request: LiveWindowRequest,
  pattern: ExamPattern,
  now: Date,
): Pick<LiveExam, 'startsAt' | 'endsAt'> {
  const { durationMin, isDurationFixed } = getPatternDuration(pattern);
  const defaultEndsAt = addMs(request.startsAt, durationMin * MINUTE_MS);
  const { startsAt, endsAt = defaultEndsAt } = request;
  const reject = (path: string, code: string, message: string): never => {
    throw new ApiError('invalid_request', `${path} ${message}`, { details: [{ path, code }] });
  };
  if (startsAt <= now) reject('startsAt', 'in_past', `must be after ${now.toISOString()}`);
  if (startsAt > addMs(now, MAX_LEAD_DAYS * DAY_MS)) {
    reject('startsAt', 'too_big', `must be within ${MAX_LEAD_DAYS} days`);
  }
  if (isDurationFixed && endsAt.getTime() !== defaultEndsAt.getTime()) {
    reject('endsAt', 'duration_fixed', `must be ${durationMin} minutes after startsAt`);
  }
  if (getEntryCloseTime(endsAt) <= startsAt)
    reject('endsAt', 'too_short', 'leaves no entry period');
  if (endsAt > addMs(startsAt, DAY_MS))
    reject('endsAt', 'too_long', 'is over a day after startsAt');
  return { startsAt, endsAt };
}

/** After a pattern edit, moves `endsAt` of the exam's unopened live exams if their duration is fixed. */
export async function alignLiveWindows(
  { transaction, audit }: EditContext,
  examId: string,
  pattern: ExamPattern,
): Promise<void> {
  const { durationMin, isDurationFixed } = getPatternDuration(pattern);
  if (!isDurationFixed) return;
  const mockIds = transaction
    .select({ id: mockTests.id })
    .from(mockTests)
    .where(eq(mockTests.examId, examId));
  const endsAt = sql`${liveExams.startsAt} + make_interval(mins => ${durationMin})`;
  await transaction
    .update(liveExams)
    .set({ endsAt, ...audit })
    .where(
      and(
        inArray(liveExams.mockTestId, mockIds),
        eq(liveExams.stage, 'scheduled'),
        isNull(liveExams.snapshots),
        sql`${liveExams.endsAt} <> ${endsAt}`,
      ),
    );
}
