import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { useCloseScreen } from '@/features/use-close-screen';
import { ListGroup } from '@/shared/ui/list-group';
import { ListRow } from '@/shared/ui/list-row';
import { Screen } from '@/shared/ui/screen';
import { StackHeader } from '@/shared/ui/stack-header';
import { useBottomPadding } from '@/shared/ui/use-bottom-padding';
import { useData } from '@/stores/app-context';

import { BackupCard } from './backup-card';
import { CsvExportRow } from './csv-export-row';

export function BackupScreen(): ReactElement {
  const { t } = useTranslation('backup');
  const navigation = useNavigation();
  const closeScreen = useCloseScreen();
  const paddingBottom = useBottomPadding();
  const hasSubscriptions = useData((state) => state.subscriptions.length > 0);

  return (
    <Screen>
      <StackHeader title={t('title')} onBack={closeScreen} />
      <ScrollView
        contentContainerClassName="gap-5 px-gutter"
        contentContainerStyle={{ paddingBottom }}
      >
        <BackupCard />
        <ListGroup>
          <ListRow
            icon="archive"
            label={t('restore.open')}
            description={t('restore.openDescription')}
            onPress={() => navigation.navigate('Restore')}
          />
        </ListGroup>
        <ListGroup title={t('spreadsheet.title')}>
          {hasSubscriptions && <CsvExportRow />}
          <ListRow
            icon="document-text"
            label={t('spreadsheet.import')}
            description={t('spreadsheet.importDescription')}
            onPress={() => navigation.navigate('Import')}
          />
        </ListGroup>
      </ScrollView>
    </Screen>
  );
}
