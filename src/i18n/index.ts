// Hermes has no Intl.PluralRules, which i18next needs for `_one` and `_other` keys.
import 'intl-pluralrules';
import { createInstance } from 'i18next';

import { en } from './en';
import { hi } from './hi';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

/** Screens reach it through `useTranslation`; the store uses it directly for notifications. */
export const i18n = createInstance();

void i18n.init({
  resources: { en: { translation: en }, hi: { translation: hi } },
  lng: 'en',
  fallbackLng: 'en',
  initAsync: false,
  // React Native renders strings as text, so HTML escaping would show entities.
  interpolation: { escapeValue: false },
});
