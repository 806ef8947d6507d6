import { range } from 'es-toolkit';
import fc from 'fast-check';
import { addMs, MINUTE_MS, SECOND_MS } from '../src/common/time.js';
import { createLiveExam } from './support/factories.js';
import { useTestServer } from './support/test-server.js';

const server = useTestServer();

/** Enters and saves answers, without submitting. */
async function enterAndAnswer(exam, outcomes, userValues = {}) {
  const user = await server.createUser(userValues);
  const attempt = await user.startAttempt('live', exam.id);
  if (/[cw]/.test(outcomes)) await user.saveOutcomes(attempt, outcomes);
  return { user, attempt };
}

async function rankAndGetResults(exam, participants) {
  server.clock.set(addMs(exam.endsAt, 30 * MINUTE_MS));
  await server.runDueWork();
  return Promise.all(participants.map(({ user, attempt }) => user.getResult(attempt)));
}

async function runExam(section, outcomesList) {
  const exam = await createLiveExam(server, { sections: [section] });
  const participants = await Promise.all(
    outcomesList.map((outcomes) => enterAndAnswer(exam, outcomes)),
  );
  return rankAndGetResults(exam, participants);
}

describe('ranks', () => {
  it('acceptance 4: of 80, 70, 70 and 50, both 70s are rank 2 with percentile 25', async () => {
    const results = await runExam(
      { marksCorrect: '10' },
      [8, 7, 7, 5].map((count) => 'c'.repeat(count)),
    );

    expect(results).toMatchObject([
      { score: 80, rank: 1, percentile: 75, participantCount: 4, state: 'ranked' },
      { score: 70, rank: 2, percentile: 25 },
      { score: 70, rank: 2, percentile: 25 },
      { score: 50, rank: 4, percentile: 0 },
    ]);
  });

  it('tie for 51 − 1/3 and 59 − 25/3', async () => {
    const results = await runExam({ questionCount: 100, marksCorrect: '1', marksWrong: '1/3' }, [
      'c'.repeat(51) + 'w',
      'c'.repeat(59) + 'w'.repeat(25),
    ]);

    expect(results).toMatchObject([
      { score: 50.67, rank: 1 },
      { score: 50.67, rank: 1 },
    ]);
  });

  it('equal their definitions on random scores with many ties', async () => {
    const outcomesArbitrary = fc.string({ unit: fc.constantFrom('c', 'w', '-'), maxLength: 4 });

    await fc.assert(
      fc.asyncProperty(
        fc.array(outcomesArbitrary, { minLength: 1, maxLength: 30, size: 'max' }),
        async (outcomesList) => {
          const results = await runExam(
            { questionCount: 4, marksCorrect: '1', marksWrong: '1/3' },
            outcomesList,
          );

          const thirds = outcomesList.map(
            (text) => 3 * (text.split('c').length - 1) - (text.split('w').length - 1),
          );
          expect(results).toMatchObject(
            thirds.map((own) => ({
              rank: 1 + thirds.filter((other) => other > own).length,
              percentile:
                Math.round(
                  (thirds.filter((other) => other < own).length * 10_000) / thirds.length,
                ) / 100,
            })),
          );
        },
      ),
      { seed: 5, numRuns: 10 },
    );
  });

  it('come with the average, the top score and the distribution', async () => {
    const [result] = await runExam({}, ['cccccccccc', 'ccccc', 'w']);

    expect(result.comparison).toEqual({ attemptCount: 3, averageScore: 9.83, topScore: 20 });
    expect(result.distribution.map((bucket) => bucket.participantCount)).toEqual([
      1, 0, 0, 0, 0, 1, 0, 0, 0, 1,
    ]);
  });

  it('leave out an editor', async () => {
    const exam = await createLiveExam(server);
    const participants = [
      await enterAndAnswer(exam, 'cc', { isEditor: true }),
      await enterAndAnswer(exam, 'c'),
    ];

    expect(await rankAndGetResults(exam, participants)).toMatchObject([
      { score: 4, rank: null },
      { score: 2, rank: 1, participantCount: 1 },
    ]);
  });
});

describe('timing', () => {
  it.each([
    [120, 41],
    [121, 40],
  ])(
    'a batch received %i s after endsAt leaves %i answers ranked',
    async (delaySeconds, correct) => {
      const exam = await createLiveExam(server, { sections: [{ questionCount: 50 }] });
      const { user, attempt } = await enterAndAnswer(exam, 'c'.repeat(40));
      const lastAnswer = user.createAnswer(attempt, 40);
      server.clock.set(addMs(exam.endsAt, delaySeconds * SECOND_MS));
      await server.runDueWork();

      await user.saveAnswers(attempt, [lastAnswer]);

      expect(await rankAndGetResults(exam, [{ user, attempt }])).toMatchObject([
        { correct, rank: 1 },
      ]);
    },
  );

  it('discards an answer given during the grace period', async () => {
    const exam = await createLiveExam(server);
    const { user, attempt } = await enterAndAnswer(exam, '');
    server.clock.set(addMs(exam.endsAt, SECOND_MS));

    expect(await user.saveOutcomes(attempt, 'c')).toEqual({ discardedCount: 1 });
  });

  it('has no rank a second before endsAt + 30 min', async () => {
    const exam = await createLiveExam(server);
    const { user } = await enterAndAnswer(exam, 'c');
    server.clock.set(addMs(exam.endsAt, 30 * MINUTE_MS - SECOND_MS));
    await server.runDueWork();

    expect(await user.get(`/live/${exam.id}`)).toMatchObject({ status: 'closed', rank: null });
  });

  it('ranks once when several replicas run the job', async () => {
    const exam = await createLiveExam(server);
    await Promise.all([enterAndAnswer(exam, 'c'), enterAndAnswer(exam, 'w')]);
    server.clock.set(addMs(exam.endsAt, 30 * MINUTE_MS));

    await Promise.all(range(4).map(() => server.runDueWork()));
    await server.runDueWork();

    expect(
      await server.query('select rank from live_rankings where live_exam_id = $1 order by rank', [
        exam.id,
      ]),
    ).toEqual([{ rank: 1 }, { rank: 2 }]);
  });

  it('ranks an exam that nobody entered', async () => {
    const exam = await createLiveExam(server);
    await rankAndGetResults(exam, []);

    expect(await (await server.createUser()).get(`/live/${exam.id}`)).toMatchObject({
      status: 'ranked',
      participantCount: 0,
    });
  });
});
