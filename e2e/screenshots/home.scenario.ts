import type { Attempt } from '@/src/lib/api/generated-endpoints';
import { callApi, completeAttempt } from '../support/backend';
import { issueActivationCode } from '../support/billing';
import { expect, test } from '../support/fixtures';
import { answerQuestions, CGL_MOCK_ID, getButton, startMock, submitTest } from '../support/player';
import { disconnectApi, EASY_PERCENTAGE_SET, stallApi } from '../support/study';

test('home of a new user', async ({ page, signIn, t, capture }) => {
  await signIn();
  await stallApi(page);
  await page.goto('/');
  await expect(page.getByLabel(t('common.loading'))).toBeVisible();
  await capture('home-loading');

  await disconnectApi(page);
  await page.reload();
  await expect(page.getByText(t('common.offlineTitle'), { exact: true })).toBeVisible();
  await capture('home-error');

  await page.unrouteAll();
  await page.reload();
  await expect(getButton(page, t('home.takeFirstMock'))).toBeVisible();
  await capture('home-empty', { narrow: true });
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

  await disconnectApi(page);
  await page.reload();
  await expect(page.getByText(t('common.offlineCached'))).toBeVisible();
  await capture('home-offline');
});

test('home with a spent quota, then a subscription', async ({ page, signIn, t, capture }) => {
  const user = await signIn({ freeMocksUsed: 4, freeLiveUsed: 1 });
  await completeAttempt(user, { kind: 'mock', refId: CGL_MOCK_ID }, 'ccwc'.repeat(23));
  await page.goto('/');
  await expect(page.getByText(t('home.recentResults'))).toBeVisible();
  await capture('home-quota-spent', { narrow: true });

  await callApi(user, 'POST', '/entitlements/validate', { receipt: await issueActivationCode() });
  await page.reload();
  await expect(page.getByText(t('home.unlimited'))).toBeVisible();
  await capture('home-subscribed');
});

test('home with cards that fail to load', async ({ page, signIn, t, capture }) => {
  await signIn();
  await page.route(
    ({ origin, pathname }) =>
      origin === process.env.E2E_API_URL && ['/daily-test', '/results'].includes(pathname),
    (route) => route.abort(),
  );
  await page.goto('/');
  await expect(getButton(page, t('dailyTest.reload'))).toBeVisible();
  await capture('home-cards-failed');
});

test('home with unfinished and unsent tests', async ({ page, signIn, t, capture }) => {
  const user = await signIn();
  const practiceSet = await callApi<Attempt>(user, 'POST', '/attempts', EASY_PERCENTAGE_SET);
  await page.goto(`/attempt/${practiceSet.id}`);
  await answerQuestions(page, t, [0, 1]);
  await page.goto(`/mock/${CGL_MOCK_ID}`);
  await startMock(page, t);
  await disconnectApi(page);
  await answerQuestions(page, t, [0, 1, 2]);
  await submitTest(page, t);
  await page.goto('/');
  await expect(page.getByText(t('home.waitingToSubmit'))).toBeVisible();
  await capture('home-unsent', { narrow: true });
});
