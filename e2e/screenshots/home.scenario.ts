import { callApi, completeAttempt } from '../support/backend';
import { expect, test } from '../support/fixtures';
import { CGL_MOCK_ID, getButton } from '../support/player';

test('home of a new user', async ({ page, signIn, t, capture }) => {
  await signIn();
  await page.route(`${process.env.E2E_API_URL}/**`, () => undefined);
  await page.goto('/');
  await expect(page.getByLabel(t('common.loading'))).toBeVisible();
  await capture('home-loading');

  await page.route(`${process.env.E2E_API_URL}/**`, (route) => route.abort());
  await page.reload();
  await expect(page.getByText(t('common.offlineTitle'), { exact: true })).toBeVisible();
  await capture('home-error');

  await page.unrouteAll();
  await getButton(page, t('common.retry')).click();
  await expect(getButton(page, t('home.takeFirstMock'))).toBeVisible();
  await capture('home-empty');
});

test('home with results', async ({ page, signIn, t, capture }) => {
  const user = await signIn({ targetExamIds: ['ssc-cgl', 'rrb-ntpc', 'up-police-constable'] });
  await completeAttempt(user, { kind: 'mock', refId: CGL_MOCK_ID }, 'cwc-c'.repeat(20));
  await completeAttempt(user, { kind: 'mock', refId: CGL_MOCK_ID }, 'ccwc'.repeat(23));
  await callApi(user, 'POST', '/attempts', { kind: 'mock', refId: CGL_MOCK_ID });
  await page.goto('/');
  await expect(page.getByText(t('home.recentResults'))).toBeVisible();
  await expect(page.getByText(t('attempt.resume'))).toBeVisible();
  await capture('home', { narrow: true });

  await getButton(page, new RegExp(t('shell.targetExam'))).click();
  await expect(page.getByRole('menu')).toBeVisible();
  await capture('home-exam-menu');

  await page.route(`${process.env.E2E_API_URL}/**`, (route) => route.abort());
  await page.reload();
  await expect(page.getByText(t('common.offlineCached'))).toBeVisible();
  await capture('home-offline');
});
