import { ISSUE_MESSAGES, type ImportIssue } from './import-issues.js';
import type { ImportReport } from './question-import.schemas.js';

/** Returns the report as the text that the server command prints. */
export function formatReport(report: ImportReport, isDryRun: boolean): string {
  const { rowCount, createdCount, updatedCount, updatedPublishedCount, unchangedCount } = report;
  const lines = [
    ...report.errors.map((issue) => formatIssue('error', issue)),
    ...report.warnings.map((issue) => formatIssue('warning', issue)),
    ...report.ignoredColumns.map((column) => `Ignored column: ${column}`),
    ...report.unknownChapters.map(({ name }) => `Unknown chapter: ${name}`),
    ...report.unknownTopics.map(
      ({ name, chapterName }) => `Unknown topic: ${name} (${chapterName})`,
    ),
    `Rows: ${rowCount}. New: ${createdCount}. Updated: ${updatedCount} (published: ${updatedPublishedCount}). Unchanged: ${unchangedCount}.`,
    `Errors: ${report.errorCount}. Warnings: ${report.warningCount}.`,
    isDryRun || report.errorCount > 0 ? 'No question was written.' : 'The import is committed.',
  ];
  return lines.join('\n');
}

function formatIssue(severity: string, { code, sheet, row, column, value }: ImportIssue): string {
  const location = [
    sheet && `sheet ${sheet}`,
    row && `row ${row}`,
    column && `column ${column}`,
    value && `value ${JSON.stringify(value)}`,
  ].filter(Boolean);
  return `${severity} ${code} (${location.join(', ') || 'file'}): ${ISSUE_MESSAGES[code]}`;
}
