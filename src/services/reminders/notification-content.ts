import type { Reminder } from '@/domain/reminders/record-reminders';
import type { Localization } from '@/shared/i18n/localization';

import type { NotificationData, ReminderNotification, SchedulerLabels } from './reminder-scheduler';

export const REFRESH_NOTICE_ID = 'refresh-notice';
export const TEST_REMINDER_ID = 'test-reminder';

export interface TextOptions {
  localization: Localization;
  hideDetails: boolean;
}

type NotificationContent = Pick<ReminderNotification, 'title' | 'body' | 'data'>;

const NO_RECORD: NotificationData = { subscriptionId: null, billingDate: null, category: null };

function createSentence(reminder: Reminder, { localization, hideDetails }: TextOptions): string {
  const { t } = localization;
  const { kind, isExpiry, offset } = reminder;
  const { name } = reminder.subscription;
  const group = hideDetails ? 'anonymous' : 'named';
  if (kind === 'cancelDeadline') return t(`notifications:${group}.cancelDeadline`, { name });
  const prefix = `notifications:${group}.${isExpiry ? 'expiry' : kind}` as const;
  if (offset === 0) return t(`${prefix}.today`, { name });
  if (offset === 1) return t(`${prefix}.tomorrow`, { name });
  return t(`${prefix}.later`, { name, count: offset });
}

function createTitle(reminder: Reminder, options: TextOptions): string {
  const title = createSentence(reminder, options);
  const { priceMinor, currency } = reminder.price;
  if (options.hideDetails || priceMinor === 0) return title;
  const { t, formatters } = options.localization;
  const amount = formatters.formatMoneySuffixed(priceMinor, currency);
  return t('notifications:titleWithAmount', { title, amount });
}

function createData({ subscription, kind, isExpiry, eventDate }: Reminder): NotificationData {
  const subscriptionId = subscription.id;
  if (isExpiry) return { subscriptionId, billingDate: null, category: null };
  return kind === 'renewal'
    ? { subscriptionId, billingDate: eventDate, category: 'renewal' }
    : { subscriptionId, billingDate: null, category: 'cancellation' };
}

/** The body gives the date, so that a late delivery still reads right. */
export function createReminderContent(
  reminder: Reminder,
  options: TextOptions,
): NotificationContent {
  const { t, formatters } = options.localization;
  const date = formatters.formatLongDate(reminder.eventDate, reminder.date);
  return {
    title: createTitle(reminder, options),
    body: t(`notifications:body.${reminder.isExpiry ? 'expiry' : reminder.kind}`, { date }),
    data: createData(reminder),
  };
}

export function createNoticeContent(
  notice: 'refreshNotice' | 'test',
  { t }: Localization,
): NotificationContent {
  return {
    title: t(`notifications:${notice}.title`),
    body: t(`notifications:${notice}.body`),
    data: NO_RECORD,
  };
}

export function createSchedulerLabels({ t }: Localization): SchedulerLabels {
  return {
    channelName: t('notifications:channelName'),
    markRenewed: t('notifications:markRenewed'),
    howToCancel: t('notifications:howToCancel'),
  };
}
