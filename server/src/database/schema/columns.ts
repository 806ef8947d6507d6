import { customType, timestamp, type PgTimestampBuilderInitial } from 'drizzle-orm/pg-core';

export function timestamptz(): PgTimestampBuilderInitial<''> {
  return timestamp({ withTimezone: true, precision: 3 });
}

export const tsvector = customType<{ data: string }>({ dataType: () => 'tsvector' });
