import { LANGUAGES, type Language } from '../../common/localized-text.js';
import type { IssueLog } from '../import-issues.js';
import { findColumn, OPTION_FIELDS, type Column, type TextField } from './columns.js';
import type { SheetRow } from './sheet.js';

/** The columns of one sheet. */
export class Header {
  readonly columnsByIndex = new Map<number, Column>();
  readonly ignoredTexts: string[] = [];
  private readonly textsByColumn = new Map<Column, string>();
  private readonly duplicateTexts: string[] = [];

  constructor(
    readonly row: SheetRow,
    readonly sheetName: string | undefined,
  ) {
    row.texts.forEach((rawText, index) => {
      const text = rawText.replace(/[\s\0]+/g, ' ').trim();
      const column = findColumn(text);
      if (!column) {
        if (text) this.ignoredTexts.push(text);
      } else if (this.hasColumn(column) && column !== 'option_e') {
        this.duplicateTexts.push(text);
      } else {
        this.columnsByIndex.set(index, column);
        this.textsByColumn.set(column, text);
      }
    });
  }

  hasColumn(column: Column): boolean {
    return this.textsByColumn.has(column);
  }

  /** Returns the column that supplies `column`: itself, or else the one without a language. */
  resolveColumn(column: Column): Column {
    if (this.hasColumn(column)) return column;
    const sharedColumn = column.replace(/_(hi|en)$/, '') as Column;
    return this.hasColumn(sharedColumn) ? sharedColumn : column;
  }

  getText(column: Column): string {
    return this.textsByColumn.get(this.resolveColumn(column)) ?? column;
  }

  /** Logs duplicate and missing columns, and returns true if there are none. */
  validateColumns(log: IssueLog): boolean {
    const location = { sheet: this.sheetName, row: this.row.rowNumber };
    const missingColumns = this.listMissingColumns();
    for (const column of this.duplicateTexts)
      log.errors.add({ code: 'duplicate_column', ...location, column });
    for (const column of missingColumns)
      log.errors.add({ code: 'missing_column', ...location, column });
    return this.duplicateTexts.length + missingColumns.length === 0;
  }

  private listMissingColumns(): Column[] {
    const languages = LANGUAGES.filter((language) => this.hasColumn(`question_${language}`));
    const hasField = (field: TextField, language: Language): boolean =>
      this.hasColumn(this.resolveColumn(`${field}_${language}`));
    const optionColumns = OPTION_FIELDS.flatMap((field): Column[] => {
      if (!LANGUAGES.some((language) => hasField(field, language))) return [field];
      return languages
        .filter((language) => !hasField(field, language))
        .map((language) => `${field}_${language}` as const);
    });
    return this.hasColumn('answer') ? optionColumns : [...optionColumns, 'answer'];
  }
}
