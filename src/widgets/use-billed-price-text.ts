import { useTranslation } from 'react-i18next';

import type { PriceTerms } from '@/domain/subscription';
import { useFormatters } from '@/shared/i18n/use-formatters';
import { useLabels } from '@/shared/i18n/use-labels';

/** The price with its cycle, such as "EUR 59.88 · Yearly". */
export function useBilledPriceText({ priceMinor, currency, cycle }: PriceTerms): string {
  const { t } = useTranslation('spending');
  const { formatMoney } = useFormatters();
  const { getCycleLabel } = useLabels();
  return t('billedPrice', {
    amount: formatMoney(priceMinor, currency),
    cycle: getCycleLabel(cycle),
  });
}
