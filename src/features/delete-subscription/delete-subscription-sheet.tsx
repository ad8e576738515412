import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Subscription } from '@/domain/subscription';
import { useWrite } from '@/features/use-write';
import { playHaptic } from '@/shared/theme/haptics';
import { ConfirmSheet } from '@/shared/ui/confirm-sheet';
import { showToast } from '@/shared/ui/toast';
import { useData } from '@/stores/app-context';

interface DeleteSubscriptionSheetProps {
  subscription: Subscription;
  isOpen: boolean;
  onClose: () => void;
  /** Called instead of `onClose`, and must also close the sheet. */
  onDeleted: () => void;
}

export function DeleteSubscriptionSheet({
  subscription: { id, name },
  isOpen,
  onClose,
  onDeleted,
}: DeleteSubscriptionSheetProps): ReactElement {
  const { t } = useTranslation(['actions', 'common']);
  const commit = useData((state) => state.commit);
  const { runWrite } = useWrite();

  async function deleteSubscription(): Promise<void> {
    await commit(() => ({ deletedSubscriptionIds: [id] }));
    playHaptic('warning');
    showToast({ message: t('deleteSubscription.done', { name }) });
    onDeleted();
  }

  return (
    <ConfirmSheet
      isOpen={isOpen}
      onClose={onClose}
      title={t('deleteSubscription.title', { name })}
      message={t('deleteSubscription.message')}
      cancelLabel={t('deleteSubscription.keep')}
      confirmLabel={t('common:delete')}
      onConfirm={() => void runWrite(deleteSubscription)}
    />
  );
}
