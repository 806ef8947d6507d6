import { eq, getTableColumns } from 'drizzle-orm';
import type { Executor } from '../../database/database.js';
import { exams, type Exam } from '../../database/schema/content.js';
import { requireFound } from '../../http/api-error.js';
import { selectEditorName } from '../editor-name.js';

export async function getEditorExam(
  executor: Executor,
  examId: string,
): Promise<Exam & { updatedByName: string | null }> {
  const [exam] = await executor
    .select({ ...getTableColumns(exams), updatedByName: selectEditorName(exams.updatedBy) })
    .from(exams)
    .where(eq(exams.id, examId));
  return requireFound(exam, 'exam', examId);
}
