import { format, isThisYear, isToday, isYesterday } from 'date-fns';

const timeFormat = new Intl.DateTimeFormat(undefined, { hour: 'numeric', minute: '2-digit' });

/** The time of day on the device's 12-hour or 24-hour clock. */
export function formatTime(timestamp: string): string {
  return timeFormat.format(new Date(timestamp));
}

/** "4 Jan", or "4 Jan 2025" outside the current year. */
export function formatDate(timestamp: string): string {
  return format(timestamp, isThisYear(timestamp) ? 'd MMM' : 'd MMM yyyy');
}

/** "Today", "Yesterday" or the date. */
export function formatDay(timestamp: string): string {
  if (isToday(timestamp)) return 'Today';
  return isYesterday(timestamp) ? 'Yesterday' : formatDate(timestamp);
}

export function formatDayAndTime(timestamp: string): string {
  return `${formatDay(timestamp)}, ${formatTime(timestamp)}`;
}

/** The time for today, and the date for any other day. */
export function formatTimeOrDate(timestamp: string): string {
  return isToday(timestamp) ? formatTime(timestamp) : formatDate(timestamp);
}

/** "2:14", or "1:02:14" from one hour. */
export function formatDuration(durationSeconds: number): string {
  const totalSeconds = Math.floor(durationSeconds);
  const hours = Math.floor(totalSeconds / 3600);
  const minutes = Math.floor(totalSeconds / 60) % 60;
  const seconds = String(totalSeconds % 60).padStart(2, '0');
  return hours > 0
    ? `${hours}:${String(minutes).padStart(2, '0')}:${seconds}`
    : `${minutes}:${seconds}`;
}
