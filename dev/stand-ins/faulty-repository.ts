import type { UserData } from '@/domain/user-data';
import type { Repository } from '@/services/storage/repository';
import { StorageError, type StorageErrorCode } from '@/services/storage/storage-error';

export interface StorageFaults {
  isDiskFull: boolean;
  /** While set, loading fails with this code. Destroying the storage clears it. */
  loadErrorCode: StorageErrorCode | null;
  /** Loads the records with an unknown currency, which no screen can render. */
  hasInvalidRecords: boolean;
  /** The operation that never finishes. A stalled write first reports some progress. */
  stalledOperation: 'load' | 'write' | null;
}

export function createInactiveFaults(): StorageFaults {
  return {
    isDiskFull: false,
    loadErrorCode: null,
    hasInvalidRecords: false,
    stalledOperation: null,
  };
}

const STALLED_PROGRESS = 0.4;
const neverSettled = new Promise<never>(() => undefined);

function invalidateRecords(data: UserData): UserData {
  const subscriptions = data.subscriptions.map((subscription) => ({
    ...subscription,
    priceHistory: subscription.priceHistory.map((entry) => ({ ...entry, currency: 'XXX' })),
  }));
  return { ...data, subscriptions };
}

/** Delegates to `repository` unless a fault is set in `faults`, which the caller mutates. */
export function createFaultyRepository(repository: Repository, faults: StorageFaults): Repository {
  return {
    ...repository,
    load: async () => {
      if (faults.loadErrorCode) throw new StorageError(faults.loadErrorCode, 'Simulated fault.');
      if (faults.stalledOperation === 'load') return neverSettled;
      const data = await repository.load();
      return data && faults.hasInvalidRecords ? invalidateRecords(data) : data;
    },
    applyChanges: async (changes, onProgress) => {
      if (faults.isDiskFull) throw new StorageError('full', 'Simulated full disk.');
      if (faults.stalledOperation === 'write') {
        onProgress?.(STALLED_PROGRESS);
        return neverSettled;
      }
      return repository.applyChanges(changes, onProgress);
    },
    destroy: async () => {
      await repository.destroy();
      faults.loadErrorCode = null;
    },
  };
}
