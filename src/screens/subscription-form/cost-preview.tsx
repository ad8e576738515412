import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { readShareCount } from '@/domain/form/form-schema';
import { readCycle, type FormValues } from '@/domain/form/form-values';
import { parsePrice } from '@/domain/price-parser';
import { calculateRecurringCost } from '@/domain/recurring-cost';
import { useFormatters } from '@/shared/i18n/use-formatters';
import { AppText } from '@/shared/ui/app-text';

/** Keeps the yearly amount with its currency when the line wraps. */
const NO_BREAK_SPACE = '\u00a0';

export function CostPreview(): ReactElement {
  const { t } = useTranslation('form');
  const { formatMoney, groupingSeparator } = useFormatters();
  const { price, currency, cycle, shareCount } = useWatch({
    compute: (values: FormValues) => ({
      price: parsePrice(values.priceText, values.currency, groupingSeparator),
      currency: values.currency,
      cycle: readCycle(values),
      shareCount: Math.max(1, readShareCount(values.shareCountText)),
    }),
  });

  function getPreviewText(): string {
    if (!price.success || cycle === null) return t('price.hint');
    if (cycle.kind === 'oneTime') return t('price.oneTime');
    const cost = calculateRecurringCost([{ priceMinor: price.priceMinor, cycle, shareCount }]);
    return t(shareCount > 1 ? 'price.sharedCost' : 'price.cost', {
      monthly: formatMoney(cost.monthlyMinor, currency),
      yearly: formatMoney(cost.yearlyMinor, currency).replace(' ', NO_BREAK_SPACE),
    });
  }

  return (
    <AppText variant="caption" tone="muted">
      {getPreviewText()}
    </AppText>
  );
}
