import { countBy, intersection } from 'es-toolkit';
import { DAY_MS, HOUR_MS } from '../src/common/time.js';
import { buildChapter, buildExam, createChapter, seedContent } from './support/factories.js';
import { useTestServer } from './support/test-server.js';

const server = useTestServer();
let user;

async function createUserWithMix(counts) {
  const chapter = buildChapter(counts, { topicCount: 2 });
  const exam = buildExam([chapter.id]);
  await seedContent(server, { chapters: [chapter], exams: [exam] });
  user = await server.createUser({ targetExamIds: [exam.id] });
  return chapter;
}

async function takeDailyTest(outcomes = '') {
  const result = await user.takeTest('daily', (await user.get('/daily-test')).date, outcomes);
  return result.keys.map((key) => key.questionId);
}

async function createWeakTopic(questionCount, topicCount = 1) {
  const chapter = await createChapter(server, { easy: questionCount }, { topicCount });
  await user.takeTest('practice', chapter.id, 'wwwwwwwwww', { topicId: chapter.topics[0].id });
  return chapter;
}

function countByPrefix(questionIds, prefixes) {
  return prefixes.map((prefix) => questionIds.filter((id) => id.startsWith(prefix)).length);
}

describe('selection', () => {
  it('acceptance 12: gives a new user 15 Easy and Medium questions', async () => {
    await createUserWithMix({ easy: 5, medium: 5, hard: 30 });
    expect(await user.get('/daily-test')).toMatchObject({ isMixed: true, state: 'not_started' });

    const levelCounts = countBy(await takeDailyTest(), (id) => id.split('-').at(-2));

    expect(levelCounts.easy + levelCounts.medium).toBe(15);
  });

  it('takes 10 from the 3 weakest topics and 5 from the target exams', async () => {
    const mix = await createUserWithMix({ easy: 20 });
    const weak = [await createWeakTopic(20), await createWeakTopic(20), await createWeakTopic(20)];
    server.clock.advance(DAY_MS);

    const counts = countByPrefix(
      await takeDailyTest(),
      [mix, ...weak].map(({ id }) => id),
    );

    expect(counts[0]).toBe(5);
    expect(counts.slice(1).toSorted((a, b) => a - b)).toEqual([3, 3, 4]);
  });

  it('finds weak topics only in answers given before midnight IST', async () => {
    await createUserWithMix({ easy: 20 });
    await createWeakTopic(20);

    expect((await user.get('/daily-test')).isMixed).toBe(true);
  });

  it('fills a short weak topic from its chapter, then from the target exams', async () => {
    const mix = await createUserWithMix({ easy: 20 });
    const weak = await createWeakTopic(12, 2);
    await server.query(`update questions set status = 'draft' where id = any($1)`, [
      weak.questions.slice(15).map(({ id }) => id),
    ]);
    server.clock.advance(DAY_MS);

    const prefixes = [...weak.topics, mix].map(({ id }) => id);
    expect(countByPrefix(await takeDailyTest(), prefixes)).toEqual([2, 3, 10]);
  });

  it('repeats the least recently answered questions only when nothing else is left', async () => {
    await createUserWithMix({ easy: 15 });
    const firstIds = await takeDailyTest('c'.repeat(15));
    server.clock.advance(DAY_MS);
    const secondIds = await takeDailyTest('c'.repeat(15));
    server.clock.advance(DAY_MS);

    expect(intersection(firstIds, secondIds)).toEqual([]);
    expect(new Set(await takeDailyTest())).toEqual(new Set(firstIds));
  });

  it('replaces a question that was withdrawn before the start', async () => {
    await createUserWithMix({ easy: 20 });
    await user.get('/daily-test');
    const [{ id }] = await server.query(
      `update questions set status = 'withdrawn'
       where id = (select question_ids[1] from daily_tests where user_id = $1) returning id`,
      [user.userId],
    );

    const questionIds = await takeDailyTest();

    expect(questionIds).toHaveLength(15);
    expect(questionIds).not.toContain(id);
  });
});

describe('day', () => {
  beforeEach(() => createUserWithMix({ easy: 40 }));

  it.each([
    ['2027-03-01T18:29:59.000Z', '2027-03-01', '2027-03-01T18:30:00.000Z'],
    ['2027-03-01T18:30:00.000Z', '2027-03-02', '2027-03-02T18:30:00.000Z'],
  ])('at %s is %s and expires at %s', async (time, date, expiresAt) => {
    server.clock.set(new Date(time));

    expect(await user.get('/daily-test')).toMatchObject({ date, expiresAt });
  });

  it('auto-submits at midnight IST', async () => {
    const attempt = await user.startAttempt('daily', '2027-03-01');
    await user.saveOutcomes(attempt, 'ccw');
    server.clock.advance(14 * HOUR_MS);

    expect(await user.getResult(attempt)).toMatchObject({
      state: 'auto_submitted',
      score: 2,
      maxScore: 15,
    });
  });

  it('refuses the test of an earlier day', async () => {
    expect(await user.getError('POST', '/attempts', { kind: 'daily', refId: '2027-02-28' })).toBe(
      '409 daily_test_expired',
    );
  });

  it('allows one attempt', async () => {
    await takeDailyTest('cc');

    expect((await user.startAttempt('daily', '2027-03-01')).state).toBe('submitted');
    expect(await user.get('/daily-test')).toMatchObject({ state: 'done', correctCount: 2 });
  });

  it.each([
    [0, 2],
    [1, 2],
    [2, 0],
  ])('%i days after two completed days, the streak is %i', async (dayCount, streakDayCount) => {
    await takeDailyTest('c');
    server.clock.advance(DAY_MS);
    await takeDailyTest('w');
    server.clock.advance(dayCount * DAY_MS);

    expect(await user.get('/daily-test')).toMatchObject({ streakDayCount });
  });
});
