import { findServiceById, findServiceByName } from '@/domain/catalog/service-catalog';
import { getCategoryNameKey, getSuggestedColor, type Category } from '@/domain/category';
import { addMonths, getDayOfMonth, type IsoDate, type IsoInstant } from '@/domain/iso-date';
import { getNextBillingDate } from '@/domain/key-date';
import {
  createPriceChange,
  getPriceOn,
  insertPriceChange,
  isSameTerms,
} from '@/domain/price-history';
import type { Settings } from '@/domain/settings';
import type { ChangeContext, PriceChange, Subscription } from '@/domain/subscription';
import { createSubscription } from '@/domain/subscription-editing';
import { getZonedInstant } from '@/domain/time-zone';
import type { DataChanges, UserData } from '@/domain/user-data';

import type { ImportedSubscription } from './import-types';

interface ImportChangeOptions {
  /** The name that the user sees, which for a built-in category follows the language. */
  getCategoryName: (category: Category) => string;
  timeZone: string;
}

/** A canceled record never renews, so the preview does not ask for its date. */
export function isDateMissing({
  nextRenewal,
  trialEnd,
  isCanceled,
}: ImportedSubscription): boolean {
  return nextRenewal === null && trialEnd === null && !isCanceled;
}

/** `anchorDay` applies only when `date` is that day, or that day clamped to a shorter month. */
function selectAnchorDay(date: IsoDate, anchorDay: number | null): number {
  return anchorDay !== null && addMonths(date, 0, anchorDay) === date
    ? anchorDay
    : getDayOfMonth(date);
}

/** The record's price wins over a history that disagrees, as after an edit in a spreadsheet. */
function createPriceHistory(record: ImportedSubscription, context: ChangeContext): PriceChange[] {
  const { today } = context;
  if (record.priceHistory.length === 0) return [createPriceChange(record, today, context)];
  const history = record.priceHistory.map((entry) =>
    createPriceChange(entry, entry.effectiveFrom, context),
  );
  const current = getPriceOn(history, today);
  if (isSameTerms(current, record)) return history;
  return insertPriceChange(history, createPriceChange(record, today, context), today);
}

function getCanceledAt(
  date: IsoDate | null,
  timeZone: string,
  { now, today }: ChangeContext,
): IsoInstant {
  if (date === null || date >= today) return now;
  return getZonedInstant(date, '12:00', timeZone).toISOString();
}

function createImportedSubscription(
  record: ImportedSubscription,
  links: Pick<Subscription, 'categoryId' | 'serviceId'>,
  settings: Settings,
  timeZone: string,
  context: ChangeContext,
): Subscription {
  const {
    rowNumber,
    categoryName,
    isCanceled,
    canceledOn,
    anchorDay,
    deadlineAnchorDay,
    priceHistory,
    payments,
    ...input
  } = record;
  if (isDateMissing(record)) throw new RangeError(`The record of row ${rowNumber} has no date.`);
  const hasDate = (input.nextRenewal ?? input.trialEnd) !== null;
  const subscription = createSubscription(
    {
      ...input,
      ...links,
      ...(hasDate ? {} : { isTrial: false, nextRenewal: canceledOn ?? context.today }),
      reminderOffsets: input.reminderOffsets ?? settings.defaultOffsets,
      reminderTime: input.reminderTime ?? settings.defaultTime,
    },
    context,
  );
  return {
    ...subscription,
    status: isCanceled ? 'canceled' : subscription.status,
    canceledAt: isCanceled ? getCanceledAt(canceledOn, timeZone, context) : null,
    anchorDay: selectAnchorDay(getNextBillingDate(subscription), anchorDay),
    deadlineAnchorDay:
      input.cancelDeadline === null
        ? null
        : selectAnchorDay(input.cancelDeadline, deadlineAnchorDay),
    priceHistory: createPriceHistory(record, context),
    payments,
  };
}

/** Adds `records` and the categories that they name. None of them may have a missing date. */
export function createImportChanges(
  records: readonly ImportedSubscription[],
  { categories, settings }: UserData,
  context: ChangeContext,
  { getCategoryName, timeZone }: ImportChangeOptions,
): DataChanges {
  const storedCategoryIds = new Set(categories.map(({ id }) => id));
  const categoryIdsByKey = new Map(
    categories.map((category) => [getCategoryNameKey(getCategoryName(category)), category.id]),
  );
  const savedCategories: Category[] = [];

  function findOrCreateCategory(name: string): string {
    const key = getCategoryNameKey(name);
    let id = categoryIdsByKey.get(key);
    if (id === undefined) {
      id = context.createId();
      const color = getSuggestedColor(categoryIdsByKey.size);
      savedCategories.push({ id, name, color, builtIn: false });
      categoryIdsByKey.set(key, id);
    }
    return id;
  }

  const savedSubscriptions = records.map((record) => {
    const service = findServiceById(record.serviceId) ?? findServiceByName(record.name);
    let categoryId: string | null = null;
    if (record.categoryName) categoryId = findOrCreateCategory(record.categoryName);
    else if (record.categoryName === null && service && storedCategoryIds.has(service.categoryId)) {
      categoryId = service.categoryId;
    }
    const links = { categoryId, serviceId: service?.id ?? null };
    return createImportedSubscription(record, links, settings, timeZone, context);
  });
  return { savedSubscriptions, savedCategories };
}
