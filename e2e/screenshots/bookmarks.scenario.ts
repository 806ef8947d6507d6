import { expect, test } from '../support/fixtures';
import { getButton } from '../support/player';
import { DEMO_EMAIL, disconnectApi } from '../support/study';

test('bookmarks', async ({ page, signIn, t, capture }) => {
  await signIn();
  await page.goto('/bookmarks');
  await expect(page.getByText(t('bookmarks.emptyTitle'))).toBeVisible();
  await capture('bookmarks-empty');

  await signIn({ email: DEMO_EMAIL });
  await page.goto('/bookmarks');
  const removeButton = getButton(page, t('bookmarks.remove')).first();
  await expect(removeButton).toBeVisible();
  await capture('bookmarks', { narrow: true });

  await page.getByRole('radio').nth(1).click();
  await page.getByText(t('bookmarks.showSolution')).first().click();
  await capture('bookmarks-solution', { narrow: true });

  // Without a connection the removal stays on the device, so the demo account does not change.
  await disconnectApi(page);
  await page.reload();
  await expect(page.getByRole('status').getByText(t('common.offlineCached'))).toBeVisible();
  await removeButton.click();
  await expect(getButton(page, t('bookmarks.undo'))).toBeVisible();
  await capture('bookmarks-offline-removal');
});
