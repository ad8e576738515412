import fc from 'fast-check';

import type { Backup } from '@/domain/backup/backup';
import { createMergeChanges, createRestoredData } from '@/domain/backup/backup-restoration';
import type { DataStore } from '@/stores/data.store';
import { userDataArbitrary } from '@test/builders/arbitraries';
import {
  BACKUP_CREATED_AT,
  buildBackup,
  buildCategory,
  buildUserData,
} from '@test/builders/backup-builder';
import { buildSubscription } from '@test/builders/subscription-builder';
import { NodeDatabase } from '@test/storage/node-database';
import { getUserData, loadStore } from '@test/storage/sqlite-store';

let database: NodeDatabase;

beforeEach(() => {
  database = new NodeDatabase();
});

afterEach(() => database.dispose());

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
      const store = await loadStore(database);
      await store.getState().replaceAll(data);
      const backup = await buildBackup(getUserData(store));
      await store.getState().replaceAll();
      await replaceWithBackup(store, backup);

      const phoneSettings = {
        permissionAsked: false,
        backupSuggestionDismissedAt: null,
        lastBackupAt: BACKUP_CREATED_AT,
      };
      expect(getUserData(await loadStore(database))).toEqual({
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

  let store = await loadStore(database);
  await store.getState().replaceAll(earlierData);
  const statementCount = await database.countStatements(() => restoreBackup(store, backup));
  await store.getState().replaceAll(earlierData);
  expect(statementCount).toBeGreaterThan(10);

  for (let statementIndex = 0; statementIndex < statementCount; statementIndex += 1) {
    database.failStatement(statementIndex);
    await expect(restoreBackup(store, backup)).rejects.toMatchObject({ code: 'failed' });
    expect(getUserData(store)).toEqual(earlierData);
    store = await loadStore(database);
    expect(getUserData(store)).toEqual(earlierData);
  }
});
