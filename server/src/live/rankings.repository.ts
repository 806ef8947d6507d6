import { and, count, eq, inArray, sql, type SQL } from 'drizzle-orm';
import type { Executor } from '../database/database.js';
import { attempts } from '../database/schema/attempts.js';
import { liveExams, liveRankings } from '../database/schema/live.js';
import type { RankingSummary, ScoreFrequency } from './ranking-summary.js';

export interface PublishedRanking {
  attemptId: string;
  summary: RankingSummary | null;
  /** Null for an editor, who is not a participant. */
  rank: number | null;
  percentile: number | null;
}

export function matchLiveAttempts(liveExamId: string): SQL {
  return and(eq(attempts.refId, liveExamId), eq(attempts.kind, 'live')) as SQL;
}

/** `rank() - 1` in ascending order counts the lower scores; `percent_rank()` would divide by n - 1. */
export async function insertRankings(transaction: Executor, liveExamId: string): Promise<void> {
  await transaction.execute(sql`
    insert into live_rankings (live_exam_id, attempt_id, score_units, rank, percentile)
    select ${liveExamId}, id, score_units,
      rank() over (order by score_units desc),
      round((rank() over (order by score_units) - 1) * 100.0 / count(*) over (), 2)
    from attempts
    where ${matchLiveAttempts(liveExamId)} and is_compared`);
}

export function listScoreFrequencies(
  executor: Executor,
  liveExamId: string,
): Promise<ScoreFrequency[]> {
  return executor
    .select({ scoreUnits: liveRankings.scoreUnits, participantCount: count() })
    .from(liveRankings)
    .where(eq(liveRankings.liveExamId, liveExamId))
    .groupBy(liveRankings.scoreUnits);
}

export function listPublishedRankings(
  executor: Executor,
  attemptIds: readonly string[],
): Promise<PublishedRanking[]> {
  return executor
    .select({
      attemptId: attempts.id,
      summary: liveExams.rankingSummary,
      rank: liveRankings.rank,
      percentile: liveRankings.percentile,
    })
    .from(attempts)
    .innerJoin(liveExams, eq(sql`${liveExams.id}::text`, attempts.refId))
    .leftJoin(liveRankings, eq(liveRankings.attemptId, attempts.id))
    .where(inArray(attempts.id, attemptIds));
}
