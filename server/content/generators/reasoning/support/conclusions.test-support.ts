/** True when `option` names exactly the conclusions that hold in all `models`. */
export function matchesVerdict(option, models, predicates, verdicts) {
  const isEitherOr =
    predicates.length === 2 &&
    !verdicts.includes(true) &&
    models.every((model) => predicates[0](model) !== predicates[1](model));
  if (option.startsWith('Either') || isEitherOr) return option.startsWith('Either') && isEitherOr;
  const numerals = option.startsWith('N') ? [] : option.match(/\bI+\b/g);
  return verdicts.every((follows, index) => follows === numerals.includes('I'.repeat(index + 1)));
}
