import { parseArgs } from 'node:util';
import type { ContentQuestion } from '../content-types.js';
import { loadBank } from '../load-bank.js';
import { loadChapters } from '../load-chapters.js';
import { formatQuestion } from './format-question.js';

async function loadMockQuestions(mockId: string): Promise<ContentQuestion[]> {
  const { chapters, mocks } = await loadBank();
  const mock = mocks.find(({ id }) => id === mockId);
  if (!mock) throw new Error(`No seeded mock has id ${mockId}`);
  const allQuestions = chapters.flatMap((chapter) => chapter.questions);
  return Object.values(mock.questionIds)
    .flat()
    .flatMap((questionId) => allQuestions.filter(({ id }) => id === questionId));
}

const { values, positionals } = parseArgs({
  allowPositionals: true,
  options: {
    mock: { type: 'string' },
    blind: { type: 'boolean', default: false },
    sample: { type: 'boolean', default: false },
  },
});

const loadedQuestions = values.mock
  ? await loadMockQuestions(values.mock)
  : (await loadChapters(positionals)).flatMap((chapter) => chapter.questions);
const questions = loadedQuestions.filter(
  ({ id, groupId, problemTypeId }) => !values.sample || (groupId ?? id) === `${problemTypeId}-1`,
);
const blocks = questions.map((question, index) => {
  const hasStimulus = !question.groupId || question.groupId !== questions[index - 1]?.groupId;
  return formatQuestion(question, { isBlind: values.blind, hasStimulus });
});
console.log(blocks.join('\n'));
