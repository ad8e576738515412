import { createImportChanges } from '@/domain/import/import-changes';
import type { DataStore } from '@/stores/data.store';
import { buildUserData } from '@test/builders/backup-builder';
import { LIST_HEADER, parseLines } from '@test/builders/import-builder';
import { buildSubscription } from '@test/builders/subscription-builder';
import { NodeDatabase } from '@test/storage/node-database';
import { getUserData, loadStore } from '@test/storage/sqlite-store';

/** More than one batch of rows, with new categories and payments. */
const { subscriptions: RECORDS } = parseLines([
  `${LIST_HEADER},Category,Payment history`,
  ...Array.from(
    { length: 250 },
    (_, index) => `Plan ${index},€5,monthly,2027-02-01,Group ${index % 3},2027-01-01 5.00`,
  ),
]);

let database: NodeDatabase;

beforeEach(() => {
  database = new NodeDatabase();
});

afterEach(() => database.dispose());

function importRecords(store: DataStore): Promise<boolean> {
  return store.getState().commit((data, context) =>
    createImportChanges(RECORDS, data, context, {
      getCategoryName: ({ id, name }) => name ?? id,
      timeZone: 'UTC',
    }),
  );
}

it('reads the imported records back after a restart', async () => {
  const store = await loadStore(database);
  await importRecords(store);

  expect(store.getState().subscriptions).toHaveLength(250);
  expect(getUserData(await loadStore(database))).toEqual(getUserData(store));
});

it('keeps the earlier data when any statement of an import fails', async () => {
  const earlierData = buildUserData({
    subscriptions: [buildSubscription({ categoryId: 'music' })],
  });
  let store = await loadStore(database);
  await store.getState().replaceAll(earlierData);
  const statementCount = await database.countStatements(() => importRecords(store));
  await store.getState().replaceAll(earlierData);
  expect(statementCount).toBeGreaterThan(5);

  for (let statementIndex = 0; statementIndex < statementCount; statementIndex += 1) {
    database.failStatement(statementIndex);
    await expect(importRecords(store)).rejects.toMatchObject({ code: 'failed' });
    expect(getUserData(store)).toEqual(earlierData);
    store = await loadStore(database);
    expect(getUserData(store)).toEqual(earlierData);
  }
});
