import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useLastBackupLabel } from '@/features/backup/use-last-backup-label';
import { isEraseConfirmation } from '@/features/erase/erase-confirmation';
import { useErase } from '@/features/erase/use-erase';
import { useCloseScreen } from '@/features/use-close-screen';
import { AppText } from '@/shared/ui/app-text';
import { Button } from '@/shared/ui/button';
import { IconTile } from '@/shared/ui/icon-tile';
import { ListGroup } from '@/shared/ui/list-group';
import { ListRow } from '@/shared/ui/list-row';
import { Screen } from '@/shared/ui/screen';
import { StackHeader } from '@/shared/ui/stack-header';
import { TextField } from '@/shared/ui/text-field';
import { useData } from '@/stores/app-context';
import { FormLayout } from '@/widgets/form-layout';

export function EraseScreen(): ReactElement {
  const { t } = useTranslation('settings');
  const navigation = useNavigation();
  const closeScreen = useCloseScreen();
  const lastBackupLabel = useLastBackupLabel();
  const recordCount = useData((state) => state.subscriptions.length);
  const [confirmationText, setConfirmationText] = useState('');
  const confirmationWord = t('erase.confirmationWord');
  const isConfirmed = isEraseConfirmation(confirmationText, confirmationWord);
  // A reset remounts the tabs, which clears their search text and scroll positions.
  const { eraseAllData, isErasing } = useErase(() =>
    navigation.reset({ routes: [{ name: 'Tabs' }] }),
  );

  // Leaving midway would return to the old tabs, so only the reset may remove the screen.
  usePreventRemove(isErasing, ({ data }) => {
    if (data.action.type === 'RESET') navigation.dispatch(data.action);
  });

  return (
    <Screen>
      <StackHeader title={t('erase.title')} onBack={closeScreen} />
      <FormLayout
        footer={
          <Button
            variant={isConfirmed ? 'danger' : 'secondary'}
            label={t('erase.confirm')}
            onPress={eraseAllData}
            isDisabled={!isConfirmed}
            isLoading={isErasing}
            className="grow"
          />
        }
      >
        <View className="items-center gap-1.5">
          <IconTile icon="trash" tone="danger" size={56} />
          <AppText role="heading" variant="headline" className="pt-1 text-center">
            {t('erase.headline')}
          </AppText>
          <AppText tone="muted" className="text-center">
            {recordCount === 0
              ? t('erase.messageWithoutRecords')
              : t('erase.message', { count: recordCount })}
          </AppText>
        </View>
        <ListGroup footer={t('erase.filesNote')}>
          <ListRow
            icon="archive"
            label={t('erase.backUp')}
            description={t('erase.lastBackup', { when: lastBackupLabel })}
            onPress={() => navigation.navigate('Backup')}
          />
        </ListGroup>
        <TextField
          label={t('erase.inputLabel', { word: confirmationWord })}
          value={confirmationText}
          onChangeText={setConfirmationText}
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
          variant="section"
        />
      </FormLayout>
    </Screen>
  );
}
