import { and, eq, gt } from 'drizzle-orm';
import type { AppOptions } from '../../src/app.module.js';
import {
  addMs,
  DAY_MS,
  getIstDate,
  getIstDayStart,
  HOUR_MS,
  MINUTE_MS,
} from '../../src/common/time.js';
import { createApp } from '../../src/create-app.js';
import type { Database } from '../../src/database/database.js';
import { users } from '../../src/database/schema/accounts.js';
import { liveExams } from '../../src/database/schema/live.js';
import { AdjustableClock } from '../adjustable-clock.js';
import { insertTestLiveExam } from '../test-live-exams.js';
import { signInTestUser } from '../test-users.js';
import { DEMO_ASPIRANT_EMAIL, simulateHistory } from './simulate-history.js';

const DEMO_EDITOR_EMAIL = 'editor@kasauti.test';
export const DEMO_EMAILS = [DEMO_ASPIRANT_EMAIL, DEMO_EDITOR_EMAIL];

/** Adds the demo accounts to a database without users, and keeps an open and an upcoming live exam. */
export async function seedDemoData(database: Database, options: AppOptions): Promise<void> {
  const now = options.clock.now();
  if ((await database.$count(users)) === 0) {
    const clock = new AdjustableClock(false);
    const app = await createApp({ ...options, clock, imports: [] }, { logger: ['error'] });
    await app.init();
    await simulateHistory({ app, database, clock }, now);
    await app.close();
    const editor = { email: DEMO_EDITOR_EMAIL, isEditor: true, targetExamIds: ['ssc-cgl'] };
    await signInTestUser(database, editor, now);
  }

  const tomorrowEvening = addMs(getIstDayStart(getIstDate(now)), DAY_MS + 19 * HOUR_MS);
  const startTimes = {
    'rrb-ntpc-live-1': addMs(now, -5 * MINUTE_MS),
    'ssc-cgl-live-1': tomorrowEvening,
  };
  for (const [mockTestId, startsAt] of Object.entries(startTimes)) {
    const isUnfinished = and(eq(liveExams.mockTestId, mockTestId), gt(liveExams.endsAt, now));
    if ((await database.$count(liveExams, isUnfinished)) === 0) {
      await insertTestLiveExam(database, mockTestId, startsAt);
    }
  }
}
