import { range } from 'es-toolkit';
import { HOUR_MS, MINUTE_MS } from '../src/common/time.js';
import { createMock } from './support/factories.js';
import { useTestServer } from './support/test-server.js';

const server = useTestServer();
let mock, user;

beforeEach(async () => {
  mock = await createMock(server);
  user = await server.createUser();
});

async function takeAsOtherUsers(userCount, outcomes) {
  for (let index = 0; index < userCount; index++) {
    await (await server.createUser()).takeTest('mock', mock.id, outcomes);
  }
}

describe('comparison', () => {
  it('is absent below 10 first attempts', async () => {
    await takeAsOtherUsers(8, 'c');

    expect((await user.takeTest('mock', mock.id, 'cc')).comparison).toBeNull();
  });

  it('uses first attempts only', async () => {
    await takeAsOtherUsers(9, 'c');
    await user.takeTest('mock', mock.id, 'ccc');

    const retake = await user.takeTest('mock', mock.id, 'cccccccccc');

    expect(retake.comparison).toEqual({ attemptCount: 10, averageScore: 2.4, topScore: 6 });
  });

  it('leaves out an attempt that late answers rescored', async () => {
    await takeAsOtherUsers(10, 'c');
    const attempt = await user.startAttempt('mock', mock.id);
    const answers = user.createAnswers(attempt, 'ccccc');
    server.clock.advance(2 * HOUR_MS);
    await server.runDueWork();
    await user.saveAnswers(attempt, answers);

    expect((await user.getResult(attempt)).comparison).toEqual({
      attemptCount: 10,
      averageScore: 2,
      topScore: 2,
    });
  });
});

describe('insight', () => {
  it('counts wrong answers given in under 15 seconds', async () => {
    const attempt = await user.startAttempt('mock', mock.id);
    await user.saveOutcomes(attempt, 'cww', { timeSpentMs: 14_999 });
    await user.saveOutcomes(attempt, '---w', { timeSpentMs: 15_000 });
    await user.submit(attempt);

    expect((await user.getResult(attempt)).insight.quickWrongCount).toBe(2);
  });

  it('adds the marks not gained to the penalty of a topic', async () => {
    const { insight } = await user.takeTest('mock', mock.id, 'cww');

    expect(insight.costliestTopics).toMatchObject([{ chapterId: mock.chapter.id, marksLost: 5 }]);
  });
});

describe('solutions', () => {
  it('give the answer, key, outcome, marks and time of each question', async () => {
    const result = await user.takeTest('mock', mock.id, 'cw');

    const { items } = await user.get(`/results/${result.id}/solutions`);

    expect(items.slice(0, 3)).toMatchObject([
      {
        outcome: 'correct',
        score: 2,
        chosenIndex: 0,
        timeSpentMs: 30_000,
        question: { correctIndex: 0 },
      },
      {
        outcome: 'wrong',
        score: -0.5,
        chosenIndex: 2,
        question: { correctIndex: 1, solution: { en: 'Explanation 1' } },
      },
      { outcome: 'skipped', score: 0, chosenIndex: null, timeSpentMs: 0 },
    ]);
  });
});

describe('history', () => {
  it('pages through every result, newest first, when times are equal too', async () => {
    const resultIds = [];
    for (const index of range(5)) {
      if (index === 4) server.clock.advance(MINUTE_MS);
      resultIds.push((await user.takeTest('practice', mock.chapter.id, 'w')).id);
    }

    const first = await user.get('/results?limit=3');
    const second = await user.get(`/results?limit=3&cursor=${first.nextCursor}`);

    const pagedIds = [...first.items, ...second.items].map((item) => item.id);
    expect(pagedIds[0]).toBe(resultIds[4]);
    expect(pagedIds).toHaveLength(5);
    expect(new Set(pagedIds)).toEqual(new Set(resultIds));
    expect(second.nextCursor).toBeNull();
  });
});

describe('retry of mistakes', () => {
  it('is an untimed set of the wrong questions', async () => {
    const result = await user.takeTest('mock', mock.id, 'cw-w');

    const retry = await user.startAttempt('retry', result.id);

    expect(retry.keys).toEqual([result.keys[1], result.keys[3]]);
    expect(retry.deadline).toBeNull();
  });

  it('counts toward neither the quota nor Analysis', async () => {
    const result = await user.takeTest('mock', mock.id, 'ww');
    await user.takeTest('retry', result.id, 'cc');

    expect((await user.get('/profile')).freeMocksUsed).toBe(1);
    expect((await user.get('/analysis')).subjects).toMatchObject([
      { answeredCount: 2, accuracy: 0 },
    ]);
  });

  it('is refused for an attempt in progress', async () => {
    const attempt = await user.startAttempt('mock', mock.id);
    await user.saveOutcomes(attempt, 'w');

    expect(await user.getError('POST', '/attempts', { kind: 'retry', refId: attempt.id })).toBe(
      '409 attempt_in_progress',
    );
  });
});
