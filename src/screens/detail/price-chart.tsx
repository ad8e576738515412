import { useId, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Circle, Defs, G, LinearGradient, Path, Stop, Text } from 'react-native-svg';

import { createPriceSeries, type PriceEntry, type PricePoint } from '@/domain/price-timeline';
import { useFormatters } from '@/shared/i18n/use-formatters';
import { useLabels } from '@/shared/i18n/use-labels';
import { FONT_FAMILIES } from '@/shared/theme/tokens';
import { useTheme } from '@/shared/theme/use-theme';
import { AppText } from '@/shared/ui/app-text';

import {
  CHART_HEIGHT,
  LABEL_FONT_SIZE,
  calculateChartSteps,
  POINT_RADIUS,
} from './price-chart-layout';

interface PriceChartProps {
  entries: readonly PriceEntry[];
}

/** Used until the first layout. */
const INITIAL_WIDTH = 320;

export function PriceChart({ entries }: PriceChartProps): ReactElement {
  const { t } = useTranslation('detail');
  const { formatAmount, formatDate, formatMoney } = useFormatters();
  const { getCycleLabel } = useLabels();
  const { colors } = useTheme();
  const gradientId = useId();
  const [width, setWidth] = useState(INITIAL_WIDTH);
  const hasSeveralCurrencies = new Set(entries.map(({ currency }) => currency)).size > 1;
  const formatLabel = hasSeveralCurrencies ? formatMoney : formatAmount;
  const steps = calculateChartSteps(createPriceSeries(entries), width, ({ amountMinor, entry }) =>
    formatLabel(amountMinor, entry.currency),
  );
  const pastSteps = steps.filter(({ point }) => point.entry.phase !== 'upcoming');
  const areaPath = pastSteps
    .map(({ x, y, endX }) => `M ${x} ${y} H ${endX} V ${CHART_HEIGHT} H ${x} Z`)
    .join(' ');

  function describePoint({ entry, isMonthlyEquivalent }: PricePoint): string {
    return t(isMonthlyEquivalent ? 'history.chartEntryWithCycle' : 'history.chartEntry', {
      price: formatMoney(entry.priceMinor, entry.currency),
      cycle: getCycleLabel(entry.cycle),
      date: formatDate(entry.effectiveFrom),
    });
  }

  return (
    <View className="gap-1 pb-1">
      <View
        accessible
        role="img"
        aria-label={t('history.chartLabel', {
          entries: steps.map(({ point }) => describePoint(point)).join('; '),
        })}
        // A screen that is covered by another can report a width of 0.
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width || INITIAL_WIDTH)}
      >
        <Svg width="100%" height={CHART_HEIGHT}>
          <Defs>
            <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
              <Stop offset="0" stopColor={colors.accent} stopOpacity={0.28} />
              <Stop offset="1" stopColor={colors.accent} stopOpacity={0} />
            </LinearGradient>
          </Defs>
          <Path d={areaPath} fill={`url(#${gradientId})`} />
          {steps.map(({ point: { entry }, linePath }) => (
            <Path
              key={entry.id}
              d={linePath}
              fill="none"
              stroke={colors.accent}
              strokeWidth={2}
              strokeLinecap="round"
              strokeDasharray={entry.phase === 'upcoming' ? [2, 5] : undefined}
            />
          ))}
          {steps.map(({ point: { entry }, x, y, label }) => (
            <G key={entry.id}>
              <Circle
                testID="price-point"
                cx={x}
                cy={y}
                r={POINT_RADIUS}
                fill={entry.phase === 'current' ? colors.accent : colors.card}
                stroke={colors.accent}
                strokeWidth={2}
              />
              {label && (
                <Text
                  x={label.x}
                  y={y - 2.5 * POINT_RADIUS}
                  fill={colors.muted}
                  fontFamily={FONT_FAMILIES.medium}
                  fontSize={LABEL_FONT_SIZE}
                >
                  {label.text}
                </Text>
              )}
            </G>
          ))}
        </Svg>
      </View>
      {steps.some(({ point }) => point.isMonthlyEquivalent) && (
        <AppText variant="caption" tone="muted" className="pb-2">
          {t('history.monthlyEquivalent')}
        </AppText>
      )}
    </View>
  );
}
