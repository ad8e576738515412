import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { TimeOfDay } from '@/domain/iso-date';
import { useWrite } from '@/features/use-write';
import { useFormatters } from '@/shared/i18n/use-formatters';
import { useLabels } from '@/shared/i18n/use-labels';
import { ListGroup } from '@/shared/ui/list-group';
import { ListRow } from '@/shared/ui/list-row';
import { showToast } from '@/shared/ui/toast';
import { useData, useReminders, useServices } from '@/stores/app-context';
import { selectReminderWarning } from '@/stores/reminder.store';

const STATUS_TONES = {
  granted: 'success',
  denied: 'danger',
  undetermined: 'muted',
  failed: 'warning',
} as const;

export function ReminderSettings(): ReactElement {
  const { t } = useTranslation(['settings', 'reminders']);
  const navigation = useNavigation();
  const { formatTime } = useFormatters();
  const { getOffsetsLabel } = useLabels();
  const { TimePicker } = useServices();
  const { runWrite } = useWrite();
  const defaultOffsets = useData((state) => state.settings.defaultOffsets);
  const defaultTime = useData((state) => state.settings.defaultTime);
  const updateSettings = useData((state) => state.updateSettings);
  const status = useReminders((state) =>
    selectReminderWarning(state) === 'failed' ? 'failed' : state.permission,
  );
  const [isTimePickerOpen, setIsTimePickerOpen] = useState(false);

  async function saveDefaultTime(time: TimeOfDay): Promise<void> {
    if (await runWrite(() => updateSettings({ defaultTime: time }))) {
      showToast({ message: t('defaultTimeSaved', { time: formatTime(time) }) });
    }
  }

  return (
    <>
      <ListGroup title={t('groups.reminders')}>
        <ListRow
          icon="notifications"
          label={t('reminders:title')}
          value={t(`reminders:status.${status}`)}
          valueTone={STATUS_TONES[status]}
          onPress={() => navigation.navigate('Notifications')}
        />
        <ListRow
          icon="alarm"
          label={t('defaultOffsets.title')}
          value={getOffsetsLabel(defaultOffsets)}
          onPress={() => navigation.navigate('DefaultOffsets')}
        />
        <ListRow
          icon="time"
          label={t('defaultTime')}
          value={formatTime(defaultTime)}
          onPress={() => setIsTimePickerOpen(true)}
        />
      </ListGroup>
      <TimePicker
        isOpen={isTimePickerOpen}
        value={defaultTime}
        onConfirm={saveDefaultTime}
        onClose={() => setIsTimePickerOpen(false)}
      />
    </>
  );
}
