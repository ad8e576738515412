import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { CurrencyTotal } from '@/domain/currency-totals';
import { AppText } from '@/shared/ui/app-text';
import { GradientCard } from '@/shared/ui/gradient-card';

import { TotalLine } from './total-line';

interface TotalsCardProps {
  /** The first total is the large one. */
  totals: readonly CurrencyTotal[];
}

export function TotalsCard({ totals }: TotalsCardProps): ReactElement | null {
  const { t } = useTranslation('dashboard');
  if (totals.length === 0) return null;

  return (
    <GradientCard>
      <View className="flex-row flex-wrap gap-x-3 pb-1">
        <AppText variant="label" className="shrink">
          {t('totals.monthly')}
        </AppText>
        <AppText variant="label" className="ml-auto shrink text-right">
          {t('totals.yearly')}
        </AppText>
      </View>
      {totals.map((total, index) => (
        <TotalLine key={total.currency} total={total} isPrimary={index === 0} />
      ))}
    </GradientCard>
  );
}
