import { buildCategory } from '@test/builders/backup-builder';
import { buildSubscription, editSubscription } from '@test/builders/subscription-builder';

import { createInitialData, type UserData } from '@/domain/user-data';

const initialData = createInitialData('EUR');

export const category = buildCategory('pets', 'Pets');

/** Has a category, two prices and a payment, so that a write to it touches every table. */
export const active = editSubscription(
  buildSubscription({
    categoryId: category.id,
    payments: [{ billingDate: '2026-12-16', amountMinor: 1000, currency: 'EUR' }],
  }),
  { priceMinor: 1200 },
);
export const overdue = buildSubscription({ name: 'Gym', nextRenewal: '2026-10-20' });
export const trial = buildSubscription({ name: 'Notely', trialEnd: '2027-01-14' });
export const canceled = buildSubscription({ name: 'Cloudly', status: 'canceled' });

export const STRESS_DATA: UserData = {
  subscriptions: [active, overdue, trial, canceled],
  categories: [...initialData.categories, category],
  settings: initialData.settings,
};
