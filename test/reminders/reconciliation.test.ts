import { cancelSubscription, markRenewed } from '@/domain/status-transitions';
import { REFRESH_NOTICE_ID } from '@/services/reminders/notification-content';
import { createLocalization } from '@/shared/i18n/localization';
import { buildDeviceLocale } from '@test/builders/device-locale';
import { buildContext, buildSubscription } from '@test/builders/subscription-builder';

import { ReminderHarness } from './reminder-harness';

const monthly = buildSubscription();
/** Its only reminder is due at 09:00 on 12 January, which is 08:00 UTC in Berlin. */
const trial = buildSubscription({ trialEnd: '2027-01-13', reminderOffsets: [1] });
const AFTER_TRIAL_END = '2027-02-01T00:00:00Z';

describe('after a change', () => {
  it('gives a single trial exactly one notification', async () => {
    const harness = await new ReminderHarness([], 'android').launch();
    await harness.saveSubscriptions(trial);
    expect(harness.scheduler.pending).toMatchObject([{ fireAt: new Date('2027-01-12T08:00:00Z') }]);
  });

  it('leaves nothing pending for a canceled record', async () => {
    const harness = await new ReminderHarness([monthly]).launch();
    await harness.saveSubscriptions(cancelSubscription(monthly, buildContext()));
    expect(harness.scheduler.pending).toEqual([]);
  });

  it('restores the schedule exactly after an undo', async () => {
    const harness = await new ReminderHarness([monthly]).launch();
    const expected = harness.scheduler.pending;
    await harness.saveSubscriptions(markRenewed(monthly, buildContext()));
    await harness.saveSubscriptions(monthly);
    expect(harness.scheduler.pending).toEqual(expected);
  });

  it('rewrites the text for a new name', async () => {
    const harness = await new ReminderHarness([trial]).launch();
    await harness.saveSubscriptions({ ...trial, name: 'Tunely' });
    expect(harness.getPendingTitles()).toEqual(['Tunely trial ends tomorrow — 10.00 EUR']);
  });

  it('rewrites the text when details become hidden', async () => {
    const harness = await new ReminderHarness([trial]).launch();
    await harness.dataStore.getState().updateSettings({ hideNotificationDetails: true });
    await harness.waitForIdle();
    expect(harness.getPendingTitles()).toEqual(['A trial ends tomorrow']);
  });

  it('rewrites the text for a new language', async () => {
    const harness = await new ReminderHarness([trial]).launch();
    harness.localization = createLocalization('de', buildDeviceLocale());
    await harness.dataStore.getState().updateSettings({ language: 'de' });
    await harness.waitForIdle();
    expect(harness.scheduler.pending[0]?.body).toMatch(/13\. Januar\b/);
  });

  it('keeps every entry under the iOS cap when a full schedule shifts', async () => {
    const daily = buildSubscription({ cycle: { kind: 'customDays', dayCount: 1 } });
    const harness = await new ReminderHarness([daily]).launch();
    await harness.saveSubscriptions(buildSubscription({ cycle: daily.cycle }));
    expect(harness.scheduler.pending).toHaveLength(61);
  });

  it('schedules the remaining reminders when one is refused', async () => {
    const harness = await new ReminderHarness().launch();
    jest.spyOn(harness.scheduler, 'schedule').mockRejectedValueOnce(new Error('Injected.'));
    await harness.saveSubscriptions({ ...trial, trialEnd: '2027-01-20', reminderOffsets: [3, 1] });
    expect(harness.scheduler.pending).toHaveLength(1);
  });
});

describe.each(['ios', 'android'] as const)('on %s', (platform) => {
  it('makes no call for an unchanged schedule later the same day', async () => {
    const harness = await new ReminderHarness([monthly, trial], platform).launch();
    const { scheduleCount, cancelCount } = harness.scheduler;
    harness.advanceTo('2027-01-11T22:00:00Z');
    await harness.enterForeground();
    expect(harness.scheduler).toMatchObject({ scheduleCount, cancelCount });
  });

  it('delivers after a force-stop and a launch', async () => {
    const harness = await new ReminderHarness([trial], platform).launch();
    harness.scheduler.simulateForceStop();
    await harness.launch();
    expect(harness.advanceTo(AFTER_TRIAL_END)).toHaveLength(1);
  });

  it('delivers once the permission is granted, without a return to the app', async () => {
    const harness = new ReminderHarness([trial], platform);
    harness.scheduler.promptAnswer = 'denied';
    await harness.launch();
    harness.scheduler.setPermission('granted');
    expect(harness.advanceTo(AFTER_TRIAL_END)).toHaveLength(1);
  });
});

describe('a reminder that is due but undelivered', () => {
  async function delayDelivery(instant: string): Promise<ReminderHarness> {
    const harness = await new ReminderHarness([trial], 'android').launch();
    harness.clock.setNow(new Date(instant));
    await harness.enterForeground();
    return harness;
  }

  it('survives for 24 hours', async () => {
    const harness = await delayDelivery('2027-01-13T08:00:00Z');
    expect(harness.advanceTo(AFTER_TRIAL_END)).toHaveLength(1);
  });

  it('is canceled after 24 hours', async () => {
    const harness = await delayDelivery('2027-01-13T08:01:00Z');
    expect(harness.scheduler.pending).toEqual([]);
  });

  it('is canceled when its record changes', async () => {
    const harness = await delayDelivery('2027-01-12T08:30:00Z');
    await harness.saveSubscriptions({ ...trial, updatedAt: '2027-01-12T08:30:00.000Z' });
    expect(harness.scheduler.pending).toEqual([]);
  });

  it('is delivered although a force-stop cleared its alarm', async () => {
    const harness = await delayDelivery('2027-01-12T08:30:00Z');
    harness.scheduler.simulateForceStop();
    await harness.launch();
    expect(harness.advanceTo('2027-01-12T08:31:00Z')).toHaveLength(1);
  });
});

describe('when the zone or the clock changes', () => {
  async function deliverAndDismiss(instant: string): Promise<ReminderHarness> {
    const harness = await new ReminderHarness([trial]).launch();
    harness.advanceTo(instant);
    await harness.scheduler.dismissAll();
    await harness.enterForeground();
    return harness;
  }

  it('moves a reminder to its local time in the new zone', async () => {
    const harness = await new ReminderHarness([trial]).launch();
    harness.clock.setTimeZone('America/New_York');
    await harness.enterForeground();
    expect(harness.scheduler.pending).toMatchObject([{ fireAt: new Date('2027-01-12T14:00:00Z') }]);
  });

  it('does not repeat a reminder after travel west and a restart', async () => {
    const harness = await deliverAndDismiss('2027-01-12T09:00:00Z');
    harness.clock.setTimeZone('America/New_York');
    await harness.launch();
    expect(harness.scheduler.pending).toEqual([]);
  });

  it('delivers at once a reminder that travel east has skipped', async () => {
    const harness = await new ReminderHarness([trial]).launch();
    harness.advanceTo('2027-01-12T02:00:00Z');
    harness.clock.setTimeZone('Asia/Tokyo');
    await harness.enterForeground();
    expect(harness.advanceTo('2027-01-12T02:01:00Z')).toHaveLength(1);
  });

  it('does not repeat a reminder after the clock is set back by hours', async () => {
    const harness = await deliverAndDismiss('2027-01-12T09:00:00Z');
    harness.advanceTo('2027-01-12T05:00:00Z');
    await harness.enterForeground();
    expect(harness.scheduler.pending).toEqual([]);
  });

  it('schedules again a reminder that fired days early under a wrong clock', async () => {
    const harness = await new ReminderHarness([monthly]).launch();
    const expected = harness.scheduler.pending;
    harness.advanceTo('2027-03-01T00:00:00Z');
    await harness.enterForeground();
    harness.advanceTo('2027-01-11T11:00:00Z');
    await harness.enterForeground();
    expect(harness.scheduler.pending).toEqual(expected);
  });

  it('reminds again on the same day when the user picks a later time', async () => {
    const harness = await deliverAndDismiss('2027-01-12T09:00:00Z');
    await harness.saveSubscriptions({ ...trial, reminderTime: '18:00' });
    expect(harness.scheduler.pending).toHaveLength(1);
  });
});

describe('a delivered notification', () => {
  async function deliverReminder(): Promise<ReminderHarness> {
    const harness = await new ReminderHarness([trial]).launch();
    harness.advanceTo(AFTER_TRIAL_END);
    await harness.enterForeground();
    return harness;
  }

  it('stays while its record is not canceled', async () => {
    expect((await deliverReminder()).scheduler.delivered).toHaveLength(1);
  });

  it('is dismissed when its record is canceled', async () => {
    const harness = await deliverReminder();
    await harness.saveSubscriptions(cancelSubscription(trial, buildContext()));
    expect(harness.scheduler.delivered).toEqual([]);
  });

  it('is dismissed when its record is deleted', async () => {
    const harness = await deliverReminder();
    await harness.deleteSubscription(trial.id);
    expect(harness.scheduler.delivered).toEqual([]);
  });

  it('is dismissed on opening the app if it is the refresh notice', async () => {
    const harness = await new ReminderHarness([monthly]).launch();
    harness.advanceTo('2028-01-10T00:00:00Z');
    expect(harness.scheduler.delivered.map(({ id }) => id)).toContain(REFRESH_NOTICE_ID);
    await harness.enterForeground();
    expect(harness.scheduler.delivered.map(({ id }) => id)).not.toContain(REFRESH_NOTICE_ID);
  });
});

describe('the scheduled_reminders table', () => {
  it('mirrors the schedule', async () => {
    const { repository, scheduler } = await new ReminderHarness([trial]).launch();
    expect(await repository.loadScheduledReminders()).toEqual([
      {
        id: scheduler.pending[0]?.id,
        subscriptionId: trial.id,
        kind: 'trial',
        fireAt: '2027-01-12T08:00:00.000Z',
      },
    ]);
  });

  it('drops no reminder when it cannot be written', async () => {
    const harness = new ReminderHarness([trial]);
    harness.repository.writeErrorCode = 'full';
    await harness.launch();
    expect(harness.advanceTo(AFTER_TRIAL_END)).toHaveLength(1);
  });

  it('does not hide a reminder that the system has lost', async () => {
    const harness = await new ReminderHarness([trial]).launch();
    await harness.scheduler.cancelAll();
    await harness.launch();
    expect(harness.scheduler.pending).toHaveLength(1);
  });
});
