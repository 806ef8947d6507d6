import { Fraction } from 'fraction.js';
import type { Random } from 'random-js';
import type { BilingualText } from '../../../../src/common/localized-text.js';
import type { Problem } from '../../problem-type.js';
import { composeText, joinLines, joinList, stateAnswer } from '../../support/bilingual-text.js';
import { drawDistractors } from '../../support/numeric-choices.js';
import type { Generate } from './level-types.js';

const OPERATORS = ['+', '−', '×', '÷'];
const OPERATOR_PAIRS = OPERATORS.flatMap((first, index) =>
  OPERATORS.slice(index + 1).map((second) => [first, second]),
);
const FRACTION_METHODS: Record<string, 'add' | 'sub' | 'mul' | 'div'> = {
  '+': 'add',
  '−': 'sub',
  '×': 'mul',
  '÷': 'div',
};
const PRECEDENCE_HINT: BilingualText = {
  en: 'Divide and multiply before adding and subtracting:',
  hi: 'पहले भाग और गुणा, फिर जोड़ और घटाव कीजिए:',
};

/** Numbers at the even indexes and operators at the odd indexes. */
type Tokens = string[];

/** Evaluates each operator of `operators` from left to right. */
function reduceOperators(tokens: Tokens, operators: string[]): Tokens {
  const index = tokens.findIndex((token) => operators.includes(token));
  if (index === -1) return tokens;
  const value = new Fraction(tokens[index - 1])[FRACTION_METHODS[tokens[index]]](tokens[index + 1]);
  return reduceOperators(tokens.toSpliced(index - 1, 3, value.toFraction()), operators);
}

function evaluateTokens(tokens: Tokens): number {
  const [result] = reduceOperators(reduceOperators(tokens, ['×', '÷']), ['+', '−']);
  return new Fraction(result).valueOf();
}

function swapTokens(tokens: Tokens, [first, second]: string[]): Tokens {
  return tokens.map((token) => ({ [first]: second, [second]: first })[token] ?? token);
}

function explainEvaluation(tokens: Tokens): BilingualText {
  return joinLines(
    PRECEDENCE_HINT,
    tokens.join(' '),
    `= ${reduceOperators(tokens, ['×', '÷']).join(' ')}`,
    `= ${evaluateTokens(tokens)}`,
  );
}

/** An expression with distinct numbers, an exact division and a value of at least 5. */
function drawExpression(random: Random, operatorCount: 3 | 4): Tokens | undefined {
  const operators = random.shuffle(operatorCount === 4 ? [...OPERATORS] : ['×', '÷', '+']);
  if (operatorCount === 3 && random.bool()) operators[operators.indexOf('+')] = '−';
  const numbers = Array.from({ length: operatorCount + 1 }, () => random.integer(2, 16));
  const divisionIndex = operators.indexOf('÷');
  numbers[divisionIndex] = numbers[divisionIndex + 1] * random.integer(2, 9);
  const tokens = numbers.flatMap((value, index) => [String(value), operators[index]]).slice(0, -1);
  const value = evaluateTokens(tokens);
  const isUsable = new Set(numbers).size === numbers.length && value >= 5 && value <= 250;
  return isUsable ? tokens : undefined;
}

/** `symbols` are the signs or letters that stand for the four operators. */
export function createSubstitutedValue(operatorCount: 3 | 4, symbols = OPERATORS): Generate {
  return (random) => {
    const tokens = drawExpression(random, operatorCount);
    const meanings = random.shuffle([...OPERATORS]);
    if (!tokens || meanings.some((meaning, index) => meaning === symbols[index])) return;
    const expression = tokens.map((token) => symbols[meanings.indexOf(token)] ?? token).join(' ');
    const legend = joinList(
      symbols.map((symbol, index) => ({
        en: `‘${symbol}’ means ‘${meanings[index]}’`,
        hi: `‘${symbol}’ का अर्थ ‘${meanings[index]}’`,
      })),
    );
    const answer = evaluateTokens(tokens);
    const mistakes = [
      evaluateTokens(swapTokens(tokens, ['+', '−'])),
      evaluateTokens(reduceOperators(tokens, OPERATORS)),
    ];
    return {
      parameters: { expression, symbols, meanings },
      stem: joinLines(
        {
          en: `If ${legend.en}, find the value of:`,
          hi: `यदि ${legend.hi} है, तो निम्नलिखित का मान ज्ञात कीजिए:`,
        },
        expression,
      ),
      answer: String(answer),
      distractors: drawDistractors(random, answer, mistakes, { step: 2 }).map(String),
      solution: joinLines(
        {
          en: 'Replace each symbol with its meaning.',
          hi: 'हर प्रतीक के स्थान पर उसका अर्थ रखिए।',
        },
        explainEvaluation(tokens),
      ),
    };
  };
}

export function createInterchange(kind: 'signs' | 'numbers'): Generate {
  return (random) => {
    const tokens = drawExpression(random, 4);
    if (!tokens) return;
    const numbers = tokens.filter((token) => !OPERATORS.includes(token));
    const numberPairs = numbers.flatMap((first, index) =>
      numbers.slice(index + 1).map((second) => [first, second]),
    );
    const pairs = random.sample(kind === 'signs' ? OPERATOR_PAIRS : numberPairs, 4);
    const value = evaluateTokens(tokens);
    const shownTokens = swapTokens(tokens, pairs[0]);
    const wrongExpressions = [
      shownTokens,
      ...pairs.slice(1).map((pair) => swapTokens(shownTokens, pair)),
    ];
    if (wrongExpressions.some((expression) => evaluateTokens(expression) === value)) return;
    const [answer, ...distractors] = pairs.map((pair) =>
      joinList(kind === 'signs' ? pair : pair.toSorted((a, b) => Number(a) - Number(b))),
    );
    const expression = shownTokens.join(' ');
    return {
      parameters: { expression, value },
      stem: joinLines(
        {
          en: `Which two ${kind} should be interchanged to make the equation correct?`,
          hi: `समीकरण को सही बनाने के लिए किन दो ${kind === 'signs' ? 'चिह्नों' : 'संख्याओं'} को आपस में बदलना होगा?`,
        },
        `${expression} = ${value}`,
      ),
      answer,
      distractors,
      solution: joinLines(
        { en: `Interchange ${answer.en}.`, hi: `${answer.hi} को आपस में बदलिए।` },
        explainEvaluation(tokens),
        { en: 'This equals the right-hand side.', hi: 'यह दाएँ पक्ष के बराबर है।' },
      ),
    };
  };
}

export function generateSignSequence(random: Random): Problem | undefined {
  const tokens = drawExpression(random, 4);
  if (!tokens) return;
  const value = evaluateTokens(tokens);
  const wrongExpressions = random.sample(OPERATOR_PAIRS, 2).map((pair) => swapTokens(tokens, pair));
  wrongExpressions.push(swapTokens(wrongExpressions[0], random.pick(OPERATOR_PAIRS)));
  if (wrongExpressions.some((expression) => evaluateTokens(expression) === value)) return;
  const [answer, ...distractors] = [tokens, ...wrongExpressions].map((candidate) =>
    candidate.filter((token) => OPERATORS.includes(token)).join(', '),
  );
  const expression = tokens.map((token) => (OPERATORS.includes(token) ? '*' : token)).join(' ');
  return {
    parameters: { expression, value },
    stem: joinLines(
      {
        en: 'Which signs, replacing the * marks in order, make the equation correct?',
        hi: '* के स्थान पर क्रम से कौन-से चिह्न रखने पर समीकरण सही हो जाएगा?',
      },
      `${expression} = ${value}`,
    ),
    answer,
    distractors,
    solution: joinLines(
      composeText`${{ en: 'Put in the signs', hi: 'ये चिह्न क्रम से रखिए:' }} ${answer}`,
      explainEvaluation(tokens),
      stateAnswer(answer),
    ),
  };
}
