import type { ReactElement } from 'react';
import { View } from 'react-native';
// The package's index would add its agenda, timeline and list views to the bundle.
import Calendar from 'react-native-calendars/src/calendar';

import { getMonthIndex } from '@/domain/iso-date';
import { useFormatters } from '@/shared/i18n/use-formatters';

import { DayOptionsContext, MonthGridDay, type DayOptions } from './month-grid-day';
import { MonthGridHeader, type MonthGridHeaderProps } from './month-grid-header';

interface MonthGridProps extends MonthGridHeaderProps, DayOptions {}

const CALENDAR_THEME = { calendarBackground: 'transparent', weekVerticalMargin: 0 };
const CALENDAR_STYLE = { paddingLeft: 0, paddingRight: 0 };

function EmptyHeader(): null {
  return null;
}

export function MonthGrid({
  month,
  onMonthChange,
  hasYearSteps,
  ...dayOptions
}: MonthGridProps): ReactElement {
  const { firstWeekday } = useFormatters();

  return (
    <View>
      <MonthGridHeader
        month={month}
        onMonthChange={onMonthChange}
        minDate={dayOptions.minDate}
        hasYearSteps={hasYearSteps}
      />
      <DayOptionsContext value={dayOptions}>
        <Calendar
          // A calendar that changes its month announces it in English, so each month gets its own.
          key={getMonthIndex(month)}
          current={month}
          firstDay={firstWeekday}
          hideExtraDays
          customHeader={EmptyHeader}
          dayComponent={MonthGridDay}
          theme={CALENDAR_THEME}
          style={CALENDAR_STYLE}
        />
      </DayOptionsContext>
    </View>
  );
}
