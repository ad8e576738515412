import { act, fireEvent, screen } from '@testing-library/react-native';

import { flushAsyncWork } from '@test/app/controls';
import { renderApp } from '@test/app/render-app';

import type { Subscription } from '@/domain/subscription';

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
  await act(() =>
    scheduler.simulateResponse({ action, subscriptionId: id, billingDate: nextRenewal }),
  );
  await flushAsyncWork();
}

/** The enclosing `act` defers rendering, so that the second tap reaches the same handler. */
export async function doubleTapButton(name: string | RegExp) {
  const button = (await screen.findAllByRole('button', { name })).at(-1)!;
  // `fireEvent` also awaits the handler's promise, which a paused write keeps pending.
  const tapButton = () =>
    Promise.race([fireEvent.press(button), new Promise((resolve) => setTimeout(resolve))]);
  await act(async () => {
    await tapButton();
    await tapButton();
  });
  await flushAsyncWork();
}

export async function setClock({ clock }: StressServices, instant: string) {
  clock.setNow(new Date(instant));
  await act(() => clock.simulateForeground());
  await flushAsyncWork();
}
