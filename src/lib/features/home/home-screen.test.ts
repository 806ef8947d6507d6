import { act, screen } from 'expo-router/testing-library';
import { launchMock, submitTest } from '@/dev/testing/player-steps';
import { advanceTime, launchApp, press } from '@/dev/testing/test-app';

test('cached Home shows without a network', async () => {
  const app = await launchApp('/', { freeMocksUsed: 2 });
  act(() => app.device.setOnline(false));
  await app.restart();

  expect(screen.getByText('3 of 5 left')).toBeOnTheScreen();
  expect(await screen.findByText('No connection. Showing what was saved.')).toBeOnTheScreen();
});

test('cached Home shows at once and is then replaced by fresh data', async () => {
  const app = await launchApp('/', { freeMocksUsed: 2 });
  [...app.api.state.profiles.values()][0].freeMocksUsed = 4;
  app.api.latencyMs = 5000;
  await app.restart();
  expect(screen.getByText('3 of 5 left')).toBeOnTheScreen();

  await advanceTime(5000);
  expect(screen.getByText('1 of 5 left')).toBeOnTheScreen();
});

test('a submitted mock appears in the recent results and in the quota', async () => {
  await launchMock();
  await submitTest();
  await screen.findByLabelText('Score: 7 of 48');
  await press('Back');

  expect(await screen.findByText('7 / 48')).toBeOnTheScreen();
  expect(screen.getByText('4 of 5 left')).toBeOnTheScreen();
  expect(screen.queryByText('Resume test')).toBeNull();
});
