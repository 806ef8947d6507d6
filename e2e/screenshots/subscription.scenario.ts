import {
  failNextValidation,
  issueActivationCode,
  setFakeBilling,
  submitActivationCode,
} from '../support/billing';
import { expect, test } from '../support/fixtures';
import { CGL_MOCK_ID, getButton } from '../support/player';

test('paywall with activation codes', async ({ page, signIn, t, capture }) => {
  await signIn({ freeMocksUsed: 5 });
  await setFakeBilling(page, { outcome: 'activationCode' });
  await page.goto(`/mock/${CGL_MOCK_ID}`);
  await expect(getButton(page, t('subscription.seePlans'))).toBeVisible();
  await capture('paywall-locked-mock');

  await getButton(page, t('mocks.start')).click();
  await expect(getButton(page, t('subscription.enterCode'))).toBeVisible();
  await capture('paywall', { narrow: true });

  await getButton(page, t('subscription.enterCode')).click();
  await expect(page.getByRole('dialog')).toBeVisible();
  await capture('paywall-code', { narrow: true });

  await submitActivationCode(page, t, 'AAAA-BBBB-CCCC-DDDD');
  await expect(page.getByText(t('errors.invalid_receipt'))).toBeVisible();
  await capture('paywall-refused');

  await failNextValidation(page);
  await getButton(page, t('common.retry')).click();
  await submitActivationCode(page, t, await issueActivationCode());
  await expect(page.getByText(t('errors.service_unavailable'))).toBeVisible();
  await capture('paywall-validation-failed', { narrow: true });

  await getButton(page, t('common.retry')).click();
  await expect(page.getByText(t('subscription.successTitle'))).toBeVisible();
  await capture('paywall-success');

  await page.goto('/paywall');
  await expect(page.getByText(t('subscription.successTitle'))).toBeVisible();
  await capture('paywall-subscribed');
});

test('paywall with a store', async ({ page, signIn, t, capture }) => {
  const payButton = getButton(page, t('subscription.pay', { price: '₹99' }));
  await signIn();
  await page.goto('/paywall');
  await expect(payButton).toBeVisible();
  await capture('paywall-store');

  await setFakeBilling(page, { outcome: 'cancel' });
  await payButton.click();
  await expect(page.getByText(t('subscription.status.cancelled'))).toBeVisible();
  await capture('paywall-cancelled');

  await setFakeBilling(page, { delayMs: 600_000 });
  await payButton.click();
  await expect(page.getByText(t('subscription.status.purchasing'))).toBeVisible();
  await capture('paywall-pending');
});
