import type { ReactElement } from 'react';
import { View } from 'react-native';

import { getCountdownProgress } from '@/domain/countdown-progress';
import { getCountdown, getKeyDate } from '@/domain/key-date';
import type { Subscription } from '@/domain/subscription';
import { useFormatters } from '@/shared/i18n/use-formatters';
import { useLabels } from '@/shared/i18n/use-labels';
import { Amount } from '@/shared/ui/amount';
import { AppText } from '@/shared/ui/app-text';
import { useScaledWidth } from '@/shared/ui/use-scaled-width';
import { useData } from '@/stores/app-context';
import { getCountdownTone } from '@/widgets/countdown-tone';

import { CountdownRing } from './countdown-ring';

interface CountdownSummaryProps {
  subscription: Subscription;
}

const MIN_WIDTH_FOR_PRICE_BESIDE_RING = 350;

export function CountdownSummary({ subscription }: CountdownSummaryProps): ReactElement {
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
