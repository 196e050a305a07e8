/** Dates without a time, stored as "YYYY-MM-DD" and read in the device's time zone. */
import { format } from 'date-fns/format';
import { isThisYear } from 'date-fns/isThisYear';
import { parseISO } from 'date-fns/parseISO';

export function toIsoDate(date: Date): string {
  return format(date, 'yyyy-MM-dd');
}

/** "Jan 10", with the year if it is not the current one. */
export function formatDate(isoDate: string): string {
  const date = parseISO(isoDate);
  return format(date, isThisYear(date) ? 'MMM d' : 'MMM d, yyyy');
}
