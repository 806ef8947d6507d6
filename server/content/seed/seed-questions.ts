import { sql } from 'drizzle-orm';
import { chunk } from 'es-toolkit';
import { computeSha256 } from '../../src/common/hash.js';
import type { Executor } from '../../src/database/database.js';
import { questions, questionVersions } from '../../src/database/schema/content.js';
import { questionContentSchema } from '../../src/questions/question-content.js';
import { createSearchTerms } from '../../src/questions/search-terms.js';
import type { ContentQuestion } from '../content-types.js';

const INSERT_CHUNK_SIZE = 1000;

/**
 * Inserts new questions, and adds a version to each one whose seeded values changed. A question
 * that an editor changed has a null `seed_hash` and is left alone. Returns the number written.
 */
export async function seedQuestions(
  transaction: Executor,
  contentQuestions: ContentQuestion[],
  now: Date,
): Promise<number> {
  let writtenCount = 0;
  for (const questionChunk of chunk(contentQuestions, INSERT_CHUNK_SIZE)) {
    const contents = new Map(
      questionChunk.map((item) => [item.id, questionContentSchema.parse(item)]),
    );
    const rows = questionChunk.map((question) => {
      const { id, topicId, level, groupId, problemTypeId } = question;
      const row = { id, topicId, level, groupId, problemTypeId };
      const seedHash = computeSha256(JSON.stringify([row, contents.get(id)]));
      const searchTerms = createSearchTerms(question);
      return {
        ...row,
        seedHash,
        searchTerms,
        status: 'published' as const,
        version: 1,
        updatedAt: now,
      };
    });
    const written = await transaction
      .insert(questions)
      .values(rows)
      .onConflictDoUpdate({
        target: questions.id,
        set: {
          topicId: sql`excluded.topic_id`,
          level: sql`excluded.level`,
          groupId: sql`excluded.group_id`,
          problemTypeId: sql`excluded.problem_type_id`,
          seedHash: sql`excluded.seed_hash`,
          searchTerms: sql`excluded.search_terms`,
          updatedAt: now,
          revision: sql`${questions.revision} + 1`,
          version: sql`${questions.version} + 1`,
        },
        setWhere: sql`${questions.seedHash} <> excluded.seed_hash`,
      })
      .returning({ id: questions.id, version: questions.version });
    const versions = written.flatMap(({ id, version }) => {
      const content = contents.get(id);
      return content ? [{ questionId: id, version, content, createdAt: now }] : [];
    });
    if (versions.length > 0) await transaction.insert(questionVersions).values(versions);
    writtenCount += versions.length;
  }
  return writtenCount;
}
