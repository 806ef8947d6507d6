import { runInNewContext } from 'node:vm';
import generator from './coding-decoding.js';
import { haveSameLetterRule } from './support/letter-rules.test-support.js';
import { verifyKeysByPrefix } from './support/verify-by-prefix.test-support.js';

/** Evaluates `tokens` as a JavaScript expression. */
function hasValue(tokens, expectedValue) {
  const source = tokens.join(' ').replace('×', '*').replace('÷', '/').replace('−', '-');
  return Math.abs(runInNewContext(source) - expectedValue) < 1e-9;
}

/** Searches for a one-to-one assignment of codes to words that extends `assignment`. */
function hasCodeAssignment(sentences, codedSentences, assignment) {
  const isConsistent = sentences.every((words, index) =>
    words.every((word) => !assignment[word] || codedSentences[index].includes(assignment[word])),
  );
  if (!isConsistent) return false;
  const nextWord = sentences.flat().find((word) => !assignment[word]);
  if (!nextWord) return true;
  return [...new Set(codedSentences.flat())]
    .filter((code) => !Object.values(assignment).includes(code))
    .some((code) =>
      hasCodeAssignment(sentences, codedSentences, { ...assignment, [nextWord]: code }),
    );
}

verifyKeysByPrefix(generator, {
  encode: ({ examples, word }, option) => haveSameLetterRule([...examples, [word, option]]),
  decode: ({ examples, code }, option) => haveSameLetterRule([...examples, [option, code]]),
  'digit-substitution': ({ examples, word }, option) => {
    const [letters, digits] = [0, 1].map((side) => examples[0][side] + examples[1][side]);
    return word.replace(/./g, (letter) => digits[letters.indexOf(letter)]) === option;
  },
  'position-sum': ({ examples, word }, option) =>
    [(code) => code - 64, (code) => 91 - code].some((getValue) => {
      const ratios = [...examples, [word, option]].map(
        ([text, code]) => code / Buffer.from(text).reduce((sum, byte) => sum + getValue(byte), 0),
      );
      return new Set(ratios).size === 1;
    }),
  sentences: ({ sentences, codedSentences, word }, option) =>
    hasCodeAssignment(sentences, codedSentences, { [word]: option }),
  value: ({ expression, symbols, meanings }, option) =>
    hasValue(
      expression.split(' ').map((token) => meanings[symbols.indexOf(token)] ?? token),
      Number(option),
    ),
  interchange: ({ expression, value }, option) => {
    const pair = option.split(' and ');
    const swapToken = (token) => (pair.includes(token) ? pair[1 - pair.indexOf(token)] : token);
    return hasValue(expression.split(' ').map(swapToken), value);
  },
  'sign-sequence': ({ expression, value }, option) => {
    const signs = option.split(', ');
    return hasValue([expression.replace(/\*/g, () => signs.shift())], value);
  },
});
