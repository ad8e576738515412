import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { CurrencyCode } from '@/domain/currency';
import { Chip } from '@/shared/ui/chip';
import { ChipRow } from '@/shared/ui/chip-row';

interface CurrencyChipsProps {
  currencies: readonly CurrencyCode[];
  selectedCurrency: CurrencyCode;
  onSelect: (currency: CurrencyCode) => void;
}

export function CurrencyChips({
  currencies,
  selectedCurrency,
  onSelect,
}: CurrencyChipsProps): ReactElement {
  const { t } = useTranslation('spending');

  return (
    <View className="-my-1">
      <ChipRow label={t('currencies')} role="radiogroup">
        {currencies.map((currency) => (
          <Chip
            key={currency}
            role="radio"
            label={currency}
            isSelected={currency === selectedCurrency}
            onPress={() => onSelect(currency)}
          />
        ))}
      </ChipRow>
    </View>
  );
}
