import { execSync } from 'node:child_process';
import { readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { EXPO_ENVIRONMENT } from './expo-environment';
import { OUTPUT_DIRECTORY } from './output-directories';

const PLATFORMS = ['android', 'ios'];

const outputDirectory = path.join(OUTPUT_DIRECTORY, 'bundles');

/** Hermes ships no bytecode compiler for Linux on Arm. */
export const HAS_BYTECODE = !(process.platform === 'linux' && process.arch === 'arm64');

export interface NativeBundle {
  platform: string;
  sizeBytes: number;
  /** The paths of the bundled modules. */
  sources: string[];
}

function readBundle(platform: string): NativeBundle {
  const directory = path.join(outputDirectory, '_expo/static/js', platform);
  const sourceMapName = readdirSync(directory).find((fileName) => fileName.endsWith('.map'));
  if (!sourceMapName) {
    throw new Error(`${directory} has no source map.`);
  }
  const sourceMapPath = path.join(directory, sourceMapName);
  const { sources } = JSON.parse(readFileSync(sourceMapPath, 'utf8')) as { sources: string[] };
  return { platform, sources, sizeBytes: statSync(sourceMapPath.replace(/\.map$/, '')).size };
}

/** Exports the production entry for Android and iOS. */
export function exportNativeBundles(): NativeBundle[] {
  const platformOptions = PLATFORMS.map((platform) => `--platform ${platform}`).join(' ');
  execSync(
    `expo export ${platformOptions} --source-maps ${HAS_BYTECODE ? '' : '--no-bytecode'} --output-dir "${outputDirectory}"`,
    { stdio: ['ignore', 'ignore', 'inherit'], env: { ...process.env, ...EXPO_ENVIRONMENT } },
  );
  return PLATFORMS.map(readBundle);
}
