import fc from 'fast-check';

import type { Backup } from '@/domain/backup/backup';
import { createMergeChanges, createRestoredData } from '@/domain/backup/backup-restoration';
import type { UserData } from '@/domain/user-data';
import { createSqliteRepository } from '@/services/storage/sqlite-repository';
import { createDataStore, type DataStore } from '@/stores/data.store';
import { FakeClock } from '@dev/stand-ins/fake-clock';
import { userDataArbitrary } from '@test/builders/arbitraries';
import {
  BACKUP_CREATED_AT,
  buildBackup,
  buildCategory,
  buildUserData,
} from '@test/builders/backup-builder';
import { buildSubscription, TODAY } from '@test/builders/subscription-builder';
import { NodeDatabase } from '@test/storage/node-database';

let database: NodeDatabase;

beforeEach(() => {
  database = new NodeDatabase();
});

afterEach(() => database.dispose());

/** Opens a new connection, as a start of the app does. */
async function loadStore(): Promise<DataStore> {
  const store = createDataStore({
    repository: createSqliteRepository(database),
    clock: new FakeClock(new Date(`${TODAY}T08:00:00Z`), 'UTC'),
    regionCurrency: 'EUR',
  });
  await store.getState().load();
  return store;
}

function getUserData(store: DataStore): UserData {
  const { subscriptions, categories, settings } = store.getState();
  return { subscriptions, categories, settings };
}

function replaceWithBackup(store: DataStore, backup: Backup): Promise<unknown> {
  const { replaceAll, settings } = store.getState();
  return replaceAll(createRestoredData(backup, settings));
}

function mergeWithBackup(store: DataStore, backup: Backup): Promise<unknown> {
  return store
    .getState()
    .commit((data) => createMergeChanges(backup, data, ({ id, name }) => name ?? id));
}

it('returns identical data after a backup, an erase and a restore', () =>
  fc.assert(
    fc.asyncProperty(userDataArbitrary, async (data) => {
      const store = await loadStore();
      await store.getState().replaceAll(data);
      const backup = await buildBackup(getUserData(store));
      await store.getState().replaceAll();
      await replaceWithBackup(store, backup);

      const phoneSettings = {
        permissionAsked: false,
        backupSuggestionDismissedAt: null,
        lastBackupAt: BACKUP_CREATED_AT,
      };
      expect(getUserData(await loadStore())).toEqual({
        ...data,
        settings: { ...data.settings, ...phoneSettings },
      });
    }),
  ));

it.each([
  ['replace', replaceWithBackup],
  ['merge', mergeWithBackup],
])('keeps the earlier data when any statement of a %s fails', async (_, restoreBackup) => {
  const payments = [{ billingDate: '2026-12-16', amountMinor: 1000, currency: 'EUR' }];
  const stored = buildSubscription({ categoryId: 'music', payments });
  const earlierData = buildUserData({ subscriptions: [stored] });
  const backup = await buildBackup({
    categories: [buildCategory('pets', 'Pets')],
    subscriptions: [
      { ...stored, categoryId: 'pets', updatedAt: '2027-02-01T00:00:00.000Z' },
      // More than one batch of rows.
      ...Array.from({ length: 250 }, () => buildSubscription({ payments })),
    ],
  });

  let store = await loadStore();
  await store.getState().replaceAll(earlierData);
  const statementCount = await database.countStatements(() => restoreBackup(store, backup));
  await store.getState().replaceAll(earlierData);
  expect(statementCount).toBeGreaterThan(10);

  for (let statementIndex = 0; statementIndex < statementCount; statementIndex += 1) {
    database.failStatement(statementIndex);
    await expect(restoreBackup(store, backup)).rejects.toMatchObject({ code: 'failed' });
    expect(getUserData(store)).toEqual(earlierData);
    store = await loadStore();
    expect(getUserData(store)).toEqual(earlierData);
  }
});
