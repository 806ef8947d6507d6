import { and, eq, inArray, isNotNull, sql } from 'drizzle-orm';
import type { Executor } from '../database/database.js';
import { attempts } from '../database/schema/attempts.js';
import { answerHistory } from '../database/schema/study.js';
import { scoreDueAttemptsOfUser } from './scoring.repository.js';

/**
 * Brings a user's `answer_history` up to date; call it before reading that table. Recording on
 * demand keeps the 100 inserts per participant out of the close of a live exam.
 */
export async function recordAnswerHistory(
  executor: Executor,
  userId: string,
  now: Date,
): Promise<void> {
  await scoreDueAttemptsOfUser(executor, userId, now);
  const isUnrecorded = and(
    eq(attempts.userId, userId),
    isNotNull(attempts.scoreUnits),
    eq(attempts.isRecorded, false),
  );
  if ((await executor.$count(attempts, isUnrecorded)) === 0) return;

  await executor.transaction(async (transaction) => {
    const rows = await transaction
      .update(attempts)
      .set({ isRecorded: true })
      .where(isUnrecorded)
      .returning({ id: attempts.id });
    const attemptIds = rows.map((row) => row.id);
    await transaction.delete(answerHistory).where(inArray(answerHistory.attemptId, attemptIds));
    await transaction.execute(sql`
      insert into answer_history (attempt_id, user_id, question_id, topic_id, answered_at,
        time_spent_ms, is_correct, is_analyzed)
      select attempts.id, attempts.user_id, questions.id, questions.topic_id, graded.answered_at,
        graded.time_spent_ms, graded.outcome = 'correct', attempts.kind <> 'retry'
      from attempts
      join graded_questions graded on graded.attempt_id = attempts.id
      join questions on questions.id = graded.question_id
      where graded.attempt_id = any(${sql.param(attemptIds)}) and graded.outcome <> 'skipped'`);
  });
}
