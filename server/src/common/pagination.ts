import { desc, sql, type SQL } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import { z } from 'zod';

const MAX_PAGE_SIZE = 100;

export const pageQuerySchema = z.object({
  cursor: z
    .string()
    .regex(/^\d{1,14}\.[\w-]{1,120}$/)
    .optional()
    .describe('The nextCursor of the previous page.'),
  limit: z.coerce.number().int().min(1).max(MAX_PAGE_SIZE).default(20),
});
export type PageQuery = z.infer<typeof pageQuerySchema>;

export const nextCursorSchema = z.string().nullable();

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export interface Keyset {
  where: SQL | undefined;
  orderBy: SQL[];
  /** One more than the page size, which tells `createPage` whether another page exists. */
  limit: number;
}

/** Returns the clauses of a newest-first keyset query. */
export function createKeyset(query: PageQuery, timeColumn: PgColumn, idColumn: PgColumn): Keyset {
  const [timeMs, id] = query.cursor?.split('.') ?? [];
  return {
    where: query.cursor
      ? sql`(${timeColumn}, ${idColumn}::text) < (${new Date(Number(timeMs))}, ${id})`
      : undefined,
    orderBy: [desc(timeColumn), desc(sql`${idColumn}::text`)],
    limit: query.limit + 1,
  };
}

export function createPage<Row>(
  rows: Row[],
  query: PageQuery,
  getKey: (row: Row) => [time: Date, id: string],
): Page<Row> {
  const items = rows.slice(0, query.limit);
  if (rows.length <= query.limit) return { items, nextCursor: null };
  const [time, id] = getKey(items[items.length - 1]);
  return { items, nextCursor: `${time.getTime()}.${id}` };
}
