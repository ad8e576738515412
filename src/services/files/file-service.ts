export interface TextFile {
  /** With its extension. */
  name: string;
  mimeType: 'application/json' | 'text/csv';
  /** Written as UTF-8. A leading U+FEFF becomes a byte order mark. */
  text: string;
}

export type PickErrorCode = 'tooLarge' | 'notUtf8' | 'unreadable';

export type PickResult =
  /** `text` has no byte order mark. */
  | { status: 'picked'; text: string }
  | { status: 'canceled' }
  | { status: 'failed'; errorCode: PickErrorCode };

export interface FileService {
  /** Opens the system's file picker. A file above `maxByteCount` is refused without being read. */
  pickTextFile(maxByteCount: number): Promise<PickResult>;
  /** Asks for a directory and adds `file` to it, never overwriting one. Rejects if the write fails. */
  saveTextFile(file: TextFile): Promise<'saved' | 'canceled'>;
  /** Opens the share sheet. It also resolves when the user dismisses it, so it proves no save. */
  shareTextFile(file: TextFile): Promise<void>;
  /** Deletes the copies that `shareTextFile` left in the app's cache. */
  clearCachedExports(): Promise<void>;
}
