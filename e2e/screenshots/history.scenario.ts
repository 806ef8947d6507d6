import { expect, test } from '../support/fixtures';
import { getButton } from '../support/player';
import { DEMO_EMAIL } from '../support/study';

test('history', async ({ page, signIn, t, capture }) => {
  await signIn();
  await page.goto('/history');
  await expect(page.getByText(t('history.emptyTitle'))).toBeVisible();
  await capture('history-empty');

  await signIn({ email: DEMO_EMAIL });
  await page.goto('/history');
  await expect(getButton(page, t('paging.loadMore'))).toBeAttached();
  await capture('history', { narrow: true });
});
