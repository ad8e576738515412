import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { createSaveChanges } from '@/domain/form/form-saving';
import type { FormSubmission } from '@/domain/form/form-schema';
import type { Subscription } from '@/domain/subscription';
import { useWrite } from '@/features/use-write';
import { playHaptic } from '@/shared/theme/haptics';
import { showToast } from '@/shared/ui/toast';
import { useData } from '@/stores/app-context';

interface SubscriptionSaver {
  /** Resolves to whether this call stored the record. */
  saveSubscription: (submission: FormSubmission) => Promise<boolean>;
  isSaving: boolean;
}

/** `original` is the record being edited, or undefined for a new one. */
export function useSaveSubscription(original: Subscription | undefined): SubscriptionSaver {
  const { t } = useTranslation('form');
  const commit = useData((state) => state.commit);
  const { runWrite, isWriting } = useWrite();
  // Save can still be pressed after the write, during the screen's exit animation.
  const isSavedRef = useRef(false);

  async function saveSubscription(submission: FormSubmission): Promise<boolean> {
    if (isSavedRef.current) return false;
    const hasWritten = await runWrite(async () => {
      isSavedRef.current = await commit((data, context) =>
        createSaveChanges(submission, original, data, context),
      );
    });
    if (!hasWritten || !isSavedRef.current) return false;

    playHaptic('success');
    showToast({
      message: original ? t('updated') : t('added', { name: submission.input.name.trim() }),
    });
    return true;
  }

  return { saveSubscription, isSaving: isWriting };
}
