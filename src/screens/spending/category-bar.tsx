import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { CurrencyCode } from '@/domain/currency';
import type { CategoryCost } from '@/domain/spending/cost-breakdown';
import { useFormatters } from '@/shared/i18n/use-formatters';
import { useLabels } from '@/shared/i18n/use-labels';
import { useTheme } from '@/shared/theme/use-theme';
import { Amount } from '@/shared/ui/amount';
import { AppText } from '@/shared/ui/app-text';
import { useCategory } from '@/stores/app-context';

import { GrowingBar } from './growing-bar';

interface CategoryBarProps {
  cost: CategoryCost;
  currency: CurrencyCode;
}

const BAR_HEIGHT = 8;

export function CategoryBar({ cost, currency }: CategoryBarProps): ReactElement {
  const { categoryId, monthlyMinor, percent, relativeCost } = cost;
  const { t } = useTranslation('spending');
  const { formatMoney, formatPercent } = useFormatters();
  const { colors } = useTheme();
  const category = useCategory(categoryId);
  const categoryName = useLabels().getCategoryName(category);
  const percentText =
    percent === 0
      ? t('categories.belowPercent', { percent: formatPercent(0.01) })
      : formatPercent(percent / 100);

  return (
    <View
      accessible
      role="img"
      aria-label={t('categories.rowLabel', {
        category: categoryName,
        amount: formatMoney(monthlyMinor, currency),
        percent: percentText,
      })}
      className="gap-1"
    >
      <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
        <AppText className="shrink">
          {categoryName} <AppText tone="muted">{percentText}</AppText>
        </AppText>
        <View className="ml-auto max-w-full">
          <Amount amountMinor={monthlyMinor} currency={currency} />
        </View>
      </View>
      <View className="rounded-full bg-raised">
        <GrowingBar
          direction="right"
          width={`${Math.round(relativeCost * 100)}%`}
          height={BAR_HEIGHT}
          radius={BAR_HEIGHT / 2}
          color={category?.color ?? colors.muted}
        />
      </View>
    </View>
  );
}
