import type { FileService, TextFile } from '@/services/files/file-service';
import { readTextFile } from '@/services/files/read-text-file';

function pickFile(): Promise<File | undefined> {
  return new Promise((resolve) => {
    const input = document.createElement('input');
    input.type = 'file';
    input.addEventListener('change', () => resolve(input.files?.[0]));
    input.addEventListener('cancel', () => resolve(undefined));
    input.click();
  });
}

function downloadFile({ name, mimeType, text }: TextFile): void {
  const link = document.createElement('a');
  link.download = name;
  link.href = URL.createObjectURL(new Blob([text], { type: mimeType }));
  link.click();
  URL.revokeObjectURL(link.href);
}

/** A file input stands in for the picker, and a download for both saving and sharing. */
export const browserFileService: FileService = {
  pickTextFile: async (maxByteCount) => {
    const file = await pickFile();
    return file ? readTextFile(file, maxByteCount) : { status: 'canceled' };
  },
  saveTextFile: async (file) => {
    downloadFile(file);
    return 'saved';
  },
  shareTextFile: async (file) => downloadFile(file),
  clearCachedExports: async () => undefined,
};
