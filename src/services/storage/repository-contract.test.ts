import type { ScheduledReminder } from '@/domain/scheduled-reminder';
import { createReplacementChanges } from '@/domain/user-data';
import { buildCategory, buildUserData } from '@test/builders/backup-builder';
import { buildSubscription } from '@test/builders/subscription-builder';
import { InMemoryRepository } from '@test/storage/in-memory-repository';
import { NodeDatabase } from '@test/storage/node-database';

import type { Repository } from './repository';
import { createSqliteRepository } from './sqlite-repository';

const payment = { billingDate: '2026-12-16', amountMinor: 1000, currency: 'EUR' };
const gym = buildSubscription({ name: 'Gym', categoryId: 'fitness', payments: [payment] });
const radio = buildSubscription({ name: 'Radio', trialEnd: '2027-01-20' });
const storedData = buildUserData({ subscriptions: [gym, radio] });

function buildReminder(subscriptionId: string): ScheduledReminder {
  const fireAt = '2027-01-15T09:00:00.000Z';
  return { id: `reminder-${subscriptionId}`, subscriptionId, kind: 'renewal', fireAt };
}

describe.each([
  ['SQLite', createSqliteRepository],
  ['in-memory', () => new InMemoryRepository()],
])('the %s repository', (_, createRepository) => {
  let database: NodeDatabase;
  let repository: Repository;

  beforeEach(() => {
    database = new NodeDatabase();
    repository = createRepository(database);
  });

  afterEach(() => database.dispose());

  it('loads null before the first write', async () => {
    expect(await repository.load()).toBeNull();
  });

  describe('with data', () => {
    const loadSubscriptions = async () => (await repository.load())?.subscriptions;

    beforeEach(async () => {
      await repository.applyChanges(createReplacementChanges(storedData));
      await repository.saveScheduledReminders([buildReminder(gym.id)]);
    });

    it('loads what was written', async () => {
      expect(await repository.load()).toEqual(storedData);
    });

    it('updates a subscription at its position', async () => {
      const edited = { ...gym, name: 'Pool', payments: [] };
      await repository.applyChanges({ savedSubscriptions: [edited] });
      expect(await loadSubscriptions()).toEqual([edited, radio]);
    });

    it('deletes a subscription', async () => {
      await repository.applyChanges({ deletedSubscriptionIds: [gym.id] });
      expect(await loadSubscriptions()).toEqual([radio]);
    });

    it('keeps the subscriptions of a renamed category', async () => {
      await repository.applyChanges({ savedCategories: [buildCategory('fitness', 'Sport')] });
      expect(await loadSubscriptions()).toEqual([gym, radio]);
    });

    it('leaves the subscriptions of a deleted category uncategorized', async () => {
      await repository.applyChanges({ deletedCategoryIds: ['fitness'] });
      expect(await loadSubscriptions()).toEqual([{ ...gym, categoryId: null }, radio]);
    });

    it('updates the settings', async () => {
      const settings = { ...storedData.settings, monthlyBudgets: { EUR: 5000 } };
      await repository.applyChanges({ settings });
      expect(await repository.load()).toEqual({ ...storedData, settings });
    });

    it('replaces everything with clearExisting', async () => {
      const replacement = buildUserData({ subscriptions: [radio], categories: [] });
      await repository.applyChanges(createReplacementChanges(replacement));
      expect(await repository.load()).toEqual(replacement);
    });

    it('rejects the whole write when a subscription has an unknown category', async () => {
      const write = repository.applyChanges({
        savedCategories: [buildCategory('pets', 'Pets')],
        savedSubscriptions: [buildSubscription({ categoryId: 'missing' })],
      });
      await expect(write).rejects.toMatchObject({ name: 'StorageError', code: 'failed' });
      expect(await repository.load()).toEqual(storedData);
    });

    it('ends its progress at 1', async () => {
      const onProgress = jest.fn();
      await repository.applyChanges({ savedSubscriptions: [radio] }, onProgress);
      expect(onProgress).toHaveBeenLastCalledWith(1);
    });

    it('replaces the scheduled reminders', async () => {
      await repository.saveScheduledReminders([buildReminder(radio.id)]);
      expect(await repository.loadScheduledReminders()).toEqual([buildReminder(radio.id)]);
    });

    it('skips a reminder whose subscription does not exist', async () => {
      await repository.saveScheduledReminders([buildReminder('missing')]);
      expect(await repository.loadScheduledReminders()).toEqual([]);
    });

    it('keeps the reminders of an updated subscription', async () => {
      await repository.applyChanges({ savedSubscriptions: [{ ...gym, name: 'Pool' }] });
      expect(await repository.loadScheduledReminders()).toEqual([buildReminder(gym.id)]);
    });

    it.each([
      ['its subscription', { deletedSubscriptionIds: [gym.id] }],
      ['a replacement of everything', createReplacementChanges(storedData)],
    ])('deletes a reminder with %s', async (_, changes) => {
      await repository.applyChanges(changes);
      expect(await repository.loadScheduledReminders()).toEqual([]);
    });

    it('loads null after destroy', async () => {
      await repository.destroy();
      expect(await repository.load()).toBeNull();
    });
  });
});
