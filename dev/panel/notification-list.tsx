import type { ReactElement } from 'react';
import { View } from 'react-native';

import {
  CATEGORY_ACTIONS,
  type ReminderNotification,
  type ReminderResponse,
} from '@/services/reminders/reminder-scheduler';
import { AppText } from '@/shared/ui/app-text';
import { Card } from '@/shared/ui/card';
import { Chip } from '@/shared/ui/chip';

interface NotificationListProps {
  title: string;
  notifications: readonly ReminderNotification[];
  onTap: (id: string, action: ReminderResponse['action']) => void;
  /** Receives the instant that the clock has to reach. */
  onFire?: (fireAt: Date) => void;
}

export function NotificationList({
  title,
  notifications,
  onTap,
  onFire,
}: NotificationListProps): ReactElement {
  return (
    <View role="list" aria-label={title} className="gap-2">
      <AppText role="heading" variant="label">
        {`${title}: ${notifications.length}`}
      </AppText>
      {notifications.map(({ id, fireAt, data, ...content }) => (
        <Card key={id} role="listitem">
          <AppText weight="semibold">{content.title}</AppText>
          <AppText variant="caption">{content.body}</AppText>
          <AppText variant="caption" tone="muted">
            {fireAt.toLocaleString()}
          </AppText>
          <View className="flex-row flex-wrap gap-x-2">
            {onFire && <Chip label="Fire" onPress={() => onFire(fireAt)} />}
            <Chip label="Tap" onPress={() => onTap(id, 'open')} />
            {data.category &&
              CATEGORY_ACTIONS[data.category].map((action) => (
                <Chip key={action} label={action} onPress={() => onTap(id, action)} />
              ))}
          </View>
        </Card>
      ))}
    </View>
  );
}
