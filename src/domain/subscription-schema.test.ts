import { buildInput } from '@test/builders/subscription-builder';

import { subscriptionInputSchema, type SubscriptionInput } from './subscription-schema';

function listErrors(overrides: Partial<SubscriptionInput>) {
  const { error } = subscriptionInputSchema.safeParse(buildInput(overrides));
  return error?.issues.map(({ path, message }) => `${String(path[0])}: ${message}`) ?? [];
}

describe('subscriptionInputSchema', () => {
  it.each<[string, Partial<SubscriptionInput>]>([
    ['a 60-character name with spaces around it', { name: ` ${'a'.repeat(60)} ` }],
    ['a name of 60 emoji', { name: '🎬'.repeat(60) }],
    ['a price of 0', { priceMinor: 0 }],
    ['a past renewal date', { nextRenewal: '2020-01-01' }],
    [
      'a trial without a renewal date',
      { isTrial: true, trialEnd: '2027-01-13', nextRenewal: null },
    ],
    ['no offsets', { reminderOffsets: [] }],
    ['five offsets up to 90', { reminderOffsets: [90, 30, 7, 1, 0] }],
  ])('accepts %s', (_, overrides) => {
    expect(listErrors(overrides)).toEqual([]);
  });

  it.each<[string, Partial<SubscriptionInput>]>([
    ['name: nameRequired', { name: '  ' }],
    ['name: nameTooLong', { name: 'a'.repeat(61) }],
    ['priceMinor: priceOutOfRange', { priceMinor: 1_000_000, currency: 'JPY' }],
    ['currency: currencyUnknown', { currency: 'XYZ' }],
    ['cycle: customDaysOutOfRange', { cycle: { kind: 'customDays', dayCount: 3651 } }],
    ['cycle: customMonthsOutOfRange', { cycle: { kind: 'customMonths', monthCount: 0 } }],
    ['nextRenewal: renewalRequired', { nextRenewal: null }],
    ['nextRenewal: dateInvalid', { nextRenewal: '2027-02-30' }],
    ['nextRenewal: renewalBeforeTrialEnd', { isTrial: true, trialEnd: '2027-01-17' }],
    ['reminderOffsets: offsetOutOfRange', { reminderOffsets: [91] }],
    ['reminderOffsets: offsetDuplicate', { reminderOffsets: [1, 1] }],
    ['reminderOffsets: tooManyOffsets', { reminderOffsets: [0, 1, 3, 7, 14, 30] }],
    ['reminderTime: timeInvalid', { reminderTime: '24:00' }],
    ['notes: textTooLong', { notes: 'a'.repeat(5001) }],
    ['paymentMethod: paymentMethodTooLong', { paymentMethod: 'a'.repeat(41) }],
    ['shareCount: shareCountOutOfRange', { shareCount: 0 }],
    ['noticePeriod: noticeOutOfRange', { noticePeriod: { unit: 'months', count: 25 } }],
  ])('reports %s', (expectedError, overrides) => {
    expect(listErrors(overrides)).toEqual([expectedError]);
  });

  it('reports field and cross-field errors at once', () => {
    expect(listErrors({ name: '', isTrial: true })).toEqual([
      'name: nameRequired',
      'trialEnd: trialEndRequired',
    ]);
  });
});
