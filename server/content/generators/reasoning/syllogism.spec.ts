import { matchesVerdict } from './support/conclusions.test-support.js';
import { NOUNS } from './support/propositions.js';
import { verifyKeysByPrefix } from './support/verify-by-prefix.test-support.js';
import generator from './syllogism.js';

function findNouns(sentence) {
  return sentence
    .split(/\W/)
    .flatMap((word) =>
      NOUNS.filter(({ singular, plural }) => [singular.en, plural.en].includes(word)),
    );
}

/** A model is a list of individuals, each the set of nouns that apply to it. */
function parseSentence(sentence) {
  const [subject, predicate] = findNouns(sentence);
  const hasOverlap = (model) => model.some((item) => item.has(subject) && item.has(predicate));
  const hasRemainder = (model) => model.some((item) => item.has(subject) && !item.has(predicate));
  if (sentence.startsWith('Only a few')) return (model) => hasOverlap(model) && hasRemainder(model);
  if (/\ball\b/i.test(sentence)) return (model) => !hasRemainder(model);
  if (sentence.startsWith('No ')) return (model) => !hasOverlap(model);
  return sentence.includes(' not ') ? hasRemainder : hasOverlap;
}

function listSubsets(items) {
  return items.reduce((subsets, item) => subsets.flatMap((set) => [set, [...set, item]]), [[]]);
}

const modelCache = new Map();

/** Enumerates every Venn diagram of the statements in which no noun is empty. */
function listModels(statements) {
  const nouns = [...new Set(statements.flatMap(findNouns))];
  const predicates = statements.map(parseSentence);
  const universals = predicates.filter((holds) => holds([]));
  if (!modelCache.has(statements)) {
    const individuals = listSubsets(nouns)
      .map((subset) => new Set(subset))
      .filter((item) => item.size > 0 && universals.every((holds) => holds([item])));
    const models = listSubsets(individuals).filter(
      (model) =>
        nouns.every((noun) => model.some((item) => item.has(noun))) &&
        predicates.every((holds) => holds(model)),
    );
    modelCache.set(statements, models);
  }
  return modelCache.get(statements);
}

function isValid(statements, conclusion) {
  const quantifier = conclusion.startsWith('It is possible') ? 'some' : 'every';
  return listModels(statements)[quantifier](parseSentence(conclusion));
}

verifyKeysByPrefix(generator, {
  verdicts: ({ statements, conclusions }, option) =>
    matchesVerdict(
      option,
      listModels(statements),
      conclusions.map(parseSentence),
      conclusions.map((conclusion) => isValid(statements, conclusion)),
    ),
  follows: ({ statements }, option) => isValid(statements, option),
  fails: ({ statements }, option) => !isValid(statements, option),
  missing: ({ statements, goal }, option) => isValid([...statements, option], goal),
});
