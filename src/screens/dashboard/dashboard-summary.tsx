import type { ReactElement } from 'react';
import { View } from 'react-native';

import { calculateCurrencyTotals } from '@/domain/currency-totals';
import { BackupSuggestion } from '@/features/backup/backup-suggestion';
import { useData } from '@/stores/app-context';
import { ReminderBanner } from '@/widgets/reminder-banner';
import { TotalsCard } from '@/widgets/totals-card/totals-card';

/** Everything above the sections. */
export function DashboardSummary(): ReactElement {
  const subscriptions = useData((state) => state.subscriptions);
  const defaultCurrency = useData((state) => state.settings.defaultCurrency);

  return (
    <View className="gap-3 px-gutter pb-2">
      <ReminderBanner />
      <TotalsCard totals={calculateCurrencyTotals(subscriptions, defaultCurrency)} />
      <BackupSuggestion />
    </View>
  );
}
