import { expectAccessible } from './support/accessibility';
import { callApi, completeAttempt, getSignInCode } from './support/backend';
import { expect, test } from './support/fixtures';
import { CGL_MOCK_ID, getButton } from './support/player';

test('acceptance 11: after typing DELETE, a new sign-in shows Onboarding and no results', async ({
  page,
  signIn,
}) => {
  const user = await signIn();
  await completeAttempt(user, { kind: 'mock', refId: CGL_MOCK_ID }, 'ccw');
  await page.goto('/');
  await expect(page.getByText('Recent results')).toBeVisible();

  await getButton(page, 'Settings').click();
  await getButton(page, 'Delete account').click();
  await expect(getButton(page, 'Delete my account')).toBeDisabled();
  await page.getByRole('textbox', { name: 'Type DELETE to confirm' }).fill('DELETE');
  await getButton(page, 'Delete my account').click();

  await getButton(page, 'Sign in with email').click();
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain(user.userId);
  await page.getByRole('textbox', { name: 'Email' }).fill(user.email);
  await getButton(page, 'Send code').click();
  const codeField = page.getByRole('textbox', { name: '6-digit code' });
  await expect(codeField).toBeVisible();
  await codeField.fill(await getSignInCode(user.email));
  await getButton(page, 'Sign in').click();

  await expect(page.getByText('Set up your preparation')).toBeVisible();
  await page.getByRole('checkbox', { name: /SSC CGL/ }).click();
  await getButton(page, 'Continue').click();
  await expect(getButton(page, 'Take your first mock')).toBeVisible();
  await expect(page.getByText('Recent results')).toBeHidden();
});

test('the name, target exams and language are saved to the profile', async ({ page, signIn }) => {
  const user = await signIn();
  await page.goto('/settings');

  await getButton(page, /Add your name/).click();
  await page.getByRole('textbox', { name: 'Name' }).fill('अभ्यर्थी');
  await getButton(page, 'Save').click();
  await getButton(page, /Target exams/).click();
  await page.getByRole('checkbox', { name: /RRB NTPC/ }).click();
  await getButton(page, 'Save').click();
  await expect(getButton(page, /SSC CGL, RRB NTPC/)).toBeVisible();
  await expectAccessible(page);
  await getButton(page, /Language/).click();
  await page.getByRole('radio', { name: 'हिंदी' }).click();

  await expect(page.getByRole('heading', { name: 'सेटिंग्स' })).toBeVisible();
  expect(await callApi(user, 'GET', '/profile')).toMatchObject({
    displayName: 'अभ्यर्थी',
    targetExamIds: ['ssc-cgl', 'rrb-ntpc'],
    language: 'hi',
  });
});

test('signing out revokes the session', async ({ page, signIn }) => {
  const user = await signIn();
  await page.goto('/settings');

  await getButton(page, 'Sign out').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();

  await expect(getButton(page, 'Sign in with email')).toBeVisible();
  await expect(callApi(user, 'GET', '/profile')).rejects.toThrow('returned 401');
});
