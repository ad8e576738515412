import { createStore, type StoreApi } from 'zustand';

import { hasReminders } from '@/domain/reminders/record-reminders';
import type { PlannedReminder } from '@/domain/reminders/upcoming-reminders';
import type { Clock } from '@/services/clock/clock';
import {
  createNoticeContent,
  createSchedulerLabels,
  TEST_REMINDER_ID,
} from '@/services/reminders/notification-content';
import { createReconciler } from '@/services/reminders/reminder-reconciler';
import {
  MIN_LEAD_MILLISECONDS,
  type ReminderPermission,
  type ReminderScheduler,
} from '@/services/reminders/reminder-scheduler';
import { createSerialQueue } from '@/services/serial-queue';
import type { Repository } from '@/services/storage/repository';
import type { Localization } from '@/shared/i18n/localization';

import type { DataState, DataStore } from './data.store';

export interface ReminderState {
  permission: ReminderPermission;
  hasSchedulingFailed: boolean;
  /** Whether any record has reminders, as of the last reconciliation. */
  needsReminders: boolean;
  /** The reminders that the system holds, nearest first. */
  upcomingReminders: readonly PlannedReminder[];
  /** Reconciles on every change of the data or the clock. Returns the unsubscriber. */
  start: () => () => void;
  /** Resolves once the schedule reflects the current data. Never rejects. */
  reconcile: () => Promise<void>;
  /** Prompts if the permission is undetermined, and resolves to the permission. Never rejects. */
  requestPermission: () => Promise<ReminderPermission>;
  sendTestReminder: () => Promise<'sent' | 'denied' | 'failed'>;
  /** Removes every pending and delivered notification, after the data is erased. Never rejects. */
  clearAll: () => Promise<void>;
}

export type ReminderStore = StoreApi<ReminderState>;

export type ReminderWarning = 'denied' | 'notAsked' | 'failed';

interface ReminderStoreOptions {
  dataStore: DataStore;
  scheduler: ReminderScheduler;
  repository: Repository;
  clock: Clock;
  getLocalization: () => Localization;
}

/** Why reminders will not arrive; null when they will, or when no record has any. */
export function selectReminderWarning(state: ReminderState): ReminderWarning | null {
  if (!state.needsReminders) return null;
  if (state.permission === 'denied') return 'denied';
  if (state.hasSchedulingFailed) return 'failed';
  return state.permission === 'undetermined' ? 'notAsked' : null;
}

function affectsSchedule(state: DataState, previous: DataState): boolean {
  return (
    state.loadStatus !== previous.loadStatus ||
    state.subscriptions !== previous.subscriptions ||
    state.timeZone !== previous.timeZone ||
    state.settings.language !== previous.settings.language ||
    state.settings.hideNotificationDetails !== previous.settings.hideNotificationDetails
  );
}

export function createReminderStore(options: ReminderStoreOptions): ReminderStore {
  const { dataStore, scheduler, clock, getLocalization } = options;
  const enqueue = createSerialQueue();
  const reconcileSchedule = createReconciler(options);
  let queuedReconciliation: Promise<void> | null = null;

  return createStore<ReminderState>()((set, get) => {
    async function refreshPermission(shouldPrompt: boolean): Promise<void> {
      await scheduler.configure(createSchedulerLabels(getLocalization()));
      set({ permission: await scheduler.getPermission() });
      if (!shouldPrompt || get().permission !== 'undetermined') return;
      set({ permission: await scheduler.requestPermission() });
      // If this write fails, the only cost is one more prompt after a restart.
      await dataStore
        .getState()
        .updateSettings({ permissionAsked: true })
        .catch(() => undefined);
    }

    async function runReconciliation(): Promise<void> {
      const { loadStatus, subscriptions, settings } = dataStore.getState();
      // Data that is loading or unreadable looks empty, which would cancel every reminder.
      if (loadStatus !== 'ready') return;
      const needsReminders = subscriptions.some(hasReminders);
      try {
        await refreshPermission(needsReminders && !settings.permissionAsked);
        // Scheduling also runs without permission, so that granting it in the system's settings
        // is enough, with no return to the app.
        const { upcomingReminders, isComplete } = await reconcileSchedule(subscriptions, {
          localization: getLocalization(),
          hideDetails: settings.hideNotificationDetails,
        });
        // A refusal to schedule is expected without permission, and is then reported as that.
        const hasSchedulingFailed = !isComplete && get().permission === 'granted';
        set({ needsReminders, upcomingReminders, hasSchedulingFailed });
      } catch {
        set({ needsReminders, hasSchedulingFailed: true });
      }
    }

    /** Requests that arrive before a run has started share that run. */
    function reconcile(): Promise<void> {
      queuedReconciliation ??= enqueue(() => {
        queuedReconciliation = null;
        return runReconciliation();
      });
      return queuedReconciliation;
    }

    /** Enqueues `task`. The reconciliation that follows repairs or reports a failure. */
    async function runThenReconcile(task: () => Promise<void>): Promise<void> {
      await enqueue(task).catch(() => undefined);
      await reconcile();
    }

    async function scheduleTestReminder(): Promise<void> {
      const { title, body, data } = createNoticeContent('test', getLocalization());
      const fireAt = new Date(clock.getNow().getTime() + MIN_LEAD_MILLISECONDS);
      await scheduler.schedule(TEST_REMINDER_ID, fireAt, title, body, data);
    }

    return {
      permission: 'undetermined',
      hasSchedulingFailed: false,
      needsReminders: false,
      upcomingReminders: [],
      reconcile,

      start: () => {
        const unsubscribeFromData = dataStore.subscribe((state, previous) => {
          if (affectsSchedule(state, previous)) void reconcile();
        });
        const unsubscribeFromClock = clock.subscribe(() => void reconcile());
        void reconcile();
        return () => {
          unsubscribeFromData();
          unsubscribeFromClock();
        };
      },

      requestPermission: async () => {
        await runThenReconcile(() => refreshPermission(true));
        return get().permission;
      },

      sendTestReminder: async () => {
        if ((await get().requestPermission()) !== 'granted') return 'denied';
        return enqueue(scheduleTestReminder).then(
          () => 'sent' as const,
          () => 'failed' as const,
        );
      },

      clearAll: () =>
        runThenReconcile(async () => {
          await scheduler.cancelAll();
          await scheduler.dismissAll();
        }),
    };
  });
}
