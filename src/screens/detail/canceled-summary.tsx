import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { IsoInstant } from '@/domain/iso-date';
import type { Subscription } from '@/domain/subscription';
import { getZonedDate } from '@/domain/time-zone';
import { useFormatters } from '@/shared/i18n/use-formatters';
import { Amount } from '@/shared/ui/amount';
import { AppText } from '@/shared/ui/app-text';
import { useData } from '@/stores/app-context';

interface CanceledSummaryProps {
  subscription: Subscription;
  canceledAt: IsoInstant;
}

export function CanceledSummary({ subscription, canceledAt }: CanceledSummaryProps): ReactElement {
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
