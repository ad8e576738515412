import { buildSubscription, TODAY } from '@test/builders/subscription-builder';

import type { Subscription } from '../subscription';
import { groupByFilter, LIST_FILTERS } from './list-filter';

function getFilters(overrides: Partial<Subscription>, timeZone = 'Europe/Berlin') {
  const groups = groupByFilter([buildSubscription(overrides)], TODAY, timeZone);
  return LIST_FILTERS.filter((filter) => groups[filter].length > 0);
}

it('counts a record that renews today as active and not overdue', () => {
  expect(getFilters({ nextRenewal: TODAY })).toEqual(['all', 'active']);
});

it('counts an overdue record as active too', () => {
  expect(getFilters({ nextRenewal: '2027-01-10' })).toEqual(['all', 'active', 'overdue']);
});

it('counts a one-time record as active', () => {
  expect(getFilters({ cycle: { kind: 'oneTime' } })).toEqual(['all', 'active']);
});

it('does not count a trial as active', () => {
  expect(getFilters({ trialEnd: TODAY })).toEqual(['all', 'trials']);
});

it('counts an overdue trial as a trial and as overdue', () => {
  expect(getFilters({ trialEnd: '2027-01-10' })).toEqual(['all', 'trials', 'overdue']);
});

it('never counts a canceled record as overdue', () => {
  expect(getFilters({ status: 'canceled', nextRenewal: '2027-01-10' })).toEqual([
    'all',
    'canceled',
  ]);
});

// 13 October 2026 is 90 days before TODAY.
it.each([
  ['Europe/Berlin', '2026-10-12T22:00:00.000Z', 'canceled'],
  ['Europe/Berlin', '2026-10-12T21:59:59.999Z', 'archived'],
  ['America/Los_Angeles', '2026-10-13T07:00:00.000Z', 'canceled'],
  ['America/Los_Angeles', '2026-10-13T06:59:59.999Z', 'archived'],
])('archives from local day 91: in %s, %s is %s', (timeZone, canceledAt, expectedFilter) => {
  expect(getFilters({ status: 'canceled', canceledAt }, timeZone)).toEqual(['all', expectedFilter]);
});
