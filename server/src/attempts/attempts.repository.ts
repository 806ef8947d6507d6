import {
  and,
  count,
  desc,
  eq,
  getTableColumns,
  gt,
  inArray,
  isNotNull,
  isNull,
  or,
  sql,
} from 'drizzle-orm';
import type { Executor } from '../database/database.js';
import {
  answers,
  attempts,
  snapshotQuestions,
  testSnapshots,
  type Attempt,
  type TestSnapshot,
} from '../database/schema/attempts.js';
import { requireFound } from '../http/api-error.js';
import type { SavedAnswer, StartAttemptRequest } from './attempts.schemas.js';

export interface AttemptWithSnapshot extends Attempt {
  snapshot: TestSnapshot;
}

export const attemptWithSnapshotColumns = { ...getTableColumns(attempts), snapshot: testSnapshots };
export const isAttemptSnapshot = eq(testSnapshots.id, attempts.snapshotId);

/** With `forUpdate`, the row lock keeps answer saves out until the transaction ends. */
export async function getOwnAttempt(
  executor: Executor,
  userId: string,
  attemptId: string,
  { forUpdate = false } = {},
): Promise<Attempt> {
  const query = executor
    .select()
    .from(attempts)
    .where(and(eq(attempts.id, attemptId), eq(attempts.userId, userId)));
  const [attempt] = await (forUpdate ? query.for('no key update') : query);
  return requireFound(attempt, 'attempt', attemptId);
}

/** Builds the query once. The caller must check who owns each attempt. */
export function prepareAttemptLookup(
  executor: Executor,
): (attemptIds: readonly string[]) => Promise<AttemptWithSnapshot[]> {
  const query = executor
    .select(attemptWithSnapshotColumns)
    .from(attempts)
    .innerJoin(testSnapshots, isAttemptSnapshot)
    .where(sql`${attempts.id} = any(${sql.placeholder('attemptIds')})`)
    .prepare('find-attempts');
  return (attemptIds) => query.execute({ attemptIds });
}

/**
 * Returns the attempt that a start request must return in place of a new one: the attempt with its
 * `clientId`, an attempt in progress, or the single attempt that a live exam or daily test allows.
 */
export async function findReusableAttempt(
  executor: Executor,
  userId: string,
  { kind, refId, level, clientId }: StartAttemptRequest,
): Promise<Attempt | undefined> {
  const isSameTest = and(
    eq(attempts.kind, kind),
    eq(attempts.refId, refId),
    kind === 'practice' && level ? eq(attempts.level, level) : undefined,
    or(eq(attempts.state, 'in_progress'), inArray(attempts.kind, ['live', 'daily'])),
  );
  const rows = await executor
    .select()
    .from(attempts)
    .where(
      and(
        eq(attempts.userId, userId),
        or(isSameTest, clientId ? eq(attempts.clientId, clientId) : undefined),
      ),
    );
  return rows.find((row) => row.clientId === clientId) ?? rows.at(0);
}

export async function insertAttempt(
  executor: Executor,
  values: typeof attempts.$inferInsert,
): Promise<Attempt> {
  const [attempt] = await executor.insert(attempts).values(values).returning();
  return attempt;
}

export async function updateAttempt(
  executor: Executor,
  attemptId: string,
  values: Partial<Attempt>,
): Promise<void> {
  await executor.update(attempts).set(values).where(eq(attempts.id, attemptId));
}

export function listOpenAttempts(
  executor: Executor,
  userId: string,
  now: Date,
): Promise<(AttemptWithSnapshot & { answeredCount: number })[]> {
  const isAnswered = and(eq(answers.attemptId, attempts.id), isNotNull(answers.chosenIndex));
  return executor
    .select({ ...attemptWithSnapshotColumns, answeredCount: executor.$count(answers, isAnswered) })
    .from(attempts)
    .innerJoin(testSnapshots, isAttemptSnapshot)
    .where(
      and(
        eq(attempts.userId, userId),
        eq(attempts.state, 'in_progress'),
        or(isNull(attempts.deadline), gt(attempts.deadline, now)),
      ),
    )
    .orderBy(desc(attempts.startedAt));
}

/** Returns no row for an attempt that has saved nothing. */
export function countAnsweredQuestions(
  executor: Executor,
  attemptIds: readonly string[],
): Promise<{ attemptId: string; answeredCount: number }[]> {
  return executor
    .select({ attemptId: answers.attemptId, answeredCount: count(answers.chosenIndex) })
    .from(answers)
    .where(inArray(answers.attemptId, attemptIds))
    .groupBy(answers.attemptId);
}

export function listSavedAnswers(executor: Executor, attempt: Attempt): Promise<SavedAnswer[]> {
  return executor
    .select({ ...getTableColumns(answers), questionId: snapshotQuestions.questionId })
    .from(answers)
    .innerJoin(
      snapshotQuestions,
      and(
        eq(snapshotQuestions.snapshotId, attempt.snapshotId),
        eq(snapshotQuestions.questionIndex, answers.questionIndex),
      ),
    )
    .where(eq(answers.attemptId, attempt.id))
    .orderBy(answers.questionIndex);
}
