import { z } from 'zod';

export const LANGUAGES = ['hi', 'en'] as const;
export const languageSchema = z.enum(LANGUAGES).meta({ id: 'Language' });
export type Language = z.infer<typeof languageSchema>;

/** Text that exists in both languages, such as a title. */
export const bilingualTextSchema = z
  .object({ hi: z.string(), en: z.string() })
  .meta({ id: 'BilingualText' });
export type BilingualText = z.infer<typeof bilingualTextSchema>;

/** Question text. A single-language question omits the other language. */
export const localizedTextSchema = bilingualTextSchema.partial().meta({ id: 'LocalizedText' });
export type LocalizedText = z.infer<typeof localizedTextSchema>;
