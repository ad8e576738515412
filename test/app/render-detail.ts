import { screen } from '@testing-library/react-native';

import type { Subscription } from '@/domain/subscription';
import type { ReminderPermission } from '@/services/reminders/reminder-scheduler';

import { renderApp } from './render-app';
import { sendResponse } from './system-events';

/** Renders the app with `subscription` as its only record, and opens its Detail screen. */
export async function renderDetail(subscription: Subscription, permission?: ReminderPermission) {
  const services = await renderApp({ permission, subscriptions: [subscription] });
  await sendResponse(services.scheduler, {
    action: 'open',
    subscriptionId: subscription.id,
    billingDate: null,
  });
  await screen.findByRole('button', { name: 'Edit' });
  return { ...services, getStoredRecord: () => services.repository.data?.subscriptions[0] };
}
