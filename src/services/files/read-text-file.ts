import type { PickResult } from './file-service';

/** The members that expo-file-system's `File` shares with the standard `Blob`. */
interface ReadableFile {
  size: number | null;
  arrayBuffer(): Promise<ArrayBuffer>;
}

/**
 * `File#text` is not used: Android keeps a byte order mark and replaces invalid bytes with U+FFFD,
 * and iOS guesses another encoding. `TextDecoder` drops the mark and refuses invalid bytes.
 */
function decodeUtf8(bytes: ArrayBuffer): PickResult {
  try {
    return { status: 'picked', text: new TextDecoder('utf-8', { fatal: true }).decode(bytes) };
  } catch {
    return { status: 'failed', errorCode: 'notUtf8' };
  }
}

export async function readTextFile(file: ReadableFile, maxByteCount: number): Promise<PickResult> {
  try {
    if ((file.size ?? 0) > maxByteCount) return { status: 'failed', errorCode: 'tooLarge' };
    const bytes = await file.arrayBuffer();
    // An Android document provider that does not know the size reports 0.
    if (bytes.byteLength > maxByteCount) return { status: 'failed', errorCode: 'tooLarge' };
    return decodeUtf8(bytes);
  } catch {
    return { status: 'failed', errorCode: 'unreadable' };
  }
}
