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
