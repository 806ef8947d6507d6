import { createNextState } from '@reduxjs/toolkit';
import type { Bookmark, BookmarkSubject } from '@/src/lib/api/api';
import { useListBookmarkPagesInfiniteQuery } from '@/src/lib/api/paged-endpoints';
import { PAGED_QUERY_OPTIONS } from '@/src/lib/api/paging';
import type { PagedQueryResult } from '@/src/lib/components/paged-list';
import { useAppSelector } from '@/src/lib/store/hooks';
import { applyBookmarkChange } from './apply-bookmark-change';
import { selectBookmarkChanges } from './bookmark-queue-slice';

interface BookmarkPages {
  query: PagedQueryResult & { error?: unknown };
  /** Newest first; undefined while no page is loaded. */
  bookmarks: Bookmark[] | undefined;
  /** The subjects that have a bookmark. */
  subjects: BookmarkSubject[];
  /** The number of bookmarks of all subjects. */
  totalCount: number;
}

/** Returns the loaded bookmarks of `subjectId`, or of all subjects, with the queued changes. */
export function useBookmarkPages(subjectId?: string): BookmarkPages {
  const query = useListBookmarkPagesInfiniteQuery({ subjectId }, PAGED_QUERY_OPTIONS);
  const changes = useAppSelector(selectBookmarkChanges);
  const pages =
    query.currentData &&
    createNextState(query.currentData.pages, (draft) => {
      for (const change of Object.values(changes)) applyBookmarkChange(draft, subjectId, change);
    });
  const bookmarks = pages
    ?.flatMap((page) => page.items)
    .sort((first, second) => Date.parse(second.createdAt) - Date.parse(first.createdAt));
  const subjects = pages?.[0]?.subjects.filter(({ bookmarkCount }) => bookmarkCount > 0) ?? [];
  // The first bookmark of a subject is in no subject's count until the server has it.
  const totalCount = Math.max(
    subjects.reduce((sum, subject) => sum + subject.bookmarkCount, 0),
    bookmarks?.length ?? 0,
  );
  return { query, bookmarks, subjects, totalCount };
}
