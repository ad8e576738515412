import { createStore, type StoreApi } from 'zustand';

import type { IsoDate } from '@/domain/iso-date';
import { syncCurrentPrice } from '@/domain/price-history';
import type { Settings } from '@/domain/settings';
import type { ChangeContext, Subscription } from '@/domain/subscription';
import { getZonedDate } from '@/domain/time-zone';
import {
  applyDataChanges,
  createInitialData,
  createReplacementChanges,
  type DataChanges,
  type UserData,
} from '@/domain/user-data';
import type { Clock } from '@/services/clock/clock';
import { createId } from '@/services/create-id';
import { createSerialQueue } from '@/services/serial-queue';
import type { ProgressListener, Repository } from '@/services/storage/repository';
import { getStorageErrorCode, type StorageErrorCode } from '@/services/storage/storage-error';

interface ClockReading {
  /** As of the last write, midnight or return to the foreground. */
  now: Date;
  today: IsoDate;
  timeZone: string;
}

/** Runs after every earlier write has finished. Null means that there is nothing to write. */
type ChangeFactory = (data: UserData, context: ChangeContext) => DataChanges | null;

export interface DataState extends UserData, ClockReading {
  loadStatus: 'loading' | 'ready' | 'unreadable';
  loadErrorCode: StorageErrorCode | null;
  load: () => Promise<void>;
  refreshClock: () => void;
  /**
   * Changes the state only after the repository has stored the changes. Resolves to whether
   * anything was written, and rejects with a `StorageError`.
   */
  commit: (createChanges: ChangeFactory, onProgress?: ProgressListener) => Promise<boolean>;
  updateSettings: (changedSettings: Partial<Settings>) => Promise<boolean>;
  /** Stores `data`, or the defaults, in place of everything. An unreadable database is deleted. */
  replaceAll: (data?: UserData, onProgress?: ProgressListener) => Promise<void>;
}

export type DataStore = StoreApi<DataState>;

interface DataStoreOptions {
  repository: Repository;
  clock: Clock;
  regionCurrency: string | null;
}

function readClock(clock: Clock): ClockReading {
  const now = clock.getNow();
  const timeZone = clock.getTimeZone();
  return { now, timeZone, today: getZonedDate(now, timeZone) };
}

/** Applies the prices in effect on `today`. Returns the same array when none changes. */
function syncPrices(
  subscriptions: readonly Subscription[],
  today: IsoDate,
): readonly Subscription[] {
  const synced = subscriptions.map((subscription) => syncCurrentPrice(subscription, today));
  return synced.every((item, index) => item === subscriptions[index]) ? subscriptions : synced;
}

export function createDataStore({
  repository,
  clock,
  regionCurrency,
}: DataStoreOptions): DataStore {
  const enqueue = createSerialQueue();

  return createStore<DataState>()((set, get) => {
    function publishData({ subscriptions, categories, settings }: UserData): void {
      const reading = readClock(clock);
      set({
        ...reading,
        subscriptions: syncPrices(subscriptions, reading.today),
        categories,
        settings,
        loadStatus: 'ready',
        loadErrorCode: null,
      });
    }

    async function storeReplacement(data: UserData, onProgress?: ProgressListener): Promise<void> {
      await repository.applyChanges(createReplacementChanges(data), onProgress);
      publishData(data);
    }

    return {
      ...createInitialData(regionCurrency),
      ...readClock(clock),
      loadStatus: 'loading',
      loadErrorCode: null,

      load: () =>
        enqueue(async () => {
          const data = await repository.load();
          if (data) publishData(data);
          else await storeReplacement(createInitialData(regionCurrency));
        }).catch((error: unknown) => {
          set({ loadStatus: 'unreadable', loadErrorCode: getStorageErrorCode(error) });
        }),

      refreshClock: () => {
        const reading = readClock(clock);
        set({ ...reading, subscriptions: syncPrices(get().subscriptions, reading.today) });
      },

      commit: (createChanges, onProgress) =>
        enqueue(async () => {
          const { now, today } = readClock(clock);
          const changes = createChanges(get(), { today, now: now.toISOString(), createId });
          if (!changes) return false;
          await repository.applyChanges(changes, onProgress);
          publishData(applyDataChanges(get(), changes));
          return true;
        }),

      updateSettings: (changedSettings) =>
        get().commit(({ settings }) => ({ settings: { ...settings, ...changedSettings } })),

      replaceAll: (data = createInitialData(regionCurrency), onProgress) =>
        enqueue(async () => {
          if (get().loadStatus === 'unreadable') await repository.destroy();
          await storeReplacement(data, onProgress);
        }),
    };
  });
}
