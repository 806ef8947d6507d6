const SOURCE_INDEX_MAPPINGS = [
  (index) => index,
  (index, length) => length - 1 - index,
  (index, length) => Math.min(index ^ 1, length - 1),
  (index, length) => (length * 1.5 - 1 - index) % length,
];

/**
 * True when, for one index mapping, each code letter has the same difference from (or sum with)
 * its source letter in all `pairs`, modulo 26.
 */
export function haveSameLetterRule(pairs) {
  return SOURCE_INDEX_MAPPINGS.some((getSourceIndex) =>
    [1, -1].some((sign) => {
      const signatures = pairs.map(([word, code]) =>
        code
          .split('')
          .map((letter, index) => {
            const sourceCode = word.charCodeAt(getSourceIndex(index, word.length));
            return (letter.charCodeAt(0) + sign * sourceCode + 260) % 26;
          })
          .join(),
      );
      return new Set(signatures).size === 1;
    }),
  );
}
