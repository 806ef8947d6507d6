import { parseArgs } from 'node:util';
import { loadChapters } from '../load-chapters.js';
import { formatQuestion } from './format-question.js';

const { values, positionals } = parseArgs({
  allowPositionals: true,
  options: {
    blind: { type: 'boolean', default: false },
    sample: { type: 'boolean', default: false },
  },
});

const allQuestions = (await loadChapters(positionals)).flatMap((chapter) => chapter.questions);
const questions = allQuestions.filter(
  ({ id, groupId, problemTypeId }) => !values.sample || (groupId ?? id) === `${problemTypeId}-1`,
);
for (const [index, question] of questions.entries()) {
  const hasStimulus = !question.groupId || question.groupId !== questions[index - 1]?.groupId;
  console.log(formatQuestion(question, { isBlind: values.blind, hasStimulus }));
}
