import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

/** `dueDate` is YYYY-MM-DD, in the device's time zone. */
export function describeDueDate(dueDate: string, now: Date): string {
  const date = parseISO(dueDate);
  const dayCount = differenceInCalendarDays(date, now);
  if (dayCount < 0) {
    return `overdue since ${format(date, 'MMM d')}`;
  }
  return `due ${['today', 'tomorrow'][dayCount] ?? format(date, dayCount < 7 ? 'EEEE' : 'MMM d')}`;
}
