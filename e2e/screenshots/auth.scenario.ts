import { randomUUID } from 'node:crypto';
import { getSignInCode } from '../support/backend';
import { expect, test } from '../support/fixtures';
import { getButton } from '../support/player';

test('sign-in and onboarding', async ({ page, t, capture }) => {
  const email = `${randomUUID().slice(0, 8)}@kasauti.test`;
  await page.goto('/');
  await expect(page.getByText(t('auth.tagline'))).toBeVisible();
  await capture('auth-welcome', { narrow: true });

  await getButton(page, t('auth.signInWithEmail')).click();
  await page.getByRole('textbox').fill(email);
  await capture('auth-email');

  await getButton(page, t('auth.sendCode')).click();
  const codeField = page.getByRole('textbox', { name: t('auth.codeLabel') });
  await expect(codeField).toBeVisible();
  const code = await getSignInCode(email);
  await codeField.fill(code === '123456' ? '654321' : '123456');
  await getButton(page, t('auth.signIn')).click();
  await expect(page.getByText(t('errors.invalid_code'))).toBeVisible();
  await capture('auth-wrong-code');

  await codeField.fill(code);
  await getButton(page, t('auth.signIn')).click();
  await page.getByRole('checkbox').first().click();
  await capture('auth-onboarding', { narrow: true });
});

test('public screens', async ({ page, t, capture }) => {
  await page.goto('/sources');
  await expect(page.getByText(t('profile.officialSourcesHint'))).toBeVisible();
  await capture('auth-official-sources');

  await page.goto('/unknown');
  await expect(page.getByText(t('shell.notFoundTitle'))).toBeVisible();
  await capture('auth-not-found');
});
