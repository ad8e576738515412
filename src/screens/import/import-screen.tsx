import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { useImportFile } from '@/features/import/use-import-file';
import { useCloseScreen } from '@/features/use-close-screen';
import { useTheme } from '@/shared/theme/use-theme';
import { Button } from '@/shared/ui/button';
import { IconButton } from '@/shared/ui/icon-button';
import { Screen } from '@/shared/ui/screen';
import { StackHeader } from '@/shared/ui/stack-header';
import { StatusPage } from '@/shared/ui/status-page';

import { ImportErrorPage } from './import-error-page';
import { ImportIntro } from './import-intro';
import { ImportPreview } from './import-preview';

export function ImportScreen(): ReactElement {
  const { t } = useTranslation('importing');
  const navigation = useNavigation();
  const closeScreen = useCloseScreen();
  const { colors } = useTheme();
  const { state, isPicking, pickFile, finishImport } = useImportFile();

  return (
    <Screen>
      <StackHeader
        title={t('title')}
        onBack={closeScreen}
        right={
          state.step === 'previewing' && (
            <IconButton
              icon="folder-open-outline"
              label={t('chooseAnother')}
              isDisabled={isPicking}
              onPress={pickFile}
            />
          )
        }
      />
      {state.step === 'choosing' &&
        (state.error ? (
          <ImportErrorPage error={state.error} isPicking={isPicking} onPick={pickFile} />
        ) : (
          <ImportIntro isPicking={isPicking} onPick={pickFile} />
        ))}
      {state.step === 'reading' && (
        <StatusPage icon="document-text" title={t('reading')}>
          <ActivityIndicator aria-label={t('reading')} color={colors.accent} />
        </StatusPage>
      )}
      {state.step === 'previewing' && <ImportPreview file={state.file} onImported={finishImport} />}
      {state.step === 'finished' && (
        <StatusPage
          icon="checkmark-circle"
          tone="success"
          title={t('result.title', { count: state.addedCount })}
          message={t('result.message')}
        >
          <Button
            label={t('result.action')}
            onPress={() => navigation.dispatch(StackActions.popTo('Tabs', { screen: 'Dashboard' }))}
          />
        </StatusPage>
      )}
    </Screen>
  );
}
