import fc from 'fast-check';

import { subscriptionArbitrary } from '@test/builders/arbitraries';
import { buildSubscription, editSubscription, TODAY } from '@test/builders/subscription-builder';

import { listBillingEvents } from '../calendar/billing-events';
import { calculateChargeTotals } from '../calendar/charge-totals';
import { addDays, addMonths, getMonthRange } from '../iso-date';
import { getKeyDate } from '../key-date';
import type { Subscription } from '../subscription';
import { calculateForecasts, findHighestMonth } from './forecast';

function getMonthTotals(subscription: Subscription, currency = 'EUR'): number[] | undefined {
  const forecast = calculateForecasts([subscription], TODAY).get(currency);
  return forecast?.months.map(({ totalMinor }) => totalMinor);
}

describe('calculateForecasts', () => {
  it('covers twelve months from the current one', () => {
    const months = calculateForecasts([buildSubscription()], '2027-03-31').get('EUR')?.months;
    expect([months?.length, months?.[0]?.monthStart, months?.[11]?.monthStart]).toEqual([
      12,
      '2027-03-01',
      '2028-02-01',
    ]);
  });

  it('charges the full price of a shared yearly plan in its month', () => {
    const subscription = buildSubscription({
      priceMinor: 12000,
      cycle: { kind: 'yearly' },
      nextRenewal: '2027-03-10',
      shareCount: 6,
    });
    expect(getMonthTotals(subscription)).toEqual([0, 0, 12000, 0, 0, 0, 0, 0, 0, 0, 0, 0]);
  });

  it('flags a forecast that counts a shared record', () => {
    const forecasts = calculateForecasts([buildSubscription({ shareCount: 2 })], TODAY);
    expect(forecasts.get('EUR')?.hasSharedCharge).toBe(true);
  });

  it('counts four or five weekly charges a month', () => {
    const subscription = buildSubscription({ cycle: { kind: 'weekly' } });
    expect(getMonthTotals(subscription)?.slice(1, 5)).toEqual([4000, 4000, 4000, 5000]);
  });

  it('counts a trial from its first billing date', () => {
    const trial = buildSubscription({ trialEnd: '2027-01-30', nextRenewal: '2027-02-02' });
    expect(getMonthTotals(trial)?.slice(0, 3)).toEqual([0, 1000, 1000]);
  });

  it('moves the charges to the currency of an upcoming price', () => {
    const subscription = editSubscription(
      buildSubscription(),
      { priceMinor: 1200, currency: 'USD' },
      { priceEffectiveFrom: '2027-03-01' },
    );
    expect(getMonthTotals(subscription, 'EUR')?.slice(0, 3)).toEqual([1000, 1000, 0]);
    expect(getMonthTotals(subscription, 'USD')?.slice(0, 3)).toEqual([0, 0, 1200]);
  });

  it('leaves out the billings that an overdue record missed in earlier months', () => {
    expect(getMonthTotals(buildSubscription({ nextRenewal: '2026-10-05' }))?.[0]).toBe(1000);
  });

  it.each<[string, Partial<Subscription>]>([
    ['one-time', { cycle: { kind: 'oneTime' } }],
    ['free', { priceMinor: 0 }],
    ['canceled', { status: 'canceled' }],
  ])('has no forecast for a %s record', (_, overrides) => {
    expect(getMonthTotals(buildSubscription(overrides))).toBeUndefined();
  });

  it("gives each month the same totals as the calendar's", () => {
    fc.assert(
      fc.property(subscriptionArbitrary, fc.integer({ min: -200, max: 200 }), (record, offset) => {
        // `today` stays near the record's dates, so that the forecast's range holds its billings.
        const today = addDays(getKeyDate(record), offset);
        const subscriptions = [record, buildSubscription({ nextRenewal: today })];
        const forecasts = [...calculateForecasts(subscriptions, today)];

        for (let index = 0; index < 12; index += 1) {
          const events = listBillingEvents(
            subscriptions,
            getMonthRange(addMonths(today, index)),
            today,
          );
          const forecastTotals = forecasts
            .map(([currency, { months }]) => ({ currency, totalMinor: months[index]?.totalMinor }))
            .filter(({ totalMinor }) => totalMinor !== 0);
          expect(new Set(calculateChargeTotals(events, 'EUR'))).toEqual(new Set(forecastTotals));
        }
      }),
    );
  });
});

describe('findHighestMonth', () => {
  it('returns the earliest of the months with the highest total', () => {
    const months = [5, 9, 9].map((totalMinor, index) => ({
      monthStart: `2027-0${index + 1}-01`,
      totalMinor,
    }));
    expect(findHighestMonth({ months, hasSharedCharge: false }).monthStart).toBe('2027-02-01');
  });
});
