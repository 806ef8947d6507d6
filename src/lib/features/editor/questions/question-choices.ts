import { useTranslation } from 'react-i18next';
import {
  useGetCatalogQuery,
  type CatalogEntry,
  type Level,
  type QuestionStatus,
} from '@/src/lib/api/api';
import type { Choice } from '@/src/lib/components/choice-sheet';
import { useLanguage } from '@/src/lib/i18n/use-language';

export const LEVELS: Level[] = ['easy', 'medium', 'hard', 'advanced'];
export const QUESTION_STATUSES: QuestionStatus[] = ['draft', 'published', 'withdrawn'];

/** The fields that lose their value when the key's field changes. */
export const DEPENDENT_FIELDS = {
  subjectId: ['chapterId', 'topicId'],
  chapterId: ['topicId'],
  topicId: [],
  level: [],
  status: [],
} as const;

interface QuestionChoices {
  subjectId: Choice<string>[];
  chapterId: Choice<string>[];
  topicId: Choice<string>[];
  level: Choice<Level>[];
  status: Choice<QuestionStatus>[];
}

/** Returns the choices of each field, narrowed by the chosen subject and chapter. */
export function useQuestionChoices(subjectId?: string, chapterId?: string): QuestionChoices {
  const { t } = useTranslation();
  const language = useLanguage();
  const subjects = useGetCatalogQuery().data?.subjects ?? [];
  const chapters = subjects
    .filter(({ id }) => !subjectId || id === subjectId)
    .flatMap((subject) => subject.chapters);
  const topics = chapters.find(({ id }) => id === chapterId)?.topics ?? [];
  const createChoice = ({ id, title }: CatalogEntry): Choice<string> => ({
    value: id,
    label: title[language],
  });
  return {
    subjectId: subjects.map(createChoice),
    chapterId: chapters.map(createChoice),
    topicId: topics.map(createChoice),
    level: LEVELS.map((value) => ({ value, label: t(`common.levels.${value}`) })),
    status: QUESTION_STATUSES.map((value) => ({
      value,
      label: t(`editorQuestions.status.${value}`),
    })),
  };
}
