import { sql, type SQL } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';

/** Selects the display name, or else the email, of the editor that `userIdColumn` refers to. */
export function selectEditorName(userIdColumn: PgColumn): SQL<string | null> {
  return sql`(select coalesce(nullif(users.display_name, ''), users.email) from users
    where users.id = ${userIdColumn})`;
}
