import type { Random } from 'random-js';
import type { BilingualText } from '../../../../src/common/localized-text.js';
import type { OptionText, Problem } from '../../problem-type.js';
import { composeText, joinLines, joinList, stateAnswer } from '../../support/bilingual-text.js';
import { createRange } from '../../support/integer-math.js';

export interface Conclusion {
  text: OptionText;
  follows: boolean;
  reason: BilingualText;
}

interface ConclusionQuestion {
  parameters: Problem['parameters'];
  /** The instruction and the statements. */
  premises: BilingualText;
  conclusions: Conclusion[];
  /** Offers "Either I or II follows" as a distractor, or as the key with the given reason. */
  eitherOr?: 'distractor' | BilingualText;
}

const NUMERALS = ['I', 'II', 'III'];
const EITHER_OR: BilingualText = {
  en: 'Either I or II follows',
  hi: 'या तो I या II अनुसरण करता है',
};

export const STATEMENTS_HEADING: BilingualText = { en: 'Statements:', hi: 'कथन:' };

function formatVerdicts(verdicts: boolean[]): BilingualText {
  const numerals = NUMERALS.filter((_, index) => verdicts[index]);
  const isPair = verdicts.length === 2;
  if (numerals.length === 0) {
    return isPair
      ? { en: 'Neither I nor II follows', hi: 'न तो I और न ही II अनुसरण करता है' }
      : { en: 'None follows', hi: 'कोई भी अनुसरण नहीं करता' };
  }
  if (numerals.length === verdicts.length) {
    return isPair
      ? { en: 'Both I and II follow', hi: 'I और II दोनों अनुसरण करते हैं' }
      : { en: 'I, II and III all follow', hi: 'I, II और III सभी अनुसरण करते हैं' };
  }
  const { en, hi } = joinList(numerals);
  return numerals.length === 1
    ? { en: `Only ${en} follows`, hi: `केवल ${hi} अनुसरण करता है` }
    : { en: `Only ${en} follow`, hi: `केवल ${hi} अनुसरण करते हैं` };
}

export function createConclusionProblem(
  random: Random,
  { parameters, premises, conclusions, eitherOr }: ConclusionQuestion,
): Problem {
  const eitherOrReasons = typeof eitherOr === 'object' ? [eitherOr] : [];
  const answer =
    eitherOrReasons.length > 0
      ? EITHER_OR
      : formatVerdicts(conclusions.map((conclusion) => conclusion.follows));
  const allVerdicts = createRange(0, 2 ** conclusions.length - 1).map((bits) =>
    formatVerdicts(conclusions.map((_, index) => Boolean(bits & (1 << index)))),
  );
  return {
    parameters,
    stem: joinLines(
      premises,
      { en: 'Conclusions:', hi: 'निष्कर्ष:' },
      ...conclusions.map(({ text }, index) => composeText`${NUMERALS[index]}. ${text}`),
      { en: 'Which of the conclusions follow?', hi: 'कौन-सा/से निष्कर्ष अनुसरण करता है/करते हैं?' },
    ),
    answer,
    distractors: [...(eitherOr ? [EITHER_OR] : []), ...random.shuffle(allVerdicts)],
    solution: joinLines(
      ...conclusions.map(({ reason }, index) => composeText`${NUMERALS[index]}: ${reason}`),
      ...eitherOrReasons,
      stateAnswer(answer),
    ),
  };
}

/** Picks one candidate per random verdict, each on a different pair of terms. */
export function drawConclusions<Candidate extends { pairId: string; follows: boolean }>(
  random: Random,
  candidates: Candidate[],
  conclusionCount: number,
): Candidate[] | undefined {
  const picked: Candidate[] = [];
  while (picked.length < conclusionCount) {
    const follows = random.bool(0.55);
    const pool = candidates.filter(
      (candidate) =>
        candidate.follows === follows && picked.every(({ pairId }) => pairId !== candidate.pairId),
    );
    if (pool.length === 0) return;
    picked.push(random.pick(pool));
  }
  return picked;
}
