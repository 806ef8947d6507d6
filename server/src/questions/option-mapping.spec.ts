import { mapOptionIndex } from './option-mapping.js';

/** Each option is `english/hindi`. */
function createPrompt(optionsText) {
  const options = optionsText.split(' ').map((option) => {
    const [en, hi] = option.split('/');
    return { en, hi };
  });
  return { sourceLang: 'both' as const, stem: {}, options };
}

describe('mapOptionIndex', () => {
  it.each([
    ['follows reordered options', 'B/b A/a D/d C/c', [1, 0, 3, 2]],
    ['keeps the index of an edited option', 'A/a X/x C/c D/d', [0, 1, 2, 3]],
    ['follows a moved option whose translation was edited', 'B/x A/y C/c D/d', [1, 0, 2, 3]],
    ['keeps the indexes when two translations are exchanged', 'A/b B/a C/c D/d', [0, 1, 2, 3]],
    ['gives an option that was edited and moved the free index', 'B/b X/x C/c D/d', [1, 0, 2, 3]],
  ])('%s', (_behaviour, targetText, expectedIndexes) => {
    const [source, target] = [createPrompt('A/a B/b C/c D/d'), createPrompt(targetText)];

    const indexes = [0, 1, 2, 3].map((index) => mapOptionIndex(source, target, index));

    expect(indexes).toEqual(expectedIndexes);
  });
});
