import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from './app-text';
import { joinClassNames } from './class-names';

export type BadgeTone = keyof typeof TINT_CLASSES;

interface BadgeProps {
  label: string;
  tone?: BadgeTone;
  className?: string;
}

const TINT_CLASSES = {
  muted: 'bg-raised',
  accent: 'bg-accent/15',
  danger: 'bg-danger/15',
  warning: 'bg-warning/15',
  success: 'bg-success/15',
  trial: 'bg-trial/15',
};

export function Badge({ label, tone = 'muted', className }: BadgeProps): ReactElement {
  return (
    <View
      className={joinClassNames(
        'min-w-6 items-center rounded-full px-2 py-1',
        TINT_CLASSES[tone],
        className,
      )}
    >
      <AppText variant="micro" weight="bold" tone={tone}>
        {label}
      </AppText>
    </View>
  );
}
