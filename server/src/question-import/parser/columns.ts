import { LANGUAGES, type Language } from '../../common/localized-text.js';

export const OPTION_FIELDS = ['option_a', 'option_b', 'option_c', 'option_d'] as const;

/** Fields with one column per language, such as `question_hi`, or one column without a suffix. */
export const TEXT_FIELDS = [
  'question',
  ...OPTION_FIELDS,
  'solution',
  'passage',
  'table',
  'figure_description',
] as const;
export type TextField = (typeof TEXT_FIELDS)[number];

type PlainField =
  | 'external_id'
  | 'subject'
  | 'chapter'
  | 'topic'
  | 'level'
  | 'answer'
  | 'group'
  | 'figure_svg'
  | 'language'
  | 'status'
  | 'option_e';

export type Column = PlainField | TextField | `${TextField}_${Language}`;
export type Cells = Partial<Record<Column, string>>;

/** The columns of the template and of an export, in order. */
export const FILE_COLUMNS: Column[] = [
  'external_id',
  'subject',
  'chapter',
  'topic',
  'level',
  'question_en',
  ...OPTION_FIELDS.map((field) => `${field}_en` as const),
  'question_hi',
  ...OPTION_FIELDS.map((field) => `${field}_hi` as const),
  'answer',
  'solution_en',
  'solution_hi',
  'group',
  'passage_en',
  'passage_hi',
  'table_en',
  'table_hi',
  'figure_svg',
  'figure_description_en',
  'figure_description_hi',
  'language',
  'status',
];

/** Header texts that are accepted in addition to the field's own name. */
const FIELD_ALIASES: Record<PlainField | TextField, string[]> = {
  external_id: ['ext id', 'question id'],
  subject: ['विषय'],
  chapter: ['chapter id', 'chapter name', 'अध्याय'],
  topic: ['topic id', 'topic name', 'टॉपिक'],
  level: ['difficulty', 'difficulty level', 'स्तर'],
  question: ['stem', 'question text', 'questions', 'प्रश्न'],
  option_a: listOptionAliases('a', '1', 'क', 'अ'),
  option_b: listOptionAliases('b', '2', 'ख', 'ब'),
  option_c: listOptionAliases('c', '3', 'ग', 'स'),
  option_d: listOptionAliases('d', '4', 'घ', 'द'),
  option_e: listOptionAliases('e', '5', 'ङ'),
  answer: [
    'key',
    'ans',
    'answer key',
    'correct',
    'correct answer',
    'correct option',
    'उत्तर',
    'सही उत्तर',
  ],
  solution: ['explanation', 'हल', 'व्याख्या'],
  group: ['group id'],
  passage: ['गद्यांश'],
  table: ['तालिका'],
  figure_svg: ['figure', 'svg'],
  figure_description: [],
  language: ['source lang', 'भाषा'],
  status: [],
};

const LANGUAGE_NAMES: Record<Language, string[]> = {
  hi: ['hi', 'hin', 'hindi', 'हिंदी', 'हिन्दी'],
  en: ['en', 'eng', 'english', 'अंग्रेज़ी', 'अंग्रेजी'],
};

const COLUMNS_BY_HEADER = new Map(listHeaderEntries());

/** Removes the case, width, spacing and punctuation in which two spellings of a name can differ. */
export function normalizeName(name: string): string {
  return name
    .normalize('NFKC')
    .toLowerCase()
    .replaceAll('&', 'and')
    .replace(/[^\p{L}\p{M}\p{N}]/gu, '');
}

export function findColumn(headerText: string): Column | undefined {
  return COLUMNS_BY_HEADER.get(normalizeName(headerText));
}

export function findLanguage(name: string): Language | undefined {
  return LANGUAGES.find((language) => LANGUAGE_NAMES[language].includes(normalizeName(name)));
}

/** A header names a question column and at least two other columns. */
export function isHeaderRow(texts: string[]): boolean {
  const columns = texts.flatMap((text) => findColumn(text) ?? []);
  return columns.length >= 3 && columns.some((column) => column.startsWith('question'));
}

function listOptionAliases(...labels: string[]): string[] {
  const prefixes = ['', 'option', 'opt', 'choice', 'विकल्प'];
  return prefixes
    .flatMap((prefix) => labels.map((label) => prefix + label))
    .filter((alias) => !/^\d$/.test(alias));
}

function listHeaderEntries(): [header: string, column: Column][] {
  const entries: [string, Column][] = [];
  for (const field of Object.keys(FIELD_ALIASES) as (PlainField | TextField)[]) {
    const textField = TEXT_FIELDS.find((candidate) => candidate === field);
    for (const name of [field, ...FIELD_ALIASES[field]]) {
      entries.push([name, field]);
      if (!textField && field !== 'option_e') continue;
      for (const language of LANGUAGES) {
        const column = textField ? (`${textField}_${language}` as const) : field;
        for (const label of LANGUAGE_NAMES[language]) {
          entries.push(
            [name + label, column],
            [label + name, column],
            [`${name} in ${label}`, column],
          );
        }
      }
    }
  }
  return entries.map(([header, column]) => [normalizeName(header), column]);
}
