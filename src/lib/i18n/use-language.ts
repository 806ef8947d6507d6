import { useTranslation } from 'react-i18next';
import type { Language } from './language';

/** Returns the UI language, which indexes any `BilingualText`: `exam.name[language]`. */
export function useLanguage(): Language {
  return useTranslation().i18n.language === 'hi' ? 'hi' : 'en';
}
