import { randomUUID } from 'node:crypto';
import { callApi, getSignInCode } from '../support/backend';
import { expect, test } from '../support/fixtures';
import { getButton } from '../support/player';
import { disconnectApi } from '../support/study';

test('sign-in and onboarding', async ({ page, t, capture }) => {
  const email = `${randomUUID().slice(0, 8)}@kasauti.test`;
  await page.goto('/');
  await expect(page.getByText(t('auth.tagline'))).toBeVisible();
  await capture('auth-welcome', { narrow: true });

  await getButton(page, t('auth.signInWithEmail')).click();
  await page.getByRole('textbox').fill(email);
  await capture('auth-email', { narrow: true });

  await getButton(page, t('auth.sendCode')).click();
  const codeField = page.getByRole('textbox', { name: t('auth.codeLabel') });
  await expect(codeField).toBeVisible();
  await capture('auth-code', { narrow: true });
  const code = await getSignInCode(email);
  await codeField.fill(code === '123456' ? '654321' : '123456');
  await getButton(page, t('auth.signIn')).click();
  await expect(page.getByText(t('errors.invalid_code'))).toBeVisible();
  await capture('auth-wrong-code');

  await codeField.fill(code);
  await getButton(page, t('auth.signIn')).click();
  await expect(getButton(page, t('profile.chooseExam'))).toBeVisible();
  await capture('auth-onboarding-empty');
  await page.getByRole('checkbox').first().click();
  await capture('auth-onboarding', { narrow: true });
});

test('official sources', async ({ page, t, capture }) => {
  await page.goto('/sources');
  await expect(page.getByText(t('profile.officialSourcesHint'))).toBeVisible();
  await capture('auth-official-sources');
});

test('sign-in without a connection', async ({ page, t, capture }) => {
  await disconnectApi(page);
  await page.goto('/sign-in');
  await page.getByRole('textbox').fill('aspirant@');
  await getButton(page, t('auth.sendCode')).click();
  await expect(page.getByText(t('auth.emailInvalid'))).toBeVisible();
  await capture('auth-email-invalid');

  await page.getByRole('textbox').fill('aspirant@kasauti.test');
  await getButton(page, t('auth.sendCode')).click();
  await expect(page.getByText(t('errors.network_error'))).toBeVisible();
  await capture('auth-email-offline');
});

test('a new code after the session expired', async ({ page, signIn, t, capture }) => {
  await callApi(await signIn(), 'DELETE', '/auth/session');
  await page.goto('/');
  await getButton(page, t('auth.sendCode')).click();
  await expect(page.getByRole('textbox', { name: t('auth.codeLabel') })).toBeVisible();
  await capture('auth-relogin-code', { narrow: true });
});
