import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/shared/ui/app-text';
import { Button } from '@/shared/ui/button';
import { Card } from '@/shared/ui/card';
import { IconTile } from '@/shared/ui/icon-tile';
import { useReminders, useServices } from '@/stores/app-context';

const PERMISSION_ICONS = {
  granted: { icon: 'notifications', tone: 'success' },
  denied: { icon: 'notifications-off', tone: 'danger' },
  undetermined: { icon: 'notifications', tone: 'accent' },
} as const;

export function PermissionCard(): ReactElement {
  const { t } = useTranslation('reminders');
  const { openSystemSettings } = useServices();
  const permission = useReminders((state) => state.permission);
  const requestPermission = useReminders((state) => state.requestPermission);

  return (
    <Card className="gap-4">
      <View className="items-center gap-1 pt-2">
        <IconTile {...PERMISSION_ICONS[permission]} size={56} />
        <AppText role="heading" variant="section" className="pt-2 text-center">
          {t(`permission.${permission}.title`)}
        </AppText>
        <AppText tone="muted" className="text-center">
          {t(`permission.${permission}.message`)}
        </AppText>
      </View>
      <View className="gap-2">
        {permission === 'undetermined' && (
          <Button label={t('permission.allow')} onPress={requestPermission} />
        )}
        <Button
          variant={permission === 'denied' ? 'primary' : 'secondary'}
          label={t('permission.openSettings')}
          onPress={openSystemSettings}
        />
      </View>
    </Card>
  );
}
