import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { isRecurringCycle } from '@/domain/billing-cycle';
import type { DashboardEntry } from '@/domain/dashboard/dashboard-sections';
import { useFormatters } from '@/shared/i18n/use-formatters';
import { AppText } from '@/shared/ui/app-text';
import { Card } from '@/shared/ui/card';
import { IconTile } from '@/shared/ui/icon-tile';
import { useData } from '@/stores/app-context';

interface NothingDueCardProps {
  /** Null when every record is canceled. */
  nextEntry: DashboardEntry | null;
  isBelowSections: boolean;
}

export function NothingDueCard({ nextEntry, isBelowSections }: NothingDueCardProps): ReactElement {
  const { t } = useTranslation('dashboard');
  const { formatLongDate } = useFormatters();
  const today = useData((state) => state.today);

  function describeNextEntry({ subscription: { name, cycle }, keyDate }: DashboardEntry): string {
    const values = { name, date: formatLongDate(keyDate, today) };
    return t(isRecurringCycle(cycle) ? 'nothingDue.nextRenewal' : 'nothingDue.nextExpiry', values);
  }

  return (
    <View className="px-gutter pt-1">
      <Card hasPadding={false} className="items-center gap-4 px-5 py-7">
        <IconTile icon="checkmark-circle" tone="success" size={56} />
        <View className="gap-1">
          <AppText role="heading" variant="section" className="text-center">
            {t(isBelowSections ? 'nothingDue.titleBelowSections' : 'nothingDue.title')}
          </AppText>
          <AppText tone="muted" className="text-center">
            {nextEntry ? describeNextEntry(nextEntry) : t('nothingDue.allCanceled')}
          </AppText>
        </View>
      </Card>
    </View>
  );
}
