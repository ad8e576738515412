import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import type { CurrencyCode } from '@/domain/currency';
import { calculateSpendingOverview } from '@/domain/spending/spending-overview';
import { Screen } from '@/shared/ui/screen';
import { TabHeader } from '@/shared/ui/tab-header';
import { TAB_CONTENT_BOTTOM_PADDING } from '@/shared/ui/use-bottom-padding';
import { useData } from '@/stores/app-context';
import { TotalsCard } from '@/widgets/totals-card/totals-card';

import { CurrencyChips } from './currency-chips';
import { CurrencySpending } from './currency-spending';
import { SpendingEmptyState } from './spending-empty-state';
import { SpendingNotice } from './spending-notice';
import { useFocusedSubscriptions } from './use-focused-subscriptions';

export function SpendingScreen(): ReactElement {
  const { t } = useTranslation('spending');
  const subscriptions = useFocusedSubscriptions();
  const defaultCurrency = useData((state) => state.settings.defaultCurrency);
  const today = useData((state) => state.today);
  const [pickedCurrency, setPickedCurrency] = useState<CurrencyCode | null>(null);
  // React Compiler would recompute the forecast whenever `pickedCurrency` changes.
  const overview = useMemo(
    () => calculateSpendingOverview(subscriptions, defaultCurrency, today),
    [subscriptions, defaultCurrency, today],
  );
  const { totals, currencies, hasCosts } = overview;
  const currency = currencies.find((code) => code === pickedCurrency) ?? currencies[0];

  return (
    <Screen>
      <TabHeader title={t('title')} />
      <ScrollView
        contentContainerStyle={{ flexGrow: 1, paddingBottom: TAB_CONTENT_BOTTOM_PADDING }}
      >
        <View className="grow gap-3 px-gutter">
          {hasCosts ? <TotalsCard totals={totals} /> : <SpendingEmptyState />}
          {currency !== undefined && (
            <>
              {currencies.length > 1 && (
                <CurrencyChips
                  currencies={currencies}
                  selectedCurrency={currency}
                  onSelect={setPickedCurrency}
                />
              )}
              <CurrencySpending
                key={currency}
                currency={currency}
                overview={overview}
                subscriptions={subscriptions}
                today={today}
              />
              <SpendingNotice />
            </>
          )}
        </View>
      </ScrollView>
    </Screen>
  );
}
