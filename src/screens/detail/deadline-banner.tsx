import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getUpcomingDeadline } from '@/domain/billing-projection';
import { DUE_SOON_DAY_COUNT } from '@/domain/dashboard/dashboard-sections';
import { countDaysBetween } from '@/domain/iso-date';
import type { Subscription } from '@/domain/subscription';
import { useFormatters } from '@/shared/i18n/use-formatters';
import { Banner } from '@/shared/ui/banner';
import { useData } from '@/stores/app-context';

interface DeadlineBannerProps {
  subscription: Subscription;
}

/** Repeats the Dashboard's warning, which the countdown to a distant renewal would hide. */
export function DeadlineBanner({ subscription }: DeadlineBannerProps): ReactElement | null {
  const { t } = useTranslation('actions');
  const { formatLongDate } = useFormatters();
  const today = useData((state) => state.today);
  const deadline = getUpcomingDeadline(subscription, today);
  if (deadline === null || countDaysBetween(today, deadline) > DUE_SOON_DAY_COUNT) return null;

  return (
    <Banner
      icon="alarm"
      tone="warning"
      message={t('cancel.deadline', { date: formatLongDate(deadline, today) })}
    />
  );
}
