import dayjs from 'dayjs';

/** An ISO 8601 string or milliseconds since the epoch. */
type Instant = string | number;

/** Formats a calendar date: `Dec 14, 2026`. */
export function formatDate(instant: Instant): string {
  return dayjs(instant).format('MMM D, YYYY');
}

/** Formats the day of `instant` as seen from `now`: `today`, `yesterday`, `Dec 14` or `Dec 14, 2025`. */
export function formatRelativeDay(instant: Instant, now: number): string {
  const date = dayjs(instant);
  if (date.isSame(now, 'day')) return 'today';
  if (date.add(1, 'day').isSame(now, 'day')) return 'yesterday';
  return date.isSame(now, 'year') ? date.format('MMM D') : formatDate(instant);
}

/** Formats the day and the time: `today at 8:12 AM`. */
export function formatRelativeDayAndTime(instant: Instant, now: number): string {
  return `${formatRelativeDay(instant, now)} at ${dayjs(instant).format('h:mm A')}`;
}
