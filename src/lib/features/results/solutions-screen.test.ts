import { screen } from 'expo-router/testing-library';
import { launchMock, submitTest } from '@/dev/testing/player-steps';
import { press } from '@/dev/testing/test-app';

beforeEach(async () => {
  await launchMock();
  await submitTest();
  await press('Solutions');
});

test('the Wrong filter steps through the wrong answers only', async () => {
  await press('Wrong 2', 'radio');
  expect(screen.getByText('Solution 2')).toBeOnTheScreen();
  await press('Next');
  expect(screen.getByText('Solution 4')).toBeOnTheScreen();
});

test('the jump sheet opens any question', async () => {
  await press('1 of 24');
  await press('Q 15, Skipped');
  expect(screen.getByText('Solution 15')).toBeOnTheScreen();
});
