import type { ScheduledReminder } from '@/domain/scheduled-reminder';
import type { DataChanges, UserData } from '@/domain/user-data';

/** `fraction` is 0-1. */
export type ProgressListener = (fraction: number) => void;

/** Every method rejects with a `StorageError`, and a rejected write changes nothing. */
export interface Repository {
  /** Opens and migrates the storage. Resolves to null until the first settings are written. */
  load(): Promise<UserData | null>;
  /** Writes `changes` in one transaction. With `clearExisting`, no earlier text stays in the file. */
  applyChanges(changes: DataChanges, onProgress?: ProgressListener): Promise<void>;
  loadScheduledReminders(): Promise<ScheduledReminder[]>;
  /** Replaces all rows. A reminder whose subscription no longer exists is skipped. */
  saveScheduledReminders(reminders: readonly ScheduledReminder[]): Promise<void>;
  /** Deletes the storage, readable or not. Only for an action that the user confirmed. */
  destroy(): Promise<void>;
}
