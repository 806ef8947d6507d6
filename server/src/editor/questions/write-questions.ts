import { inArray, or, sql, type SQL } from 'drizzle-orm';
import { chunk, isEqual, omit } from 'es-toolkit';
import { randomBytes } from 'node:crypto';
import type { Executor } from '../../database/database.js';
import { questions, questionVersions } from '../../database/schema/content.js';
import { ApiError } from '../../http/api-error.js';
import type { Level, QuestionContent, Stimulus } from '../../questions/question-content.js';
import { findQuestionDefects } from '../../questions/question-defects.js';
import { isCurrentVersion } from '../../questions/questions.repository.js';
import { createSearchTerms } from '../../questions/search-terms.js';

const CHUNK_SIZE = 250;

/** An `externalId` or `groupId` that is undefined keeps its stored value. */
export interface QuestionDraft {
  /** The question to write. Without it, `externalId` selects the question. */
  id?: string;
  externalId?: string | null;
  groupId?: string | null;
  topicId: string;
  level: Level;
  content: QuestionContent;
}

export interface WrittenQuestion {
  id: string;
  outcome: 'created' | 'updated' | 'unchanged';
}

export interface StoredQuestion extends Required<QuestionDraft> {
  status: (typeof questions.$inferSelect)['status'];
  version: number;
  revision: number;
}

interface QuestionChange {
  stored: StoredQuestion | undefined;
  next: Required<QuestionDraft>;
}

/**
 * Creates questions as drafts or updates them, and returns one result per draft, in order. A stored
 * figure is kept, and a changed stimulus is copied to the rest of its group. Throws
 * `question_incomplete` if a published question would get a defect. `drafts` must name each
 * question once.
 */
export async function writeQuestions(
  transaction: Executor,
  drafts: QuestionDraft[],
  editorId: string | null,
  now: Date,
): Promise<WrittenQuestion[]> {
  const generateId = createIdGenerator(now);
  const written: WrittenQuestion[] = [];
  const changedStimuli = new Map<string, Stimulus | undefined>();
  for (const draftChunk of chunk(drafts, CHUNK_SIZE)) {
    const changes = await planChanges(transaction, draftChunk, generateId);
    await saveChanges(transaction, changes, editorId, now);
    for (const change of changes) {
      const { id, groupId, content } = change.next;
      written.push({ id, outcome: getOutcome(change) });
      if (groupId && !isEqual(content.stimulus, change.stored?.content.stimulus)) {
        changedStimuli.set(groupId, content.stimulus);
      }
    }
  }
  for (const groupIds of chunk([...changedStimuli.keys()], CHUNK_SIZE)) {
    const members = await lockQuestions(transaction, inArray(questions.groupId, groupIds));
    const changes = members.map((stored) => {
      const content = { ...stored.content, stimulus: changedStimuli.get(stored.groupId ?? '') };
      return { stored, next: mergeDraft({ ...stored, content }, stored, stored.id) };
    });
    await saveChanges(transaction, changes, editorId, now);
  }
  return written;
}

/** Locks the questions that match `condition`, in id order, and returns their current versions. */
export async function lockQuestions(
  transaction: Executor,
  condition: SQL | undefined,
): Promise<StoredQuestion[]> {
  // The join is a second statement: it must see a version committed while the lock was awaited.
  const locked = await transaction
    .select({ id: questions.id })
    .from(questions)
    .where(condition)
    .orderBy(questions.id)
    .for('no key update');
  const { id, externalId, groupId, topicId, level, status, version, revision } = questions;
  const { content } = questionVersions;
  return transaction
    .select({ id, externalId, groupId, topicId, level, status, version, revision, content })
    .from(questions)
    .innerJoin(questionVersions, isCurrentVersion)
    .where(sql`${id} = any(${sql.param(locked.map((row) => row.id))})`);
}

export function requireComplete(questionId: string, content: QuestionContent): void {
  const details = findQuestionDefects(content);
  if (details.length > 0) {
    throw new ApiError('question_incomplete', `Question ${questionId} has defects`, { details });
  }
}

/** The ids ascend, because the questions of a group are ordered by id. */
function createIdGenerator(now: Date): () => string {
  const prefix = `q-${now.getTime().toString(36)}${randomBytes(4).toString('hex')}`;
  let count = 0;
  return () => `${prefix}-${String(count++).padStart(5, '0')}`;
}

async function planChanges(
  transaction: Executor,
  drafts: QuestionDraft[],
  generateId: () => string,
): Promise<QuestionChange[]> {
  const ids = drafts.flatMap((draft) => draft.id ?? []);
  const externalIds = drafts.flatMap((draft) => draft.externalId ?? []);
  const storedQuestions = await lockQuestions(
    transaction,
    or(inArray(questions.id, ids), inArray(questions.externalId, externalIds)),
  );
  return drafts.map((draft) => {
    const stored = storedQuestions.find(({ id, externalId }) =>
      draft.id ? id === draft.id : externalId !== null && externalId === draft.externalId,
    );
    return { stored, next: mergeDraft(draft, stored, stored?.id ?? draft.id ?? generateId()) };
  });
}

function mergeDraft(
  draft: QuestionDraft,
  stored: StoredQuestion | undefined,
  id: string,
): Required<QuestionDraft> {
  const { externalId = stored?.externalId ?? null, groupId = stored?.groupId ?? null } = draft;
  const {
    passage,
    table,
    figure = stored?.content.stimulus?.figure,
  } = draft.content.stimulus ?? {};
  const stimulus = passage || table || figure ? { passage, table, figure } : undefined;
  const merged = { ...draft.content, stimulus };
  // The JSON round trip removes undefined values, as jsonb does, for the comparison with `stored`.
  const content = stored ? (JSON.parse(JSON.stringify(merged)) as QuestionContent) : merged;
  return { id, externalId, groupId, topicId: draft.topicId, level: draft.level, content };
}

function getOutcome({ stored, next }: QuestionChange): WrittenQuestion['outcome'] {
  if (!stored) return 'created';
  return isEqual(omit(stored, ['status', 'version', 'revision']), next) ? 'unchanged' : 'updated';
}

async function saveChanges(
  transaction: Executor,
  changes: QuestionChange[],
  editorId: string | null,
  now: Date,
): Promise<void> {
  const rows = changes
    .filter((change) => getOutcome(change) !== 'unchanged')
    .map(({ stored, next }) => {
      if (stored?.status === 'published') requireComplete(next.id, next.content);
      const isNewVersion = !isEqual(stored?.content, next.content);
      const version = (stored?.version ?? 0) + Number(isNewVersion);
      return { ...next, version, isNewVersion, searchTerms: createSearchTerms(next.content) };
    });
  if (rows.length === 0) return;

  await saveExternalIds(transaction, changes);
  await transaction.execute(sql`
    with changes as (
      select * from jsonb_to_recordset(${JSON.stringify(rows)}) as change(
        id text, "externalId" text, "groupId" text, "topicId" text, level level, version int,
        "isNewVersion" boolean, "searchTerms" tsvector, content jsonb)
    ), upserted as (
      insert into questions (id, external_id, group_id, topic_id, level, status, version,
        search_terms, updated_by, updated_at)
      select id, "externalId", "groupId", "topicId", level, 'draft', version,
        "searchTerms", ${editorId}, ${now}
      from changes
      on conflict (id) do update set
        group_id = excluded.group_id, topic_id = excluded.topic_id,
        level = excluded.level, version = excluded.version,
        search_terms = excluded.search_terms, updated_by = excluded.updated_by,
        updated_at = excluded.updated_at, revision = questions.revision + 1, seed_hash = null
    )
    insert into question_versions (question_id, version, content, created_by, created_at)
    select id, version, content, ${editorId}, ${now} from changes where "isNewVersion"`);
}

/**
 * An upsert that sets a unique column locks its rows against new references, so no attempt on
 * them could start before the commit. This statement takes that lock only where the id changes.
 */
async function saveExternalIds(transaction: Executor, changes: QuestionChange[]): Promise<void> {
  const rows = changes
    .filter(({ stored, next }) => stored && stored.externalId !== next.externalId)
    .map(({ next }) => ({ id: next.id, externalId: next.externalId }));
  if (rows.length === 0) return;
  await transaction.execute(sql`
    update questions set external_id = "externalId"
    from jsonb_to_recordset(${JSON.stringify(rows)}) as change(id text, "externalId" text)
    where questions.id = change.id`);
}
