import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';

import { deriveDefaults } from '@/domain/form/form-changes';
import { createFormSchema, type FormSubmission } from '@/domain/form/form-schema';
import { createBlankValues, createEditValues, type FormValues } from '@/domain/form/form-values';
import type { Subscription } from '@/domain/subscription';
import { useFormatters } from '@/shared/i18n/use-formatters';
import { useAppContext } from '@/stores/app-context';

export function useSubscriptionForm(
  original: Subscription | undefined,
): UseFormReturn<FormValues, unknown, FormSubmission> {
  const { dataStore } = useAppContext();
  const { formatPriceInput, groupingSeparator } = useFormatters();
  const [defaultValues] = useState(() => {
    const data = dataStore.getState();
    return original
      ? createEditValues(original, formatPriceInput(original.priceMinor, original.currency))
      : deriveDefaults(createBlankValues(data.settings), data);
  });

  return useForm({
    defaultValues,
    resolver: zodResolver(createFormSchema(groupingSeparator)),
    // The form scrolls to the first error instead, because a date field cannot take the focus.
    shouldFocusError: false,
  });
}
