import { Blob } from 'node:buffer';

import type {
  FileService,
  PickErrorCode,
  PickResult,
  TextFile,
} from '@/services/files/file-service';
import { readTextFile } from '@/services/files/read-text-file';

export class FakeFileService implements FileService {
  /** The content of the file that the user picks. Null dismisses the picker. */
  pickedContent: string | Uint8Array | null = null;
  /** While set, picking fails with this code. */
  pickErrorCode: PickErrorCode | null = null;
  /** While true, the user dismisses the directory picker. */
  isSaveCanceled = false;
  /** While set, saving and sharing reject with this error. */
  writeError: Error | null = null;
  readonly savedFiles: TextFile[] = [];
  /** Stands for the cache too, so `clearCachedExports` empties it. */
  sharedFiles: TextFile[] = [];

  async pickTextFile(maxByteCount: number): Promise<PickResult> {
    if (this.pickErrorCode) return { status: 'failed', errorCode: this.pickErrorCode };
    if (this.pickedContent === null) return { status: 'canceled' };
    return readTextFile(new Blob([this.pickedContent]), maxByteCount);
  }

  async saveTextFile(file: TextFile): Promise<'saved' | 'canceled'> {
    if (this.isSaveCanceled) return 'canceled';
    if (this.writeError) throw this.writeError;
    this.savedFiles.push(file);
    return 'saved';
  }

  async shareTextFile(file: TextFile): Promise<void> {
    if (this.writeError) throw this.writeError;
    this.sharedFiles.push(file);
  }

  async clearCachedExports(): Promise<void> {
    this.sharedFiles = [];
  }
}
