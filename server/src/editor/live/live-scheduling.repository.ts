import { and, count, eq, getTableColumns, inArray, sql, type SQL } from 'drizzle-orm';
import type { BilingualText } from '../../common/localized-text.js';
import { createKeyset, type PageQuery } from '../../common/pagination.js';
import type { Executor } from '../../database/database.js';
import { users } from '../../database/schema/accounts.js';
import { attempts } from '../../database/schema/attempts.js';
import { exams, mockTests } from '../../database/schema/content.js';
import { liveExams, type LiveExam } from '../../database/schema/live.js';
import { matchLiveAttempts } from '../../live/rankings.repository.js';
import { selectEditorName } from '../editor-name.js';

export interface EditorLiveExamRow extends LiveExam {
  title: BilingualText;
  examShortName: string;
  updatedByName: string | null;
  participantCount: number;
}

export async function listEditorLiveExams(
  executor: Executor,
  query: PageQuery,
  condition?: SQL,
): Promise<EditorLiveExamRow[]> {
  const keyset = createKeyset(query, liveExams.startsAt, liveExams.id);
  const rows = await executor
    .select({
      ...getTableColumns(liveExams),
      title: mockTests.title,
      examShortName: exams.shortName,
      updatedByName: selectEditorName(liveExams.updatedBy),
    })
    .from(liveExams)
    .innerJoin(mockTests, eq(mockTests.id, liveExams.mockTestId))
    .innerJoin(exams, eq(exams.id, mockTests.examId))
    .where(and(condition, keyset.where))
    .orderBy(...keyset.orderBy)
    .limit(keyset.limit);

  // As a correlated subquery, this count would scan a large exam's rows once per listed exam.
  const unrankedIds = rows.filter((row) => !row.rankingSummary).map((row) => row.id);
  const entries = await executor
    .select({ id: attempts.refId, totalCount: count() })
    .from(attempts)
    .where(
      and(
        inArray(attempts.refId, unrankedIds),
        eq(attempts.kind, 'live'),
        eq(attempts.isCompared, true),
      ),
    )
    .groupBy(attempts.refId);

  return rows.map((row) => {
    const entry = entries.find(({ id }) => id === row.id);
    return {
      ...row,
      participantCount: row.rankingSummary?.participantCount ?? entry?.totalCount ?? 0,
    };
  });
}

function matchRefundedUsers(liveExamId: string): SQL {
  return sql`${users.id} in (
    select user_id from live_registrations where live_exam_id = ${liveExamId} and used_free_quota)`;
}

/** Entry locks the user and then the exam, so a cancellation must lock in that order too. */
export async function lockRefundedUsers(transaction: Executor, liveExamId: string): Promise<void> {
  await transaction.execute(sql`select count(*) from (
    select from users where ${matchRefundedUsers(liveExamId)} order by id for no key update) locked`);
}

export async function refundFreeQuota(transaction: Executor, liveExamId: string): Promise<void> {
  await transaction
    .update(users)
    .set({ freeLiveUsed: sql`greatest(${users.freeLiveUsed} - 1, 0)` })
    .where(matchRefundedUsers(liveExamId));
}

/** Locks in id order, as answer saves do. The answers are deleted by cascade. */
export async function deleteLiveAttempts(transaction: Executor, liveExamId: string): Promise<void> {
  const lockedIds = transaction
    .select({ id: attempts.id })
    .from(attempts)
    .where(matchLiveAttempts(liveExamId))
    .orderBy(attempts.id)
    .for('update');
  await transaction.delete(attempts).where(inArray(attempts.id, lockedIds));
}
