import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import type { CurrencyTotal } from '@/domain/currency-totals';
import { calculateBudgetProgress } from '@/domain/spending/budget';
import { useFormatters } from '@/shared/i18n/use-formatters';
import { AppText } from '@/shared/ui/app-text';
import { Badge } from '@/shared/ui/badge';
import { Card } from '@/shared/ui/card';
import { Icon } from '@/shared/ui/icon';
import { ListGroup } from '@/shared/ui/list-group';
import { ListRow } from '@/shared/ui/list-row';
import { ProgressBar } from '@/shared/ui/progress-bar';
import { useData } from '@/stores/app-context';

interface BudgetCardProps {
  total: CurrencyTotal;
}

export function BudgetCard({ total: { currency, monthlyMinor } }: BudgetCardProps): ReactElement {
  const { t } = useTranslation('spending');
  const { formatMoney } = useFormatters();
  const navigation = useNavigation();
  const budgetMinor = useData((state) => state.settings.monthlyBudgets[currency]);
  const openBudget = (): void => navigation.navigate('Budget', { currency });

  if (!budgetMinor) {
    return (
      <ListGroup>
        <ListRow icon="speedometer" label={t('budget.set')} onPress={openBudget} />
      </ListGroup>
    );
  }

  const progress = calculateBudgetProgress(monthlyMinor, budgetMinor);
  const { usedRatio, isExceeded, differenceMinor } = progress;
  const usedText = t('budget.used', {
    amount: formatMoney(monthlyMinor, currency),
    budget: formatMoney(budgetMinor, currency),
  });
  const differenceText = t(isExceeded ? 'budget.exceeded' : 'budget.left', {
    amount: formatMoney(differenceMinor, currency),
  });

  return (
    <Pressable
      role="button"
      aria-label={[t('budget.title'), usedText, differenceText].join(', ')}
      accessibilityHint={t('budget.editHint')}
      onPress={openBudget}
      className="active:opacity-70"
    >
      <Card aria-hidden className="gap-2.5">
        <View className="flex-row flex-wrap items-center justify-between gap-x-3 gap-y-1">
          <AppText weight="semibold" className="shrink">
            {t('budget.title')}
          </AppText>
          <Badge
            label={differenceText}
            tone={isExceeded ? 'danger' : 'success'}
            className="shrink"
          />
        </View>
        <ProgressBar
          fraction={usedRatio}
          label={usedText}
          tone={isExceeded ? 'danger' : 'accent'}
        />
        <View className="flex-row items-center gap-3">
          <AppText variant="caption" tone="muted" className="flex-1">
            {usedText}
          </AppText>
          <Icon name="chevron-forward" size={16} tone="muted" />
        </View>
      </Card>
    </Pressable>
  );
}
