import fs, { copyFileSync, readFileSync, writeFileSync } from 'node:fs';

import { createReplacementChanges } from '@/domain/user-data';
import { buildCategory, buildUserData } from '@test/builders/backup-builder';
import { buildSubscription } from '@test/builders/subscription-builder';
import { NodeDatabase } from '@test/storage/node-database';

import type { Repository } from './repository';
import { createSqliteRepository } from './sqlite-repository';

const SQLITE_PAGE_SIZE = 4096;
const payment = { billingDate: '2026-12-16', amountMinor: 1000, currency: 'EUR' };
const gym = buildSubscription({ name: 'Gym', payments: [payment] });
const storedData = buildUserData({ subscriptions: [gym] });

let database: NodeDatabase;
let repository: Repository;

function buildSubscriptions(count: number, notes = 'x'.repeat(5000)) {
  return Array.from({ length: count }, () => buildSubscription({ notes, payments: [payment] }));
}

function loadAfterRestart() {
  return createSqliteRepository(database).load();
}

beforeEach(async () => {
  database = new NodeDatabase();
  repository = createSqliteRepository(database);
  await repository.applyChanges(createReplacementChanges(storedData));
});

afterEach(() => database.dispose());

it('keeps the data across a restart', async () => {
  expect(await loadAfterRestart()).toEqual(storedData);
});

it('loads in the same number of statements at any size', async () => {
  const statementCount = await database.countStatements(loadAfterRestart);
  await createSqliteRepository(database).applyChanges({
    savedSubscriptions: buildSubscriptions(1000, ''),
  });
  expect(await database.countStatements(loadAfterRestart)).toBe(statementCount);
});

it('keeps the text after a null character', async () => {
  await repository.applyChanges({ savedSubscriptions: [{ ...gym, notes: 'a\0b' }] });
  expect(await repository.load()).toMatchObject({ subscriptions: [{ notes: 'a\uFFFDb' }] });
});

it.each(['price_changes', 'payments'])('deletes the %s of a deleted record', async (table) => {
  await repository.applyChanges({ deletedSubscriptionIds: [gym.id] });
  const connection = await database.open();
  expect(await connection.getAllAsync(`SELECT * FROM ${table}`)).toEqual([]);
});

it('applies concurrent writes in order, apart from the one that fails', async () => {
  const radio = buildSubscription();
  await Promise.allSettled([
    repository.applyChanges({ savedSubscriptions: [{ ...gym, name: 'First' }, radio] }),
    repository.applyChanges({ savedSubscriptions: [buildSubscription({ categoryId: 'missing' })] }),
    repository.applyChanges({ savedSubscriptions: [{ ...gym, name: 'Last' }] }),
  ]);
  expect((await repository.load())?.subscriptions).toEqual([{ ...gym, name: 'Last' }, radio]);
});

it('leaves no erased text in the file', async () => {
  await repository.applyChanges({
    savedCategories: [buildCategory('private', 'SECRET')],
    savedSubscriptions: buildSubscriptions(300, 'SECRET'.repeat(800)),
  });
  expect(readFileSync(database.path).includes('SECRET')).toBe(true);
  await repository.applyChanges(createReplacementChanges(buildUserData()));
  expect(readFileSync(database.path).includes('SECRET')).toBe(false);
});

describe('on a full disk', () => {
  const writeLargeChange = () =>
    repository.applyChanges({ savedSubscriptions: buildSubscriptions(20) });

  // SQLite raises a limit below the current size to that size.
  beforeEach(() => database.execute('PRAGMA max_page_count = 1'));

  it('rejects with the code "full"', async () => {
    await expect(writeLargeChange()).rejects.toMatchObject({ name: 'StorageError', code: 'full' });
  });

  it('leaves the file unchanged', async () => {
    const earlierBytes = readFileSync(database.path);
    await expect(writeLargeChange()).rejects.toThrow();
    expect(readFileSync(database.path).equals(earlierBytes)).toBe(true);
  });

  it('writes again once there is space', async () => {
    await expect(writeLargeChange()).rejects.toThrow();
    database.execute('PRAGMA max_page_count = 100000');
    await writeLargeChange();
    expect((await repository.load())?.subscriptions).toHaveLength(21);
  });
});

describe.each([
  ['that is not a database', 'corrupt', () => writeFileSync(database.path, 'text'.repeat(500))],
  [
    'with overwritten pages',
    'corrupt',
    () => writeFileSync(database.path, readFileSync(database.path).fill(7, SQLITE_PAGE_SIZE)),
  ],
  ['without a price history', 'corrupt', () => database.execute('DELETE FROM price_changes')],
  ['without settings', 'corrupt', () => database.execute('DELETE FROM settings')],
  ['with invalid JSON', 'corrupt', () => database.execute("UPDATE settings SET json_value = '{'")],
  ['of a newer version', 'newerVersion', () => database.execute('PRAGMA user_version = 99')],
])('a file %s', (_, code, alterFile) => {
  beforeEach(alterFile);

  it(`fails to load with the code "${code}"`, async () => {
    await expect(loadAfterRestart()).rejects.toMatchObject({ name: 'StorageError', code });
  });

  it('is left unchanged', async () => {
    const earlierBytes = readFileSync(database.path);
    await expect(loadAfterRestart()).rejects.toThrow();
    expect(readFileSync(database.path).equals(earlierBytes)).toBe(true);
  });

  it('is usable again after destroy', async () => {
    const restarted = createSqliteRepository(database);
    await expect(restarted.load()).rejects.toThrow();
    await restarted.destroy();
    await restarted.applyChanges(createReplacementChanges(storedData));
    expect(await restarted.load()).toEqual(storedData);
  });
});

describe('a process that is killed before COMMIT', () => {
  let crashedDatabase: NodeDatabase;

  beforeEach(() => {
    crashedDatabase = new NodeDatabase();
    // The driver takes its own lock directory for another process's, and so never rolls a journal
    // back. Hiding the directory gives SQLite the answer that a phone gives.
    const { accessSync } = fs;
    jest.spyOn(fs, 'accessSync').mockImplementation((path, mode) => {
      if (path === `${crashedDatabase.path}.lock`) throw new Error(`Path ${path} is hidden.`);
      accessSync(path, mode);
    });
  });

  afterEach(() => {
    jest.restoreAllMocks();
    crashedDatabase.dispose();
  });

  it('leaves the earlier data intact', async () => {
    database.onStatement = (source) => {
      if (source !== 'COMMIT') return;
      copyFileSync(database.path, crashedDatabase.path);
      copyFileSync(`${database.path}-journal`, `${crashedDatabase.path}-journal`);
    };
    const earlierBytes = readFileSync(database.path);
    // A small cache makes SQLite write uncommitted pages to the file.
    database.execute('PRAGMA cache_size = 1');
    const replacement = buildUserData({ subscriptions: buildSubscriptions(300) });
    await repository.applyChanges(createReplacementChanges(replacement));

    expect(readFileSync(crashedDatabase.path).equals(earlierBytes)).toBe(false);
    expect(await createSqliteRepository(crashedDatabase).load()).toEqual(storedData);
  });
});
