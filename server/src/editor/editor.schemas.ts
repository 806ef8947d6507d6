import { z } from 'zod';
import { createTextSchema, timestampOutputSchema } from '../common/schemas.js';

const titleTextSchema = createTextSchema(120).min(1);
export const titleInputSchema = z
  .object({ hi: titleTextSchema, en: titleTextSchema })
  .meta({ id: 'TitleInput' });

export const revisionSchema = z.int().describe('As last read; a stale one gets edit_conflict.');

export const clientIdSchema = z.uuid().optional().describe('Makes a retried request idempotent.');

export const auditSchema = z.object({
  updatedAt: timestampOutputSchema,
  updatedByName: z.string().nullable().describe('Null for the seed and for a deleted account.'),
});
