import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CURRENCY_CODES, type CurrencyCode } from '@/domain/currency';
import { useLabels } from '@/shared/i18n/use-labels';
import { SelectField, type TriggerRenderer } from '@/shared/ui/select-field';
import { useData } from '@/stores/app-context';

interface CurrencySelectProps {
  value: CurrencyCode;
  onChange: (currency: CurrencyCode) => void;
  /** Defaults to "Currency". */
  label?: string;
  renderTrigger: TriggerRenderer;
}

export function CurrencySelect({ label, ...selectProps }: CurrencySelectProps): ReactElement {
  const { t } = useTranslation('form');
  const { getCurrencyName } = useLabels();
  const subscriptions = useData((state) => state.subscriptions);
  const defaultCurrency = useData((state) => state.settings.defaultCurrency);

  // The currencies in use come first.
  const usedCurrencies = subscriptions.map(({ currency }) => currency);
  const currencies = new Set([defaultCurrency, ...usedCurrencies, ...CURRENCY_CODES]);
  const options = [...currencies].map((currency) => ({
    value: currency,
    label: currency,
    description: getCurrencyName(currency),
  }));

  return <SelectField {...selectProps} label={label ?? t('price.currency')} options={options} />;
}
