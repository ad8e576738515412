import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { isSameCycle } from '@/domain/billing-cycle';
import { calculatePriceTrend, listPriceEntries, type PriceEntry } from '@/domain/price-timeline';
import type { Subscription } from '@/domain/subscription';
import { DeleteCurrentPriceSheet } from '@/features/delete-price/delete-current-price-sheet';
import { useDeletePrice } from '@/features/delete-price/use-delete-price';
import { useFormatters } from '@/shared/i18n/use-formatters';
import { useLabels } from '@/shared/i18n/use-labels';
import { AppText } from '@/shared/ui/app-text';
import { Badge } from '@/shared/ui/badge';
import { Button } from '@/shared/ui/button';
import type { LabeledAction } from '@/shared/ui/labeled-action';
import { useData } from '@/stores/app-context';
import { AmountEntryRow } from '@/widgets/amount-entry-row';

import { PriceChart } from './price-chart';
import { PriceTrendBadge } from './price-trend-badge';
import { TitledCard } from './titled-card';

interface PriceHistoryCardProps {
  subscription: Subscription;
}

const MAX_POINT_COUNT = 12;
const INITIAL_ROW_COUNT = 5;
const ROW_COUNT_INCREMENT = 20;

export function PriceHistoryCard({ subscription }: PriceHistoryCardProps): ReactElement {
  const { t } = useTranslation(['detail', 'actions']);
  const { formatDate, formatMoney } = useFormatters();
  const { getCycleLabel } = useLabels();
  const today = useData((state) => state.today);
  const deletePrice = useDeletePrice(subscription);
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  const [recordToConfirm, setRecordToConfirm] = useState<Subscription | null>(null);
  const entries = listPriceEntries(subscription.priceHistory, today);
  const visibleEntries = entries.slice(-rowCount).reverse();
  const trend = calculatePriceTrend(entries);
  const hasChanges = entries.length > 1;
  const hasSeveralCycles = entries.some(({ cycle }) => !isSameCycle(cycle, subscription.cycle));

  function createRemoveAction(entry: PriceEntry): LabeledAction {
    return {
      label: t('actions:deletePrice.label', {
        price: formatMoney(entry.priceMinor, entry.currency),
        date: formatDate(entry.effectiveFrom),
      }),
      onPress: () =>
        entry.phase === 'current' ? setRecordToConfirm(subscription) : deletePrice(entry.id),
    };
  }

  return (
    <TitledCard
      title={t('history.title')}
      accessory={
        hasChanges ? (
          trend && <PriceTrendBadge trend={trend} today={today} />
        ) : (
          <AppText variant="caption" tone="muted">
            {t('history.unchanged')}
          </AppText>
        )
      }
    >
      {hasChanges && <PriceChart entries={entries.slice(-MAX_POINT_COUNT)} />}
      {visibleEntries.map((entry) => (
        <AmountEntryRow
          key={entry.id}
          date={entry.effectiveFrom}
          amountMinor={entry.priceMinor}
          currency={entry.currency}
          removeAction={hasChanges ? createRemoveAction(entry) : undefined}
        >
          {entry.phase === 'upcoming' && <Badge label={t('history.upcoming')} tone="accent" />}
          {hasSeveralCycles && <Badge label={getCycleLabel(entry.cycle)} />}
        </AmountEntryRow>
      ))}
      {entries.length > rowCount && (
        <Button
          variant="text"
          size="compact"
          label={t('history.showOlder')}
          onPress={() => setRowCount(rowCount + ROW_COUNT_INCREMENT)}
        />
      )}
      {recordToConfirm && (
        <DeleteCurrentPriceSheet
          subscription={recordToConfirm}
          onClose={() => setRecordToConfirm(null)}
        />
      )}
    </TitledCard>
  );
}
