import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from './app-text';
import { Button } from './button';
import { joinClassNames } from './class-names';
import type { IconName } from './icon';
import { IconTile } from './icon-tile';
import type { LabeledAction } from './labeled-action';

interface EmptyStateProps {
  title: string;
  message?: string;
  /** Shown in a large tile. Use either this or `illustration`. */
  icon?: IconName;
  illustration?: ReactNode;
  action?: LabeledAction & { icon?: IconName };
  /** Secondary actions, below the main one. */
  children?: ReactNode;
  className?: string;
}

export function EmptyState({
  title,
  message,
  icon,
  illustration,
  action,
  children,
  className,
}: EmptyStateProps): ReactElement {
  return (
    <View className={joinClassNames('grow items-center justify-center gap-6 py-8', className)}>
      {icon && <IconTile icon={icon} size={72} />}
      {illustration && (
        <View aria-hidden className="w-full items-center">
          {illustration}
        </View>
      )}
      <View className="w-full max-w-[300px] gap-2">
        <AppText role="heading" variant="headline" className="text-center">
          {title}
        </AppText>
        {message !== undefined && (
          <AppText tone="muted" className="text-center">
            {message}
          </AppText>
        )}
      </View>
      {(action || children) && (
        <View className="w-full max-w-[266px] gap-1">
          {action && <Button {...action} />}
          {children}
        </View>
      )}
    </View>
  );
}
