import fc from 'fast-check';
import { createMock } from './support/factories.js';
import { useTestServer } from './support/test-server.js';

const server = useTestServer();

describe('scoring', () => {
  it('acceptance 1: 60 correct and 20 wrong at +2 and −0.5 score 110', async () => {
    const mock = await createMock(server, { sections: [{ questionCount: 100 }] });
    const user = await server.createUser();

    const result = await user.takeTest('mock', mock.id, 'c'.repeat(60) + 'w'.repeat(20));

    expect(result).toMatchObject({
      score: 110,
      maxScore: 200,
      negativeLost: 10,
      accuracy: 75,
      correct: 60,
      wrong: 20,
      skipped: 20,
    });
  });

  it('applies the marks of each section', async () => {
    const mock = await createMock(server, {
      sections: [
        { questionCount: 3, marksCorrect: '3', marksWrong: '0' },
        { questionCount: 3, marksCorrect: '6/7', marksWrong: '3/14' },
      ],
    });
    const user = await server.createUser();

    const result = await user.takeTest('mock', mock.id, 'cw-ccw');

    expect(result).toMatchObject({ score: 4.5, maxScore: 11.57, negativeLost: 0.21 });
    expect(result.sections).toMatchObject([
      { score: 3, correct: 1, wrong: 1, skipped: 1, negativeLost: 0, accuracy: 50 },
      { score: 1.5, correct: 2, wrong: 1, skipped: 0, negativeLost: 0.21, accuracy: 66.67 },
    ]);
  });

  it('gives an accuracy of 0 when nothing was answered', async () => {
    const mock = await createMock(server);
    const user = await server.createUser();

    expect(await user.takeTest('mock', mock.id, '')).toMatchObject({
      score: 0,
      accuracy: 0,
      skipped: 10,
    });
  });

  it('scores an answer that is marked for review', async () => {
    const mock = await createMock(server);
    const user = await server.createUser();
    const attempt = await user.startAttempt('mock', mock.id);

    await user.saveOutcomes(attempt, 'c', { markedForReview: true });
    await user.submit(attempt);

    expect((await user.getResult(attempt)).score).toBe(2);
  });

  it('equals the formula for any answers at +1 and −1/3', async () => {
    const mock = await createMock(server, {
      sections: [{ questionCount: 30, marksCorrect: '1', marksWrong: '1/3' }],
    });
    const outcomesArbitrary = fc.array(fc.constantFrom('c', 'w', '-'), {
      maxLength: 30,
      size: 'max',
    });

    await fc.assert(
      fc.asyncProperty(outcomesArbitrary, async (outcomes) => {
        const correctCount = outcomes.filter((outcome) => outcome === 'c').length;
        const wrongCount = outcomes.filter((outcome) => outcome === 'w').length;
        const user = await server.createUser();

        const result = await user.takeTest('mock', mock.id, outcomes.join(''));

        expect(result.score).toBe(Number((correctCount - wrongCount / 3).toFixed(2)));
        expect(result.negativeLost).toBe(Number((wrongCount / 3).toFixed(2)));
        expect(result.skipped).toBe(30 - correctCount - wrongCount);
      }),
      { seed: 1, numRuns: 25 },
    );
  });
});
