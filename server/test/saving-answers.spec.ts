import { range } from 'es-toolkit';
import fc from 'fast-check';
import { addMs, DAY_MS, HOUR_MS, MINUTE_MS } from '../src/common/time.js';
import { createMock } from './support/factories.js';
import { START_TIME, useTestServer } from './support/test-server.js';

const server = useTestServer();
let mock, user, attempt;

beforeEach(async () => {
  mock = await createMock(server);
  user = await server.createUser();
  attempt = await user.startAttempt('mock', mock.id);
});

async function listSavedAnswers() {
  return (await user.get(`/attempts/${attempt.id}`)).answers;
}

function getTimeAt(offsetMs) {
  return addMs(START_TIME, offsetMs).toISOString();
}

it('leaves the saved answers out of an attempt with answers=none', async () => {
  await user.saveOutcomes(attempt, 'cw');

  expect(await user.get(`/attempts/${attempt.id}?answers=none`)).toMatchObject({
    state: 'in_progress',
    answers: [],
  });
});

describe('ordering', () => {
  it('acceptance 5: stores a batch with its clientSeq values', async () => {
    await user.saveOutcomes(attempt, 'ccwcw');

    expect((await listSavedAnswers()).map((answer) => answer.clientSeq)).toEqual([1, 2, 3, 4, 5]);
  });

  it('keeps clientSeq 2 when 2, 1 and 2 arrive', async () => {
    for (const clientSeq of [2, 1, 2]) {
      await user.saveAnswers(attempt, [
        user.createAnswer(attempt, 0, { clientSeq, chosenIndex: clientSeq }),
      ]);
    }

    expect(await listSavedAnswers()).toMatchObject([{ clientSeq: 2, chosenIndex: 2 }]);
  });

  it('clears an answer', async () => {
    await user.saveOutcomes(attempt, 'c');
    await user.saveOutcomes(attempt, 'c', { chosenIndex: null });
    await user.submit(attempt);

    expect(await user.getResult(attempt)).toMatchObject({ score: 0, skipped: 10 });
  });

  it('keeps the highest clientSeq per question for any duplicated, concurrent delivery', async () => {
    const editsArbitrary = fc.array(fc.tuple(fc.nat(3), fc.nat(3)), {
      minLength: 1,
      maxLength: 12,
    });
    const deliveriesArbitrary = fc.array(fc.array(fc.nat(), { minLength: 1 }), { minLength: 1 });

    await fc.assert(
      fc.asyncProperty(editsArbitrary, deliveriesArbitrary, async (edits, deliveries) => {
        user = await server.createUser();
        attempt = await user.startAttempt('mock', mock.id);
        const answers = edits.map(([index, chosenIndex]) =>
          user.createAnswer(attempt, index, { chosenIndex }),
        );
        const batches = deliveries.map((picks) =>
          picks.map((pick) => answers[pick % answers.length]),
        );

        await Promise.all(batches.map((batch) => user.saveAnswers(attempt, batch)));

        const delivered = batches.flat().toSorted((a, b) => a.clientSeq - b.clientSeq);
        const toEntry = ({ questionId, clientSeq, chosenIndex }) => [
          questionId,
          [clientSeq, chosenIndex],
        ];
        expect(Object.fromEntries((await listSavedAnswers()).map(toEntry))).toEqual(
          Object.fromEntries(delivered.map(toEntry)),
        );
      }),
      { seed: 2, numRuns: 30 },
    );
  });
});

describe('invalid batches', () => {
  it.each([
    [{ questionId: 'another-question' }, '400 question_not_in_attempt'],
    [{ chosenIndex: 4 }, '400 invalid_request'],
    [{ clientSeq: 2 ** 31 }, '400 invalid_request'],
    [{ answeredAt: 'yesterday' }, '400 invalid_request'],
  ])('stores nothing from a batch with %o', async (fields, expected) => {
    const answers = [user.createAnswer(attempt, 0), user.createAnswer(attempt, 1, fields)];

    expect(await user.getError('PUT', `/attempts/${attempt.id}/answers`, { answers })).toBe(
      expected,
    );
    expect(await listSavedAnswers()).toEqual([]);
  });

  it('does not fail a concurrent valid request', async () => {
    const answers = [user.createAnswer(attempt, 1, { questionId: 'another-question' })];

    await Promise.all([
      user.send('PUT', `/attempts/${attempt.id}/answers`, { answers }),
      user.saveOutcomes(attempt, 'c'),
    ]);

    expect(await listSavedAnswers()).toHaveLength(1);
  });
});

describe('deadline', () => {
  it.each([
    ['a day fast', getTimeAt(DAY_MS)],
    ['5 minutes slow', getTimeAt(-5 * MINUTE_MS)],
    ['in year 0', '0000-01-01T00:00:00.000Z'],
  ])('keeps an answer that arrives in time from a clock that is %s', async (_label, answeredAt) => {
    await user.saveOutcomes(attempt, 'c', { answeredAt });

    expect(await listSavedAnswers()).toHaveLength(1);
  });

  it('auto-submits at the deadline', async () => {
    await user.saveOutcomes(attempt, 'cc');
    server.clock.advance(HOUR_MS);

    await server.runDueWork();

    expect(
      await server.query('select state, score_units from attempts where id = $1', [attempt.id]),
    ).toEqual([{ state: 'auto_submitted', score_units: 8 }]);
  });

  it('has no result a second before the deadline', async () => {
    server.clock.advance(HOUR_MS - 1000);
    await server.runDueWork();

    expect(await user.getError('GET', `/results/${attempt.id}`)).toBe('409 attempt_in_progress');
    expect(await user.getError('GET', `/results/${attempt.id}/solutions`)).toBe(
      '409 attempt_in_progress',
    );
  });

  it('scores answers given in time that arrive an hour after the deadline', async () => {
    const answers = user.createAnswers(attempt, 'cccw');
    server.clock.advance(2 * HOUR_MS);
    await server.runDueWork();
    expect((await user.getResult(attempt)).score).toBe(0);

    await user.saveAnswers(attempt, answers);

    expect(await user.getResult(attempt)).toMatchObject({ state: 'auto_submitted', score: 5.5 });
  });

  it('discards a late answer without blocking its batch', async () => {
    const timelyAnswer = user.createAnswer(attempt, 0, { answeredAt: getTimeAt(HOUR_MS) });
    server.clock.advance(HOUR_MS + 1000);

    const response = await user.saveAnswers(attempt, [timelyAnswer, user.createAnswer(attempt, 1)]);

    expect(response).toEqual({ discardedCount: 1 });
    expect((await user.getResult(attempt)).correct).toBe(1);
  });

  it.each([
    ['solutions', () => user.get(`/results/${attempt.id}/solutions`)],
    ['a retry of mistakes', () => user.startAttempt('retry', attempt.id)],
  ])('accepts no late answer once %s has been served', async (_label, reveal) => {
    await user.saveOutcomes(attempt, 'w');
    const answers = user.createAnswers(attempt, 'cc');
    server.clock.advance(2 * HOUR_MS);
    await reveal();

    expect(await user.saveAnswers(attempt, answers)).toEqual({ discardedCount: 2 });
  });
});

describe('submit', () => {
  it('accepts no answer afterwards', async () => {
    await user.submit(attempt);

    expect(await user.saveOutcomes(attempt, 'c')).toEqual({ discardedCount: 1 });
    expect((await user.getResult(attempt)).score).toBe(0);
  });

  it('does not report a repeat of a stored answer as discarded', async () => {
    const answers = user.createAnswers(attempt, 'c');
    await user.saveAnswers(attempt, answers);
    await user.submit(attempt);

    expect(await user.saveAnswers(attempt, answers)).toEqual({ discardedCount: 0 });
  });

  it('takes the time used from a submit that was queued offline', async () => {
    server.clock.advance(2 * HOUR_MS);
    await server.runDueWork();

    await user.call('POST', `/attempts/${attempt.id}/submit`, {
      submittedAt: getTimeAt(40 * MINUTE_MS),
    });

    expect(await user.getResult(attempt)).toMatchObject({
      state: 'submitted',
      timeUsedMs: 2_400_000,
    });
  });

  it('agrees with the stored answers when submit, auto-submit and saves race', async () => {
    const batches = range(10).map((index) => [user.createAnswer(attempt, index)]);
    server.clock.advance(HOUR_MS);
    const save = (answers) => user.saveAnswers(attempt, answers);

    await Promise.all([
      ...batches.slice(0, 5).map(save),
      user.call('POST', `/attempts/${attempt.id}/submit`, { submittedAt: getTimeAt(MINUTE_MS) }),
      server.runDueWork(),
      ...batches.slice(5).map(save),
    ]);

    const savedCount = (await listSavedAnswers()).length;
    expect(await user.getResult(attempt)).toMatchObject({
      correct: savedCount,
      score: 2 * savedCount,
    });
    expect((await user.get('/analysis')).answeredCount).toBe(savedCount);
  });
});
