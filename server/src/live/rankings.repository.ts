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

/** Ranks the distinct scores, of which there are a few hundred, in place of every participant. */
export async function insertRankings(transaction: Executor, liveExamId: string): Promise<void> {
  await transaction.execute(sql`
    with participant as (
      select id, score_units from attempts where ${matchLiveAttempts(liveExamId)} and is_compared
    ),
    score as materialized (
      select score_units,
        sum(count(*)) over (order by score_units desc) - count(*) as higher_count,
        sum(count(*)) over (order by score_units) - count(*) as lower_count,
        sum(count(*)) over () as participant_count
      from participant group by score_units
    )
    insert into live_rankings (live_exam_id, attempt_id, score_units, rank, percentile)
    select ${liveExamId}, id, score_units, higher_count + 1,
      round(lower_count * 100 / participant_count, 2)
    from participant join score using (score_units)`);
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
