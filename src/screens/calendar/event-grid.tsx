import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { BillingEvent } from '@/domain/calendar/billing-events';
import type { IsoDate } from '@/domain/iso-date';
import { useTheme } from '@/shared/theme/use-theme';
import { MonthGrid } from '@/shared/ui/month-grid';
import type { DayMarker } from '@/shared/ui/month-grid-day';

import { EVENT_MARKERS } from './event-markers';

interface EventGridProps {
  eventsByDate: ReadonlyMap<IsoDate, readonly BillingEvent[]>;
  selectedDate: IsoDate;
  today: IsoDate;
  onSelectDate: (date: IsoDate) => void;
  onMonthChange: (month: IsoDate) => void;
}

export function EventGrid({ eventsByDate, ...gridProps }: EventGridProps): ReactElement {
  const { t } = useTranslation('calendar');
  const { colors } = useTheme();

  function createMarker(events: readonly BillingEvent[]): DayMarker {
    const dayMarkers = EVENT_MARKERS.filter(({ kind }) =>
      events.some((event) => event.kind === kind),
    );
    return {
      dotColors: dayMarkers.map(({ tone }) => colors[tone]),
      label: t('eventCount', { count: events.length }),
    };
  }

  const markers = Object.fromEntries(
    Array.from(eventsByDate, ([date, events]) => [date, createMarker(events)]),
  );

  return (
    // Extends into the gutter, so that a day is 44 points wide on a 320-point screen.
    <View className="-mx-3.5">
      <MonthGrid {...gridProps} month={gridProps.selectedDate} markers={markers} />
    </View>
  );
}
