import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import type { FileService, PickResult, TextFile } from './file-service';
import { readTextFile } from './read-text-file';

/** The codes with which the directory picker rejects when dismissed, on iOS and on Android. */
const CANCELLATION_CODES: unknown[] = ['ERR_FILE_PICKING_CANCELLED', 'ERR_PICKER_CANCELLED'];

function getExportDirectory(): Directory {
  return new Directory(Paths.cache, 'exports');
}

async function pickTextFile(maxByteCount: number): Promise<PickResult> {
  // Providers label CSV and JSON inconsistently, so a narrower filter would disable valid files.
  const { result: file } = await File.pickFileAsync({ mimeTypes: ['*/*'] });
  if (!file) return { status: 'canceled' };
  const result = await readTextFile(file, maxByteCount);
  // iOS returns a temporary copy. Android returns the user's original, which must stay.
  if (Platform.OS === 'ios' && file.exists) file.delete();
  return result;
}

async function pickDirectory(): Promise<Directory | null> {
  try {
    return await Directory.pickDirectoryAsync();
  } catch (error) {
    if (error instanceof Error && 'code' in error && CANCELLATION_CODES.includes(error.code)) {
      return null;
    }
    throw error;
  }
}

/** Android numbers a duplicate name by itself, whereas iOS throws. */
function findUnusedName(directory: Directory, name: string): string {
  const usedNames = new Set(directory.list().map((entry) => entry.name));
  let unusedName = name;
  for (let copyNumber = 2; usedNames.has(unusedName); copyNumber += 1) {
    unusedName = name.replace(/\.\w+$/, `-${copyNumber}$&`);
  }
  return unusedName;
}

async function saveTextFile({ name, mimeType, text }: TextFile): Promise<'saved' | 'canceled'> {
  const directory = await pickDirectory();
  if (!directory) return 'canceled';
  const file = directory.createFile(findUnusedName(directory, name), mimeType);
  try {
    await file.write(text);
  } catch (error) {
    // A partial file could later be mistaken for a backup.
    file.delete();
    throw error;
  }
  return 'saved';
}

/** The copy outlives the call, because the receiving app may read it after the sheet closes. */
async function shareTextFile({ name, mimeType, text }: TextFile): Promise<void> {
  const file = new File(getExportDirectory(), name);
  file.create({ intermediates: true, overwrite: true });
  await file.write(text);
  await shareAsync(file.uri, { mimeType });
}

async function clearCachedExports(): Promise<void> {
  const directory = getExportDirectory();
  if (directory.exists) directory.delete();
}

export const expoFileService: FileService = {
  pickTextFile,
  saveTextFile,
  shareTextFile,
  clearCachedExports,
};
