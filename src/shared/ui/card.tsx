import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { joinClassNames } from './class-names';

interface CardProps extends ViewProps {
  /** Turn off for content that reaches the card's edges or sets its own padding. */
  hasPadding?: boolean;
}

export function Card({ hasPadding = true, className, ...viewProps }: CardProps): ReactElement {
  return (
    <View
      {...viewProps}
      className={joinClassNames(
        'overflow-hidden rounded-card border border-border bg-card',
        hasPadding && 'p-4',
        className,
      )}
    />
  );
}
