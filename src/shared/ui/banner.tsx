import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from './app-text';
import { Button } from './button';
import { joinClassNames } from './class-names';
import type { IconName } from './icon';
import { IconTile } from './icon-tile';
import type { LabeledAction } from './labeled-action';
import { useIsNarrowLayout } from './use-narrow-layout';

interface BannerProps {
  icon: IconName;
  title?: string;
  message: string;
  tone?: keyof typeof SURFACE_CLASSES;
  action?: LabeledAction;
  className?: string;
}

const SURFACE_CLASSES = {
  accent: 'border-raised bg-raised',
  warning: 'border-warning/30 bg-warning/10',
  danger: 'border-danger/30 bg-danger/10',
};

export function Banner({
  icon,
  title,
  message,
  tone = 'accent',
  action,
  className,
}: BannerProps): ReactElement {
  const isNarrow = useIsNarrowLayout();

  return (
    <View
      className={joinClassNames(
        'flex-row gap-3 rounded-row border px-3.5 pt-3',
        action ? 'items-start' : 'items-center pb-3',
        SURFACE_CLASSES[tone],
        className,
      )}
    >
      {!isNarrow && <IconTile icon={icon} tone={tone} size={36} />}
      <View className="flex-1">
        {title !== undefined && <AppText weight="semibold">{title}</AppText>}
        <AppText variant="caption" tone={title === undefined ? 'foreground' : 'muted'}>
          {message}
        </AppText>
        {action && <Button variant="text" size="compact" align="start" {...action} />}
      </View>
    </View>
  );
}
