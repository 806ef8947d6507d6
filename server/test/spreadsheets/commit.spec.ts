import { range } from 'es-toolkit';
import { randomUUID } from 'node:crypto';
import { MINUTE_MS } from '../../src/common/time.js';
import { useImportingEditor } from '../support/importing-editor.js';
import { buildCsv, buildRow, uploadFile, waitForImport } from '../support/spreadsheets.js';
import { useTestServer } from '../support/test-server.js';

const server = useTestServer();
const editor = useImportingEditor(server);

it('creates drafts with the default level, in a topic named after the default chapter', async () => {
  await editor.importRows([buildRow(), buildRow({ level: 'Easy', topic: 'topic 0' })]);

  expect(await editor.listImported()).toMatchObject([
    { status: 'draft', level: 'hard', topic: 'Chapter' },
    { status: 'draft', level: 'easy', topic: 'Topic 0' },
  ]);
});

it('writes nothing when one row has an error', async () => {
  const report = await editor.importRows([buildRow(), buildRow({ option_c_en: '' })]);

  expect(report).toMatchObject({
    state: 'rejected',
    errors: [{ code: 'missing_option', row: 3 }],
  });
  expect(await editor.listImported()).toEqual([]);
});

it('reports progress while its rows are still invisible', async () => {
  const externalId = randomUUID();
  await editor.importRows([buildRow({ external_id: externalId })]);
  const rows = [...range(250).map(() => buildRow()), buildRow({ external_id: externalId })];
  const url = await uploadFile(editor, buildCsv(rows));

  // The lock on the last row's question holds the import between its two batches.
  await server.database.transaction(async (transaction) => {
    await transaction.execute(
      `select from questions where external_id = '${externalId}' for update`,
    );
    await editor.call('POST', `${url}/commit`, editor.defaults);
    await expect
      .poll(() => editor.get(url), { timeout: 30_000 })
      .toMatchObject({ state: 'running', processedRowCount: 250, rowCount: 251 });
    expect(await editor.listImported()).toHaveLength(1);
  });

  expect(await waitForImport(editor, url)).toMatchObject({
    state: 'completed',
    processedRowCount: 251,
  });
});

it('runs once when it is requested twice', async () => {
  const url = await uploadFile(editor, buildCsv([buildRow()]));
  await Promise.all(range(2).map(() => editor.call('POST', `${url}/commit`, editor.defaults)));
  await waitForImport(editor, url);

  expect(await editor.call('POST', `${url}/commit`, editor.defaults)).toMatchObject({
    state: 'completed',
    report: { createdCount: 1 },
  });
});

it('is reported as failed when its process dies, and can be repeated', async () => {
  const url = await uploadFile(editor, buildCsv([buildRow()]));
  await server.query(`update question_imports set state = 'running' where user_id = $1`, [
    editor.userId,
  ]);
  server.clock.advance(2 * MINUTE_MS);

  expect((await editor.get(url)).state).toBe('failed');
  await editor.call('POST', `${url}/commit`, editor.defaults);
  expect((await waitForImport(editor, url)).state).toBe('completed');
});

it('lets a search find the questions that it created or updated', async () => {
  const [updated, unchanged] = range(2).map(() => buildRow({ external_id: randomUUID() }));
  await editor.importRows([updated, unchanged]);
  const rows = [
    { ...updated, question_en: 'Updated?' },
    unchanged,
    buildRow({ question_en: 'New?' }),
  ];
  const url = await uploadFile(editor, buildCsv(rows));
  await editor.call('POST', `${url}/commit`, editor.defaults);
  const { id } = await waitForImport(editor, url);

  const { items } = await editor.get(`/editor/questions?importId=${id}`);

  expect(items.map((question) => question.stem.en).toSorted()).toEqual(['New?', 'Updated?']);
});
