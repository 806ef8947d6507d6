import type { Random } from 'random-js';
import type { BilingualText } from '../../../src/common/localized-text.js';
import type { ChapterGenerator, Problem } from '../problem-type.js';
import { composeText, joinLines, joinList, stateAnswer } from '../support/bilingual-text.js';
import {
  STATEMENTS_HEADING,
  createConclusionProblem,
  drawConclusions,
  type Conclusion,
} from './support/conclusions.js';
import {
  SIGNS,
  combineSigns,
  drawChains,
  explainPath,
  formatChain,
  formatEnds,
  listPaths,
  type Chain,
  type Sign,
} from './support/inequality-chains.js';
import { createLevelTypes, type Generate } from './support/level-types.js';

const SYMBOLS = ['@', '#', '%', '&', '$'];
const SIGN_MEANINGS: Record<Sign, BilingualText> = {
  '<': { en: 'neither greater than nor equal to y', hi: 'y से न तो बड़ा है और न ही उसके बराबर' },
  '≤': { en: 'not greater than y', hi: 'y से बड़ा नहीं है' },
  '=': { en: 'neither greater nor smaller than y', hi: 'y से न तो बड़ा है और न ही छोटा' },
  '≥': { en: 'not smaller than y', hi: 'y से छोटा नहीं है' },
  '>': { en: 'neither smaller than nor equal to y', hi: 'y से न तो छोटा है और न ही उसके बराबर' },
};
const POSSIBLE_SIGNS: Record<Sign, Sign[]> = {
  '<': ['<'],
  '≤': ['<', '='],
  '=': ['='],
  '≥': ['>', '='],
  '>': ['>'],
};

interface Claim {
  path: Chain;
  sign: Sign;
  pairId: string;
  follows: boolean;
  isImpossible: boolean;
}

/** Whether the relation `derived` makes the relation `claimed` certain. */
function impliesSign(derived: Sign | undefined, claimed: Sign): boolean {
  return (
    !!derived && POSSIBLE_SIGNS[derived].every((sign) => POSSIBLE_SIGNS[claimed].includes(sign))
  );
}

/** Omits a weakened result, such as A ≥ B where A > B holds, on which answer keys disagree. */
function listClaims(chains: Chain[]): Claim[] {
  return listPaths(chains)
    .filter((path) => path.signs.length > 1)
    .flatMap((path) => {
      const derived = combineSigns(path.signs);
      const pairId = path.labels.toSorted().join();
      return SIGNS.filter((sign) => sign === derived || !impliesSign(derived, sign)).map(
        (sign) => ({
          path,
          sign,
          pairId,
          follows: sign === derived,
          isImpossible:
            !!derived &&
            POSSIBLE_SIGNS[derived].every((item) => !POSSIBLE_SIGNS[sign].includes(item)),
        }),
      );
    });
}

function formatClaim({ path, sign }: Claim): string {
  return formatEnds(path, sign);
}

function explainClaim(claim: Claim): BilingualText {
  const verdict = claim.follows
    ? { en: 'is true.', hi: 'सत्य है।' }
    : claim.isImpossible
      ? { en: 'is false.', hi: 'असत्य है।' }
      : { en: 'is not certain.', hi: 'निश्चित नहीं है।' };
  return composeText`${explainPath(claim.path)} ${{ en: 'So', hi: 'अतः' }} ${formatClaim(claim)} ${verdict}`;
}

function toConclusion(claim: Claim): Conclusion {
  return { text: formatClaim(claim), follows: claim.follows, reason: explainClaim(claim) };
}

function formatPremises(chains: Chain[]): BilingualText {
  return composeText`${STATEMENTS_HEADING} ${chains.map(formatChain).join('; ')}`;
}

function serializeClaims(chains: Chain[], claims: Claim[] = []): Problem['parameters'] {
  return { statements: chains.map(formatChain), conclusions: claims.map(formatClaim) };
}

function createVerdicts(linkCounts: number[], conclusionCount: number): Generate {
  return (random) => {
    const chains = drawChains(random, linkCounts);
    const claims = drawConclusions(random, listClaims(chains), conclusionCount);
    if (!claims?.some(({ path }) => path.signs.length > linkCounts.length)) return;
    return createConclusionProblem(random, {
      parameters: serializeClaims(chains, claims),
      premises: formatPremises(chains),
      conclusions: claims.map(toConclusion),
    });
  };
}

function createCodedVerdicts(linkCounts: number[], conclusionCount: number): Generate {
  return (random) => {
    const chains = drawChains(random, linkCounts);
    const claims = drawConclusions(random, listClaims(chains), conclusionCount);
    if (!claims) return;
    const symbols = random.shuffle([...SYMBOLS]);
    const encodeSigns = (text: string): string =>
      text.replace(/[<≤=≥>]/g, (sign) => symbols[SIGNS.findIndex((item) => item === sign)]);
    const statements = chains.map(formatChain).join('; ');
    const legend = SYMBOLS.map((symbol) => {
      const { en, hi } = SIGN_MEANINGS[SIGNS[symbols.indexOf(symbol)]];
      return { en: `‘x ${symbol} y’ means x is ${en}.`, hi: `‘x ${symbol} y’ का अर्थ है: x, ${hi}।` };
    });
    const problem = createConclusionProblem(random, {
      parameters: serializeClaims(chains, claims),
      premises: joinLines(...legend, composeText`${STATEMENTS_HEADING} ${encodeSigns(statements)}`),
      conclusions: claims.map((claim) => ({
        ...toConclusion(claim),
        text: encodeSigns(formatClaim(claim)),
      })),
    });
    const signList = SIGNS.map((sign, index) => `${symbols[index]} → ${sign}`).join(', ');
    const decoding = composeText`${{ en: 'Decode', hi: 'चिह्नों का अर्थ' }}: ${signList}`;
    return { ...problem, solution: joinLines(decoding, formatPremises(chains), problem.solution) };
  };
}

function generateEitherOr(random: Random): Problem | undefined {
  const chains = drawChains(random, [3, 3]);
  const path = random.pick(listPaths(chains));
  const derived = combineSigns(path.signs);
  if (path.signs.length < 3 || (!derived && random.bool(0.93))) return;
  const strictSign = derived === '<' || derived === '≤' ? '<' : '>';
  const claims = random.shuffle(
    listClaims([path]).filter(
      (claim) =>
        claim.path.labels.join() === path.labels.join() && [strictSign, '='].includes(claim.sign),
    ),
  );
  const isEitherOr = derived === '≤' || derived === '≥';
  if (derived && !isEitherOr && random.bool(0.7)) return;
  return createConclusionProblem(random, {
    parameters: serializeClaims(chains, claims),
    premises: formatPremises(chains),
    conclusions: claims.map(toConclusion),
    eitherOr: isEitherOr
      ? {
          en: `${formatEnds(path, derived)} means that exactly one of the two is true.`,
          hi: `${formatEnds(path, derived)} का अर्थ है कि दोनों में से ठीक एक सत्य है।`,
        }
      : 'distractor',
  });
}

function createSelection(linkCounts: number[], property: 'follows' | 'isImpossible'): Generate {
  return (random) => {
    const chains = drawChains(random, linkCounts);
    const claims = random.shuffle(listClaims(chains));
    const answer = claims.find((claim) => claim[property]);
    if (!answer) return;
    const distractors = claims.filter((claim) => !claim[property]).slice(0, 3);
    const truthValue =
      property === 'follows' ? { en: 'true', hi: 'सत्य' } : { en: 'false', hi: 'असत्य' };
    return {
      parameters: serializeClaims(chains),
      stem: joinLines(formatPremises(chains), {
        en: `If the statements are true, which of the following is definitely ${truthValue.en}?`,
        hi: `यदि कथन सत्य हैं, तो निम्नलिखित में से कौन-सा निश्चित रूप से ${truthValue.hi} है?`,
      }),
      answer: formatClaim(answer),
      distractors: distractors.map(formatClaim),
      solution: joinLines(
        ...[answer, ...distractors].map(explainClaim),
        stateAnswer(formatClaim(answer)),
      ),
    };
  };
}

function generateExtreme(random: Random): Problem | undefined {
  const chains = drawChains(random, [1, 1, 1, 1]);
  const isGreatest = random.bool();
  const paths = listPaths(chains);
  const labels = [...new Set(chains.flatMap((chain) => chain.labels))];
  const getPathsFrom = (label: string): Chain[] => paths.filter((path) => path.labels[0] === label);
  const answer = labels.find((label) =>
    getPathsFrom(label).every((path) => combineSigns(path.signs) === (isGreatest ? '>' : '<')),
  );
  if (!answer) return;
  return {
    parameters: { ...serializeClaims(chains), isGreatest },
    stem: joinLines(formatPremises(random.shuffle(chains)), {
      en: `Which of the following has the ${isGreatest ? 'greatest' : 'smallest'} value?`,
      hi: `निम्नलिखित में से किसका मान सबसे ${isGreatest ? 'अधिक' : 'कम'} है?`,
    }),
    answer,
    distractors: random.shuffle(labels),
    solution: joinLines(
      ...getPathsFrom(answer).map((path) =>
        path.signs.length > 1 ? explainPath(path) : formatChain(path),
      ),
      stateAnswer(answer),
    ),
  };
}

/** Hides `blankCount` signs of one chain and asks which signs make two claims certain. */
function createMissingSigns(linkCount: number, blankCount: number): Generate {
  return (random) => {
    const [chain] = drawChains(random, [linkCount]);
    const goals = random.shuffle(listClaims([chain]).filter((claim) => claim.follows)).slice(0, 2);
    if (goals.length < 2 || goals[0].pairId === goals[1].pairId) return;
    const blankIndexes = random.sample([...chain.signs.keys()], blankCount).sort((a, b) => a - b);
    const spansLink = ({ path }: Claim, index: number): boolean =>
      chain.labels.slice(index, index + 2).every((label) => path.labels.includes(label));
    if (!blankIndexes.every((index) => goals.some((goal) => spansLink(goal, index)))) return;
    if (!goals.every((goal) => blankIndexes.some((index) => spansLink(goal, index)))) return;
    const fillBlanks = <Fill extends string>(fill: Fill[]): (Fill | Sign)[] =>
      chain.signs.map((sign, index) => fill[blankIndexes.indexOf(index)] ?? sign);
    const provesGoals = (fill: Sign[]): boolean => {
      const paths = listPaths([{ ...chain, signs: fillBlanks(fill) }]);
      return goals.every((goal) =>
        paths.some(
          (path) =>
            path.labels.join() === goal.path.labels.join() &&
            impliesSign(combineSigns(path.signs), goal.sign),
        ),
      );
    };
    const answer = blankIndexes.map((index) => chain.signs[index]);
    const wrongFills = Array.from({ length: 10 }, () =>
      answer.map(() => random.pick(SIGNS)),
    ).filter((fill) => !provesGoals(fill));
    const expression = formatChain({ ...chain, signs: fillBlanks(answer.map(() => '?')) });
    const goalList = joinList(goals.map((goal) => `‘${formatClaim(goal)}’`));
    const request =
      blankCount === 1
        ? { en: 'Which sign in place of ‘?’ makes', hi: 'कौन-सा चिह्न' }
        : { en: 'Which signs in place of ‘?’, in order, make', hi: 'क्रम से कौन-से चिह्न' };
    return {
      parameters: { expression, goals: goals.map(formatClaim) },
      stem: joinLines(
        {
          en: `${request.en} both ${goalList.en} definitely true?`,
          hi: `‘?’ के स्थान पर ${request.hi} रखने से ${goalList.hi} दोनों निश्चित रूप से सत्य होंगे?`,
        },
        expression,
      ),
      answer: answer.join(', '),
      distractors: wrongFills.map((fill) => fill.join(', ')),
      solution: joinLines(
        composeText`${{ en: 'The completed chain', hi: 'पूरा व्यंजक' }}: ${formatChain(chain)}`,
        ...goals.map((goal) => explainPath(goal.path)),
        {
          en: 'Each other option leaves at least one of the two unproved.',
          hi: 'अन्य हर विकल्प से दोनों में से कम-से-कम एक सिद्ध नहीं होता।',
        },
      ),
    };
  };
}

export default {
  id: 'inequalities',
  subjectId: 'reasoning',
  title: { en: 'Inequalities', hi: 'असमानताएँ' },
  topics: [{ id: 'inequalities', title: { en: 'Inequalities', hi: 'असमानताएँ' } }],
  problemTypes: [
    ...createLevelTypes('easy', {
      'verdicts-one-chain': createVerdicts([4], 2),
      'true-one-chain': createSelection([3], 'follows'),
      extreme: generateExtreme,
    }),
    ...createLevelTypes('medium', {
      'verdicts-two-chains': createVerdicts([3, 3], 2),
      'false-two-chains': createSelection([3, 2], 'isImpossible'),
      'missing-one-sign': createMissingSigns(4, 1),
    }),
    ...createLevelTypes('hard', {
      'verdicts-either-or': generateEitherOr,
      'verdicts-coded': createCodedVerdicts([2, 2], 2),
      'true-three-chains': createSelection([3, 2, 2], 'follows'),
      'missing-two-signs': createMissingSigns(6, 2),
    }),
    ...createLevelTypes('advanced', {
      'verdicts-three-chains': createVerdicts([3, 2, 2], 3),
      'verdicts-coded-three-chains': createCodedVerdicts([3, 2, 2], 3),
      'missing-four-signs': createMissingSigns(7, 4),
    }),
  ],
} satisfies ChapterGenerator;
