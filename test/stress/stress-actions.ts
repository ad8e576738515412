import type { Subscription } from '@/domain/subscription';
import { renderApp } from '@test/app/render-app';
import { sendResponse } from '@test/app/system-events';

import { SlowRepository } from './slow-repository';
import { STRESS_DATA } from './stress-data';

export type StressServices = Awaited<ReturnType<typeof renderStressApp>>;

export function renderStressApp() {
  return renderApp({ repository: new SlowRepository(STRESS_DATA) });
}

export function getStoredRecord({ repository }: StressServices, { id }: Subscription) {
  return repository.data?.subscriptions.find((subscription) => subscription.id === id);
}

/** Opens the record's Detail screen above the current screen. */
export async function tapNotification(
  { scheduler }: StressServices,
  { id, nextRenewal }: Subscription,
  action: 'open' | 'markRenewed' = 'open',
) {
  await sendResponse(scheduler, { action, subscriptionId: id, billingDate: nextRenewal });
}
