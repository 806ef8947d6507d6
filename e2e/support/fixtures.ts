import path from 'node:path';
import { test as base, expect, type Page } from '@playwright/test';
import { createInstance, type TFunction } from 'i18next';
import type { Language } from '@/src/lib/i18n/language';
import { colorsByScheme, type ColorScheme } from '@/src/lib/theme/tokens';
import en from '@/locales/en.json';
import hi from '@/locales/hi.json';
import { SCREENSHOT_DIRECTORY } from '../../scripts/output-directories';
import { createUser, type TestUser, type UserValues } from './backend';
import { findClippedText } from './clipped-text';
import { runWithLargeText } from './large-text';

const NARROW_VIEWPORT = { width: 320, height: 640 };

export interface AppOptions {
  language: Language;
}

interface AppFixtures {
  /** Translates in the project's language, for locators that work in both. */
  t: TFunction;
  /** Creates a user, who is onboarded unless `targetExamIds` is empty, and signs the page in. */
  signIn: (values?: UserValues) => Promise<TestUser>;
  /**
   * Saves the screen in light and dark; with `narrow`, also at 320 dp width and with large text.
   * Clipped text in any of them fails the test without stopping it.
   */
  capture: (name: string, options?: { narrow?: boolean }) => Promise<void>;
}

/** Resolves when the app has rendered in `colorScheme`, after which it colours the page's body. */
async function switchColorScheme(page: Page, colorScheme: ColorScheme): Promise<void> {
  await page.emulateMedia({ colorScheme });
  const channels = Buffer.from(colorsByScheme[colorScheme].background.slice(1), 'hex');
  await expect(page.locator('body')).toHaveCSS('background-color', `rgb(${channels.join(', ')})`);
}

export const test = base.extend<AppOptions & AppFixtures>({
  language: ['en', { option: true }],

  locale: ({ language }, provide) => provide(`${language}-IN`),

  baseURL: process.env.E2E_PREVIEW_URL,

  context: async ({ context }, provide) => {
    await context.addInitScript((apiBaseUrl) => {
      globalThis.e2eApiBaseUrl = apiBaseUrl;
    }, process.env.E2E_API_URL);
    const uncaughtErrors: Error[] = [];
    context.on('weberror', (webError) => uncaughtErrors.push(webError.error()));
    await provide(context);
    expect(uncaughtErrors).toEqual([]);
  },

  t: async ({ language }, provide) => {
    const resources = { en: { translation: en }, hi: { translation: hi } };
    await provide(
      await createInstance().init({
        lng: language,
        resources,
        interpolation: { escapeValue: false },
      }),
    );
  },

  signIn: ({ page, language }, provide) =>
    provide(async (values) => {
      const user = await createUser({ language, ...values });
      // Any file of the preview gives access to its origin's storage without starting the app.
      await page.goto('/metadata.json');
      await page.evaluate((session) => localStorage.setItem('session', JSON.stringify(session)), {
        ...user,
        isOnboarded: values?.targetExamIds?.length !== 0,
      });
      return user;
    }),

  capture: ({ page, language }, provide) =>
    provide(async (name, { narrow = false } = {}) => {
      const saveScreenshot = async (variant: string): Promise<void> => {
        await page.evaluate(
          () =>
            new Promise((resolve) => requestAnimationFrame(() => requestAnimationFrame(resolve))),
        );
        const fileName = `${name}.${language}.${variant}.png`;
        await page.screenshot({ path: path.join(SCREENSHOT_DIRECTORY, fileName) });
        expect.soft(await findClippedText(page), fileName).toEqual([]);
      };
      // The page starts light. A switch before the app has subscribed to it would be missed.
      for (const colorScheme of ['light', 'dark'] as const) {
        await switchColorScheme(page, colorScheme);
        await saveScreenshot(colorScheme);
      }
      await switchColorScheme(page, 'light');
      const viewport = page.viewportSize();
      if (narrow && viewport) {
        await runWithLargeText(page, () => saveScreenshot('large-text'));
        await page.setViewportSize(NARROW_VIEWPORT);
        await saveScreenshot('narrow');
        await page.setViewportSize(viewport);
      }
    }),
});

export { expect };
