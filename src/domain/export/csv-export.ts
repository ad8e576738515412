import Papa from 'papaparse';

import type { BillingCycle } from '@/domain/billing-cycle';
import type { Category } from '@/domain/category';
import { getMinorUnitDigits, type CurrencyCode } from '@/domain/currency';
import { HISTORY_ENTRY_SEPARATOR } from '@/domain/import/history-cells';
import type { Subscription } from '@/domain/subscription';
import { getZonedDate } from '@/domain/time-zone';
import type { UserData } from '@/domain/user-data';

interface CsvExportOptions {
  getCategoryName: (category: Category) => string;
  /** From the device locale. With a comma, Excel expects decimal commas and semicolons. */
  decimalSeparator: string;
  timeZone: string;
}

type ColumnWriter = (subscription: Subscription) => string | number | null | undefined;

const BYTE_ORDER_MARK = '\ufeff';
/** An apostrophe is escaped too, so that import can remove exactly one. */
const FORMULA_START = /^[=+\-@'\s]/;
const CYCLE_NAMES = {
  weekly: 'Weekly',
  monthly: 'Monthly',
  quarterly: 'Quarterly',
  semiannual: 'Semiannual',
  yearly: 'Yearly',
  oneTime: 'One-time',
};
const STATUS_NAMES = { active: 'Active', trial: 'Trial', canceled: 'Canceled' };

function formatAmount(amountMinor: number, currency: CurrencyCode, separator = '.'): string {
  const digitCount = getMinorUnitDigits(currency);
  const digits = String(amountMinor).padStart(digitCount + 1, '0');
  if (digitCount === 0) return digits;
  return digits.slice(0, -digitCount) + separator + digits.slice(-digitCount);
}

function formatCycle(cycle: BillingCycle): string {
  if (cycle.kind === 'customDays') return `Custom: every ${cycle.dayCount} days`;
  if (cycle.kind === 'customMonths') return `Custom: every ${cycle.monthCount} months`;
  return CYCLE_NAMES[cycle.kind];
}

function formatPriceHistory({ priceHistory }: Subscription): string {
  return priceHistory
    .map(({ effectiveFrom, priceMinor, currency, cycle }) =>
      [effectiveFrom, formatAmount(priceMinor, currency), currency, formatCycle(cycle)].join(' '),
    )
    .join(HISTORY_ENTRY_SEPARATOR);
}

function formatPayments({ payments }: Subscription): string {
  return payments
    .map(({ billingDate, amountMinor, currency }) =>
      [billingDate, formatAmount(amountMinor, currency), currency].join(' '),
    )
    .join(HISTORY_ENTRY_SEPARATOR);
}

/** The whole file, which `parseImportFile` reads back to the same records. */
export function createCsvExport(
  { subscriptions, categories }: Pick<UserData, 'subscriptions' | 'categories'>,
  { getCategoryName, decimalSeparator, timeZone }: CsvExportOptions,
): string {
  const [delimiter, separator] = decimalSeparator === ',' ? [';', ','] : [',', '.'];
  const categoryNamesById = new Map<string | null, string>(
    categories.map((category) => [category.id, getCategoryName(category)]),
  );
  const writersByHeader: Record<string, ColumnWriter> = {
    Name: ({ name }) => name,
    Category: ({ categoryId }) => categoryNamesById.get(categoryId),
    Price: ({ priceMinor, currency }) => formatAmount(priceMinor, currency, separator),
    Currency: ({ currency }) => currency,
    'Billing cycle': ({ cycle }) => formatCycle(cycle),
    'Next renewal': ({ nextRenewal }) => nextRenewal,
    Status: ({ status }) => STATUS_NAMES[status],
    'Trial end': ({ trialEnd }) => trialEnd,
    'Canceled on': ({ canceledAt }) => canceledAt && getZonedDate(new Date(canceledAt), timeZone),
    'Payment method': ({ paymentMethod }) => paymentMethod,
    'Shared between': ({ shareCount }) => shareCount,
    'Reminder days': ({ reminderOffsets }) => reminderOffsets.join(' | ') || 'None',
    'Reminder time': ({ reminderTime }) => reminderTime,
    'Cancel by': ({ cancelDeadline }) => cancelDeadline,
    'Notice period': ({ noticePeriod }) =>
      noticePeriod && `${noticePeriod.count} ${noticePeriod.unit}`,
    'Cancel method': ({ cancelMethod }) => cancelMethod,
    'Cancel details': ({ cancelInfo }) => cancelInfo,
    Notes: ({ notes }) => notes,
    'Price history': formatPriceHistory,
    'Payment history': formatPayments,
    'Anchor day': ({ anchorDay }) => anchorDay,
    'Deadline anchor day': ({ deadlineAnchorDay }) => deadlineAnchorDay,
    'Catalog ID': ({ serviceId }) => serviceId,
  };
  const writers = Object.values(writersByHeader);
  const rows = subscriptions.map((subscription) => writers.map((write) => write(subscription)));
  const csv = Papa.unparse([Object.keys(writersByHeader), ...rows], {
    delimiter,
    newline: '\r\n',
    escapeFormulae: FORMULA_START,
  });
  return `${BYTE_ORDER_MARK}${csv}\r\n`;
}
