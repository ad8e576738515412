import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { PriceTerms, Subscription } from '@/domain/subscription';
import type { Tone } from '@/shared/theme/tokens';
import { Amount } from '@/shared/ui/amount';
import { AppText } from '@/shared/ui/app-text';
import { joinClassNames } from '@/shared/ui/class-names';
import { Icon } from '@/shared/ui/icon';
import { ServiceIcon } from '@/shared/ui/service-icon';
import { useIsNarrowLayout } from '@/shared/ui/use-narrow-layout';
import { useCategory } from '@/stores/app-context';

interface RowLayoutProps {
  subscription: Pick<Subscription, 'name' | 'serviceId' | 'categoryId'>;
  subtitle: string;
  subtitleTone?: Tone;
  price?: Pick<PriceTerms, 'priceMinor' | 'currency'>;
  caption?: string;
  /** A warning on a line of its own. */
  notice?: string;
  variant?: keyof typeof SURFACE_CLASSES;
}

const SURFACE_CLASSES = {
  regular: 'border-border',
  danger: 'border-danger/30 bg-danger/10',
  inactive: 'border-border',
};

/** The card of a record in a list. Its parent makes it pressable and labels it. */
export function RowLayout({
  subscription: { name, serviceId, categoryId },
  subtitle,
  subtitleTone = 'muted',
  price,
  caption,
  notice,
  variant = 'regular',
}: RowLayoutProps): ReactElement {
  const category = useCategory(categoryId);
  const isNarrow = useIsNarrowLayout();
  const isInactive = variant === 'inactive';
  const textTone = isInactive ? 'muted' : 'foreground';

  return (
    <View className="rounded-row bg-card">
      <View
        className={joinClassNames(
          'flex-row items-center gap-3 rounded-row border px-3.5 py-2.5',
          SURFACE_CLASSES[variant],
        )}
      >
        {!isNarrow && (
          <View className={isInactive ? 'opacity-50' : 'opacity-100'}>
            <ServiceIcon name={name} serviceId={serviceId} category={category} />
          </View>
        )}
        {/* Each line wraps when its two texts do not fit, so an amount is never cut. */}
        <View className="flex-1 gap-0.5">
          <View className="flex-row flex-wrap justify-between gap-x-2">
            <AppText
              weight="semibold"
              tone={textTone}
              numberOfLines={2}
              className={isNarrow ? 'w-full' : 'grow basis-2/5'}
            >
              {name}
            </AppText>
            {price && (
              <View className="max-w-full">
                <Amount amountMinor={price.priceMinor} currency={price.currency} tone={textTone} />
              </View>
            )}
          </View>
          <View className="flex-row flex-wrap justify-between gap-x-2">
            <AppText variant="caption" tone={subtitleTone} className="shrink">
              {subtitle}
            </AppText>
            {caption !== undefined && (
              <AppText variant="caption" tone="muted" className="shrink">
                {caption}
              </AppText>
            )}
          </View>
          {notice !== undefined && (
            <View className="flex-row items-center gap-1">
              <Icon name="alarm-outline" size={14} tone="warning" />
              <AppText variant="caption" weight="medium" tone="warning" className="shrink">
                {notice}
              </AppText>
            </View>
          )}
        </View>
      </View>
    </View>
  );
}
