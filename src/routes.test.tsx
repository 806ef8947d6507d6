import { screen } from 'expo-router/testing-library';
import { launchMock, submitTest } from '@/dev/testing/player-steps';
import { launchApp, press } from '@/dev/testing/test-app';

// This file runs under both the Android and the iOS preset.

test.each([
  ['/', 'Sit the exam before the exam.'],
  ['/mocks', 'Sit the exam before the exam.'],
  ['/sign-in', 'What is your email?'],
  ['/sources', 'Staff Selection Commission · ssc.gov.in'],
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
  ['/settings', 'Free plan'],
  ['/settings/exams', 'Staff Selection Commission'],
  ['/settings/about', 'They are not previous-year papers.'],
  ['/settings/data', 'Stored on our server'],
  ['/settings/licenses', 'OFL-1.1'],
  ['/settings/licenses/Hind', 'Open website'],
  ['/settings/delete-account', 'What is erased'],
  ['/practice', 'For your exams'],
  ['/practice/maths', 'Time and work'],
  ['/practice/unknown', 'This is no longer available.'],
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
