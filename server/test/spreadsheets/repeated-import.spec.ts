import { range } from 'es-toolkit';
import { randomUUID } from 'node:crypto';
import { MINUTE_MS } from '../../src/common/time.js';
import { useImportingEditor } from '../support/importing-editor.js';
import { buildRow } from '../support/spreadsheets.js';
import { useTestServer } from '../support/test-server.js';

const server = useTestServer();
const editor = useImportingEditor(server);

async function importPublishedRow(row) {
  await editor.importRows([row]);
  await server.query(`update questions set status = 'published' where updated_by = $1`, [
    editor.userId,
  ]);
}

describe('importing again', () => {
  it('creates no duplicate without external ids', async () => {
    const rows = [
      buildRow(),
      buildRow({ passage_en: 'A passage.' }),
      buildRow({ passage_en: 'A passage.' }),
    ];
    await editor.importRows(rows);

    expect(await editor.importRows(rows)).toMatchObject({
      createdCount: 0,
      updatedCount: 0,
      unchangedCount: 3,
    });
  });

  it('creates no duplicate when external ids are added later', async () => {
    const row = buildRow();
    await editor.importRows([row]);

    expect(await editor.importRows([{ ...row, external_id: randomUUID() }])).toMatchObject({
      createdCount: 0,
      updatedCount: 1,
    });
  });

  it('stores an external id that is added later', async () => {
    const [row, externalId] = [buildRow(), randomUUID()];
    await editor.importRows([row]);
    await editor.importRows([{ ...row, external_id: externalId }]);

    expect((await editor.get(`/editor/questions/count?search=${externalId}`)).matchCount).toBe(1);
  });

  it('updates the question that has the external id', async () => {
    const row = buildRow({ external_id: randomUUID() });
    await editor.importRows([row]);
    await editor.importRows([{ ...row, question_en: 'Reworded?' }]);

    expect(await editor.listImported()).toMatchObject([
      { version: 2, content: { stem: { en: 'Reworded?' } } },
    ]);
  });

  it('takes 4071.0 as the external id 4071', async () => {
    await editor.importRows([buildRow({ external_id: '4071' })]);

    expect(await editor.importRows([buildRow({ external_id: '4071.0' })])).toMatchObject({
      updatedCount: 1,
    });
  });

  it('does not undo a correction with an old file', async () => {
    const row = buildRow();
    await editor.importRows([row]);
    await editor.importRows([{ ...row, answer: 'D' }]);

    expect((await editor.importRows([row])).warnings).toEqual([
      { code: 'stored_version_kept', row: 2 },
    ]);
    expect(await editor.listImported()).toMatchObject([{ content: { correctIndex: 3 } }]);
  });

  it('skips a repeated row', async () => {
    const row = buildRow();

    expect(await editor.importRows([row, row])).toMatchObject({
      createdCount: 1,
      warnings: [{ code: 'duplicate_row', row: 3 }],
    });
  });

  it('refuses a repeated row with another answer', async () => {
    const row = buildRow();

    expect((await editor.importRows([row, { ...row, answer: 'A' }])).errors).toMatchObject([
      { code: 'conflicting_row', row: 3 },
    ]);
  });

  it('refuses an external id that two rows have', async () => {
    const report = await editor.importRows([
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
    await editor.importRows([{ ...row, ...hindi }]);

    expect((await editor.importRows([row])).errors).toEqual([
      { code: 'would_lose_text', row: 2, column: 'question_hi' },
    ]);
  });
});

describe('a published question', () => {
  it('stays published when it is updated, and the report says so', async () => {
    const row = buildRow({ external_id: randomUUID() });
    await importPublishedRow(row);

    const report = await editor.importRows([{ ...row, answer: 'C', status: 'draft' }]);

    expect(report).toMatchObject({
      updatedPublishedCount: 1,
      warnings: [{ code: 'status_ignored' }],
    });
    expect(await editor.listImported()).toMatchObject([
      { status: 'published', content: { correctIndex: 2 } },
    ]);
  });

  it('cannot be made incomplete', async () => {
    const row = buildRow({ external_id: randomUUID() });
    await importPublishedRow(row);

    expect((await editor.importRows([{ ...row, solution_en: '' }])).errors).toEqual([
      { code: 'published_incomplete', row: 2, column: 'solution_en' },
    ]);
  });

  it('is not changed by a row without an external id', async () => {
    const row = buildRow();
    await importPublishedRow(row);

    expect(await editor.importRows([{ ...row, answer: 'C' }])).toMatchObject({
      unchangedCount: 1,
      warnings: [{ code: 'stored_version_kept' }],
    });
  });
});

describe('groups', () => {
  it('keeps apart the groups of two files that use one label', async () => {
    const label = randomUUID();
    await editor.importRows([buildRow({ group: label, passage_en: 'First.' })]);
    server.clock.advance(MINUTE_MS);
    await editor.importRows([buildRow({ group: label, passage_en: 'Second.' })]);

    const [first, second] = await editor.listImported();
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
    await editor.importRows(rows);

    expect((await editor.importRows([{ ...rows[0], passage_en: 'New.' }])).errors).toMatchObject([
      { code: 'group_incomplete' },
    ]);
  });
});
