import type { LocalizedText, SourceLang } from '@/src/lib/api/api';
import type { Language } from '@/src/lib/i18n/language';

/** Returns `preferredLanguage` when the question has it, and otherwise its only language. */
export function resolveQuestionLanguage(
  sourceLang: SourceLang,
  preferredLanguage: Language,
): Language {
  return sourceLang === 'both' ? preferredLanguage : sourceLang;
}

export function getLocalizedText(text: LocalizedText, language: Language): string {
  return text[language] ?? text.hi ?? text.en ?? '';
}
