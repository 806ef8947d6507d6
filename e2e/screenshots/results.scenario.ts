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

  await getButton(page, t('results.viewSolutions')).click();
  await page.getByRole('radio', { name: `${t('common.wrong')} 20` }).click();
  await capture('results-solutions', { narrow: true });

  await page.getByRole('radio', { name: `${t('common.all')} 100` }).click();
  await getButton(page, t('results.position', { number: 1, total: 100 })).click();
  await expect(page.getByRole('heading', { name: t('results.jumpTitle') })).toBeInViewport();
  await capture('results-jump');
});
