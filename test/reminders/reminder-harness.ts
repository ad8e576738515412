import type { Subscription } from '@/domain/subscription';
import { createInitialData } from '@/domain/user-data';
import type { ReminderNotification } from '@/services/reminders/reminder-scheduler';
import { createLocalization } from '@/shared/i18n/localization';
import { createDataStore, type DataStore } from '@/stores/data.store';
import { createReminderStore, type ReminderStore } from '@/stores/reminder.store';
import { FakeClock } from '@dev/stand-ins/fake-clock';
import { FakeScheduler, type FakePlatform } from '@dev/stand-ins/fake-scheduler';
import { buildDeviceLocale } from '@test/builders/device-locale';
import { TODAY } from '@test/builders/subscription-builder';
import { InMemoryRepository } from '@test/storage/in-memory-repository';

/** The real stores over a fake device, which starts in Berlin at 12:00 on `TODAY`. */
export class ReminderHarness {
  readonly clock = new FakeClock(new Date(`${TODAY}T11:00:00Z`), 'Europe/Berlin');
  readonly scheduler: FakeScheduler;
  readonly repository: InMemoryRepository;
  localization = createLocalization('en', buildDeviceLocale());
  dataStore!: DataStore;
  reminderStore!: ReminderStore;
  private stop?: () => void;

  constructor(subscriptions: readonly Subscription[] = [], platform: FakePlatform = 'ios') {
    this.scheduler = new FakeScheduler(this.clock, platform);
    this.repository = new InMemoryRepository({ ...createInitialData('EUR'), subscriptions });
  }

  /** Starts a new process: only the repository and the scheduler keep their state. */
  async launch(): Promise<this> {
    this.stop?.();
    const { clock, repository, scheduler } = this;
    this.dataStore = createDataStore({ repository, clock, regionCurrency: 'EUR' });
    this.reminderStore = createReminderStore({
      dataStore: this.dataStore,
      scheduler,
      repository,
      clock,
      getLocalization: () => this.localization,
    });
    this.stop = this.reminderStore.getState().start();
    await this.dataStore.getState().load();
    await this.waitForIdle();
    return this;
  }

  async enterForeground(): Promise<void> {
    this.dataStore.getState().refreshClock();
    this.clock.simulateForeground();
    await this.waitForIdle();
  }

  async saveSubscriptions(...savedSubscriptions: Subscription[]): Promise<void> {
    await this.dataStore.getState().commit(() => ({ savedSubscriptions }));
    await this.waitForIdle();
  }

  async deleteSubscription(subscriptionId: string): Promise<void> {
    await this.dataStore.getState().commit(() => ({ deletedSubscriptionIds: [subscriptionId] }));
    await this.waitForIdle();
  }

  /** Waits for the reconciliation that the store has queued, without requesting one. */
  waitForIdle(): Promise<void> {
    return new Promise((resolve) => setTimeout(resolve));
  }

  getPendingTitles(): string[] {
    return this.scheduler.pending.map(({ title }) => title);
  }

  advanceTo(instant: string): ReminderNotification[] {
    return this.scheduler.advanceTo(new Date(instant));
  }
}
