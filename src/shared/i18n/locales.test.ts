import { createBuiltInCategories, findCategoryNameError } from '@/domain/category';
import { LANGUAGES, type Language } from '@/domain/language';
import { buildDeviceLocale } from '@test/builders/device-locale';

import { getI18nInstance } from './i18n';
import { createLabels } from './labels';
import { createLocalization } from './localization';

function flattenMessages(resource: object, prefix = ''): [key: string, message: string][] {
  return Object.entries(resource).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[prefix + key, value]]
      : flattenMessages(value, `${prefix}${key}.`),
  );
}

function getMessages(language: Language): Record<string, string> {
  const resource = getI18nInstance(language).getDataByLanguage(language) ?? {};
  return Object.fromEntries(flattenMessages(resource));
}

/** The English messages, with each plural expanded to the CLDR categories of `language`. */
function getSourceMessages(language: Language): Record<string, string> {
  const { pluralCategories } = new Intl.PluralRules(language).resolvedOptions();
  const entries = Object.entries(getMessages('en')).flatMap(([key, message]) =>
    key.endsWith('_other')
      ? pluralCategories.map((category) => [key.replace(/other$/, category), message])
      : [[key, message]],
  );
  return Object.fromEntries(entries);
}

function listPlaceholders(message = ''): string[] {
  return [...new Set(message.match(/{{.*?}}/g))].sort();
}

describe.each(LANGUAGES)('%s', (language) => {
  const messages = getMessages(language);
  const sourceMessages = getSourceMessages(language);

  it('has every key and plural form', () => {
    expect(Object.keys(sourceMessages).filter((key) => !messages[key])).toEqual([]);
  });

  it('has no key that English lacks', () => {
    expect(Object.keys(messages).filter((key) => !sourceMessages[key])).toEqual([]);
  });

  it('has the placeholders of the English message', () => {
    const mismatchedKeys = Object.keys(messages).filter(
      (key) =>
        listPlaceholders(messages[key]).join() !== listPlaceholders(sourceMessages[key]).join(),
    );

    expect(mismatchedKeys).toEqual([]);
  });

  it('gives each built-in category a valid, unique name', () => {
    const { getCategoryName } = createLabels(createLocalization(language, buildDeviceLocale()));
    const names = [null, ...createBuiltInCategories()].map(getCategoryName);

    expect(
      names.filter((name, index) => findCategoryNameError(name, names.slice(0, index))),
    ).toEqual([]);
  });
});

it.each([
  [2, 'Через 2 дня'],
  [11, 'Через 11 дней'],
  [21, 'Через 21 день'],
])('declines a Russian countdown of %d days', (dayCount, expected) => {
  const { getCountdownText } = createLabels(createLocalization('ru', buildDeviceLocale()));

  expect(getCountdownText({ kind: 'renewal', dayCount })).toBe(expected);
});

it.each([
  ['de', ['Abo', 'Ärzte', 'Zeit']],
  ['es', ['Nube', 'Ñandú', 'Ocio']],
  ['ru', ['Дзен', 'Ёлка', 'Журнал']],
] as const)('sorts names by the alphabet of %s', (language, expected) => {
  const { compareNames } = createLocalization(language, buildDeviceLocale()).formatters;

  expect([...expected].reverse().sort(compareNames)).toEqual(expected);
});
