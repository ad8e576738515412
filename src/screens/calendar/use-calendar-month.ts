import { useState } from 'react';

import { listBillingEvents, type BillingEvent } from '@/domain/calendar/billing-events';
import { groupBy } from '@/domain/group-by';
import { getMonthRange, type IsoDate } from '@/domain/iso-date';
import { useData } from '@/stores/app-context';

interface CalendarMonth {
  monthStart: IsoDate;
  events: readonly BillingEvent[];
  eventsByDate: ReadonlyMap<IsoDate, readonly BillingEvent[]>;
  selectedDate: IsoDate;
  /** Also shows the month of `date`. */
  selectDate: (date: IsoDate) => void;
  /** Selects today in the current month, and the first day with an event in any other. */
  showMonth: (month: IsoDate) => void;
}

export function useCalendarMonth(today: IsoDate): CalendarMonth {
  const subscriptions = useData((state) => state.subscriptions);
  const currentMonthStart = getMonthRange(today).start;
  const [monthStart, setMonthStart] = useState(currentMonthStart);
  const [pickedDate, setPickedDate] = useState<IsoDate | null>(null);

  function showMonth(month: IsoDate): void {
    setMonthStart(getMonthRange(month).start);
    setPickedDate(null);
  }

  function selectDate(date: IsoDate): void {
    setMonthStart(getMonthRange(date).start);
    setPickedDate(date);
  }

  const events = listBillingEvents(subscriptions, getMonthRange(monthStart), today);
  const eventsByDate = groupBy(events, ({ date }) => date);
  const [firstEventDate = monthStart] = [...eventsByDate.keys()].sort();
  const selectedDate = pickedDate ?? (monthStart === currentMonthStart ? today : firstEventDate);

  return { monthStart, events, eventsByDate, selectedDate, selectDate, showMonth };
}
