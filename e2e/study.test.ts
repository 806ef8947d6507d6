import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';
import type { SolutionList } from '@/src/lib/api/generated-endpoints';
import { expectAccessible } from './support/accessibility';
import { callApi, completeAttempt, getAnswerKeys, getChosenIndexes } from './support/backend';
import { expect, test } from './support/fixtures';
import { answerQuestions, getAttemptId, getButton, getOptions, submitTest } from './support/player';
import { DEMO_EMAIL, EASY_PERCENTAGE_SET, getTab } from './support/study';

/** Answers and submits the set that is opening. See `getChosenIndexes` for `outcomes`. */
async function finishSet(page: Page, t: TFunction, outcomes: string): Promise<void> {
  await expect(getOptions(page, t)).toHaveCount(4);
  const keys = await getAnswerKeys(getAttemptId(page));
  expect(keys).toHaveLength(outcomes.length);
  await answerQuestions(page, t, getChosenIndexes(keys, outcomes));
  await submitTest(page, t);
  await expect(getButton(page, 'Solutions')).toBeVisible();
}

async function finishTwoEasySets(page: Page, t: TFunction, secondOutcomes: string): Promise<void> {
  await page.goto('/');
  await getTab(page, 'Practice').click();
  await getButton(page, /^Maths,/).click();
  await page.getByRole('searchbox', { name: 'Search chapters' }).fill('percentage');
  await getButton(page, 'Percentage, Easy, Start').click();
  await finishSet(page, t, 'cccccccwww');
  await getButton(page, 'Practise Easy level').click();
  await finishSet(page, t, secondOutcomes);
}

test('acceptance 6: 14 correct of 20 Easy answers unlock Medium', async ({ page, signIn, t }) => {
  await signIn();
  await finishTwoEasySets(page, t, 'cccccccwww');
  await expect(page.getByRole('heading', { name: 'Medium unlocked!' })).toBeVisible();

  await getButton(page, 'Practise Medium level').click();
  await finishSet(page, t, 'cccccwwwww');
  await getButton(page, 'Back').click();
  await expect(getButton(page, 'Percentage, Easy, Cleared, 70%')).toBeVisible();
  await expect(getButton(page, 'Percentage, Medium, 50%')).toBeVisible();
});

test('acceptance 6: 13 correct of 20 leave Medium locked', async ({ page, signIn, t }) => {
  await signIn();
  await finishTwoEasySets(page, t, 'ccccccwwww');
  await expect(page.getByRole('heading', { name: 'Medium unlocked!' })).toBeHidden();

  await getButton(page, 'Back').click();
  await expect(getButton(page, 'Percentage, Easy, 65%')).toBeVisible();
  await getButton(page, 'Percentage, Medium, Locked').click();
  await expect(page.getByText('4 correct answers in a row take you to 70%.')).toBeVisible();
});

test('acceptance 7: a bookmark appears in the list until it is removed', async ({
  page,
  signIn,
}) => {
  const user = await signIn();
  const attempt = await completeAttempt(user, EASY_PERCENTAGE_SET, 'wccccccccc');
  const { items } = await callApi<SolutionList>(user, 'GET', `/results/${attempt.id}/solutions`);
  const bookmark = page.getByRole('button', { name: items[0]?.question.stem.en });
  await page.goto(`/result/${attempt.id}`);
  await getButton(page, 'Solutions').click();
  await getButton(page, 'Bookmark this question').click();
  await getButton(page, 'Back').click();
  await getButton(page, 'Back').click();

  await getButton(page, 'Bookmarks').click();
  await expect(bookmark).toBeVisible();
  await getButton(page, 'Remove bookmark').click();
  await expect(bookmark).toBeHidden();
  await expect(page.getByText('No bookmarks yet')).toBeVisible();
  await expect.poll(() => callApi(user, 'GET', '/bookmarks')).toMatchObject({ items: [] });
});

test('acceptance 12: a new user has an empty Analysis and a mixed daily test', async ({
  page,
  signIn,
}) => {
  await signIn();
  await page.goto('/analysis');
  await expect(page.getByRole('heading', { name: 'Find your weak topics' })).toBeVisible();
  await expect(page.getByText('0 of 20 answered')).toBeVisible();

  await getTab(page, 'Home').click();
  await expect(page.getByText('A mix of 15 questions')).toBeVisible();
  await getButton(page, "Start today's test").click();
  await expect(page.getByRole('heading', { name: 'Q 1 / 15' })).toBeVisible();
});

test('Retry mistakes asks the wrong questions again', async ({ page, signIn, t }) => {
  const attempt = await completeAttempt(await signIn(), EASY_PERCENTAGE_SET, 'wwwccccc--');
  await page.goto(`/result/${attempt.id}`);
  await getButton(page, 'Retry mistakes').click();
  await finishSet(page, t, 'ccc');

  await expect(page.getByRole('heading', { name: 'Retry: Percentage' })).toBeVisible();
  await expect(getButton(page, 'Retry mistakes')).toBeHidden();
});

test('the study screens have no serious accessibility finding', async ({ page, signIn }) => {
  await signIn({ email: DEMO_EMAIL });
  for (const [url, text] of [
    ['/', 'built around'],
    ['/practice', 'For your exams'],
    ['/practice/maths', 'Not started yet'],
    ['/analysis', 'Weakest topics'],
    ['/bookmarks', 'Show solution'],
    ['/history', 'Load more'],
  ] as const) {
    await page.goto(url);
    await expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible();
    await expectAccessible(page);
  }
});
