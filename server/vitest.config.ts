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
          globalSetup: 'test/support/global-setup.ts',
        },
      },
    ],
  },
});
