import { orderBy, range } from 'es-toolkit';
import { loadValidBank } from '../content/report/bank-defects.js';
import { seedBank } from '../content/seed/seed-bank.js';
import { createSeededRandom } from '../src/common/seeded-random.js';
import { DAY_MS } from '../src/common/time.js';
import { useTestServer } from './support/test-server.js';

const server = useTestServer();
let bankQuestions;

beforeAll(async () => {
  const bank = await loadValidBank();
  await seedBank(server.database, bank, server.clock.now());
  bankQuestions = bank.chapters.flatMap((chapter) =>
    chapter.questions.map(({ id, topicId }) => ({ id, topicId, chapterId: chapter.id })),
  );
});

// In each section of the mixed attempt, 1 answer is wrong, 1 is skipped and the rest are correct.
describe.each([
  ['ssc-cgl', 100, 60, 200, 182],
  ['ssc-chsl', 100, 60, 200, 182],
  ['ssc-mts', 90, 90, 270, 244],
  ['ssc-gd', 80, 60, 160, 143],
  ['rrb-ntpc', 100, 90, 100, 93],
  ['ibps-po', 100, 60, 100, 93.25],
  ['ctet-paper-1', 150, 150, 150, 140],
  ['up-police-constable', 150, 120, 300, 284],
  ['upsssc-pet', 100, 120, 100, 66.25],
  ['agniveer-army-gd', 50, 60, 100, 82],
])('%s', (examId, questionCount, durationMin, maxScore, mixedScore) => {
  it(`scores ${maxScore} for all correct`, async () => {
    const user = await server.createUser();

    const result = await user.takeTest('mock', `${examId}-mock-1`, 'c'.repeat(questionCount));

    expect(result).toMatchObject({ score: maxScore, maxScore, questionCount, durationMin });
  });

  it(`scores ${mixedScore} with a wrong answer in every section`, async () => {
    const user = await server.createUser();
    const { format } = await user.get(`/mocks/${examId}-mock-6`);
    const outcomes = format.variants[0].sections.map((section) =>
      'w-'.padEnd(section.questionCount, 'c'),
    );

    expect((await user.takeTest('mock', `${examId}-mock-6`, outcomes.join(''))).score).toBe(
      mixedScore,
    );
  });
});

it.each([
  ['ssc-gd', { 'part-d': 'hindi' }, [['Hindi', 'hi']]],
  ['ssc-gd', { 'part-d': 'english' }, [['English', 'en']]],
  [
    'ctet-paper-1',
    { 'language-1': 'english' },
    [
      ['Language I: English', 'en'],
      ['Language II: Hindi', 'hi'],
    ],
  ],
])('%s with %o ends in the chosen sections', async (examId, sectionChoices, expected) => {
  const user = await server.createUser();
  const attempt = await user.startAttempt('mock', `${examId}-mock-1`, { sectionChoices });

  const { sections, questions } = await user.get(`/attempts/${attempt.id}/paper`);

  const sectionLanguages = sections.map(({ title }, index) => [
    title.en,
    questions.find((question) => question.sectionIndex === index).sourceLang,
  ]);
  expect(sectionLanguages.slice(3)).toEqual(expected);
});

it('builds 45 consecutive daily tests by the 10 + 5 mix and the 30-day rule', async () => {
  const reservedRows = await server.query(
    'select id from questions where reserved_mock_id is not null',
  );
  const available = bankQuestions.filter(({ id }) => !reservedRows.some((row) => row.id === id));
  const random = createSeededRandom('daily-simulation');
  const history = [];
  const observedMixes = new Set();

  for (const day of range(45)) {
    const user = await server.createUser({
      email: 'daily@kasauti.test',
      targetExamIds: ['agniveer-army-gd'],
    });
    const weakTopicIds = findWeakTopicIds(history);
    const weakChapterIds = available
      .filter((item) => weakTopicIds.includes(item.topicId))
      .map((item) => item.chapterId);
    const recentIds = new Set(
      history.filter((answer) => day - answer.day <= 30).map(({ id }) => id),
    );
    const unseen = available.filter(({ id }) => !recentIds.has(id));
    const countWeak = (items) => items.filter((item) => weakTopicIds.includes(item.topicId)).length;
    const countInChapters = (items) =>
      items.filter((item) => weakChapterIds.includes(item.chapterId)).length;

    const outcomes = range(15).map(() => (random.bool(0.4) ? 'c' : 'w'));
    const { keys } = await user.takeTest(
      'daily',
      (await user.get('/daily-test')).date,
      outcomes.join(''),
    );
    const taken = keys.map(({ questionId }) => unseen.find(({ id }) => id === questionId));

    expect(taken.filter(Boolean), `day ${day}`).toHaveLength(15);
    expect(countWeak(taken), `day ${day}`).toBe(Math.min(countWeak(unseen), 10));
    expect(countInChapters(taken), `day ${day}`).toBeGreaterThanOrEqual(
      Math.min(countInChapters(unseen), 10),
    );
    observedMixes.add(
      weakTopicIds.length === 0 ? 'new user' : countWeak(taken) === 10 ? '10 + 5' : 'fallback',
    );
    history.push(
      ...taken.map((item, index) => ({ ...item, day, isCorrect: outcomes[index] === 'c' })),
    );
    server.clock.advance(DAY_MS);
  }

  expect([...observedMixes]).toEqual(['new user', '10 + 5', 'fallback']);
});

function findWeakTopicIds(history) {
  const topics = [...new Set(history.map((answer) => answer.topicId))].map((topicId) => {
    const answers = history.filter((answer) => answer.topicId === topicId);
    const accuracy = answers.filter((answer) => answer.isCorrect).length / answers.length;
    return { topicId, accuracy, answeredCount: answers.length };
  });
  return orderBy(
    topics.filter((topic) => topic.answeredCount >= 10),
    ['accuracy', 'answeredCount', 'topicId'],
    ['asc', 'desc', 'asc'],
  )
    .slice(0, 3)
    .map((topic) => topic.topicId);
}
