import type { Attempt, Result } from '@/src/lib/api/generated-endpoints';
import { expectAccessible } from './support/accessibility';
import {
  callApi,
  completeAttempt,
  createUser,
  getOpenAttempt,
  type TestUser,
} from './support/backend';
import { expect, test } from './support/fixtures';
import { advanceServerClockTo, MINUTE_MS, scheduleLiveExam } from './support/live';
import { answerQuestions, getButton, getOptions } from './support/player';

test('acceptance 3: an attempt started 20 minutes before endsAt is auto-submitted at endsAt', async ({
  page,
  signIn,
  t,
}) => {
  const exam = await scheduleLiveExam(-70 * MINUTE_MS);
  const user = await signIn();
  await page.goto(`/live/${exam.id}`);
  await getButton(page, 'Enter exam').click();
  await expect(page.getByRole('dialog').getByRole('timer')).toHaveText(/(19:\d\d|20:00)$/);
  await getButton(page, 'Enter now').click();
  await answerQuestions(page, t, [0, 1]);
  await expect(page.getByLabel('All answers saved')).toBeVisible();
  const attempt = await getOpenAttempt(user);
  expect(attempt.deadline).toBe(exam.endsAt);

  // The app learns the new server time from the response to the next save.
  await advanceServerClockTo(exam.endsAt, -20_000);
  await getButton(page, 'Next').click();
  await getOptions(page, t).first().click();
  await expect(page.getByRole('timer')).toHaveText(/0:\d\d$/);

  await expect(page.getByText('Submitted when time ran out')).toBeVisible({ timeout: MINUTE_MS });
  await expect(page.getByText('3 of 100 answered')).toBeVisible();
  expect(await callApi<Result>(user, 'GET', `/results/${attempt.id}`)).toMatchObject({
    state: 'auto_submitted',
    submittedAt: exam.endsAt,
  });
});

test('acceptance 4: with scores 80, 70, 70 and 50, both 70s have rank 2 and percentile 25.00', async ({
  page,
  signIn,
}) => {
  const exam = await scheduleLiveExam(0);
  const takeExam = (user: TestUser, score: number): Promise<Attempt> =>
    completeAttempt(user, { kind: 'live', refId: exam.id }, 'c'.repeat(score));
  const tiedUser = await createUser();
  await takeExam(await createUser(), 80);
  await takeExam(await createUser(), 50);
  const tiedAttempt = await takeExam(tiedUser, 70);
  const attempt = await takeExam(await signIn(), 70);

  await page.goto(`/result/${attempt.id}`);
  await expect(page.getByRole('heading', { name: 'Rank pending' })).toBeVisible();
  await expectAccessible(page);

  await advanceServerClockTo(exam.endsAt, 29 * MINUTE_MS);
  await page.reload();
  await expect(page.getByLabel('Score: 70 of 100')).toBeVisible();
  await expect(page.getByText('Rank pending')).toBeVisible();

  await advanceServerClockTo(exam.endsAt, 30 * MINUTE_MS);
  await page.reload();
  await expect(page.getByLabel('Rank: 2 of 4')).toBeVisible();
  await expect(page.getByLabel('Percentile: 25.00')).toBeVisible();
  await expect(page.getByText('Your range: 70 to 80 marks, 2 aspirants')).toBeVisible();
  await expectAccessible(page);
  expect(await callApi<Result>(tiedUser, 'GET', `/results/${tiedAttempt.id}`)).toMatchObject({
    score: 70,
    rank: 2,
    percentile: 25,
  });
});

test('a registered user waiting in the lobby enters at the start', async ({ page, signIn, t }) => {
  const exam = await scheduleLiveExam(60 * MINUTE_MS, 'up-police-constable-live-1');
  const user = await signIn({ targetExamIds: ['up-police-constable'] });
  await page.goto('/live');
  await getButton(page, /^Register for UP Police/).click();
  await getButton(page, 'Register').click();
  await expect(getButton(page, 'Open lobby')).toBeVisible();
  await expectAccessible(page);
  await getButton(page, 'Open lobby').click();
  await expect(page.getByText(/^We will remind you at/)).toBeVisible();
  await expectAccessible(page);

  await advanceServerClockTo(exam.startsAt, -20_000);
  await page.reload();
  await expect(page.getByText(/^Be on this screen/)).toBeVisible();
  await expect(getOptions(page, t)).toHaveCount(4, { timeout: MINUTE_MS });
  expect(await callApi(user, 'GET', '/profile')).toMatchObject({ freeLiveUsed: 1 });
});
