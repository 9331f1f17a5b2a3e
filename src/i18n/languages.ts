export const LANGUAGES = ['en', 'hi'] as const;
export const LANGUAGE_SETTINGS = ['system', ...LANGUAGES] as const;

export type Language = (typeof LANGUAGES)[number];

export type LanguageSetting = (typeof LANGUAGE_SETTINGS)[number];

/** Each in its own language, so that the owner can find theirs whichever is showing. */
export const LANGUAGE_NAMES: Record<Language, string> = { en: 'English', hi: 'हिन्दी' };

function isLanguage(code: string): code is Language {
  return LANGUAGES.some((language) => language === code);
}

export function resolveLanguage(setting: LanguageSetting, deviceLanguageCodes: string[]): Language {
  return [setting, ...deviceLanguageCodes].find(isLanguage) ?? 'en';
}
