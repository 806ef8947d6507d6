import { spawnSync } from 'node:child_process';
import { mkdirSync, readdirSync, statSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { pathToFileURL } from 'node:url';
import { chromium } from '@playwright/test';
import playwrightConfig from '../playwright.config';
import { SCREENSHOT_DIRECTORY } from './output-directories';

// Runs the screenshot scenarios, then lays out this run's images on one contact sheet.
// Arguments go to Playwright, so `npm run capture:screenshots -- home` runs one scenario file.

const CONTACT_SHEET_NAME = 'contact-sheet';
const COLUMN_COUNT = 10;
const COLUMN_WIDTH = 200;

async function writeContactSheet(fileNames: string[]): Promise<void> {
  const figures = fileNames.map(
    (fileName) =>
      `<div><a href="${fileName}"><img src="${fileName}" width="100%"></a>${fileName}</div>`,
  );
  const htmlPath = path.join(SCREENSHOT_DIRECTORY, `${CONTACT_SHEET_NAME}.html`);
  writeFileSync(
    htmlPath,
    `<!doctype html><body style="display:grid;grid-template-columns:repeat(${COLUMN_COUNT},1fr);gap:12px;background:#d5d5de;font:11px sans-serif">${figures.join('')}`,
  );
  const browser = await chromium.launch(playwrightConfig.use?.launchOptions);
  const page = await browser.newPage({
    viewport: { width: COLUMN_COUNT * COLUMN_WIDTH, height: COLUMN_WIDTH },
  });
  await page.goto(pathToFileURL(htmlPath).href, { timeout: 0 });
  await page.screenshot({
    path: path.join(SCREENSHOT_DIRECTORY, `${CONTACT_SHEET_NAME}.png`),
    fullPage: true,
    timeout: 0,
  });
  await browser.close();
}

mkdirSync(SCREENSHOT_DIRECTORY, { recursive: true });
const startTimeMs = Date.now();
const { status } = spawnSync(
  'npx',
  ['playwright', 'test', '--project=screenshots-*', ...process.argv.slice(2)],
  { stdio: 'inherit' },
);
process.exitCode = status ?? 1;

void writeContactSheet(
  readdirSync(SCREENSHOT_DIRECTORY)
    .filter(
      (fileName) =>
        fileName.endsWith('.png') &&
        statSync(path.join(SCREENSHOT_DIRECTORY, fileName)).mtimeMs >= startTimeMs,
    )
    .sort(),
);
