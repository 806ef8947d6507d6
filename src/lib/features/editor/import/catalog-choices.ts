import type { CatalogEntry, Level } from '@/src/lib/api/api';
import type { Choice } from '@/src/lib/components/choice-sheet';
import type { Language } from '@/src/lib/i18n/language';
import type { TFunction } from 'i18next';

export function getCatalogChoices(entries: CatalogEntry[], language: Language): Choice<string>[] {
  return entries.map(({ id, title }) => ({ value: id, label: title[language] }));
}

export function getLevelChoices(t: TFunction): Choice<Level>[] {
  return (['easy', 'medium', 'hard', 'advanced'] as const).map((value) => ({
    value,
    label: t(`common.levels.${value}`),
  }));
}
