import { format } from 'date-fns/format';

import { type CalendarDate, parseCalendarDate } from './dates';
import { formatNumber } from './numbers';

export const MS_PER_MINUTE = 60_000;
const MINUTES_PER_HOUR = 60;

/** HH:MM on a 24-hour clock. It sorts as text. */
export type TimeOfDay = string;

/**
 * An RFC 3339 instant with the UTC offset of its facility. Its text is the facility's local time,
 * so showing it depends neither on the device's time zone nor on its time zone database.
 */
type LocalInstant = string;

/** `auto` names a time zone only when the device's clock differs from it. */
export type ZoneDisplay = 'auto' | 'always';

export function getLocalDate(instant: LocalInstant): CalendarDate {
  return instant.slice(0, 10);
}

export function getLocalTime(instant: LocalInstant): TimeOfDay {
  return instant.slice(11, 16);
}

export function getUtcOffsetMinutes(instant: LocalInstant): number {
  const localTimeAsUtc = instant.replace(/[+-]\d\d:\d\d$/, 'Z');
  return (Date.parse(localTimeAsUtc) - Date.parse(instant)) / MS_PER_MINUTE;
}

/** Returns the time on a fixed day without a daylight saving change, for pickers and formatting. */
export function parseTimeOfDay(time: TimeOfDay): Date {
  return new Date(`2001-01-15T${time}:00`);
}

export function toTimeOfDay(date: Date): TimeOfDay {
  return format(date, 'HH:mm');
}

/** A no-break space keeps AM or PM on the line of its time. */
export function formatTimeOfDay(time: TimeOfDay): string {
  return format(parseTimeOfDay(time), 'h:mm\u00A0a');
}

export function formatWeekday(date: CalendarDate): string {
  return format(parseCalendarDate(date), 'EEE');
}

/** Returns text such as "Monday, Jan 11". */
export function formatDay(date: CalendarDate): string {
  return format(parseCalendarDate(date), 'EEEE, MMM d');
}

/** Returns "7:00 AM", or "Sat 7:00 AM" when the instant is not on `referenceDate`. */
export function formatLocalTime(instant: LocalInstant, referenceDate: CalendarDate): string {
  const date = getLocalDate(instant);
  const time = formatTimeOfDay(getLocalTime(instant));
  return date === referenceDate ? time : `${formatWeekday(date)}\u00A0${time}`;
}

/** Returns text such as " EST", or none when the device's clock shows the same time at `instant`. */
export function formatZoneSuffix(instant: LocalInstant, abbreviation: string, display: ZoneDisplay = 'auto'): string {
  const isImplied = display === 'auto' && getUtcOffsetMinutes(instant) === -new Date(instant).getTimezoneOffset();
  return isImplied ? '' : `\u00A0${abbreviation}`;
}

/** Returns text such as "7:00 PM to Sun 7:00 AM EST". Both ends have a zone when the clocks change between them. */
export function formatTimeRange(
  start: LocalInstant,
  end: LocalInstant,
  { zoneAbbreviation, startZoneAbbreviation }: { zoneAbbreviation: string; startZoneAbbreviation?: string },
  display?: ZoneDisplay,
): string {
  const date = getLocalDate(start);
  const startSuffix = startZoneAbbreviation ? formatZoneSuffix(start, startZoneAbbreviation, 'always') : '';
  const endSuffix = formatZoneSuffix(end, zoneAbbreviation, startZoneAbbreviation ? 'always' : display);
  return `${formatLocalTime(start, date)}${startSuffix} to ${formatLocalTime(end, date)}${endSuffix}`;
}

/** Returns text such as "8 h 12 min", "8 h" or "12 min". */
export function formatDuration(minuteCount: number): string {
  const hours = Math.floor(minuteCount / MINUTES_PER_HOUR);
  const minutes = minuteCount % MINUTES_PER_HOUR;
  if (hours === 0) return `${minutes} min`;
  return minutes === 0 ? `${hours} h` : `${hours} h ${minutes} min`;
}

/** Returns text such as "41.9 h" or "412 h", for a total that has little room. */
export function formatDecimalHours(minuteCount: number): string {
  const hours = minuteCount / MINUTES_PER_HOUR;
  const fractionDigits = hours < 100 ? 1 : 0;
  return `${formatNumber(Number(hours.toFixed(fractionDigits)))} h`;
}
