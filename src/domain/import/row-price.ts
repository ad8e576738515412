import { getMonthCount, isSameCycle, type BillingCycle } from '@/domain/billing-cycle';
import { getMinorUnitDigits, type CurrencyCode } from '@/domain/currency';
import { roundHalfEven } from '@/domain/fraction';
import { parsePrice, type PriceErrorCode } from '@/domain/price-parser';
import type { PriceTerms } from '@/domain/subscription';

import { parseCurrencyMark, type CurrencyMark } from './currency-parser';
import { parseCycleCell } from './cycle-parser';
import type { RejectionCause } from './import-types';
import {
  findAmbiguousSeparator,
  getOtherSeparator,
  parsePriceCell,
  removeMinusSign,
} from './price-cell';
import type { RowContext } from './row-context';
import { getCellText, RowError, type LabeledCell, type SourceRow } from './source';
import { isPlaceholder, splitRemark } from './vocabulary';

const PROVISIONAL_CYCLE: BillingCycle = { kind: 'monthly' };
const NO_CURRENCY_MARK: CurrencyMark = { symbol: '', candidates: [] };
const CAUSES_BY_PRICE_ERROR: Record<PriceErrorCode, RejectionCause> = {
  required: 'priceRequired',
  invalid: 'priceInvalid',
  negative: 'priceNegative',
  tooManyDecimals: 'priceTooManyDecimals',
  tooLarge: 'priceTooLarge',
};

function parseRequiredCell<Value>(
  text: string,
  parseText: (text: string) => Value | null,
  cause: RejectionCause,
): Value | null {
  if (isPlaceholder(text)) return null;
  const value = parseText(text);
  if (value === null) throw new RowError(cause, text);
  return value;
}

/** A cell with a remark is also kept in the notes. */
function readCycleCell({ cells }: SourceRow, context: RowContext): BillingCycle | null {
  if (!cells.cycle) return null;
  if (splitRemark(cells.cycle.text).remark !== '') context.unusedCells.push(cells.cycle);
  return parseRequiredCell(cells.cycle.text, parseCycleCell, 'cycleUnknown');
}

/** Prefers a column whose header names no cycle, then the one of the row's own cycle. */
function selectPriceCell(
  row: SourceRow,
  cycle: BillingCycle | null,
  context: RowContext,
): LabeledCell {
  const getRank = ({ header }: LabeledCell): number => {
    const headerCycle = context.priceLabelsByHeader.get(header)?.cycle;
    if (!headerCycle) return 0;
    return cycle && isSameCycle(cycle, headerCycle) ? 1 : 2;
  };
  const [cell, ...otherCells] = [...row.priceCells].sort(
    (left, right) => getRank(left) - getRank(right),
  );
  if (!cell) throw new RowError('priceRequired', '');
  context.unusedCells.push(...otherCells);
  return cell;
}

function raiseCurrencyQuestion(
  mark: CurrencyMark,
  priceText: string,
  context: RowContext,
): CurrencyCode {
  const { defaultCurrency, answers } = context;
  const provisional = mark.candidates.includes(defaultCurrency)
    ? defaultCurrency
    : (mark.candidates[0] ?? defaultCurrency);
  const candidates = [...new Set([provisional, ...mark.candidates])];
  context.questions.push({ kind: 'currency', symbol: mark.symbol, candidates, example: priceText });
  return answers?.currenciesBySymbol?.[mark.symbol] ?? provisional;
}

/** The currency column and the price cell must agree. The header only fills in or narrows down. */
function resolveCurrency(
  row: SourceRow,
  cell: LabeledCell,
  cellMark: CurrencyMark | null,
  context: RowContext,
): CurrencyCode {
  const currencyText = getCellText(row, 'currency');
  const columnMark = parseRequiredCell(currencyText, parseCurrencyMark, 'currencyUnknown');
  const headerMark = context.priceLabelsByHeader.get(cell.header)?.currencyMark;
  const mark = columnMark ?? cellMark ?? headerMark;
  if (!mark) {
    if (/[1-9]/.test(cell.text)) return raiseCurrencyQuestion(NO_CURRENCY_MARK, cell.text, context);
    return context.answers?.currenciesBySymbol?.[''] ?? context.defaultCurrency;
  }

  const agreed = mark.candidates.filter((code) => cellMark?.candidates.includes(code) ?? true);
  const narrowed = agreed.filter((code) => headerMark?.candidates.includes(code));
  const candidates = narrowed.length > 0 ? narrowed : agreed;
  const [currency] = candidates;
  if (!currency) throw new RowError('currencyConflict', `${cell.text} (${currencyText})`);
  return candidates.length === 1
    ? currency
    : raiseCurrencyQuestion({ ...mark, candidates }, cell.text, context);
}

/** Rewrites an amount such as "1.234" so that it has one reading. */
function disambiguateAmount(
  amountText: string,
  currency: CurrencyCode,
  context: RowContext,
): string {
  const separator = findAmbiguousSeparator(amountText);
  const digitCount = getMinorUnitDigits(currency);
  if (separator === null || digitCount === 0) return amountText;
  let { decimalSeparator } = context;
  if (decimalSeparator === null) {
    if (digitCount >= 3) return amountText;
    context.questions.push({ kind: 'decimalSeparator', separator, example: amountText });
    decimalSeparator = context.answers?.decimalSeparator ?? getOtherSeparator(separator);
  }
  return separator === decimalSeparator ? `${amountText}0` : amountText.replace(separator, '');
}

/** A yearly plan priced as "10.00 a month" charges either 10.00 or 120.00, so the user is asked. */
function resolveCharge(
  { priceMinor, cycle }: PriceTerms,
  priceCycle: BillingCycle,
  { header, text }: LabeledCell,
  context: RowContext,
): number {
  context.questions.push({ kind: 'priceBasis', header, example: text });
  if (context.answers?.priceBasis !== 'average') return priceMinor;
  const monthCount = getMonthCount(cycle);
  const priceMonthCount = getMonthCount(priceCycle);
  if (!monthCount || !priceMonthCount) throw new RowError('cycleConflict', text);
  return roundHalfEven(BigInt(priceMinor * monthCount), BigInt(priceMonthCount));
}

export function readPriceTerms(row: SourceRow, context: RowContext): PriceTerms {
  const columnCycle = readCycleCell(row, context);
  const cell = selectPriceCell(row, columnCycle, context);
  const price = parsePriceCell(cell.text);
  if (!price) throw new RowError('priceInvalid', cell.text);

  const currency = resolveCurrency(row, cell, price.currencyMark, context);
  const expenseText = context.hasNegatedPrices
    ? removeMinusSign(price.amountText)
    : price.amountText;
  const amountText = disambiguateAmount(expenseText, currency, context);
  const amount = parsePrice(amountText, currency, context.groupingSeparator);
  if (!amount.success) throw new RowError(CAUSES_BY_PRICE_ERROR[amount.errorCode], cell.text);

  const priceCycle = price.cycle ?? context.priceLabelsByHeader.get(cell.header)?.cycle;
  const statedCycle = columnCycle ?? priceCycle;
  if (!statedCycle) context.questions.push({ kind: 'cycle', example: getCellText(row, 'name') });
  const cycle = statedCycle ?? context.answers?.cycle ?? PROVISIONAL_CYCLE;
  const terms = { priceMinor: amount.priceMinor, currency, cycle };
  if (!priceCycle || isSameCycle(priceCycle, cycle) || terms.priceMinor === 0) return terms;
  return { ...terms, priceMinor: resolveCharge(terms, priceCycle, cell, context) };
}
