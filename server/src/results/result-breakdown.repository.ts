import type { BilingualText } from '../common/localized-text.js';
import { SECOND_MS } from '../common/time.js';
import type { Database } from '../database/database.js';

export const QUICK_ANSWER_SECONDS = 15;
const COSTLIEST_TOPIC_COUNT = 3;

export interface ScoreTotals {
  questionCount: number;
  correctCount: number;
  wrongCount: number;
  scoreUnits: number;
  negativeUnits: number;
  maxScoreUnits: number;
}

export interface ResultBreakdown {
  attemptId: string;
  /** In section order. */
  sections: (ScoreTotals & { timeSpentMs: number; quickWrongCount: number })[];
  costliestTopics: {
    topicId: string;
    chapterId: string;
    title: BilingualText;
    lostUnits: number;
  }[];
}

/** Aggregated here, since reading 100 rows per result costs the server more than the whole request. */
const LIST_BREAKDOWNS_SQL = `
  select input.attempt_id as "attemptId", breakdown.*
  from unnest($1::uuid[]) as input(attempt_id), lateral (
    with graded as (select * from graded_questions where attempt_id = input.attempt_id),
    section as (
      select section_index as "sectionIndex", count(*) as "questionCount",
        count(*) filter (where outcome = 'correct') as "correctCount",
        count(*) filter (where outcome = 'wrong') as "wrongCount",
        count(*) filter (where outcome = 'wrong' and time_spent_ms < $2) as "quickWrongCount",
        sum(score_units) as "scoreUnits", -sum(least(score_units, 0)) as "negativeUnits",
        sum(correct_units) as "maxScoreUnits", sum(time_spent_ms) as "timeSpentMs"
      from graded group by section_index
    ),
    loss as (
      select (select topic_id from questions where id = question_id) as topic_id,
        sum(correct_units - score_units) as lost_units, min(question_index) as first_index
      from graded where outcome = 'wrong'
      group by topic_id order by lost_units desc, first_index limit $3
    )
    select (select coalesce(json_agg(section order by "sectionIndex"), '[]') from section) as sections,
      (select coalesce(json_agg((
        select json_build_object(
          'topicId', id, 'chapterId', chapter_id, 'title', title, 'lostUnits', lost_units)
        from topics where id = topic_id
      ) order by lost_units desc, first_index), '[]') from loss) as "costliestTopics"
  ) breakdown`;

/** Returns one breakdown per id, in no particular order. */
export async function listResultBreakdowns(
  database: Database,
  attemptIds: readonly string[],
): Promise<ResultBreakdown[]> {
  const result = await database.$client.query<ResultBreakdown>({
    name: 'list-result-breakdowns',
    text: LIST_BREAKDOWNS_SQL,
    values: [attemptIds, QUICK_ANSWER_SECONDS * SECOND_MS, COSTLIEST_TOPIC_COUNT],
  });
  return result.rows;
}
