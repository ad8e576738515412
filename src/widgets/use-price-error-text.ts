import { useTranslation } from 'react-i18next';

import { getMaxPriceMinor, getMinorUnitDigits, type CurrencyCode } from '@/domain/currency';
import type { PriceErrorCode } from '@/domain/price-parser';
import { useFormatters } from '@/shared/i18n/use-formatters';

const EXAMPLE_PRICE_MINOR = 1299;

export function usePriceErrorText(): (errorCode: PriceErrorCode, currency: CurrencyCode) => string {
  const { t } = useTranslation('form');
  const { formatMoney, formatPriceInput } = useFormatters();

  return (errorCode, currency) => {
    switch (errorCode) {
      case 'invalid':
        return t('priceErrors.invalid', {
          example: formatPriceInput(EXAMPLE_PRICE_MINOR, currency),
        });
      case 'tooLarge':
        return t('priceErrors.tooLarge', {
          max: formatMoney(getMaxPriceMinor(currency), currency),
        });
      case 'tooManyDecimals': {
        const count = getMinorUnitDigits(currency);
        return count === 0
          ? t('priceErrors.noDecimals', { currency })
          : t('priceErrors.tooManyDecimals', { currency, count });
      }
      default:
        return t(`priceErrors.${errorCode}`);
    }
  };
}
