import { and, eq, inArray, lt, lte, or } from 'drizzle-orm';
import { addMs } from '../common/time.js';
import type { Executor } from '../database/database.js';
import {
  questionImportChunks,
  questionImports,
  type QuestionImportRow,
} from '../database/schema/imports.js';
import { HEARTBEAT_TIMEOUT_MS, UPLOAD_LIFETIME_MS } from './import-limits.js';

const CHUNK_BYTES = 512 * 1024;

export async function insertImport(
  executor: Executor,
  userId: string,
  now: Date,
): Promise<QuestionImportRow> {
  const [row] = await executor
    .insert(questionImports)
    .values({ userId, heartbeatAt: now, expiresAt: addMs(now, UPLOAD_LIFETIME_MS) })
    .returning();
  return row;
}

/** Each chunk is its own statement, so a slow upload holds no connection. */
export async function saveFile(
  executor: Executor,
  importId: string,
  stream: AsyncIterable<Buffer>,
): Promise<void> {
  let chunkIndex = 0;
  let parts: Buffer[] = [];
  let byteCount = 0;
  const flushParts = async (): Promise<void> => {
    await executor
      .insert(questionImportChunks)
      .values({ importId, chunkIndex: chunkIndex++, bytes: Buffer.concat(parts) });
    parts = [];
    byteCount = 0;
  };
  for await (const part of stream) {
    parts.push(part);
    byteCount += part.length;
    if (byteCount >= CHUNK_BYTES) await flushParts();
  }
  await flushParts();
}

export async function loadFile(executor: Executor, importId: string): Promise<Buffer> {
  const chunks = await executor
    .select({ bytes: questionImportChunks.bytes })
    .from(questionImportChunks)
    .where(eq(questionImportChunks.importId, importId))
    .orderBy(questionImportChunks.chunkIndex);
  return Buffer.concat(chunks.map(({ bytes }) => bytes));
}

export async function findImport(
  executor: Executor,
  id: string,
  userId: string,
  now: Date,
): Promise<QuestionImportRow | undefined> {
  const [row] = await executor
    .select()
    .from(questionImports)
    .where(and(eq(questionImports.id, id), eq(questionImports.userId, userId)));
  return row?.expiresAt > now ? row : undefined;
}

/** Marks the import as running. Returns false if it is completed or another process runs it. */
export async function claimImport(executor: Executor, id: string, now: Date): Promise<boolean> {
  const { state, heartbeatAt } = questionImports;
  const isAbandoned = and(eq(state, 'running'), lt(heartbeatAt, addMs(now, -HEARTBEAT_TIMEOUT_MS)));
  const { rowCount } = await executor
    .update(questionImports)
    .set({
      state: 'running',
      processedRowCount: 0,
      rowCount: null,
      report: null,
      heartbeatAt: now,
      expiresAt: addMs(now, UPLOAD_LIFETIME_MS),
    })
    .where(
      and(
        eq(questionImports.id, id),
        or(inArray(state, ['uploaded', 'rejected', 'failed']), isAbandoned),
      ),
    );
  return rowCount === 1;
}

/** Has no effect once the import has left the `running` state. */
export async function updateRunningImport(
  executor: Executor,
  id: string,
  values: Partial<QuestionImportRow>,
): Promise<void> {
  await executor
    .update(questionImports)
    .set(values)
    .where(and(eq(questionImports.id, id), eq(questionImports.state, 'running')));
}

export async function deleteImport(executor: Executor, id: string): Promise<void> {
  await executor.delete(questionImports).where(eq(questionImports.id, id));
}

export async function deleteExpiredImports(executor: Executor, now: Date): Promise<void> {
  await executor.delete(questionImports).where(lte(questionImports.expiresAt, now));
}
