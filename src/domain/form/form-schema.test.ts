import { buildInput, buildSubscription } from '@test/builders/subscription-builder';

import type { Subscription } from '../subscription';
import { toSubscriptionInput } from '../subscription-editing';
import type { SubscriptionInput } from '../subscription-schema';
import { createFormSchema } from './form-schema';
import { createEditValues, type FormValues } from './form-values';

const schema = createFormSchema(',');
const VALID_VALUES = createEditValues(buildSubscription(), '10.00');

function parseInput(overrides: Partial<FormValues>): SubscriptionInput {
  return schema.parse({ ...VALID_VALUES, ...overrides }).input;
}

function getErrorCodes(overrides: Partial<FormValues>): Record<string, string> {
  const issues = schema.safeParse({ ...VALID_VALUES, ...overrides }).error?.issues ?? [];
  return Object.fromEntries(issues.map(({ path, message }) => [path.join('.'), message]));
}

describe('the form schema', () => {
  it('outputs the input without the keys that only the form has', () => {
    expect(parseInput({})).toEqual(buildInput());
  });

  it.each<Partial<Subscription>>([
    { cycle: { kind: 'customDays', dayCount: 14 } },
    { cycle: { kind: 'customDays', dayCount: 3650 } },
    { cycle: { kind: 'customMonths', monthCount: 120 } },
    { trialEnd: '2027-01-20' },
    { cancelDeadline: '2027-01-14' },
    { noticePeriod: { unit: 'days', count: 30 }, shareCount: 6 },
  ])('returns an unedited record with %j as it is', (overrides) => {
    const subscription = buildSubscription(overrides);
    const { input } = schema.parse(createEditValues(subscription, '10.00'));
    expect(input).toEqual(toSubscriptionInput(subscription));
  });

  it('reads a price with a decimal comma', () => {
    expect(parseInput({ priceText: '86,40' }).priceMinor).toBe(8640);
  });

  it('reads a count in non-Latin digits', () => {
    expect(parseInput({ shareCountText: '٤' }).shareCount).toBe(4);
  });

  it('reads an empty share count as not shared', () => {
    expect(parseInput({ shareCountText: '' }).shareCount).toBe(1);
  });

  it('ignores the values of hidden fields', () => {
    const input = parseInput({
      customCountText: 'x',
      noticeCountText: 'x',
      cancelDeadline: '2027-01-14',
      trialEnd: '2027-05-01',
    });
    expect(input).toEqual(buildInput());
  });

  it('reports every error at once', () => {
    const errorCodes = getErrorCodes({
      name: ' ',
      priceText: '',
      cycleChoice: 'custom',
      customCountText: '',
      isTrial: true,
      deadlineKind: 'date',
      shareCountText: '100',
    });
    expect(errorCodes).toEqual({
      name: 'nameRequired',
      priceText: 'required',
      customCountText: 'customDaysOutOfRange',
      trialEnd: 'trialEndRequired',
      cancelDeadline: 'deadlineRequired',
      shareCountText: 'shareCountOutOfRange',
    });
  });

  it.each<[keyof FormValues, Partial<FormValues>]>([
    ['name', { name: 'x'.repeat(61) }],
    ['priceText', { priceText: '12.5', currency: 'JPY' }],
    ['customCountText', { cycleChoice: 'custom', customCountText: '1.5' }],
    ['customCountText', { cycleChoice: 'custom', customCountText: '522', customUnit: 'weeks' }],
    ['customCountText', { cycleChoice: 'custom', customCountText: '11', customUnit: 'years' }],
    ['nextRenewal', { nextRenewal: null }],
    ['nextRenewal', { isTrial: true, trialEnd: '2027-02-01' }],
    ['notes', { notes: 'x'.repeat(5001) }],
    ['noticeCountText', { deadlineKind: 'noticePeriod', noticeCountText: '25' }],
    ['paymentMethod', { paymentMethod: 'x'.repeat(41) }],
  ])('puts the error on %s (case %#)', (fieldName, overrides) => {
    expect(Object.keys(getErrorCodes(overrides))).toEqual([fieldName]);
  });
});
