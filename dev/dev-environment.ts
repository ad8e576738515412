import { systemClock } from '@/services/clock/system-clock';
import { createDeviceServices } from '@/services/device-services';
import type { Services } from '@/services/services';
import { expoDatabase } from '@/services/storage/expo-database';
import { createSqliteRepository } from '@/services/storage/sqlite-repository';

import type { PreviewOptions } from './preview-options';
import { storeSampleData } from './sample-data/sample-data';
import { browserFileService } from './stand-ins/browser-file-service';
import { FakeClock } from './stand-ins/fake-clock';
import { FakeScheduler } from './stand-ins/fake-scheduler';
import {
  createFaultyRepository,
  createInactiveFaults,
  type StorageFaults,
} from './stand-ins/faulty-repository';
import { PreviewTimePicker } from './stand-ins/preview-time-picker';

export interface Fakes {
  clock: FakeClock;
  scheduler: FakeScheduler;
}

export interface DevEnvironment {
  services: Services;
  faults: StorageFaults;
  /** Null on a phone, which uses the real clock and notifications. */
  fakes: Fakes | null;
  isPanelHidden: boolean;
}

const PERMISSION_KEY = 'foredue-dev/permission';

export async function createPhoneEnvironment(): Promise<DevEnvironment> {
  const services = createDeviceServices();
  const faults = createInactiveFaults();
  const repository = createFaultyRepository(services.repository, faults);
  return { services: { ...services, repository }, faults, fakes: null, isPanelHidden: false };
}

/** The permission persists across a reload, as it does across a restart on a phone. */
function createPreviewScheduler(clock: FakeClock, options: PreviewOptions): FakeScheduler {
  const scheduler = new FakeScheduler(clock);
  const storedPermission = localStorage.getItem(PERMISSION_KEY) as PreviewOptions['permission'];
  const defaultPermission = options.sample ? 'granted' : 'undetermined';
  scheduler.setPermission(options.permission ?? storedPermission ?? defaultPermission);
  scheduler.subscribeToChanges(() => localStorage.setItem(PERMISSION_KEY, scheduler.permission));
  scheduler.isFailing = options.scheduling === 'failing';
  return scheduler;
}

/** Keeps a reload from replacing the data again. */
function removeSampleParameter(): void {
  const url = new URL(location.href);
  url.searchParams.delete('sample');
  history.replaceState(null, '', url);
}

/** Real SQLite, and stand-ins for what a browser lacks. */
export async function createBrowserEnvironment(): Promise<DevEnvironment> {
  const options: PreviewOptions = Object.fromEntries(new URLSearchParams(location.search));
  const clock = new FakeClock(new Date(options.now ?? Date.now()), systemClock.getTimeZone());
  const scheduler = createPreviewScheduler(clock, options);
  const faults = createInactiveFaults();
  const services: Services = {
    repository: createFaultyRepository(createSqliteRepository(expoDatabase), faults),
    scheduler,
    clock,
    files: browserFileService,
    // Acts as a user who turns notifications on in the system's settings and comes back.
    openSystemSettings: async () => {
      scheduler.setPermission('granted');
      clock.simulateForeground();
    },
    TimePicker: PreviewTimePicker,
  };

  if (options.sample) await storeSampleData(options.sample, services);
  removeSampleParameter();
  faults.isDiskFull = options.disk === 'full';
  faults.loadErrorCode = options.database ?? null;
  faults.hasInvalidRecords = options.render === 'failing';
  faults.stalledOperation = options.stalled ?? null;
  return {
    services,
    faults,
    fakes: { clock, scheduler },
    isPanelHidden: options.panel === 'hidden',
  };
}
