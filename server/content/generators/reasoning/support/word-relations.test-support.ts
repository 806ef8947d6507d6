import { WORD_RELATIONS } from './word-relations.js';

/** True when one relation of any level lists all the English `pairs`. */
export function haveSameWordRelation(pairs) {
  return Object.values(WORD_RELATIONS)
    .flat()
    .some((relation) =>
      pairs.every(([left, right]) =>
        relation.pairs.some(([first, second]) => first.en === left && second.en === right),
      ),
    );
}
