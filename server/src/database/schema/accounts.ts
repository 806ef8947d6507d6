import { boolean, index, integer, pgEnum, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { LANGUAGES } from '../../common/localized-text.js';
import { timestamptz } from './columns.js';

export const languageEnum = pgEnum('language', LANGUAGES);

export const users = pgTable('users', {
  id: uuid().primaryKey().defaultRandom(),
  email: text().notNull().unique(),
  displayName: text().notNull().default(''),
  language: languageEnum().notNull().default('en'),
  /** Empty until Onboarding is complete. */
  targetExamIds: text().array().notNull().default([]),
  isEditor: boolean().notNull().default(false),
  freeMocksUsed: integer().notNull().default(0),
  freeLiveUsed: integer().notNull().default(0),
  createdAt: timestamptz().notNull(),
});
export type User = typeof users.$inferSelect;

export const sessions = pgTable(
  'sessions',
  {
    tokenHash: text().primaryKey(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    expiresAt: timestamptz().notNull(),
  },
  (table) => [index().on(table.userId)],
);

export const signInCodes = pgTable('sign_in_codes', {
  emailHash: text().primaryKey(),
  codeHash: text().notNull(),
  tryCount: integer().notNull(),
  expiresAt: timestamptz().notNull(),
});

export const rateLimits = pgTable('rate_limits', {
  keyHash: text().primaryKey(),
  useCount: integer().notNull(),
  resetsAt: timestamptz().notNull(),
});

export const entitlements = pgTable('entitlements', {
  userId: uuid()
    .primaryKey()
    .references(() => users.id, { onDelete: 'cascade' }),
  plan: text().notNull(),
  expiresAt: timestamptz().notNull(),
});
