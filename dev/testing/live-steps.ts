import { screen } from 'expo-router/testing-library';
import type { Profile } from '@/src/lib/api/api';
import { selectUserId } from '@/src/lib/api/session-slice';
import type { FakeLiveExam } from '../fake-api/fake-api-types';
import { advanceTime, press, TestApp } from './test-app';

/** Exam "1" runs from 7:00 pm to 8:00 pm IST. Entry closes at 7:50 pm; ranking is at 8:30 pm. */
const START_TIME = '19:00:00';

/** Returns the epoch time of the IST time of day `time` on the day of the exam. */
export function getExamDayTimeMs(time: string) {
  return Date.parse(`2027-01-10T${time}+05:30`);
}

export function addLiveExam(app: TestApp, values: Partial<FakeLiveExam> = {}) {
  const exam = {
    id: '1',
    startTimeMs: getExamDayTimeMs(START_TIME),
    spreadWindowMs: 0,
    isCancelled: false,
    rankingDelayMs: 0,
    registeredUserIds: new Set<string>(),
    ...values,
  };
  app.api.state.liveExams.set(exam.id, exam);
  return exam;
}

interface LaunchOptions {
  profile?: Partial<Profile>;
  exam?: Partial<FakeLiveExam>;
  isRegistered?: boolean;
  /** Runs before the first render. */
  prepare?: (app: TestApp) => unknown;
}

/** Launches the app at `url` and the IST time of day `time`, with exam "1" on the server. */
export async function launchAt(time: string, url: string, options: LaunchOptions = {}) {
  jest.setSystemTime(getExamDayTimeMs(time));
  const app = new TestApp();
  const exam = addLiveExam(app, options.exam);
  await app.start();
  await app.signIn(options.profile);
  if (options.isRegistered) exam.registeredUserIds.add(selectUserId(app.runtime.store.getState()));
  options.prepare?.(app);
  await app.render(url);
  return { app, exam };
}

/** Advances to the IST time of day `time`. Timers fire only in the last 10 seconds before it. */
export async function advanceTo(time: string) {
  const targetMs = getExamDayTimeMs(time);
  jest.setSystemTime(Math.max(Date.now(), targetMs - 10_000));
  while (Date.now() < targetMs) await advanceTime(Math.min(250, targetMs - Date.now()));
}

export async function register() {
  await press('Register for SSC CGL Live 1');
  await press('Register');
}

export async function enterLate() {
  await press('Enter exam');
  await press('Enter now');
}

export function isPlayerOpen() {
  return screen.queryByRole('button', { name: 'All questions' }) !== null;
}

export function countRequests(app: TestApp, route: string) {
  return app.api.requests.filter((request) => request.route === route).length;
}

/** Limits `Math.random` to a tenth of its range. A constant would make all generated ids equal. */
export function limitRandomRange(minValue: number) {
  const getRandom = Math.random;
  jest.spyOn(Math, 'random').mockImplementation(() => minValue + getRandom() / 10);
}
