import { useTranslation } from 'react-i18next';

import type { IsoInstant } from '@/domain/iso-date';
import { getZonedDateTime } from '@/domain/time-zone';
import { useFormatters } from '@/shared/i18n/use-formatters';
import { useData } from '@/stores/app-context';

/** Returns the function that formats an instant in the device's zone: "5 Jan 2027 at 11:00". */
export function useInstantFormatter(): (instant: IsoInstant) => string {
  const { t } = useTranslation('backup');
  const { formatDate, formatTime } = useFormatters();
  const timeZone = useData((state) => state.timeZone);

  return (instant) => {
    const { date, time } = getZonedDateTime(new Date(instant), timeZone);
    return t('dateTime', { date: formatDate(date), time: formatTime(time) });
  };
}
