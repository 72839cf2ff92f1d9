import type { Language } from '@bidtayaar/core';
import { createInstance, type BackendModule, type i18n } from 'i18next';
import { LANGUAGE_PACKS } from './languages';

const bundledTexts: BackendModule = {
  type: 'backend',
  init: () => undefined,
  read: (language, _namespace, done) => done(null, LANGUAGE_PACKS[language as Language].texts()),
};

export function createI18n(language: Language): i18n {
  const instance = createInstance().use(bundledTexts);
  void instance.init({
    lng: language,
    fallbackLng: false,
    initAsync: false,
    // Texts go into native views and plain text, never into HTML.
    interpolation: { escapeValue: false },
  });
  return instance;
}
