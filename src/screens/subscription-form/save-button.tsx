import type { ReactElement } from 'react';
import { useFormContext, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import type { FormSubmission } from '@/domain/form/form-schema';
import type { FormValues } from '@/domain/form/form-values';
import type { Subscription } from '@/domain/subscription';
import { DiscardSheet } from '@/features/discard-guard/discard-sheet';
import { useDiscardGuard } from '@/features/discard-guard/use-discard-guard';
import { useSaveSubscription } from '@/features/save-subscription/use-save-subscription';
import { playHaptic } from '@/shared/theme/haptics';
import { Button } from '@/shared/ui/button';

interface SaveButtonProps {
  original: Subscription | undefined;
  onInvalid: (errorFieldNames: string[]) => void;
}

/** Also holds the discard guard, so that the first edit renders only this component. */
export function SaveButton({ original, onInvalid }: SaveButtonProps): ReactElement {
  const { t } = useTranslation();
  const { handleSubmit } = useFormContext<FormValues, unknown, FormSubmission>();
  const { isDirty } = useFormState<FormValues>();
  const { sheetProps, leaveScreen } = useDiscardGuard(isDirty);
  const { saveSubscription, isSaving } = useSaveSubscription(original);

  const submitForm = handleSubmit(
    async (submission) => {
      // The keyboard would cover the toast.
      Keyboard.dismiss();
      if (await saveSubscription(submission)) leaveScreen();
    },
    (errors) => {
      playHaptic('warning');
      onInvalid(Object.keys(errors));
    },
  );

  return (
    <>
      <Button
        label={t('save')}
        isLoading={isSaving}
        onPress={() => void submitForm()}
        className="grow"
      />
      <DiscardSheet {...sheetProps} />
    </>
  );
}
