import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactElement } from 'react';
import { useForm, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { createBudgetSchema } from '@/domain/spending/budget';
import { DiscardSheet } from '@/features/discard-guard/discard-sheet';
import { useDiscardGuard } from '@/features/discard-guard/use-discard-guard';
import { useCloseScreen } from '@/features/use-close-screen';
import type { ScreenProps } from '@/screens/screen-props';
import { useFormatters } from '@/shared/i18n/use-formatters';
import { AppText } from '@/shared/ui/app-text';
import { Button } from '@/shared/ui/button';
import { Screen } from '@/shared/ui/screen';
import { StackHeader } from '@/shared/ui/stack-header';
import { useAppContext } from '@/stores/app-context';
import { FormLayout } from '@/widgets/form-layout';

import { BudgetAmountCard } from './budget-amount-card';
import { useSaveBudget } from './use-save-budget';

export function BudgetScreen({ route }: ScreenProps<'Budget'>): ReactElement {
  const { currency } = route.params;
  const { t } = useTranslation(['spending', 'common']);
  const { formatPriceInput, groupingSeparator } = useFormatters();
  const closeScreen = useCloseScreen();
  const { dataStore } = useAppContext();
  // Read once, so that the screen does not change while it closes after a write.
  const [storedBudgetMinor] = useState(
    () => dataStore.getState().settings.monthlyBudgets[currency],
  );
  const hasBudget = storedBudgetMinor !== undefined;

  const { control, handleSubmit } = useForm({
    defaultValues: { amountText: hasBudget ? formatPriceInput(storedBudgetMinor, currency) : '' },
    resolver: zodResolver(createBudgetSchema(currency, groupingSeparator)),
  });
  const { isDirty } = useFormState({ control });
  const { sheetProps, leaveScreen } = useDiscardGuard(isDirty);
  const { saveBudget, isSaving } = useSaveBudget(currency);

  async function saveAndLeave(budgetMinor: number | null): Promise<void> {
    if (await saveBudget(budgetMinor)) leaveScreen();
  }

  const submitForm = handleSubmit(({ budgetMinor }) => saveAndLeave(budgetMinor));

  return (
    <Screen>
      <StackHeader title={t('budget.title')} backKind="close" onBack={closeScreen} />
      <FormLayout
        footer={
          <Button
            label={t('common:save')}
            onPress={() => submitForm()}
            isLoading={isSaving}
            className="grow"
          />
        }
      >
        <BudgetAmountCard control={control} currency={currency} onSubmit={() => submitForm()} />
        <AppText variant="caption" tone="muted" className="px-1">
          {t('budget.explanation')}
        </AppText>
        {hasBudget && (
          <Button
            variant="dangerText"
            label={t('budget.remove')}
            onPress={() => saveAndLeave(null)}
          />
        )}
      </FormLayout>
      <DiscardSheet {...sheetProps} />
    </Screen>
  );
}
