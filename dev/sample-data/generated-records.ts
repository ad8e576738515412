import { addBillingCycle, isRecurringCycle, type BillingCycle } from '@/domain/billing-cycle';
import { CATALOG_SERVICES } from '@/domain/catalog/service-catalog';
import { addDays, getDayOfMonth } from '@/domain/iso-date';
import { cancelSubscription, markRenewed } from '@/domain/status-transitions';
import type { ChangeContext, Subscription } from '@/domain/subscription';

import { changeSamplePrice, createSampleRecord, createContextForDate } from './sample-record';

const CYCLES: BillingCycle[] = [
  ...Array<BillingCycle>(9).fill({ kind: 'monthly' }),
  ...Array<BillingCycle>(4).fill({ kind: 'yearly' }),
  { kind: 'weekly' },
  { kind: 'weekly' },
  { kind: 'quarterly' },
  { kind: 'semiannual' },
  { kind: 'customDays', dayCount: 45 },
  { kind: 'customMonths', monthCount: 24 },
  { kind: 'oneTime' },
];
const CURRENCIES = ['EUR', 'EUR', 'EUR', 'USD', 'USD', 'GBP', 'JPY'];
const OFFSET_SETS = [[3, 1], [3, 1], [7], [30, 7, 1], [0], []];
const NAME_SUFFIXES = ['', '', 'Family', 'Work', 'Café', 'Студия', 'Duo'];

/** Returns integers from 0 to `limit` - 1, by the Park-Miller generator. */
type RandomSource = (limit: number) => number;

function createRandomSource(seed: number): RandomSource {
  let state = seed;
  return (limit) => {
    state = (state * 48_271) % 2_147_483_647;
    return state % limit;
  };
}

function pickItem<Item>(items: readonly Item[], getRandom: RandomSource): Item {
  return items[getRandom(items.length)] as Item;
}

function generateRecord(getRandom: RandomSource, context: ChangeContext): Subscription {
  const service = pickItem(CATALOG_SERVICES, getRandom);
  const cycle = pickItem(CYCLES, getRandom);
  const keyDate = addDays(context.today, getRandom(cycle.kind === 'yearly' ? 365 : 45) - 4);
  const isTrial = getRandom(12) === 0;
  const paymentCount = isTrial ? 0 : getRandom(4);
  const firstRenewal = isRecurringCycle(cycle)
    ? addBillingCycle(keyDate, cycle, getDayOfMonth(keyDate), -paymentCount)
    : keyDate;

  let record = createSampleRecord(
    {
      name: `${service.name} ${pickItem(NAME_SUFFIXES, getRandom)}`,
      categoryId: service.categoryId,
      serviceId: service.id,
      priceMinor: 99 + getRandom(60) * 100,
      currency: pickItem(CURRENCIES, getRandom),
      cycle,
      nextRenewal: isTrial ? null : firstRenewal,
      trialEnd: isTrial ? keyDate : null,
      reminderOffsets: pickItem(OFFSET_SETS, getRandom),
      reminderTime: pickItem(['09:00', '09:00', '18:30'], getRandom),
      noticePeriod: getRandom(10) === 0 ? { unit: 'days', count: 5 } : null,
      paymentMethod: pickItem(['', 'Visa 4242', 'PayPal'], getRandom),
      shareCount: pickItem([1, 1, 1, 1, 2, 6], getRandom),
      notes: getRandom(4) === 0 ? 'Ask for the loyalty discount before renewing.' : '',
    },
    createContextForDate(context, addDays(context.today, -400 - getRandom(400))),
  );
  if (getRandom(3) === 0) {
    const effectiveFrom = addDays(context.today, 60 - getRandom(400));
    record = changeSamplePrice(record, record.priceMinor + 100, effectiveFrom, context);
  }
  for (let index = 0; index < paymentCount; index += 1) record = markRenewed(record, context);
  return getRandom(8) === 0
    ? cancelSubscription(
        record,
        createContextForDate(context, addDays(context.today, -getRandom(200))),
      )
    : record;
}

/** Varied records. The same positive `seed` gives the same ones. */
export function generateRecords(
  recordCount: number,
  context: ChangeContext,
  seed = 1,
): Subscription[] {
  const getRandom = createRandomSource(seed);
  return Array.from({ length: recordCount }, () => generateRecord(getRandom, context));
}
