import { format } from 'date-fns/format';

/** "Jan 10, 3:04 PM" in the device's time zone. */
export function formatDateTime(isoDateTime: string): string {
  return format(new Date(isoDateTime), 'MMM d, h:mm a');
}
