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

test('the name of the chosen option states whether it was correct', async () => {
  expect(screen.getByLabelText(/^A\. .*, Your answer, Correct$/)).toBeOnTheScreen();
  await press('Next');
  expect(screen.getByLabelText(/^B\. .*, Your answer, Wrong$/)).toBeOnTheScreen();
});

test('the jump sheet marks the current question for screen readers', async () => {
  await press('1 of 24');
  expect(screen.getByRole('button', { name: 'Q 1, Correct' })).toBeSelected();
});
