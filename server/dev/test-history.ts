import { sql } from 'drizzle-orm';
import type { Executor } from '../src/database/database.js';

const RESULTS_PER_DAY = 10;

/** Copies the submitted attempt, without its answers, until its user has `count` results of it. */
export async function copyResult(
  executor: Executor,
  attemptId: string,
  count: number,
): Promise<void> {
  await executor.execute(sql`
    insert into attempts
    select copy.*
    from attempts, generate_series(1, ${count - 1}::int) copy_index,
      jsonb_populate_record(attempts, jsonb_build_object(
        'id', gen_random_uuid(),
        'client_id', null,
        'submitted_at', submitted_at - copy_index * interval '1 day' / ${RESULTS_PER_DAY})) copy
    where attempts.id = ${attemptId}`);
}

/** Bookmarks `count` published questions for the user. */
export async function insertTestBookmarks(
  executor: Executor,
  userId: string,
  count: number,
  now: Date,
): Promise<void> {
  await executor.execute(sql`
    insert into bookmarks (user_id, question_id, created_at)
    select ${userId}, id, ${now} from questions
    where status = 'published' order by md5(id) limit ${count}`);
}
