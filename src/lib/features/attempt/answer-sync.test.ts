import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen } from 'expo-router/testing-library';
import { FakeApiError } from '@/dev/fake-api/fake-api-types';
import { MOCK_ID } from '@/dev/fake-api/fixtures';
import {
  answerQuestions,
  chooseOption,
  getServerAttempt,
  getServerChoices,
  launchMock,
  startMock,
  submitTest,
} from '@/dev/testing/player-steps';
import { advanceTime, launchApp, press, TEST_EMAIL, typeText } from '@/dev/testing/test-app';
import { endSession } from '../auth/session-thunks';

const MINUTE_MS = 60_000;

function getWriteRoutes(app) {
  return app.api.requests
    .map(({ route }) => route)
    .filter((route) => /^(PUT|POST) \/attempts\/:id/.test(route));
}

async function reconnect(app) {
  act(() => app.device.setOnline(true));
  await advanceTime(3000);
}

test('answers restored after a restart are sent with no further input', async () => {
  const app = await launchMock();
  act(() => app.device.setOnline(false));
  await answerQuestions('ABCDA');

  await app.restart();
  await reconnect(app);

  expect(getServerChoices(app)).toEqual({ q1: 'A', q2: 'B', q3: 'C', q4: 'D', q5: 'A' });
});

test('an offline submit survives a restart and follows the answers', async () => {
  const app = await launchMock();
  await answerQuestions('ABC');
  await advanceTime(3000);
  act(() => app.device.setOnline(false));
  await press('Next');
  await answerQuestions('DAB');
  await submitTest();
  expect(screen.getByText('Waiting for a connection')).toBeOnTheScreen();

  await app.restart();
  await reconnect(app);

  expect(getServerChoices(app)).toEqual({ q1: 'A', q2: 'B', q3: 'C', q4: 'D', q5: 'A', q6: 'B' });
  expect(getWriteRoutes(app).slice(-2)).toEqual([
    'PUT /attempts/:id/answers',
    'POST /attempts/:id/submit',
  ]);
});

test('a request that gets no response times out and is retried', async () => {
  const app = await launchMock();
  app.api.failure = 'unresponsive';
  await chooseOption('B');
  await advanceTime(3000);
  app.api.failure = null;

  await advanceTime(13_000);
  expect(getServerChoices(app)).toEqual({});
  await advanceTime(3000);
  expect(getServerChoices(app)).toEqual({ q1: 'B' });
});

test('a retry waits for the time that an overloaded server asks for', async () => {
  const app = await launchMock();
  app.api.failure = new FakeApiError(503, 'service_unavailable', 10);
  await chooseOption('B');
  await advanceTime(2000);
  app.api.failure = null;

  await advanceTime(9000);
  expect(getServerChoices(app)).toEqual({});
  await advanceTime(3000);
  expect(getServerChoices(app)).toEqual({ q1: 'B' });
});

test('an answer changed while its save is in flight reaches the server', async () => {
  const app = await launchMock();
  app.api.latencyMs = 5000;
  await chooseOption('A');
  await advanceTime(3000);
  expect(getServerChoices(app)).toEqual({ q1: 'A' });

  await chooseOption('C');
  await advanceTime(8000);

  expect(getServerChoices(app)).toEqual({ q1: 'C' });
});

test('an answer given offline counts although its question was left after the section ended', async () => {
  const app = await launchMock();
  act(() => app.device.setOnline(false));
  await chooseOption('D');
  await advanceTime(16 * MINUTE_MS);

  await reconnect(app);

  expect(getServerChoices(app)).toEqual({ q1: 'D' });
});

test('moving between questions sends no request until an answer is chosen', async () => {
  const app = await launchMock();
  await press('Next');
  await advanceTime(MINUTE_MS);
  expect(getWriteRoutes(app)).toEqual([]);

  await chooseOption('A');
  await advanceTime(3000);
  expect([...getServerAttempt(app).answers.keys()]).toEqual(['q1', 'q2']);
});

test('the result is requested only after the queue of an expired attempt is sent', async () => {
  const app = await launchMock();
  act(() => app.device.setOnline(false));
  await answerQuestions('AB');
  await app.restart(`/result/${getServerAttempt(app).id}`, 120 * MINUTE_MS);
  app.api.requests.length = 0;

  await reconnect(app);

  const routes = app.api.requests.map(({ route }) => route);
  expect(routes.filter((route) => /answers|results\/:id/.test(route))).toEqual([
    'PUT /attempts/:id/answers',
    'GET /results/:id',
  ]);
  expect(getServerChoices(app)).toEqual({ q1: 'A', q2: 'B' });
});

test('the user is told how many answers the server discarded', async () => {
  const app = await launchMock();
  act(() => app.device.setOnline(false));
  await answerQuestions('AB');
  await press('Next');
  await press('Next');
  getServerAttempt(app).state = 'submitted';

  await reconnect(app);

  expect(screen.getByText('2 answers arrived too late and were not counted.')).toBeOnTheScreen();
});

test('a 401 opens the re-login prompt, and the answers are sent after sign-in', async () => {
  const app = await launchMock();
  app.api.expireSessions();
  await answerQuestions('AB');
  await advanceTime(3000);

  await press('Send code');
  await typeText('6-digit code', app.api.state.codesByEmail.get(TEST_EMAIL));
  await press('Sign in');
  await advanceTime(3000);

  expect(getServerChoices(app)).toEqual({ q1: 'A', q2: 'B' });
  expect(screen.getByText('Stem 2')).toBeOnTheScreen();
});

test('unsent answers wait for their own user while another account is signed in', async () => {
  const app = await launchMock();
  act(() => app.device.setOnline(false));
  await chooseOption('C');
  act(() => app.runtime.store.dispatch(endSession()));

  await app.signIn({ email: 'other@kasauti.test' });
  await reconnect(app);
  expect(getWriteRoutes(app)).toEqual([]);
  expect(screen.queryByText('Resume test')).toBeNull();

  await app.signIn();
  await advanceTime(3000);
  expect(getServerChoices(app)).toEqual({ q1: 'C' });
});

test('after a reinstall, answers continue above the highest clientSeq of the server', async () => {
  const app = await launchMock();
  await answerQuestions('AB');
  await advanceTime(3000);
  await AsyncStorage.clear();
  await app.restart();
  await app.signIn();

  await press(/Resume test/);
  expect(screen.getByRole('radio', { name: 'A. Option 1' })).toBeChecked();
  await chooseOption('D');
  await advanceTime(3000);

  expect(getServerAttempt(app).answers.get('q1')).toMatchObject({ chosenIndex: 3, clientSeq: 4 });
});

test('returning to the app shows a choice that another device made meanwhile', async () => {
  const app = await launchMock();
  act(() => app.device.setForeground(false));
  const savedAt = new Date().toISOString();
  const answer = { questionId: 'q1', chosenIndex: 3, clientSeq: 9, timeSpentMs: 0, savedAt };
  getServerAttempt(app).answers.set('q1', answer);

  act(() => app.device.setForeground(true));
  await advanceTime();

  expect(screen.getByRole('radio', { name: 'D. Option 4' })).toBeChecked();
});

test('a start that is retried after a lost response repeats its clientId', async () => {
  const app = await launchApp(`/mock/${MOCK_ID}`);
  app.api.failure = 'lostResponse';
  await startMock();
  app.api.failure = null;
  await startMock();

  const [first, second] = app.api.requests.filter(({ route }) => route === 'POST /attempts');
  expect(second.body.clientId).toBe(first.body.clientId);
  expect(screen.getByText('Stem 1')).toBeOnTheScreen();
});
