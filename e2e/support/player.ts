import { expect, type Locator, type Page } from '@playwright/test';
import type { TFunction } from 'i18next';

export const CGL_MOCK_ID = 'ssc-cgl-mock-1';

export function getButton(page: Page, name: string | RegExp): Locator {
  return page.getByRole('button', { name, exact: true });
}

export function getOptions(page: Page, t: TFunction): Locator {
  return page.getByRole('radiogroup', { name: t('questions.options') }).getByRole('radio');
}

/** Starts the mock from its Test Intro, as a user on the free quota. */
export async function startMock(page: Page, t: TFunction): Promise<void> {
  await getButton(page, t('mocks.start')).click();
  await getButton(page, t('mocks.startNow')).click();
  await expect(getOptions(page, t)).toHaveCount(4);
}

/** Answers consecutive questions, and stays on the last one. A null index skips its question. */
export async function answerQuestions(
  page: Page,
  t: TFunction,
  chosenIndexes: (number | null)[],
): Promise<void> {
  for (const [position, chosenIndex] of chosenIndexes.entries()) {
    if (position > 0) await getButton(page, t('common.next')).click();
    if (chosenIndex !== null) await getOptions(page, t).nth(chosenIndex).click();
  }
}

export async function submitTest(page: Page, t: TFunction): Promise<void> {
  await getButton(page, t('attempt.palette')).click();
  await getButton(page, t('attempt.submitTest')).click();
  await page
    .getByRole('dialog')
    .getByRole('button', { name: t('attempt.submit'), exact: true })
    .click();
}

export function getAttemptId(page: Page): string {
  return new URL(page.url()).pathname.split('/')[2] ?? '';
}
