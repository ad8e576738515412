import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';

import type { TimeOfDay } from '@/domain/iso-date';
import { useTheme } from '@/shared/theme/use-theme';

import { Button } from './button';
import { Sheet } from './sheet';
import type { TimePickerProps } from './time-picker-props';

type OpenPickerProps = Omit<TimePickerProps, 'isOpen'>;

// The pickers run in UTC, because Hermes keeps the old zone after the device's zone changes.
const PICKER_TIME_ZONE = 'UTC';

function convertTimeToDate(time: TimeOfDay): Date {
  return new Date(`2020-01-15T${time}:00Z`);
}

function convertDateToTime(date: Date): TimeOfDay {
  return date.toISOString().slice(11, 16);
}

export function SystemTimePicker({ isOpen, ...pickerProps }: TimePickerProps): ReactElement | null {
  if (!isOpen) return null;
  return Platform.OS === 'android' ? (
    <AndroidTimeDialog {...pickerProps} />
  ) : (
    <IosTimeSheet {...pickerProps} />
  );
}

function AndroidTimeDialog({ value, onConfirm, onClose }: OpenPickerProps): null {
  const closeDialog = useEffectEvent((pickedDate?: Date) => {
    onClose();
    if (pickedDate) onConfirm(convertDateToTime(pickedDate));
  });

  useEffect(() => {
    DateTimePickerAndroid.open({
      mode: 'time',
      value: convertTimeToDate(value),
      timeZoneName: PICKER_TIME_ZONE,
      onValueChange: (_event, pickedDate) => closeDialog(pickedDate),
      onDismiss: () => closeDialog(),
    });
    return () => void DateTimePickerAndroid.dismiss('time');
  }, [value]);

  return null;
}

function IosTimeSheet({ value, onConfirm, onClose }: OpenPickerProps): ReactElement {
  const { t } = useTranslation('ui');
  const { scheme } = useTheme();
  const [draftTime, setDraftTime] = useState(value);

  return (
    <Sheet isOpen onClose={onClose} title={t('timePickerTitle')} isContentDraggable={false}>
      <View className="items-center">
        <DateTimePicker
          mode="time"
          display="spinner"
          themeVariant={scheme}
          value={convertTimeToDate(draftTime)}
          timeZoneName={PICKER_TIME_ZONE}
          onValueChange={(_event, pickedDate) => setDraftTime(convertDateToTime(pickedDate))}
        />
      </View>
      <Button
        label={t('done')}
        onPress={() => {
          onClose();
          onConfirm(draftTime);
        }}
      />
    </Sheet>
  );
}
