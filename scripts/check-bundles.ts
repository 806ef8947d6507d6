import { readFileSync } from 'node:fs';
import { createLicenseList, LICENSE_LIST_PATH } from './license-list';
import { exportNativeBundles, HAS_BYTECODE, type NativeBundle } from './native-bundles';

// Exports the production bundles, and fails if one is too large, includes development code, or has
// other packages than the licence list.

const MAX_BYTECODE_BYTES = 5_500_000;

function findProblems({ platform, sizeBytes, sources }: NativeBundle): string[] {
  const projectSources = sources.filter((source) => !source.includes('node_modules'));
  console.log(`${platform}: ${sizeBytes} bytes, ${projectSources.length} project modules`);

  const problems = projectSources
    .filter((source) => /^\/?(dev|e2e|scripts|server)\/|\.test\./.test(source))
    .map((source) => `The ${platform} bundle includes ${source}.`);
  if (!projectSources.some((source) => /^\/?src\/app\//.test(source))) {
    problems.push(`The ${platform} source map lists no module of src/app.`);
  }
  if (HAS_BYTECODE && sizeBytes > MAX_BYTECODE_BYTES) {
    problems.push(
      `The ${platform} bundle has ${sizeBytes} bytes; the limit is ${MAX_BYTECODE_BYTES}.`,
    );
  }
  return problems;
}

const bundles = exportNativeBundles();
const problems = bundles.flatMap(findProblems);
if (readFileSync(LICENSE_LIST_PATH, 'utf8') !== createLicenseList(bundles)) {
  problems.push(`${LICENSE_LIST_PATH} is out of date. Run npm run generate:licenses.`);
}
for (const problem of problems) {
  console.error(problem);
  process.exitCode = 1;
}
