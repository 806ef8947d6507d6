import { HOUR_MS, MINUTE_MS } from '../src/common/time.js';
import { createChapter, createMock } from './support/factories.js';
import { useTestServer } from './support/test-server.js';

const server = useTestServer();
let user;

beforeEach(async () => {
  user = await server.createUser();
});

async function bookmarkNewQuestion(subjectId = 'maths') {
  const chapter = await createChapter(server, { easy: 1 }, { subjectId });
  const result = await user.takeTest('practice', chapter.id, 'c');
  const [{ questionId }] = result.keys;
  server.clock.advance(MINUTE_MS);
  await user.call('PUT', `/bookmarks/${questionId}`);
  return { questionId, resultId: result.id };
}

it('lists a bookmark with its solution', async () => {
  const { questionId } = await bookmarkNewQuestion();

  expect((await user.get('/bookmarks')).items).toMatchObject([
    { question: { id: questionId, correctIndex: 0, solution: { en: 'Explanation 0' } } },
  ]);
});

it('marks the question in Solutions', async () => {
  const { resultId } = await bookmarkNewQuestion();

  expect((await user.get(`/results/${resultId}/solutions`)).items[0].isBookmarked).toBe(true);
});

it('removes a bookmark', async () => {
  const { questionId } = await bookmarkNewQuestion();
  await user.call('DELETE', `/bookmarks/${questionId}`);

  expect((await user.get('/bookmarks')).items).toEqual([]);
});

it('restores a removed bookmark at its position', async () => {
  const [older, newer] = [await bookmarkNewQuestion(), await bookmarkNewQuestion()];
  const { createdAt } = (await user.get('/bookmarks')).items[1];
  await user.call('DELETE', `/bookmarks/${older.questionId}`);
  server.clock.advance(MINUTE_MS);

  await user.call('PUT', `/bookmarks/${older.questionId}?createdAt=${createdAt}`);

  expect((await user.get('/bookmarks')).items.map(({ question }) => question.id)).toEqual([
    newer.questionId,
    older.questionId,
  ]);
});

it('filters by subject and still counts every subject', async () => {
  await bookmarkNewQuestion('maths');
  const { questionId } = await bookmarkNewQuestion('science');

  const { items, subjects } = await user.get('/bookmarks?subjectId=science');

  expect(items.map(({ question }) => question.id)).toEqual([questionId]);
  expect(subjects.map(({ bookmarkCount }) => bookmarkCount)).toEqual([1, 1]);
});

it('pages newest first', async () => {
  const [older, newer] = [await bookmarkNewQuestion(), await bookmarkNewQuestion()];

  const first = await user.get('/bookmarks?limit=1');
  const second = await user.get(`/bookmarks?limit=1&cursor=${first.nextCursor}`);

  expect([first, second].map(({ items }) => items[0].question.id)).toEqual([
    newer.questionId,
    older.questionId,
  ]);
});

it.each([
  ['is in progress', 0],
  ['still accepts late answers', 2 * HOUR_MS],
])('refuses a question of an attempt that %s', async (_label, elapsedMs) => {
  const attempt = await user.startAttempt('mock', (await createMock(server)).id);
  server.clock.advance(elapsedMs);
  await server.runDueWork();

  expect(await user.getError('PUT', `/bookmarks/${attempt.keys[0].questionId}`)).toBe(
    '403 solution_not_open',
  );
});
