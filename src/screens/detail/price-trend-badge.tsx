import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { IsoDate } from '@/domain/iso-date';
import type { PriceTrend } from '@/domain/price-timeline';
import { useFormatters } from '@/shared/i18n/use-formatters';
import { Badge } from '@/shared/ui/badge';

interface PriceTrendBadgeProps {
  trend: PriceTrend;
  today: IsoDate;
}

export function PriceTrendBadge({ trend, today }: PriceTrendBadgeProps): ReactElement {
  const { t } = useTranslation('detail');
  const { formatPercent, formatShortDate } = useFormatters();
  const isRise = trend.changeRatio > 0;
  const year = trend.since.slice(0, 4);
  const label = t(isRise ? 'history.rise' : 'history.fall', {
    percent: formatPercent(Math.abs(trend.changeRatio)),
    date: today.startsWith(year) ? formatShortDate(trend.since, today) : year,
  });

  return <Badge label={label} tone={isRise ? 'danger' : 'success'} />;
}
