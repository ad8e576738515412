import { createSaveChanges } from '@/domain/form/form-saving';
import { deletePayment } from '@/domain/payments';
import { deletePriceChange } from '@/domain/price-history';
import {
  cancelSubscription,
  catchUpRenewals,
  convertTrial,
  markRenewed,
  reactivateSubscription,
} from '@/domain/status-transitions';
import type { Subscription } from '@/domain/subscription';
import {
  applyDataChanges,
  createInitialData,
  createReplacementChanges,
  type DataChanges,
  type UserData,
} from '@/domain/user-data';
import { createSqliteRepository } from '@/services/storage/sqlite-repository';
import { createDataStore } from '@/stores/data.store';
import { FakeClock } from '@dev/stand-ins/fake-clock';
import { buildCategory } from '@test/builders/backup-builder';
import { buildContext, buildInput, TODAY } from '@test/builders/subscription-builder';
import { NodeDatabase } from '@test/storage/node-database';

import {
  activeRecord,
  canceledRecord,
  customCategory,
  overdueRecord,
  STRESS_DATA,
  trialRecord,
} from './stress-data';

const context = buildContext();
const database = new NodeDatabase();
const repository = createSqliteRepository(database);
const clock = new FakeClock(new Date(`${TODAY}T07:00:00Z`), 'Europe/Berlin');
const dataStore = createDataStore({ repository, clock, regionCurrency: 'EUR' });

afterAll(() => database.dispose());

function createFormChanges(original?: Subscription): DataChanges {
  const submission = { input: buildInput({ currency: 'USD' }), priceEffectiveFrom: null };
  return createSaveChanges(submission, original, STRESS_DATA, context)!;
}

function createRecordChanges(...savedSubscriptions: Subscription[]): DataChanges {
  return { savedSubscriptions };
}

const WRITES: Record<string, DataChanges> = {
  'a new record': createFormChanges(),
  'an edit': createFormChanges(activeRecord),
  'a renewal': createRecordChanges(markRenewed(activeRecord, context)),
  'a catch-up': createRecordChanges(catchUpRenewals(overdueRecord, context)),
  'a trial conversion': createRecordChanges(convertTrial(trialRecord, context)),
  'a cancellation': createRecordChanges(cancelSubscription(activeRecord, context)),
  'a reactivation': createRecordChanges(reactivateSubscription(canceledRecord, TODAY, context)),
  'the Undo of a renewal': createRecordChanges({
    ...activeRecord,
    nextRenewal: '2026-12-16',
    payments: [],
  }),
  'a price removal': createRecordChanges(
    deletePriceChange(activeRecord, activeRecord.priceHistory[1].id, context),
  ),
  'a payment removal': createRecordChanges(
    deletePayment(activeRecord, activeRecord.payments[0], context),
  ),
  'a record deletion': { deletedSubscriptionIds: [activeRecord.id] },
  'a new category': { savedCategories: [buildCategory('garden', 'Garden')] },
  'a category rename': { savedCategories: [{ ...customCategory, name: 'Animals' }] },
  'a category deletion': { deletedCategoryIds: [customCategory.id] },
  'a settings change': { settings: { ...STRESS_DATA.settings, defaultTime: '18:00' } },
  'an erase': createReplacementChanges(createInitialData('EUR')),
};

/** `statementIndex` is 0 for the next statement. Later statements succeed. */
function injectFullDiskError(statementIndex: number, rollsBack: boolean) {
  let remainingCount = statementIndex;
  database.onStatement = () => {
    if (remainingCount-- !== 0) return;
    if (rollsBack && statementIndex > 0) database.execute('ROLLBACK');
    throw new Error('database or disk is full');
  };
}

async function expectMemoryAndFile(expected: UserData) {
  const { subscriptions, categories, settings } = dataStore.getState();
  expect({ subscriptions, categories, settings }).toEqual(expected);
  expect(await repository.load()).toEqual(expected);
}

// SQLite undoes either the failed statement alone or the whole transaction.
describe.each([
  ['the statement', false],
  ['the transaction', true],
])('a full disk that rolls back %s', (_scope, rollsBack) => {
  it.each(Object.entries(WRITES))('leaves %s all or nothing', async (_name, changes) => {
    const { commit, replaceAll } = dataStore.getState();
    await replaceAll(STRESS_DATA);
    const statementCount = await database.countStatements(() => commit(() => changes));
    await replaceAll(STRESS_DATA);

    for (let statementIndex = 0; statementIndex < statementCount; statementIndex += 1) {
      injectFullDiskError(statementIndex, rollsBack);
      await expect(commit(() => changes)).rejects.toMatchObject({ code: 'full' });
      await expectMemoryAndFile(STRESS_DATA);
    }

    await commit(() => changes);
    await expectMemoryAndFile(applyDataChanges(STRESS_DATA, changes));
  });
});
