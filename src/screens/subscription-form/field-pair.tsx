import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useScaledWidth } from '@/shared/ui/use-scaled-width';

interface FieldPairProps {
  left: ReactElement;
  right: ReactElement;
}

/** The narrowest window, at the default text size, where a date fits in half a row. */
const MIN_ROW_WIDTH = 380;

/** Two fields side by side, or stacked on a narrow screen and with large text. */
export function FieldPair({ left, right }: FieldPairProps): ReactElement {
  const isRow = useScaledWidth() >= MIN_ROW_WIDTH;

  return (
    <View className={isRow ? 'flex-row gap-3' : 'gap-3'}>
      <View className={isRow ? 'flex-1' : undefined}>{left}</View>
      <View className={isRow ? 'flex-1' : undefined}>{right}</View>
    </View>
  );
}
