import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import type { PlannedReminder } from '@/domain/reminders/upcoming-reminders';
import { useFormatters } from '@/shared/i18n/use-formatters';
import { AppText } from '@/shared/ui/app-text';
import { ServiceIcon } from '@/shared/ui/service-icon';
import { useIsNarrowLayout } from '@/shared/ui/use-narrow-layout';
import { useCategory, useData } from '@/stores/app-context';

interface ReminderRowProps {
  reminder: PlannedReminder;
}

const KIND_TONES = { renewal: 'muted', trial: 'trial', cancelDeadline: 'warning' } as const;

export function ReminderRow({ reminder }: ReminderRowProps): ReactElement {
  const { subscription, kind, isExpiry, eventDate, date } = reminder;
  const { id: subscriptionId, name, serviceId } = subscription;
  const { t } = useTranslation('reminders');
  const navigation = useNavigation();
  const { formatLongDate, formatShortDate, formatTime } = useFormatters();
  const today = useData((state) => state.today);
  const category = useCategory(subscription.categoryId);

  const isNarrow = useIsNarrowLayout();
  const time = formatTime(reminder.time);
  const event = t(`upcoming.event.${isExpiry ? 'expiry' : kind}`, {
    date: formatShortDate(eventDate, today),
  });

  return (
    <Pressable
      role="button"
      aria-label={t('upcoming.rowLabel', { name, event, date: formatLongDate(date, today), time })}
      onPress={() => navigation.navigate('Detail', { subscriptionId })}
      className="flex-row items-center gap-3 rounded-row border border-border bg-card px-3.5 py-2.5 active:bg-raised"
    >
      {!isNarrow && <ServiceIcon name={name} serviceId={serviceId} category={category} />}
      <View className="flex-1">
        <AppText weight="semibold" numberOfLines={2}>
          {name}
        </AppText>
        <AppText variant="caption" tone={KIND_TONES[kind]}>
          {event}
        </AppText>
      </View>
      <AppText variant="caption" weight="semibold" isTabular>
        {time}
      </AppText>
    </Pressable>
  );
}
