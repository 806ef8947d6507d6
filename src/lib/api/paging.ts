/** The `nextCursor` of the previous page; null for the first page. */
export type Cursor = string | null;

export const infiniteQueryOptions = {
  initialPageParam: null as Cursor,
  getNextPageParam: (lastPage: { nextCursor: Cursor }): Cursor => lastPage.nextCursor,
};
