import { format, parseISO } from 'date-fns';

import { resolveTimeZone } from './timeZones';

/** An ISO 8601 timestamp, epoch milliseconds or a Date. */
export type Instant = string | number | Date;

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

const zoneFormatters = new Map<string, Intl.DateTimeFormat>();

export function getEpochMs(instant: Instant): number {
  return (typeof instant === 'string' ? parseISO(instant) : new Date(instant)).getTime();
}

// @date-fns/tz needs the `longOffset` zone name, which Hermes lacks without polyfills.
// Numeric fields with a `timeZone` work on every engine.
function getZoneFormatter(timeZone: string): Intl.DateTimeFormat {
  const formatter =
    zoneFormatters.get(timeZone) ??
    new Intl.DateTimeFormat('en-US', {
      timeZone: resolveTimeZone(timeZone),
      hour12: false,
      year: 'numeric',
      month: '2-digit',
      day: '2-digit',
      hour: '2-digit',
      minute: '2-digit',
    });
  zoneFormatters.set(timeZone, formatter);
  return formatter;
}

/** Returns the wall-clock time in `timeZone` as "yyyy-MM-ddTHH:mm". */
export function getLocalDateTime(instant: Instant, timeZone: string): string {
  const fields = getZoneFormatter(timeZone).format(getEpochMs(instant)).match(/\d+/g) ?? [];
  const [month, day, year, hour, minute] = fields;
  return `${year}-${month}-${day}T${hour === '24' ? '00' : hour}:${minute}`;
}

/** Returns the instant at which clocks in `timeZone` show `localDateTime` ("yyyy-MM-ddTHH:mm"). */
export function parseLocalDateTime(localDateTime: string, timeZone: string): Date {
  const targetMs = Date.parse(`${localDateTime}:00Z`);
  const correctOffset = (estimateMs: number) =>
    estimateMs + targetMs - Date.parse(`${getLocalDateTime(estimateMs, timeZone)}:00Z`);
  // The second pass corrects an estimate that fell on the other side of a daylight-saving change.
  return new Date(correctOffset(correctOffset(targetMs)));
}

/** Returns the calendar date in `timeZone` as "yyyy-MM-dd". */
export function getLocalDate(instant: Instant, timeZone: string): string {
  return getLocalDateTime(instant, timeZone).slice(0, 10);
}

export function addLocalDays(localDate: string, dayCount: number): string {
  return new Date(Date.parse(`${localDate}T00:00:00Z`) + dayCount * DAY_MS)
    .toISOString()
    .slice(0, 10);
}

/** Formats a "yyyy-MM-dd" date with a date-fns `pattern`. */
export function formatLocalDate(localDate: string, pattern = 'd MMM'): string {
  return format(parseISO(localDate), pattern);
}

/** Writes "19:38". */
export function formatTime(instant: Instant, timeZone: string): string {
  return getLocalDateTime(instant, timeZone).slice(11);
}

/** Writes "4 Jan", with the year when it differs from that of `now`. */
export function formatDate(instant: Instant, timeZone: string, now: Instant = Date.now()): string {
  const localDate = getLocalDate(instant, timeZone);
  const isCurrentYear = localDate.slice(0, 4) === getLocalDate(now, timeZone).slice(0, 4);
  return formatLocalDate(localDate, isCurrentYear ? 'd MMM' : 'd MMM yyyy');
}

/** Writes "Today", "Yesterday", "Tomorrow" or the date. */
export function formatDay(instant: Instant, timeZone: string, now: Instant = Date.now()): string {
  const today = getLocalDate(now, timeZone);
  const dayNames = {
    [today]: 'Today',
    [addLocalDays(today, -1)]: 'Yesterday',
    [addLocalDays(today, 1)]: 'Tomorrow',
  };
  return dayNames[getLocalDate(instant, timeZone)] ?? formatDate(instant, timeZone, now);
}

/** Writes "Today, 19:38" or "4 Jan, 19:38". */
export function formatDateTime(
  instant: Instant,
  timeZone: string,
  now: Instant = Date.now(),
): string {
  return `${formatDay(instant, timeZone, now)}, ${formatTime(instant, timeZone)}`;
}

/** Writes "19:38" for an instant of today, and "4 Jan, 19:38" for any other. */
export function formatShortDateTime(
  instant: Instant,
  timeZone: string,
  now: Instant = Date.now(),
): string {
  const time = formatTime(instant, timeZone);
  const isToday = getLocalDate(instant, timeZone) === getLocalDate(now, timeZone);
  return isToday ? time : `${formatDate(instant, timeZone, now)}, ${time}`;
}

/** Writes "8 s", "27 min", "1 h 5 min" or "3 days". */
export function formatDuration(durationMs: number): string {
  if (durationMs < MINUTE_MS) {
    return `${Math.floor(durationMs / 1000)} s`;
  }
  const minuteCount = Math.round(durationMs / MINUTE_MS);
  if (minuteCount < 60) {
    return `${minuteCount} min`;
  }
  const hourCount = Math.floor(minuteCount / 60);
  if (hourCount >= 24) {
    const dayCount = Math.round(durationMs / DAY_MS);
    return dayCount === 1 ? '1 day' : `${dayCount} days`;
  }
  const omitsMinutes = minuteCount % 60 === 0 || hourCount >= 6;
  return omitsMinutes ? `${hourCount} h` : `${hourCount} h ${minuteCount % 60} min`;
}

/** Writes "just now", "2 min ago" or "in 28 min". */
export function formatRelativeTime(instant: Instant, now: Instant = Date.now()): string {
  const offsetMs = getEpochMs(instant) - getEpochMs(now);
  if (Math.abs(offsetMs) < 5000) {
    return 'just now';
  }
  return offsetMs < 0 ? `${formatDuration(-offsetMs)} ago` : `in ${formatDuration(offsetMs)}`;
}
