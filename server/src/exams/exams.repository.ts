import { inArray } from 'drizzle-orm';
import type { Executor } from '../database/database.js';
import { exams, type Exam } from '../database/schema/content.js';
import type { QuestionSource } from './exam-pattern.js';

export function listExams(executor: Executor): Promise<Exam[]> {
  return executor.select().from(exams).orderBy(exams.position);
}

/** Returns the topic mix of the target exams, or of all exams for a user who has none yet. */
export async function listTargetSources(
  executor: Executor,
  targetExamIds: string[],
): Promise<QuestionSource[]> {
  const rows = await executor
    .select({ pattern: exams.pattern })
    .from(exams)
    .where(targetExamIds.length > 0 ? inArray(exams.id, targetExamIds) : undefined)
    .orderBy(exams.position);
  return rows.flatMap(({ pattern }) => pattern.sections).flatMap((section) => section.sources);
}
