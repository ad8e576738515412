import { REMINDER_LIMITS, type ReminderLimits } from '@/domain/reminders/reminder-plan';
import {
  CATEGORY_ACTIONS,
  type NotificationData,
  type ReminderNotification,
  type ReminderPermission,
  type ReminderResponse,
  type ReminderScheduler,
  type SchedulerLabels,
} from '@/services/reminders/reminder-scheduler';

import type { FakeClock } from './fake-clock';

export type FakePlatform = keyof typeof REMINDER_LIMITS;

const IOS_MAX_PENDING = 64;
const ANDROID_MAX_ALARMS = 500;

/** An in-memory notification system with each platform's cap and quirks. */
export class FakeScheduler implements ReminderScheduler {
  readonly limits: ReminderLimits;
  readonly listsClearedAlarms: boolean;
  /** Soonest first. Each change replaces the array, so it can serve as a React snapshot. */
  pending: readonly ReminderNotification[] = [];
  /** The displayed notifications, oldest first. Each change replaces the array. */
  delivered: readonly ReminderNotification[] = [];
  permission: ReminderPermission = 'undetermined';
  promptAnswer: 'granted' | 'denied' = 'granted';
  /** While true, `schedule` rejects. */
  isFailing = false;
  labels: SchedulerLabels | null = null;
  scheduleCount = 0;
  cancelCount = 0;
  promptCount = 0;

  /** In the order added. */
  private readonly entries = new Map<string, ReminderNotification>();
  private readonly clearedAlarmIds = new Set<string>();
  private readonly changeListeners = new Set<() => void>();
  private readonly responseListeners = new Set<(response: ReminderResponse) => void>();
  private launchResponse: ReminderResponse | null = null;

  constructor(
    private readonly clock: FakeClock,
    private readonly platform: FakePlatform = 'ios',
  ) {
    this.limits = REMINDER_LIMITS[platform];
    this.listsClearedAlarms = platform === 'android';
  }

  async configure(labels: SchedulerLabels): Promise<void> {
    this.labels = labels;
  }

  async schedule(
    id: string,
    fireAt: Date,
    title: string,
    body: string,
    data: NotificationData,
  ): Promise<void> {
    this.scheduleCount += 1;
    const isPast = fireAt <= this.clock.getNow();
    if (this.isFailing) throw new Error('Injected scheduling failure.');
    if (this.platform === 'ios' && isPast) throw new RangeError('fireAt must be in the future.');
    if (this.entries.size >= ANDROID_MAX_ALARMS && !this.entries.has(id)) {
      throw new RangeError(`The limit of ${ANDROID_MAX_ALARMS} alarms is reached.`);
    }
    this.entries.delete(id);
    this.clearedAlarmIds.delete(id);
    if (!isPast) this.entries.set(id, { id, fireAt, title, body, data });
    if (this.platform === 'ios' && this.entries.size > IOS_MAX_PENDING) {
      const [oldestId = id] = this.entries.keys();
      this.entries.delete(oldestId);
    }
    this.publishChange();
  }

  async cancel(id: string): Promise<void> {
    this.cancelCount += 1;
    this.entries.delete(id);
    this.publishChange();
  }

  async cancelAll(): Promise<void> {
    this.entries.clear();
    this.publishChange();
  }

  async listPending(): Promise<ReminderNotification[]> {
    return [...this.pending];
  }

  async listDelivered(): Promise<ReminderNotification[]> {
    return [...this.delivered];
  }

  async dismiss(id: string): Promise<void> {
    this.removeDelivered(id);
    this.publishChange();
  }

  async dismissAll(): Promise<void> {
    this.delivered = [];
    this.publishChange();
  }

  async getPermission(): Promise<ReminderPermission> {
    return this.permission;
  }

  async requestPermission(): Promise<ReminderPermission> {
    if (this.permission === 'undetermined') {
      this.promptCount += 1;
      this.setPermission(this.promptAnswer);
    }
    return this.permission;
  }

  subscribeToResponses(listener: (response: ReminderResponse) => void): () => void {
    this.responseListeners.add(listener);
    const { launchResponse } = this;
    this.launchResponse = null;
    if (launchResponse) listener(launchResponse);
    return () => this.responseListeners.delete(listener);
  }

  /** Calls `listener` after each change to `pending`, `delivered` or `permission`. */
  subscribeToChanges = (listener: () => void): (() => void) => {
    this.changeListeners.add(listener);
    return () => this.changeListeners.delete(listener);
  };

  /** As in the system's settings: the app notices on its next return to the foreground. */
  setPermission(permission: ReminderPermission): void {
    this.permission = permission;
    this.publishChange();
  }

  /** Moves the clock and returns what was displayed. Without permission, due entries are dropped. */
  advanceTo(now: Date): ReminderNotification[] {
    this.clock.setNow(now);
    const due = this.pending.filter(
      ({ id, fireAt }) => fireAt <= now && !this.clearedAlarmIds.has(id),
    );
    const displayed = this.permission === 'granted' ? due : [];
    for (const { id } of due) this.entries.delete(id);
    for (const { id } of displayed) this.removeDelivered(id);
    this.delivered = [...this.delivered, ...displayed];
    this.publishChange();
    return displayed;
  }

  /** On Android the entries stay listed, but none fires until it is scheduled again. */
  simulateForceStop(): void {
    if (!this.listsClearedAlarms) return;
    for (const id of this.entries.keys()) this.clearedAlarmIds.add(id);
  }

  /** Taps a delivered or pending notification, or one of its buttons. */
  simulateTap(id: string, action: ReminderResponse['action'] = 'open'): void {
    const notification = this.delivered.find((item) => item.id === id) ?? this.entries.get(id);
    if (!notification) throw new RangeError(`No notification has the id "${id}".`);
    const { subscriptionId, billingDate, category } = notification.data;
    const buttons: readonly string[] = category ? CATEGORY_ACTIONS[category] : [];
    if (action !== 'open' && !buttons.includes(action)) {
      throw new RangeError(`Notification "${id}" has no "${action}" button.`);
    }
    void this.dismiss(id);
    this.simulateResponse({ action, subscriptionId, billingDate });
  }

  /** With no listener, as at a cold start, `response` waits for the first one. */
  simulateResponse(response: ReminderResponse): void {
    if (this.responseListeners.size === 0) this.launchResponse = response;
    for (const listener of this.responseListeners) listener(response);
  }

  private removeDelivered(id: string): void {
    this.delivered = this.delivered.filter((notification) => notification.id !== id);
  }

  private publishChange(): void {
    this.pending = [...this.entries.values()].sort(
      (left, right) => left.fireAt.getTime() - right.fireAt.getTime(),
    );
    for (const listener of this.changeListeners) listener();
  }
}
