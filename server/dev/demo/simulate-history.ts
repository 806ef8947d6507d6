import { range } from 'es-toolkit';
import { addMs, DAY_MS, getIstDate, getIstDayStart, HOUR_MS } from '../../src/common/time.js';
import { runDueWork } from '../../src/jobs/run-due-work.js';
import { getRankingTime } from '../../src/live/live-schedule.js';
import { insertTestLiveExam } from '../test-live-exams.js';
import { SimulatedUser, type Simulation } from './simulated-user.js';

export const DEMO_ASPIRANT_EMAIL = 'aspirant@kasauti.test';

const HISTORY_DAY_COUNT = 21;
const MOCK_INTERVAL_DAYS = 6;
const LIVE_EXAM_DAY = 17;
const PARTICIPANT_COUNT = 40;
const PRACTICE_CHAPTER_IDS = ['percentage', 'syllogism', 'english-phrases', 'profit-and-loss'];

/** Gives the demo aspirant three weeks of improving results, one ranked live exam among them. */
export async function simulateHistory(simulation: Simulation, now: Date): Promise<void> {
  const { clock } = simulation;
  const firstMorning = addMs(
    getIstDayStart(getIstDate(now)),
    9 * HOUR_MS - HISTORY_DAY_COUNT * DAY_MS,
  );
  clock.set(firstMorning);
  const aspirant = await SimulatedUser.signIn(simulation, {
    email: DEMO_ASPIRANT_EMAIL,
    targetExamIds: ['ssc-cgl', 'rrb-ntpc', 'up-police-constable'],
  });

  for (const day of range(HISTORY_DAY_COUNT)) {
    clock.set(addMs(firstMorning, day * DAY_MS));
    const accuracy = 0.55 + day * 0.012;
    await aspirant.takeTest({ kind: 'daily', refId: getIstDate(clock.now()) }, accuracy);
    const chapterId = PRACTICE_CHAPTER_IDS[day % PRACTICE_CHAPTER_IDS.length];
    await aspirant.takeTest({ kind: 'practice', refId: chapterId }, accuracy + 0.08);
    if (day % MOCK_INTERVAL_DAYS === 0) {
      const refId = `ssc-cgl-mock-${day / MOCK_INTERVAL_DAYS + 1}`;
      const { wrongQuestionIds } = await aspirant.takeTest({ kind: 'mock', refId }, accuracy);
      for (const questionId of wrongQuestionIds.filter((_id, index) => index % 8 === 0)) {
        await aspirant.send('PUT', `/bookmarks/${questionId}`);
      }
    }
    if (day === LIVE_EXAM_DAY) await simulateLiveExam(simulation, aspirant, accuracy);
  }
}

async function simulateLiveExam(
  simulation: Simulation,
  aspirant: SimulatedUser,
  aspirantAccuracy: number,
): Promise<void> {
  const { database, clock } = simulation;
  clock.set(addMs(getIstDayStart(getIstDate(clock.now())), 19 * HOUR_MS));
  const liveExam = await insertTestLiveExam(database, 'up-police-constable-live-1', clock.now());
  const request = { kind: 'live', refId: liveExam.id } as const;
  await aspirant.answerTest(request, aspirantAccuracy);
  for (const index of range(PARTICIPANT_COUNT)) {
    const email = `participant-${index}@kasauti.test`;
    const participant = await SimulatedUser.signIn(simulation, { email });
    // A cubic spread puts most participants near the middle.
    const deviation = (2 * index) / (PARTICIPANT_COUNT - 1) - 1;
    await participant.answerTest(request, 0.6 + 0.15 * deviation + 0.2 * deviation ** 3);
  }
  clock.set(getRankingTime(liveExam.endsAt));
  await runDueWork(database, clock.now());
}
