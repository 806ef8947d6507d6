import type { Language, LocalizedText } from '../common/localized-text.js';
import { getLanguages, type QuestionContent } from './question-content.js';

export interface QuestionDefect {
  /** A dotted path into the question, such as `options.2.hi`. */
  path: string;
  code: 'missing_text' | 'duplicate_option';
}

/** Returns every text of the question with its path. */
export function listTexts(content: QuestionContent): [path: string, text: LocalizedText][] {
  const { passage, table = [], figure } = content.stimulus ?? {};
  const texts: [string, LocalizedText | undefined][] = [
    ['stimulus.passage', passage],
    ['stimulus.figure.description', figure?.description],
    ...table.flatMap((row, rowIndex) =>
      row.map((cell, columnIndex): [string, LocalizedText] => [
        `stimulus.table.${rowIndex}.${columnIndex}`,
        cell,
      ]),
    ),
    ['stem', content.stem],
    ...content.options.map((option, index): [string, LocalizedText] => [
      `options.${index}`,
      option,
    ]),
    ['solution', content.solution],
  ];
  return texts.filter((entry): entry is [string, LocalizedText] => entry[1] !== undefined);
}

/** Returns what prevents publication: text missing in a source language, and repeated options. */
export function findQuestionDefects(content: QuestionContent): QuestionDefect[] {
  return getLanguages(content.sourceLang).flatMap((language) => [
    ...findMissingTexts(content, language),
    ...findDuplicateOptions(content, language),
  ]);
}

function findMissingTexts(content: QuestionContent, language: Language): QuestionDefect[] {
  return listTexts(content)
    .filter(([path, text]) =>
      // A table cell may be empty, but not absent.
      path.startsWith('stimulus.table') ? text[language] === undefined : !text[language]?.trim(),
    )
    .map(([path]) => ({ path: `${path}.${language}`, code: 'missing_text' }));
}

function findDuplicateOptions(content: QuestionContent, language: Language): QuestionDefect[] {
  const texts = content.options.map((option) => option[language]?.trim());
  return texts.flatMap((text, index) =>
    text && texts.indexOf(text) < index
      ? [{ path: `options.${index}.${language}`, code: 'duplicate_option' }]
      : [],
  );
}
