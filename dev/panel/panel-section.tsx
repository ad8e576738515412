import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/shared/ui/app-text';

interface PanelSectionProps {
  title: string;
  children: ReactNode;
}

export function PanelSection({ title, children }: PanelSectionProps): ReactElement {
  return (
    <View className="gap-1">
      <AppText role="heading" variant="label">
        {title}
      </AppText>
      <View className="flex-row flex-wrap gap-x-2">{children}</View>
    </View>
  );
}
