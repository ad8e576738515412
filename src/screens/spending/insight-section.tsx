import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Insight } from '@/domain/spending/insights';
import { useFormatters } from '@/shared/i18n/use-formatters';
import { SectionHeader } from '@/shared/ui/section-header';
import { InsightRow } from '@/widgets/insight/insight-row';
import { InsightSummary } from '@/widgets/insight/insight-summary';

interface InsightSectionProps {
  insight: Insight;
}

const PREVIEW_ROW_COUNT = 3;

export function InsightSection({ insight }: InsightSectionProps): ReactElement | null {
  const { kind, currency, items } = insight;
  const { t } = useTranslation('spending');
  const { formatInteger } = useFormatters();
  const navigation = useNavigation();
  if (items.length === 0) return null;

  const seeAllAction = {
    label: t('insights.seeAll', { total: formatInteger(items.length) }),
    onPress: () => navigation.navigate('Insight', { kind, currency }),
  };

  return (
    <View>
      <SectionHeader
        title={t(`insights.${kind}.title`)}
        action={items.length > PREVIEW_ROW_COUNT ? seeAllAction : undefined}
      />
      <View className="gap-2">
        <InsightSummary insight={insight} />
        {items.slice(0, PREVIEW_ROW_COUNT).map((item) => (
          <InsightRow key={item.subscription.id} kind={kind} item={item} />
        ))}
      </View>
    </View>
  );
}
