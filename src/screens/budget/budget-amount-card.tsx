import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { CurrencyCode } from '@/domain/currency';
import { calculateCurrencyTotals } from '@/domain/currency-totals';
import type { BudgetErrorCode, BudgetFormOutput, BudgetFormValues } from '@/domain/spending/budget';
import { useFormatters } from '@/shared/i18n/use-formatters';
import { AppText } from '@/shared/ui/app-text';
import { AppTextInput } from '@/shared/ui/app-text-input';
import { FieldError } from '@/shared/ui/field-error';
import { GradientCard } from '@/shared/ui/gradient-card';
import { useData } from '@/stores/app-context';
import { usePriceErrorText } from '@/widgets/currency-select/use-price-error-text';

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
  const { formatMoney, formatPriceInput } = useFormatters();
  const getPriceErrorText = usePriceErrorText();
  const subscriptions = useData((state) => state.subscriptions);
  const total = calculateCurrencyTotals(subscriptions, currency).find(
    (currencyTotal) => currencyTotal.currency === currency,
  );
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
  const hint = t('budget.currentTotal', {
    amount: formatMoney(total?.monthlyMinor ?? 0, currency),
  });

  return (
    <GradientCard hasError={errorText !== undefined}>
      <AppText variant="label">{label}</AppText>
      <AppTextInput
        ref={inputRef}
        variant="display"
        aria-label={label}
        accessibilityHint={errorText ?? hint}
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
      {errorText ? (
        <FieldError message={errorText} />
      ) : (
        <AppText variant="caption" tone="muted">
          {hint}
        </AppText>
      )}
    </GradientCard>
  );
}
