import { act, screen } from 'expo-router/testing-library';
import { MOCK_ID } from '@/dev/fake-api/fixtures';
import { countRequests } from '@/dev/testing/live-steps';
import { launchMock } from '@/dev/testing/player-steps';
import { launchApp, press } from '@/dev/testing/test-app';

const INTRO_PATH = `/mock/${MOCK_ID}`;

describe('the Mocks tab', () => {
  test('suggests the first untaken mock', async () => {
    await launchApp('/mocks');
    expect(await screen.findByText('Up next')).toBeOnTheScreen();
    expect(screen.getByText('0 of 1 taken')).toBeOnTheScreen();
  });

  test('does not suggest a locked mock', async () => {
    await launchApp('/mocks', { freeMocksUsed: 5 });
    expect(await screen.findByText('You have used all your free mocks.')).toBeOnTheScreen();
    expect(screen.queryByText('Up next')).toBeNull();
  });

  test('marks a mock that is in progress', async () => {
    const app = await launchMock();
    await app.restart('/mocks');
    expect(await screen.findByText('In progress')).toBeOnTheScreen();
  });
});

describe('Test Intro', () => {
  test('hides the language choice of a mock in progress', async () => {
    const app = await launchMock();
    await app.restart(INTRO_PATH);
    expect(await screen.findByText(/timer is already running/)).toBeOnTheScreen();
    expect(screen.queryByText('Question language')).toBeNull();
  });

  test('resumes offline when the cached mock predates the attempt', async () => {
    const app = await launchApp(INTRO_PATH);
    await press('Start');
    const handleRequest = app.api.fetch.bind(app.api);
    jest
      .spyOn(app.api, 'fetch')
      .mockImplementation((request: Request) =>
        request.url.includes('/mocks')
          ? Promise.reject(new TypeError('Network request failed'))
          : handleRequest(request),
      );
    await press('Start now');
    act(() => app.device.setOnline(false));
    await app.restart(INTRO_PATH);

    await press('Resume test');

    expect(await screen.findByText('Stem 1')).toBeOnTheScreen();
  });

  test('starts no new attempt when Resume is pressed after the deadline', async () => {
    const app = await launchMock();
    await app.restart(INTRO_PATH);
    await screen.findByRole('button', { name: 'Resume test' });
    app.device.sleep(2 * 3_600_000);

    await press('Resume test');

    expect(countRequests(app, 'POST /attempts')).toBe(1);
  });
});
