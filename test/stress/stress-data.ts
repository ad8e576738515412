import { createInitialData, type UserData } from '@/domain/user-data';
import { buildCategory } from '@test/builders/backup-builder';
import { buildSubscription, editSubscription } from '@test/builders/subscription-builder';

const initialData = createInitialData('EUR');

export const customCategory = buildCategory('pets', 'Pets');

/** Has a category, two prices and a payment, so that a write to it touches every table. */
export const activeRecord = editSubscription(
  buildSubscription({
    categoryId: customCategory.id,
    payments: [{ billingDate: '2026-12-16', amountMinor: 1000, currency: 'EUR' }],
  }),
  { priceMinor: 1200 },
);
export const overdueRecord = buildSubscription({ name: 'Gym', nextRenewal: '2026-10-20' });
export const trialRecord = buildSubscription({ name: 'Notely', trialEnd: '2027-01-14' });
export const canceledRecord = buildSubscription({ name: 'Cloudly', status: 'canceled' });

export const STRESS_DATA: UserData = {
  subscriptions: [activeRecord, overdueRecord, trialRecord, canceledRecord],
  categories: [...initialData.categories, customCategory],
  settings: initialData.settings,
};
