import type { Page } from '@playwright/test';
import { findClippedText } from './support/clipped-text';
import { expect, test } from './support/fixtures';
import { runWithLargeText } from './support/large-text';

/** Replaces a screen of the app, which has loaded the font, with one text inside one box. */
async function renderText(page: Page, text: string, textStyle: string, boxStyle = '') {
  await page.goto('/unknown');
  await expect(page.getByRole('heading')).toBeVisible();
  await page.evaluate((html) => {
    document.body.innerHTML = html;
  }, `<div style="${boxStyle}"><div dir="auto" style="font: 32px Hind-Regular; ${textStyle}">${text}</div></div>`);
}

function getFontSize(page: Page, text: string) {
  return page
    .getByText(text, { exact: true })
    .first()
    .evaluate((element) => getComputedStyle(element).fontSize);
}

for (const [title, text, textStyle, boxStyle, expectedDefect] of [
  ['a mark above the line', 'र्कीं', 'line-height: 30px', '', 'is clipped'],
  ['a mark below the line', 'ट्टू', 'line-height: 32px', '', 'is clipped'],
  ['text taller than its box', 'Rank', '', 'height: 20px; overflow: hidden', 'is clipped'],
  ['text wider than its parent', 'Rank', 'width: 99px', 'width: 40px', 'is clipped'],
  ['text beyond the screen', 'Rank', 'margin-left: 330px; width: 99px', '', 'runs off the screen'],
  ['a split word', 'Rank', 'width: 40px; overflow-wrap: anywhere', '', 'breaks across lines'],
]) {
  test(`the rendering check reports ${title}`, async ({ page }) => {
    await renderText(page, text, textStyle, boxStyle);
    expect(await findClippedText(page)).toEqual([`"${text}" ${expectedDefect} in "${text}"`]);
  });
}

test('the rendering check accepts Devanagari marks within the line', async ({ page }) => {
  await renderText(page, 'जाएँ डूबी', 'line-height: 50px');
  expect(await findClippedText(page)).toEqual([]);
});

test('the rendering check accepts text that scrolling reveals', async ({ page }) => {
  await renderText(page, 'Rank', '', 'height: 20px; overflow: auto');
  expect(await findClippedText(page)).toEqual([]);
});

test('large text doubles a text and stops a tab label at its limit', async ({ page, signIn }) => {
  await signIn();
  await page.goto('/');
  await expect(page.getByText('Take your first mock')).toBeVisible();

  await runWithLargeText(page, async () => {
    expect(await getFontSize(page, 'Take your first mock')).toBe('32px');
    expect(await getFontSize(page, 'Analysis')).toBe('15px');
    // The app drops its fixed line heights only when `fontScale` is above 1.
    await expect(page.getByText('Take your first mock')).toHaveCSS('line-height', 'normal');
  });
});
