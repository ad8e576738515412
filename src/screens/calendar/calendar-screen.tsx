import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getBillingEventId, sortBillingEvents } from '@/domain/calendar/billing-events';
import { useCloseScreen } from '@/features/use-close-screen';
import { useFormatters } from '@/shared/i18n/use-formatters';
import { IconButton } from '@/shared/ui/icon-button';
import { Screen } from '@/shared/ui/screen';
import { SectionHeader } from '@/shared/ui/section-header';
import { StackHeader } from '@/shared/ui/stack-header';
import { useData } from '@/stores/app-context';
import { BillingEventRow } from '@/widgets/billing-event-row/billing-event-row';
import { ScreenList } from '@/widgets/screen-list';

import { EmptyDay } from './empty-day';
import { EventGrid } from './event-grid';
import { EventLegend } from './event-legend';
import { MonthTotalsCard } from './month-totals-card';
import { useCalendarMonth } from './use-calendar-month';

export function CalendarScreen(): ReactElement {
  const { t } = useTranslation('calendar');
  const { compareNames, formatLongDate } = useFormatters();
  const closeScreen = useCloseScreen();
  const today = useData((state) => state.today);
  const { monthStart, events, eventsByDate, selectedDate, selectDate, showMonth } =
    useCalendarMonth(today);
  const dayEvents = sortBillingEvents(eventsByDate.get(selectedDate) ?? [], compareNames);

  return (
    <Screen>
      <StackHeader
        title={t('title')}
        onBack={closeScreen}
        right={
          <IconButton
            icon="today-outline"
            label={t('goToToday')}
            isDisabled={selectedDate === today}
            onPress={() => showMonth(today)}
          />
        }
      />
      <ScreenList
        items={dayEvents}
        getKey={getBillingEventId}
        renderRow={(event) => <BillingEventRow event={event} />}
        header={
          <View className="gap-2">
            <EventGrid
              eventsByDate={eventsByDate}
              selectedDate={selectedDate}
              today={today}
              onSelectDate={selectDate}
              onMonthChange={showMonth}
            />
            <EventLegend />
            <View className="pt-2">
              <MonthTotalsCard monthStart={monthStart} events={events} />
            </View>
            <SectionHeader
              title={formatLongDate(selectedDate, today)}
              count={dayEvents.length > 0 ? dayEvents.length : undefined}
            />
          </View>
        }
        emptyState={<EmptyDay date={selectedDate} onSelectDate={selectDate} />}
      />
    </Screen>
  );
}
