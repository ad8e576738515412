import { compareCurrencies, getMaxPriceMinor, getMinorUnitDigits } from './currency';

describe('getMinorUnitDigits', () => {
  it.each([
    ['JPY', 0],
    ['EUR', 2],
    ['HUF', 2],
    ['XCG', 2],
    ['KWD', 3],
    ['IQD', 3],
  ])('gives %s %i digits', (currency, expectedDigitCount) => {
    expect(getMinorUnitDigits(currency)).toBe(expectedDigitCount);
  });

  it('names an unknown code in its error', () => {
    expect(() => getMinorUnitDigits('XYZ')).toThrow('"XYZ"');
  });
});

describe('getMaxPriceMinor', () => {
  it.each([
    ['JPY', 999_999],
    ['EUR', 99_999_999],
    ['KWD', 999_999_990],
  ])('applies the limit to the major units of %s', (currency, expectedMinor) => {
    expect(getMaxPriceMinor(currency)).toBe(expectedMinor);
  });
});

describe('compareCurrencies', () => {
  it('orders the default currency before the alphabetical rest', () => {
    const sorted = ['JPY', 'USD', 'EUR'].sort((left, right) =>
      compareCurrencies(left, right, 'USD'),
    );

    expect(sorted).toEqual(['USD', 'EUR', 'JPY']);
  });
});
