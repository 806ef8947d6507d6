import { screen } from 'expo-router/testing-library';
import { getFakeQuestion } from '@/dev/fake-api/routes/editor-question-routes';
import { createFakeReport } from '@/dev/fake-api/routes/report-routes';
import { advanceTime, launchApp, press, typeText, type TestApp } from '@/dev/testing/test-app';

let app: TestApp;

beforeEach(async () => {
  app = await launchApp('/editor', { isEditor: true });
  createFakeReport(app.api.state, { questionId: 'q1', reason: 'wrong_answer', note: 'It is B' });
  await press(/Questions that users flagged/);
  await press(/Stem 1/);
});

test('the review shows the note and the answer split', async () => {
  expect(await screen.findByText('It is B')).toBeOnTheScreen();
  expect(screen.getByLabelText('A (key): 15%')).toBeOnTheScreen();
  expect(screen.getByLabelText('Option B: 70%')).toBeOnTheScreen();
});

test('a fix saves the question, accepts the report and clears the queue', async () => {
  await press('Fix');
  await press('Option B: Correct', 'radio');
  await typeText('Reply to the reporters (optional)', 'Corrected to B.');
  await press('Save and accept');
  expect(await screen.findByText('All reports are cleared')).toBeOnTheScreen();
  expect(getFakeQuestion(app.api.state, 'q1').correctIndex).toBe(1);
  expect(app.api.state.reports).toMatchObject([
    { status: 'accepted', editorNote: 'Corrected to B.' },
  ]);
});

test('a fix can still be saved after another editor resolved the reports', async () => {
  await press('Fix');
  await press('Option B: Correct', 'radio');
  app.api.state.reports.length = 0;
  await press('Save and accept');
  expect(getFakeQuestion(app.api.state, 'q1').correctIndex).toBe(1);
});

test('a withdrawal accepts the report', async () => {
  await press('Withdraw');
  await press('Accept and withdraw');
  expect(await screen.findByText('Question withdrawn, and 1 report accepted.')).toBeOnTheScreen();
  expect(getFakeQuestion(app.api.state, 'q1').status).toBe('withdrawn');
});

test('a rejection needs a reply', async () => {
  await press('Reject');
  await press('Reject and reply');
  expect(screen.getByText('Say why the question stands.')).toBeOnTheScreen();
  await typeText('Reply', 'A is right.');
  await press('Reject and reply');
  expect(app.api.state.reports).toMatchObject([{ status: 'rejected', editorNote: 'A is right.' }]);
});

test('a resolved question leaves the queue before the queue is refetched', async () => {
  await press('Withdraw');
  app.api.latencyMs = 5000;
  await press('Accept and withdraw');
  await advanceTime(5000);
  expect(screen.getByText('All reports are cleared')).toBeOnTheScreen();
});
