import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createChapter } from '../support/factories.js';
import { spawnEntry } from '../support/production-process.js';
import { buildCsv, buildRow } from '../support/spreadsheets.js';
import { useTestServer } from '../support/test-server.js';

const server = useTestServer();

it.each([
  ['a valid file', {}, [], { exitCode: 0, draftCount: 1 }],
  ['a dry run', {}, ['--dry-run'], { exitCode: 0, draftCount: 0 }],
  ['a file with an error', { answer: '2' }, [], { exitCode: 1, draftCount: 0 }],
  ['an unknown option', {}, ['--force'], { exitCode: 2, draftCount: 0 }],
])('the import command handles %s', async (_name, cells, flags, expected) => {
  const chapter = await createChapter(server, { easy: 1 });
  const directory = await mkdtemp(path.join(tmpdir(), 'kasauti-import-'));
  onTestFinished(() => rm(directory, { recursive: true }));
  const filePath = path.join(directory, 'questions.csv');
  await writeFile(filePath, buildCsv([buildRow(cells)]));

  const exitCode = await spawnEntry(
    'src/commands/import-questions.ts',
    { DATABASE_URL: server.databaseUrl },
    [filePath, '--chapter', chapter.id, '--level', 'easy', ...flags],
  ).exitCode;

  const drafts = await server.query(
    `select from questions join topics on topics.id = topic_id
     where chapter_id = $1 and status = 'draft'`,
    [chapter.id],
  );
  expect({ exitCode, draftCount: drafts.length }).toEqual(expected);
});
