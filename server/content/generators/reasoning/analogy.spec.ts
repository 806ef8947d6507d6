import { parseNumbers } from '../support/option-parsing.test-support.js';
import generator from './analogy.js';
import { haveSameLetterRule } from './support/letter-rules.test-support.js';
import { haveSameNumberRule } from './support/number-rules.test-support.js';
import { verifyKeysByPrefix } from './support/verify-by-prefix.test-support.js';
import { haveSameWordRelation } from './support/word-relations.test-support.js';

verifyKeysByPrefix(generator, {
  words: ({ examples, word }, option) => haveSameWordRelation([...examples, [word, option]]),
  letters: ({ examples, word }, option) => haveSameLetterRule([...examples, [word, option]]),
  number: ({ examples, operands }, option) =>
    haveSameNumberRule([...examples, [...operands, Number(option)]]),
  tuple: ({ examples }, option) => haveSameNumberRule([...examples, parseNumbers(option)]),
});
