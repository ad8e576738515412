import { addDays, addMonths, type IsoDate } from '@/domain/iso-date';
import { cancelSubscription, catchUpRenewals } from '@/domain/status-transitions';
import type { ChangeContext, Subscription } from '@/domain/subscription';

import {
  changeSamplePrice,
  createSampleRecord,
  createContextForDate,
  type SampleFields,
} from './sample-record';

/** Two price rises, and a payment for each of the last twelve months. */
function createRecordWithHistory(context: ChangeContext): Subscription {
  const nextRenewal = addDays(context.today, 5);
  let record = createSampleRecord(
    {
      name: 'Netflix',
      priceMinor: 999,
      nextRenewal: addMonths(nextRenewal, -12),
      paymentMethod: 'Visa 4242',
      cancelMethod: 'Website',
      cancelInfo: 'Account, then Membership',
    },
    createContextForDate(context, addMonths(nextRenewal, -34)),
  );
  record = changeSamplePrice(record, 1299, addMonths(nextRenewal, -17), context);
  record = changeSamplePrice(record, 1399, addMonths(nextRenewal, -6), context);
  return catchUpRenewals(record, context);
}

/** A dozen records that cover every status and section. */
export function createTypicalRecords(context: ChangeContext): Subscription[] {
  const getDateIn = (dayCount: number): IsoDate => addDays(context.today, dayCount);
  const createRecord = (fields: SampleFields): Subscription =>
    createSampleRecord(fields, createContextForDate(context, getDateIn(-200)));
  const spotify = createRecord({ name: 'Spotify', priceMinor: 1199, nextRenewal: getDateIn(11) });
  const audible = createRecord({ name: 'Audible', priceMinor: 995, nextRenewal: getDateIn(3) });
  const nordVpn = createRecord({
    name: 'NordVPN',
    priceMinor: 5988,
    cycle: { kind: 'yearly' },
    nextRenewal: getDateIn(-100),
  });

  return [
    createRecord({
      name: 'City Gym',
      categoryId: 'fitness',
      priceMinor: 3490,
      nextRenewal: getDateIn(-2),
      notes: 'Locker 114. The student rate ends in September.',
    }),
    createRecord({
      name: 'Duolingo',
      priceMinor: 8388,
      cycle: { kind: 'yearly' },
      trialEnd: getDateIn(2),
    }),
    createRecordWithHistory(context),
    changeSamplePrice(spotify, 1299, addMonths(getDateIn(11), 2), context),
    createRecord({ name: 'iCloud+', priceMinor: 299, nextRenewal: getDateIn(16) }),
    createRecord({
      name: 'Home internet',
      categoryId: 'internet',
      priceMinor: 3999,
      nextRenewal: getDateIn(21),
      paymentMethod: 'Direct debit',
    }),
    createRecord({ name: 'GitHub', priceMinor: 400, currency: 'USD', nextRenewal: getDateIn(23) }),
    createRecord({
      name: 'Travel insurance',
      categoryId: 'insurance',
      priceMinor: 5988,
      cycle: { kind: 'yearly' },
      nextRenewal: addMonths(getDateIn(19), 3),
      noticePeriod: { unit: 'months', count: 3 },
      cancelMethod: 'Letter',
      cancelInfo: 'Quote policy 48-2210',
    }),
    createRecord({
      name: 'Dropbox',
      priceMinor: 12000,
      currency: 'USD',
      cycle: { kind: 'yearly' },
      nextRenewal: getDateIn(150),
      shareCount: 6,
    }),
    createRecord({
      name: 'Laptop warranty',
      categoryId: 'warranties',
      priceMinor: 0,
      cycle: { kind: 'oneTime' },
      nextRenewal: getDateIn(240),
      reminderOffsets: [30, 7],
    }),
    cancelSubscription(audible, createContextForDate(context, getDateIn(-20))),
    cancelSubscription(nordVpn, createContextForDate(context, getDateIn(-120))),
  ];
}
