import { stringify } from 'csv-stringify/sync';
import { randomUUID } from 'node:crypto';
import { expect, vi } from 'vitest';

/** Returns the cells of a complete English question whose stem is unique. */
export function buildRow(cells = {}) {
  return {
    question_en: `Which option is right? ${randomUUID()}`,
    option_a_en: 'One',
    option_b_en: 'Two',
    option_c_en: 'Three',
    option_d_en: 'Four',
    answer: 'B',
    solution_en: 'The second one.',
    ...cells,
  };
}

/** Returns a CSV file with a column for each key of `rows`. */
export function buildCsv(rows) {
  const columns = [...new Set(rows.flatMap((row) => Object.keys(row)))];
  return Buffer.from(stringify(rows, { header: true, columns }));
}

export function sendFile(client, bytes) {
  const form = new FormData();
  form.set('file', new Blob([bytes]), 'questions');
  return client.send('POST', '/editor/imports', form);
}

/** Returns the URL of the new import. */
export async function uploadFile(editor, bytes) {
  const { status, body } = await sendFile(editor, bytes);
  expect(status).toBe(200);
  return `/editor/imports/${body.id}`;
}

export async function dryRunFile(editor, bytes, options = {}) {
  return editor.call('POST', `${await uploadFile(editor, bytes)}/dry-run`, options);
}

export function waitForImport(editor, url) {
  const getFinishedImport = async () => {
    const questionImport = await editor.get(url);
    return questionImport.state !== 'running' && questionImport;
  };
  return vi.waitUntil(getFinishedImport, { timeout: 150_000, interval: 20 });
}

/** Uploads and commits a file, and returns its report with the final `state`. */
export async function importFile(editor, bytes, options = {}) {
  const url = await uploadFile(editor, bytes);
  await editor.call('POST', `${url}/commit`, options);
  const { state, report } = await waitForImport(editor, url);
  return { state, ...report };
}

export async function downloadFile(editor, path) {
  const { status, rawBody } = await editor.send('GET', `/editor/exports/${path}`);
  expect(status).toBe(200);
  return rawBody;
}
