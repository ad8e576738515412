import type { UserData } from '@/domain/user-data';
import { createSqliteRepository } from '@/services/storage/sqlite-repository';
import { createDataStore, type DataStore } from '@/stores/data.store';
import { FakeClock } from '@dev/stand-ins/fake-clock';
import { TODAY } from '@test/builders/subscription-builder';

import type { NodeDatabase } from './node-database';

/** Opens a new connection, as a start of the app does. */
export async function loadStore(database: NodeDatabase): Promise<DataStore> {
  const store = createDataStore({
    repository: createSqliteRepository(database),
    clock: new FakeClock(new Date(`${TODAY}T08:00:00Z`), 'UTC'),
    regionCurrency: 'EUR',
  });
  await store.getState().load();
  return store;
}

export function getUserData(store: DataStore): UserData {
  const { subscriptions, categories, settings } = store.getState();
  return { subscriptions, categories, settings };
}
