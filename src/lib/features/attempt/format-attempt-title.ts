import type { TFunction } from 'i18next';
import type { Attempt } from '@/src/lib/api/api';
import type { Language } from '@/src/lib/i18n/language';

/** Distinguishes a retry from its source, and the practice sets of one chapter by their level. */
export function formatAttemptTitle(
  t: TFunction,
  language: Language,
  { kind, title, level }: Pick<Attempt, 'kind' | 'title' | 'level'>,
): string {
  if (kind === 'retry') {
    return t('practice.retryTitle', { title: title[language] });
  }
  return level ? `${title[language]} · ${t(`common.levels.${level}`)}` : title[language];
}
