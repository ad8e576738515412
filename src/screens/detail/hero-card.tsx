import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Subscription } from '@/domain/subscription';
import { useLabels } from '@/shared/i18n/use-labels';
import { AppText } from '@/shared/ui/app-text';
import { GradientCard } from '@/shared/ui/gradient-card';
import { ServiceIcon } from '@/shared/ui/service-icon';
import { useIsNarrowLayout } from '@/shared/ui/use-narrow-layout';
import { useCategory, useData } from '@/stores/app-context';

import { CanceledSummary } from './canceled-summary';
import { CountdownSummary } from './countdown-summary';
import { StatusBadge } from './status-badge';

interface HeroCardProps {
  subscription: Subscription;
}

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
