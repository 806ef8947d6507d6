import { act, screen } from 'expo-router/testing-library';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import {
  answerQuestions,
  chooseOption,
  getServerAttempt,
  launchMock,
} from '@/dev/testing/player-steps';
import { advanceTime, launchApp, press, pressAndroidBack } from '@/dev/testing/test-app';
import { api } from '@/src/lib/api/api';

/** A render gives a text element a new style array, which identifies those that `action` renders. */
async function listRerenderedTexts(action) {
  const previousStyles = new Set(screen.getAllByText(/./).map(({ props }) => props.style));
  await action();
  return screen
    .getAllByText(/./)
    .filter(({ props }) => !previousStyles.has(props.style))
    .map(({ props }) => props.children);
}

test('the palette shows all five states', async () => {
  await launchMock();
  await chooseOption('A');
  await press('Next');
  await press('Next');
  await press('Mark for review', 'checkbox');
  await press('Next');
  await chooseOption('B');
  await press('Mark for review', 'checkbox');

  await press('All questions');

  const labels = screen.getAllByLabelText(/^Q \d/).map((cell) => cell.props.accessibilityLabel);
  expect(labels).toEqual([
    'Q 1, Answered',
    'Q 2, Skipped',
    'Q 3, Marked',
    'Q 4, Answered, marked',
    'Q 5, Not visited',
    'Q 6, Not visited',
  ]);
});

test('Clear removes the chosen option', async () => {
  await launchMock();
  await chooseOption('A');
  await press('Clear');
  expect(screen.getByRole('radio', { name: 'A. Option 1' })).not.toBeChecked();
});

test('the language toggle changes only its question', async () => {
  await launchMock();
  await press('हिंदी', 'radio');
  expect(screen.getByText('कथन 1')).toBeOnTheScreen();

  await press('Next');
  expect(screen.getByText('Stem 2')).toBeOnTheScreen();
});

test('a Hindi-only question shows its tag to an English user', async () => {
  const app = await launchMock();
  await app.restart(`/attempt/${getServerAttempt(app).id}`, 46 * 60_000);

  expect(screen.getByText('कथन 19')).toBeOnTheScreen();
  expect(screen.getByText('Hindi only')).toBeOnTheScreen();
});

test('a locked section explains itself and stays closed', async () => {
  await launchMock();
  await press('Maths, locked', 'tab');
  expect(screen.getByText('That section opens after the ones before it.')).toBeOnTheScreen();
  expect(screen.getByText('Stem 1')).toBeOnTheScreen();
});

test('a swipe to the left shows the next question', async () => {
  await launchMock();
  act(() => fireGestureHandler(getByGestureTestId('swipe'), [{ translationX: -120 }]));
  expect(await screen.findByText('Stem 2')).toBeOnTheScreen();
});

test('Android Back closes the palette, and then asks before leaving', async () => {
  await launchMock();
  await press('All questions');

  await pressAndroidBack();
  expect(screen.getByText('Stem 1')).toBeOnTheScreen();

  await pressAndroidBack();
  expect(screen.getByText('Leave the test?')).toBeOnTheScreen();
});

test('an untimed attempt has no timer and ends with Submit', async () => {
  const app = await launchApp();
  const attempt = await act(() =>
    app.runtime.store
      .dispatch(api.endpoints.startAttempt.initiate({ kind: 'practice', refId: 'percentage' }))
      .unwrap(),
  );
  await app.restart(`/attempt/${attempt.id}`);
  await answerQuestions('ABCDAB');
  expect(screen.queryByRole('timer')).toBeNull();

  await press('Submit');
  await press('Submit');

  expect(await screen.findByLabelText('Score: 7 of 48')).toBeOnTheScreen();
});

test('a timer tick re-renders only the timer', async () => {
  await launchMock();
  expect(await listRerenderedTexts(() => advanceTime(1000))).toEqual(['14:59']);
});

test('a new selection re-renders only the stem and the two affected options', async () => {
  await launchMock();
  await chooseOption('A');
  const texts = await listRerenderedTexts(() => chooseOption('C'));
  expect(texts).toEqual(['Stem 1', 'A', 'Option 1', 'C', 'Option 3']);
});
