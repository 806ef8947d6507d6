import { act, screen } from 'expo-router/testing-library';
import { MOCK_ID } from '@/dev/fake-api/fixtures';
import {
  chooseOption,
  getServerAttempt,
  getServerChoices,
  launchMock,
  startMock,
} from '@/dev/testing/player-steps';
import { advanceTime, press, TestApp } from '@/dev/testing/test-app';

const MINUTE_MS = 60_000;
const DAY_MS = 24 * 60 * MINUTE_MS;

function expectTimer(text) {
  expect(screen.getByRole('timer')).toHaveTextContent(text, { exact: false });
}

async function runInBackground(app, change) {
  act(() => app.device.setForeground(false));
  change();
  act(() => app.device.setForeground(true));
  await advanceTime(250);
}

test.each([
  ['5 minutes slow', -5 * MINUTE_MS],
  ['a day fast', DAY_MS],
])(
  'a device clock that is %s changes neither the timer nor the answers',
  async (_name, offsetMs) => {
    const app = new TestApp();
    app.device.wallClockOffsetMs = offsetMs;
    await app.start();
    await app.signIn();
    await app.render(`/mock/${MOCK_ID}`);
    await startMock();

    await chooseOption('B');
    await advanceTime(MINUTE_MS);

    expectTimer('14:00');
    expect(getServerChoices(app)).toEqual({ q1: 'B' });
  },
);

test('setting the clock back while offline adds no time', async () => {
  const app = await launchMock();
  act(() => app.device.setOnline(false));
  await advanceTime(MINUTE_MS);

  await runInBackground(app, () => (app.device.wallClockOffsetMs = -10 * MINUTE_MS));

  expectTimer('14:00');
});

test('setting the clock back and restarting while offline adds no time', async () => {
  const app = await launchMock();
  act(() => app.device.setOnline(false));
  await advanceTime(MINUTE_MS);

  await runInBackground(app, () => (app.device.wallClockOffsetMs = -10 * MINUTE_MS));
  await app.restart(`/attempt/${getServerAttempt(app).id}`);

  expectTimer('14:00');
});

test('a clock that jumps a day ahead in the foreground does not move the timer', async () => {
  const app = await launchMock();
  app.device.wallClockOffsetMs = DAY_MS;
  await advanceTime(MINUTE_MS);

  expectTimer('14:00');
});

test('a clock set a day ahead in the background does not end the attempt', async () => {
  const app = await launchMock();

  await runInBackground(app, () => (app.device.wallClockOffsetMs = DAY_MS));
  await advanceTime(1000);
  await advanceTime(1000);

  expect(screen.getByText('Stem 1')).toBeOnTheScreen();
  expect(getServerAttempt(app).state).toBe('in_progress');
});

test('ten minutes of sleep take ten minutes off the timer', async () => {
  const app = await launchMock();
  act(() => app.device.setOnline(false));

  await runInBackground(app, () => app.device.sleep(10 * MINUTE_MS));

  expectTimer('5:00');
  expect(screen.getByLabelText('5 min left')).toBeOnTheScreen();
});

test('a restart at minute 31 opens section 3 with 14 minutes left and locks 1 and 2', async () => {
  const app = await launchMock();
  act(() => app.device.setOnline(false));
  await advanceTime(5000);

  await app.restart(`/attempt/${getServerAttempt(app).id}`, 31 * MINUTE_MS - 5000);

  expectTimer('14:00');
  expect(screen.getByRole('tab', { name: 'Maths' })).toBeSelected();
  expect(screen.getByLabelText('Reasoning, locked')).toBeOnTheScreen();
  expect(screen.getByLabelText('Awareness, locked')).toBeOnTheScreen();
});

test('a section finished offline gives the next its own duration, also on the server', async () => {
  const app = await launchMock();
  const startTimeMs = Date.parse(getServerAttempt(app).startedAt);
  act(() => app.device.setOnline(false));
  await advanceTime(5 * MINUTE_MS);

  await press('All questions');
  await press('Finish section');
  await press('Finish section');
  expectTimer('15:00');
  expect(screen.getByText('Stem 7')).toBeOnTheScreen();

  act(() => app.device.setOnline(true));
  await advanceTime(5000);
  const endMinutes = getServerAttempt(app).timingGroupEnds.map((end) =>
    Math.round((Date.parse(end) - startTimeMs) / MINUTE_MS),
  );
  expect(endMinutes).toEqual([5, 20, 35, 50]);
});

test('the deadline leads to the result', async () => {
  const app = await launchMock();

  await runInBackground(app, () => app.device.sleep(60 * MINUTE_MS));

  expect(await screen.findByLabelText('Score: 7 of 48')).toBeOnTheScreen();
});

test('time in the background is not time spent on a question', async () => {
  const app = await launchMock();
  await advanceTime(10_000);
  await runInBackground(app, () => app.device.sleep(5 * MINUTE_MS));
  await chooseOption('A');
  await advanceTime(3000);

  expect(Math.floor(getServerAttempt(app).answers.get('q1').timeSpentMs / 1000)).toBe(10);
});
