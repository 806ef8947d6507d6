import { range } from 'es-toolkit';
import { useImportingEditor } from '../support/importing-editor.js';
import { buildCsv, buildRow, dryRunFile, uploadFile } from '../support/spreadsheets.js';
import { useTestServer } from '../support/test-server.js';

const server = useTestServer();
const editor = useImportingEditor(server);

it('counts the questions and writes none', async () => {
  const report = await dryRunFile(editor, buildCsv([buildRow(), buildRow()]), editor.defaults);

  expect(report).toMatchObject({ rowCount: 2, createdCount: 2, errorCount: 0 });
  expect(await editor.listImported()).toEqual([]);
});

it('asks once for the chapter and level of a file without those columns', async () => {
  const report = await dryRunFile(editor, buildCsv([buildRow(), buildRow()]));

  expect(report).toMatchObject({
    needsDefaultChapter: true,
    needsDefaultLevel: true,
    errors: [{ code: 'missing_chapter' }, { code: 'missing_level' }],
  });
});

it('counts every error and lists the first 500', async () => {
  const report = await dryRunFile(
    editor,
    buildCsv(range(600).map(() => buildRow({ answer: '2' }))),
    editor.defaults,
  );

  expect([report.errorCount, report.errors.length]).toEqual([600, 500]);
  expect(report.errors[0]).toEqual({ code: 'numeric_key', row: 2, column: 'answer', value: '2' });
});

function uploadUnknownEntries() {
  const rows = [
    buildRow({ chapter: 'Surds', topic: 'Roots' }),
    buildRow({ chapter: ' surds', topic: 'ROOTS' }),
    buildRow({ chapter: editor.defaults.defaultChapterId, topic: 'Powers' }),
  ];
  return uploadFile(editor, buildCsv(rows));
}

it('lists unknown chapters and topics', async () => {
  const url = await uploadUnknownEntries();

  expect(await editor.call('POST', `${url}/dry-run`, editor.defaults)).toMatchObject({
    unknownChapters: [{ name: 'Surds', rowCount: 2 }],
    unknownTopics: [
      { name: 'Roots', chapterName: 'Surds', rowCount: 2 },
      { name: 'Powers', chapterId: editor.defaults.defaultChapterId, rowCount: 1 },
    ],
  });
});

it('creates unknown chapters and topics on request', async () => {
  const url = await uploadUnknownEntries();

  expect(
    await editor.call('POST', `${url}/catalog-entries`, { ...editor.defaults, subjectId: 'maths' }),
  ).toMatchObject({
    errorCount: 0,
    createdCount: 3,
  });
});

it('runs for a request without a body', async () => {
  const url = await uploadFile(editor, buildCsv([buildRow()]));

  expect((await editor.call('POST', `${url}/dry-run`)).rowCount).toBe(1);
});
