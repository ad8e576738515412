import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/shared/ui/app-text';
import { Card } from '@/shared/ui/card';

interface TitledCardProps {
  title: string;
  /** Beside the title, or below it when both do not fit. */
  accessory?: ReactNode;
  children: ReactNode;
}

export function TitledCard({ title, accessory, children }: TitledCardProps): ReactElement {
  return (
    <Card hasPadding={false} className="px-4 pb-1">
      <View className="flex-row flex-wrap items-center justify-between gap-x-3 gap-y-1 pb-3 pt-4">
        <AppText role="heading" weight="semibold">
          {title}
        </AppText>
        {accessory}
      </View>
      {children}
    </Card>
  );
}
