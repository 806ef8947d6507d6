import { addMs, SECOND_MS } from '../src/common/time.js';
import { createLiveExam } from './support/factories.js';
import { useTestServer } from './support/test-server.js';

const server = useTestServer();
let exam, user;

beforeEach(async () => {
  exam = await createLiveExam(server, { startsInMin: 30, spareCount: 3 });
  user = await server.createUser({ targetExamIds: [exam.mock.examId] });
});

describe('before the start', () => {
  it('shows no question in the exam details', async () => {
    const responses = [
      await user.call('POST', `/live/${exam.id}/register`),
      await user.get('/live'),
    ];

    expect(JSON.stringify(responses)).not.toMatch(/Stem|Option|-easy-/);
  });

  it.each([
    ['practice', () => exam.mock.chapter.id],
    ['daily', () => '2027-03-01'],
  ])('keeps reserved questions out of a %s attempt', async (kind, getRefId) => {
    const { keys } = await user.startAttempt(kind, getRefId());

    const spareIds = exam.mock.chapter.questions.slice(10).map(({ id }) => id);
    expect(new Set(keys.map((key) => key.questionId))).toEqual(new Set(spareIds));
  });

  it('hides a scheduled mock even when it is published', async () => {
    await server.query(`update mock_tests set status = 'published' where id = $1`, [exam.mock.id]);

    expect((await user.get('/mocks')).items.map(({ id }) => id)).not.toContain(exam.mock.id);
    expect(await user.getError('POST', '/attempts', { kind: 'mock', refId: exam.mock.id })).toBe(
      '404 not_found',
    );
  });
});

describe('after an early submit', () => {
  let attempt;

  beforeEach(async () => {
    server.clock.set(exam.startsAt);
    attempt = await user.startAttempt('live', exam.id);
    await user.saveOutcomes(attempt, 'ccw');
    await user.submit(attempt);
    server.clock.set(addMs(exam.endsAt, 120 * SECOND_MS));
    await server.runDueWork();
  });

  it('shows only the answered count and the times until endsAt + 120 s', async () => {
    expect(await user.getResult(attempt)).toMatchObject({
      status: 'pending',
      answeredCount: 3,
      rankingAt: '2027-03-01T06:30:00.000Z',
    });
  });

  it.each([
    '/results/:attempt',
    '/results',
    '/attempts/:attempt',
    '/attempts/:attempt/paper',
    '/attempts',
    '/live',
    '/live/:exam',
    '/mocks',
  ])('reveals no score or key in GET %s', async (path) => {
    const body = await user.get(path.replace(':attempt', attempt.id).replace(':exam', exam.id));

    expect(JSON.stringify(body)).not.toMatch(
      /"(score|correct|wrong|accuracy|correctIndex|solution|outcome)"/,
    );
  });

  it('feeds no analysis', async () => {
    expect((await user.get('/analysis')).answeredCount).toBe(0);
  });

  it('serves no solution, retry or bookmark', async () => {
    expect([
      await user.getError('GET', `/results/${attempt.id}/solutions`),
      await user.getError('POST', '/attempts', { kind: 'retry', refId: attempt.id }),
      await user.getError('PUT', `/bookmarks/${attempt.keys[0].questionId}`),
    ]).toEqual(['409 score_pending', '409 score_pending', '403 solution_not_open']);
  });

  it('gives no second attempt', async () => {
    expect((await user.startAttempt('live', exam.id)).id).toBe(attempt.id);
  });

  it('gives the score, without a rank, a second later', async () => {
    server.clock.advance(SECOND_MS);

    expect(await user.getResult(attempt)).toMatchObject({
      status: 'scored',
      score: 3.5,
      rank: null,
    });
  });

  it('feeds the analysis a second later', async () => {
    server.clock.advance(SECOND_MS);

    expect((await user.get('/analysis')).answeredCount).toBe(3);
  });

  it('releases the reserved questions a second later', async () => {
    server.clock.advance(SECOND_MS);
    await server.runDueWork();

    expect((await user.startAttempt('practice', exam.mock.chapter.id)).keys).toHaveLength(10);
  });
});
