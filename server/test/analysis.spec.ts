import { range } from 'es-toolkit';
import { HOUR_MS, MINUTE_MS } from '../src/common/time.js';
import { createChapter, createMock, subscribeUser } from './support/factories.js';
import { useTestServer } from './support/test-server.js';

const server = useTestServer();
let user;

beforeEach(async () => {
  user = await server.createUser();
});

async function practiseNewChapter(outcomes, options = {}) {
  const chapter = await createChapter(server, { easy: 10 }, options);
  await user.takeTest('practice', chapter.id, outcomes);
}

it('acceptance 12: is empty for a new user', async () => {
  expect(await user.get('/analysis')).toMatchObject({
    answeredCount: 0,
    requiredAnswerCount: 20,
    subjects: [],
    weakTopics: [],
    trend: [],
  });
});

it('ranks the 5 weakest topics that have 10 answers', async () => {
  for (const correctCount of [6, 1, 4, 9, 2, 3]) {
    await practiseNewChapter('c'.repeat(correctCount).padEnd(10, 'w'));
  }
  await practiseNewChapter('wwwwwwwww-');

  expect((await user.get('/analysis')).weakTopics.map((topic) => topic.accuracy)).toEqual([
    10, 20, 30, 40, 60,
  ]);
});

it('gives accuracy and average time by subject', async () => {
  await practiseNewChapter('ccw', { subjectId: 'science' });

  expect((await user.get('/analysis')).subjects).toMatchObject([
    { id: 'science', answeredCount: 3, accuracy: 66.67, averageTimeMs: 30_000 },
  ]);
});

it('plots the last 10 mocks, oldest first, in percent of the maximum', async () => {
  const mock = await createMock(server);
  await subscribeUser(server, user, '2028-01-01T00:00:00Z');
  for (const correctCount of range(11)) {
    server.clock.advance(MINUTE_MS);
    await user.takeTest('mock', mock.id, 'c'.repeat(correctCount));
  }

  expect((await user.get('/analysis')).trend.map((point) => point.percent)).toEqual([
    10, 20, 30, 40, 50, 60, 70, 80, 90, 100,
  ]);
});

it('leaves out an attempt in progress', async () => {
  await user.saveOutcomes(await user.startAttempt('mock', (await createMock(server)).id), 'cw');

  expect((await user.get('/analysis')).answeredCount).toBe(0);
});

it('is recomputed when late answers arrive', async () => {
  const attempt = await user.startAttempt('mock', (await createMock(server)).id);
  await user.saveOutcomes(attempt, 'w');
  const lateAnswers = user.createAnswers(attempt, 'cc');
  server.clock.advance(2 * HOUR_MS);
  await user.get('/analysis');

  await user.saveAnswers(attempt, lateAnswers);

  expect((await user.get('/analysis')).subjects).toMatchObject([
    { answeredCount: 2, accuracy: 100 },
  ]);
});
