import { useEffect, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { FormValues } from '@/domain/form/form-values';
import { getReminderCoverage } from '@/domain/reminders/reminder-coverage';
import type { ZonedDateTime } from '@/domain/time-zone';
import { useFormatters } from '@/shared/i18n/use-formatters';
import { AppText } from '@/shared/ui/app-text';
import { Banner } from '@/shared/ui/banner';
import { Icon, type IconName } from '@/shared/ui/icon';
import { useData } from '@/stores/app-context';

import { useChangeValues } from './use-form-field';

interface ReminderStatusProps {
  isCanceled: boolean;
}

interface StatusLineProps {
  text: string;
  icon?: IconName;
}

function StatusLine({ text, icon = 'notifications-off-outline' }: StatusLineProps): ReactElement {
  return (
    <View className="flex-row items-center gap-1.5 pt-1">
      <Icon name={icon} size={14} tone="muted" />
      <AppText variant="caption" tone="muted" className="flex-1">
        {text}
      </AppText>
    </View>
  );
}

export function ReminderStatus({ isCanceled }: ReminderStatusProps): ReactElement | null {
  const { t } = useTranslation('form');
  const { formatTime, formatWeekdayDate } = useFormatters();
  const now = useData((state) => state.now);
  const today = useData((state) => state.today);
  const timeZone = useData((state) => state.timeZone);
  const refreshClock = useData((state) => state.refreshClock);
  const changeValues = useChangeValues();
  const { keyDate, ...timing } = useWatch({
    compute: (values: FormValues) => ({
      keyDate: values.isTrial ? values.trialEnd : values.nextRenewal,
      reminderOffsets: values.reminderOffsets,
      reminderTime: values.reminderTime,
    }),
  });

  // `now` dates from the last write, which may precede a reminder time that has since passed.
  useEffect(() => refreshClock(), [refreshClock, keyDate, timing.reminderTime]);

  function formatReminder({ date, time }: ZonedDateTime): ZonedDateTime {
    return { date: formatWeekdayDate(date, today), time: formatTime(time) };
  }

  if (isCanceled) return <StatusLine text={t('reminders.canceled')} />;
  if (keyDate === null) return null;

  const record = { ...timing, nextRenewal: keyDate, trialEnd: null };
  const coverage = getReminderCoverage(record, now, timeZone);
  if (coverage.status === 'off') return <StatusLine text={t('reminders.off')} />;
  if (coverage.status === 'covered') {
    const text = t('reminders.next', { ...formatReminder(coverage.reminder) });
    return <StatusLine icon="notifications-outline" text={text} />;
  }

  const { fix } = coverage;
  const fixAction = fix && {
    label: t('reminders.fix', { ...formatReminder(fix.reminder) }),
    onPress: () =>
      changeValues({ reminderOffsets: fix.reminderOffsets, reminderTime: fix.reminderTime }),
  };
  return (
    <Banner
      tone="warning"
      icon="notifications-off"
      title={t('reminders.missedTitle')}
      message={t('reminders.missed', { date: formatWeekdayDate(keyDate, today) })}
      action={fixAction ?? undefined}
      className="mt-2"
    />
  );
}
