import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getCountdownProgress } from '@/domain/countdown-progress';
import type { IsoInstant } from '@/domain/iso-date';
import { getCountdown, getKeyDate } from '@/domain/key-date';
import type { Subscription } from '@/domain/subscription';
import { getZonedDate } from '@/domain/time-zone';
import { useFormatters } from '@/shared/i18n/use-formatters';
import { useLabels } from '@/shared/i18n/use-labels';
import { Amount } from '@/shared/ui/amount';
import { AppText } from '@/shared/ui/app-text';
import { GradientCard } from '@/shared/ui/gradient-card';
import { ServiceIcon } from '@/shared/ui/service-icon';
import { useIsNarrowLayout } from '@/shared/ui/use-narrow-layout';
import { useScaledWidth } from '@/shared/ui/use-scaled-width';
import { useCategory, useData } from '@/stores/app-context';
import { getCountdownTone } from '@/widgets/countdown-tone';

import { CountdownRing } from './countdown-ring';
import { StatusBadge } from './status-badge';

interface HeroCardProps {
  subscription: Subscription;
}

interface CanceledSummaryProps extends HeroCardProps {
  canceledAt: IsoInstant;
}

const MIN_WIDTH_FOR_PRICE_BESIDE_RING = 350;

export function HeroCard({ subscription }: HeroCardProps): ReactElement {
  const { t } = useTranslation('detail');
  const { getCategoryName, getCycleLabel } = useLabels();
  const today = useData((state) => state.today);
  const category = useCategory(subscription.categoryId);
  const isNarrow = useIsNarrowLayout();
  const { name, serviceId, cycle, canceledAt } = subscription;

  return (
    <GradientCard className="gap-4">
      <View className="flex-row gap-3">
        {!isNarrow && (
          <ServiceIcon name={name} serviceId={serviceId} category={category} size={52} />
        )}
        <View className="flex-1 flex-row flex-wrap content-center items-center justify-between gap-x-2 gap-y-1.5">
          <View className="max-w-full">
            <AppText role="heading" variant="headline" selectable>
              {name}
            </AppText>
            <AppText variant="caption" tone="muted">
              {t('hero.categoryAndCycle', {
                category: getCategoryName(category),
                cycle: getCycleLabel(cycle),
              })}
            </AppText>
          </View>
          <StatusBadge subscription={subscription} today={today} />
        </View>
      </View>
      {canceledAt === null ? (
        <CountdownSummary subscription={subscription} />
      ) : (
        <CanceledSummary subscription={subscription} canceledAt={canceledAt} />
      )}
    </GradientCard>
  );
}

function CountdownSummary({ subscription }: HeroCardProps): ReactElement {
  const { formatLongDate } = useFormatters();
  const { getCountdownText } = useLabels();
  const today = useData((state) => state.today);
  const timeZone = useData((state) => state.timeZone);
  const countdown = getCountdown(subscription, today);
  const countdownTone = getCountdownTone(countdown);
  const tone = countdownTone === 'muted' ? 'accent' : countdownTone;
  const isPriceBesideRing = useScaledWidth() >= MIN_WIDTH_FOR_PRICE_BESIDE_RING;
  const price = (
    <Amount amountMinor={subscription.priceMinor} currency={subscription.currency} size="hero" />
  );

  return (
    <View>
      {!isPriceBesideRing && price}
      <View className="flex-row items-center gap-2">
        <View className="flex-1 gap-0.5">
          {isPriceBesideRing && price}
          <AppText weight="semibold" tone={tone}>
            {getCountdownText(countdown)}
          </AppText>
          <AppText variant="caption" tone="muted">
            {formatLongDate(getKeyDate(subscription), today)}
          </AppText>
        </View>
        <CountdownRing
          dayCount={countdown.dayCount}
          progress={getCountdownProgress(subscription, today, timeZone)}
          tone={tone}
        />
      </View>
    </View>
  );
}

function CanceledSummary({ subscription, canceledAt }: CanceledSummaryProps): ReactElement {
  const { t } = useTranslation('detail');
  const { formatDate } = useFormatters();
  const timeZone = useData((state) => state.timeZone);
  const { priceMinor, currency } = subscription;

  return (
    <View className="gap-0.5">
      <Amount amountMinor={priceMinor} currency={currency} size="hero" tone="muted" />
      <AppText weight="semibold">
        {t('hero.canceledOn', { date: formatDate(getZonedDate(new Date(canceledAt), timeZone)) })}
      </AppText>
      <AppText variant="caption" tone="muted">
        {t('hero.notCounted')}
      </AppText>
    </View>
  );
}
