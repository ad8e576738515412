import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { addDays } from '@/domain/iso-date';
import { LIMITS } from '@/domain/subscription-schema';
import { useFormatters } from '@/shared/i18n/use-formatters';
import { useLabels } from '@/shared/i18n/use-labels';
import { ListGroup } from '@/shared/ui/list-group';
import { ListRow } from '@/shared/ui/list-row';
import { useData } from '@/stores/app-context';

interface ExampleScheduleProps {
  offsets: readonly number[];
}

export function ExampleSchedule({ offsets }: ExampleScheduleProps): ReactElement {
  const { t } = useTranslation('settings');
  const { formatShortDate, formatWeekdayDate, formatTime } = useFormatters();
  const { getOffsetsLabel } = useLabels();
  const today = useData((state) => state.today);
  const defaultTime = useData((state) => state.settings.defaultTime);
  // Far enough ahead that no offset falls in the past.
  const renewalDate = addDays(today, LIMITS.reminderOffset + 1);

  return (
    <ListGroup title={t('defaultOffsets.example', { date: formatShortDate(renewalDate, today) })}>
      {offsets.length === 0 && <ListRow icon="notifications-off" label={getOffsetsLabel([])} />}
      {offsets.map((offset) => (
        <ListRow
          key={offset}
          icon="notifications"
          label={getOffsetsLabel([offset])}
          description={t('defaultOffsets.exampleTime', {
            date: formatWeekdayDate(addDays(renewalDate, -offset), today),
            time: formatTime(defaultTime),
          })}
        />
      ))}
    </ListGroup>
  );
}
