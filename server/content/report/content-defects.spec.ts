import { loadChapters } from '../load-chapters.js';
import { findContentDefects } from './content-defects.js';

const [chapter] = await loadChapters(['physics']);
const [first, ...others] = chapter.questions;

function findDefects(questions) {
  return findContentDefects([{ ...chapter, questions }]).join('\n');
}

function createOptions(...texts) {
  return texts.map((text) => ({ en: text, hi: text }));
}

it('finds nothing in a shipped chapter', () => {
  expect(findDefects(chapter.questions)).toBe('');
});

it.each([
  [{ stem: { en: 'Only English' } }, 'missing_text at stem.hi'],
  [{ solution: { en: '', hi: '' } }, 'missing_text at solution.en'],
  [{ options: createOptions('a', 'b', 'a', 'c') }, 'duplicate_option at options.2.en'],
  [
    { stem: { en: 'Add 2 and 3', hi: '2 और 4 जोड़िए' } },
    'stem has numerals [2 3] in en, [2 4] in hi',
  ],
  [{ ...others[0], id: first.id }, 'duplicate question: physics-001, physics-002'],
  [{ isReserved: true }, 'has only 19 questions'],
])('reports defect %#', (fields, expected) => {
  expect(findDefects([{ ...first, ...fields }, ...others])).toContain(expected);
});

it('reports an unbalanced key', () => {
  expect(findDefects(chapter.questions.map((item) => ({ ...item, correctIndex: 1 })))).toContain(
    'key B has a share of 1.00',
  );
});

it('reports a key that is usually the longest option', () => {
  const questions = chapter.questions.map((item) => ({
    ...item,
    options: createOptions('a', 'b', 'c').toSpliced(
      item.correctIndex,
      0,
      ...createOptions('longest'),
    ),
  }));

  expect(findDefects(questions)).toContain('the key is longest in a share of 1.00');
});
