import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    globals: true,
    testTimeout: 60_000,
    hookTimeout: 120_000,
    projects: [
      { extends: true, test: { name: 'unit', include: ['{src,content,dev}/**/*.spec.ts'] } },
      {
        extends: true,
        test: {
          name: 'http',
          include: ['test/**/*.spec.ts'],
          exclude: ['test/spreadsheets/**'],
          globalSetup: 'test/support/global-setup.ts',
        },
      },
      {
        extends: true,
        test: {
          name: 'spreadsheets',
          include: ['test/spreadsheets/*.spec.ts'],
          globalSetup: 'test/support/global-setup.ts',
          // Vitest does not compile the modules of a worker thread, which inherits this loader.
          execArgv: ['--import', '@swc-node/register/esm-register'],
        },
      },
    ],
  },
});
