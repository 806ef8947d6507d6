import { LANGUAGES, type Language, type LocalizedText } from '../../common/localized-text.js';
import {
  getLanguages,
  LEVELS,
  type Level,
  type QuestionContent,
  type SourceLang,
  type Stimulus,
} from '../../questions/question-content.js';
import { findLanguage, normalizeName, OPTION_FIELDS, type TextField } from './columns.js';
import { isPlainSvg } from './figure-svg.js';
import type { SourceRow } from './source-row.js';
import { parseTableText } from './table-text.js';

const KEY_ALPHABETS = ['abcd', 'कखगघ', 'अबसद'];
const KEY_PATTERN = /^(?:option|विकल्प)?\s*\(?(\p{L})[).]?$/iu;
const LEVEL_ALIASES: Record<Level, string[]> = {
  easy: ['आसान', 'सरल'],
  medium: ['moderate', 'मध्यम'],
  hard: ['difficult', 'कठिन'],
  advanced: ['उन्नत'],
};

export interface ParsedQuestion {
  source: SourceRow;
  content: QuestionContent;
  level: Level | undefined;
  /** The file's label for the questions that share a passage, table or figure. */
  groupLabel: string | undefined;
}

/** Logs the errors of the row in `source`. `fileLanguage` applies to a row that has no words. */
export function parseQuestion(source: SourceRow, fileLanguage: Language): ParsedQuestion {
  source.checkCells();
  if (source.cells.option_e) source.addError('extra_option', 'option_e');
  const sourceLang = readSourceLang(source, fileLanguage);
  const options = OPTION_FIELDS.map((field) => readText(source, field, sourceLang));
  const content: QuestionContent = {
    sourceLang,
    stimulus: readStimulus(source, sourceLang),
    stem: readText(source, 'question', sourceLang),
    options,
    correctIndex: readKey(source, options),
    solution: readText(source, 'solution', sourceLang),
  };
  return { source, content, level: readLevel(source), groupLabel: source.cells.group };
}

/** A Hindi question often has Latin symbols, so a quarter of Devanagari letters decides. */
export function detectLanguage(text: string): Language | undefined {
  const devanagariCount = text.match(/\p{Script=Devanagari}/gu)?.length ?? 0;
  const latinCount = text.match(/[a-z]/gi)?.length ?? 0;
  if (devanagariCount > 0 && devanagariCount * 3 >= latinCount) return 'hi';
  return /[a-z]{3}/.test(text) ? 'en' : undefined;
}

function readSourceLang(source: SourceRow, fileLanguage: Language): SourceLang {
  const { cells, header } = source;
  if (cells.language) {
    const isBoth = ['both', 'bilingual', 'दोनों'].includes(normalizeName(cells.language));
    const declared = isBoth ? 'both' : findLanguage(cells.language);
    if (declared) return declared;
    source.addError('invalid_language', 'language');
  }
  const namedLanguages = LANGUAGES.filter((language) => header.hasColumn(`question_${language}`));
  if (namedLanguages.length === 0) {
    const isHindi = OPTION_FIELDS.some((field) => detectLanguage(cells[field] ?? '') === 'hi');
    return detectLanguage(cells.question ?? '') ?? (isHindi ? 'hi' : fileLanguage);
  }
  // An option without its question counts too, so that the empty question is reported.
  const languages = LANGUAGES.filter(
    (language) =>
      cells[header.resolveColumn(`question_${language}`)] ??
      OPTION_FIELDS.some((field) => cells[`${field}_${language}`]),
  );
  return languages.length === 2 ? 'both' : (languages[0] ?? namedLanguages[0]);
}

/** A column without a language supplies each language of the row that has no column of its own. */
function readText(
  { cells, header }: SourceRow,
  field: TextField,
  sourceLang: SourceLang,
): LocalizedText {
  const text: LocalizedText = {};
  for (const language of LANGUAGES) {
    const column = `${field}_${language}` as const;
    const value =
      cells[getLanguages(sourceLang).includes(language) ? header.resolveColumn(column) : column];
    if (value) text[language] = value;
  }
  return text;
}

function readKey(source: SourceRow, options: LocalizedText[]): number {
  const key = source.cells.answer ?? '';
  const letter = KEY_PATTERN.exec(key.normalize('NFKC'))?.[1].toLowerCase();
  const alphabet = letter && KEY_ALPHABETS.find((letters) => letters.includes(letter));
  if (alphabet) return alphabet.indexOf(letter);

  const matches = options.filter((option) => Object.values(option).includes(key));
  if (!key) source.addError('missing_key', 'answer');
  else if (/^(option)?[\s(]*\p{Nd}+(\.0+)?[).]?$/iu.test(key))
    source.addError('numeric_key', 'answer');
  else if (matches.length !== 1) source.addError('invalid_key', 'answer');
  return Math.max(0, options.indexOf(matches[0]));
}

function readLevel(source: SourceRow): Level | undefined {
  if (!source.cells.level) return undefined;
  const name = normalizeName(source.cells.level);
  const level = LEVELS.find((candidate) => [candidate, ...LEVEL_ALIASES[candidate]].includes(name));
  if (!level) source.addError('invalid_level', 'level');
  return level;
}

function readStimulus(source: SourceRow, sourceLang: SourceLang): Stimulus | undefined {
  const stimulus: Stimulus = {};
  const passage = readText(source, 'passage', sourceLang);
  if (passage.hi ?? passage.en) stimulus.passage = passage;

  const table = readTable(source, readText(source, 'table', sourceLang));
  if (table.length > 0) stimulus.table = table;

  const svg = source.cells.figure_svg;
  const description = readText(source, 'figure_description', sourceLang);
  if (svg) stimulus.figure = { svg, description };
  const isFigureValid = svg ? isPlainSvg(svg) : !(description.hi ?? description.en);
  if (!isFigureValid) source.addError('invalid_figure', 'figure_svg');
  return Object.keys(stimulus).length > 0 ? stimulus : undefined;
}

function readTable(source: SourceRow, tableText: LocalizedText): LocalizedText[][] {
  let table: LocalizedText[][] = [];
  for (const language of LANGUAGES) {
    const text = tableText[language];
    if (!text) continue;
    const rows = parseTableText(text);
    const hasOtherShape =
      table.length > 0 && (rows?.length !== table.length || rows[0].length !== table[0].length);
    if (!rows || hasOtherShape) {
      source.addError('invalid_table', `table_${language}`);
      continue;
    }
    const otherLanguageTable = table;
    table = rows.map((row, rowIndex) =>
      row.map((cell, columnIndex) => ({
        ...otherLanguageTable[rowIndex]?.[columnIndex],
        [language]: cell,
      })),
    );
  }
  return table;
}
