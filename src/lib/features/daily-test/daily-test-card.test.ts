import { act, screen } from 'expo-router/testing-library';
import { answerQuestions, getServerAttempt, submitTest } from '@/dev/testing/player-steps';
import { advanceTime, launchApp, press } from '@/dev/testing/test-app';
import { DAY_MS, HOUR_MS } from '@/src/lib/i18n/format';
import { attemptRefreshed } from '../attempt/attempts-slice';

async function finishDailyTest() {
  await press("Start today's test");
  await submitTest();
  await press('Back');
}

test('the card names the topics and the streak', async () => {
  await launchApp('/');
  expect(await screen.findByText('6 questions, built around your weak topics')).toBeOnTheScreen();
  expect(screen.getByText('Percentage')).toBeOnTheScreen();
  expect(screen.getByText('2-day streak')).toBeOnTheScreen();
});

test('a started test shows its progress and continues offline', async () => {
  const app = await launchApp('/');
  await press("Start today's test");
  await answerQuestions('AB');
  act(() => app.device.setOnline(false));
  await app.restart();
  expect(await screen.findByText('2 of 6 answered')).toBeOnTheScreen();

  await press("Continue today's test");
  expect(await screen.findByText('Stem 2')).toBeOnTheScreen();
});

test('a finished test shows its score and the longer streak', async () => {
  await launchApp('/');
  await finishDailyTest();
  expect(await screen.findByText('4 of 6 correct')).toBeOnTheScreen();
  expect(screen.getByText('3-day streak')).toBeOnTheScreen();
});

test('the card replaces an expired test without input', async () => {
  await launchApp('/');
  await finishDailyTest();
  await screen.findByText('4 of 6 correct');

  jest.setSystemTime(Date.now() + DAY_MS);
  await advanceTime(1000);
  expect(await screen.findByText("Start today's test")).toBeOnTheScreen();
});

test('an expired test is not offered from the cache', async () => {
  const app = await launchApp('/');
  await screen.findByText("Start today's test");
  act(() => app.device.setOnline(false));
  await app.restart('/', DAY_MS);

  expect(await screen.findByText("Load today's test")).toBeOnTheScreen();
});

test('a test that passed midnight offline waits on Home to be submitted', async () => {
  const app = await launchApp('/');
  await press("Start today's test");
  // The fake API gives a daily test no deadline.
  const timingGroupEnds = [new Date(Date.now() + HOUR_MS).toISOString()];
  const attempt = { ...getServerAttempt(app), answers: [], timingGroupEnds };
  act(() => app.runtime.store.dispatch(attemptRefreshed(attempt)));
  act(() => app.device.setOnline(false));
  await answerQuestions('AB');
  await app.restart('/', DAY_MS);

  expect(await screen.findByRole('button', { name: /Waiting to be submitted/ })).toBeOnTheScreen();
});
