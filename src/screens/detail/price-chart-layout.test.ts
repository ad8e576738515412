import { createPriceSeries, listPriceEntries } from '@/domain/price-timeline';
import type { PriceChange } from '@/domain/subscription';
import { buildPriceChange } from '@test/builders/price-change-builder';
import { TODAY } from '@test/builders/subscription-builder';

import { calculateChartSteps } from './price-chart-layout';

function calculateHistorySteps(history: PriceChange[]) {
  const seriesList = createPriceSeries(listPriceEntries(history, TODAY));
  return calculateChartSteps(seriesList, 306, ({ amountMinor }) => String(amountMinor));
}

function calculatePriceSteps(prices: number[]) {
  return calculateHistorySteps(prices.map((priceMinor) => buildPriceChange(priceMinor, TODAY)));
}

describe('calculateChartSteps', () => {
  it('spaces entries of one day evenly', () => {
    expect(calculatePriceSteps([999, 1299, 1399]).map(({ x }) => x)).toEqual([6, 106, 206]);
  });

  it('labels every point when the labels fit', () => {
    expect(calculatePriceSteps([999, 1299]).map(({ label }) => label?.text)).toEqual([
      '999',
      '1299',
    ]);
  });

  it('labels only the highest point when the labels would collide', () => {
    const steps = calculatePriceSteps([1000, 1100, 1900, 1200, 1300, 1400, 1500, 1600, 1700]);

    expect(steps.flatMap(({ label }) => label?.text ?? [])).toEqual(['1900']);
  });

  it('leaves a gap between two currencies', () => {
    const [euroStep, dollarStep] = calculateHistorySteps([
      buildPriceChange(999, TODAY),
      buildPriceChange(1299, TODAY, { currency: 'USD' }),
    ]);

    expect(euroStep?.endX).toBeLessThan(dollarStep?.x ?? 0);
  });
});
