import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { RecordCost } from '@/domain/spending/cost-breakdown';
import { useLabels } from '@/shared/i18n/use-labels';
import { useCategory } from '@/stores/app-context';
import { RecordLinkRow } from '@/widgets/record-link-row';
import { useBilledPriceText } from '@/widgets/use-billed-price-text';

interface TopCostRowProps {
  cost: RecordCost;
}

/** Names the billed price when it differs from the monthly cost, and the category otherwise. */
export function TopCostRow({
  cost: { subscription, monthlyMinor },
}: TopCostRowProps): ReactElement {
  const { categoryId, priceMinor, currency, shareCount } = subscription;
  const { t } = useTranslation('spending');
  const { getCategoryName } = useLabels();
  const category = useCategory(categoryId);
  const billedPrice = useBilledPriceText(subscription);

  return (
    <RecordLinkRow
      subscription={subscription}
      subtitle={priceMinor === monthlyMinor ? getCategoryName(category) : billedPrice}
      price={{ priceMinor: monthlyMinor, currency }}
      caption={t(shareCount > 1 ? 'topCosts.sharePerMonth' : 'topCosts.perMonth')}
    />
  );
}
