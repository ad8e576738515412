import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getNextReminder } from '@/domain/reminders/upcoming-reminders';
import type { Subscription } from '@/domain/subscription';
import { useFormatters } from '@/shared/i18n/use-formatters';
import { useLabels } from '@/shared/i18n/use-labels';
import { useData } from '@/stores/app-context';
import { ReminderBanner } from '@/widgets/reminder-banner';

import { NoticeCard } from './notice-card';

interface RemindersCardProps {
  subscription: Subscription;
}

export function RemindersCard({ subscription }: RemindersCardProps): ReactElement {
  const { t } = useTranslation('detail');
  const { formatTime, formatWeekdayDate } = useFormatters();
  const { getOffsetsLabel } = useLabels();
  const now = useData((state) => state.now);
  const today = useData((state) => state.today);
  const timeZone = useData((state) => state.timeZone);
  const { status, reminderOffsets } = subscription;
  const reminder = getNextReminder(subscription, now, timeZone);
  const title = getOffsetsLabel(reminderOffsets);

  if (!reminder) {
    const reason =
      reminderOffsets.length === 0 ? 'off' : status === 'canceled' ? 'stopped' : 'noneUpcoming';
    return (
      <NoticeCard
        icon="notifications-off"
        tone="muted"
        title={title}
        message={t(`reminders.${reason}`)}
      />
    );
  }

  return (
    <>
      <NoticeCard
        icon="notifications"
        tone="accent"
        // Without offsets, the only reminder is the one for a cancel deadline.
        title={reminderOffsets.length === 0 ? t('reminders.deadlineOnly') : title}
        message={t('reminders.next', {
          date: formatWeekdayDate(reminder.date, today),
          time: formatTime(reminder.time),
        })}
      />
      <ReminderBanner />
    </>
  );
}
