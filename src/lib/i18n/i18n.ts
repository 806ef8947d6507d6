import { getLocales } from 'expo-localization';
import { createInstance, type i18n } from 'i18next';
import type { Language } from './language';
import en from '@/locales/en.json';
import hi from '@/locales/hi.json';

export function getDeviceLanguage(): Language {
  return getLocales()[0].languageCode === 'hi' ? 'hi' : 'en';
}

export function createI18n(language: Language): i18n {
  const instance = createInstance();
  void instance.init({
    lng: language,
    fallbackLng: 'en',
    resources: { en: { translation: en }, hi: { translation: hi } },
    interpolation: { escapeValue: false },
    initAsync: false,
  });
  return instance;
}
