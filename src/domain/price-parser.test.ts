import fc from 'fast-check';

import { getMaxPriceMinor, getMinorUnitDigits } from './currency';
import { parsePrice } from './price-parser';

describe('parsePrice', () => {
  it.each([
    ['86,40', 'EUR', ',', 8640],
    ['19.99', 'EUR', '.', 1999],
    ['2.000', 'EUR', '.', 200000],
    ['1 299,5', 'EUR', ',', 129950],
    ['1,200', 'JPY', ',', 1200],
    ['1.200', 'JPY', ',', 1200],
    ['1200.00', 'JPY', ',', 1200],
    ['1.234', 'JOD', ',', 1234],
    ['1,234', 'JOD', ',', 1234],
    ['0', 'EUR', ',', 0],
    ['.5', 'EUR', ',', 50],
    ['5.', 'EUR', ',', 500],
    [' 9.99 ', 'EUR', ',', 999],
    ['1.299,50', 'EUR', ',', 129950],
    ['1,299.50', 'EUR', '.', 129950],
    ['1\u202f299,50', 'EUR', ',', 129950],
    ['1\u00a0299', 'EUR', ',', 129900],
    ["1'299.50", 'CHF', ',', 129950],
    ['1’299.50', 'CHF', ',', 129950],
    ['1,23,456.78', 'INR', ',', 12345678],
    ['١٢٫٩٩', 'EUR', ',', 1299],
    ['١٬٢٠٠', 'EUR', ',', 120000],
    ['۱۲.۹۹', 'EUR', ',', 1299],
    ['१२.९९', 'INR', ',', 1299],
    ['１２．９９', 'EUR', ',', 1299],
    ['999,999.99', 'EUR', ',', 99999999],
  ])('reads "%s" in %s with grouping "%s"', (text, currency, grouping, priceMinor) => {
    expect(parsePrice(text, currency, grouping)).toEqual({ success: true, priceMinor });
  });

  it.each([
    ['12.999', 'EUR', 'tooManyDecimals'],
    ['2.000', 'EUR', 'tooManyDecimals'],
    ['0,999', 'EUR', 'tooManyDecimals'],
    ['12.5', 'JPY', 'tooManyDecimals'],
    ['', 'EUR', 'required'],
    ['-5', 'EUR', 'negative'],
    ['1e3', 'EUR', 'invalid'],
    ['1,2,3', 'EUR', 'invalid'],
    ['12 34', 'EUR', 'invalid'],
    ['1,23.45', 'EUR', 'invalid'],
    ['5²', 'EUR', 'invalid'],
    ['.', 'EUR', 'invalid'],
    ['1000000', 'EUR', 'tooLarge'],
    ['1,000,000', 'JPY', 'tooLarge'],
    ['999999.991', 'KWD', 'tooLarge'],
  ])('rejects "%s" in %s as %s', (text, currency, errorCode) => {
    expect(parsePrice(text, currency, ',')).toEqual({ success: false, errorCode });
  });

  it('returns the price that a locale formatted', () => {
    const currencyArbitrary = fc.constantFrom('JPY', 'EUR', 'KWD');
    const localeArbitrary = fc.constantFrom('en-US', 'de-DE', 'de-CH', 'fr-FR', 'en-IN', 'ar-EG');
    fc.assert(
      fc.property(currencyArbitrary, localeArbitrary, fc.nat(), (currency, locale, seed) => {
        const priceMinor = seed % (getMaxPriceMinor(currency) + 1);
        const digitCount = getMinorUnitDigits(currency);
        const text = (priceMinor / 10 ** digitCount).toLocaleString(locale, {
          minimumFractionDigits: digitCount,
        });
        expect(parsePrice(text, currency, ',')).toEqual({ success: true, priceMinor });
      }),
    );
  });
});
