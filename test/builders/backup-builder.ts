import type { Backup } from '@/domain/backup/backup';
import { parseBackup } from '@/domain/backup/backup-parser';
import { serializeBackup } from '@/domain/backup/backup-serializer';
import type { Category } from '@/domain/category';
import { createInitialData, type UserData } from '@/domain/user-data';

export const BACKUP_CREATED_AT = '2027-01-05T10:00:00.000Z';

export function buildCategory(id: string, name: string): Category {
  return { id, name, color: '#3B82F6', builtIn: false };
}

export function buildUserData(overrides: Partial<UserData> = {}): UserData {
  return { ...createInitialData('EUR'), ...overrides };
}

export async function buildBackupText(overrides: Partial<UserData> = {}): Promise<string> {
  const result = await serializeBackup(buildUserData(overrides), BACKUP_CREATED_AT);
  if (!result.success) throw new Error(`serializeBackup failed: ${JSON.stringify(result.error)}`);
  return result.value;
}

/** What a restore reads from a backup of the given data. */
export async function buildBackup(overrides: Partial<UserData> = {}): Promise<Backup> {
  const result = await parseBackup(await buildBackupText(overrides));
  if (!result.success) throw new Error(`parseBackup failed: ${JSON.stringify(result.error)}`);
  return result.value;
}
