import path from 'node:path';

/** Holds exported bundles and test results. Concurrent runs need different directories. */
export const OUTPUT_DIRECTORY = path.resolve(process.env.OUTPUT_DIRECTORY ?? '.cache');

export const SCREENSHOT_DIRECTORY = path.resolve(process.env.SCREENSHOT_DIRECTORY ?? 'screenshots');
