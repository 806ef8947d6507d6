import { and, eq, sql } from 'drizzle-orm';
import { updateAttempt } from '../attempts/attempts.repository.js';
import type { Executor } from '../database/database.js';
import { attempts, type Attempt } from '../database/schema/attempts.js';
import { LEVELS } from '../questions/question-content.js';
import { meetsUnlockRule, type LevelTotals } from './level-progress.js';

/** Progress is summed from the practice attempts themselves, so no set can be counted twice. */
export function listLevelTotals(
  executor: Executor,
  userId: string,
  chapterId?: string,
): Promise<LevelTotals[]> {
  return executor
    .select({
      chapterId: attempts.refId,
      level: attempts.level,
      answered: sql<number>`sum(${attempts.correctCount} + ${attempts.wrongCount})::int`,
      correct: sql<number>`sum(${attempts.correctCount})::int`,
      hasUnlockedNext: sql<boolean>`bool_or(${attempts.unlockedLevel} is not null)`,
    })
    .from(attempts)
    .where(
      and(
        eq(attempts.userId, userId),
        eq(attempts.kind, 'practice'),
        chapterId ? eq(attempts.refId, chapterId) : undefined,
      ),
    )
    .groupBy(attempts.refId, attempts.level);
}

/** Stores on a scored practice attempt the level that it unlocks, which then never locks again. */
export async function recordLevelUnlock(transaction: Executor, attempt: Attempt): Promise<void> {
  const chapterTotals = await listLevelTotals(transaction, attempt.userId, attempt.refId);
  const totals = chapterTotals.find((row) => row.level === attempt.level);
  const nextLevel = LEVELS.at(LEVELS.findIndex((level) => level === attempt.level) + 1);
  if (nextLevel && totals && !totals.hasUnlockedNext && meetsUnlockRule(totals)) {
    await updateAttempt(transaction, attempt.id, { unlockedLevel: nextLevel });
  }
}
