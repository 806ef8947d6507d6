import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { dependencies } from '../package.json';
import type { NativeBundle } from './native-bundles';

export const LICENSE_LIST_PATH = 'src/lib/features/settings/generated-licenses.json';

const PACKAGE_DIRECTORY_PATTERN = /node_modules\/(?:.*node_modules\/)?(?:@[^/]+\/)?[^/]+/;
const LICENSE_FILE_PATTERN = /^(licen[cs]e|notice|copying)/i;

interface LicenseEntry {
  name: string;
  license: string;
  url: string;
  /** Empty when the package ships no licence file. */
  text: string;
}

/** Joins the lines of each paragraph, so that the text wraps at the width of a phone. */
function readUnwrappedText(filePath: string): string {
  return readFileSync(filePath, 'utf8')
    .trim()
    .split(/\n\s*\n/)
    .map((paragraph) => paragraph.trim().replace(/\s+/g, ' '))
    .join('\n\n');
}

function readPackageEntry(directory: string): LicenseEntry {
  const manifestPath = path.join(directory, 'package.json');
  const { name, license } = JSON.parse(readFileSync(manifestPath, 'utf8')) as Partial<LicenseEntry>;
  if (!name || !license) {
    throw new Error(`${manifestPath} has no name or no license.`);
  }
  const text = readdirSync(directory, { withFileTypes: true })
    .filter((file) => file.isFile() && LICENSE_FILE_PATTERN.test(file.name))
    .map((file) => readUnwrappedText(path.join(directory, file.name)))
    .join('\n\n');
  return { name, license, url: `https://www.npmjs.com/package/${name}`, text };
}

function readFontEntries(): LicenseEntry[] {
  return [
    {
      name: 'Hind',
      license: 'OFL-1.1',
      url: 'https://fonts.google.com/specimen/Hind',
      text: readUnwrappedText('assets/fonts/OFL.txt'),
    },
    {
      name: 'Material Design Icons',
      license: 'Apache-2.0',
      url: 'https://pictogrammers.com/docs/general/license/',
      text: readUnwrappedText('assets/fonts/Apache-2.0.txt'),
    },
  ];
}

/**
 * Returns the content of `LICENSE_LIST_PATH`: the fonts, every package in `bundles`, and the direct
 * dependencies, some of which have only native code. Equal texts are stored once.
 */
export function createLicenseList(bundles: NativeBundle[]): string {
  const directories = new Set([
    ...bundles
      .flatMap((bundle) => bundle.sources)
      .flatMap((source) => PACKAGE_DIRECTORY_PATTERN.exec(source)?.[0] ?? []),
    ...Object.keys(dependencies).map((name) => `node_modules/${name}`),
  ]);
  const entriesByName = new Map(
    [...directories]
      .sort()
      .map(readPackageEntry)
      .map((entry) => [entry.name, entry]),
  );
  const entries = [
    ...readFontEntries(),
    ...[...entriesByName.values()].sort((first, second) =>
      first.name.localeCompare(second.name, 'en'),
    ),
  ];
  const texts = [...new Set(entries.map((entry) => entry.text))];
  const packages = entries.map(({ text, ...entry }) => ({
    ...entry,
    textIndex: texts.indexOf(text),
  }));
  return `${JSON.stringify({ packages, texts }, null, 2)}\n`;
}
