import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Insight } from '@/domain/spending/insights';
import { Amount } from '@/shared/ui/amount';
import { AppText } from '@/shared/ui/app-text';
import { Card } from '@/shared/ui/card';
import { IconTile } from '@/shared/ui/icon-tile';

interface InsightSummaryProps {
  insight: Insight;
}

export const INSIGHT_STYLES = {
  priceRises: { icon: 'trending-up', tone: 'danger' },
  savings: { icon: 'wallet', tone: 'success' },
} as const;

export function InsightSummary({ insight }: InsightSummaryProps): ReactElement {
  const { kind, currency, yearlyMinor } = insight;
  const { t } = useTranslation('spending');
  const { icon, tone } = INSIGHT_STYLES[kind];

  return (
    <Card accessible hasPadding={false} className="flex-row items-center gap-3 px-3.5 py-4">
      <IconTile icon={icon} tone={tone} />
      <View className="flex-1">
        <Amount amountMinor={yearlyMinor} currency={currency} size="secondary" tone={tone} />
        <AppText variant="caption" tone="muted">
          {t(`insights.${kind}.summary`)}
        </AppText>
      </View>
    </Card>
  );
}
