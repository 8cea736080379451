import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { isSameYear } from 'date-fns/isSameYear';

/** Formats `date` relative to `now`: "today", "yesterday", "4 Jan" or "28 Dec 2025". */
export function formatEditDate(date: Date, now: Date): string {
  switch (differenceInCalendarDays(now, date)) {
    case 0:
      return 'today';
    case 1:
      return 'yesterday';
    default:
      return format(date, isSameYear(date, now) ? 'd MMM' : 'd MMM yyyy');
  }
}
