import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getUpcomingDeadline } from '@/domain/billing-projection';
import type { Subscription } from '@/domain/subscription';
import { useFormatters } from '@/shared/i18n/use-formatters';
import { AppText } from '@/shared/ui/app-text';
import { IconTile } from '@/shared/ui/icon-tile';
import { useData } from '@/stores/app-context';

interface CancelInstructionsProps {
  subscription: Subscription;
}

export function CancelInstructions({ subscription }: CancelInstructionsProps): ReactElement | null {
  const { t } = useTranslation('actions');
  const { formatDate } = useFormatters();
  const today = useData((state) => state.today);
  const { cancelMethod: method, cancelInfo: details } = subscription;
  const deadline = getUpcomingDeadline(subscription, today);
  const instructions =
    method && details ? t('cancel.methodWithDetails', { method, details }) : method || details;
  if (!instructions && !deadline) return null;

  return (
    <View className="flex-row gap-3 rounded-row bg-raised px-3.5 py-3">
      <IconTile icon="information-circle" size={38} />
      <View className="flex-1">
        <AppText weight="semibold">{t('cancel.instructionsTitle')}</AppText>
        {deadline !== null && (
          <AppText variant="caption" weight="medium" tone="warning">
            {t('cancel.deadline', { date: formatDate(deadline) })}
          </AppText>
        )}
        {instructions !== '' && (
          <AppText selectable variant="caption" tone="muted">
            {instructions}
          </AppText>
        )}
      </View>
    </View>
  );
}
