import { PRACTICE_CATALOG } from '@/dev/fake-api/study-fixtures';
import { searchChapters } from './search-chapters';

test.each([
  ['an empty text', '', ['percentage', 'time-and-work', 'english-grammar']],
  ['part of a title in any case', 'PERC', ['percentage']],
  ['the Hindi title', 'प्रतिशत', ['percentage']],
  ['words in any order', 'work time', ['time-and-work']],
  ['a topic', 'pipes', ['time-and-work']],
  ['a word typed without its nukta', 'अंग्रेजी', ['english-grammar']],
  ['words of different chapters', 'work grammar', []],
])('searches by %s', (_label, searchText, expectedIds) => {
  const chapters = searchChapters(PRACTICE_CATALOG.subjects, searchText);
  expect(chapters.map(({ id }) => id)).toEqual(expectedIds);
});
