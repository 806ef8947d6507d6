import { screen } from 'expo-router/testing-library';
import { FULL_ANALYSIS } from '@/dev/fake-api/study-fixtures';
import { launchApp, press } from '@/dev/testing/test-app';

async function openAnalysis(values = {}) {
  const app = await launchApp('/');
  app.api.state.analysis = { ...FULL_ANALYSIS, ...values };
  await press('Analysis', 'tab');
  return app;
}

test('19 answers show the progress toward 20', async () => {
  await openAnalysis({ answeredCount: 19 });
  expect(await screen.findByText('19 of 20 answered')).toBeOnTheScreen();
});

test('20 answers show the accuracy and time of each subject', async () => {
  await openAnalysis({ answeredCount: 20 });
  expect(await screen.findByLabelText('Maths: 66%')).toBeOnTheScreen();
  expect(screen.getByLabelText('Maths: 0:48')).toBeOnTheScreen();
});

test('the chart has a summary for screen readers', async () => {
  await openAnalysis();
  expect(
    await screen.findByLabelText(/oldest first: 38%, 60%, 55%\. Best: 60%\.$/),
  ).toBeOnTheScreen();
});

test('pressing a point replaces the latest score with the score of that mock', async () => {
  await openAnalysis();
  expect(await screen.findByText('110 / 200')).toBeOnTheScreen();
  await press('Mock 1, 1 Jan, 38%', 'radio');
  expect(screen.getByText('76 / 200')).toBeOnTheScreen();
});

test('without a mock, the trend card leads to the mocks', async () => {
  await openAnalysis({ trend: [] });
  await press('Take a mock');
  expect(screen).toHavePathname('/mocks');
});

test('Practise starts a set on the weak topic', async () => {
  const app = await openAnalysis();
  await press('Practise Percentage change');
  expect(app.api.requests.find(({ route }) => route === 'POST /attempts').body).toMatchObject({
    kind: 'practice',
    refId: 'percentage',
    topicId: 'percentage-change',
  });
});

test('a single mock shows its score without a chart', async () => {
  await openAnalysis({ trend: FULL_ANALYSIS.trend.slice(0, 1) });
  expect(await screen.findByText('76 / 200')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Mocks on the chart')).toBeNull();
});
