import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { RecordCost } from '@/domain/spending/cost-breakdown';
import { SectionHeader } from '@/shared/ui/section-header';

import { TopCostRow } from './top-cost-row';

interface TopCostsSectionProps {
  costs: readonly RecordCost[];
}

export function TopCostsSection({ costs }: TopCostsSectionProps): ReactElement {
  const { t } = useTranslation('spending');

  return (
    <View>
      <SectionHeader title={t('topCosts.title')} />
      <View className="gap-2">
        {costs.map((cost) => (
          <TopCostRow key={cost.subscription.id} cost={cost} />
        ))}
      </View>
    </View>
  );
}
