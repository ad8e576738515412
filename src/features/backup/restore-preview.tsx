import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import type { Backup } from '@/domain/backup/backup';
import { hasUserContent } from '@/domain/backup/backup-restoration';
import { playHaptic } from '@/shared/theme/haptics';
import { Banner } from '@/shared/ui/banner';
import { Button } from '@/shared/ui/button';
import { ConfirmSheet } from '@/shared/ui/confirm-sheet';
import { ScreenFooter } from '@/shared/ui/screen-footer';
import { useData } from '@/stores/app-context';

import { BackupSummaryCard } from './backup-summary-card';
import { RestoreModePicker } from './restore-mode-picker';
import type { RestoreMode } from './use-restore';

interface RestorePreviewProps {
  backup: Backup;
  isPicking: boolean;
  onPick: () => void;
  onRestore: (mode: RestoreMode) => void;
}

export function RestorePreview({
  backup,
  isPicking,
  onPick,
  onRestore,
}: RestorePreviewProps): ReactElement {
  const { t } = useTranslation('backup');
  const isUnreadable = useData((state) => state.loadStatus === 'unreadable');
  const canMerge = useData(hasUserContent);
  const [mode, setMode] = useState<RestoreMode>(canMerge ? 'merge' : 'replace');
  const [isConfirming, setIsConfirming] = useState(false);
  const isDestructive = mode === 'replace' && (canMerge || isUnreadable);

  function requestConfirmation(): void {
    playHaptic('warning');
    setIsConfirming(true);
  }

  return (
    <>
      <ScrollView contentContainerClassName="gap-5 px-gutter pb-3">
        <BackupSummaryCard backup={backup} />
        {canMerge && <RestoreModePicker backup={backup} mode={mode} onChange={setMode} />}
        {isUnreadable && (
          <Banner icon="warning" tone="warning" message={t('preview.unreadablePhone')} />
        )}
        {!canMerge && <Banner icon="notifications" message={t('preview.emptyPhone')} />}
        <Button
          variant="text"
          label={t('restore.chooseAnother')}
          isLoading={isPicking}
          onPress={onPick}
          className="-mt-2"
        />
      </ScrollView>
      <ScreenFooter>
        {isDestructive ? (
          <Button
            variant="danger"
            label={t('preview.replaceAction')}
            onPress={requestConfirmation}
            className="grow"
          />
        ) : (
          <Button
            label={t(canMerge ? 'preview.mergeAction' : 'preview.restoreAction')}
            onPress={() => onRestore(mode)}
            className="grow"
          />
        )}
      </ScreenFooter>
      <ConfirmSheet
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
        title={t('replaceConfirmation.title')}
        message={t('replaceConfirmation.message')}
        confirmLabel={t('replaceConfirmation.confirm')}
        onConfirm={() => {
          setIsConfirming(false);
          onRestore('replace');
        }}
      />
    </>
  );
}
