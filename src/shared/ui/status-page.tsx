import type { ReactElement, ReactNode } from 'react';
import { ScrollView } from 'react-native';

import type { Tone } from '@/shared/theme/tokens';

import { EmptyState } from './empty-state';
import type { IconName } from './icon';
import { IconTile } from './icon-tile';
import { useAnnouncement } from './use-announcement';
import { useBottomPadding } from './use-bottom-padding';

interface StatusPageProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  message?: string;
  children?: ReactNode;
}

/** A centered message with its actions, which scrolls on a small phone and with large text. */
export function StatusPage({
  icon,
  tone,
  title,
  message,
  children,
}: StatusPageProps): ReactElement {
  const paddingBottom = useBottomPadding();
  useAnnouncement(title);

  return (
    <ScrollView
      contentContainerClassName="grow px-gutter"
      contentContainerStyle={{ paddingBottom }}
    >
      <EmptyState
        illustration={<IconTile icon={icon} tone={tone} size={72} />}
        title={title}
        message={message}
      >
        {children}
      </EmptyState>
    </ScrollView>
  );
}
