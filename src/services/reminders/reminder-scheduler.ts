import type { IsoDate } from '@/domain/iso-date';
import type { ReminderLimits } from '@/domain/reminders/reminder-plan';

/** `undetermined` means that the system would show its prompt. */
export type ReminderPermission = 'granted' | 'denied' | 'undetermined';

/** iOS rejects a date that has passed by the time it is scheduled, and Android drops it. */
export const MIN_LEAD_MILLISECONDS = 5_000;

/** The buttons of each notification category. */
export const CATEGORY_ACTIONS = {
  renewal: ['markRenewed', 'howToCancel'],
  cancellation: ['howToCancel'],
} as const;

export interface NotificationData {
  /** Null for the refresh notice and the test reminder. */
  subscriptionId: string | null;
  /** The renewal that "Mark renewed" would confirm; null for every other notification. */
  billingDate: IsoDate | null;
  category: keyof typeof CATEGORY_ACTIONS | null;
}

export interface ReminderNotification {
  id: string;
  fireAt: Date;
  title: string;
  body: string;
  data: NotificationData;
}

export interface ReminderResponse extends Pick<NotificationData, 'subscriptionId' | 'billingDate'> {
  action: 'open' | 'markRenewed' | 'howToCancel';
}

export interface SchedulerLabels {
  channelName: string;
  markRenewed: string;
  howToCancel: string;
}

export interface ReminderScheduler {
  readonly limits: ReminderLimits;
  /** True when `listPending` can include entries whose alarms the system has cleared. */
  readonly listsClearedAlarms: boolean;
  /** Sets up the channel, the buttons and foreground display. Precedes scheduling and the prompt. */
  configure(labels: SchedulerLabels): Promise<void>;
  /** Replaces the pending entry with the same `id`. `fireAt` must be in the future. */
  schedule(
    id: string,
    fireAt: Date,
    title: string,
    body: string,
    data: NotificationData,
  ): Promise<void>;
  cancel(id: string): Promise<void>;
  cancelAll(): Promise<void>;
  listPending(): Promise<ReminderNotification[]>;
  /** The notifications that the system still displays. */
  listDelivered(): Promise<ReminderNotification[]>;
  dismiss(id: string): Promise<void>;
  dismissAll(): Promise<void>;
  getPermission(): Promise<ReminderPermission>;
  requestPermission(): Promise<ReminderPermission>;
  /**
   * Reports each tap once. The tap that launched the app is reported during this call, so subscribe
   * when the data and the navigator are ready. Returns the unsubscriber.
   */
  subscribeToResponses(listener: (response: ReminderResponse) => void): () => void;
}
