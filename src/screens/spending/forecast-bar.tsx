import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import type { CurrencyCode } from '@/domain/currency';
import type { ForecastMonth } from '@/domain/spending/forecast';
import { useFormatters } from '@/shared/i18n/use-formatters';
import { applyOpacity } from '@/shared/theme/color';
import { useTheme } from '@/shared/theme/use-theme';
import { AppText } from '@/shared/ui/app-text';

import { GrowingBar } from './growing-bar';

interface ForecastBarProps {
  month: ForecastMonth;
  highestMonth: ForecastMonth;
  currency: CurrencyCode;
}

const CHART_HEIGHT = 76;
const MIN_BAR_HEIGHT = 4;
const BAR_RADIUS = 5;
const REGULAR_BAR_OPACITY = 0.3;

export function ForecastBar({ month, highestMonth, currency }: ForecastBarProps): ReactElement {
  const { monthStart, totalMinor } = month;
  const navigation = useNavigation();
  const { formatMoney, formatMonth, formatMonthYear } = useFormatters();
  const { colors } = useTheme();
  const isHighest = month === highestMonth;
  const height = Math.round((totalMinor / highestMonth.totalMinor) * CHART_HEIGHT);
  const regularColor =
    totalMinor === 0 ? colors.border : applyOpacity(colors.accent, REGULAR_BAR_OPACITY);

  return (
    <Pressable
      role="button"
      aria-label={`${formatMonthYear(monthStart)}, ${formatMoney(totalMinor, currency)}`}
      onPress={() => navigation.navigate('MonthCharges', { monthStart, currency })}
      className="flex-1 gap-1.5 active:opacity-60"
    >
      <View className="items-center justify-end" style={{ height: CHART_HEIGHT }}>
        <GrowingBar
          direction="up"
          width="76%"
          height={Math.max(height, MIN_BAR_HEIGHT)}
          radius={BAR_RADIUS}
          color={isHighest ? colors.accent : regularColor}
        />
      </View>
      <AppText
        variant="micro"
        tone={isHighest ? 'accent' : 'muted'}
        maxFontSizeMultiplier={1.4}
        className="text-center"
      >
        {formatMonth(monthStart, 'narrow')}
      </AppText>
    </Pressable>
  );
}
