/** An ISO 4217 alphabetic code. */
export type CurrencyCode = string;

/**
 * ISO 4217 currencies by minor-unit digits. `Intl` is not used because its digits differ from the
 * standard's and between phones. BGN is withdrawn, and stays for lists that still hold it.
 */
const CODES_BY_DIGIT_COUNT = {
  0: 'BIF CLP DJF GNF ISK JPY KMF KRW PYG RWF UGX VND VUV XAF XOF XPF',
  2: `AED AFN ALL AMD AOA ARS AUD AWG AZN BAM BBD BDT BGN BMD BND BOB BRL BSD BTN BWP BYN BZD CAD
      CDF CHF CNY COP CRC CUP CVE CZK DKK DOP DZD EGP ERN ETB EUR FJD FKP GBP GEL GHS GIP GMD GTQ
      GYD HKD HNL HTG HUF IDR ILS INR IRR JMD KES KGS KHR KPW KYD KZT LAK LBP LKR LRD LSL MAD MDL
      MGA MKD MMK MNT MOP MRU MUR MVR MWK MXN MYR MZN NAD NGN NIO NOK NPR NZD PAB PEN PGK PHP PKR
      PLN QAR RON RSD RUB SAR SBD SCR SDG SEK SGD SHP SLE SOS SRD SSP STN SVC SYP SZL THB TJS TMT
      TOP TRY TTD TWD TZS UAH USD UYU UZS VED VES WST XCD XCG YER ZAR ZMW ZWG`,
  3: 'BHD IQD JOD KWD LYD OMR TND',
  4: 'CLF UYW',
};

const digitCountsByCode = new Map<CurrencyCode, number>(
  Object.entries(CODES_BY_DIGIT_COUNT).flatMap(([digitCount, codes]) =>
    codes.split(/\s+/).map((code) => [code, Number(digitCount)] as const),
  ),
);

const MAX_PRICE_HUNDREDTHS = 99_999_999;

export const CURRENCY_CODES: readonly CurrencyCode[] = [...digitCountsByCode.keys()].sort();

export function isCurrencyCode(text: string): boolean {
  return digitCountsByCode.has(text);
}

export function getMinorUnitDigits(currency: CurrencyCode): number {
  const digitCount = digitCountsByCode.get(currency);
  if (digitCount === undefined) throw new RangeError(`Unknown currency code "${currency}".`);
  return digitCount;
}

/** The limit of 999,999.99 major units, in the minor units of `currency`. */
export function getMaxPriceMinor(currency: CurrencyCode): number {
  return Math.floor((MAX_PRICE_HUNDREDTHS * 10 ** getMinorUnitDigits(currency)) / 100);
}

/** Orders `defaultCurrency` first and the others alphabetically. */
export function compareCurrencies(
  left: CurrencyCode,
  right: CurrencyCode,
  defaultCurrency: CurrencyCode,
): number {
  if (left === right) return 0;
  if (left === defaultCurrency) return -1;
  if (right === defaultCurrency) return 1;
  return left < right ? -1 : 1;
}
