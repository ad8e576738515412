import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { CurrencyCode } from '@/domain/currency';
import type { CategoryCost } from '@/domain/spending/cost-breakdown';
import { AppText } from '@/shared/ui/app-text';
import { Button } from '@/shared/ui/button';
import { Card } from '@/shared/ui/card';

import { CategoryBar } from './category-bar';

interface CategoryCardProps {
  costs: readonly CategoryCost[];
  currency: CurrencyCode;
}

/** The number of categories has no limit, so the bars mount a page at a time. */
const PAGE_SIZE = 10;

export function CategoryCard({ costs, currency }: CategoryCardProps): ReactElement {
  const { t } = useTranslation('spending');
  const [visibleBarCount, setVisibleBarCount] = useState(PAGE_SIZE);

  return (
    <Card className="gap-3">
      <AppText role="heading" weight="semibold">
        {t('categories.title')}
      </AppText>
      {costs.slice(0, visibleBarCount).map((cost) => (
        <CategoryBar key={cost.categoryId ?? ''} cost={cost} currency={currency} />
      ))}
      {costs.length > visibleBarCount && (
        <Button
          variant="text"
          size="compact"
          label={t('categories.showMore')}
          onPress={() => setVisibleBarCount(visibleBarCount + PAGE_SIZE)}
          className="-mb-2"
        />
      )}
    </Card>
  );
}
