import type { IsoInstant } from '@/domain/iso-date';
import type { Settings } from '@/domain/settings';
import type { UserData } from '@/domain/user-data';

export const BACKUP_FORMAT = 'foredue-backup';
export const BACKUP_VERSION = 1;
export const MAX_BACKUP_MEGABYTE_COUNT = 100;
export const MAX_BACKUP_BYTE_COUNT = MAX_BACKUP_MEGABYTE_COUNT * 1_000_000;

/** The omitted settings describe one phone, and do not move to another. */
export type PortableSettings = Omit<
  Settings,
  'permissionAsked' | 'lastBackupAt' | 'backupSuggestionDismissedAt'
>;

export interface Backup extends Omit<UserData, 'settings'> {
  createdAt: IsoInstant;
  settings: PortableSettings;
}

export interface RecordLocation {
  kind: 'subscription' | 'category';
  /** Starts at 1. */
  position: number;
  name: string | null;
}

export interface InvalidValueError {
  code: 'invalid';
  record: RecordLocation | null;
  /** Such as `priceHistory.0.currency`. Relative to `record`, or else to the file. */
  fieldPath: string;
}

export type BackupError =
  { code: 'empty' | 'truncated' | 'foreign' | 'newerVersion' | 'tooLarge' } | InvalidValueError;

export type BackupResult<Value> =
  { success: true; value: Value } | { success: false; error: BackupError };

/** `fraction` is 0-1. The work waits for the returned promise, so the caller can let the UI draw. */
export type ProgressReporter = (fraction: number) => Promise<void>;
