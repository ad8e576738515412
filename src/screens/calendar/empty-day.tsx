import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { findNextBillingEvent } from '@/domain/calendar/billing-events';
import type { IsoDate } from '@/domain/iso-date';
import { useFormatters } from '@/shared/i18n/use-formatters';
import { ListGroup } from '@/shared/ui/list-group';
import { ListRow } from '@/shared/ui/list-row';
import { useData } from '@/stores/app-context';

interface EmptyDayProps {
  date: IsoDate;
  onSelectDate: (date: IsoDate) => void;
}

/** A row rather than a full empty state, so that it fits on screen below the grid. */
export function EmptyDay({ date, onSelectDate }: EmptyDayProps): ReactElement {
  const { t } = useTranslation('calendar');
  const { formatShortDate } = useFormatters();
  const navigation = useNavigation();
  const subscriptions = useData((state) => state.subscriptions);
  const today = useData((state) => state.today);
  const nextEvent = findNextBillingEvent(subscriptions, date, today);

  return (
    <ListGroup>
      {nextEvent ? (
        <ListRow
          icon="calendar-clear"
          label={t('emptyDay.title')}
          description={t('emptyDay.nextEvent', {
            name: nextEvent.subscription.name,
            date: formatShortDate(nextEvent.date, today),
          })}
          onPress={() => onSelectDate(nextEvent.date)}
        />
      ) : (
        <ListRow
          icon="add"
          label={t('emptyDay.noLaterEvent')}
          description={t('emptyDay.add')}
          onPress={() => navigation.navigate('SubscriptionForm')}
        />
      )}
    </ListGroup>
  );
}
