import { LANGUAGES, type Language } from '@/domain/language';

import type { DeviceLocale } from './device-locale';

/** For 'system', returns the first supported language of the device, or else English. */
export function resolveLanguage(
  preference: Language | 'system',
  deviceLocale: DeviceLocale,
): Language {
  if (preference !== 'system') return preference;

  for (const languageTag of deviceLocale.languageTags) {
    const [languageCode] = languageTag.split('-');
    const supportedLanguage = LANGUAGES.find((language) => language === languageCode);
    if (supportedLanguage) return supportedLanguage;
  }
  return 'en';
}
