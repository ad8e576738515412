import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { CurrencyCode } from '@/domain/currency';
import { calculateCurrencyTotals } from '@/domain/currency-totals';
import { useFormatters } from '@/shared/i18n/use-formatters';
import { AppText } from '@/shared/ui/app-text';
import { useData } from '@/stores/app-context';

interface CurrentTotalProps {
  currency: CurrencyCode;
}

export function CurrentTotal({ currency }: CurrentTotalProps): ReactElement {
  const { t } = useTranslation('spending');
  const { formatMoney } = useFormatters();
  const subscriptions = useData((state) => state.subscriptions);
  const totals = calculateCurrencyTotals(subscriptions, currency);
  const monthlyMinor = totals.find((total) => total.currency === currency)?.monthlyMinor ?? 0;

  return (
    <AppText variant="caption" tone="muted">
      {t('budget.currentTotal', { amount: formatMoney(monthlyMinor, currency) })}
    </AppText>
  );
}
