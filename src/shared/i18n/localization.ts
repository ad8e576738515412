import type { FlatNamespace, TFunction } from 'i18next';

import type { Language } from '@/domain/language';

import type { DeviceLocale } from './device-locale';
import { createFormatters, type Formatters } from './formatters';
import { getI18nInstance } from './i18n';
import { resolveLanguage } from './language-resolution';

type AllNamespaces = ['common', ...FlatNamespace[]];

export interface Localization {
  language: Language;
  /** Reads `common` by default and any other namespace by prefix: `t('notifications:key')`. */
  t: TFunction<AllNamespaces>;
  formatters: Formatters;
}

export function createLocalization(language: Language, deviceLocale: DeviceLocale): Localization {
  return {
    language,
    t: getI18nInstance(language).getFixedT<AllNamespaces>(language),
    formatters: createFormatters(language, deviceLocale),
  };
}

const localizationsByKey = new Map<string, Localization>();

/** Equal arguments return the same object, so its Intl formatters are created once. */
export function getLocalization(
  languagePreference: Language | 'system',
  deviceLocale: DeviceLocale,
): Localization {
  const language = resolveLanguage(languagePreference, deviceLocale);
  const key = JSON.stringify([language, deviceLocale]);
  const localization = localizationsByKey.get(key) ?? createLocalization(language, deviceLocale);
  localizationsByKey.set(key, localization);
  return localization;
}
