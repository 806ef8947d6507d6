import { IssueLog } from '../import-issues.js';
import { parseQuestionFile } from './parse-question-file.js';

/** Returns the parsed contents and the issues of a file given as text or bytes. */
export async function parseFile(file) {
  const log = new IssueLog();
  const { questions, ignoredColumns } = await parseQuestionFile(Buffer.from(file), log);
  return {
    contents: questions.map(({ content }) => content),
    groupLabels: questions.map(({ groupLabel }) => groupLabel),
    ignoredColumns,
    errors: log.errors.listInRowOrder(),
    warnings: log.warnings.listInRowOrder(),
  };
}
