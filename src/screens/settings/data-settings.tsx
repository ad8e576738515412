import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useLastBackupLabel } from '@/features/backup/use-last-backup-label';
import { ListGroup } from '@/shared/ui/list-group';
import { ListRow } from '@/shared/ui/list-row';

export function DataSettings(): ReactElement {
  const { t } = useTranslation('settings');
  const navigation = useNavigation();
  const lastBackupLabel = useLastBackupLabel();

  return (
    <ListGroup title={t('groups.data')}>
      <ListRow
        icon="archive"
        label={t('backup')}
        value={lastBackupLabel}
        onPress={() => navigation.navigate('Backup')}
      />
      <ListRow
        icon="download"
        label={t('importList')}
        onPress={() => navigation.navigate('Import')}
      />
      <ListRow
        icon="lock-closed"
        label={t('privacy.title')}
        value={t('privacy.summary')}
        onPress={() => navigation.navigate('Privacy')}
      />
      <ListRow
        icon="trash"
        label={t('erase.title')}
        isDanger
        onPress={() => navigation.navigate('Erase')}
      />
    </ListGroup>
  );
}
