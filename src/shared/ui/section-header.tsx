import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from './app-text';
import { Badge, type BadgeTone } from './badge';
import { Button } from './button';
import type { LabeledAction } from './labeled-action';

interface SectionHeaderProps {
  title: string;
  count?: number;
  countTone?: BadgeTone;
  action?: LabeledAction;
}

export function SectionHeader({
  title,
  count,
  countTone,
  action,
}: SectionHeaderProps): ReactElement {
  return (
    <View className="min-h-touch flex-row flex-wrap items-center justify-between gap-x-3">
      <View className="min-h-touch shrink flex-row items-center gap-2 py-1">
        <AppText role="heading" variant="section" className="shrink">
          {title}
        </AppText>
        {count !== undefined && <Badge label={String(count)} tone={countTone} />}
      </View>
      {action && <Button variant="text" size="compact" {...action} />}
    </View>
  );
}
