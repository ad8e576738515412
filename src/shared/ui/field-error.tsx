import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from './app-text';
import { Icon } from './icon';
import { useAnnouncement } from './use-announcement';

interface FieldErrorProps {
  message: string | undefined;
}

export function FieldError({ message }: FieldErrorProps): ReactElement | null {
  useAnnouncement(message);
  if (!message) return null;

  return (
    <View className="flex-row items-start gap-1.5">
      <View className="pt-px">
        <Icon name="alert-circle" size={15} tone="danger" />
      </View>
      <AppText role="alert" variant="caption" tone="danger" className="flex-1">
        {message}
      </AppText>
    </View>
  );
}
