import { sql } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';
import type { Executor } from '../database/database.js';
import { lockEdits } from '../database/edit-lock.js';
import { chapters, topics } from '../database/schema/content.js';
import { loadCatalog } from './plan/import-bank.repository.js';
import { planImport } from './plan/plan-import.js';
import type { CatalogOptions, ImportReport } from './question-import.schemas.js';
import type { ImportAuthor } from './run-import.js';

/**
 * Creates the unknown chapters and topics of the file, with the file's name as both titles, and
 * returns a new dry run. A chapter stays unknown if neither its rows nor `options` name a subject.
 */
export async function createCatalogEntries(
  transaction: Executor,
  bytes: Buffer,
  options: CatalogOptions,
  { editorId, now }: ImportAuthor,
): Promise<ImportReport> {
  await lockEdits(transaction);
  const runDryRun = async (): Promise<ImportReport> =>
    (await planImport(transaction, bytes, options)).report;
  const audit = { updatedBy: editorId, updatedAt: now };
  const { subjects } = await loadCatalog(transaction);
  const defaultSubjectId = subjects.find(({ id }) => id === options.subjectId)?.id;

  let report = await runDryRun();
  for (const { name, subjectId = defaultSubjectId } of report.unknownChapters) {
    if (!subjectId) continue;
    await transaction.insert(chapters).values({
      id: `chapter-${randomUUID()}`,
      subjectId,
      title: { hi: name, en: name },
      position: sql`(select coalesce(max(position), 0) + 1 from chapters)`,
      ...audit,
    });
  }
  // The topics of a new chapter get their `chapterId` from a second dry run.
  if (report.unknownChapters.length > 0) report = await runDryRun();
  const newTopics = report.unknownTopics.flatMap(({ name, chapterId }) =>
    chapterId
      ? [{ id: `topic-${randomUUID()}`, chapterId, title: { hi: name, en: name }, ...audit }]
      : [],
  );
  if (newTopics.length === 0) return report;
  await transaction.insert(topics).values(newTopics);
  return runDryRun();
}
