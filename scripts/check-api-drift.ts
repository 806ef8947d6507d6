import { execSync } from 'node:child_process';
import { readFileSync } from 'node:fs';

// Regenerates the API contract, and fails if a generated file was out of date.

const GENERATED_FILES = ['server/openapi.json', 'src/lib/api/generated-endpoints.ts'];

const previousContents = GENERATED_FILES.map((file) => readFileSync(file, 'utf8'));
execSync('npm run generate:api', { stdio: 'inherit' });

GENERATED_FILES.forEach((file, index) => {
  if (readFileSync(file, 'utf8') !== previousContents[index]) {
    console.error(`${file} was out of date. Commit the regenerated file.`);
    process.exitCode = 1;
  }
});
