import type { TFunction } from 'i18next';
import moment from 'moment';

/** An ISO 8601 string or epoch milliseconds. Output is in the device's time zone. */
type Timestamp = string | number;

const DAY_MS = 24 * 60 * 60 * 1000;

/** Returns local midnight `dayOffset` days after the day of `timestamp`. */
export function getStartOfDay(
  timestamp: Timestamp,
  dayOffset: number = 0,
): number {
  const date = new Date(timestamp);
  return new Date(
    date.getFullYear(),
    date.getMonth(),
    date.getDate() + dayOffset,
  ).getTime();
}

/** Returns calendar days from `now` to `timestamp`: 0 for today, -1 for yesterday. */
export function getDayOffset(timestamp: Timestamp, now: number): number {
  // Rounding absorbs the 23- and 25-hour days of daylight saving changes.
  return Math.round((getStartOfDay(timestamp) - getStartOfDay(now)) / DAY_MS);
}

function formatTimestamp(timestamp: Timestamp, pattern: string): string {
  // Date parses ISO 8601 natively; moment's own parser is slow on Hermes.
  return moment(new Date(timestamp)).format(pattern);
}

/** "09:40" */
export function formatTime(timestamp: Timestamp): string {
  return formatTimestamp(timestamp, 'HH:mm');
}

/** "9 Dec 2026" */
export function formatDate(timestamp: Timestamp): string {
  return formatTimestamp(timestamp, 'D MMM YYYY');
}

/** "9 Dec", with the year once the date is more than 180 days from `now`. */
export function formatShortDate(timestamp: Timestamp, now: number): string {
  return Math.abs(getDayOffset(timestamp, now)) > 180
    ? formatDate(timestamp)
    : formatTimestamp(timestamp, 'D MMM');
}

/** "Today", "Yesterday" or "4 Jan" */
export function formatDay(
  timestamp: Timestamp,
  now: number,
  t: TFunction,
): string {
  switch (getDayOffset(timestamp, now)) {
    case 0:
      return t('common.today');
    case -1:
      return t('common.yesterday');
    default:
      return formatShortDate(timestamp, now);
  }
}

/** "09:38" for today, otherwise "Yesterday, 16:20" or "4 Jan, 10:05" */
export function formatDateTime(
  timestamp: Timestamp,
  now: number,
  t: TFunction,
): string {
  const time = formatTime(timestamp);
  return getDayOffset(timestamp, now) === 0
    ? time
    : `${formatDay(timestamp, now, t)}, ${time}`;
}
