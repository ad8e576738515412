import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/shared/ui/banner';
import { useReminders, useServices } from '@/stores/app-context';
import { selectReminderWarning } from '@/stores/reminder.store';

const WARNING_STYLES = {
  denied: { icon: 'notifications-off', tone: 'warning' },
  notAsked: { icon: 'notifications', tone: 'accent' },
  failed: { icon: 'alert-circle', tone: 'danger' },
} as const;

export function ReminderBanner(): ReactElement | null {
  const { t } = useTranslation('dashboard');
  const { openSystemSettings } = useServices();
  const warning = useReminders(selectReminderWarning);
  const requestPermission = useReminders((state) => state.requestPermission);
  const reconcile = useReminders((state) => state.reconcile);
  if (warning === null) return null;

  const handlersByWarning = {
    denied: openSystemSettings,
    notAsked: requestPermission,
    failed: reconcile,
  };
  return (
    <Banner
      {...WARNING_STYLES[warning]}
      title={t(`reminderWarning.${warning}.title`)}
      message={t(`reminderWarning.${warning}.message`)}
      action={{
        label: t(`reminderWarning.${warning}.action`),
        onPress: () => void handlersByWarning[warning](),
      }}
    />
  );
}
