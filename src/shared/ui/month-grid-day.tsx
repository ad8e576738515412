import { createContext, use, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { getDayOfMonth, type IsoDate } from '@/domain/iso-date';
import { useFormatters } from '@/shared/i18n/use-formatters';
import { playHaptic } from '@/shared/theme/haptics';

import { AppText } from './app-text';
import { joinClassNames } from './class-names';

export interface DayMarker {
  /** The first three are drawn below the day's number. */
  dotColors: readonly string[];
  /** What the dots mean, read by screen readers after the date. */
  label: string;
}

export interface DayOptions {
  today: IsoDate;
  selectedDate: IsoDate | null;
  onSelectDate: (date: IsoDate) => void;
  minDate?: IsoDate;
  markers?: Readonly<Record<IsoDate, DayMarker>>;
}

interface MonthGridDayProps {
  date?: { dateString: IsoDate };
}

const MAX_DOT_COUNT = 3;

const DAY_STYLES = {
  selected: { className: 'bg-accent', tone: 'onAccent', weight: 'bold' },
  today: { className: 'bg-accent/15', tone: 'accent', weight: 'bold' },
  regular: { className: undefined, tone: 'foreground', weight: 'medium' },
} as const;

/** The calendar library passes only its own props to a day, so the options arrive by context. */
export const DayOptionsContext = createContext<DayOptions | null>(null);

export function MonthGridDay({ date: dateData }: MonthGridDayProps): ReactElement | null {
  const { t } = useTranslation('ui');
  const { formatLongDate } = useFormatters();
  const options = use(DayOptionsContext);
  if (!options || !dateData) return null;

  const date = dateData.dateString;
  const { today, selectedDate, onSelectDate, minDate, markers } = options;
  const marker = markers?.[date];
  const isSelected = date === selectedDate;
  const isDisabled = minDate !== undefined && date < minDate;
  const unselectedStyle = date === today ? DAY_STYLES.today : DAY_STYLES.regular;
  const { className, tone, weight } = isSelected ? DAY_STYLES.selected : unselectedStyle;
  const labelParts = [
    formatLongDate(date, today),
    date === today && t('calendar.today'),
    marker?.label,
  ];

  return (
    <Pressable
      role="button"
      aria-label={labelParts.filter(Boolean).join(', ')}
      aria-selected={isSelected}
      disabled={isDisabled}
      onPress={() => {
        playHaptic('light');
        onSelectDate(date);
      }}
      className={joinClassNames(
        'min-h-touch w-full items-center justify-center active:opacity-60',
        isDisabled && 'opacity-30',
      )}
    >
      <View
        className={joinClassNames(
          'h-chip w-chip items-center justify-center rounded-full',
          className,
        )}
      >
        <AppText tone={tone} weight={weight} maxFontSizeMultiplier={1.4}>
          {getDayOfMonth(date)}
        </AppText>
      </View>
      {markers && (
        <View className="h-3.5 flex-row gap-[3px] pt-0.5">
          {marker?.dotColors.slice(0, MAX_DOT_COUNT).map((backgroundColor, index) => (
            <View
              key={index}
              className="h-[5px] w-[5px] rounded-full"
              style={{ backgroundColor }}
            />
          ))}
        </View>
      )}
    </Pressable>
  );
}
