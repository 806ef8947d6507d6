import { sql, type SQL } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import { z } from 'zod';
import { createTextSchema, timestampOutputSchema } from '../common/schemas.js';

const titleTextSchema = createTextSchema(120).min(1);
export const titleInputSchema = z
  .object({ hi: titleTextSchema, en: titleTextSchema })
  .meta({ id: 'TitleInput' });

export const revisionSchema = z.int().describe('As last read; a stale one gets edit_conflict.');

export const auditSchema = z.object({
  updatedAt: timestampOutputSchema,
  updatedByName: z.string().nullable().describe('Null for the seed and for a deleted account.'),
});

/** Selects the display name, or else the email, of the editor that `userIdColumn` refers to. */
export function selectEditorName(userIdColumn: PgColumn): SQL<string | null> {
  return sql`(select coalesce(nullif(users.display_name, ''), users.email) from users
    where users.id = ${userIdColumn})`;
}
