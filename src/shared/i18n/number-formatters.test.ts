import { buildDeviceLocale } from '@test/builders/device-locale';

import { createNumberFormatters } from './number-formatters';

const britishFormatters = createNumberFormatters('en-GB', buildDeviceLocale());
const germanFormatters = createNumberFormatters(
  'en-DE',
  buildDeviceLocale({ decimalSeparator: ',', groupingSeparator: '.' }),
);

describe('formatAmount', () => {
  it.each([
    [0, 'EUR', '0.00'],
    [5, 'EUR', '0.05'],
    [99_999, 'EUR', '999.99'],
    [139_008, 'EUR', '1,390.08'],
    [-139_008, 'EUR', '-1,390.08'],
    [1200, 'JPY', '1,200'],
    [1234, 'KWD', '1.234'],
    [Number.MAX_SAFE_INTEGER, 'EUR', '90,071,992,547,409.91'],
  ] as const)('writes %d minor units of %s as %s', (amountMinor, currency, expected) => {
    expect(britishFormatters.formatAmount(amountMinor, currency)).toBe(expected);
  });

  it("uses the device's separators", () => {
    expect(germanFormatters.formatAmount(139_008, 'EUR')).toBe('1.390,08');
  });
});

it('writes money with the code first', () => {
  expect(britishFormatters.formatMoney(1000, 'EUR')).toBe('EUR 10.00');
});

it('writes suffixed money with the code last', () => {
  expect(britishFormatters.formatMoneySuffixed(1299, 'EUR')).toBe('12.99 EUR');
});

it('writes a price input without grouping', () => {
  expect(germanFormatters.formatPriceInput(139_008, 'EUR')).toBe('1390,08');
});

it('groups the digits of an integer', () => {
  expect(germanFormatters.formatInteger(5000)).toBe('5.000');
});

it('rounds a ratio to a whole percentage', () => {
  expect(britishFormatters.formatPercent(0.346)).toBe('35%');
});
