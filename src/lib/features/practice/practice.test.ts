import { act, screen } from 'expo-router/testing-library';
import {
  answerQuestions,
  getServerAttempt,
  launchMock,
  submitTest,
} from '@/dev/testing/player-steps';
import { launchApp, press, pressAndroidBack, typeText } from '@/dev/testing/test-app';
import { getChapterIcon } from './catalog-icons';
import { formatLevelAccuracy } from './chapter-progress';

const EASY_CHIP = 'Percentage, Easy, 64%';

test('a level chip starts a set of its chapter and level', async () => {
  const app = await launchApp('/practice');
  await press('Maths, 2 of 2 started');
  await press(EASY_CHIP);

  expect(await screen.findByText('Stem 1')).toBeOnTheScreen();
  expect(getServerAttempt(app)).toMatchObject({
    kind: 'practice',
    refId: 'percentage',
    level: 'easy',
  });
});

test('the search on the subjects screen finds a chapter of any subject', async () => {
  await launchApp('/practice');
  await typeText('Search all chapters', 'gram');
  expect(screen.getByRole('heading', { name: 'Grammar' })).toBeOnTheScreen();
  expect(screen.queryByText('Percentage')).toBeNull();
});

test('Android Back clears the search before it leaves the tab', async () => {
  await launchApp('/practice');
  await typeText('Search all chapters', 'gram');
  await pressAndroidBack();
  expect(screen.getByText('For your exams')).toBeOnTheScreen();
});

test('a search without a match offers to show every chapter', async () => {
  await launchApp('/practice/maths');
  await typeText('Search chapters', 'zzz');
  await press('Show everything');
  expect(screen.getByText('Time and work')).toBeOnTheScreen();
});

test('a locked level states the missing answers and accuracy', async () => {
  await launchApp('/practice/maths');
  await press('Percentage, Medium, Locked');

  expect(screen.getByText('Answer 6 more questions. Skips do not count.')).toBeOnTheScreen();
  expect(screen.getByText('3 correct answers in a row take you to 70%.')).toBeOnTheScreen();
});

test('a later locked level leads to the level in progress', async () => {
  const app = await launchApp('/practice/maths');
  await press('Percentage, Advanced, Locked');
  expect(screen.getByText(/First unlock Medium in Percentage/)).toBeOnTheScreen();

  await press('Practise Easy level');
  expect(getServerAttempt(app).level).toBe('easy');
});

test('a started set resumes from its chip offline, after a restart', async () => {
  const app = await launchApp('/practice/maths');
  await press(EASY_CHIP);
  await answerQuestions('AB');
  act(() => app.device.setOnline(false));
  await app.restart('/practice/maths');

  await press('Percentage, Easy, Resume');
  expect(await screen.findByText('Stem 2')).toBeOnTheScreen();
});

test('the result of a set shows what the next level needs and starts another set', async () => {
  const app = await launchApp('/practice/maths');
  await press(EASY_CHIP);
  await submitTest();
  expect(await screen.findByText('6 more answers for Medium')).toBeOnTheScreen();

  await press('Practise Easy level');
  expect([...app.api.state.attempts.values()].map(({ state }) => state)).toEqual([
    'submitted',
    'in_progress',
  ]);
});

test('Retry mistakes starts a retry of the attempt', async () => {
  const app = await launchMock();
  await submitTest();
  await press('Retry mistakes');

  const [mock, retry] = app.api.state.attempts.values();
  expect(retry).toMatchObject({ kind: 'retry', refId: mock.id });
});

test('an accuracy just below 70% is not shown as 70%', () => {
  expect(formatLevelAccuracy({ accuracy: 69.57 })).toBe('69%');
});

test.each([
  ['gk', 'earth'],
  ['new-subject', 'book-open-variant'],
])('a new chapter of %s has the icon %s', (subjectId, expectedIcon) => {
  expect(getChapterIcon('new-chapter', subjectId)).toBe(expectedIcon);
});
