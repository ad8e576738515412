import type { SubscriptionStatus } from '@/domain/subscription';

import type { Backup } from './backup';

export interface BackupSummary {
  countsByStatus: Record<SubscriptionStatus, number>;
  categoryCount: number;
  paymentCount: number;
}

export function summarizeBackup({ subscriptions, categories }: Backup): BackupSummary {
  const countsByStatus = { active: 0, trial: 0, canceled: 0 };
  let paymentCount = 0;
  for (const { status, payments } of subscriptions) {
    countsByStatus[status] += 1;
    paymentCount += payments.length;
  }
  return { countsByStatus, categoryCount: categories.length, paymentCount };
}
