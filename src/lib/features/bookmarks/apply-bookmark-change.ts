import type { BookmarkPage } from '@/src/lib/api/api';
import type { BookmarkChange } from './bookmark-queue-slice';

/**
 * Mutates `pages`, which are filtered by `subjectId` if it is defined, to include `change`.
 * An added bookmark goes to the first page, so the caller sorts the items.
 */
export function applyBookmarkChange(
  pages: BookmarkPage[],
  subjectId: string | undefined,
  { bookmark, isBookmarked }: BookmarkChange,
): void {
  const { question } = bookmark;
  const [firstPage] = pages;
  const isListed = pages.some(({ items }) =>
    items.some((item) => item.question.id === question.id),
  );
  const matchesFilter = subjectId === undefined || subjectId === question.subjectId;
  if (!firstPage || !matchesFilter || isListed === isBookmarked) {
    return;
  }

  if (isBookmarked) {
    firstPage.items.push(bookmark);
  } else {
    for (const page of pages) {
      page.items = page.items.filter((item) => item.question.id !== question.id);
    }
  }
  const subject = firstPage.subjects.find(({ id }) => id === question.subjectId);
  if (subject) subject.bookmarkCount += isBookmarked ? 1 : -1;
}
