import type { Database } from '../database/database.js';
import type { AnswerInput } from './answers.schemas.js';

export interface AnswerSave {
  userId: string;
  attemptId: string;
  receivedAt: Date;
  answers: AnswerInput[];
}

export interface SaveOutcome {
  saveIndex: number;
  hasUnknownQuestion: boolean;
  discardedCount: number;
}

/**
 * Ownership, deadlines and the upsert of many requests in one statement and one commit.
 * Attempts are locked in id order, so concurrent statements cannot deadlock, and a submit either
 * precedes a save or scores it.
 */
const SAVE_ANSWERS_SQL = `
  with input as (
    select * from unnest($1::int[], $2::uuid[], $3::uuid[], $4::float8[], $5::text[],
      $6::smallint[], $7::boolean[], $8::int[], $9::float8[], $10::int[])
    as input(save_index, attempt_id, user_id, received_ms, question_id,
      chosen_index, marked_for_review, client_seq, answered_ms, time_spent_ms)
  ),
  -- A closed attempt is not locked, so a late save never waits for the ranking of its exam.
  open_attempt as materialized (
    select id, timing_group_ends, answers_close_at, state from attempts
    where id = any($2::uuid[])
      and (state = 'in_progress' or (state = 'auto_submitted' and not is_sealed))
      and coalesce(answers_close_at, 'infinity')
        >= (select to_timestamp(min(received_ms) / 1000) from input)
    order by id for no key update
  ),
  checked as (
    select input.*, question.question_index, time.answered_at, time.received_at,
      open_attempt.state = 'auto_submitted' as is_after_scoring,
      bool_or(question.question_index is null) over (partition by save_index) as has_unknown_question,
      open_attempt.id is not null
        and time.received_at <= coalesce(open_attempt.answers_close_at, 'infinity')
        and time.answered_at
          <= coalesce(open_attempt.timing_group_ends[question.timing_group_index + 1], 'infinity')
        as is_accepted
    from input
    join attempts attempt on attempt.id = input.attempt_id and attempt.user_id = input.user_id
    left join open_attempt on open_attempt.id = input.attempt_id
    left join snapshot_questions question
      on question.snapshot_id = attempt.snapshot_id and question.question_id = input.question_id
    -- The earlier of the two times decides, so a wrong phone clock cannot lose an answer.
    cross join lateral (
      select to_timestamp(greatest(least(answered_ms, received_ms), 0) / 1000) as answered_at,
        to_timestamp(received_ms / 1000) as received_at
    ) time
  ),
  saved as (
    insert into answers (attempt_id, question_index, chosen_index, marked_for_review, client_seq,
      answered_at, time_spent_ms, saved_at)
    select distinct on (attempt_id, question_index) attempt_id, question_index, chosen_index,
      marked_for_review, client_seq, answered_at, time_spent_ms, received_at
    from checked where is_accepted and not has_unknown_question
    order by attempt_id, question_index, client_seq desc
    on conflict (attempt_id, question_index) do update set
      chosen_index = excluded.chosen_index, marked_for_review = excluded.marked_for_review,
      client_seq = excluded.client_seq, answered_at = excluded.answered_at,
      time_spent_ms = excluded.time_spent_ms, saved_at = excluded.saved_at
    where excluded.client_seq > answers.client_seq
    returning attempt_id
  ),
  -- A late answer makes the score due again, and takes a mock out of the average and top score.
  rescored as (
    update attempts set due_at = deadline, is_compared = is_compared and kind = 'live'
    where id = any(array(
      select attempt_id from checked where is_after_scoring intersect select attempt_id from saved
    ))
  )
  select save_index as "saveIndex", bool_or(has_unknown_question) as "hasUnknownQuestion",
    -- A repeat of a stored answer is not a loss, so it is not counted.
    count(distinct question_index) filter (where not is_accepted and not exists (
      select from answers stored
      where stored.attempt_id = checked.attempt_id
        and stored.question_index = checked.question_index
        and stored.client_seq >= checked.client_seq
    ))::int as "discardedCount"
  from checked group by save_index`;

/** Returns one outcome for each save whose attempt exists and belongs to its user. */
export async function saveAnswers(
  database: Database,
  saves: readonly AnswerSave[],
): Promise<SaveOutcome[]> {
  const rows = saves.flatMap((save, saveIndex) =>
    save.answers.map((answer) => ({ saveIndex, save, answer })),
  );
  const result = await database.$client.query<SaveOutcome>({
    name: 'save-answers',
    text: SAVE_ANSWERS_SQL,
    values: [
      rows.map(({ saveIndex }) => saveIndex),
      rows.map(({ save }) => save.attemptId),
      rows.map(({ save }) => save.userId),
      rows.map(({ save }) => save.receivedAt.getTime()),
      rows.map(({ answer }) => answer.questionId),
      rows.map(({ answer }) => answer.chosenIndex),
      rows.map(({ answer }) => answer.markedForReview),
      rows.map(({ answer }) => answer.clientSeq),
      rows.map(({ answer }) => Date.parse(answer.answeredAt)),
      rows.map(({ answer }) => answer.timeSpentMs),
    ],
  });
  return result.rows;
}
