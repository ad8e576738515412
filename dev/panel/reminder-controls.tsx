import { useState, useSyncExternalStore, type ReactElement } from 'react';

import { MILLISECONDS_PER_DAY } from '@/domain/iso-date';
import type { ReminderPermission, ReminderResponse } from '@/services/reminders/reminder-scheduler';
import { Chip } from '@/shared/ui/chip';
import type { Fakes } from '@dev/dev-environment';

import { NotificationList } from './notification-list';
import { PanelSection } from './panel-section';

interface ReminderControlsProps {
  fakes: Fakes;
  onTap: () => void;
}

const DAY_STEPS = [-1, 1, 7, 30];
const PERMISSIONS: ReminderPermission[] = ['undetermined', 'granted', 'denied'];

export function ReminderControls({ fakes, onTap }: ReminderControlsProps): ReactElement {
  const { clock, scheduler } = fakes;
  const pending = useSyncExternalStore(scheduler.subscribeToChanges, () => scheduler.pending);
  const delivered = useSyncExternalStore(scheduler.subscribeToChanges, () => scheduler.delivered);
  const permission = useSyncExternalStore(scheduler.subscribeToChanges, () => scheduler.permission);
  const [now, setNow] = useState(() => clock.getNow());

  function moveClock(instant: Date): void {
    scheduler.advanceTo(instant);
    clock.simulateForeground();
    setNow(instant);
  }

  function changePermission(newPermission: ReminderPermission): void {
    scheduler.setPermission(newPermission);
    clock.simulateForeground();
  }

  function tapNotification(id: string, action: ReminderResponse['action']): void {
    scheduler.simulateTap(id, action);
    onTap();
  }

  return (
    <>
      <PanelSection title={`Clock: ${now.toLocaleString()}`}>
        {DAY_STEPS.map((dayCount) => (
          <Chip
            key={dayCount}
            label={`${dayCount > 0 ? '+' : ''}${dayCount} d`}
            onPress={() => moveClock(new Date(now.getTime() + dayCount * MILLISECONDS_PER_DAY))}
          />
        ))}
      </PanelSection>
      <PanelSection title="Notification permission">
        {PERMISSIONS.map((option) => (
          <Chip
            key={option}
            role="radio"
            label={option}
            isSelected={option === permission}
            onPress={() => changePermission(option)}
          />
        ))}
      </PanelSection>
      <NotificationList title="Delivered" notifications={delivered} onTap={tapNotification} />
      <NotificationList
        title="Pending"
        notifications={pending}
        onTap={tapNotification}
        onFire={moveClock}
      />
    </>
  );
}
