import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, View } from 'react-native';

import { addMonths, getMonthIndex, type IsoDate } from '@/domain/iso-date';
import { useFormatters } from '@/shared/i18n/use-formatters';

import { AppText } from './app-text';
import { IconButton } from './icon-button';

export interface MonthGridHeaderProps {
  /** Any date in the visible month. */
  month: IsoDate;
  onMonthChange: (month: IsoDate) => void;
  minDate?: IsoDate;
  hasYearSteps?: boolean;
}

const STEPS = {
  previousYear: { icon: 'play-back-outline', monthCount: -12 },
  previousMonth: { icon: 'chevron-back', monthCount: -1 },
  nextMonth: { icon: 'chevron-forward', monthCount: 1 },
  nextYear: { icon: 'play-forward-outline', monthCount: 12 },
} as const;

export function MonthGridHeader({
  month,
  onMonthChange,
  minDate,
  hasYearSteps = false,
}: MonthGridHeaderProps): ReactElement {
  const { t } = useTranslation('ui');
  const { formatMonthYear, getWeekdayNames, firstWeekday } = useFormatters();
  const weekdayNames = getWeekdayNames('short');
  const orderedNames = [
    ...weekdayNames.slice(firstWeekday),
    ...weekdayNames.slice(0, firstWeekday),
  ];

  function clampDate(date: IsoDate): IsoDate {
    return minDate && date < minDate ? minDate : date;
  }

  function renderStep(stepName: keyof typeof STEPS): ReactElement {
    const { icon, monthCount } = STEPS[stepName];
    const targetMonth = clampDate(addMonths(month, monthCount));

    return (
      <IconButton
        icon={icon}
        variant="plain"
        tone={Math.abs(monthCount) === 1 ? 'foreground' : 'muted'}
        label={t(`calendar.${stepName}`)}
        isDisabled={getMonthIndex(targetMonth) === getMonthIndex(month)}
        onPress={() => {
          onMonthChange(targetMonth);
          AccessibilityInfo.announceForAccessibility(formatMonthYear(targetMonth));
        }}
      />
    );
  }

  return (
    <View>
      <View className="flex-row items-center">
        {hasYearSteps && renderStep('previousYear')}
        {renderStep('previousMonth')}
        <AppText
          role="heading"
          variant="control"
          maxFontSizeMultiplier={1.3}
          className="flex-1 text-center"
        >
          {formatMonthYear(month)}
        </AppText>
        {renderStep('nextMonth')}
        {hasYearSteps && renderStep('nextYear')}
      </View>
      <View aria-hidden className="flex-row py-1.5">
        {orderedNames.map((weekdayName) => (
          <AppText
            key={weekdayName}
            variant="micro"
            tone="muted"
            maxFontSizeMultiplier={1.3}
            className="flex-1 text-center"
          >
            {weekdayName}
          </AppText>
        ))}
      </View>
    </View>
  );
}
