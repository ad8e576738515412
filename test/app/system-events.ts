import { act } from '@testing-library/react-native';

import type { ReminderResponse } from '@/services/reminders/reminder-scheduler';
import type { FakeClock } from '@dev/stand-ins/fake-clock';
import type { FakeScheduler } from '@dev/stand-ins/fake-scheduler';

import { flushAsyncWork } from './controls';

/** Delivers a tap on a notification or on one of its buttons. */
export async function sendResponse(scheduler: FakeScheduler, response: ReminderResponse) {
  await act(() => scheduler.simulateResponse(response));
  await flushAsyncWork();
}

/** Sets the clock while the app is in the background, then returns to the foreground. */
export async function setClock({ clock }: { clock: FakeClock }, instant: string) {
  clock.setNow(new Date(instant));
  await act(() => clock.simulateForeground());
  await flushAsyncWork();
}
