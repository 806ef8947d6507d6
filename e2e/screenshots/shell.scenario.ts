import { expect, test } from '../support/fixtures';

test('an unknown link', async ({ page, t, capture }) => {
  await page.goto('/unknown');
  await expect(page.getByText(t('shell.notFoundTitle'))).toBeVisible();
  await capture('shell-not-found', { narrow: true });
});

test('a link to something that was removed', async ({ page, signIn, t, capture }) => {
  await signIn();
  await page.goto('/mock/unknown');
  await expect(page.getByText(t('errors.not_found'))).toBeVisible();
  await capture('shell-unavailable');
});

test('an unexpected exception', async ({ page, signIn, t, capture }) => {
  await signIn();
  await page.route(`${process.env.E2E_API_URL}/reports*`, (route) =>
    route.fulfill({ json: { items: [null] } }),
  );
  await page.goto('/reports');
  await expect(page.getByText(t('shell.crashMessage'))).toBeVisible();
  await capture('shell-crash', { narrow: true });
});
