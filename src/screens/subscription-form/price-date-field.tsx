import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { FormValues } from '@/domain/form/form-values';
import { getNextBillingDate } from '@/domain/key-date';
import { parsePrice } from '@/domain/price-parser';
import type { Subscription } from '@/domain/subscription';
import { useFormatters } from '@/shared/i18n/use-formatters';
import { DateField } from '@/shared/ui/date-field';
import { useData } from '@/stores/app-context';

import { useFormField } from './use-form-field';

interface PriceDateFieldProps {
  original: Subscription;
}

/** Appears once the price or the currency differs from the stored one. */
export function PriceDateField({ original }: PriceDateFieldProps): ReactElement | null {
  const { t } = useTranslation('form');
  const { groupingSeparator } = useFormatters();
  const today = useData((state) => state.today);
  const { value, onChange } = useFormField('priceEffectiveFrom');
  const isPriceChanged = useWatch({
    compute: ({ priceText, currency }: FormValues) => {
      const price = parsePrice(priceText, currency, groupingSeparator);
      const isSameAmount = price.success && price.priceMinor === original.priceMinor;
      return !isSameAmount || currency !== original.currency;
    },
  });
  if (!isPriceChanged) return null;

  const date = value ?? today;
  return (
    <DateField
      label={t('price.effectiveFrom')}
      hint={t(date > today ? 'price.upcomingHint' : 'price.historyHint')}
      value={date}
      today={today}
      onChange={onChange}
      quickChoices={[
        { label: t('dates.today'), date: today },
        { label: t('dates.nextRenewal'), date: getNextBillingDate(original) },
      ]}
    />
  );
}
