import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Insight } from '@/domain/spending/insights';
import { Amount } from '@/shared/ui/amount';
import { AppText } from '@/shared/ui/app-text';
import { joinClassNames } from '@/shared/ui/class-names';
import { IconTile } from '@/shared/ui/icon-tile';

interface InsightSummaryProps {
  insight: Insight;
}

export const INSIGHT_STYLES = {
  priceRises: { icon: 'trending-up', tone: 'danger', className: 'border-danger/30 bg-danger/10' },
  savings: { icon: 'wallet', tone: 'success', className: 'border-success/30 bg-success/10' },
} as const;

export function InsightSummary({ insight }: InsightSummaryProps): ReactElement {
  const { kind, currency, yearlyMinor } = insight;
  const { t } = useTranslation('spending');
  const { icon, tone, className } = INSIGHT_STYLES[kind];

  return (
    <View
      accessible
      className={joinClassNames('flex-row items-center gap-3 rounded-row border p-3.5', className)}
    >
      <IconTile icon={icon} tone={tone} />
      <View className="flex-1">
        <Amount amountMinor={yearlyMinor} currency={currency} size="secondary" tone={tone} />
        <AppText variant="caption" tone="muted">
          {t(`insights.${kind}.summary`)}
        </AppText>
      </View>
    </View>
  );
}
