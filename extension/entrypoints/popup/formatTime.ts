import { differenceInMinutes, format, isToday, isYesterday } from 'date-fns';

/** Returns "just now", "today 8:40", "yesterday 17:05" or "3 Jan 2027". */
export function formatTime(isoTime: string): string {
  const date = new Date(isoTime);
  if (differenceInMinutes(new Date(), date) < 1) return 'just now';
  const time = date.toLocaleTimeString(undefined, { hour: 'numeric', minute: '2-digit' });
  if (isToday(date)) return `today ${time}`;
  return isYesterday(date) ? `yesterday ${time}` : format(date, 'd MMM yyyy');
}
