import { z } from 'zod/v3';

import { ImportFileError, type Source } from './source';
import { WALLOS_EMPTY_CATEGORY } from './table-formats';
import { formatTrackerAmount, readTrackerRows, trackerNumberSchema } from './tracker-rows';

const UNITS_BY_CYCLE_ID = new Map([
  [1, 'days'],
  [2, 'weeks'],
  [3, 'months'],
  [4, 'years'],
]);
const ONE_TIME_CYCLE_ID = 5;

const optionalTextSchema = z.string().nullish();
const optionalIdSchema = trackerNumberSchema.nullish();
const optionalIdsSchema = z.array(trackerNumberSchema).nullish();
const lookupSchema = z.array(z.object({ id: trackerNumberSchema, name: z.string() })).nullish();

const fileSchema = z.object({
  currencies: z.array(z.object({ id: trackerNumberSchema, code: z.string() })),
  categories: lookupSchema,
  payment_methods: lookupSchema,
  household: lookupSchema,
  folders: lookupSchema,
  subscriptions: z.array(z.unknown()),
});

const subscriptionSchema = z.object({
  name: z.string(),
  price: trackerNumberSchema,
  currency_id: trackerNumberSchema,
  cycle: trackerNumberSchema,
  frequency: trackerNumberSchema,
  next_payment: optionalTextSchema,
  anchor_date: optionalTextSchema,
  start_date: optionalTextSchema,
  cancellation_date: optionalTextSchema,
  auto_renew: z.boolean().nullish(),
  inactive: z.boolean().nullish(),
  notify_days_before: trackerNumberSchema.nullish(),
  notes: optionalTextSchema,
  url: optionalTextSchema,
  payment_method_id: optionalIdSchema,
  folder_id: optionalIdSchema,
  category_ids: optionalIdsSchema,
  payer_ids: optionalIdsSchema,
});

function createNameLookup(
  entries: z.infer<typeof lookupSchema>,
): (ids: readonly (number | null | undefined)[] | null | undefined) => string[] {
  const namesById = new Map<unknown, string>(entries?.map(({ id, name }) => [id, name]));
  return (ids) => (ids ?? []).flatMap((id) => namesById.get(id) ?? []);
}

/** Reads Wallos's full data export. */
export function readWallosSource(json: unknown): Source {
  const file = fileSchema.safeParse(json).data;
  if (!file) throw new ImportFileError({ code: 'unknownFormat' });
  const codesById = new Map(file.currencies.map(({ id, code }) => [id, code]));
  const getCategories = createNameLookup(file.categories);
  const getPaymentMethods = createNameLookup(file.payment_methods);
  const getPayers = createNameLookup(file.household);
  const getFolders = createNameLookup(file.folders);

  const rows = readTrackerRows(file.subscriptions, subscriptionSchema, (item) => {
    const unit = UNITS_BY_CYCLE_ID.get(item.cycle) ?? `(${item.cycle})`;
    const categories = getCategories(item.category_ids);
    // -1 stands for the account's default.
    const reminderOffset = item.notify_days_before ?? -1;
    return {
      fields: {
        name: item.name,
        price: formatTrackerAmount(item.price),
        currency: codesById.get(item.currency_id) ?? String(item.currency_id),
        cycle: item.cycle === ONE_TIME_CYCLE_ID ? 'one-time' : `every ${item.frequency} ${unit}`,
        nextRenewal: item.next_payment,
        anchorDay: item.anchor_date?.slice(8, 10),
        startDate: item.start_date,
        cancelDeadline: item.cancellation_date,
        status: item.inactive ? 'canceled' : 'active',
        category: categories.filter((name) => name !== WALLOS_EMPTY_CATEGORY).join(' / '),
        paymentMethod: getPaymentMethods([item.payment_method_id])[0],
        reminderOffsets: reminderOffset < 0 ? '' : String(reminderOffset),
        notes: item.notes,
      },
      extraNotes: {
        Renewal: item.auto_renew === false ? 'Manual' : '',
        'Paid By': getPayers(item.payer_ids).join(' / '),
        Folder: getFolders([item.folder_id])[0],
      },
      extraCancelInfo: { URL: item.url },
    };
  });
  return { format: 'wallos', rows, columns: [], missingFields: [] };
}
