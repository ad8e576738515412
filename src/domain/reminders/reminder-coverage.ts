import { addDays, type TimeOfDay } from '../iso-date';
import { getKeyDate } from '../key-date';
import type { Subscription } from '../subscription';
import { sortOffsets } from '../subscription-editing';
import { LIMITS } from '../subscription-schema';
import { getZonedInstant, type ZonedDateTime } from '../time-zone';

type ReminderTiming = Pick<Subscription, 'reminderOffsets' | 'reminderTime'>;

interface ReminderFix extends ReminderTiming {
  /** The offset and the local time of the reminder that the new values give. */
  offset: number;
  reminder: ZonedDateTime;
}

export type ReminderCoverage =
  | { status: 'off' }
  | { status: 'covered'; reminder: ZonedDateTime }
  | { status: 'missed'; fix: ReminderFix | null };

const FIX_OFFSETS = [30, 14, 7, 3, 1, 0];
const FIX_TIMES: TimeOfDay[] = [
  ...Array.from({ length: 24 }, (_, hour) => `${String(hour).padStart(2, '0')}:00`),
  '23:55',
];
/** A proposed reminder must still be in the future once the user has finished the form. */
const FIX_LEAD_MILLISECONDS = 10 * 60_000;

/** Whether a reminder arrives for the current key date and, if none does, how to get one. */
export function getReminderCoverage(
  record: ReminderTiming & Pick<Subscription, 'nextRenewal' | 'trialEnd'>,
  now: Date,
  timeZone: string,
): ReminderCoverage {
  if (record.reminderOffsets.length === 0) return { status: 'off' };
  const keyDate = getKeyDate(record);
  const offsets = sortOffsets(record.reminderOffsets);
  const getLeadMilliseconds = (offset: number, time: TimeOfDay): number =>
    getZonedInstant(addDays(keyDate, -offset), time, timeZone).getTime() - now.getTime();

  const upcomingOffset = offsets.find(
    (offset) => getLeadMilliseconds(offset, record.reminderTime) > 0,
  );
  if (upcomingOffset !== undefined) {
    const reminder = { date: addDays(keyDate, -upcomingOffset), time: record.reminderTime };
    return { status: 'covered', reminder };
  }

  const option = [
    ...FIX_OFFSETS.map((offset) => ({ offset, time: record.reminderTime })),
    ...FIX_TIMES.map((time) => ({ offset: 0, time })),
  ].find(({ offset, time }) => getLeadMilliseconds(offset, time) >= FIX_LEAD_MILLISECONDS);
  if (!option) return { status: 'missed', fix: null };

  const { offset, time } = option;
  // The entered offsets still serve later cycles, so one is replaced only when the list is full.
  const keptOffsets = offsets
    .filter((enteredOffset) => enteredOffset !== offset)
    .slice(0, LIMITS.reminderOffsetCount - 1);
  const fix = {
    reminderOffsets: [...keptOffsets, offset],
    reminderTime: time,
    offset,
    reminder: { date: addDays(keyDate, -offset), time },
  };
  return { status: 'missed', fix };
}
