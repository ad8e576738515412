// Supplies the `crypto.getRandomValues` that `createId` needs and Hermes lacks.
import 'react-native-get-random-values';

import { openSettings } from 'expo-linking';

import { SystemTimePicker } from '@/shared/ui/system-time-picker';

import { systemClock } from './clock/system-clock';
import { expoFileService } from './files/expo-file-service';
import { createExpoScheduler } from './reminders/expo-scheduler';
import type { Services } from './services';
import { expoDatabase } from './storage/expo-database';
import { createSqliteRepository } from './storage/sqlite-repository';

export function createDeviceServices(): Services {
  return {
    repository: createSqliteRepository(expoDatabase),
    scheduler: createExpoScheduler(),
    clock: systemClock,
    files: expoFileService,
    openSystemSettings: openSettings,
    TimePicker: SystemTimePicker,
  };
}
