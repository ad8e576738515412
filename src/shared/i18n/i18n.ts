// Hermes has no Intl.PluralRules, which i18next needs to select plural forms.
import 'intl-pluralrules';

import { createInstance, type i18n as I18n } from 'i18next';
import { initReactI18next } from 'react-i18next';

import type { Language } from '@/domain/language';

import de from './locales/de.json';
import { en } from './locales/en';
import es from './locales/es.json';
import fr from './locales/fr.json';
import ru from './locales/ru.json';

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof en;
  }
}

const rootInstance = createInstance();

void rootInstance.use(initReactI18next).init({
  resources: { en, de, es, fr, ru },
  lng: 'en',
  fallbackLng: 'en',
  ns: Object.keys(en),
  defaultNS: 'common',
  initAsync: false,
  // React Native renders text, not HTML, so escaping would show "AT&amp;T".
  interpolation: { escapeValue: false },
});

const instancesByLanguage: Partial<Record<Language, I18n>> = { en: rootInstance };

/**
 * Returns the instance fixed to `language`. All instances share one resource store, and none
 * changes its language, so selecting one during a render has no side effect on the others.
 */
export function getI18nInstance(language: Language): I18n {
  return (instancesByLanguage[language] ??= rootInstance.cloneInstance({ lng: language }));
}
