import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { PriceErrorCode } from '@/domain/price-parser';
import { useFormatters } from '@/shared/i18n/use-formatters';
import { TYPE_SCALE } from '@/shared/theme/tokens';
import { AppText } from '@/shared/ui/app-text';
import { AppTextInput } from '@/shared/ui/app-text-input';
import { FieldError } from '@/shared/ui/field-error';
import { GradientCard } from '@/shared/ui/gradient-card';
import { useIsNarrowLayout } from '@/shared/ui/use-narrow-layout';
import { usePriceErrorText } from '@/widgets/use-price-error-text';

import { CostPreview } from './cost-preview';
import { CurrencyPill } from './currency-pill';
import { ScrollAnchor } from './scroll-anchor';
import { useFormField } from './use-form-field';

/** The characters that fit beside the currency pill at full size on a 320-point screen. */
const FULL_SIZE_LENGTH = 6;
const MIN_FONT_SIZE = 22;

function getPriceFontSize(priceText: string): number {
  const scale = FULL_SIZE_LENGTH / Math.max(priceText.length, FULL_SIZE_LENGTH);
  return Math.max(MIN_FONT_SIZE, Math.round(TYPE_SCALE.display.fontSize * scale));
}

export function PriceCard(): ReactElement {
  const { t } = useTranslation('form');
  const { formatPriceInput } = useFormatters();
  const getPriceErrorText = usePriceErrorText();
  const { value: priceText, errorCode, onChange, registerInput } = useFormField('priceText');
  const { value: currency, onChange: changeCurrency } = useFormField('currency');
  const isNarrow = useIsNarrowLayout();
  const errorText = errorCode && getPriceErrorText(errorCode as PriceErrorCode, currency);

  return (
    <ScrollAnchor fieldName="priceText">
      <GradientCard hasError={errorText !== undefined} className="py-4">
        <AppText variant="label">{t('price.label')}</AppText>
        <View className="flex-row flex-wrap items-center gap-x-2">
          <AppTextInput
            ref={registerInput}
            variant="display"
            aria-label={t('price.label')}
            accessibilityHint={errorText}
            placeholder={formatPriceInput(0, currency)}
            value={priceText}
            onChangeText={onChange}
            inputMode="decimal"
            returnKeyType="done"
            autoComplete="off"
            className={isNarrow ? 'min-h-[50px] w-full py-0' : 'min-h-[50px] flex-1 py-0'}
            style={{ fontSize: getPriceFontSize(priceText) }}
          />
          <CurrencyPill currency={currency} onChange={changeCurrency} />
        </View>
        {errorText ? <FieldError message={errorText} /> : <CostPreview />}
      </GradientCard>
    </ScrollAnchor>
  );
}
