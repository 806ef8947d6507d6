import { and, eq, getTableColumns, type SQL } from 'drizzle-orm';
import { createKeyset, type PageQuery } from '../common/pagination.js';
import type { Executor } from '../database/database.js';
import { questions, questionVersions } from '../database/schema/content.js';
import { reports } from '../database/schema/reports.js';
import { isCurrentVersion, stemColumn } from '../questions/questions.repository.js';
import type { Report } from './reports.schemas.js';

/** Returns the new id, or undefined when the user has an open report on the question. */
export async function insertReport(
  executor: Executor,
  report: typeof reports.$inferInsert,
): Promise<string | undefined> {
  const rows = await executor.insert(reports).values(report).onConflictDoNothing().returning();
  return rows.at(0)?.id;
}

export function listReports(
  executor: Executor,
  condition: SQL,
  query: PageQuery,
): Promise<Report[]> {
  const keyset = createKeyset(query, reports.createdAt, reports.id);
  return executor
    .select({ ...getTableColumns(reports), stem: stemColumn })
    .from(reports)
    .innerJoin(questions, eq(questions.id, reports.questionId))
    .innerJoin(questionVersions, isCurrentVersion)
    .where(and(condition, keyset.where))
    .orderBy(...keyset.orderBy)
    .limit(keyset.limit);
}
