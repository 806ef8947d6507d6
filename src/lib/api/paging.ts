/** The `nextCursor` of the previous page; null for the first page. */
export type Cursor = string | null;

export const infiniteQueryOptions = {
  initialPageParam: null as Cursor,
  getNextPageParam: (lastPage: { nextCursor: Cursor }): Cursor => lastPage.nextCursor,
};

/**
 * The hook options of every infinite query. Pages load one after another, so opening or pulling a
 * list requests only its first page. A tag invalidation still refetches all loaded pages, since
 * dropping them would lose the scroll position.
 */
export const PAGED_QUERY_OPTIONS = {
  refetchCachedPages: false,
  refetchOnFocus: false,
  refetchOnReconnect: false,
};
