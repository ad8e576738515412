import fc from 'fast-check';

import type { BillingCycle } from '@/domain/billing-cycle';
import {
  CATEGORY_COLORS,
  createBuiltInCategories,
  getCategoryNameKey,
  MAX_CATEGORY_NAME_LENGTH,
  type Category,
} from '@/domain/category';
import { CURRENCY_CODES, getMaxPriceMinor } from '@/domain/currency';
import { addDays } from '@/domain/iso-date';
import { LANGUAGES } from '@/domain/language';
import { syncCurrentPrice } from '@/domain/price-history';
import { APPEARANCES, type Settings } from '@/domain/settings';
import type { PriceChange, Subscription } from '@/domain/subscription';
import { sortOffsets } from '@/domain/subscription-editing';
import { LIMITS } from '@/domain/subscription-schema';
import type { UserData } from '@/domain/user-data';

import { TODAY } from './subscription-builder';

/** Text that has a meaning in SQL, JSON, CSV, a spreadsheet, i18next or JavaScript. */
const SYNTAX_FRAGMENTS = [
  ...["'); DROP TABLE x;--", "O'Neil", '?', '50%', '"', '\\', ',', ';', '\t', '\n', '\r\n'],
  ...['=1+1', '+1', '-1', '@a', '{{name}}', '$t(x)', '$&', 'AT&T', '<b>', '__proto__', 'null'],
  ...['007', '1e3', '👨‍👩‍👧', 'e\u0301', 'Ёж', '日本語', '\u202eabc', '\u2028', 'a\ufeff'],
];

function createTextArbitrary(maxLength: number): fc.Arbitrary<string> {
  const unit = fc.oneof(
    fc.constantFrom(...SYNTAX_FRAGMENTS),
    fc.string({ unit: 'grapheme', maxLength: 4 }),
  );
  return fc
    .array(unit, { maxLength: 6 })
    .map((units) => Array.from(units.join('')).slice(0, maxLength).join(''));
}

function createNameArbitrary(maxLength: number): fc.Arbitrary<string> {
  return createTextArbitrary(maxLength).map((text) => text.trim() || 'Name');
}

const createIntegerArbitrary = (min: number, max: number) => fc.integer({ min, max });
const currencyArbitrary = fc.constantFrom(...CURRENCY_CODES);
const dateArbitrary = createIntegerArbitrary(-1500, 1500).map((dayCount) =>
  addDays(TODAY, dayCount),
);
const instantArbitrary = fc
  .date({ min: new Date('2020-01-01'), max: new Date(TODAY), noInvalidDate: true })
  .map((date) => date.toISOString());
const timeArbitrary = instantArbitrary.map((instant) => instant.slice(11, 16));
const offsetsArbitrary = fc
  .uniqueArray(createIntegerArbitrary(0, LIMITS.reminderOffset), {
    maxLength: LIMITS.reminderOffsetCount,
  })
  .map(sortOffsets);

/** `fc.record` otherwise also generates objects without a prototype. */
function createRecordArbitrary<Value>(model: { [Key in keyof Value]: fc.Arbitrary<Value[Key]> }) {
  return fc.record(model, { noNullPrototype: true }) as fc.Arbitrary<Value>;
}

const cycleArbitrary: fc.Arbitrary<BillingCycle> = fc.oneof(
  createRecordArbitrary({
    kind: fc.constantFrom('weekly', 'monthly', 'quarterly', 'semiannual', 'yearly', 'oneTime'),
  }),
  createRecordArbitrary({
    kind: fc.constant('customDays'),
    dayCount: createIntegerArbitrary(1, LIMITS.customDayCount),
  }),
  createRecordArbitrary({
    kind: fc.constant('customMonths'),
    monthCount: createIntegerArbitrary(1, LIMITS.customMonthCount),
  }),
);

const priceChangeArbitrary = currencyArbitrary.chain((currency) =>
  createRecordArbitrary<PriceChange>({
    id: fc.uuid(),
    priceMinor: createIntegerArbitrary(0, getMaxPriceMinor(currency)),
    currency: fc.constant(currency),
    cycle: cycleArbitrary,
    effectiveFrom: dateArbitrary,
    recordedAt: instantArbitrary,
  }),
);

const renewalDatesArbitrary = dateArbitrary.map((nextRenewal) => ({ nextRenewal, trialEnd: null }));
const trialDatesArbitrary = fc
  .tuple(dateArbitrary, fc.option(createIntegerArbitrary(0, 60), { freq: 2 }))
  .map(([trialEnd, dayCount]) => ({
    trialEnd,
    nextRenewal: dayCount === null ? null : addDays(trialEnd, dayCount),
  }));

const statusFieldsArbitrary = fc
  .tuple(
    fc.oneof(renewalDatesArbitrary, trialDatesArbitrary),
    fc.option(instantArbitrary, { freq: 2 }),
  )
  .map(([dates, canceledAt]) => {
    const uncanceledStatus = dates.trialEnd ? 'trial' : 'active';
    return { ...dates, canceledAt, status: canceledAt ? 'canceled' : uncanceledStatus } as const;
  });

const NO_DEADLINE = { cancelDeadline: null, deadlineAnchorDay: null, noticePeriod: null };
const deadlineFieldsArbitrary = fc.oneof(
  fc.constant({}),
  createRecordArbitrary({
    cancelDeadline: dateArbitrary,
    deadlineAnchorDay: createIntegerArbitrary(1, 31),
  }),
  createRecordArbitrary({
    noticePeriod: createRecordArbitrary({
      unit: fc.constantFrom('days', 'months'),
      count: createIntegerArbitrary(1, LIMITS.noticeMonthCount),
    }),
  }),
);

const independentFieldsArbitrary = createRecordArbitrary({
  id: fc.uuid(),
  name: createNameArbitrary(LIMITS.nameLength),
  serviceId: fc.constantFrom(null, 'netflix'),
  anchorDay: createIntegerArbitrary(1, 31),
  reminderOffsets: offsetsArbitrary,
  reminderTime: timeArbitrary,
  notes: createTextArbitrary(LIMITS.longTextLength),
  cancelMethod: createTextArbitrary(LIMITS.longTextLength),
  cancelInfo: createTextArbitrary(LIMITS.longTextLength),
  paymentMethod: createTextArbitrary(LIMITS.paymentMethodLength).map((text) => text.trim()),
  shareCount: createIntegerArbitrary(1, LIMITS.shareCount),
  createdAt: instantArbitrary,
  updatedAt: instantArbitrary,
  priceHistory: fc.uniqueArray(priceChangeArbitrary, {
    minLength: 1,
    maxLength: 3,
    selector: ({ id }) => id,
  }),
  payments: fc.array(
    createRecordArbitrary({
      billingDate: dateArbitrary,
      amountMinor: createIntegerArbitrary(0, 999_999),
      currency: currencyArbitrary,
    }),
    { maxLength: 3 },
  ),
});

/** Valid on `TODAY`, and uncategorized. */
export const subscriptionArbitrary: fc.Arbitrary<Subscription> = fc
  .tuple(independentFieldsArbitrary, statusFieldsArbitrary, deadlineFieldsArbitrary)
  .map(([fields, statusFields, deadlineFields]) => {
    const subscription: Subscription = {
      ...fields,
      ...statusFields,
      ...NO_DEADLINE,
      ...deadlineFields,
      categoryId: null,
      priceMinor: 0,
      currency: 'EUR',
      cycle: { kind: 'monthly' },
    };
    return syncCurrentPrice(subscription, TODAY);
  });

const customCategoryArbitrary = createRecordArbitrary<Category>({
  id: fc.uuid(),
  name: createNameArbitrary(MAX_CATEGORY_NAME_LENGTH),
  color: fc.constantFrom(...CATEGORY_COLORS),
  builtIn: fc.constant(false),
});

const categoriesArbitrary = fc
  .tuple(
    fc.subarray(createBuiltInCategories()),
    fc.uniqueArray(customCategoryArbitrary, {
      maxLength: 4,
      comparator: (left, right) =>
        left.id === right.id ||
        getCategoryNameKey(left.name ?? '') === getCategoryNameKey(right.name ?? ''),
    }),
  )
  .map((groups) => groups.flat());

const settingsArbitrary = createRecordArbitrary<Settings>({
  defaultOffsets: offsetsArbitrary,
  defaultTime: timeArbitrary,
  defaultCurrency: currencyArbitrary,
  lastUsedCurrency: currencyArbitrary,
  permissionAsked: fc.boolean(),
  hideNotificationDetails: fc.boolean(),
  appearance: fc.constantFrom(...APPEARANCES),
  language: fc.constantFrom(...LANGUAGES, 'system'),
  monthlyBudgets: fc.dictionary(currencyArbitrary, createIntegerArbitrary(1, 999_999), {
    maxKeys: 3,
    noNullPrototype: true,
  }),
  lastBackupAt: fc.option(instantArbitrary),
  backupSuggestionDismissedAt: fc.option(instantArbitrary),
});

export const userDataArbitrary: fc.Arbitrary<UserData> = fc
  .tuple(
    fc.uniqueArray(fc.tuple(subscriptionArbitrary, fc.nat()), {
      maxLength: 8,
      selector: ([{ id }]) => id,
    }),
    categoriesArbitrary,
    settingsArbitrary,
  )
  .map(([entries, categories, settings]) => ({
    // The index one past the last category leaves the record uncategorized.
    subscriptions: entries.map(([subscription, categoryIndex]) => ({
      ...subscription,
      categoryId: categories[categoryIndex % (categories.length + 1)]?.id ?? null,
    })),
    categories,
    settings,
  }));
