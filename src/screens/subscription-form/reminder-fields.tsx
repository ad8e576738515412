import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';

import { useFormatters } from '@/shared/i18n/use-formatters';
import { AppText } from '@/shared/ui/app-text';
import { Button } from '@/shared/ui/button';
import { useServices } from '@/stores/app-context';
import { OffsetPicker } from '@/widgets/offset-picker/offset-picker';

import { ReminderStatus } from './reminder-status';
import { useFormField } from './use-form-field';

interface ReminderFieldsProps {
  isCanceled: boolean;
}

export function ReminderFields({ isCanceled }: ReminderFieldsProps): ReactElement {
  const { t } = useTranslation('form');
  const { formatTime } = useFormatters();
  const { TimePicker } = useServices();
  const { value: offsets, onChange: changeOffsets } = useFormField('reminderOffsets');
  const { value: time, onChange: changeTime } = useFormField('reminderTime');
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  return (
    <View>
      <View className="-mb-2.5 -mt-3 flex-row items-center justify-between gap-3">
        <AppText variant="caption" weight="medium" tone="muted" className="shrink py-3">
          {t('offsets.label')}
        </AppText>
        <Button
          variant="text"
          size="compact"
          label={t('reminders.time', { time: formatTime(time) })}
          aria-label={t('reminders.timeLabel', { time: formatTime(time) })}
          onPress={() => {
            Keyboard.dismiss();
            setIsPickerOpen(true);
          }}
        />
      </View>
      <OffsetPicker offsets={offsets} onChange={changeOffsets} />
      <ReminderStatus isCanceled={isCanceled} />
      <TimePicker
        isOpen={isPickerOpen}
        value={time}
        onConfirm={changeTime}
        onClose={() => setIsPickerOpen(false)}
      />
    </View>
  );
}
