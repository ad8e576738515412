import type { ComponentType } from 'react';

import type { TimePickerProps } from '@/shared/ui/time-picker-props';

import type { Clock } from './clock/clock';
import type { FileService } from './files/file-service';
import type { ReminderScheduler } from './reminders/reminder-scheduler';
import type { Repository } from './storage/repository';

/** Everything that `<App>` needs from the device. The entry point supplies it. */
export interface Services {
  repository: Repository;
  scheduler: ReminderScheduler;
  clock: Clock;
  files: FileService;
  openSystemSettings: () => Promise<void>;
  TimePicker: ComponentType<TimePickerProps>;
}
