import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { CurrencyCode } from '@/domain/currency';
import type { BudgetErrorCode, BudgetFormOutput, BudgetFormValues } from '@/domain/spending/budget';
import { useFormatters } from '@/shared/i18n/use-formatters';
import { AppText } from '@/shared/ui/app-text';
import { AppTextInput } from '@/shared/ui/app-text-input';
import { FieldError } from '@/shared/ui/field-error';
import { GradientCard } from '@/shared/ui/gradient-card';
import { usePriceErrorText } from '@/widgets/use-price-error-text';

import { CurrentTotal } from './current-total';

interface BudgetAmountCardProps {
  control: Control<BudgetFormValues, unknown, BudgetFormOutput>;
  currency: CurrencyCode;
  onSubmit: () => void;
}

export function BudgetAmountCard({
  control,
  currency,
  onSubmit,
}: BudgetAmountCardProps): ReactElement {
  const { t } = useTranslation('spending');
  const { formatPriceInput } = useFormatters();
  const getPriceErrorText = usePriceErrorText();
  const {
    field: { ref: inputRef, value: amountText, onChange: changeAmountText },
    fieldState: { error },
  } = useController({ control, name: 'amountText' });

  function getErrorText(errorCode: BudgetErrorCode): string {
    if (errorCode === 'required' || errorCode === 'notPositive') return t(`budget.${errorCode}`);
    return getPriceErrorText(errorCode, currency);
  }

  const label = t('budget.amountLabel', { currency });
  const errorText = error && getErrorText(error.message as BudgetErrorCode);

  return (
    <GradientCard hasError={errorText !== undefined}>
      <AppText variant="label">{label}</AppText>
      <AppTextInput
        ref={inputRef}
        variant="display"
        aria-label={label}
        accessibilityHint={errorText}
        placeholder={formatPriceInput(0, currency)}
        value={amountText}
        onChangeText={changeAmountText}
        onSubmitEditing={onSubmit}
        inputMode="decimal"
        returnKeyType="done"
        autoComplete="off"
        autoFocus
        className="min-h-field py-0"
      />
      {errorText ? <FieldError message={errorText} /> : <CurrentTotal currency={currency} />}
    </GradientCard>
  );
}
