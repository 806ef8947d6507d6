import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import { pathToFileURL } from 'node:url';
import type { ContentChapter } from './content-types.js';
import { generateChapter } from './generators/generate-chapter.js';
import type { ChapterGenerator } from './generators/problem-type.js';
import { parseWrittenChapter } from './parse-written-chapter.js';

/** Matches `written/<subject>/<chapter>.yaml` and `generators/<subject>/<chapter>.ts` or `.js`. */
const CHAPTER_PATH_PATTERN =
  /^(written\/[a-z]+\/[a-z-]+\.yaml|generators\/(maths|reasoning)\/[a-z-]+\.[jt]s)$/;

/** Loads the chapters named by `chapterIds`, or all chapters when it is empty. */
export async function loadChapters(chapterIds: string[] = []): Promise<ContentChapter[]> {
  const relativePaths = await readdir(import.meta.dirname, { recursive: true });
  const chapterPaths = relativePaths
    .filter((relativePath) => CHAPTER_PATH_PATTERN.test(relativePath.replaceAll(path.sep, '/')))
    .filter((file) => chapterIds.length === 0 || chapterIds.includes(path.parse(file).name))
    .sort();
  if (chapterPaths.length < chapterIds.length) {
    throw new Error(`Found ${chapterPaths.length} files for chapter ids ${chapterIds.join(', ')}`);
  }
  return Promise.all(chapterPaths.map(loadChapter));
}

async function loadChapter(relativePath: string): Promise<ContentChapter> {
  const filePath = path.join(import.meta.dirname, relativePath);
  try {
    if (filePath.endsWith('.yaml')) return parseWrittenChapter(await readFile(filePath, 'utf8'));
    const module = (await import(pathToFileURL(filePath).href)) as { default: ChapterGenerator };
    return generateChapter(module.default);
  } catch (error) {
    throw new Error(`Cannot load chapter file ${relativePath}`, { cause: error });
  }
}
