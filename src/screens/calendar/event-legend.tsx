import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useTheme } from '@/shared/theme/use-theme';
import { AppText } from '@/shared/ui/app-text';

import { EVENT_MARKERS } from './event-markers';

export function EventLegend(): ReactElement {
  const { t } = useTranslation('calendar');
  const { colors } = useTheme();

  return (
    <View aria-hidden className="flex-row flex-wrap justify-center gap-x-3.5 gap-y-1">
      {EVENT_MARKERS.map(({ kind, tone }) => (
        <View key={kind} className="flex-row items-center gap-1.5">
          <View className="h-1.5 w-1.5 rounded-full" style={{ backgroundColor: colors[tone] }} />
          <AppText variant="micro" tone="muted">
            {t(`legend.${kind}`)}
          </AppText>
        </View>
      ))}
    </View>
  );
}
