import { buildSubscription, TODAY } from '@test/builders/subscription-builder';

import { canCatchUp, getDisplayStatus, isCancelOffered } from './record-state';

const PAST_DATE = '2027-01-09';
const RECORDS = {
  upcoming: buildSubscription(),
  overdue: buildSubscription({ nextRenewal: PAST_DATE }),
  expired: buildSubscription({ nextRenewal: PAST_DATE, cycle: { kind: 'oneTime' } }),
  overdueTrial: buildSubscription({ trialEnd: PAST_DATE }),
  canceled: buildSubscription({ nextRenewal: PAST_DATE, status: 'canceled' }),
};

it.each([
  ['upcoming', 'active'],
  ['overdue', 'overdue'],
  ['expired', 'expired'],
  ['overdueTrial', 'trial'],
  ['canceled', 'canceled'],
] as const)('displays the %s record as %s', (recordKey, expected) => {
  expect(getDisplayStatus(RECORDS[recordKey], TODAY)).toBe(expected);
});

it.each([
  ['upcoming', true],
  ['overdueTrial', true],
  ['expired', false],
  ['canceled', false],
] as const)('offers Cancel for the %s record: %s', (recordKey, expected) => {
  expect(isCancelOffered(RECORDS[recordKey], TODAY)).toBe(expected);
});

it.each([
  ['overdue', true],
  ['upcoming', false],
  ['expired', false],
  ['overdueTrial', false],
] as const)('can catch up the %s record: %s', (recordKey, expected) => {
  expect(canCatchUp(RECORDS[recordKey], TODAY)).toBe(expected);
});
