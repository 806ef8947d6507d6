import { router } from 'expo-router';
import { act, screen } from 'expo-router/testing-library';
import { MOCK_ID } from '@/dev/fake-api/fixtures';
import { chooseOption, launchMock, startMock, submitTest } from '@/dev/testing/player-steps';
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
  expect(screen.queryByText('Take your first mock')).toBeNull();
});

test('the first mock is still offered after a daily test', async () => {
  await launchApp('/');
  await press("Start today's test");
  await submitTest();
  await press('Back');

  expect(await screen.findByText('Recent results')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Take your first mock' })).toBeOnTheScreen();
});

describe('under the Test Player', () => {
  const HIDDEN = { includeHiddenElements: true };

  async function resumeMockFromHome() {
    await launchApp('/');
    act(() => router.push(`/mock/${MOCK_ID}`));
    await startMock();
    act(() => router.dismissAll());
    await press(/Resume test/);
  }

  test('the resume card does not count down', async () => {
    await resumeMockFromHome();
    const [detailText] = screen.getByText(/^0 answered/, HIDDEN).children;
    await advanceTime(5000);
    expect(screen.getByText(detailText, HIDDEN)).toBeOnTheScreen();
  });

  test('the resume card ignores an answer until Home is focused again', async () => {
    await resumeMockFromHome();
    await chooseOption('A');
    expect(screen.getByText(/^0 answered/, HIDDEN)).toBeOnTheScreen();

    act(() => router.dismissAll());
    expect(await screen.findByText(/^1 answered/)).toBeOnTheScreen();
  });
});
