import type { OpenAttemptList, Profile } from '@/src/lib/api/generated-endpoints';
import { expectAccessible } from './support/accessibility';
import { callApi, type TestUser } from './support/backend';
import {
  failNextValidation,
  issueActivationCode,
  setFakeBilling,
  submitActivationCode,
} from './support/billing';
import { expect, test } from './support/fixtures';
import { CGL_MOCK_ID, getButton, getOptions } from './support/player';

const SUCCESS_TITLE = 'Your subscription is active';

function getProfile(user: TestUser): Promise<Profile> {
  return callApi(user, 'GET', '/profile');
}

test('acceptance 2: with 5 free mocks used, Start opens the Paywall and creates no attempt', async ({
  page,
  signIn,
}) => {
  const user = await signIn({ freeMocksUsed: 5 });
  await page.goto(`/mock/${CGL_MOCK_ID}`);

  await getButton(page, 'Start').click();

  await expect(page.getByRole('heading', { name: 'Unlimited mocks and live exams' })).toBeVisible();
  await expect(page.getByRole('radio', { name: /^30 days.*₹99$/ })).toBeChecked();
  expect((await callApi<OpenAttemptList>(user, 'GET', '/attempts')).items).toEqual([]);
  expect((await getProfile(user)).freeMocksUsed).toBe(5);
});

test('an activation code returns to the mock, which then starts', async ({ page, signIn, t }) => {
  await signIn({ freeMocksUsed: 5 });
  await setFakeBilling(page, { outcome: 'activationCode' });
  const code = await issueActivationCode();
  await page.goto(`/mock/${CGL_MOCK_ID}`);
  await getButton(page, 'Start').click();
  await expect(page.getByText('To buy a code, write to sign-in@kasauti.test.')).toBeVisible();
  await expectAccessible(page);

  await getButton(page, 'Enter activation code').click();
  await submitActivationCode(page, t, code.toLowerCase().replaceAll('-', ' '));
  await getButton(page, 'Back to your test').click();
  await expect(getButton(page, 'See plans')).toBeHidden();
  await getButton(page, 'Start').click();

  await expect(getOptions(page, t)).toHaveCount(4);
});

test('a failed validation leaves the free tier, and a retry subscribes', async ({
  page,
  signIn,
}) => {
  const user = await signIn();
  await page.goto('/paywall');
  await failNextValidation(page);

  await getButton(page, 'Pay ₹99').click();
  await expect(page.getByRole('alert')).toContainText('saved on this phone but not confirmed');
  expect((await getProfile(user)).entitlement.active).toBe(false);

  // A second payment would now be declined, so success proves that the receipt was sent again.
  await setFakeBilling(page, { outcome: 'fail' });
  await getButton(page, 'Try again').click();

  await expect(page.getByText(SUCCESS_TITLE)).toBeVisible();
  expect((await getProfile(user)).entitlement).toMatchObject({ active: true, plan: 'monthly' });
});

test('restore validates a purchase from the store history', async ({ page, signIn }) => {
  const user = await signIn();
  await setFakeBilling(page, { receipts: [`fake:yearly:${user.userId}`] });
  await page.goto('/settings');
  await getButton(page, /Free plan/).click();

  await getButton(page, 'Restore purchase').click();
  await getButton(page, 'Continue').click();

  await expect(getButton(page, /Active until/)).toBeVisible();
  expect((await getProfile(user)).entitlement).toMatchObject({ active: true, plan: 'yearly' });
});

test('restore resends an activation code that is stored on the phone', async ({
  page,
  signIn,
  t,
}) => {
  await signIn();
  await setFakeBilling(page, { outcome: 'activationCode' });
  await page.goto('/paywall');
  await failNextValidation(page);
  await getButton(page, 'Enter activation code').click();
  await submitActivationCode(page, t, await issueActivationCode());
  await expect(page.getByRole('alert')).toContainText('not confirmed');

  await getButton(page, 'Restore purchase').click();

  await expect(page.getByText(SUCCESS_TITLE)).toBeVisible();
});
