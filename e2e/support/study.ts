import type { Locator, Page } from '@playwright/test';
import type { StartAttemptRequest } from '@/src/lib/api/generated-endpoints';

/** The seeded user with several weeks of history. */
export const DEMO_EMAIL = 'aspirant@kasauti.test';

export const EASY_PERCENTAGE_SET: StartAttemptRequest = {
  kind: 'practice',
  refId: 'percentage',
  level: 'easy',
};

export function getTab(page: Page, name: string): Locator {
  return page.getByRole('tab', { name, exact: true });
}

/** Fails every later API request as a missing connection does. */
export async function disconnectApi(page: Page): Promise<void> {
  await page.route(`${process.env.E2E_API_URL}/**`, (route) => route.abort());
}

/** Leaves every later API request without a response. */
export async function stallApi(page: Page): Promise<void> {
  await page.route(`${process.env.E2E_API_URL}/**`, () => undefined);
}

export async function scrollToTop(locator: Locator): Promise<void> {
  await locator.evaluate((node) => node.scrollIntoView());
}
