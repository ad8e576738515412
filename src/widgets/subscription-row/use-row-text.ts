import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import type { IsoDate } from '@/domain/iso-date';
import { getCountdown, getKeyDate } from '@/domain/key-date';
import type { Subscription } from '@/domain/subscription';
import { getZonedDate } from '@/domain/time-zone';
import { useFormatters } from '@/shared/i18n/use-formatters';
import { useLabels } from '@/shared/i18n/use-labels';
import type { Tone } from '@/shared/theme/tokens';
import { useData } from '@/stores/app-context';
import { getCountdownTone } from '@/widgets/countdown-tone';

interface RowText {
  subtitle: string;
  subtitleTone: Tone;
  caption: string;
  notice?: string;
  /** The whole row as one sentence that starts with the name. */
  label: string;
}

/** On a narrower screen the date would push every row's caption onto a third line. */
const MIN_WIDTH_FOR_DATE = 360;

export function useRowText(subscription: Subscription, deadline: IsoDate | null): RowText {
  const { t } = useTranslation(['list', 'actions']);
  const { formatMoney, formatShortDate } = useFormatters();
  const { getCountdownText, getCycleLabel } = useLabels();
  const { width } = useWindowDimensions();
  const today = useData((state) => state.today);
  const timeZone = useData((state) => state.timeZone);
  const { name, priceMinor, currency, canceledAt } = subscription;
  const price = formatMoney(priceMinor, currency);
  const cycle = getCycleLabel(subscription.cycle);

  if (canceledAt !== null) {
    const canceledDate = getZonedDate(new Date(canceledAt), timeZone);
    const subtitle = t('row.canceledOn', { date: formatShortDate(canceledDate, today) });
    const label = [name, subtitle, price, cycle].join(', ');
    return { subtitle, subtitleTone: 'muted', caption: cycle, label };
  }

  const countdown = getCountdown(subscription, today);
  const subtitle = getCountdownText(countdown);
  const date = formatShortDate(getKeyDate(subscription), today);
  const notice =
    deadline === null
      ? undefined
      : t('actions:cancel.deadline', { date: formatShortDate(deadline, today) });
  return {
    subtitle,
    subtitleTone: getCountdownTone(countdown),
    caption: width < MIN_WIDTH_FOR_DATE ? cycle : t('row.caption', { cycle, date }),
    notice,
    label: [name, subtitle, price, cycle, date, notice].filter(Boolean).join(', '),
  };
}
