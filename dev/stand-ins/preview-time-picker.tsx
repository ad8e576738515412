import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/shared/ui/app-text';
import { Button } from '@/shared/ui/button';
import { IconButton } from '@/shared/ui/icon-button';
import { Sheet } from '@/shared/ui/sheet';
import type { TimePickerProps } from '@/shared/ui/time-picker-props';

interface StepperProps {
  unitName: 'hour' | 'minute';
  value: number;
  step: number;
  modulus: number;
  onChange: (value: number) => void;
}

function formatTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

function Stepper({ unitName, value, step, modulus, onChange }: StepperProps): ReactElement {
  return (
    <View className="w-20 items-center gap-2">
      <IconButton
        icon="chevron-up"
        label={`Increase ${unitName}`}
        onPress={() => onChange((value + step) % modulus)}
      />
      <AppText variant="display" isTabular>
        {formatTwoDigits(value)}
      </AppText>
      <IconButton
        icon="chevron-down"
        label={`Decrease ${unitName}`}
        onPress={() => onChange((value - step + modulus) % modulus)}
      />
    </View>
  );
}

function TimeSteppers({ value, onConfirm, onClose }: TimePickerProps): ReactElement {
  const { t } = useTranslation('ui');
  const [hour, setHour] = useState(Number(value.slice(0, 2)));
  const [minute, setMinute] = useState(Number(value.slice(3)));

  function confirmTime(): void {
    onClose();
    onConfirm(`${formatTwoDigits(hour)}:${formatTwoDigits(minute)}`);
  }

  return (
    <>
      <View className="flex-row items-center justify-center py-2">
        <Stepper unitName="hour" value={hour} step={1} modulus={24} onChange={setHour} />
        <AppText variant="display" tone="muted">
          :
        </AppText>
        <Stepper unitName="minute" value={minute} step={5} modulus={60} onChange={setMinute} />
      </View>
      <Button label={t('done')} onPress={confirmTime} />
    </>
  );
}

/** Stands in for the system time picker, which a browser lacks. */
export function PreviewTimePicker(props: TimePickerProps): ReactElement {
  const { t } = useTranslation('ui');

  return (
    <Sheet isOpen={props.isOpen} onClose={props.onClose} title={t('timePickerTitle')}>
      <TimeSteppers {...props} />
    </Sheet>
  );
}
