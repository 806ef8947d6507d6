import { act, screen } from 'expo-router/testing-library';
import { FakeApiError } from '@/dev/fake-api/fake-api-types';
import { launchMock, submitTest } from '@/dev/testing/player-steps';
import { advanceTime, launchApp, press } from '@/dev/testing/test-app';
import { api } from '../api/api';

/** Opens My reports while requests end in `failure`. Returns a spy on the requests that follow. */
async function openFailingScreen(failure) {
  const app = await launchApp('/settings');
  app.api.failure = failure;
  await press(/My reports/);
  return { app, fetchSpy: jest.spyOn(app.api, 'fetch') };
}

test.each([
  ['a lost response', 'lostResponse'],
  ['a 503', new FakeApiError(503, 'service_unavailable')],
])('a screen loads without a tap after %s', async (_name, failure) => {
  const { app } = await openFailingScreen(failure);
  await advanceTime(5000);
  expect(screen.queryByText('No reports yet')).toBeNull();

  app.api.failure = null;
  await advanceTime(8000);

  expect(screen.getByText('No reports yet')).toBeOnTheScreen();
});

test('a 403 is not retried', async () => {
  const { fetchSpy } = await openFailingScreen(new FakeApiError(403, 'forbidden'));
  await advanceTime(5000);
  expect(fetchSpy).toHaveBeenCalledTimes(0);
});

test('a retry waits for retryAfterSeconds', async () => {
  const error = Object.assign(new FakeApiError(429, 'rate_limited'), { retryAfterSeconds: 10 });
  const { fetchSpy } = await openFailingScreen(error);
  await advanceTime(10_000);
  expect(fetchSpy).toHaveBeenCalledTimes(0);

  await advanceTime(1000);
  expect(fetchSpy).toHaveBeenCalledTimes(1);
});

test('leaving the screen ends the retries', async () => {
  const { fetchSpy } = await openFailingScreen('unreachable');
  await press('Back');
  await advanceTime(5000);
  expect(fetchSpy).toHaveBeenCalledTimes(0);
});

test('no retry is sent in the background', async () => {
  const { app, fetchSpy } = await openFailingScreen('unreachable');
  act(() => app.device.setForeground(false));
  await advanceTime(5000);
  expect(fetchSpy).toHaveBeenCalledTimes(0);
});

test('a stalled request does not delay the refresh of other queries', async () => {
  const app = await launchMock();
  app.api.failure = 'unresponsive';
  act(() => void app.runtime.store.dispatch(api.endpoints.listPlans.initiate()));
  await advanceTime();
  app.api.failure = null;

  await submitTest();
  await press('Back');

  expect(screen.getByText('7 / 48')).toBeOnTheScreen();
});
