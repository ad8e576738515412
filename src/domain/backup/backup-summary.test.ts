import { buildBackup } from '@test/builders/backup-builder';
import { buildSubscription } from '@test/builders/subscription-builder';

import { summarizeBackup } from './backup-summary';

it('counts the records by status, the categories and the payments', async () => {
  const payment = { billingDate: '2026-12-16', amountMinor: 1000, currency: 'EUR' };
  const subscriptions = [
    buildSubscription({ payments: [payment, payment] }),
    buildSubscription({ payments: [payment] }),
    buildSubscription({ trialEnd: '2027-01-20' }),
  ];
  expect(summarizeBackup(await buildBackup({ subscriptions }))).toEqual({
    countsByStatus: { active: 2, trial: 1, canceled: 0 },
    categoryCount: 18,
    paymentCount: 3,
  });
});
