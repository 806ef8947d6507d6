import { MOCK_ID } from '../fake-api/fixtures';
import { launchApp, press, type TestApp } from './test-app';

export async function startMock() {
  await press('Start');
  await press('Start now');
}

export async function launchMock() {
  const app = await launchApp(`/mock/${MOCK_ID}`);
  await startMock();
  return app;
}

export async function chooseOption(letter: string) {
  await press(new RegExp(`^${letter}\\.`), 'radio');
}

/** Chooses one letter per question, moving to the next question between them. */
export async function answerQuestions(letters: string) {
  for (const [index, letter] of [...letters].entries()) {
    if (index > 0) await press('Next');
    await chooseOption(letter);
  }
}

export async function submitTest() {
  await press('All questions');
  await press('Submit test');
  await press('Submit');
}

export function getServerAttempt(app: TestApp) {
  return [...app.api.state.attempts.values()][0];
}

/** Returns the chosen letters that the server holds, by question id. */
export function getServerChoices(app: TestApp) {
  const answers = [...getServerAttempt(app).answers.values()].filter(
    ({ chosenIndex }) => chosenIndex !== null,
  );
  return Object.fromEntries(
    answers.map(({ questionId, chosenIndex }) => [questionId, 'ABCD'[chosenIndex]]),
  );
}
