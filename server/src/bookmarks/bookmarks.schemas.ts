import { z } from 'zod';
import { bilingualTextSchema } from '../common/localized-text.js';
import { nextCursorSchema, pageQuerySchema } from '../common/pagination.js';
import { slugSchema, timestampInputSchema, timestampOutputSchema } from '../common/schemas.js';
import { solvedQuestionSchema } from '../questions/solved-question.js';

export const bookmarkQuerySchema = pageQuerySchema.extend({ subjectId: slugSchema.optional() });
export type BookmarkQuery = z.infer<typeof bookmarkQuerySchema>;

export const addBookmarkQuerySchema = z.object({
  createdAt: timestampInputSchema
    .optional()
    .describe('The createdAt of a removed bookmark, which restores its position in the list.'),
});
export type AddBookmarkQuery = z.infer<typeof addBookmarkQuerySchema>;

const bookmarkSchema = z
  .object({ question: solvedQuestionSchema, createdAt: timestampOutputSchema })
  .meta({ id: 'Bookmark' });
export type Bookmark = z.input<typeof bookmarkSchema>;

const bookmarkSubjectSchema = z
  .object({ id: z.string(), title: bilingualTextSchema, bookmarkCount: z.int() })
  .meta({ id: 'BookmarkSubject' });
export type BookmarkSubject = z.infer<typeof bookmarkSubjectSchema>;

export const bookmarkPageSchema = z
  .object({
    items: z.array(bookmarkSchema),
    nextCursor: nextCursorSchema,
    subjects: z.array(bookmarkSubjectSchema).describe('Of all bookmarks, whatever the filter.'),
  })
  .meta({ id: 'BookmarkPage' });
export type BookmarkPage = z.input<typeof bookmarkPageSchema>;
