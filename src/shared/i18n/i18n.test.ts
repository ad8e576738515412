import fc from 'fast-check';

import { getI18nInstance } from './i18n';

const SYNTAX_SAMPLES = [
  '{{name}}',
  '{{amount}}',
  '{{- date}}',
  '{{count, number}}',
  '{{',
  '}}',
  '$t(save)',
  '$t(save',
  '$t(save, {"lng": "de"})',
  ')',
  '$&',
  '$1',
  '$$',
  "$'",
  '$`',
  'AT&T',
  "O'Neil",
  '<b>/</b>',
  '50%',
  '\\',
  '\n',
  '🎬',
];
const userTextArbitrary = fc
  .array(fc.oneof(fc.constantFrom(...SYNTAX_SAMPLES), fc.string()), { maxLength: 4 })
  .map((fragments) => fragments.join(''));

const englishInstance = getI18nInstance('en');
englishInstance.addResourceBundle('en', 'test', {
  sentence: '{{name}} costs {{amount}} ({{date}}), says {{name}}',
});

function translateSentence(values: { name: string; amount: string; date: string }): string {
  return englishInstance.t('test:sentence', values);
}

describe('interpolation', () => {
  it.each(SYNTAX_SAMPLES)('keeps %j as typed', (name) => {
    expect(translateSentence({ name, amount: '9.99', date: 'today' })).toBe(
      `${name} costs 9.99 (today), says ${name}`,
    );
  });

  it('keeps any text as typed in every placeholder of one sentence', () => {
    fc.assert(
      fc.property(userTextArbitrary, userTextArbitrary, userTextArbitrary, (name, amount, date) => {
        expect(translateSentence({ name, amount, date })).toBe(
          `${name} costs ${amount} (${date}), says ${name}`,
        );
      }),
      { numRuns: 2000 },
    );
  });
});

describe('getI18nInstance', () => {
  it('selects Russian plural forms without a native Intl.PluralRules', () => {
    const russianInstance = getI18nInstance('ru');
    russianInstance.addResourceBundle('ru', 'test', { n_one: 'one', n_few: 'few', n_many: 'many' });

    expect([21, 3, 11].map((count) => russianInstance.t('test:n', { count }))).toEqual([
      'one',
      'few',
      'many',
    ]);
  });

  it('falls back to English for a key that a language lacks', () => {
    englishInstance.addResourceBundle('en', 'test', { untranslated: 'English only' });

    expect(getI18nInstance('de').t('test:untranslated')).toBe('English only');
  });
});
