import { getMinorUnitDigits, type CurrencyCode } from '@/domain/currency';

import type { DeviceLocale } from './device-locale';
import { createLazyGetter } from './lazy-getter';

export interface NumberFormatters {
  /** "1,390.08" */
  formatAmount: (amountMinor: number, currency: CurrencyCode) => string;
  /** "EUR 10.00" */
  formatMoney: (amountMinor: number, currency: CurrencyCode) => string;
  /** "12.99 EUR", for notifications. */
  formatMoneySuffixed: (amountMinor: number, currency: CurrencyCode) => string;
  /** "1390.08", for a text input. */
  formatPriceInput: (amountMinor: number, currency: CurrencyCode) => string;
  /** "5,000" */
  formatInteger: (value: number) => string;
  /** "35%" for a `ratio` of 0.35. */
  formatPercent: (ratio: number) => string;
}

const GROUP_BOUNDARY_PATTERN = /\B(?=(\d{3})+$)/g;

export function createNumberFormatters(
  localeTag: string,
  { decimalSeparator, groupingSeparator }: DeviceLocale,
): NumberFormatters {
  const getPercentFormat = createLazyGetter(
    () => new Intl.NumberFormat(localeTag, { style: 'percent', maximumFractionDigits: 0 }),
  );

  /** Splits the digits as text, so that no amount becomes a floating-point fraction. */
  function formatFixedPoint(value: number, fractionLength: number, separator: string): string {
    const sign = value < 0 ? '-' : '';
    const digits = String(Math.abs(value)).padStart(fractionLength + 1, '0');
    const fractionIndex = digits.length - fractionLength;
    const integerPart = digits.slice(0, fractionIndex).replace(GROUP_BOUNDARY_PATTERN, separator);
    const fractionPart = fractionLength > 0 ? decimalSeparator + digits.slice(fractionIndex) : '';
    return sign + integerPart + fractionPart;
  }

  function formatAmount(amountMinor: number, currency: CurrencyCode): string {
    return formatFixedPoint(amountMinor, getMinorUnitDigits(currency), groupingSeparator);
  }

  return {
    formatAmount,
    formatMoney: (amountMinor, currency) => `${currency} ${formatAmount(amountMinor, currency)}`,
    formatMoneySuffixed: (amountMinor, currency) =>
      `${formatAmount(amountMinor, currency)} ${currency}`,
    formatPriceInput: (amountMinor, currency) =>
      formatFixedPoint(amountMinor, getMinorUnitDigits(currency), ''),
    formatInteger: (value) => formatFixedPoint(value, 0, groupingSeparator),
    formatPercent: (ratio) => getPercentFormat().format(ratio),
  };
}
