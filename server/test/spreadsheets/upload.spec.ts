import { DAY_MS } from '../../src/common/time.js';
import { deleteExpiredImports } from '../../src/question-import/uploads.repository.js';
import { useImportingEditor } from '../support/importing-editor.js';
import { buildCsv, buildRow, sendFile, uploadFile } from '../support/spreadsheets.js';
import { useTestServer } from '../support/test-server.js';

const server = useTestServer();
const editor = useImportingEditor(server);

it('refuses a file over 50 MB and stores nothing', async () => {
  const response = await sendFile(editor, Buffer.alloc(50 * 1024 * 1024 + 1, 'a'));

  expect([response.status, response.body.code]).toEqual([413, 'payload_too_large']);
  expect(
    await server.query('select from question_imports where user_id = $1', [editor.userId]),
  ).toEqual([]);
});

it('refuses a body that is not a file', async () => {
  expect(await editor.getError('POST', '/editor/imports', {})).toBe('400 invalid_request');
});

it("hides an editor's upload from other editors", async () => {
  const url = await uploadFile(editor, buildCsv([buildRow()]));
  const otherEditor = await server.createUser({ isEditor: true });

  expect(await otherEditor.getError('POST', `${url}/commit`, editor.defaults)).toBe(
    '404 not_found',
  );
});

it('expires an upload after a day', async () => {
  const url = await uploadFile(editor, buildCsv([buildRow()]));
  server.clock.advance(DAY_MS);

  expect(await editor.getError('GET', url)).toBe('404 not_found');
});

it('deletes the file of an expired upload', async () => {
  await uploadFile(editor, buildCsv([buildRow()]));
  server.clock.advance(DAY_MS);

  await deleteExpiredImports(server.database, server.clock.now());

  expect(await server.query('select from question_import_chunks')).toEqual([]);
});
