import { range } from 'es-toolkit';
import { randomUUID } from 'node:crypto';
import { DAY_MS, MINUTE_MS } from '../../src/common/time.js';
import { deleteExpiredImports } from '../../src/question-import/uploads.repository.js';
import { createChapter } from '../support/factories.js';
import {
  buildCsv,
  buildRow,
  dryRunFile,
  importFile,
  sendFile,
  uploadFile,
  waitForImport,
} from '../support/spreadsheets.js';
import { useTestServer } from '../support/test-server.js';

const server = useTestServer();
let editor;
let chapter;
let defaults;

beforeEach(async () => {
  editor = await server.createUser({ isEditor: true });
  chapter = await createChapter(server, { easy: 1 });
  defaults = { defaultChapterId: chapter.id, defaultLevel: 'hard' };
});

function importRows(rows) {
  return importFile(editor, buildCsv(rows), defaults);
}

/** Returns the questions that the current editor wrote, in id order. */
function listImported() {
  return server.query(
    `select questions.id, status, level, version, group_id, topics.title ->> 'en' as topic, content
     from questions join topics on topics.id = topic_id join question_versions using (version)
     where question_id = questions.id and questions.updated_by = $1 order by questions.id`,
    [editor.userId],
  );
}

async function importPublishedRow(row) {
  await importRows([row]);
  await server.query(`update questions set status = 'published' where updated_by = $1`, [
    editor.userId,
  ]);
}

describe('uploading', () => {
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

    expect(await otherEditor.getError('POST', `${url}/commit`, defaults)).toBe('404 not_found');
  });

  it('expires an upload after a day', async () => {
    const url = await uploadFile(editor, buildCsv([buildRow()]));
    server.clock.advance(DAY_MS);

    expect(await editor.getError('GET', url)).toBe('404 not_found');
    await deleteExpiredImports(server.database, server.clock.now());
    expect(await server.query('select from question_import_chunks')).toEqual([]);
  });
});

describe('the dry run', () => {
  it('counts the questions and writes none', async () => {
    const report = await dryRunFile(editor, buildCsv([buildRow(), buildRow()]), defaults);

    expect(report).toMatchObject({ rowCount: 2, createdCount: 2, errorCount: 0 });
    expect(await listImported()).toEqual([]);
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
      defaults,
    );

    expect([report.errorCount, report.errors.length]).toEqual([600, 500]);
    expect(report.errors[0]).toEqual({ code: 'numeric_key', row: 2, column: 'answer', value: '2' });
  });

  it('lists unknown chapters and topics, and creates them on request', async () => {
    const rows = [
      buildRow({ chapter: 'Surds', topic: 'Roots' }),
      buildRow({ chapter: ' surds', topic: 'ROOTS' }),
      buildRow({ chapter: chapter.id, topic: 'Powers' }),
    ];
    const url = await uploadFile(editor, buildCsv(rows));

    expect(await editor.call('POST', `${url}/dry-run`, defaults)).toMatchObject({
      unknownChapters: [{ name: 'Surds', rowCount: 2 }],
      unknownTopics: [
        { name: 'Roots', chapterName: 'Surds', rowCount: 2 },
        { name: 'Powers', chapterId: chapter.id, rowCount: 1 },
      ],
    });
    expect(
      await editor.call('POST', `${url}/catalog-entries`, { ...defaults, subjectId: 'maths' }),
    ).toMatchObject({
      errorCount: 0,
      createdCount: 3,
    });
  });
});

describe('the commit', () => {
  it('creates drafts with the default level, in a topic named after the default chapter', async () => {
    await importRows([buildRow(), buildRow({ level: 'Easy', topic: 'topic 0' })]);

    expect(await listImported()).toMatchObject([
      { status: 'draft', level: 'hard', topic: 'Chapter' },
      { status: 'draft', level: 'easy', topic: 'Topic 0' },
    ]);
  });

  it('writes nothing when one row has an error', async () => {
    const report = await importRows([buildRow(), buildRow({ option_c_en: '' })]);

    expect(report).toMatchObject({
      state: 'rejected',
      errors: [{ code: 'missing_option', row: 3 }],
    });
    expect(await listImported()).toEqual([]);
  });

  it('reports progress while its rows are still invisible', async () => {
    const externalId = randomUUID();
    await importRows([buildRow({ external_id: externalId })]);
    const rows = [...range(250).map(() => buildRow()), buildRow({ external_id: externalId })];
    const url = await uploadFile(editor, buildCsv(rows));

    // The lock on the last row's question holds the import between its two batches.
    await server.database.transaction(async (transaction) => {
      await transaction.execute(
        `select from questions where external_id = '${externalId}' for update`,
      );
      await editor.call('POST', `${url}/commit`, defaults);
      await expect
        .poll(() => editor.get(url), { timeout: 30_000 })
        .toMatchObject({ state: 'running', processedRowCount: 250, rowCount: 251 });
      expect(await listImported()).toHaveLength(1);
    });

    expect(await waitForImport(editor, url)).toMatchObject({
      state: 'completed',
      processedRowCount: 251,
    });
  });

  it('runs once when it is requested twice', async () => {
    const url = await uploadFile(editor, buildCsv([buildRow()]));
    await Promise.all(range(2).map(() => editor.call('POST', `${url}/commit`, defaults)));
    await waitForImport(editor, url);

    expect(await editor.call('POST', `${url}/commit`, defaults)).toMatchObject({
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
    await editor.call('POST', `${url}/commit`, defaults);
    expect((await waitForImport(editor, url)).state).toBe('completed');
  });
});

describe('importing again', () => {
  it('creates no duplicate without external ids', async () => {
    const rows = [
      buildRow(),
      buildRow({ passage_en: 'A passage.' }),
      buildRow({ passage_en: 'A passage.' }),
    ];
    await importRows(rows);

    expect(await importRows(rows)).toMatchObject({
      createdCount: 0,
      updatedCount: 0,
      unchangedCount: 3,
    });
  });

  it('creates no duplicate when external ids are added later', async () => {
    const row = buildRow();
    await importRows([row]);

    expect(await importRows([{ ...row, external_id: randomUUID() }])).toMatchObject({
      createdCount: 0,
      updatedCount: 1,
    });
  });

  it('updates the question that has the external id', async () => {
    const row = buildRow({ external_id: randomUUID() });
    await importRows([row]);
    await importRows([{ ...row, question_en: 'Reworded?' }]);

    expect(await listImported()).toMatchObject([
      { version: 2, content: { stem: { en: 'Reworded?' } } },
    ]);
  });

  it('takes 4071.0 as the external id 4071', async () => {
    await importRows([buildRow({ external_id: '4071' })]);

    expect(await importRows([buildRow({ external_id: '4071.0' })])).toMatchObject({
      updatedCount: 1,
    });
  });

  it('does not undo a correction with an old file', async () => {
    const row = buildRow();
    await importRows([row]);
    await importRows([{ ...row, answer: 'D' }]);

    expect((await importRows([row])).warnings).toEqual([{ code: 'stored_version_kept', row: 2 }]);
    expect(await listImported()).toMatchObject([{ content: { correctIndex: 3 } }]);
  });

  it('skips a repeated row', async () => {
    const row = buildRow();

    expect(await importRows([row, row])).toMatchObject({
      createdCount: 1,
      warnings: [{ code: 'duplicate_row', row: 3 }],
    });
  });

  it('refuses a repeated row with another answer', async () => {
    const row = buildRow();

    expect((await importRows([row, { ...row, answer: 'A' }])).errors).toMatchObject([
      { code: 'conflicting_row', row: 3 },
    ]);
  });

  it('refuses an external id that two rows have', async () => {
    const report = await importRows([
      buildRow({ external_id: 'twice' }),
      buildRow({ external_id: 'twice' }),
    ]);

    expect(report.errors).toEqual([
      { code: 'duplicate_external_id', row: 3, column: 'external_id', value: 'twice' },
    ]);
  });

  it('refuses an update that would drop a language the file has no columns for', async () => {
    const row = buildRow({ external_id: randomUUID() });
    const hindi = {
      question_hi: 'कौन?',
      option_a_hi: '1',
      option_b_hi: '2',
      option_c_hi: '3',
      option_d_hi: '4',
    };
    await importRows([{ ...row, ...hindi }]);

    expect((await importRows([row])).errors).toEqual([
      { code: 'would_lose_text', row: 2, column: 'question_hi' },
    ]);
  });
});

describe('a published question', () => {
  it('stays published when it is updated, and the report says so', async () => {
    const row = buildRow({ external_id: randomUUID() });
    await importPublishedRow(row);

    const report = await importRows([{ ...row, answer: 'C', status: 'draft' }]);

    expect(report).toMatchObject({
      updatedPublishedCount: 1,
      warnings: [{ code: 'status_ignored' }],
    });
    expect(await listImported()).toMatchObject([
      { status: 'published', content: { correctIndex: 2 } },
    ]);
  });

  it('cannot be made incomplete', async () => {
    const row = buildRow({ external_id: randomUUID() });
    await importPublishedRow(row);

    expect((await importRows([{ ...row, solution_en: '' }])).errors).toEqual([
      { code: 'published_incomplete', row: 2, column: 'solution_en' },
    ]);
  });

  it('is not changed by a row without an external id', async () => {
    const row = buildRow();
    await importPublishedRow(row);

    expect(await importRows([{ ...row, answer: 'C' }])).toMatchObject({
      unchangedCount: 1,
      warnings: [{ code: 'stored_version_kept' }],
    });
  });
});

describe('groups', () => {
  it('keeps apart the groups of two files that use one label', async () => {
    const label = randomUUID();
    await importRows([buildRow({ group: label, passage_en: 'First.' })]);
    server.clock.advance(MINUTE_MS);
    await importRows([buildRow({ group: label, passage_en: 'Second.' })]);

    const [first, second] = await listImported();
    expect([first.content.stimulus.passage.en, second.content.stimulus.passage.en]).toEqual([
      'First.',
      'Second.',
    ]);
    expect(first.group_id).not.toBe(second.group_id);
  });

  it('refuses a changed passage when part of the group is not in the file', async () => {
    const group = randomUUID();
    const rows = range(2).map(() =>
      buildRow({ external_id: randomUUID(), group, passage_en: 'Old.' }),
    );
    await importRows(rows);

    expect((await importRows([{ ...rows[0], passage_en: 'New.' }])).errors).toMatchObject([
      { code: 'group_incomplete' },
    ]);
  });
});
