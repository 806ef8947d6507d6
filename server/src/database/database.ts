import { drizzle, type NodePgDatabase, type NodePgQueryResultHKT } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import type { PgDatabase } from 'drizzle-orm/pg-core';
import path from 'node:path';
import pg from 'pg';

const CONNECTION_TIMEOUT_MS = 5000;

/** Compiling a plan takes longer than any query here, and the data is on SSD or in memory. */
const PLANNER_OPTIONS = '-c jit=off -c random_page_cost=1.1';

export type Database = NodePgDatabase & { $client: pg.Pool };

/** The database or an open transaction. Every repository function takes one first. */
export type Executor = PgDatabase<NodePgQueryResultHKT>;

/** `logger` is a parameter so that worker threads and commands do not load NestJS (about 0.4 s). */
export function openDatabase(
  databaseUrl: string,
  poolSize?: number,
  logger: Pick<Console, 'warn'> = console,
): Database {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    max: poolSize,
    options: PLANNER_OPTIONS,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  // Without these listeners, a connection that PostgreSQL closes would terminate the process.
  const logError = (error: Error): void => logger.warn(error.message);
  pool.on('error', logError);
  pool.on('connect', (client) => client.on('error', logError));
  return drizzle({ client: pool, casing: 'snake_case' });
}

/** Runs `task` on a new connection pool and closes the pool. */
export async function withDatabase<Result>(
  databaseUrl: string,
  task: (database: Database) => Promise<Result>,
): Promise<Result> {
  const database = openDatabase(databaseUrl);
  try {
    return await task(database);
  } finally {
    await database.$client.end();
  }
}

export async function migrateDatabase(database: Database): Promise<void> {
  await migrate(database, { migrationsFolder: path.join(import.meta.dirname, '../../migrations') });
}
