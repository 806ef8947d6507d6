import type { PracticeChapter, PracticeSubject } from '@/src/lib/api/api';

export interface SubjectChapter extends PracticeChapter {
  subjectId: string;
}

const NUKTA_PATTERN = /\u093c/g;

/** Removes case and the nukta, which Hindi keyboards often omit. */
function normalizeSearchText(text: string): string {
  return text.normalize('NFD').replace(NUKTA_PATTERN, '').toLowerCase();
}

export function listChapters(subjects: PracticeSubject[]): SubjectChapter[] {
  return subjects.flatMap(({ id, chapters }) =>
    chapters.map((chapter) => ({ ...chapter, subjectId: id })),
  );
}

/** Returns the chapters whose title and topics, in either language, contain every search word. */
export function searchChapters(subjects: PracticeSubject[], searchText: string): SubjectChapter[] {
  const words = normalizeSearchText(searchText).split(/\s+/);
  return listChapters(subjects).filter(({ title, topicTitles }) => {
    const titles = [title, ...topicTitles].map(({ en, hi }) => `${en} ${hi}`);
    const chapterText = normalizeSearchText(titles.join(' '));
    return words.every((word) => chapterText.includes(word));
  });
}
