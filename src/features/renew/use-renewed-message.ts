import { useTranslation } from 'react-i18next';

import { getKeyDate } from '@/domain/key-date';
import type { Subscription } from '@/domain/subscription';
import { useFormatters } from '@/shared/i18n/use-formatters';
import { useData } from '@/stores/app-context';

/** Returns the function that formats the toast message for a record that was just renewed. */
export function useRenewedMessage(): (renewed: Subscription) => string {
  const { t } = useTranslation('actions');
  const { formatShortDate } = useFormatters();
  const today = useData((state) => state.today);

  return (renewed) =>
    t('renewed', { name: renewed.name, date: formatShortDate(getKeyDate(renewed), today) });
}
