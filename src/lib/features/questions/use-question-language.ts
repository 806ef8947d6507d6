import { useState } from 'react';
import type { Language } from '@/src/lib/i18n/language';

/** Returns the language of one question and its setter. Other questions keep `defaultLanguage`. */
export function useQuestionLanguage(
  questionId: string,
  defaultLanguage: Language,
): [Language, (language: Language) => void] {
  const [languagesById, setLanguagesById] = useState<Record<string, Language>>({});
  return [
    languagesById[questionId] ?? defaultLanguage,
    (language) => setLanguagesById({ ...languagesById, [questionId]: language }),
  ];
}
