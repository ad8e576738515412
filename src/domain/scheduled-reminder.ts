import type { IsoInstant } from './iso-date';

export type ReminderKind = 'renewal' | 'trial' | 'cancelDeadline';

/** A reminder that was handed to the system. */
export interface ScheduledReminder {
  /** The notification's id. */
  id: string;
  subscriptionId: string;
  kind: ReminderKind;
  fireAt: IsoInstant;
}
