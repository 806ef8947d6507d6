import type { Random } from 'random-js';
import type { BilingualText } from '../../../src/common/localized-text.js';
import type { ChapterGenerator, Problem } from '../problem-type.js';
import { appendFullStop, composeText, joinLines } from '../support/bilingual-text.js';
import { createRange } from '../support/integer-math.js';
import {
  STATEMENTS_HEADING,
  createConclusionProblem,
  drawConclusions,
} from './support/conclusions.js';
import { createLevelTypes, type Generate } from './support/level-types.js';
import {
  CONCLUSION_FORMS,
  NOUNS,
  formatProposition,
  isEntailed,
  isSatisfiable,
  listPropositions,
  negateProposition,
  type Form,
  type Proposition,
} from './support/propositions.js';
import {
  explainCandidate,
  explainEntailment,
  formatCandidate,
  toConclusion,
  type Argument,
  type Candidate,
} from './support/syllogism-text.js';

const BASIC_FORMS: Form[] = ['all', 'all', 'some', 'no'];
const STANDARD_FORMS: Form[] = [...BASIC_FORMS, 'someNot'];
const BANK_FORMS: Form[] = [...BASIC_FORMS, 'onlyFew'];

const INSTRUCTION: BilingualText = {
  en: 'Take the statements as true, even if they differ from known facts.',
  hi: 'कथनों को सत्य मानिए, भले ही वे ज्ञात तथ्यों से भिन्न हों।',
};

const COMPLEMENT_REASON: BilingualText = {
  en: 'The two conclusions contradict each other, so exactly one of them is true in every diagram.',
  hi: 'दोनों निष्कर्ष पूरक युग्म बनाते हैं, इसलिए हर आरेख में इनमें से ठीक एक सत्य होगा।',
};

/** An argument that uses the last of `forms`, which sets the difficulty, at least once. */
function drawArgument(random: Random, statementCount: number, forms: Form[]): Argument | undefined {
  const statements = createRange(0, statementCount - 1).map((term) => {
    const [subject, predicate] = random.bool(0.7) ? [term, term + 1] : [term + 1, term];
    return { form: random.pick(forms), subject, predicate };
  });
  if (forms !== BASIC_FORMS && statements.every(({ form }) => form !== forms.at(-1))) return;
  return { nouns: random.sample(NOUNS, statementCount + 1), statements };
}

function formatPremises({ nouns, statements }: Argument): BilingualText {
  const sentences = statements.map((item) => appendFullStop(formatProposition(item, nouns)));
  return joinLines(INSTRUCTION, STATEMENTS_HEADING, ...sentences);
}

function getVerdict(
  statements: Proposition[],
  claim: Proposition,
  isPossibility: boolean,
): boolean {
  return isPossibility ? isSatisfiable([...statements, claim]) : isEntailed(statements, claim);
}

/** Omits restated statements, and possibilities that are certain, on which answer keys disagree. */
function listCandidates({ nouns, statements }: Argument, isPossibility = false): Candidate[] {
  return listPropositions(nouns.length, isPossibility ? ['all', 'some'] : CONCLUSION_FORMS)
    .filter(({ subject, predicate }) =>
      statements.every(
        (item) => item.subject !== subject || item.predicate !== predicate || isPossibility,
      ),
    )
    .filter((proposition) => !isPossibility || !isEntailed(statements, proposition))
    .map((proposition) => ({
      proposition,
      isPossibility,
      pairId: [proposition.subject, proposition.predicate].sort((a, b) => a - b).join(),
      follows: getVerdict(statements, proposition, isPossibility),
    }));
}

function needsChaining({ proposition }: Candidate): boolean {
  return Math.abs(proposition.subject - proposition.predicate) > 1;
}

/** True when reading "only a few" as "some" would change the verdict. */
function dependsOnOnlyFew({ statements }: Argument, candidate: Candidate): boolean {
  const weakened = statements.map((item): Proposition =>
    item.form === 'onlyFew' ? { ...item, form: 'some' } : item,
  );
  return getVerdict(weakened, candidate.proposition, candidate.isPossibility) !== candidate.follows;
}

function serializeArgument({ nouns, statements }: Argument): Problem['parameters'] {
  return { statements: statements.map((statement) => formatProposition(statement, nouns).en) };
}

function createVerdictProblem(
  random: Random,
  argument: Argument,
  candidates: Candidate[],
  eitherOr?: 'distractor' | BilingualText,
): Problem {
  return createConclusionProblem(random, {
    parameters: {
      ...serializeArgument(argument),
      conclusions: candidates.map((candidate) => formatCandidate(candidate, argument.nouns).en),
    },
    premises: formatPremises(argument),
    conclusions: candidates.map((candidate) => toConclusion(argument, candidate)),
    eitherOr,
  });
}

function createVerdicts(
  statementCount: number,
  forms: Form[],
  conclusionCount: number,
  hasPossibility = false,
): Generate {
  return (random) => {
    const argument = drawArgument(random, statementCount, forms);
    if (!argument) return;
    const pool = [
      ...listCandidates(argument),
      ...(hasPossibility ? listCandidates(argument, true) : []),
    ];
    const candidates = drawConclusions(random, pool, conclusionCount);
    if (!candidates?.some(needsChaining)) return;
    if (candidates.some((candidate) => candidate.isPossibility) !== hasPossibility) return;
    if (forms === BANK_FORMS && !candidates.some((item) => dependsOnOnlyFew(argument, item)))
      return;
    return createVerdictProblem(random, argument, candidates);
  };
}

/** The key is "either" for a complementary pair; "All" and "No" only resemble such a pair. */
function generateEitherOr(random: Random): Problem | undefined {
  const argument = drawArgument(random, 3, BASIC_FORMS);
  if (!argument) return;
  const pool = listCandidates(argument).filter(needsChaining);
  if (random.bool(0.25)) {
    const candidates = drawConclusions(random, pool, 2);
    return candidates && createVerdictProblem(random, argument, candidates, 'distractor');
  }
  const { subject, predicate, form } = random.pick(pool).proposition;
  const isComplementary = random.bool(0.7);
  const forms = isComplementary
    ? [form, negateProposition({ subject, predicate, form }).form]
    : ['all', 'no'];
  const pair = random
    .shuffle(pool)
    .filter(({ proposition }) => proposition.subject === subject)
    .filter(({ proposition }) => proposition.predicate === predicate)
    .filter(({ proposition }) => forms.includes(proposition.form));
  if (pair.some((candidate) => candidate.follows)) return;
  return createVerdictProblem(
    random,
    argument,
    pair,
    isComplementary ? COMPLEMENT_REASON : 'distractor',
  );
}

/** Asks for the one option whose verdict is `follows`. */
function createSelection(statementCount: number, forms: Form[], follows: boolean): Generate {
  return (random) => {
    const argument = drawArgument(random, statementCount, forms);
    if (!argument) return;
    const pool = random.shuffle(listCandidates(argument));
    const answer = pool.find((item) => item.follows === follows && needsChaining(item));
    const distractors = pool.filter((item) => item.follows !== follows).slice(0, 3);
    if (!answer) return;
    if (forms === BANK_FORMS && !distractors.some((item) => dependsOnOnlyFew(argument, item)))
      return;
    const formatOption = ({ proposition }: Candidate): BilingualText =>
      formatProposition(proposition, argument.nouns);
    return {
      parameters: serializeArgument(argument),
      stem: joinLines(
        formatPremises(argument),
        follows
          ? {
              en: 'Which conclusion definitely follows?',
              hi: 'कौन-सा निष्कर्ष निश्चित रूप से अनुसरण करता है?',
            }
          : { en: 'Which conclusion does NOT follow?', hi: 'कौन-सा निष्कर्ष अनुसरण नहीं करता?' },
      ),
      answer: formatOption(answer),
      distractors: distractors.map(formatOption),
      solution: joinLines(
        ...[answer, ...distractors].map(
          (item) => composeText`${formatOption(item)}: ${explainCandidate(argument, item)}`,
        ),
      ),
    };
  };
}

function createMissingStatement(statementCount: number): Generate {
  return (random) => {
    const argument = drawArgument(random, statementCount, BASIC_FORMS);
    if (!argument) return;
    const { nouns, statements } = argument;
    const goals = listCandidates(argument).filter(
      ({ follows, pairId }) => follows && pairId === `0,${statementCount}`,
    );
    if (goals.length === 0) return;
    const goal = random.pick(goals).proposition;
    const hiddenIndex = random.integer(0, statementCount - 1);
    const given = { nouns, statements: statements.toSpliced(hiddenIndex, 1) };
    const distractors = listPropositions(nouns.length, CONCLUSION_FORMS).filter(
      (item) =>
        Math.min(item.subject, item.predicate) === hiddenIndex &&
        Math.abs(item.subject - item.predicate) === 1 &&
        !isEntailed([...given.statements, item], goal),
    );
    const goalText = formatProposition(goal, nouns);
    const answer = formatProposition(statements[hiddenIndex], nouns);
    return {
      parameters: { ...serializeArgument(given), goal: goalText.en },
      stem: joinLines(formatPremises(given), {
        en: `Which statement, when added, makes the conclusion “${goalText.en}” definitely follow?`,
        hi: `कौन-सा कथन जोड़ने पर निष्कर्ष “${goalText.hi}” निश्चित रूप से निकलेगा?`,
      }),
      answer,
      distractors: random.shuffle(distractors).map((item) => formatProposition(item, nouns)),
      solution: joinLines(
        { en: `Add “${answer.en}”:`, hi: `“${answer.hi}” जोड़ने पर:` },
        explainEntailment(argument, goal),
        {
          en: 'With any of the other options, a Venn diagram can be drawn in which the conclusion is false.',
          hi: 'अन्य किसी भी विकल्प के साथ ऐसा वेन आरेख बन सकता है जिसमें निष्कर्ष असत्य हो।',
        },
      ),
    };
  };
}

export default {
  id: 'syllogism',
  subjectId: 'reasoning',
  title: { en: 'Syllogism', hi: 'न्याय निगमन' },
  topics: [{ id: 'syllogism', title: { en: 'Syllogism', hi: 'न्याय निगमन' } }],
  problemTypes: [
    ...createLevelTypes('easy', {
      'verdicts-two-statements': createVerdicts(2, BASIC_FORMS, 2),
      'follows-two-statements': createSelection(2, BASIC_FORMS, true),
      'fails-two-statements': createSelection(2, BASIC_FORMS, false),
    }),
    ...createLevelTypes('medium', {
      'verdicts-three-statements': createVerdicts(3, BASIC_FORMS, 2),
      'follows-three-statements': createSelection(3, BASIC_FORMS, true),
      'missing-second-statement': createMissingStatement(2),
    }),
    ...createLevelTypes('hard', {
      'verdicts-three-conclusions': createVerdicts(3, STANDARD_FORMS, 3),
      'verdicts-either-or': generateEitherOr,
      'verdicts-possibility': createVerdicts(3, BASIC_FORMS, 2, true),
    }),
    ...createLevelTypes('advanced', {
      'verdicts-only-a-few': createVerdicts(3, BANK_FORMS, 3, true),
      'fails-only-a-few': createSelection(3, BANK_FORMS, false),
      'missing-third-statement': createMissingStatement(3),
    }),
  ],
} satisfies ChapterGenerator;
