import type { BilingualText } from '../../src/common/localized-text.js';
import { createSeededRandom } from '../../src/common/seeded-random.js';
import { LEVELS, OPTION_COUNT, type Level } from '../../src/questions/question-content.js';
import type { ContentChapter, ContentQuestion } from '../content-types.js';
import { orderOptions } from '../order-options.js';
import type { ChapterGenerator, OptionText, Problem, ProblemType } from './problem-type.js';

const QUESTION_COUNT_PER_LEVEL = 40;
const RESERVED_COUNT_PER_LEVEL = 5;
const MAX_DRAW_COUNT = 5000;

interface GeneratedQuestion extends ContentQuestion {
  problemTypeId: string;
  parameters: Problem['parameters'];
}

interface GeneratedChapter extends ContentChapter {
  questions: GeneratedQuestion[];
}

export function generateChapter(generator: ChapterGenerator): GeneratedChapter {
  const { id, subjectId, title, topics } = generator;
  const usedSignatures = new Set<string>();
  const questions = LEVELS.flatMap((level) => generateLevel(generator, level, usedSignatures));
  return { id, subjectId, title, topics, questions };
}

function generateLevel(
  generator: ChapterGenerator,
  level: Level,
  usedSignatures: Set<string>,
): GeneratedQuestion[] {
  const problemTypes = generator.problemTypes.filter((type) => type.level === level);
  if (problemTypes.length === 0) {
    throw new Error(`Chapter ${generator.id} has no problem type for level ${level}`);
  }
  const questions: GeneratedQuestion[] = [];
  const totalCount = QUESTION_COUNT_PER_LEVEL + RESERVED_COUNT_PER_LEVEL;

  for (let drawIndex = 0; questions.length < totalCount; drawIndex++) {
    const problemType = problemTypes[drawIndex % problemTypes.length];
    const problemTypeId = `${generator.id}-${problemType.id}`;
    const drawId = `${problemTypeId}-${Math.floor(drawIndex / problemTypes.length) + 1}`;
    const problems = drawProblems(problemType, drawId, usedSignatures);
    const isGroup = problems.length > 1;
    const isReserved = questions.length >= QUESTION_COUNT_PER_LEVEL;

    for (const [problemIndex, problem] of problems.entries()) {
      const { options, correctIndex } =
        'options' in problem
          ? { options: problem.options.map(toBilingualText), correctIndex: problem.correctIndex }
          : orderOptions(
              `${generator.id}-${level}`,
              questions.length,
              toBilingualText(problem.answer),
              getDistinctOptions(problem).slice(1, OPTION_COUNT),
            );
      questions.push({
        id: isGroup ? `${drawId}-${problemIndex + 1}` : drawId,
        topicId: problemType.topicId ?? generator.topics[0].id,
        level,
        groupId: isGroup ? drawId : undefined,
        problemTypeId,
        isReserved,
        sourceLang: 'both',
        stimulus: problem.stimulus,
        stem: problem.stem,
        options,
        correctIndex,
        solution: problem.solution,
        parameters: problem.parameters,
      });
    }
  }
  return questions;
}

/** Draws until the problems have four distinct options each and repeat no earlier problem. */
function drawProblems(
  problemType: ProblemType,
  drawId: string,
  usedSignatures: Set<string>,
): Problem[] {
  const random = createSeededRandom(drawId);
  for (let drawCount = 0; drawCount < MAX_DRAW_COUNT; drawCount++) {
    const drawn = problemType.generate(random);
    if (!drawn) continue;
    const problems =
      'problems' in drawn
        ? drawn.problems.map((problem) => ({ ...problem, stimulus: drawn.stimulus }))
        : [drawn];
    const signatures = problems.map(getSignature);
    const isUsable =
      problems.every((problem) => getDistinctOptions(problem).length >= OPTION_COUNT) &&
      new Set(signatures).size === signatures.length &&
      signatures.every((signature) => !usedSignatures.has(signature));
    if (isUsable) {
      signatures.forEach((signature) => usedSignatures.add(signature));
      return problems;
    }
  }
  throw new Error(`${drawId}: no new problem with 4 distinct options in ${MAX_DRAW_COUNT} draws`);
}

function getSignature(problem: Problem): string {
  const answer = 'options' in problem ? problem.options[problem.correctIndex] : problem.answer;
  return JSON.stringify([problem.stimulus, problem.stem.en, toBilingualText(answer).en]);
}

/** For shuffled choices, the answer is the first element. */
function getDistinctOptions(problem: Problem): BilingualText[] {
  const options = 'options' in problem ? problem.options : [problem.answer, ...problem.distractors];
  return options
    .map(toBilingualText)
    .filter((option, index, all) => all.findIndex((other) => other.en === option.en) === index);
}

export function toBilingualText(text: OptionText): BilingualText {
  return typeof text === 'string' ? { en: text, hi: text } : text;
}
