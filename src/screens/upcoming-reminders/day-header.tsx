import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { addDays, type IsoDate } from '@/domain/iso-date';
import { useFormatters } from '@/shared/i18n/use-formatters';
import { AppText } from '@/shared/ui/app-text';
import { useData } from '@/stores/app-context';

interface DayHeaderProps {
  date: IsoDate;
}

export function DayHeader({ date }: DayHeaderProps): ReactElement {
  const { t } = useTranslation('reminders');
  const { formatLongDate } = useFormatters();
  const today = useData((state) => state.today);

  function getTitle(): string {
    if (date === today) return t('upcoming.today');
    return date === addDays(today, 1) ? t('upcoming.tomorrow') : formatLongDate(date, today);
  }

  return (
    <AppText role="heading" variant="label" className="px-1 pt-2.5">
      {getTitle()}
    </AppText>
  );
}
