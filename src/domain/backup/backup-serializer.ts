import type { IsoInstant } from '@/domain/iso-date';
import type { Settings } from '@/domain/settings';
import type { UserData } from '@/domain/user-data';

import {
  BACKUP_FORMAT,
  BACKUP_VERSION,
  MAX_BACKUP_BYTE_COUNT,
  type BackupResult,
  type PortableSettings,
  type ProgressReporter,
} from './backup';
import { parseBackup } from './backup-parser';

function getPortableSettings(settings: Settings): PortableSettings {
  const { permissionAsked, lastBackupAt, backupSuggestionDismissedAt, ...portable } = settings;
  return portable;
}

/** Runs the checks of a restore on its own output, so it returns only text that can be restored. */
export async function serializeBackup(
  { subscriptions, categories, settings }: UserData,
  createdAt: IsoInstant,
  reportProgress?: ProgressReporter,
): Promise<BackupResult<string>> {
  const document = {
    // First, because the parser recognizes a truncated backup by its first characters.
    format: BACKUP_FORMAT,
    version: BACKUP_VERSION,
    createdAt,
    settings: getPortableSettings(settings),
    categories,
    subscriptions,
  };
  const text = JSON.stringify(document, null, 2);
  if (new TextEncoder().encode(text).length > MAX_BACKUP_BYTE_COUNT) {
    return { success: false, error: { code: 'tooLarge' } };
  }
  const parsed = await parseBackup(text, reportProgress);
  return parsed.success ? { success: true, value: text } : parsed;
}
