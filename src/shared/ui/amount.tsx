import type { ReactElement } from 'react';

import type { CurrencyCode } from '@/domain/currency';
import { useFormatters } from '@/shared/i18n/use-formatters';
import type { Tone } from '@/shared/theme/tokens';

import { AppText } from './app-text';

interface AmountProps {
  amountMinor: number;
  currency: CurrencyCode;
  size?: keyof typeof AMOUNT_SIZES;
  tone?: Tone;
}

/** A number with more characters than `fittingLength` shrinks to keep the same width. */
const AMOUNT_SIZES = {
  row: { variant: 'body', numberSize: 15, codeSize: 11, fittingLength: Infinity },
  secondary: { variant: 'headline', numberSize: 21, codeSize: 13, fittingLength: 10 },
  hero: { variant: 'display', numberSize: 34, codeSize: 18, fittingLength: 6 },
  large: { variant: 'display', numberSize: 40, codeSize: 20, fittingLength: 7 },
} as const;
const MIN_SCALE = 0.6;

export function Amount({ amountMinor, currency, size = 'row', tone }: AmountProps): ReactElement {
  const numberText = useFormatters().formatAmount(amountMinor, currency);
  const { variant, numberSize, codeSize, fittingLength } = AMOUNT_SIZES[size];
  const scale = Math.max(MIN_SCALE, Math.min(1, fittingLength / numberText.length));

  return (
    <AppText
      variant={variant}
      weight={size === 'row' ? 'semibold' : 'bold'}
      tone={tone}
      isTabular
      style={{ fontSize: Math.round(numberSize * scale) }}
    >
      <AppText
        variant={variant}
        weight="medium"
        tone="muted"
        style={{
          fontSize: Math.max(AMOUNT_SIZES.row.codeSize, Math.round(codeSize * scale)),
          letterSpacing: 0,
        }}
      >
        {`${currency} `}
      </AppText>
      {numberText}
    </AppText>
  );
}
