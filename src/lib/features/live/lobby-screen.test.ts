import * as KeepAwake from 'expo-keep-awake';
import { act, screen } from 'expo-router/testing-library';
import { FakeApiError } from '@/dev/fake-api/fake-api-types';
import {
  advanceTo,
  countRequests,
  enterLate,
  getExamDayTimeMs,
  isPlayerOpen,
  launchAt,
  limitRandomRange,
} from '@/dev/testing/live-steps';
import { submitTest } from '@/dev/testing/player-steps';
import { press } from '@/dev/testing/test-app';

jest.mock('expo-keep-awake', () => ({
  useKeepAwake: jest.fn(),
  activateKeepAwakeAsync: jest.fn(() => Promise.resolve()),
  deactivateKeepAwake: jest.fn(() => Promise.resolve()),
}));

const START_ROUTE = 'POST /attempts';

function waitInLobby(options = {}) {
  return launchAt('18:55:00', '/live/1', { isRegistered: true, ...options });
}

afterEach(() => jest.spyOn(Math, 'random').mockRestore());

describe('automatic entry', () => {
  test('happens at the start and not before', async () => {
    const { app } = await waitInLobby();
    await advanceTo('18:59:59');
    expect(countRequests(app, START_ROUTE)).toBe(0);
    await advanceTo('19:00:01');
    expect(isPlayerOpen()).toBe(true);
    expect(countRequests(app, START_ROUTE)).toBe(1);
  });

  test('keeps the screen awake in the last 15 minutes of the wait', async () => {
    await launchAt('18:44:00', '/live/1', { isRegistered: true });
    const activateStub = jest.mocked(KeepAwake.activateKeepAwakeAsync).mockClear();
    await advanceTo('18:44:59');
    expect(activateStub).not.toHaveBeenCalled();
    await advanceTo('18:45:01');
    expect(activateStub).toHaveBeenCalledTimes(1);
  });

  test('uses the question language chosen in the lobby', async () => {
    await waitInLobby();
    await press('हिंदी', 'radio');
    await advanceTo('19:00:01');
    expect(screen.getByText('कथन 1')).toBeOnTheScreen();
  });

  test('waits for its random share of the spread window', async () => {
    limitRandomRange(0.5);
    const { app } = await waitInLobby({ exam: { spreadWindowMs: 20_000 } });
    await advanceTo('19:00:09');
    expect(countRequests(app, START_ROUTE)).toBe(0);
    await advanceTo('19:00:13');
    expect(isPlayerOpen()).toBe(true);
  });

  test('retries an overloaded server with growing delays', async () => {
    limitRandomRange(0.9);
    const { app } = await waitInLobby();
    const fetchSpy = jest.spyOn(app.api, 'fetch');
    app.api.failure = new FakeApiError(503, 'service_unavailable');
    await advanceTo('19:00:09');
    // The requests are at 0, 1, 3 and 7 seconds; the next is at 15.
    expect(fetchSpy.mock.calls.filter(([request]) => request.method === 'POST')).toHaveLength(4);
    app.api.failure = null;
    await advanceTo('19:00:16');
    expect(isPlayerOpen()).toBe(true);
  });

  test('sends no read to an overloaded server between its retries', async () => {
    const { app } = await waitInLobby();
    const fetchSpy = jest.spyOn(app.api, 'fetch');
    app.api.failure = new FakeApiError(503, 'service_unavailable');
    await advanceTo('19:00:09');
    expect(fetchSpy.mock.calls.filter(([request]) => request.method === 'GET').length).toBe(0);
  });

  test('continues when the response to a successful start is lost', async () => {
    const { app } = await waitInLobby();
    const handleRequest = app.api.fetch.bind(app.api);
    const fetchSpy = jest.spyOn(app.api, 'fetch').mockImplementation(async (request: Request) => {
      const response = await handleRequest(request);
      if (request.method !== 'POST') return response;
      fetchSpy.mockRestore();
      throw new TypeError('Network request failed');
    });
    await advanceTo('19:00:03');
    expect(isPlayerOpen()).toBe(true);
    expect(app.api.state.attempts.size).toBe(1);
  });

  test('does not spend the quota of an unregistered user', async () => {
    const { app } = await waitInLobby({ isRegistered: false });
    await advanceTo('19:00:05');
    expect(countRequests(app, START_ROUTE)).toBe(0);
  });

  test('does not happen after the user left the lobby', async () => {
    const { app } = await waitInLobby();
    await press('Back');
    await advanceTo('19:00:05');
    expect(countRequests(app, START_ROUTE)).toBe(0);
  });

  test.each([
    ['19:01:59', true],
    ['19:02:01', false],
  ])('after a reconnection at %s is %s', async (time, isExpectedOpen) => {
    const { app } = await waitInLobby();
    act(() => app.device.setOnline(false));
    await advanceTo(time);
    expect(screen.getByRole('button', { name: 'Enter exam' })).toBeDisabled();
    act(() => app.device.setOnline(true));
    await advanceTo('19:02:05');
    expect(isPlayerOpen()).toBe(isExpectedOpen);
  });

  test('follows a postponement that the lobby had not seen', async () => {
    const { app, exam } = await waitInLobby();
    exam.startTimeMs = getExamDayTimeMs('19:30:00');
    await advanceTo('19:00:05.500');
    expect(screen.getByLabelText('Starts in 29:55')).toBeOnTheScreen();
    expect(countRequests(app, START_ROUTE)).toBe(1);
    await advanceTo('19:30:01');
    expect(isPlayerOpen()).toBe(true);
  });

  test('stops at a cancellation that the lobby had not seen', async () => {
    const { app, exam } = await waitInLobby();
    exam.isCancelled = true;
    await advanceTo('19:00:05');
    expect(screen.getByText('This exam was cancelled')).toBeOnTheScreen();
    expect(countRequests(app, START_ROUTE)).toBe(1);
  });
});

describe('late entry', () => {
  test('shows the time left and the quota before it starts an attempt', async () => {
    const { app } = await launchAt('19:40:00', '/live/1', { profile: { freeLiveUsed: 2 } });
    await press('Enter exam');
    expect(screen.getByLabelText('Time left 20:00')).toBeOnTheScreen();
    expect(screen.getByText(/your last free live exam/)).toBeOnTheScreen();
    expect(countRequests(app, START_ROUTE)).toBe(0);
  });

  test('opens the timing group that is running for everyone', async () => {
    await launchAt('19:40:00', '/live/1');
    await enterLate();
    expect(await screen.findByText('Stem 13')).toBeOnTheScreen();
    expect(screen.getByLabelText('5 min left')).toBeOnTheScreen();
  });

  test('is possible one second before entry closes', async () => {
    await launchAt('19:49:59', '/live/1');
    await enterLate();
    expect(isPlayerOpen()).toBe(true);
  });

  test('is not offered one second after entry closes', async () => {
    await launchAt('19:49:00', '/live/1');
    await press('Enter exam');
    await advanceTo('19:50:01');
    expect(screen.getByText('Entry has closed')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Enter now' })).toBeNull();
  });

  test('opens the Paywall when no free live exam is left', async () => {
    await launchAt('19:10:00', '/live/1', { profile: { freeLiveUsed: 3 } });
    await press('Enter exam');
    expect(screen).toHavePathname('/paywall');
  });
});

test.each([
  ['19:59:59', 'Resume exam'],
  ['20:00:01', 'View result'],
])('at %s, offline after a restart, a participant is offered "%s"', async (time, name) => {
  const { app } = await launchAt('19:40:00', '/live/1');
  await enterLate();
  act(() => app.device.setOnline(false));
  await app.restart('/live/1', getExamDayTimeMs(time) - Date.now());
  expect(screen.getByRole('button', { name })).toBeOnTheScreen();
});

test('the lobby explains the lock when no free live exam is left', async () => {
  await launchAt('12:00:00', '/live/1', { profile: { freeLiveUsed: 3 } });
  expect(screen.getByText('You have used all your free live exams.')).toBeOnTheScreen();
});

test('the lobby of an ended exam leads to the Live tab', async () => {
  await launchAt('20:00:01', '/live/1');
  await press('See live exams');
  expect(await screen.findByText('Past exams')).toBeOnTheScreen();
});

test('a participant resumes after entry has closed', async () => {
  const { app } = await launchAt('19:40:00', '/live/1');
  await enterLate();
  await app.restart('/live/1', 15 * 60_000);
  await press('Resume exam');
  expect(await screen.findByText('कथन 19')).toBeOnTheScreen();
});

test('resuming replaces the lobby, so that Back from the result skips it', async () => {
  const { app } = await launchAt('19:46:00', '/live/1');
  await enterLate();
  await app.restart('/live/1');
  await press('Resume exam');
  await submitTest();
  await press('Back');
  expect(screen).toHavePathname('/');
});
