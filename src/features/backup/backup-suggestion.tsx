import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { isBackupSuggested } from '@/domain/backup/backup-suggestion';
import { useWrite } from '@/features/use-write';
import { Banner } from '@/shared/ui/banner';
import { IconButton } from '@/shared/ui/icon-button';
import { useData } from '@/stores/app-context';

export function BackupSuggestion(): ReactElement | null {
  const { t } = useTranslation('backup');
  const navigation = useNavigation();
  const { runWrite } = useWrite();
  const commit = useData((state) => state.commit);
  const isSuggested = useData(({ subscriptions, settings, now }) =>
    isBackupSuggested(subscriptions.length, settings, now),
  );

  function dismissSuggestion(): void {
    void runWrite(() =>
      commit(({ settings }, { now }) => ({
        settings: { ...settings, backupSuggestionDismissedAt: now },
      })),
    );
  }

  if (!isSuggested) return null;
  return (
    <View>
      <Banner
        icon="archive"
        title={t('suggestion.title')}
        message={t('suggestion.message')}
        action={{ label: t('suggestion.action'), onPress: () => navigation.navigate('Backup') }}
        className="pr-11"
      />
      <View className="absolute right-0 top-0">
        <IconButton
          icon="close"
          variant="plain"
          tone="muted"
          label={t('suggestion.dismiss')}
          onPress={dismissSuggestion}
        />
      </View>
    </View>
  );
}
