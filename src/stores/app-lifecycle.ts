import type { Services } from '@/services/services';
import { getDeviceLocale } from '@/shared/i18n/device-locale';
import { getLocalization } from '@/shared/i18n/localization';

import type { AppContextValue } from './app-context';
import { createDataStore } from './data.store';
import { createReminderStore } from './reminder.store';

export function createAppContext(services: Services): AppContextValue {
  const { repository, scheduler, clock } = services;
  const regionCurrency = getDeviceLocale().currencyCode;
  const dataStore = createDataStore({ repository, clock, regionCurrency });
  const reminderStore = createReminderStore({
    dataStore,
    scheduler,
    repository,
    clock,
    getLocalization: () =>
      getLocalization(dataStore.getState().settings.language, getDeviceLocale()),
  });
  return { services, dataStore, reminderStore };
}

/** Loads the data and keeps the date and the reminders current. Returns the unsubscriber. */
export function startApp({ services, dataStore, reminderStore }: AppContextValue): () => void {
  const stopClock = services.clock.subscribe(dataStore.getState().refreshClock);
  const stopReminders = reminderStore.getState().start();
  void dataStore.getState().load();
  // An export that cannot be deleted now is deleted at a later start.
  services.files.clearCachedExports().catch(() => undefined);
  return () => {
    stopClock();
    stopReminders();
  };
}
