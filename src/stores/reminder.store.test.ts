import { createRestoredData } from '@/domain/backup/backup-restoration';
import { createInitialData } from '@/domain/user-data';
import { TEST_REMINDER_ID } from '@/services/reminders/notification-content';
import { buildBackup } from '@test/builders/backup-builder';
import { buildSubscription } from '@test/builders/subscription-builder';
import { ReminderHarness } from '@test/reminders/reminder-harness';

import { selectReminderWarning } from './reminder.store';

const trial = buildSubscription({ trialEnd: '2027-01-13', reminderOffsets: [1] });

function getWarning({ reminderStore }: ReminderHarness) {
  return selectReminderWarning(reminderStore.getState());
}

function buildDataFromAnotherPhone() {
  const data = createInitialData('EUR');
  return { ...data, subscriptions: [trial], settings: { ...data.settings, permissionAsked: true } };
}

async function restoreFromAnotherPhone(harness: ReminderHarness): Promise<void> {
  const { replaceAll, settings } = harness.dataStore.getState();
  await replaceAll(createRestoredData(await buildBackup(buildDataFromAnotherPhone()), settings));
  await harness.waitForIdle();
}

describe('the permission prompt', () => {
  it('does not appear at an empty start', async () => {
    const { scheduler } = await new ReminderHarness().launch();
    expect(scheduler.promptCount).toBe(0);
  });

  it('does not appear for a record without reminders', async () => {
    const harness = await new ReminderHarness().launch();
    await harness.saveSubscriptions(buildSubscription({ reminderOffsets: [] }));
    expect(harness.scheduler.promptCount).toBe(0);
  });

  it('appears when the first record with reminders is saved', async () => {
    const harness = await new ReminderHarness().launch();
    await harness.saveSubscriptions(trial);
    expect(harness.scheduler.promptCount).toBe(1);
  });

  it('follows the creation of the channel, which Android 13 requires', async () => {
    const harness = new ReminderHarness([trial], 'android');
    const configure = jest.spyOn(harness.scheduler, 'configure');
    const request = jest.spyOn(harness.scheduler, 'requestPermission');
    await harness.launch();
    expect(configure.mock.invocationCallOrder[0]).toBeLessThan(
      request.mock.invocationCallOrder[0] ?? 0,
    );
  });

  it('does not reappear by itself after a restart', async () => {
    const harness = await new ReminderHarness([trial]).launch();
    harness.scheduler.setPermission('undetermined');
    await harness.launch();
    expect(harness.scheduler.promptCount).toBe(1);
  });

  it('appears after a restore from a phone that had shown it', async () => {
    const harness = await new ReminderHarness().launch();
    await restoreFromAnotherPhone(harness);
    expect(harness.scheduler.promptCount).toBe(1);
  });

  it('appears after a restore onto an unreadable database', async () => {
    const harness = new ReminderHarness();
    harness.repository.loadErrorCode = 'corrupt';
    await harness.launch();
    await restoreFromAnotherPhone(harness);
    expect(harness.scheduler.promptCount).toBe(1);
  });
});

describe('selectReminderWarning', () => {
  it('is null while reminders work', async () => {
    expect(getWarning(await new ReminderHarness([trial]).launch())).toBeNull();
  });

  it('is null when no record has reminders', async () => {
    const harness = new ReminderHarness([buildSubscription({ status: 'canceled' })]);
    harness.scheduler.setPermission('denied');
    expect(getWarning(await harness.launch())).toBeNull();
  });

  it('is "denied" after the prompt is refused', async () => {
    const harness = new ReminderHarness([trial]);
    harness.scheduler.promptAnswer = 'denied';
    expect(getWarning(await harness.launch())).toBe('denied');
  });

  it('is "denied" after the permission is revoked in the system settings', async () => {
    const harness = await new ReminderHarness([trial]).launch();
    harness.scheduler.setPermission('denied');
    await harness.enterForeground();
    expect(getWarning(harness)).toBe('denied');
  });

  it('is "notAsked" when the database came from another phone', async () => {
    const harness = new ReminderHarness();
    harness.repository.data = buildDataFromAnotherPhone();
    expect(getWarning(await harness.launch())).toBe('notAsked');
  });

  it('is "failed" when the system refuses to schedule', async () => {
    const harness = new ReminderHarness([trial]);
    harness.scheduler.isFailing = true;
    expect(getWarning(await harness.launch())).toBe('failed');
  });

  it('is "failed" when the system cannot be read', async () => {
    const harness = new ReminderHarness([trial]);
    jest.spyOn(harness.scheduler, 'getPermission').mockRejectedValue(new Error('Injected.'));
    expect(getWarning(await harness.launch())).toBe('failed');
  });

  it('is null after a successful retry', async () => {
    const harness = new ReminderHarness([trial]);
    harness.scheduler.isFailing = true;
    await harness.launch();
    harness.scheduler.isFailing = false;
    await harness.reminderStore.getState().reconcile();
    expect(getWarning(harness)).toBeNull();
  });
});

describe('the reminder store', () => {
  it('lists the upcoming reminders', async () => {
    const { reminderStore } = await new ReminderHarness([trial]).launch();
    expect(reminderStore.getState().upcomingReminders).toMatchObject([
      { subscription: trial, kind: 'trial', date: '2027-01-12', time: '09:00' },
    ]);
  });

  it('keeps the schedule while the database is unreadable', async () => {
    const harness = await new ReminderHarness([trial]).launch();
    harness.repository.loadErrorCode = 'corrupt';
    await harness.launch();
    await harness.enterForeground();
    expect(harness.scheduler.pending).toHaveLength(1);
  });

  it('does not delay the data while the scheduler hangs', async () => {
    const harness = new ReminderHarness([trial]);
    jest.spyOn(harness.scheduler, 'listPending').mockReturnValue(new Promise(() => undefined));
    const { dataStore } = await harness.launch();
    expect(dataStore.getState().loadStatus).toBe('ready');
  });

  it('schedules each reminder once under concurrent requests', async () => {
    const harness = await new ReminderHarness().launch();
    const { reconcile } = harness.reminderStore.getState();
    await Promise.all([reconcile(), harness.saveSubscriptions(trial), reconcile()]);
    expect(harness.scheduler.scheduleCount).toBe(1);
  });

  it('delivers a test reminder across a reconciliation', async () => {
    const harness = await new ReminderHarness().launch();
    await harness.reminderStore.getState().sendTestReminder();
    await harness.enterForeground();
    expect(harness.advanceTo('2027-01-11T11:00:05Z')).toMatchObject([{ id: TEST_REMINDER_ID }]);
  });

  it('reports that a test reminder is denied', async () => {
    const { scheduler, reminderStore } = await new ReminderHarness().launch();
    scheduler.setPermission('denied');
    expect(await reminderStore.getState().sendTestReminder()).toBe('denied');
  });

  it('reports that a test reminder failed', async () => {
    const { scheduler, reminderStore } = await new ReminderHarness().launch();
    scheduler.isFailing = true;
    expect(await reminderStore.getState().sendTestReminder()).toBe('failed');
  });

  it('leaves no notification after an erase', async () => {
    const harness = await new ReminderHarness([buildSubscription()]).launch();
    await harness.reminderStore.getState().sendTestReminder();
    harness.advanceTo('2027-01-14T00:00:00Z');
    await harness.dataStore.getState().replaceAll();
    await harness.reminderStore.getState().clearAll();
    expect([...harness.scheduler.pending, ...harness.scheduler.delivered]).toEqual([]);
  });
});
