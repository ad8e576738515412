import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/shared/ui/app-text';
import { Icon } from '@/shared/ui/icon';

export function SpendingNotice(): ReactElement {
  const { t } = useTranslation('spending');

  return (
    <View className="flex-row gap-2 px-1 pt-2">
      <Icon name="information-circle-outline" size={17} tone="muted" />
      <AppText variant="caption" tone="muted" className="flex-1">
        {t('notice')}
      </AppText>
    </View>
  );
}
