import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  getBillingEventId,
  listBillingEvents,
  sortBillingEvents,
} from '@/domain/calendar/billing-events';
import { filterCharges } from '@/domain/calendar/charge-totals';
import { getMonthRange } from '@/domain/iso-date';
import { useCloseScreen } from '@/features/use-close-screen';
import type { ScreenProps } from '@/screens/screen-props';
import { useFormatters } from '@/shared/i18n/use-formatters';
import { EmptyState } from '@/shared/ui/empty-state';
import { Screen } from '@/shared/ui/screen';
import { StackHeader } from '@/shared/ui/stack-header';
import { useData } from '@/stores/app-context';
import { BillingEventRow } from '@/widgets/billing-event-row/billing-event-row';
import { ScreenList } from '@/widgets/screen-list';

import { MonthSummary } from './month-summary';

export function MonthChargesScreen({ route }: ScreenProps<'MonthCharges'>): ReactElement {
  const { currency } = route.params;
  const { t } = useTranslation('spending');
  const { compareNames } = useFormatters();
  const closeScreen = useCloseScreen();
  const subscriptions = useData((state) => state.subscriptions);
  const today = useData((state) => state.today);
  const [monthStart, setMonthStart] = useState(route.params.monthStart);
  const events = listBillingEvents(subscriptions, getMonthRange(monthStart), today);
  const charges = sortBillingEvents(filterCharges(events, currency), compareNames);

  return (
    <Screen>
      <StackHeader title={t('monthCharges.title', { currency })} onBack={closeScreen} />
      <ScreenList
        items={charges}
        getKey={getBillingEventId}
        renderRow={(event) => <BillingEventRow event={event} />}
        header={
          <MonthSummary
            monthStart={monthStart}
            onMonthChange={setMonthStart}
            charges={charges}
            currency={currency}
            today={today}
          />
        }
        emptyState={
          <EmptyState
            icon="calendar-clear"
            title={t('monthCharges.emptyTitle')}
            message={t('monthCharges.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}
