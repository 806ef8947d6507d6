import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';
import type { FakeBillingControls } from '@/dev/fakeBilling';
import { callControl } from './backend';
import { getButton } from './player';

/** Applies to the current page and to every later page load. */
export async function setFakeBilling(
  page: Page,
  controls: Partial<FakeBillingControls>,
): Promise<void> {
  const applyControls = (values: Partial<FakeBillingControls>): void => {
    globalThis.fakeBilling = values;
  };
  await page.addInitScript(applyControls, controls);
  await page.evaluate(applyControls, controls);
}

/** Returns a new code for the monthly plan. */
export async function issueActivationCode(): Promise<string> {
  const plan = { id: 'monthly', durationDays: 30 };
  return (await callControl<{ code: string }>('POST', '/activation-codes', plan)).code;
}

export async function submitActivationCode(page: Page, t: TFunction, code: string): Promise<void> {
  await page.getByRole('textbox', { name: t('subscription.code') }).fill(code);
  await getButton(page, t('subscription.activate')).click();
}

/** Answers the next validation request with a 503 that never reaches the server. */
export async function failNextValidation(page: Page): Promise<void> {
  await page.route(
    '**/entitlements/validate',
    (route) =>
      route.fulfill({
        status: 503,
        headers: { 'access-control-allow-origin': '*' },
        json: { code: 'service_unavailable' },
      }),
    { times: 1 },
  );
}
