import generator from './inequalities.js';
import { matchesVerdict } from './support/conclusions.test-support.js';
import { verifyKeysByPrefix } from './support/verify-by-prefix.test-support.js';

/** Differences between adjacent values. A step of 10 outweighs any sum of unit steps. */
const DIFFERENCES = { '<': [-1, -10], '≤': [0, -1, -10], '=': [0], '≥': [0, 1, 10], '>': [1, 10] };

function parseLinks(chain) {
  const tokens = chain.split(' ');
  return tokens.flatMap((sign, index) =>
    index % 2 === 1 ? [[tokens[index - 1], sign, tokens[index + 1]]] : [],
  );
}

function extendModel(links, model) {
  const link = links.find(([left, , right]) => left in model !== right in model);
  if (!link) return [model];
  const [left, sign, right] = link;
  return DIFFERENCES[sign].flatMap((difference) =>
    extendModel(
      links,
      left in model
        ? { ...model, [right]: model[left] - difference }
        : { ...model, [left]: model[right] + difference },
    ),
  );
}

/** Enumerates numeric assignments that satisfy the statements. */
function listModels(statements) {
  return extendModel(statements.flatMap(parseLinks), { [statements[0][0]]: 0 });
}

function parseClaim(claim) {
  const [left, sign, right] = claim.split(' ');
  return (model) => DIFFERENCES[sign].includes(Math.sign(model[left] - model[right]));
}

verifyKeysByPrefix(generator, {
  verdicts: ({ statements, conclusions }, option) => {
    const models = listModels(statements);
    const predicates = conclusions.map(parseClaim);
    const verdicts = predicates.map((holds) => models.every(holds));
    return matchesVerdict(option, models, predicates, verdicts);
  },
  true: ({ statements }, option) => listModels(statements).every(parseClaim(option)),
  false: ({ statements }, option) => !listModels(statements).some(parseClaim(option)),
  extreme: ({ statements, isGreatest }, option) =>
    listModels(statements).every(
      (model) => model[option] === Math[isGreatest ? 'max' : 'min'](...Object.values(model)),
    ),
  missing: ({ expression, goals }, option) => {
    const signs = option.split(', ');
    const models = listModels([expression.replace(/\?/g, () => signs.shift())]);
    return goals.every((goal) => models.every(parseClaim(goal)));
  },
});
