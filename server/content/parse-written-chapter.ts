import { parse } from 'yaml';
import { z } from 'zod';
import {
  bilingualTextSchema,
  localizedTextSchema,
  type LocalizedText,
} from '../src/common/localized-text.js';
import {
  levelSchema,
  OPTION_COUNT,
  OPTION_LETTERS,
  type SourceLang,
} from '../src/questions/question-content.js';
import type { ContentChapter, ContentQuestion } from './content-types.js';
import { orderOptions } from './order-options.js';

const languageBlockSchema = z.strictObject({
  stem: z.string(),
  options: z.array(z.string()).length(OPTION_COUNT),
  solution: z.string(),
});

const writtenQuestionSchema = z.strictObject({
  id: z.string().regex(/-\d+$/),
  topicId: z.string(),
  level: levelSchema,
  groupId: z.string().optional(),
  reserved: z.stringbool().default(false),
  /** When absent, the first option is correct and the options are shuffled. */
  key: z.enum(OPTION_LETTERS).optional(),
  en: languageBlockSchema.optional(),
  hi: languageBlockSchema.optional(),
});

const writtenChapterSchema = z.strictObject({
  id: z.string(),
  subjectId: z.string(),
  title: bilingualTextSchema,
  topics: z.array(z.strictObject({ id: z.string(), title: bilingualTextSchema })),
  groups: z.array(z.strictObject({ id: z.string(), passage: localizedTextSchema })).default([]),
  questions: z.array(writtenQuestionSchema),
});

type WrittenQuestion = z.infer<typeof writtenQuestionSchema>;
type WrittenChapter = z.infer<typeof writtenChapterSchema>;

export function parseWrittenChapter(yamlText: string): ContentChapter {
  // The failsafe schema reads every scalar as a string, so `1.50` and `No` stay as written.
  const document: unknown = parse(yamlText.normalize('NFC'), { schema: 'failsafe' });
  const chapter = writtenChapterSchema.parse(document);
  const { id, subjectId, title, topics } = chapter;
  const questions = chapter.questions.map((question) => toContentQuestion(chapter, question));
  return { id, subjectId, title, topics, questions };
}

function toContentQuestion(chapter: WrittenChapter, question: WrittenQuestion): ContentQuestion {
  const { id, topicId, level, groupId, key, en, hi } = question;
  const group = chapter.groups.find((candidate) => candidate.id === groupId);
  if (groupId && !group) throw new Error(`Question ${id} has unknown groupId ${groupId}`);

  const options: LocalizedText[] = OPTION_LETTERS.map((_letter, index) => ({
    hi: hi?.options[index],
    en: en?.options[index],
  }));
  const ordinal = Number(id.slice(id.lastIndexOf('-') + 1));
  return {
    id,
    topicId,
    level,
    groupId,
    isReserved: question.reserved,
    sourceLang: getSourceLang(question),
    stimulus: group && { passage: group.passage },
    stem: { hi: hi?.stem, en: en?.stem },
    ...(key
      ? { options, correctIndex: OPTION_LETTERS.indexOf(key) }
      : orderOptions(chapter.id, ordinal, options[0], options.slice(1))),
    solution: { hi: hi?.solution, en: en?.solution },
  };
}

function getSourceLang({ en, hi }: WrittenQuestion): SourceLang {
  if (en && hi) return 'both';
  return hi ? 'hi' : 'en';
}
