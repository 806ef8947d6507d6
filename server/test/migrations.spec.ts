import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { cp, mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createDatabaseIfAbsent } from '../dev/local-database.js';
import journal from '../migrations/meta/_journal.json' with { type: 'json' };
import { migrateDatabase, withDatabase } from '../src/database/database.js';
import { useTestServer } from './support/test-server.js';

async function applyInitialMigration(database) {
  const directory = await mkdtemp(path.join(tmpdir(), 'kasauti-migrations-'));
  await cp(path.join(import.meta.dirname, '../migrations'), directory, { recursive: true });
  const initialJournal = { ...journal, entries: journal.entries.slice(0, 1) };
  await writeFile(path.join(directory, 'meta/_journal.json'), JSON.stringify(initialJournal));
  await migrate(database, { migrationsFolder: directory });
  await rm(directory, { recursive: true });
}

// This hook runs before the server's, which then starts on the migrated database.
beforeAll(async () => {
  const dump = await readFile(path.join(import.meta.dirname, 'fixtures/initial-data.sql'), 'utf8');
  await createDatabaseIfAbsent(server.databaseUrl);
  await withDatabase(server.databaseUrl, async (database) => {
    await applyInitialMigration(database);
    await database.$client.query(dump);
    await migrateDatabase(database);
  });
});
const server = useTestServer();

describe('data stored under 0000_initial', () => {
  let aspirant, editor;

  beforeAll(async () => {
    aspirant = await server.createUser({ email: 'aspirant@kasauti.test' });
    editor = await server.createUser({ email: 'editor@kasauti.test' });
  });

  it('keeps results', async () => {
    const { items } = await aspirant.get('/results');

    expect(items.filter((result) => result.kind !== 'practice')).toMatchObject([
      { kind: 'live', score: 4 },
      { kind: 'mock', score: 1.5 },
    ]);
  });

  it('keeps a published rank', async () => {
    expect((await aspirant.get('/live')).items).toMatchObject([{ status: 'ranked', rank: 1 }]);
  });

  it('keeps the answers of an attempt in progress', async () => {
    const [{ id }] = (await aspirant.get('/attempts')).items;

    await aspirant.submit({ id });

    expect(await aspirant.getResult({ id })).toMatchObject({ kind: 'practice', correct: 1 });
  });

  it('keeps bookmarks and reports', async () => {
    expect((await aspirant.get('/bookmarks')).items).toHaveLength(1);
    expect((await aspirant.get('/reports')).items).toMatchObject([{ status: 'open' }]);
  });

  it('keeps a completed import', async () => {
    const [{ id }] = await server.query('select id from question_imports');

    expect(await editor.get(`/editor/imports/${id}`)).toMatchObject({
      state: 'completed',
      report: { createdCount: 1 },
    });
  });

  it('counts the stored questions of each topic', async () => {
    const [{ chapters }] = (await editor.get('/editor/catalog')).subjects;

    expect(chapters.map((chapter) => chapter.questionCount)).toEqual([3, 2]);
  });
});
