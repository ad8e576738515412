import { buildPriceChange } from '@test/builders/price-change-builder';
import { TODAY } from '@test/builders/subscription-builder';

import { calculatePriceTrend, createPriceSeries, listPriceEntries } from './price-timeline';
import type { PriceChange } from './subscription';

const YEARLY = { cycle: { kind: 'yearly' } } as const;
const FIRST_PRICE = buildPriceChange(1000, '2025-03-01');

const listEntries = (...history: PriceChange[]) => listPriceEntries(history, TODAY);

describe('listPriceEntries', () => {
  it('distinguishes past, current and upcoming entries', () => {
    const entries = listEntries(
      FIRST_PRICE,
      buildPriceChange(1200, TODAY),
      buildPriceChange(1400, '2027-01-12'),
    );

    expect(entries.map(({ phase }) => phase)).toEqual(['past', 'current', 'upcoming']);
  });

  it('treats a backdated entry as the current one', () => {
    const entries = listEntries(FIRST_PRICE, buildPriceChange(800, '2024-01-01'));

    expect(entries.map(({ phase }) => phase)).toEqual(['past', 'current']);
  });
});

describe('calculatePriceTrend', () => {
  it('compares the current price with the first', () => {
    const entries = listEntries(
      FIRST_PRICE,
      buildPriceChange(1100, '2026-01-01'),
      buildPriceChange(1500, TODAY),
    );

    expect(calculatePriceTrend(entries)).toEqual({ changeRatio: 0.5, since: '2025-03-01' });
  });

  it('reads 10.00 monthly to 100.00 yearly as a fall', () => {
    const entries = listEntries(FIRST_PRICE, buildPriceChange(10000, TODAY, YEARLY));

    expect(calculatePriceTrend(entries)?.changeRatio).toBeCloseTo(-1 / 6);
  });

  it('starts from the first price above zero', () => {
    const entries = listEntries(
      buildPriceChange(0, '2024-01-01'),
      FIRST_PRICE,
      buildPriceChange(2000, TODAY),
    );

    expect(calculatePriceTrend(entries)).toEqual({ changeRatio: 1, since: '2025-03-01' });
  });

  it.each([
    ['an upcoming price', buildPriceChange(1500, '2027-02-01')],
    ['another currency', buildPriceChange(1500, TODAY, { currency: 'USD' })],
    ['a one-time price', buildPriceChange(1500, TODAY, { cycle: { kind: 'oneTime' } })],
    ['the same cost in another cycle', buildPriceChange(12000, TODAY, YEARLY)],
  ])('finds no trend in %s', (_, entry) => {
    expect(calculatePriceTrend(listEntries(FIRST_PRICE, entry))).toBeNull();
  });
});

describe('createPriceSeries', () => {
  it('gives entries of one day their own points', () => {
    const [series] = createPriceSeries(
      listEntries(buildPriceChange(999, TODAY), buildPriceChange(1299, TODAY)),
    );

    expect(series?.map(({ level }) => level)).toEqual([0, 1]);
  });

  it('starts a new series at each change of currency', () => {
    const seriesList = createPriceSeries(
      listEntries(
        FIRST_PRICE,
        buildPriceChange(1100, '2026-01-01', { currency: 'USD' }),
        buildPriceChange(1200, TODAY),
      ),
    );

    expect(seriesList.map((series) => series.length)).toEqual([1, 1, 1]);
  });

  it('uses monthly equivalents when a series mixes cycles', () => {
    const [series] = createPriceSeries(
      listEntries(FIRST_PRICE, buildPriceChange(10000, TODAY, YEARLY)),
    );

    expect(series).toMatchObject([
      { amountMinor: 1000, level: 1 },
      { amountMinor: 833, level: 0 },
    ]);
  });
});
