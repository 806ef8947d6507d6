import { index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { users } from './accounts.js';
import { timestamptz } from './columns.js';

export const activationCodes = pgTable('activation_codes', {
  codeHash: text().primaryKey(),
  planId: text().notNull(),
  /** Copied from the plan at issue, so a later change of the plans does not alter a sold code. */
  durationDays: integer().notNull(),
  issuedAt: timestamptz().notNull(),
});

/** Binds a purchase to one account. Deleting the account leaves the row with a null `userId`. */
export const redemptions = pgTable(
  'redemptions',
  {
    purchaseId: text().primaryKey(),
    userId: uuid().references(() => users.id, { onDelete: 'set null' }),
    planId: text().notNull(),
    redeemedAt: timestamptz().notNull(),
  },
  (table) => [index().on(table.userId)],
);
