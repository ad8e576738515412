import { useTranslation } from 'react-i18next';

import { countDaysBetween } from '@/domain/iso-date';
import { getZonedDate } from '@/domain/time-zone';
import { useData } from '@/stores/app-context';

/** "Never", "Today", "Yesterday" or "6 days ago". */
export function useLastBackupLabel(): string {
  const { t } = useTranslation('backup');
  const lastBackupAt = useData((state) => state.settings.lastBackupAt);
  const today = useData((state) => state.today);
  const timeZone = useData((state) => state.timeZone);

  if (lastBackupAt === null) return t('lastBackup.never');
  const dayCount = countDaysBetween(getZonedDate(new Date(lastBackupAt), timeZone), today);
  if (dayCount <= 0) return t('lastBackup.today');
  return dayCount === 1 ? t('lastBackup.yesterday') : t('lastBackup.daysAgo', { count: dayCount });
}
