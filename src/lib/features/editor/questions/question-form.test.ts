import { screen } from 'expo-router/testing-library';
import { changeFakeQuestion, getFakeQuestion } from '@/dev/fake-api/routes/editor-question-routes';
import { advanceTime, launchApp, press, typeText } from '@/dev/testing/test-app';

const EDITOR = { isEditor: true };

async function launchDraft() {
  const app = await launchApp('/editor/questions', EDITOR);
  await press(/Stem 3/);
  return app;
}

async function choose(label: string, choice: string) {
  await press(`${label}: Choose`);
  await press(choice, 'radio');
}

test('a new question is saved as a draft and opens for publishing', async () => {
  const app = await launchApp('/editor/questions/new', EDITOR);
  await choose('Subject', 'Maths');
  await choose('Chapter', 'Percentage');
  await typeText('Question, English', 'Typed before the language was chosen');
  await press('हिंदी', 'radio');
  await typeText('Question, हिंदी', 'नया प्रश्न');
  await press('Option C: Correct', 'radio');
  await press('Save draft');
  expect(await screen.findByRole('button', { name: 'Publish' })).toBeOnTheScreen();
  const question = [...app.api.state.questions.values()].at(-1);
  expect(question).toMatchObject({ sourceLang: 'hi', correctIndex: 2, status: 'draft' });
  expect(question?.stem).toEqual({ hi: 'नया प्रश्न' });
});

test('a new question needs a subject and a correct option', async () => {
  await launchApp('/editor/questions/new', EDITOR);
  await press('Save draft');
  expect(screen.getByText('Choose one.')).toBeOnTheScreen();
  expect(screen.getByText('Mark the correct option.')).toBeOnTheScreen();
});

test('the preview shows unsaved text', async () => {
  await launchDraft();
  await press('Add a passage');
  await typeText('Passage, English', 'Read this first.');
  await press('Preview');
  expect(screen.getByText('Read this first.')).toBeOnTheScreen();
});

test('a table cell typed in one language is saved in both', async () => {
  const app = await launchDraft();
  await press('Add a table');
  await press('Remove the last column');
  await typeText('Row 2, column 2', '450');
  await press('Save');
  expect(getFakeQuestion(app.api.state, 'q3').stimulus?.table?.[1]).toEqual([
    { hi: '', en: '' },
    { hi: '450', en: '450' },
  ]);
});

test('a conflict keeps the typed text, and Save mine overwrites', async () => {
  const app = await launchDraft();
  await typeText('Question, English', 'My stem');
  changeFakeQuestion(app.api.state, 'q3', { stem: { en: 'Their stem', hi: 'कथन' } });
  await press('Save');
  await press('Keep editing');
  expect(screen.getByDisplayValue('My stem')).toBeOnTheScreen();
  await press('See theirs');
  expect(screen.getByText('Their stem')).toBeOnTheScreen();
  await press('Close');
  await press('Save');
  expect(getFakeQuestion(app.api.state, 'q3').stem.en).toBe('Their stem');
  await press('Save mine');
  expect(getFakeQuestion(app.api.state, 'q3').stem.en).toBe('My stem');
});

test('a conflict is shown only once the new revision has arrived', async () => {
  const app = await launchDraft();
  await typeText('Question, English', 'My stem');
  changeFakeQuestion(app.api.state, 'q3', { level: 'hard' });
  app.api.latencyMs = 5000;
  await press('Save');
  await advanceTime(5000);
  expect(screen.queryByText('Save mine')).toBeNull();
  await advanceTime(5000);
  await press('Save mine');
  expect(getFakeQuestion(app.api.state, 'q3').stem.en).toBe('My stem');
});

test('saving, publishing and saving again causes no conflict', async () => {
  const app = await launchDraft();
  await typeText('Question, English', 'First edit');
  await press('Save');
  await press('Publish');
  await press('Publish');
  await typeText('Question, English', 'Second edit');
  await press('Save');
  expect(getFakeQuestion(app.api.state, 'q3')).toMatchObject({
    status: 'published',
    stem: { en: 'Second edit' },
  });
});

test('Publish marks the missing text of an incomplete question', async () => {
  await launchDraft();
  await typeText('Solution, English', '');
  await press('Save');
  await advanceTime();
  await press('Publish');
  expect(screen.getByText('Needed to publish.')).toBeOnTheScreen();
});

test('a failed save keeps the typed text', async () => {
  const app = await launchDraft();
  await typeText('Question, English', 'My stem');
  app.api.failure = 'unreachable';
  await press('Save');
  expect(screen.getByText(/could not be reached/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue('My stem')).toBeOnTheScreen();
});

test('leaving with changes asks first', async () => {
  await launchDraft();
  await typeText('Question, English', 'My stem');
  await press('Back');
  await press('Discard');
  expect(await screen.findByText('Stem 3')).toBeOnTheScreen();
});

test('a save whose response is lost is recognized, and is no conflict', async () => {
  const app = await launchDraft();
  await typeText('Question, English', 'My stem');
  app.api.failure = 'lostResponse';
  await press('Save');
  app.api.failure = null;
  await press('Try again');
  expect(screen.getByText('Your changes are saved.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Publish' })).toBeOnTheScreen();
});

test('text typed after a lost response is saved without a conflict', async () => {
  const app = await launchDraft();
  await typeText('Question, English', 'My stem');
  app.api.failure = 'lostResponse';
  await press('Save');
  app.api.failure = null;
  await typeText('Question, English', 'My longer stem');
  await press('Save');
  expect(getFakeQuestion(app.api.state, 'q3').stem.en).toBe('My longer stem');
});

test('text typed after a lost response survives the refetch', async () => {
  const app = await launchDraft();
  await typeText('Question, English', 'My stem');
  app.api.failure = 'lostResponse';
  await press('Save');
  app.api.failure = null;
  await typeText('Question, English', 'My longer stem');
  await press('Try again');
  expect(screen.getByDisplayValue('My longer stem')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Save' })).toBeOnTheScreen();
});

test('a status change does not conflict with unsaved text', async () => {
  const app = await launchDraft();
  await typeText('Question, English', 'My stem');
  await press('Withdraw');
  await press('Withdraw');
  await press('Save');
  expect(getFakeQuestion(app.api.state, 'q3')).toMatchObject({
    status: 'withdrawn',
    stem: { en: 'My stem' },
  });
});

test('removing a table row that has text asks first', async () => {
  await launchDraft();
  await press('Add a table');
  await typeText('Row 3, column 1', '450');
  await press('Remove the last row');
  await press('Keep editing');
  expect(screen.getByDisplayValue('450')).toBeOnTheScreen();
});

test('the next question starts in the same topic', async () => {
  await launchDraft();
  await press('New question in this topic');
  expect(screen.getByRole('button', { name: 'Topic: Percentage change' })).toBeOnTheScreen();
});

test("a new question starts in the list's chapter and its only topic", async () => {
  await launchApp('/editor/questions?chapterId=percentage', EDITOR);
  await press('New question');
  expect(screen.getByRole('button', { name: 'Subject: Maths' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Topic: Percentage change' })).toBeOnTheScreen();
});
