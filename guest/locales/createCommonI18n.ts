import type { Language } from '@wimpel/domain/accounts/authSchemas';
import { createInstance, type i18n } from 'i18next';
import { common as de } from '@/locales/de/common';
import { common as en } from '@/locales/en/common';

/** Holds only the app's `common` texts, which the shared primitives read. */
export function createCommonI18n(language: Language): i18n {
  const instance = createInstance({
    lng: language,
    resources: { de: { translation: { common: de } }, en: { translation: { common: en } } },
    interpolation: { escapeValue: false },
    initAsync: false,
  });
  void instance.init();
  return instance;
}
