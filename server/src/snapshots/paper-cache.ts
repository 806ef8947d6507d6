import { Injectable } from '@nestjs/common';
import { LRUCache } from 'lru-cache';
import { promisify } from 'node:util';
import { gzip } from 'node:zlib';
import { z } from 'zod';
import { bilingualTextSchema } from '../common/localized-text.js';
import type { Database } from '../database/database.js';
import { InjectDatabase } from '../database/database.module.js';
import { createOutlineView, outlineViewSchema } from '../exams/outline-view.js';
import { questionPromptSchema } from '../questions/question-content.js';
import { getSnapshot, listSnapshotQuestions } from './snapshots.repository.js';

const MAX_CACHE_BYTES = 32 * 1024 * 1024;

export const paperSchema = outlineViewSchema
  .extend({
    title: bilingualTextSchema,
    questions: z.array(
      questionPromptSchema
        .extend({ id: z.string(), sectionIndex: z.int() })
        .meta({ id: 'PaperQuestion' }),
    ),
  })
  .meta({ id: 'Paper' });

export interface EncodedPaper {
  json: Buffer;
  gzip: Buffer;
}

/** A snapshot is immutable, so its paper is serialized and compressed once for all its attempts. */
@Injectable()
export class PaperCache {
  private readonly papers = new LRUCache<string, EncodedPaper>({
    maxSize: MAX_CACHE_BYTES,
    sizeCalculation: (paper): number => paper.json.length + paper.gzip.length,
    fetchMethod: (snapshotId): Promise<EncodedPaper> => this.encodePaper(snapshotId),
    ignoreFetchAbort: true,
  });

  constructor(@InjectDatabase() private readonly database: Database) {}

  getPaper(snapshotId: string): Promise<EncodedPaper> {
    return this.papers.forceFetch(snapshotId);
  }

  private async encodePaper(snapshotId: string): Promise<EncodedPaper> {
    const { title, outline } = await getSnapshot(this.database, snapshotId);
    const questions = await listSnapshotQuestions(this.database, snapshotId);
    // Parsing removes `correctIndex` and `solution`, which the schema does not list.
    const paper = paperSchema.parse({
      ...createOutlineView(outline),
      title,
      questions: questions.map(({ id, sectionIndex, content }) => ({
        ...content,
        id,
        sectionIndex,
      })),
    });
    const json = Buffer.from(JSON.stringify(paper));
    return { json, gzip: await promisify(gzip)(json, { level: 9 }) };
  }
}
