import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { RecordCost } from '@/domain/spending/cost-breakdown';
import { useFormatters } from '@/shared/i18n/use-formatters';
import { useLabels } from '@/shared/i18n/use-labels';
import { SectionHeader } from '@/shared/ui/section-header';
import { RecordLinkRow } from '@/widgets/record-list/record-link-row';

interface TopCostsSectionProps {
  costs: readonly RecordCost[];
}

export function TopCostsSection({ costs }: TopCostsSectionProps): ReactElement {
  const { t } = useTranslation('spending');
  const { formatMoney } = useFormatters();
  const { getCycleLabel } = useLabels();

  function renderRow({ subscription, monthlyMinor }: RecordCost): ReactElement {
    const { id, priceMinor, currency, shareCount } = subscription;
    const cycle = getCycleLabel(subscription.cycle);
    const billedPrice = t('billedPrice', { amount: formatMoney(priceMinor, currency), cycle });

    return (
      <RecordLinkRow
        key={id}
        subscription={subscription}
        subtitle={priceMinor === monthlyMinor ? cycle : billedPrice}
        price={{ priceMinor: monthlyMinor, currency }}
        caption={t(shareCount > 1 ? 'topCosts.sharePerMonth' : 'topCosts.perMonth')}
      />
    );
  }

  return (
    <View>
      <SectionHeader title={t('topCosts.title')} />
      <View className="gap-2">{costs.map(renderRow)}</View>
    </View>
  );
}
