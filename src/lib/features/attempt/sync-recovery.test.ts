import { FakeApiError } from '@/dev/fake-api/fake-api-types';
import { MOCK_ID } from '@/dev/fake-api/fixtures';
import { getServerAttempt, getServerChoices } from '@/dev/testing/player-steps';
import { TestApp } from '@/dev/testing/test-app';
import { api } from '@/src/lib/api/api';
import {
  answerChanged,
  attemptOpened,
  attemptRefreshed,
  attemptSubmitted,
  selectAttemptProgress,
  selectDiscardedCount,
  timingGroupFinished,
  visitEnded,
  visitStarted,
} from './attempts-slice';
import { fetchAttempt } from './sync-attempt';

const MINUTE_MS = 60_000;

/** Starts a mock without rendering, and returns the actions of its player. */
async function startAttempt(finalSyncDelayMs = 0) {
  const app = new TestApp();
  await app.start();
  await app.signIn();
  const { store, serverClock } = app.runtime;
  const attempt = await store
    .dispatch(api.endpoints.startAttempt.initiate({ kind: 'mock', refId: MOCK_ID }))
    .unwrap();
  store.dispatch(attemptOpened({ attempt, options: { language: 'en', finalSyncDelayMs } }));
  const dispatchNow = (createAction, values = {}) => {
    const timeMs = serverClock.getTimeMs();
    store.dispatch(createAction({ attemptId: attempt.id, timeMs, startTimeMs: timeMs, ...values }));
  };
  const choose = (questionId, chosenIndex, timingGroupIndex = 0) =>
    dispatchNow(answerChanged, { questionId, timingGroupIndex, change: { chosenIndex } });
  return { app, store, attemptId: attempt.id, dispatchNow, choose };
}

test('in the background, an answer that follows a save in flight waits for no timer', async () => {
  const { app, choose } = await startAttempt();
  app.api.latencyMs = 1000;
  choose('q1', 0);
  await jest.advanceTimersByTimeAsync(2500);
  choose('q2', 1);

  app.device.setForeground(false);
  await jest.advanceTimersByTimeAsync(500);

  expect(getServerChoices(app)).toEqual({ q1: 'A', q2: 'B' });
});

test('leaving the app after the deadline sends the last answer without the spread delay', async () => {
  const { app, choose } = await startAttempt(20_000);
  await jest.advanceTimersByTimeAsync(60 * MINUTE_MS - 1000);
  choose('q24', 2, 3);
  await jest.advanceTimersByTimeAsync(3000);
  expect(getServerChoices(app)).toEqual({});

  app.device.setForeground(false);
  await jest.advanceTimersByTimeAsync(0);

  expect(getServerChoices(app)).toEqual({ q24: 'C' });
});

test('viewing a question does not erase the choice of another device', async () => {
  const { app, choose, dispatchNow } = await startAttempt();
  getServerAttempt(app).answers.set('q3', { questionId: 'q3', chosenIndex: 3, clientSeq: 2 });

  choose('q1', 0);
  choose('q2', 1);
  dispatchNow(visitEnded);
  dispatchNow(visitStarted, { questionId: 'q3' });
  dispatchNow(visitEnded);
  await jest.advanceTimersByTimeAsync(3000);

  expect(getServerChoices(app)).toEqual({ q1: 'A', q2: 'B', q3: 'D' });
});

test.each([
  ['replaces an earlier', -1000, 'A'],
  ['yields to a later', 1000, 'D'],
])('an unsent choice %s choice of another device', async (_name, offsetMs, expectedLetter) => {
  const { app, store, attemptId, choose } = await startAttempt();
  const savedAt = new Date(Date.now() + offsetMs).toISOString();
  getServerAttempt(app).answers.set('q1', {
    questionId: 'q1',
    chosenIndex: 3,
    clientSeq: 9,
    savedAt,
  });

  choose('q1', 0);
  store.dispatch(attemptRefreshed(await store.dispatch(fetchAttempt(attemptId))));
  await jest.advanceTimersByTimeAsync(3000);

  expect(getServerChoices(app)).toEqual({ q1: expectedLetter });
});

test('a rejected answer is counted as discarded and blocks neither its batch nor the submit', async () => {
  const { app, store, attemptId, choose, dispatchNow } = await startAttempt();

  choose('q1', 0);
  choose('unknown', 1);
  choose('q2', 2);
  dispatchNow(attemptSubmitted);
  await jest.advanceTimersByTimeAsync(1000);

  expect(getServerChoices(app)).toEqual({ q1: 'A', q2: 'C' });
  expect(getServerAttempt(app).state).toBe('submitted');
  expect(selectDiscardedCount(store.getState(), attemptId)).toBe(1);
});

test('a 403 from a proxy discards no answer', async () => {
  const { app, choose } = await startAttempt();
  app.api.failure = new FakeApiError(403, 'forbidden');
  choose('q1', 0);
  await jest.advanceTimersByTimeAsync(3000);

  app.api.failure = null;
  await jest.advanceTimersByTimeAsync(5000);

  expect(getServerChoices(app)).toEqual({ q1: 'A' });
});

test('a section finished on a clock that ran ahead returns to the schedule of the server', async () => {
  const { app, store, attemptId, dispatchNow } = await startAttempt();
  const startTimeMs = Date.parse(getServerAttempt(app).startedAt);

  dispatchNow(timingGroupFinished, { timingGroupIndex: 1, timeMs: startTimeMs + 16 * MINUTE_MS });
  await jest.advanceTimersByTimeAsync(3000);

  const progress = selectAttemptProgress(store.getState(), attemptId);
  expect(progress.pendingFinishes).toEqual([]);
  expect(progress.timingGroupEndsMs.map((endMs) => (endMs - startTimeMs) / MINUTE_MS)).toEqual([
    15, 30, 45, 60,
  ]);
});

test('a clock correction of a month during a visit keeps the time spent valid for the API', async () => {
  const { app, choose, dispatchNow } = await startAttempt();
  dispatchNow(visitStarted, { questionId: 'q1', startTimeMs: Date.now() - 31 * 1440 * MINUTE_MS });

  choose('q1', 1);
  await jest.advanceTimersByTimeAsync(3000);

  expect(getServerAttempt(app).answers.get('q1')).toMatchObject({
    chosenIndex: 1,
    timeSpentMs: 3_600_000,
  });
});
