import { execSync } from 'node:child_process';
import { readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { EXPO_ENVIRONMENT } from './expo-environment';
import { OUTPUT_DIRECTORY } from './output-directories';

// Exports the production bundles, and fails if one is too large or includes development code.

const MAX_BYTECODE_BYTES = 5_500_000;
const PLATFORMS = ['android', 'ios'];
const outputDirectory = path.join(OUTPUT_DIRECTORY, 'bundles');
// Hermes ships no bytecode compiler for Linux on Arm.
const hasBytecode = !(process.platform === 'linux' && process.arch === 'arm64');

function findProblems(platform: string): string[] {
  const directory = path.join(outputDirectory, '_expo/static/js', platform);
  const sourceMapName = readdirSync(directory).find((fileName) => fileName.endsWith('.map'));
  if (!sourceMapName) {
    return [`${directory} has no source map.`];
  }
  const sourceMapPath = path.join(directory, sourceMapName);
  const { sources } = JSON.parse(readFileSync(sourceMapPath, 'utf8')) as { sources: string[] };
  const projectSources = sources.filter((source) => !source.includes('node_modules'));
  const sizeBytes = statSync(sourceMapPath.replace(/\.map$/, '')).size;
  console.log(`${platform}: ${sizeBytes} bytes, ${projectSources.length} project modules`);

  const problems = projectSources
    .filter((source) => /^\/?(dev|e2e|scripts|server)\/|\.test\./.test(source))
    .map((source) => `The ${platform} bundle includes ${source}.`);
  if (!projectSources.some((source) => /^\/?src\/app\//.test(source))) {
    problems.push(`The ${platform} source map lists no module of src/app.`);
  }
  if (hasBytecode && sizeBytes > MAX_BYTECODE_BYTES) {
    problems.push(
      `The ${platform} bundle has ${sizeBytes} bytes; the limit is ${MAX_BYTECODE_BYTES}.`,
    );
  }
  return problems;
}

const platformOptions = PLATFORMS.map((platform) => `--platform ${platform}`).join(' ');
execSync(
  `expo export ${platformOptions} --source-maps ${hasBytecode ? '' : '--no-bytecode'} --output-dir "${outputDirectory}"`,
  {
    stdio: ['ignore', 'ignore', 'inherit'],
    env: { ...process.env, ...EXPO_ENVIRONMENT },
  },
);

for (const problem of PLATFORMS.flatMap(findProblems)) {
  console.error(problem);
  process.exitCode = 1;
}
