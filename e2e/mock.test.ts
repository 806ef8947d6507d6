import { randomUUID } from 'node:crypto';
import {
  advanceServerClock,
  callApi,
  getAnswerKeys,
  getChosenIndexes,
  getOpenAttempt,
  getSignInCode,
} from './support/backend';
import { expect, test } from './support/fixtures';
import {
  answerQuestions,
  CGL_MOCK_ID,
  getAttemptId,
  getButton,
  getOptions,
  startMock,
  submitTest,
} from './support/player';

const HOUR_MS = 3_600_000;

test('acceptance 1: 60 correct, 20 wrong and 20 skipped at +2/−0.5 score 110', async ({
  page,
  t,
}) => {
  const email = `${randomUUID()}@kasauti.test`;
  await page.goto('/');
  await getButton(page, 'Sign in with email').click();
  await page.getByRole('textbox', { name: 'Email' }).fill(email);
  await getButton(page, 'Send code').click();
  const codeField = page.getByRole('textbox', { name: '6-digit code' });
  await expect(codeField).toBeVisible();
  await codeField.fill(await getSignInCode(email));
  await getButton(page, 'Sign in').click();
  await page.getByRole('checkbox', { name: /SSC CGL/ }).click();
  await getButton(page, 'Continue').click();
  await getButton(page, 'Take your first mock').click();
  await getButton(page, /SSC CGL.* Mock 1\b/).click();
  await startMock(page, t);

  const sectionOutcomes = 'c'.repeat(15) + 'w'.repeat(5) + '-'.repeat(5);
  const chosenIndexes = getChosenIndexes(
    await getAnswerKeys(getAttemptId(page)),
    sectionOutcomes.repeat(4),
  );
  for (const [sectionIndex, action] of [
    'Finish section',
    'Finish section',
    'Finish section',
    'Submit',
  ].entries()) {
    await expect(page.getByRole('heading', { name: 'Q 1 / 25' })).toBeVisible();
    await answerQuestions(page, t, chosenIndexes.slice(sectionIndex * 25, (sectionIndex + 1) * 25));
    await getButton(page, action).click();
    await page.getByRole('dialog').getByRole('button', { name: action }).click();
  }

  for (const figure of [
    'Score: 110 of 200',
    'Correct: 60',
    'Wrong: 20',
    'Skipped: 20',
    'Accuracy: 75%',
    'Marks lost to negative marking: 10',
  ]) {
    await expect(page.getByLabel(figure, { exact: true })).toBeVisible();
  }
  await getButton(page, 'Solutions').click();
  await page.getByRole('radio', { name: 'Wrong 20' }).click();
  await expect(page.getByRole('heading', { name: 'Q 16' })).toBeVisible();
  await expect(page.getByText('Wrong −0.5')).toBeVisible();
});

test('acceptance 5: five answers given offline reach the server with their clientSeq', async ({
  page,
  context,
  signIn,
  t,
}) => {
  const user = await signIn();
  await page.goto(`/mock/${CGL_MOCK_ID}`);
  await startMock(page, t);

  await context.setOffline(true);
  await answerQuestions(page, t, [0, 1, 2, 3, 0]);
  await expect(page.getByText(t('attempt.offline'))).toBeVisible();
  expect((await getOpenAttempt(user)).answers).toEqual([]);
  await context.setOffline(false);

  // Leaving a question saves its time spent under the next clientSeq.
  await expect
    .poll(async () =>
      (await getOpenAttempt(user)).answers
        .map(({ clientSeq, chosenIndex }) => ({ clientSeq, chosenIndex }))
        .sort((first, second) => first.clientSeq - second.clientSeq),
    )
    .toEqual([
      { clientSeq: 2, chosenIndex: 0 },
      { clientSeq: 4, chosenIndex: 1 },
      { clientSeq: 6, chosenIndex: 2 },
      { clientSeq: 8, chosenIndex: 3 },
      { clientSeq: 9, chosenIndex: 0 },
    ]);
  await expect(page.getByRole('img', { name: 'All answers saved' })).toBeVisible();
});

test('acceptance 10: a Hindi-only question shows its Hindi text and tag to an English user', async ({
  page,
  signIn,
  t,
}) => {
  await signIn({ language: 'en', targetExamIds: ['up-police-constable'] });
  await page.goto('/mock/up-police-constable-mock-1');
  await startMock(page, t);
  await page.getByRole('tab', { name: 'Hindi' }).click();

  await expect(page.getByText('Hindi only')).toBeVisible();
  await expect(getOptions(page, t).first()).toHaveText(/\p{Script=Devanagari}/u);
  await expect(page.getByRole('radio', { name: 'English', exact: true })).toHaveCount(0);
});

test('a mock resumes at the same question after a restart without the API', async ({
  page,
  signIn,
  t,
}) => {
  await signIn();
  await page.goto(`/mock/${CGL_MOCK_ID}`);
  await startMock(page, t);
  await page.route(`${process.env.E2E_API_URL}/**`, (route) => route.abort());
  await answerQuestions(page, t, [0, 1, 2]);

  await page.goto('/');
  await getButton(page, /Resume test/).click();

  await expect(page.getByRole('heading', { name: 'Q 3 / 25' })).toBeVisible();
  await expect(getOptions(page, t).nth(2)).toBeChecked();
});

test('answers given offline are scored after a reconnection an hour past the deadline', async ({
  page,
  context,
  signIn,
  t,
}) => {
  await signIn();
  await page.goto(`/mock/${CGL_MOCK_ID}`);
  await startMock(page, t);
  const keys = await getAnswerKeys(getAttemptId(page));

  await context.setOffline(true);
  await answerQuestions(page, t, getChosenIndexes(keys.slice(0, 3), 'ccc'));
  await advanceServerClock(2 * HOUR_MS);
  await context.setOffline(false);

  await expect(page.getByLabel('Score: 6 of 200')).toBeVisible();
});

test('a session that ends mid-test is renewed without losing an answer', async ({
  page,
  signIn,
  t,
}) => {
  const user = await signIn();
  await page.goto(`/mock/${CGL_MOCK_ID}`);
  await startMock(page, t);
  const keys = await getAnswerKeys(getAttemptId(page));

  await callApi(user, 'DELETE', '/auth/session');
  await answerQuestions(page, t, getChosenIndexes(keys.slice(0, 1), 'c'));
  await getButton(page, 'Send code').click();
  const codeField = page.getByRole('textbox', { name: '6-digit code' });
  await expect(codeField).toBeVisible();
  await codeField.fill(await getSignInCode(user.email));
  await page.getByRole('dialog').getByRole('button', { name: 'Sign in', exact: true }).click();
  await submitTest(page, t);

  await expect(page.getByLabel('Score: 2 of 200')).toBeVisible();
});
