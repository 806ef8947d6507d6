import type { DailyTest } from '@/src/lib/api/generated-endpoints';
import { callApi, completeAttempt } from '../support/backend';
import { expect, test } from '../support/fixtures';
import { answerQuestions, getButton } from '../support/player';
import { DEMO_EMAIL } from '../support/study';

test('daily test', async ({ page, signIn, t, capture }) => {
  await signIn({ email: DEMO_EMAIL });
  await page.goto('/');
  await expect(getButton(page, t('dailyTest.start'))).toBeVisible();
  await capture('daily-test', { narrow: true });

  const user = await signIn();
  await page.goto('/');
  await getButton(page, t('dailyTest.start')).click();
  await answerQuestions(page, t, [0, 1, 2]);
  await page.goto('/');
  await expect(getButton(page, t('dailyTest.resume'))).toBeVisible();
  await capture('daily-test-in-progress');

  const { date } = await callApi<DailyTest>(user, 'GET', '/daily-test');
  await completeAttempt(user, { kind: 'daily', refId: date }, 'ccccw'.repeat(3));
  await page.reload();
  await expect(page.getByText(t('dailyTest.doneTitle'))).toBeVisible();
  await capture('daily-test-done', { narrow: true });
});
