import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MAX_IMPORT_MEGABYTE_COUNT, MAX_IMPORT_RECORD_COUNT } from '@/domain/import/import-types';
import type { ImportError } from '@/features/import/use-import-file';
import { useFormatters } from '@/shared/i18n/use-formatters';
import { Button } from '@/shared/ui/button';
import { StatusPage } from '@/shared/ui/status-page';

interface ImportErrorPageProps {
  error: ImportError;
  isPicking: boolean;
  onPick: () => void;
}

export function ImportErrorPage({ error, isPicking, onPick }: ImportErrorPageProps): ReactElement {
  const { t } = useTranslation('importing');
  const navigation = useNavigation();
  const { formatInteger } = useFormatters();
  const isBackup = error.code === 'foredueBackup';
  const limit = error.code === 'tooLarge' ? MAX_IMPORT_MEGABYTE_COUNT : MAX_IMPORT_RECORD_COUNT;

  return (
    <StatusPage
      icon={isBackup ? 'archive' : 'alert-circle'}
      tone={isBackup ? 'accent' : 'danger'}
      title={t(`errors.${error.code}.title`)}
      message={t(`errors.${error.code}.message`, {
        limit: formatInteger(limit),
        rowNumber: error.rowNumber,
      })}
    >
      {isBackup && (
        <Button
          label={t('openRestore')}
          onPress={() => navigation.dispatch(StackActions.replace('Restore'))}
        />
      )}
      <Button
        variant={isBackup ? 'text' : 'primary'}
        icon={isBackup ? undefined : 'folder-open'}
        label={t('chooseAnother')}
        isLoading={isPicking}
        onPress={onPick}
      />
    </StatusPage>
  );
}
