import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import { expoFileService } from './expo-file-service';
import type { TextFile } from './file-service';

// jest-expo supplies an in-memory file system for expo-file-system.
jest.mock('expo-sharing');

const backupFile: TextFile = { name: 'backup.json', mimeType: 'application/json', text: 'new' };
let directory: Directory;

async function createFile(name: string, text: string): Promise<File> {
  const file = directory.createFile(name, null);
  await file.write(text);
  return file;
}

function getFileNames(): string[] {
  return directory.list().map(({ name }) => name);
}

beforeEach(() => {
  directory = new Directory(Paths.document, 'picked');
  directory.create({ intermediates: true });
  jest.spyOn(Directory, 'pickDirectoryAsync').mockResolvedValue(directory);
});

afterEach(() => {
  jest.restoreAllMocks();
  directory.delete();
});

describe('pickTextFile', () => {
  function mockPicker(result: File | null): void {
    jest.spyOn(File, 'pickFileAsync').mockResolvedValue({ result, canceled: !result } as never);
  }

  it('returns the text of the picked file', async () => {
    mockPicker(await createFile('list.csv', 'Café'));
    expect(await expoFileService.pickTextFile(100)).toEqual({ status: 'picked', text: 'Café' });
  });

  it('reports a dismissed picker', async () => {
    mockPicker(null);
    expect(await expoFileService.pickTextFile(100)).toEqual({ status: 'canceled' });
  });

  it("deletes the temporary copy on iOS, and keeps the user's original on Android", async () => {
    const file = await createFile('list.csv', 'Café');
    mockPicker(file);
    await expoFileService.pickTextFile(100);
    expect(file.exists).toBe(Platform.OS === 'android');
  });
});

describe('saveTextFile', () => {
  it('writes the file to the picked directory', async () => {
    expect(await expoFileService.saveTextFile(backupFile)).toBe('saved');
    expect(await new File(directory, 'backup.json').text()).toBe('new');
  });

  it('numbers the name when it is in use', async () => {
    await createFile('backup.json', 'first');
    await createFile('backup-2.json', 'second');
    await expoFileService.saveTextFile(backupFile);
    const texts = await Promise.all(directory.list().map((file) => (file as File).text()));
    expect(texts.sort()).toEqual(['first', 'new', 'second']);
  });

  it.each(['ERR_FILE_PICKING_CANCELLED', 'ERR_PICKER_CANCELLED'])(
    'treats %s as a dismissal',
    async (code) => {
      const error = Object.assign(new Error('Canceled.'), { code });
      jest.mocked(Directory.pickDirectoryAsync).mockRejectedValue(error);
      expect(await expoFileService.saveTextFile(backupFile)).toBe('canceled');
    },
  );

  it('rejects with any other error of the picker', async () => {
    jest.mocked(Directory.pickDirectoryAsync).mockRejectedValue(new Error('No activity.'));
    await expect(expoFileService.saveTextFile(backupFile)).rejects.toThrow('No activity.');
  });

  it('leaves no partial file after a failed write', async () => {
    jest.spyOn(File.prototype, 'write').mockRejectedValue(new Error('No space.'));
    await expect(expoFileService.saveTextFile(backupFile)).rejects.toThrow('No space.');
    expect(getFileNames()).toEqual([]);
  });
});

describe('shareTextFile', () => {
  const getSharedFile = () => new File(jest.mocked(shareAsync).mock.lastCall?.[0] ?? '');

  it('shares a copy that outlives the share sheet', async () => {
    await expoFileService.shareTextFile(backupFile);
    expect(await getSharedFile().text()).toBe('new');
  });

  it('leaves a copy that clearCachedExports deletes', async () => {
    await expoFileService.shareTextFile(backupFile);
    await expoFileService.clearCachedExports();
    expect(getSharedFile().exists).toBe(false);
  });
});
