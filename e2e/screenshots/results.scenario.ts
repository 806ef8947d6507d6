import type { SolutionList } from '@/src/lib/api/generated-endpoints';
import { advanceServerClock, callApi, completeAttempt, createUser } from '../support/backend';
import { expect, test } from '../support/fixtures';
import { CGL_MOCK_ID, getButton } from '../support/player';

const COMPARISON_ATTEMPT_COUNT = 10;
const TIME_USED_MS = 52 * 60_000;

test('result and solutions', async ({ page, signIn, t, capture }) => {
  const request = { kind: 'mock', refId: CGL_MOCK_ID } as const;
  for (let index = 0; index < COMPARISON_ATTEMPT_COUNT; index++) {
    await completeAttempt(await createUser(), request, 'c'.repeat(20 + index * 7));
  }
  const user = await signIn();
  await callApi(user, 'POST', '/attempts', request);
  await advanceServerClock(TIME_USED_MS);
  const attempt = await completeAttempt(user, request, 'cwc-c'.repeat(20));
  await page.goto(`/result/${attempt.id}`);
  await expect(page.getByText(t('results.topScore'), { exact: true })).toBeVisible();
  await capture('results', { narrow: true });

  await page
    .getByText(t('analysis.costliestTopics'))
    .evaluate((heading) => heading.scrollIntoView());
  await capture('results-comparison');

  await getButton(page, t('results.viewSolutions')).click();
  await page.getByRole('radio', { name: `${t('common.wrong')} 20` }).click();
  await capture('results-solutions', { narrow: true });

  await page.getByRole('radio', { name: `${t('common.all')} 100` }).click();
  await getButton(page, t('results.position', { number: 1, total: 100 })).click();
  await expect(page.getByRole('heading', { name: t('results.jumpTitle') })).toBeInViewport();
  await capture('results-jump');
});

test('result without a wrong answer', async ({ page, signIn, t, capture }) => {
  const request = { kind: 'mock', refId: 'ibps-po-mock-2' } as const;
  const attempt = await completeAttempt(await signIn(), request, 'cccccccc-'.repeat(12));
  await page.goto(`/result/${attempt.id}`);
  await expect(page.getByText(t('results.verdicts.high'))).toBeVisible();
  await capture('results-high-score');

  await getButton(page, t('results.viewSolutions')).click();
  await page.getByRole('radio', { name: `${t('common.wrong')} 0` }).click();
  await expect(page.getByText(t('results.noWrong'))).toBeVisible();
  await capture('results-solutions-empty');
});

test('negative score and a long solution', async ({ page, signIn, t, capture }) => {
  const user = await signIn();
  const request = { kind: 'mock', refId: 'upsssc-pet-mock-2' } as const;
  const attempt = await completeAttempt(user, request, 'wwww-wwwc'.repeat(12));
  await page.goto(`/result/${attempt.id}`);
  await expect(page.getByText(t('results.verdicts.low'))).toBeVisible();
  await capture('results-negative-score');

  const { items } = await callApi<SolutionList>(user, 'GET', `/results/${attempt.id}/solutions`);
  const number = items.findIndex(({ question }) => question.stimulus?.passage) + 1;
  await getButton(page, t('results.viewSolutions')).click();
  await getButton(page, t('results.position', { number: 1, total: 100 })).click();
  await getButton(page, new RegExp(`^${t('questions.number', { number })},`)).click();
  await expect(getButton(page, t('questions.expandPassage'))).toBeVisible();
  await capture('results-solutions-passage', { narrow: true });
});
