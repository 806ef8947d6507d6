import { screen } from 'expo-router/testing-library';
import { changeFakeQuestion } from '@/dev/fake-api/routes/editor-question-routes';
import { advanceTime, launchApp, press, typeText } from '@/dev/testing/test-app';

const EDITOR = { isEditor: true };

test('the route parameters set the filter', async () => {
  await launchApp('/editor/questions?status=published&chapterId=percentage', EDITOR);
  expect(await screen.findByText('2 questions')).toBeOnTheScreen();
  expect(screen.queryByText('Stem 3')).toBeNull();
});

test('a search in Hindi finds the question', async () => {
  await launchApp('/editor/questions', EDITOR);
  await typeText('Search in Hindi or English', 'कथन 17');
  await advanceTime(300);
  expect(await screen.findByText('Stem 17')).toBeOnTheScreen();
  expect(screen.getByText('1 question')).toBeOnTheScreen();
});

test('an empty result offers to clear the filters', async () => {
  await launchApp('/editor/questions', EDITOR);
  await press('Level');
  await press('Hard', 'radio');
  await press('Clear search and filters');
  expect(await screen.findByText('24 questions')).toBeOnTheScreen();
});

test('the next page is appended', async () => {
  await launchApp('/editor/questions', EDITOR);
  await press('Load more');
  expect(await screen.findByText('Stem 6')).toBeOnTheScreen();
  expect(screen.getByText('Stem 1')).toBeOnTheScreen();
});

test('a bulk change applies to the ticked questions only', async () => {
  await launchApp('/editor/questions?status=published', EDITOR);
  await press('Select');
  await press(/Stem 2/, 'checkbox');
  await press('Withdraw');
  await press('Withdraw');
  expect(await screen.findByText('1 question withdrawn.')).toBeOnTheScreen();
  expect(screen.getByText('Stem 1')).toBeOnTheScreen();
  expect(screen.queryByText('Stem 2')).toBeNull();
});

test('Select all publishes the unloaded pages too, and counts the incomplete questions', async () => {
  const app = await launchApp('/editor/questions?status=draft', EDITOR);
  changeFakeQuestion(app.api.state, 'q9', { solution: { en: '' } });
  await press('Select');
  await press('Select all');
  await press('Publish');
  expect(screen.getByText('Publish 22 questions?')).toBeOnTheScreen();
  await press('Publish');
  expect(
    await screen.findByText('21 questions published. 1 is incomplete and was not published.'),
  ).toBeOnTheScreen();
});

test('a filter change empties the selection', async () => {
  await launchApp('/editor/questions', EDITOR);
  await press('Select');
  await press('Select all');
  await press('Status');
  await press('Published', 'radio');
  expect(screen.getByText('0 selected')).toBeOnTheScreen();
});
