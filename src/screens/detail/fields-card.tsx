import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { isRecurringCycle } from '@/domain/billing-cycle';
import { getUpcomingDeadline } from '@/domain/billing-projection';
import { getNextBillingDate } from '@/domain/key-date';
import type { Subscription } from '@/domain/subscription';
import { getZonedDate } from '@/domain/time-zone';
import { useFormatters } from '@/shared/i18n/use-formatters';
import { useLabels } from '@/shared/i18n/use-labels';
import { AppText } from '@/shared/ui/app-text';
import { useData } from '@/stores/app-context';

import { TitledCard } from './titled-card';

interface FieldsCardProps {
  subscription: Subscription;
}

/** The fields that no other card shows. Empty ones are left out. */
export function FieldsCard({ subscription }: FieldsCardProps): ReactElement {
  const { t } = useTranslation('detail');
  const { formatDate } = useFormatters();
  const { getNoticePeriodLabel } = useLabels();
  const today = useData((state) => state.today);
  const timeZone = useData((state) => state.timeZone);
  const { status, cycle, trialEnd, noticePeriod, shareCount } = subscription;
  const billingDate = formatDate(getNextBillingDate(subscription));
  const deadline = getUpcomingDeadline(subscription, today) ?? subscription.cancelDeadline;
  const lastDateKey = isRecurringCycle(cycle) ? 'fields.lastRenewalDate' : 'fields.lastExpiryDate';

  const fields = [
    { label: t('fields.trialEnd'), value: trialEnd && formatDate(trialEnd) },
    { label: t('fields.firstCharge'), value: status === 'trial' && billingDate },
    { label: t(lastDateKey), value: status === 'canceled' && billingDate },
    { label: t('fields.cancelBy'), value: deadline && formatDate(deadline) },
    { label: t('fields.noticePeriod'), value: noticePeriod && getNoticePeriodLabel(noticePeriod) },
    { label: t('fields.cancelMethod'), value: subscription.cancelMethod },
    { label: t('fields.cancelInfo'), value: subscription.cancelInfo },
    { label: t('fields.paymentMethod'), value: subscription.paymentMethod },
    {
      label: t('fields.sharing'),
      value: shareCount > 1 && t('fields.people', { count: shareCount }),
    },
    { label: t('fields.notes'), value: subscription.notes },
    {
      label: t('fields.added'),
      value: formatDate(getZonedDate(new Date(subscription.createdAt), timeZone)),
    },
  ].filter(({ value }) => value);

  return (
    <TitledCard title={t('fields.title')}>
      {fields.map(({ label, value }) => (
        <View
          key={label}
          className="flex-row flex-wrap items-center justify-between gap-x-4 gap-y-0.5 border-t border-border py-3"
        >
          <AppText variant="caption" tone="muted">
            {label}
          </AppText>
          <AppText selectable className="max-w-full">
            {value}
          </AppText>
        </View>
      ))}
    </TitledCard>
  );
}
