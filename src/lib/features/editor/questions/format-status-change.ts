import type { TFunction } from 'i18next';
import type { QuestionStatus, StatusChange } from '@/src/lib/api/api';
import type { Language } from '@/src/lib/i18n/language';

/** Describes what a status change did to the mocks; empty when it affected none. */
export function formatMockChanges(
  t: TFunction,
  language: Language,
  { replacedCount, shortMocks }: Pick<StatusChange, 'replacedCount' | 'shortMocks'>,
): string[] {
  const titles = shortMocks.map(({ title }) => title[language]).join(', ');
  return [
    replacedCount > 0 && t('editorQuestions.replaced', { count: replacedCount }),
    shortMocks.length > 0 && t('editorQuestions.shortMocks', { titles }),
  ].filter((sentence) => sentence !== false);
}

export function formatStatusChange(
  t: TFunction,
  language: Language,
  status: QuestionStatus,
  change: StatusChange,
): string {
  const { changedCount, incompleteCount } = change;
  const sentences = [
    changedCount > 0 && t(`editorQuestions.change.${status}.done`, { count: changedCount }),
    incompleteCount > 0 && t('editorQuestions.leftIncomplete', { count: incompleteCount }),
    ...formatMockChanges(t, language, change),
  ];
  return sentences.filter(Boolean).join(' ') || t('editorQuestions.statusUnchanged');
}
