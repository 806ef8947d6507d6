import { and, eq, sql } from 'drizzle-orm';
import { attempt as tryCall } from 'es-toolkit';
import { randomUUID } from 'node:crypto';
import { createAttemptRow } from '../attempts/attempt-planner.js';
import type { StartAttemptRequest } from '../attempts/attempts.schemas.js';
import { renewSessions, type Session } from '../auth/sessions.repository.js';
import type { Executor } from '../database/database.js';
import { users } from '../database/schema/accounts.js';
import type { attempts } from '../database/schema/attempts.js';
import { liveRegistrations } from '../database/schema/live.js';
import { createLivePlan, openLiveExam } from './plan-live-attempt.js';

export interface LiveEntry {
  session: Session;
  request: StartAttemptRequest;
}

/**
 * Creates the attempts of registered users in a few statements, however many enter at once, and
 * returns the new attempt id of each entry. It returns undefined for every other case (a resume,
 * a user who is not registered, any refusal), which `startAttempt` then decides.
 */
export async function admitParticipants(
  transaction: Executor,
  entries: readonly LiveEntry[],
  now: Date,
): Promise<(string | undefined)[]> {
  const rows = new Map<LiveEntry, typeof attempts.$inferInsert>();
  const registrations = await lockRegisteredUsers(transaction, entries);
  for (const [liveExamId, userIds] of registrations) {
    const liveExam = await openLiveExam(transaction, liveExamId, now);
    for (const entry of entries) {
      const { session, request } = entry;
      if (request.refId !== liveExamId || !userIds.has(session.userId)) continue;
      const [, plan] = tryCall(() => createLivePlan(liveExam, request, session.isEditor, now));
      if (!plan) continue;
      rows.set(entry, {
        ...createAttemptRow(plan, session.userId, request, now),
        id: randomUUID(),
      });
    }
  }
  if (rows.size === 0) return entries.map(() => undefined);

  const insertedIds = new Set(await insertLiveAttempts(transaction, [...rows.values()]));
  const sessions = [...rows.keys()].map(({ session }) => session);
  await renewSessions(transaction, sessions, now);

  return entries
    .map((entry) => rows.get(entry)?.id)
    .map((id) => (id && insertedIds.has(id) ? id : undefined));
}

/** Takes the user lock of `startAttempt`, in id order. Returns user ids by live exam id. */
async function lockRegisteredUsers(
  transaction: Executor,
  entries: readonly LiveEntry[],
): Promise<Map<string, Set<string>>> {
  const userIds = entries.map(({ session }) => session.userId);
  const liveExamIds = entries.map(({ request }) => request.refId);
  const rows = await transaction
    .select({ userId: users.id, liveExamId: liveRegistrations.liveExamId })
    .from(
      sql`unnest(${sql.param(userIds)}::uuid[], ${sql.param(liveExamIds)}::uuid[]) as entry(user_id, live_exam_id)`,
    )
    .innerJoin(users, eq(users.id, sql`entry.user_id`))
    .innerJoin(
      liveRegistrations,
      and(
        eq(liveRegistrations.userId, users.id),
        eq(liveRegistrations.liveExamId, sql`entry.live_exam_id`),
      ),
    )
    .orderBy(users.id)
    .for('no key update', { of: users });
  const registrations = new Map<string, Set<string>>();
  for (const { liveExamId, userId } of rows) {
    registrations.set(liveExamId, (registrations.get(liveExamId) ?? new Set<string>()).add(userId));
  }
  return registrations;
}

/** Sends the rows as one JSON value: building a VALUES list took a fifth of the server's CPU. */
async function insertLiveAttempts(
  transaction: Executor,
  rows: (typeof attempts.$inferInsert)[],
): Promise<string[]> {
  const inserted = await transaction.execute<{ id: string }>(sql`
    insert into attempts (id, user_id, kind, ref_id, client_id, snapshot_id, section_choices,
      started_at, timing_group_ends, deadline, answers_close_at, due_at, is_compared)
    select * from json_to_recordset(${JSON.stringify(rows)}) as input(id uuid, "userId" uuid,
      kind attempt_kind, "refId" text, "clientId" uuid, "snapshotId" uuid, "sectionChoices" jsonb,
      "startedAt" timestamptz, "timingGroupEnds" timestamptz[], deadline timestamptz,
      "answersCloseAt" timestamptz, "dueAt" timestamptz, "isCompared" boolean)
    on conflict do nothing
    returning id`);
  return inserted.rows.map(({ id }) => id);
}
