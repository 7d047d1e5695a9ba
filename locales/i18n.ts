import type { Language } from '@wimpel/domain/accounts/authSchemas';
import { createInstance, type i18n } from 'i18next';
import * as de from './de';
import * as en from './en';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

const TRANSLATIONS: Record<Language, typeof en> = { de, en };

export function createI18n(language: Language): i18n {
  const instance = createInstance();
  void instance.init({
    lng: language,
    resources: { [language]: { translation: { ...TRANSLATIONS[language] } } },
    initAsync: false,
    // React renders text as text. Documents escape it where they build HTML.
    interpolation: { escapeValue: false },
  });
  return instance;
}
