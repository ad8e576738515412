import { markRenewed } from '@/domain/status-transitions';
import type { Subscription } from '@/domain/subscription';
import { createInitialData } from '@/domain/user-data';
import { FakeClock } from '@dev/stand-ins/fake-clock';
import { buildSubscription, editSubscription } from '@test/builders/subscription-builder';
import { InMemoryRepository } from '@test/storage/in-memory-repository';

import { createDataStore } from './data.store';

async function loadStore(repository: InMemoryRepository) {
  const clock = new FakeClock(new Date('2027-01-11T08:00:00Z'), 'Europe/Berlin');
  const store = createDataStore({ repository, clock, regionCurrency: 'CHF' });
  await store.getState().load();
  return { store, clock, repository };
}

function loadStoreWith(subscription: Subscription) {
  return loadStore(
    new InMemoryRepository({ ...createInitialData('EUR'), subscriptions: [subscription] }),
  );
}

describe('data store', () => {
  it("stores the region's currency as the first default", async () => {
    const { repository } = await loadStore(new InMemoryRepository());

    expect(repository.data?.settings.defaultCurrency).toBe('CHF');
  });

  it('reports a failed load with its cause', async () => {
    const repository = new InMemoryRepository();
    repository.loadErrorCode = 'corrupt';

    const { store } = await loadStore(repository);

    expect(store.getState()).toMatchObject({ loadStatus: 'unreadable', loadErrorCode: 'corrupt' });
  });

  it('keeps its state when a write fails', async () => {
    const subscription = buildSubscription();
    const { store, repository } = await loadStoreWith(subscription);
    repository.writeErrorCode = 'full';

    const write = store.getState().commit(() => ({ deletedSubscriptionIds: [subscription.id] }));

    await expect(write).rejects.toMatchObject({ code: 'full' });
    expect(store.getState().subscriptions).toEqual([subscription]);
  });

  it('gives each write the result of the one before it', async () => {
    const { store } = await loadStoreWith(buildSubscription());
    const commitRenewal = () =>
      store.getState().commit(({ subscriptions }, context) => ({
        savedSubscriptions: subscriptions.map((item) => markRenewed(item, context)),
      }));

    await Promise.all([commitRenewal(), commitRenewal()]);

    expect(store.getState().subscriptions[0].nextRenewal).toBe('2027-03-16');
  });

  it('applies an upcoming price when its day arrives', async () => {
    const options = { priceEffectiveFrom: '2027-01-12' };
    const { store, clock } = await loadStoreWith(
      editSubscription(buildSubscription(), { priceMinor: 1299 }, options),
    );

    clock.setNow(new Date('2027-01-11T23:00:00Z'));
    store.getState().refreshClock();

    expect(store.getState().subscriptions[0].priceMinor).toBe(1299);
  });
});
