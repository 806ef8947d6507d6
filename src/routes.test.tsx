import { screen } from 'expo-router/testing-library';
import { launchMock, submitTest } from '@/dev/testing/player-steps';
import { launchApp, press } from '@/dev/testing/test-app';

// This file runs under both the Android and the iOS preset.

test.each([
  ['/', 'Sit the exam before the exam.'],
  ['/mocks', 'Sit the exam before the exam.'],
  ['/sign-in', 'What is your email?'],
  ['/sources', 'Staff Selection Commission'],
  ['/unknown', 'This page does not exist'],
])('signed out, %s shows "%s"', async (url, text) => {
  await launchApp(url, null);
  expect(await screen.findByText(text)).toBeOnTheScreen();
});

test.each([
  ['/', 'Free mocks'],
  ['/mocks', '24 questions · 60 min'],
  ['/mock/ssc-cgl-mock-1', 'Before you start'],
  ['/live', 'No live exam is scheduled'],
  ['/live/unknown', 'This is no longer available.'],
  ['/paywall', 'Unlimited mocks and live exams'],
  ['/reports', 'No reports yet'],
  ['/settings', 'Free plan'],
  ['/settings/exams', 'Staff Selection Commission'],
  ['/settings/about', 'They are not previous-year papers.'],
  ['/settings/data', 'Stored on our server'],
  ['/settings/licenses', 'OFL-1.1'],
  ['/settings/licenses/Hind', 'Open website'],
  ['/settings/delete-account', 'What is erased'],
  ['/practice', 'For your exams'],
  ['/practice/maths', 'Time and work'],
  ['/practice/unknown', 'This subject is not available'],
  ['/analysis', 'Find your weak topics'],
  ['/bookmarks', 'No bookmarks yet'],
  ['/history', 'No results yet'],
  ['/attempt/unknown', 'This is no longer available.'],
])('signed in, %s shows "%s"', async (url, text) => {
  await launchApp(url);
  expect(await screen.findByText(text)).toBeOnTheScreen();
});

test('a user without target exams is sent to Onboarding', async () => {
  await launchApp('/', { targetExamIds: [] });
  expect(await screen.findByText('Set up your preparation')).toBeOnTheScreen();
});

test('a mock leads from the player through the result to the solutions', async () => {
  await launchMock();
  await submitTest();
  await press('Solutions');
  expect(await screen.findByText('Solution 1')).toBeOnTheScreen();
});

test.each([
  ['/editor', 'Question bank'],
  ['/editor/questions', 'Stem 1'],
  ['/editor/questions/new', 'Save draft'],
  ['/editor/questions/q1', 'Version 1 · q1'],
  ['/editor/reports', 'All reports are cleared'],
  ['/editor/reports/q1', 'How takers answered'],
  ['/editor/reports/q1/fix', 'Option A'],
  ['/editor/import', 'Import from Excel or CSV'],
  ['/editor/import/import-1?fileName=bank.csv', '2,000 rows · No errors'],
  ['/editor/import/unknown', 'This upload has expired'],
  ['/editor/export', 'Subject'],
  ['/editor/catalog', 'Add a chapter'],
  ['/editor/catalog/percentage', 'Add a topic'],
  ['/editor/catalog/unknown', 'This is no longer available.'],
  ['/editor/patterns', '2026 · 1 question · 60 min'],
  ['/editor/patterns/ssc-cgl', 'Year and source'],
  ['/editor/mocks', 'Published'],
  ['/editor/mocks/new', 'For a live exam'],
  ['/editor/mocks/ssc-cgl-mock-1', 'What is 20% of 50?'],
  ['/editor/mocks/ssc-cgl-mock-1/details', 'Open to free users'],
  ['/editor/mocks/ssc-cgl-mock-1/replace?sectionId=quant', 'What is 20% of 50?'],
  ['/editor/live', '5 Jan 2030, 7:00 pm – 8:00 pm IST'],
  ['/editor/live/new?mockId=ssc-cgl-mock-1', 'Start time (IST)'],
  ['/editor/live/live-1', 'End time (IST)'],
])('as an editor, %s shows "%s"', async (url, text) => {
  await launchApp(url, { isEditor: true });
  expect(await screen.findByText(text)).toBeOnTheScreen();
});

test('an aspirant who opens an editor link is sent to Home', async () => {
  await launchApp('/editor/mocks');
  expect(await screen.findByText('Free mocks')).toBeOnTheScreen();
});
