const DEFAULT_PAGE_SIZE = 20;

/** Returns the page of `items` that `query` requests. The cursor is the index of its first item. */
export function createPage<Item>(
  items: Item[],
  query: URLSearchParams,
): { items: Item[]; nextCursor: string | null } {
  const startIndex = Number(query.get('cursor'));
  const endIndex = startIndex + Number(query.get('limit') ?? DEFAULT_PAGE_SIZE);
  return {
    items: items.slice(startIndex, endIndex),
    nextCursor: endIndex < items.length ? String(endIndex) : null,
  };
}
