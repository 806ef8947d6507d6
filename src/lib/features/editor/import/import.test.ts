import { screen } from 'expo-router/testing-library';
import { FakeApiError } from '@/dev/fake-api/fake-api-types';
import { VALID_REPORT } from '@/dev/fake-api/routes/import-routes';
import { advanceTime, launchApp, press } from '@/dev/testing/test-app';

const NUMERIC_KEY = { code: 'numeric_key', row: 7, column: 'Ans', value: '2' };

async function pickFile(report = {}, content = new Blob(['question'])) {
  const app = await launchApp('/editor/import', { isEditor: true });
  app.api.state.importReport = { ...VALID_REPORT, ...report };
  app.device.files.pickedFile = { name: 'bank.csv', content };
  await press('Choose a file to import');
  return app;
}

function getRequestBodies(app, route) {
  return app.api.requests.filter((request) => request.route === route).map(({ body }) => body);
}

async function setProgress(app, importProgress) {
  app.api.state.importProgress = importProgress;
  await advanceTime(600);
}

test('a cancelled picker uploads nothing', async () => {
  const app = await launchApp('/editor/import', { isEditor: true });
  await press('Choose a file to import');
  expect(getRequestBodies(app, 'POST /editor/imports')).toEqual([]);
});

test('a file over 50 MB is refused before the upload', async () => {
  const app = await pickFile({}, { size: 52_428_801 });
  expect(screen.getByText(/^The file is over 50 MB/)).toBeOnTheScreen();
  expect(getRequestBodies(app, 'POST /editor/imports')).toEqual([]);
});

test('a picker failure is explained', async () => {
  const app = await launchApp('/editor/import', { isEditor: true });
  app.device.files.error = new Error('The document provider is unavailable.');
  await press('Choose a file to import');
  expect(screen.getByText(/^The file could not be opened/)).toBeOnTheScreen();
});

test('an error names its row, column and value, and blocks the commit', async () => {
  await pickFile({ errorCount: 1, errors: [NUMERIC_KEY] });
  expect(await screen.findByText('Row 7 · Column “Ans”')).toBeOnTheScreen();
  expect(screen.getByText('In the file: 2')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Import/ })).toBeNull();
});

test('errors beyond the listed ones are counted', async () => {
  await pickFile({ errorCount: 1200, errors: [NUMERIC_KEY] });
  expect(await screen.findByText(/^And 1,199 more/)).toBeOnTheScreen();
});

test('the default level is sent with the commit', async () => {
  const app = await pickFile({
    needsDefaultLevel: true,
    errorCount: 1,
    errors: [{ code: 'missing_level' }],
  });
  await press('Level: Choose');
  app.api.state.importReport = VALID_REPORT;
  await press('Hard', 'radio');
  await press('Import 2,000 questions');
  expect(getRequestBodies(app, 'POST /editor/imports/:id/commit')).toEqual([
    { defaultLevel: 'hard' },
  ]);
});

test('a change to published questions waits for a confirmation', async () => {
  const app = await pickFile({ createdCount: 0, updatedCount: 3, updatedPublishedCount: 2 });
  await press('Import 3 questions');
  expect(screen.getByText(/^This file changes 2 published questions/)).toBeOnTheScreen();
  expect(getRequestBodies(app, 'POST /editor/imports/:id/commit')).toEqual([]);
  await press('Import');
  expect(getRequestBodies(app, 'POST /editor/imports/:id/commit')).toEqual([{}]);
});

test('the commit shows its progress and then offers the drafts', async () => {
  const app = await pickFile();
  await press('Import 2,000 questions');
  expect(screen.getByText('Reading the file…')).toBeOnTheScreen();
  await setProgress(app, { state: 'running', rowCount: 2000, processedRowCount: 500 });
  expect(screen.getByText('500 of 2,000 rows')).toBeOnTheScreen();
  await setProgress(app, { state: 'completed', report: VALID_REPORT });
  expect(screen.getByRole('button', { name: 'Review the drafts' })).toBeOnTheScreen();
});

test('a commit whose response is lost is still followed', async () => {
  const app = await pickFile();
  await screen.findByText('Import 2,000 questions');
  app.api.failure = 'lostResponse';
  await press('Import 2,000 questions');
  app.api.failure = null;
  await press('Try again');
  expect(screen.getByText('Reading the file…')).toBeOnTheScreen();
});

test('the progress dialog can be closed once the connection is lost', async () => {
  const app = await pickFile();
  await press('Import 2,000 questions');
  app.api.failure = 'unreachable';
  await advanceTime(600);
  await press('Close');
  expect(screen).toHavePathname('/editor/import');
});

test('a failed commit can be repeated', async () => {
  const app = await pickFile();
  await press('Import 2,000 questions');
  await setProgress(app, { state: 'failed' });
  expect(screen.getByText(/nothing was saved/)).toBeOnTheScreen();
  await press('Import 2,000 questions');
  expect(getRequestBodies(app, 'POST /editor/imports/:id/commit')).toHaveLength(2);
});

test('the template is passed to the file service', async () => {
  const app = await launchApp('/editor/import', { isEditor: true });
  await press('CSV');
  expect(app.device.files.sharedFiles).toMatchObject([
    { name: 'kasauti-template.csv', mimeType: 'text/csv' },
  ]);
});

test('a download that cannot be saved is explained', async () => {
  const app = await launchApp('/editor/import', { isEditor: true });
  app.device.files.error = new Error('ENOSPC');
  await press('Excel');
  expect(screen.getByText(/^The file could not be saved/)).toBeOnTheScreen();
});

test('an export over the row limit asks for a narrower filter', async () => {
  const app = await launchApp('/editor/export', { isEditor: true });
  await screen.findByText('Excel');
  app.api.failure = new FakeApiError(413, 'payload_too_large');
  await press('Excel');
  expect(screen.getByText(/^A file holds up to 20,000 questions/)).toBeOnTheScreen();
});
