import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from './app-text';
import { Card } from './card';

interface ListGroupProps {
  title?: string;
  /** A note below the rows. */
  footer?: string;
  children: ReactNode;
}

export function ListGroup({ title, footer, children }: ListGroupProps): ReactElement {
  const rows = Children.toArray(children).filter(isValidElement);

  return (
    <View className="gap-2">
      {title !== undefined && (
        <AppText role="heading" variant="label" className="px-1">
          {title}
        </AppText>
      )}
      <Card hasPadding={false}>
        {rows.map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <View className="mx-3.5 h-px bg-border" />}
            {row}
          </Fragment>
        ))}
      </Card>
      {footer !== undefined && (
        <AppText variant="caption" tone="muted" className="px-1">
          {footer}
        </AppText>
      )}
    </View>
  );
}
