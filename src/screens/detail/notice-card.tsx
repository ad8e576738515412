import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Tone } from '@/shared/theme/tokens';
import { AppText } from '@/shared/ui/app-text';
import { Card } from '@/shared/ui/card';
import type { IconName } from '@/shared/ui/icon';
import { IconTile } from '@/shared/ui/icon-tile';

interface NoticeCardProps {
  icon: IconName;
  tone: Tone;
  title: string;
  message: string;
}

export function NoticeCard({ icon, tone, title, message }: NoticeCardProps): ReactElement {
  return (
    <Card accessible className="flex-row items-center gap-3">
      <IconTile icon={icon} tone={tone} size={38} />
      <View className="flex-1">
        <AppText weight="semibold">{title}</AppText>
        <AppText variant="caption" tone="muted">
          {message}
        </AppText>
      </View>
    </Card>
  );
}
