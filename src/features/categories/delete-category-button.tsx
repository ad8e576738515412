import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Category } from '@/domain/category';
import { useLabels } from '@/shared/i18n/use-labels';
import { playHaptic } from '@/shared/theme/haptics';
import { ConfirmSheet } from '@/shared/ui/confirm-sheet';
import { IconButton } from '@/shared/ui/icon-button';
import { showToast } from '@/shared/ui/toast';
import { useAppContext } from '@/stores/app-context';

import { useWrite } from '../use-write';

interface DeleteCategoryButtonProps {
  category: Category;
  onDeleted: () => void;
}

export function DeleteCategoryButton({
  category,
  onDeleted,
}: DeleteCategoryButtonProps): ReactElement {
  const { t } = useTranslation(['settings', 'common']);
  const { dataStore } = useAppContext();
  const { runWrite, isWriting } = useWrite();
  const name = useLabels().getCategoryName(category);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  // Counted on opening, so that the message does not change while the sheet closes.
  const [recordCount, setRecordCount] = useState(0);

  function openSheet(): void {
    const { subscriptions } = dataStore.getState();
    setRecordCount(subscriptions.filter(({ categoryId }) => categoryId === category.id).length);
    setIsSheetOpen(true);
  }

  async function deleteCategory(): Promise<void> {
    const { commit } = dataStore.getState();
    if (!(await runWrite(() => commit(() => ({ deletedCategoryIds: [category.id] }))))) return;
    setIsSheetOpen(false);
    playHaptic('warning');
    showToast({ message: t('categoryDeletion.deleted', { name }) });
    onDeleted();
  }

  return (
    <>
      <IconButton icon="trash-outline" label={t('categoryDeletion.open')} onPress={openSheet} />
      <ConfirmSheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        title={t('categoryDeletion.title', { name })}
        message={
          recordCount === 0
            ? t('categoryDeletion.unused')
            : t('categoryDeletion.message', { count: recordCount })
        }
        confirmLabel={t('common:delete')}
        cancelLabel={t('categoryDeletion.keep')}
        onConfirm={deleteCategory}
        isLoading={isWriting}
      />
    </>
  );
}
