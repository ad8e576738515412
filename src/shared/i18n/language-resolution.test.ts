import { buildDeviceLocale } from '@test/builders/device-locale';

import { resolveLanguage } from './language-resolution';

it("prefers an explicit choice to the device's language", () => {
  expect(resolveLanguage('ru', buildDeviceLocale({ languageTags: ['de-DE'] }))).toBe('ru');
});

it("takes the device's first supported language", () => {
  const deviceLocale = buildDeviceLocale({ languageTags: ['it-CH', 'fr-CH', 'de-CH'] });

  expect(resolveLanguage('system', deviceLocale)).toBe('fr');
});

it('falls back to English when no device language is supported', () => {
  expect(resolveLanguage('system', buildDeviceLocale({ languageTags: ['ja-JP'] }))).toBe('en');
});
