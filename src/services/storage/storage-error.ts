export type StorageErrorCode = 'full' | 'corrupt' | 'newerVersion' | 'failed';

export class StorageError extends Error {
  override readonly name = 'StorageError';

  constructor(
    readonly code: StorageErrorCode,
    message: string,
    options?: ErrorOptions,
  ) {
    super(message, options);
  }
}

export function getStorageErrorCode(error: unknown): StorageErrorCode {
  return error instanceof StorageError ? error.code : 'failed';
}
