import { z } from 'zod/v3';

import { isIsoDate, type IsoDate } from '@/domain/iso-date';
import { sortByKey } from '@/domain/sort-by-key';

import { parseCycle } from './cycle-parser';
import { HISTORY_ENTRY_SEPARATOR } from './history-cells';
import { findBillingDate } from './row-dates';
import { ImportFileError, type Source } from './source';
import {
  formatTrackerAmount,
  readTrackerRows,
  trackerNumberSchema,
  type TrackerRecord,
} from './tracker-rows';

/** Dates are UTC midnight, so the date part is the day that the user chose. */
const dateSchema = z
  .string()
  .transform((text): IsoDate => text.slice(0, 10))
  .refine(isIsoDate);

const encryptedFileSchema = z.object({ content: z.string() });
const fileSchema = z.object({
  content: z.object({
    expenses: z.array(z.unknown()),
    tags: z.array(z.object({ uuid: z.string(), title: z.string() })).nullish(),
    settings: z.object({ defaultCurrency: z.string().nullish() }).nullish(),
  }),
});

const expenseSchema = z.object({
  name: z.string(),
  description: z.string().nullish(),
  price: trackerNumberSchema,
  priceChanges: z.array(z.object({ startDate: dateSchema, price: trackerNumberSchema })).nullish(),
  currency: z.string().nullish(),
  every: trackerNumberSchema,
  recurrence: z.string(),
  firstPayment: dateSchema.nullish(),
  endDate: dateSchema.nullish(),
  archivedDate: dateSchema.nullish(),
  tagUuids: z.array(z.string()).nullish(),
  reminders: z.array(z.object({ daysBefore: trackerNumberSchema })).nullish(),
  payments: z.array(dateSchema).nullish(),
});

type Expense = z.infer<typeof expenseSchema>;

/** `price` is the first price, and `priceChanges` holds the later ones. */
function readPriceFields(expense: Expense, today: IsoDate): TrackerRecord['fields'] {
  const changes = sortByKey(expense.priceChanges ?? [], ({ startDate }) => startDate);
  const [firstDate = today] = [
    expense.firstPayment ?? today,
    changes[0]?.startDate ?? today,
  ].sort();
  const prices = [{ startDate: firstDate, price: expense.price }, ...changes];
  const formatPriceOn = (date: IsoDate): string =>
    formatTrackerAmount(
      changes.filter(({ startDate }) => startDate <= date).pop()?.price ?? expense.price,
    );
  return {
    price: formatPriceOn(today),
    priceHistory: prices
      .map(({ startDate, price }) => `${startDate} ${formatTrackerAmount(price)}`)
      .join(HISTORY_ENTRY_SEPARATOR),
    payments: [...(expense.payments ?? [])]
      .sort()
      .map((date) => `${date} ${formatPriceOn(date)}`)
      .join(HISTORY_ENTRY_SEPARATOR),
  };
}

/** An expense has ended once no payment remains before its end date. */
function hasEnded({ firstPayment, endDate }: Expense, cycleText: string, today: IsoDate): boolean {
  if (!endDate) return false;
  const cycle = parseCycle(cycleText);
  return (cycle && firstPayment ? findBillingDate(firstPayment, cycle, today) : today) > endDate;
}

/** Reads a backup of Recurring Expense Tracker. */
export function readExpenseTrackerSource(json: unknown, today: IsoDate): Source {
  if (encryptedFileSchema.safeParse(json).success) {
    throw new ImportFileError({ code: 'encryptedBackup' });
  }
  const content = fileSchema.safeParse(json).data?.content;
  if (!content) throw new ImportFileError({ code: 'unknownFormat' });
  const titlesByUuid = new Map(content.tags?.map(({ uuid, title }) => [uuid, title]));

  const rows = readTrackerRows(content.expenses, expenseSchema, (expense) => {
    const cycle = `every ${expense.every} ${expense.recurrence}`;
    const isCanceled = Boolean(expense.archivedDate) || hasEnded(expense, cycle, today);
    return {
      fields: {
        ...readPriceFields(expense, today),
        name: expense.name,
        currency: expense.currency || content.settings?.defaultCurrency,
        cycle,
        startDate: expense.firstPayment,
        status: isCanceled ? 'canceled' : 'active',
        canceledOn: isCanceled ? (expense.archivedDate ?? expense.endDate) : null,
        category: expense.tagUuids?.flatMap((uuid) => titlesByUuid.get(uuid) ?? []).join(' / '),
        reminderOffsets: expense.reminders?.map(({ daysBefore }) => daysBefore).join(' '),
        notes: expense.description,
      },
      extraNotes: { 'End date': expense.endDate },
    };
  });
  return { format: 'recurringExpenseTracker', rows, columns: [], missingFields: [] };
}
