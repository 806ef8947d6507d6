export const LANGUAGES = ['hi', 'en'] as const;

export type Language = (typeof LANGUAGES)[number];

export type BilingualText = Record<Language, string>;

/** Each language's name in its own script, which is the same in every locale. */
export const LANGUAGE_NAMES: BilingualText = { hi: 'हिंदी', en: 'English' };
export const LANGUAGE_ABBREVIATIONS: BilingualText = { hi: 'हिं', en: 'En' };
