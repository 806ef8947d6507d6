import { z } from 'zod';

/** The id of an exam, subject, chapter, topic, question or mock. */
export const slugSchema = z.string().regex(/^[\w-]{1,120}$/);

/** In a response: a Date, sent as ISO 8601. */
export const timestampOutputSchema = z
  .date()
  .transform((time) => time.toISOString())
  .pipe(z.string().meta({ format: 'date-time' }));

/** In a request: ISO 8601, received as a Date. */
export const timestampInputSchema = z.iso
  .datetime({ offset: true })
  .transform((text) => new Date(text));

/** Text that a user typed, trimmed and in NFC. PostgreSQL cannot store NUL or lone surrogates. */
export function createTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .normalize('NFC')
    .max(maxLength)
    .refine((text) => !/[\0\p{Surrogate}]/u.test(text), 'Contains NUL or a lone surrogate');
}
