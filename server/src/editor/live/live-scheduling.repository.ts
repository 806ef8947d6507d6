import { and, eq, getTableColumns, inArray, sql, type SQL } from 'drizzle-orm';
import type { BilingualText } from '../../common/localized-text.js';
import { createKeyset, type PageQuery } from '../../common/pagination.js';
import type { Executor } from '../../database/database.js';
import { users } from '../../database/schema/accounts.js';
import { attempts } from '../../database/schema/attempts.js';
import { exams, mockTests } from '../../database/schema/content.js';
import { liveExams, liveRegistrations, type LiveExam } from '../../database/schema/live.js';
import { matchLiveAttempts } from '../../live/rankings.repository.js';
import { selectEditorName } from '../editor.schemas.js';

export interface EditorLiveExamRow extends LiveExam {
  title: BilingualText;
  examShortName: string;
  updatedByName: string | null;
  registeredCount: number;
  freeRegistrationCount: number;
  participantCount: number;
}

export function listEditorLiveExams(
  executor: Executor,
  query: PageQuery,
  condition?: SQL,
): Promise<EditorLiveExamRow[]> {
  const keyset = createKeyset(query, liveExams.startsAt, liveExams.id);
  const isRegistration = eq(liveRegistrations.liveExamId, liveExams.id);
  const isParticipant = and(
    eq(attempts.refId, sql`${liveExams.id}::text`),
    eq(attempts.kind, 'live'),
    eq(attempts.isCompared, true),
  );
  return executor
    .select({
      ...getTableColumns(liveExams),
      title: mockTests.title,
      examShortName: exams.shortName,
      updatedByName: selectEditorName(liveExams.updatedBy),
      registeredCount: executor.$count(liveRegistrations, isRegistration),
      freeRegistrationCount: executor.$count(
        liveRegistrations,
        and(isRegistration, eq(liveRegistrations.usedFreeQuota, true)),
      ),
      participantCount: sql<number>`coalesce((${liveExams.rankingSummary} ->> 'participantCount')::int,
        ${executor.$count(attempts, isParticipant)}::int)`,
    })
    .from(liveExams)
    .innerJoin(mockTests, eq(mockTests.id, liveExams.mockTestId))
    .innerJoin(exams, eq(exams.id, mockTests.examId))
    .where(and(condition, keyset.where))
    .orderBy(...keyset.orderBy)
    .limit(keyset.limit);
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
