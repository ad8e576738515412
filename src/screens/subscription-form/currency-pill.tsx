import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';

import type { CurrencyCode } from '@/domain/currency';
import { AppText } from '@/shared/ui/app-text';
import { Icon } from '@/shared/ui/icon';
import { CurrencySelect } from '@/widgets/currency-select';

interface CurrencyPillProps {
  currency: CurrencyCode;
  onChange: (currency: CurrencyCode) => void;
}

export function CurrencyPill({ currency, onChange }: CurrencyPillProps): ReactElement {
  const { t } = useTranslation(['form', 'ui']);

  return (
    <CurrencySelect
      value={currency}
      onChange={onChange}
      renderTrigger={(openList) => (
        <Pressable
          role="button"
          aria-label={t('ui:fieldWithValue', { label: t('price.currency'), value: currency })}
          onPress={openList}
          className="min-h-touch flex-row items-center gap-1.5 rounded-full bg-raised px-4 active:opacity-70"
        >
          <AppText variant="caption" weight="semibold">
            {currency}
          </AppText>
          <Icon name="chevron-down" size={14} />
        </Pressable>
      )}
    />
  );
}
