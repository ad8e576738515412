import { MILLISECONDS_PER_DAY, type IsoDate, type TimeOfDay } from './iso-date';

interface ZoneCache {
  formatter: Intl.DateTimeFormat;
  offsetsByUtcMidnight: Map<number, number>;
}

export interface ZonedDateTime {
  date: IsoDate;
  time: TimeOfDay;
}

const MILLISECONDS_PER_MINUTE = 60_000;
const zoneCaches = new Map<string, ZoneCache>();

// Every conversion goes through Intl, since Hermes's `Date` keeps a stale zone after travel.
function getZoneCache(timeZone: string): ZoneCache {
  let cache = zoneCaches.get(timeZone);
  if (!cache) {
    const formatter = new Intl.DateTimeFormat('en-US', {
      timeZone,
      hourCycle: 'h23',
      year: 'numeric',
      month: 'numeric',
      day: 'numeric',
      hour: 'numeric',
      minute: 'numeric',
    });
    cache = { formatter, offsetsByUtcMidnight: new Map() };
    zoneCaches.set(timeZone, cache);
  }
  return cache;
}

/** The zone's wall-clock minute at `timestamp`, encoded as if it were UTC. */
function getWallTimestamp(timestamp: number, timeZone: string): number {
  const parts = getZoneCache(timeZone).formatter.formatToParts(timestamp);
  const readPart = (type: Intl.DateTimeFormatPartTypes): number =>
    Number(parts.find((part) => part.type === type)?.value);
  return Date.UTC(
    readPart('year'),
    readPart('month') - 1,
    readPart('day'),
    // On Android, Hermes requests ICU's 1-24 hour symbol even for the h23 cycle.
    readPart('hour') % 24,
    readPart('minute'),
  );
}

function getOffsetAtUtcMidnight(utcMidnight: number, timeZone: string): number {
  const { offsetsByUtcMidnight } = getZoneCache(timeZone);
  let offset = offsetsByUtcMidnight.get(utcMidnight);
  if (offset === undefined) {
    offset = getWallTimestamp(utcMidnight, timeZone) - utcMidnight;
    offsetsByUtcMidnight.set(utcMidnight, offset);
  }
  return offset;
}

export function getZonedDateTime(instant: Date, timeZone: string): ZonedDateTime {
  const wallText = new Date(getWallTimestamp(instant.getTime(), timeZone)).toISOString();
  return { date: wallText.slice(0, 10), time: wallText.slice(11, 16) };
}

export function getZonedDate(instant: Date, timeZone: string): IsoDate {
  return getZonedDateTime(instant, timeZone).date;
}

/**
 * A `time` that a daylight-saving change skips moves forward by the gap; one that occurs twice
 * resolves to its first occurrence.
 */
export function getZonedInstant(date: IsoDate, time: TimeOfDay, timeZone: string): Date {
  const utcMidnight = Date.parse(date);
  const minuteOfDay = Number(time.slice(0, 2)) * 60 + Number(time.slice(3));
  const wallTimestamp = utcMidnight + minuteOfDay * MILLISECONDS_PER_MINUTE;
  const byEarlierOffset =
    wallTimestamp - getOffsetAtUtcMidnight(utcMidnight - MILLISECONDS_PER_DAY, timeZone);
  const byLaterOffset =
    wallTimestamp - getOffsetAtUtcMidnight(utcMidnight + 2 * MILLISECONDS_PER_DAY, timeZone);
  const isAfterTransition =
    byEarlierOffset !== byLaterOffset &&
    getWallTimestamp(byEarlierOffset, timeZone) !== wallTimestamp &&
    getWallTimestamp(byLaterOffset, timeZone) === wallTimestamp;
  return new Date(isAfterTransition ? byLaterOffset : byEarlierOffset);
}
