import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { isRecurringCycle } from '@/domain/billing-cycle';
import { calculateRecurringCost } from '@/domain/recurring-cost';
import type { Subscription } from '@/domain/subscription';
import { Amount } from '@/shared/ui/amount';
import { AppText } from '@/shared/ui/app-text';
import { Card } from '@/shared/ui/card';

interface CostCardsProps {
  subscription: Subscription;
}

export function CostCards({ subscription }: CostCardsProps): ReactElement | null {
  const { t } = useTranslation('detail');
  const { cycle, currency, shareCount } = subscription;
  if (!isRecurringCycle(cycle)) return null;
  const { monthlyMinor, yearlyMinor } = calculateRecurringCost([subscription]);
  const costs = [
    { label: t('cost.perMonth'), amountMinor: monthlyMinor },
    { label: t('cost.perYear'), amountMinor: yearlyMinor },
  ];

  return (
    <View className="gap-2">
      <View className="flex-row flex-wrap gap-3">
        {costs.map(({ label, amountMinor }) => (
          <Card
            key={label}
            accessible
            hasPadding={false}
            className="min-w-[47%] grow gap-0.5 px-4 py-3"
          >
            <AppText variant="label">{label}</AppText>
            <Amount amountMinor={amountMinor} currency={currency} size="secondary" />
          </Card>
        ))}
      </View>
      {shareCount > 1 && (
        <AppText variant="caption" tone="muted" className="px-1">
          {t('cost.share', { count: shareCount })}
        </AppText>
      )}
    </View>
  );
}
