import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from './app-text';

interface TabHeaderProps {
  /** A string, or nested `AppText` elements such as the wordmark. */
  title: ReactNode;
  right?: ReactNode;
}

export function TabHeader({ title, right }: TabHeaderProps): ReactElement {
  return (
    <View className="flex-row flex-wrap items-center justify-between gap-x-3 px-gutter pb-3 pt-2">
      <View className="min-h-touch shrink justify-center">
        <AppText role="heading" variant="title">
          {title}
        </AppText>
      </View>
      {right && <View className="ml-auto flex-row items-center gap-2">{right}</View>}
    </View>
  );
}
