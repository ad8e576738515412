import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { IsoDate } from '@/domain/iso-date';

import { Button } from './button';
import { Chip } from './chip';
import { MonthGrid } from './month-grid';
import { Sheet } from './sheet';

export interface DatePickerOptions {
  value: IsoDate | null;
  today: IsoDate;
  onChange: (date: IsoDate) => void;
  /** Adds a Clear button while there is a value. */
  onClear?: () => void;
  quickChoices?: readonly { label: string; date: IsoDate }[];
  minDate?: IsoDate;
}

interface DatePickerProps extends DatePickerOptions {
  /** Called before `onChange` and `onClear`. */
  onClose: () => void;
}

interface DatePickerSheetProps extends DatePickerProps {
  isOpen: boolean;
  title: string;
  message?: string;
}

export function DatePickerSheet({
  isOpen,
  title,
  message,
  ...pickerProps
}: DatePickerSheetProps): ReactElement {
  return (
    <Sheet isOpen={isOpen} onClose={pickerProps.onClose} title={title} message={message}>
      <DatePicker {...pickerProps} />
    </Sheet>
  );
}

function DatePicker({
  value,
  today,
  onChange,
  onClear,
  onClose,
  quickChoices,
  minDate,
}: DatePickerProps): ReactElement {
  const { t } = useTranslation('ui');
  const [month, setMonth] = useState(value ?? (minDate && minDate > today ? minDate : today));
  const availableChoices = quickChoices?.filter(({ date }) => !minDate || date >= minDate);

  function selectDate(date: IsoDate): void {
    onClose();
    onChange(date);
  }

  return (
    <View className="-mt-1 gap-2">
      <View className="flex-row flex-wrap gap-x-2">
        {availableChoices?.map(({ label, date }) => (
          <Chip
            key={label}
            variant="tinted"
            label={label}
            isSelected={date === value}
            onPress={() => selectDate(date)}
          />
        ))}
      </View>
      {/* The height of six weeks, so that the step buttons stay in position between months. */}
      <View className="-mx-3.5 min-h-[336px]">
        <MonthGrid
          month={month}
          onMonthChange={setMonth}
          hasYearSteps
          today={today}
          selectedDate={value}
          onSelectDate={selectDate}
          minDate={minDate}
        />
      </View>
      {onClear && value !== null && (
        <Button
          variant="secondary"
          label={t('calendar.clearDate')}
          onPress={() => {
            onClose();
            onClear();
          }}
        />
      )}
    </View>
  );
}
