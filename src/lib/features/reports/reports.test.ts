import { screen } from 'expo-router/testing-library';
import { createFakeReport } from '@/dev/fake-api/routes/report-routes';
import { launchMock, submitTest } from '@/dev/testing/player-steps';
import { launchApp, press, pressAndroidBack, typeText, type TestApp } from '@/dev/testing/test-app';

describe('the Report sheet', () => {
  let app: TestApp;

  beforeEach(async () => {
    app = await launchMock();
    await submitTest();
    await press('Solutions');
    await press('Report this question');
  });

  test('a sent report is listed under My reports', async () => {
    await press('Translation error', 'radio');
    await typeText('Note (optional)', 'The Hindi says 20%');
    expect(screen.getByText('18 / 500')).toBeOnTheScreen();
    await press('Send report');
    await press('My reports');
    expect(await screen.findByText('The Hindi says 20%')).toBeOnTheScreen();
    expect(screen.getByText('Under review')).toBeOnTheScreen();
  });

  test('a report needs a reason', async () => {
    await press('Send report');
    expect(screen.getByText('Choose a reason.')).toBeOnTheScreen();
    expect(app.api.state.reports).toEqual([]);
  });

  test('a second report of the question is refused', async () => {
    createFakeReport(app.api.state, { questionId: 'q1', reason: 'other' });
    await press('Wrong answer', 'radio');
    await press('Send report');
    expect(screen.getByText('You have already reported this question.')).toBeOnTheScreen();
  });

  test('a failed request keeps the note for the retry', async () => {
    await press('Wrong answer', 'radio');
    await typeText('Note (optional)', 'It should be B');
    app.api.failure = 'unreachable';
    await press('Send report');
    expect(screen.getByText(/could not be reached/)).toBeOnTheScreen();
    app.api.failure = null;
    await press('Send report');
    expect(app.api.state.reports).toMatchObject([{ questionId: 'q1', note: 'It should be B' }]);
  });

  test('Android Back asks before it discards a note', async () => {
    await typeText('Note (optional)', 'It should be B');
    await pressAndroidBack();
    await press('Keep editing');
    expect(screen.getByDisplayValue('It should be B')).toBeOnTheScreen();
  });
});

test("My reports opens from Settings and shows the editor's reply", async () => {
  const app = await launchApp('/settings');
  const report = createFakeReport(app.api.state, { questionId: 'q1', reason: 'wrong_answer' });
  Object.assign(report, { status: 'rejected', editorNote: 'A is right.' });
  await press(/My reports/);
  expect(await screen.findByText('Rejected')).toBeOnTheScreen();
  expect(screen.getByText('A is right.')).toBeOnTheScreen();
});
