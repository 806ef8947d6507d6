import { existsSync } from 'node:fs';
import path from 'node:path';
import { defineConfig } from '@playwright/test';
import type { AppOptions } from './e2e/support/fixtures';
import { OUTPUT_DIRECTORY } from './scripts/output-directories';

const CHROMIUM_COMMANDS = ['chromium', 'chromium-browser', 'google-chrome'];

function findChromiumPath(): string {
  const chromiumPath =
    process.env.CHROMIUM_PATH ??
    (process.env.PATH ?? '')
      .split(path.delimiter)
      .flatMap((directory) => CHROMIUM_COMMANDS.map((command) => path.join(directory, command)))
      .find((candidate) => existsSync(candidate));
  if (!chromiumPath) {
    throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM_PATH.');
  }
  return chromiumPath;
}

export default defineConfig<AppOptions>({
  testDir: 'e2e',
  outputDir: path.join(OUTPUT_DIRECTORY, 'test-results'),
  globalSetup: './e2e/support/global-setup.ts',
  // All tests share one server, and some move its clock.
  workers: 1,
  forbidOnly: Boolean(process.env.CI),
  timeout: 240_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    viewport: { width: 360, height: 780 },
    hasTouch: true,
    isMobile: true,
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    contextOptions: { reducedMotion: 'reduce' },
    launchOptions: { executablePath: findChromiumPath() },
  },
  projects: [
    { name: 'e2e', testMatch: '*.test.ts' },
    { name: 'bench', testMatch: '*.bench.ts', timeout: 900_000 },
    ...(['en', 'hi'] as const).map((language) => ({
      name: `screenshots-${language}`,
      testMatch: '*.scenario.ts',
      use: { language, deviceScaleFactor: 2 },
    })),
  ],
});
