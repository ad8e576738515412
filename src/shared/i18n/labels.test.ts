import { CURRENCY_CODES } from '@/domain/currency';
import { LANGUAGES } from '@/domain/language';
import { buildDeviceLocale } from '@test/builders/device-locale';

import { CURRENCY_NAMES } from './currency-names';
import { createLabels } from './labels';
import { createLocalization } from './localization';

const labels = createLabels(createLocalization('en', buildDeviceLocale()));

it.each([
  [{ kind: 'monthly' }, 'Monthly'],
  [{ kind: 'oneTime' }, 'One-time'],
  [{ kind: 'customDays', dayCount: 1 }, 'Every day'],
  [{ kind: 'customDays', dayCount: 45 }, 'Every 45 days'],
  [{ kind: 'customDays', dayCount: 14 }, 'Every 2 weeks'],
  [{ kind: 'customMonths', monthCount: 18 }, 'Every 18 months'],
  [{ kind: 'customMonths', monthCount: 24 }, 'Every 2 years'],
] as const)('labels the cycle %j as "%s"', (cycle, expected) => {
  expect(labels.getCycleLabel(cycle)).toBe(expected);
});

it.each([
  ['renewal', 0, 'Renews today'],
  ['renewal', 1, 'Renews tomorrow'],
  ['renewal', 5, 'Renews in 5 days'],
  ['renewal', -1, 'Overdue by 1 day'],
  ['trial', 2, 'Trial ends in 2 days'],
  ['trial', -3, 'Overdue by 3 days'],
  ['expiry', 5, 'Expires in 5 days'],
  ['expiry', -3, 'Expired 3 days ago'],
] as const)('writes the %s countdown at %d days as "%s"', (kind, dayCount, expected) => {
  expect(labels.getCountdownText({ kind, dayCount })).toBe(expected);
});

it.each([
  [[], 'No reminders'],
  [[0], 'On the day'],
  [[1], '1 day before'],
  [[1, 3], '3 days and 1 day before'],
  [[7, 0], '7 days before, and on the day'],
  [[30, 14, 7, 3, 1], '30 days, 14 days, 7 days, 3 days and 1 day before'],
])('labels the offsets %j as "%s"', (offsets, expected) => {
  expect(labels.getOffsetsLabel(offsets)).toBe(expected);
});

it('labels a notice period', () => {
  expect(labels.getNoticePeriodLabel({ unit: 'months', count: 3 })).toBe(
    '3 months before each renewal',
  );
});

describe('getCategoryName', () => {
  const builtInCategory = { id: 'aiTools', name: null, color: '#000000', builtIn: true };

  it('translates a built-in category', () => {
    expect(labels.getCategoryName(builtInCategory)).toBe('AI tools');
  });

  it("prefers the user's name", () => {
    expect(labels.getCategoryName({ ...builtInCategory, name: 'Work' })).toBe('Work');
  });

  it('names the absence of a category', () => {
    expect(labels.getCategoryName(null)).toBe('Uncategorized');
  });
});

describe('currency names', () => {
  it('follows the language', () => {
    const russianLabels = createLabels(createLocalization('ru', buildDeviceLocale()));

    expect(russianLabels.getCurrencyName('EUR')).toBe('Евро');
  });

  it.each(LANGUAGES)('covers exactly the supported currencies in %s', (language) => {
    expect(Object.keys(CURRENCY_NAMES[language])).toEqual([...CURRENCY_CODES]);
  });
});
