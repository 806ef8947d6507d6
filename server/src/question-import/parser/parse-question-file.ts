import { isEqual, uniq } from 'es-toolkit';
import type { Language } from '../../common/localized-text.js';
import { findQuestionDefects } from '../../questions/question-defects.js';
import { UnreadableFileError, type IssueLog } from '../import-issues.js';
import { MAX_FILE_BYTES, MAX_ROW_COUNT } from '../import-limits.js';
import { isHeaderRow, type Column } from './columns.js';
import { formatStimulusCells, getDefectColumn } from './content-cells.js';
import { Header } from './header.js';
import { detectLanguage, parseQuestion, type ParsedQuestion } from './parse-question.js';
import { readCsv } from './read-csv.js';
import { hasText, HEADER_SEARCH_ROW_COUNT, type Sheet, type SheetRow } from './sheet.js';
import { SourceRow } from './source-row.js';

const ZIP_SIGNATURE = '504b0304';
/** The container of .xls files and of password-protected workbooks. */
const COMPOUND_FILE_SIGNATURE = 'd0cf11e0';

export interface ParsedFile {
  /** One per question row, including rows with errors. */
  questions: ParsedQuestion[];
  ignoredColumns: string[];
}

interface QuestionTable {
  header: Header;
  rows: SheetRow[];
  isDelimited: boolean;
}

/** Reads a CSV or XLSX file, without the database. Every defect of the file goes to `log`. */
export async function parseQuestionFile(bytes: Buffer, log: IssueLog): Promise<ParsedFile> {
  try {
    const tables = findTables(await readSheets(bytes), log);
    const sources = tables.flatMap((table) => readSourceRows(table, log));
    if (sources.length === 0 && log.errors.count === 0) log.errors.add({ code: 'no_rows' });
    const fileLanguage = detectFileLanguage(sources);
    const questions = sources.map((source) => parseQuestion(source, fileLanguage));
    labelAdjacentGroups(questions);
    shareGroupStimuli(questions);
    questions.forEach(checkCompleteness);
    return { questions, ignoredColumns: uniq(tables.flatMap(({ header }) => header.ignoredTexts)) };
  } catch (error) {
    if (!(error instanceof UnreadableFileError)) throw error;
    log.errors.add(error.issue);
    return { questions: [], ignoredColumns: [] };
  }
}

async function readSheets(bytes: Buffer): Promise<Sheet[]> {
  if (bytes.length > MAX_FILE_BYTES) throw new UnreadableFileError({ code: 'file_too_large' });
  const signature = bytes.toString('hex', 0, 4);
  if (signature === COMPOUND_FILE_SIGNATURE)
    throw new UnreadableFileError({ code: 'unsupported_format' });
  if (signature !== ZIP_SIGNATURE) return [readCsv(bytes)];
  // The workbook library is large, so a CSV import does not load it.
  const { readXlsx } = await import('./read-xlsx.js');
  return readXlsx(bytes);
}

function findTables(sheets: Sheet[], log: IssueLog): QuestionTable[] {
  const tables = sheets.flatMap(({ name, rows, isDelimited }) => {
    const headerIndex = rows
      .slice(0, HEADER_SEARCH_ROW_COUNT)
      .findIndex((row) => isHeaderRow(row.texts));
    if (headerIndex === -1) {
      if (name) log.warnings.add({ code: 'sheet_skipped', sheet: name });
      return [];
    }
    const header = new Header(rows[headerIndex], name);
    return [{ header, rows: rows.slice(headerIndex + 1), isDelimited }];
  });
  if (tables.length === 0) throw new UnreadableFileError({ code: 'header_not_found' });
  if (tables.reduce((sum, { rows }) => sum + rows.length, 0) > MAX_ROW_COUNT) {
    throw new UnreadableFileError({ code: 'too_many_rows' });
  }
  return tables;
}

function readSourceRows({ header, rows, isDelimited }: QuestionTable, log: IssueLog): SourceRow[] {
  if (!header.validateColumns(log)) return [];
  return rows.flatMap((row) => {
    if (isEqual(row.texts, header.row.texts)) return [];
    const source = new SourceRow(row, header, log);
    const extraTexts = isDelimited ? row.texts.slice(header.row.texts.length) : [];
    if (hasText(extraTexts)) {
      log.errors.add({ ...source.createIssue('extra_cells'), value: extraTexts.join(' ') });
      return [];
    }
    if (!Object.keys(source.cells).some((column) => /^(question|answer)/.test(column))) {
      source.addWarning('row_skipped');
      return [];
    }
    return [source];
  });
}

function detectFileLanguage(sources: SourceRow[]): Language {
  const languages = sources.flatMap(({ cells }) => detectLanguage(cells.question ?? '') ?? []);
  const hindiCount = languages.filter((language) => language === 'hi').length;
  return hindiCount * 2 > languages.length ? 'hi' : 'en';
}

/** Without a group column, adjacent rows with the same passage, table or figure form a group. */
function labelAdjacentGroups(questions: ParsedQuestion[]): void {
  questions.forEach((question, index) => {
    const previous = questions[index - 1] as ParsedQuestion | undefined;
    const { stimulus } = question.content;
    if (!stimulus || !previous || question.source.header.hasColumn('group')) return;
    if (!isEqual(stimulus, previous.content.stimulus)) return;
    question.groupLabel = previous.groupLabel ??= `rows-${index}`;
  });
}

/** The first row of a group supplies the stimulus. Later rows repeat it or leave it empty. */
function shareGroupStimuli(questions: ParsedQuestion[]): void {
  const firstQuestions = new Map<string, ParsedQuestion>();
  for (const question of questions) {
    if (!question.groupLabel) continue;
    const first = firstQuestions.get(question.groupLabel);
    if (!first) {
      firstQuestions.set(question.groupLabel, question);
      continue;
    }
    const firstCells = formatStimulusCells(first.content);
    const differing = Object.entries(formatStimulusCells(question.content)).find(
      ([column, text]) => text !== firstCells[column as Column],
    );
    if (differing) question.source.addError('group_mismatch', differing[0] as Column);
    question.content.stimulus = first.content.stimulus;
  }
}

/**
 * A question or option must not be empty. The exception is an exported row of an unpublished
 * question, which the editor form may have saved unfinished.
 */
function checkCompleteness({ source, content }: ParsedQuestion): void {
  const { external_id: externalId, status = '' } = source.cells;
  const mayBeUnfinished = externalId !== undefined && ['draft', 'withdrawn'].includes(status);
  const defects = findQuestionDefects(content).map(({ path, code }) => ({
    code,
    column: getDefectColumn(path),
  }));
  const reportedColumns = new Set<Column>();
  for (const { code, column } of defects) {
    const sourceColumn = source.header.resolveColumn(column);
    if (reportedColumns.has(sourceColumn)) continue;
    reportedColumns.add(sourceColumn);
    if (code === 'duplicate_option' || mayBeUnfinished) source.addWarning(code, column);
    else if (column.startsWith('question')) source.addError('missing_question', column);
    else if (column.startsWith('option')) source.addError('missing_option', column);
    else source.addWarning(code, column);
  }
}
