import type { ImportIssue, ImportReport } from '@/src/lib/api/api';

export interface IssueListing {
  issues: ImportIssue[];
  /** Exceeds the length of `issues` when the server truncated its list. */
  totalCount: number;
}

const IN_APP_FIX_CODES = new Set<ImportIssue['code']>([
  'missing_chapter',
  'missing_level',
  'unknown_chapter',
  'unknown_topic',
]);

/** Returns the errors that need a corrected file, without those that a card on the screen resolves. */
export function getFileErrors({ errors, errorCount }: ImportReport): IssueListing {
  const issues = errors.filter(({ code }) => !IN_APP_FIX_CODES.has(code));
  // Unlisted errors have unknown codes, so they count only beside a listed file error.
  const unlistedCount = issues.length > 0 ? errorCount - errors.length : 0;
  return { issues, totalCount: issues.length + unlistedCount };
}
