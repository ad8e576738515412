import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { CurrencyTotal } from '@/domain/currency-totals';
import { useFormatters } from '@/shared/i18n/use-formatters';
import { Amount } from '@/shared/ui/amount';
import { AppText } from '@/shared/ui/app-text';

interface TotalLineProps {
  total: CurrencyTotal;
  isPrimary: boolean;
}

export function TotalLine({ total, isPrimary }: TotalLineProps): ReactElement {
  const { t } = useTranslation('dashboard');
  const { formatMoney } = useFormatters();
  const { currency, monthlyMinor, yearlyMinor, trialMonthlyMinor } = total;

  return (
    <View className={isPrimary ? '' : 'mt-3 border-t border-border pt-3'}>
      <View
        accessible
        role="summary"
        aria-label={t('totals.summary', {
          monthlyAmount: formatMoney(monthlyMinor, currency),
          yearlyAmount: formatMoney(yearlyMinor, currency),
        })}
        className="flex-row flex-wrap items-baseline justify-between gap-x-3"
      >
        <Amount
          amountMinor={monthlyMinor}
          currency={currency}
          size={isPrimary ? 'large' : 'secondary'}
          tone="accent"
        />
        <View className="ml-auto max-w-full">
          <Amount amountMinor={yearlyMinor} currency={currency} />
        </View>
      </View>
      {trialMonthlyMinor > 0 && (
        <AppText variant="caption" tone="muted">
          {t('totals.trials', { amount: formatMoney(trialMonthlyMinor, currency) })}
        </AppText>
      )}
    </View>
  );
}
