import { act, screen } from 'expo-router/testing-library';
import { FakeApiError } from '@/dev/fake-api/fake-api-types';
import {
  advanceTo,
  countRequests,
  enterLate,
  isPlayerOpen,
  launchAt,
  limitRandomRange,
} from '@/dev/testing/live-steps';
import { chooseOption, getServerChoices, submitTest } from '@/dev/testing/player-steps';
import { advanceTime, press } from '@/dev/testing/test-app';

const RESULT_ROUTE = 'GET /results/:id';

async function enterAt(time, exam = {}) {
  const { app } = await launchAt(time, '/live/1', { exam });
  await enterLate();
  return app;
}

async function submitEarly(exam = {}) {
  const app = await enterAt('19:46:00', exam);
  await chooseOption('A');
  await submitTest();
  await advanceTime(1000);
  return app;
}

/** Makes the next request to a path that matches `pathPattern` fail. */
function failNextRequest(app, pathPattern) {
  const handleRequest = app.api.fetch.bind(app.api);
  const fetchSpy = jest.spyOn(app.api, 'fetch').mockImplementation((request: Request) => {
    if (!pathPattern.test(request.url)) return handleRequest(request);
    fetchSpy.mockRestore();
    return Promise.reject(new TypeError('Network request failed'));
  });
}

afterEach(() => jest.spyOn(Math, 'random').mockRestore());

describe('player', () => {
  test('requests the paper again after a failure', async () => {
    const { app } = await launchAt('19:01:00', '/live/1');
    failNextRequest(app, /\/paper$/);
    await enterLate();
    expect(isPlayerOpen()).toBe(false);
    await advanceTo('19:01:03');
    expect(isPlayerOpen()).toBe(true);
  });

  test('offers no early finish of a section', async () => {
    await enterAt('19:01:00');
    await press('All questions');
    expect(screen.getByRole('button', { name: 'Submit test' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Finish section' })).toBeNull();
  });

  test('keeps the timer offline and says to reconnect before the end', async () => {
    const app = await enterAt('19:46:00');
    act(() => app.device.setOnline(false));
    await advanceTo('19:55:00.500');
    expect(screen.getByLabelText('5 min left')).toBeOnTheScreen();
    expect(screen.getByText(/reconnect before the exam ends/)).toBeOnTheScreen();
  });

  test('closes at the end of the exam, whatever the time of entry', async () => {
    await enterAt('19:46:00');
    await advanceTo('19:59:59');
    expect(isPlayerOpen()).toBe(true);
    await advanceTo('20:00:01');
    expect(screen.getByText('Submitted when time ran out')).toBeOnTheScreen();
  });

  test('spreads the final save and the result request', async () => {
    limitRandomRange(0.5);
    const app = await enterAt('19:46:00', { spreadWindowMs: 20_000 });
    await advanceTo('19:59:59');
    await chooseOption('B');
    await advanceTo('20:00:09');
    expect(getServerChoices(app)).toEqual({});
    expect(countRequests(app, RESULT_ROUTE)).toBe(0);
    await advanceTo('20:00:13');
    expect(getServerChoices(app)).toEqual({ q19: 'B' });
    expect(screen.getByText('1 of 24 answered')).toBeOnTheScreen();
  });
});

describe('result', () => {
  test('is pending until 120 seconds after the end, and then provisional', async () => {
    await submitEarly();
    await advanceTo('20:01:59');
    expect(screen.getByText('At 8:02 pm')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Solutions' })).toBeNull();
    await advanceTo('20:02:01');
    expect(screen.getByLabelText('Score: 7 of 48')).toBeOnTheScreen();
    expect(screen.getByText(/^Ranks are published at 8:30 pm/)).toBeOnTheScreen();
  });

  test('leads to Home while it is pending', async () => {
    await submitEarly();
    await press('Go to Home');
    expect(await screen.findByText('Free mocks')).toBeOnTheScreen();
  });

  test('is linked from Home until the ranks are published', async () => {
    await submitEarly();
    await press('Go to Home');
    await advanceTo('20:29:59');
    expect(screen.getByText('Your rank comes at 8:30 pm')).toBeOnTheScreen();
    await advanceTo('20:30:01');
    expect(screen.queryByText('Your rank comes at 8:30 pm')).toBeNull();
  });

  test('refreshes the recent results on Home once when the score is published', async () => {
    const app = await submitEarly();
    await press('Go to Home');
    await advanceTo('20:01:59');
    const initialCount = countRequests(app, 'GET /results');
    await advanceTo('20:02:09');
    expect(countRequests(app, 'GET /results')).toBe(initialCount + 1);
  });

  test('polls only the list of live exams from Home while the ranking is delayed', async () => {
    const app = await submitEarly({ rankingDelayMs: 60_000 });
    await press('Go to Home');
    await advanceTo('20:29:59');
    const initialCount = app.api.requests.length;
    await advanceTo('20:30:09');
    const routes = new Set(app.api.requests.slice(initialCount).map(({ route }) => route));
    expect([...routes]).toEqual(['GET /live']);
  });

  test('refreshes the recent results on Home once when a delayed ranking is published', async () => {
    const app = await submitEarly({ rankingDelayMs: 2000 });
    await press('Go to Home');
    await advanceTo('20:29:59');
    const initialCount = countRequests(app, 'GET /results');
    await advanceTo('20:30:09');
    expect(countRequests(app, 'GET /results')).toBe(initialCount + 1);
  });

  test('waits for retryAfterSeconds before Home polls for the ranking again', async () => {
    const app = await submitEarly();
    await press('Go to Home');
    await advanceTo('20:29:59');
    const fetchSpy = jest.spyOn(app.api, 'fetch');
    app.api.failure = Object.assign(new FakeApiError(429, 'rate_limited'), {
      retryAfterSeconds: 30,
    });
    await advanceTo('20:30:09');
    expect(fetchSpy).toHaveBeenCalledTimes(1);
  });

  test('shows the rank from 30 minutes after the end', async () => {
    await submitEarly();
    await advanceTo('20:29:59');
    expect(screen.getByText('Rank pending')).toBeOnTheScreen();
    await advanceTo('20:30:01');
    expect(screen.queryByText('Rank pending')).toBeNull();
    expect(screen.getByLabelText('Rank: 412 of 2,380')).toBeOnTheScreen();
    expect(screen.getByLabelText('Percentile: 82.30')).toBeOnTheScreen();
    expect(screen.getByText('Your range: 5 to 10 marks, 1,700 aspirants')).toBeOnTheScreen();
  });

  test('is requested again after a failure', async () => {
    const app = await enterAt('19:46:00');
    failNextRequest(app, /\/results\/./);
    await advanceTo('20:00:03');
    expect(screen.getByText('0 of 24 answered')).toBeOnTheScreen();
  });

  test('spreads the request for the score', async () => {
    limitRandomRange(0.5);
    const app = await submitEarly({ spreadWindowMs: 20_000 });
    const initialCount = countRequests(app, RESULT_ROUTE);
    await advanceTo('20:02:09');
    expect(countRequests(app, RESULT_ROUTE)).toBe(initialCount);
    await advanceTo('20:02:13');
    expect(screen.getByLabelText('Score: 7 of 48')).toBeOnTheScreen();
  });

  test('is requested again until a delayed ranking is published, and then no more', async () => {
    const app = await submitEarly({ rankingDelayMs: 3000 });
    await advanceTo('20:29:59');
    await advanceTo('20:30:09');
    expect(screen.getByLabelText('Rank: 412 of 2,380')).toBeOnTheScreen();
    const finalCount = countRequests(app, RESULT_ROUTE);
    await advanceTo('20:30:19');
    expect(countRequests(app, RESULT_ROUTE)).toBe(finalCount);
  });
});
