import { timestamp, type PgTimestampBuilderInitial } from 'drizzle-orm/pg-core';

export function timestamptz(): PgTimestampBuilderInitial<''> {
  return timestamp({ withTimezone: true, precision: 3 });
}
