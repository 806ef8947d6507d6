import pg from 'pg';

const DEFAULT_DATABASE_URL = 'postgres://postgres:postgres@127.0.0.1:5432/kasauti_dev';

/** Returns `DATABASE_URL` or the local default, with `databaseName` in place of its database. */
export function getLocalDatabaseUrl(databaseName?: string): string {
  const url = new URL(process.env.DATABASE_URL ?? DEFAULT_DATABASE_URL);
  if (databaseName) url.pathname = databaseName;
  return url.href;
}

export async function createDatabaseIfAbsent(
  databaseUrl: string,
  templateUrl?: string,
): Promise<void> {
  await withMaintenanceClient(databaseUrl, async (client) => {
    const name = getDatabaseName(databaseUrl);
    const { rowCount } = await client.query('select from pg_database where datname = $1', [name]);
    if (rowCount === 1) return;
    const source = templateUrl
      ? pg.escapeIdentifier(getDatabaseName(templateUrl))
      : `template0 encoding 'UTF8'`;
    await client.query(`create database ${pg.escapeIdentifier(name)} template ${source}`);
  });
}

export async function dropDatabase(databaseUrl: string): Promise<void> {
  const identifier = pg.escapeIdentifier(getDatabaseName(databaseUrl));
  await withMaintenanceClient(databaseUrl, async (client) => {
    await client.query(`drop database if exists ${identifier} with (force)`);
  });
}

export class DatabaseUnreachableError extends Error {}

function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

async function withMaintenanceClient(
  databaseUrl: string,
  task: (client: pg.Client) => Promise<void>,
): Promise<void> {
  const url = new URL(databaseUrl);
  url.pathname = 'postgres';
  const client = new pg.Client({ connectionString: url.href });
  await client.connect().catch((error: NodeJS.ErrnoException) => {
    throw new DatabaseUnreachableError(
      `Cannot connect to PostgreSQL at ${url.host} (${error.message || error.code}): start it, or set DATABASE_URL=postgres://user:password@host:5432/kasauti_dev`,
    );
  });
  try {
    await task(client);
  } finally {
    await client.end();
  }
}
