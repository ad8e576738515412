import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { BillingEvent, BillingEventKind } from '@/domain/calendar/billing-events';
import { useFormatters } from '@/shared/i18n/use-formatters';
import { useLabels } from '@/shared/i18n/use-labels';
import type { Tone } from '@/shared/theme/tokens';
import { useData } from '@/stores/app-context';
import { RecordLinkRow } from '@/widgets/record-link-row';

interface BillingEventRowProps {
  event: BillingEvent;
}

const UPCOMING_TONES: Record<BillingEventKind, Tone> = {
  renewal: 'muted',
  trialEnd: 'trial',
  deadline: 'warning',
  expiry: 'muted',
};

const PAST_TONES: Record<BillingEventKind, Tone> = {
  renewal: 'danger',
  trialEnd: 'danger',
  deadline: 'muted',
  expiry: 'danger',
};

/** Only a charge shows its amount, so that the rows of a month add up to its total. */
export function BillingEventRow({ event }: BillingEventRowProps): ReactElement {
  const { kind, date, subscription, price, isCharge } = event;
  const { t } = useTranslation('calendar');
  const { formatShortDate } = useFormatters();
  const { getCycleLabel } = useLabels();
  const today = useData((state) => state.today);
  const isPast = date < today;

  return (
    <RecordLinkRow
      subscription={subscription}
      subtitle={t(`${isPast ? 'pastEvent' : 'upcomingEvent'}.${kind}`, {
        date: formatShortDate(date, today),
      })}
      subtitleTone={isPast ? PAST_TONES[kind] : UPCOMING_TONES[kind]}
      price={isCharge ? price : undefined}
      caption={getCycleLabel(price.cycle)}
    />
  );
}
