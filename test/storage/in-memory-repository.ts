import type { ScheduledReminder } from '@/domain/scheduled-reminder';
import {
  applyDataChanges,
  createInitialData,
  type DataChanges,
  type UserData,
} from '@/domain/user-data';
import type { ProgressListener, Repository } from '@/services/storage/repository';
import { StorageError, type StorageErrorCode } from '@/services/storage/storage-error';

export class InMemoryRepository implements Repository {
  /** While set, `load` rejects with this code. */
  loadErrorCode: StorageErrorCode | null = null;
  /** While set, every write rejects with this code. */
  writeErrorCode: StorageErrorCode | null = null;
  private reminders: ScheduledReminder[] = [];

  constructor(public data: UserData | null = null) {}

  async load(): Promise<UserData | null> {
    if (this.loadErrorCode) throw new StorageError(this.loadErrorCode, 'Injected load failure.');
    return this.data;
  }

  async applyChanges(changes: DataChanges, onProgress?: ProgressListener): Promise<void> {
    this.assertWritable();
    const data = applyDataChanges(this.data ?? createInitialData(null), changes);
    const categoryIds = new Set(data.categories.map(({ id }) => id));
    for (const { categoryId } of data.subscriptions) {
      if (categoryId !== null && !categoryIds.has(categoryId)) {
        throw new StorageError('failed', `Unknown categoryId "${categoryId}".`);
      }
    }
    this.data = data;
    this.reminders = changes.clearExisting ? [] : this.filterOrphans(this.reminders);
    onProgress?.(1);
  }

  async loadScheduledReminders(): Promise<ScheduledReminder[]> {
    return this.reminders;
  }

  async saveScheduledReminders(reminders: readonly ScheduledReminder[]): Promise<void> {
    this.assertWritable();
    this.reminders = this.filterOrphans(reminders);
  }

  async destroy(): Promise<void> {
    this.data = null;
    this.reminders = [];
    this.loadErrorCode = null;
  }

  private assertWritable(): void {
    if (this.writeErrorCode) throw new StorageError(this.writeErrorCode, 'Injected write failure.');
  }

  private filterOrphans(reminders: readonly ScheduledReminder[]): ScheduledReminder[] {
    const subscriptionIds = new Set(this.data?.subscriptions.map(({ id }) => id));
    return reminders.filter(({ subscriptionId }) => subscriptionIds.has(subscriptionId));
  }
}
