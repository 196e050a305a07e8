import { parseISO } from 'date-fns/parseISO';

import { toIsoDate } from '@/shared/domain/calendarDates';
import type { DatePickerProps } from '@/shared/platform/datePicker';
import { useActiveColorScheme } from '@/shared/ui';

export function BrowserDatePicker({ value, onChange }: DatePickerProps) {
  return (
    <input
      type="date"
      aria-label="Calendar"
      autoFocus
      min="2000-01-01"
      max="2999-12-31"
      defaultValue={toIsoDate(value)}
      onChange={({ target }) =>
        target.value && target.validity.valid && onChange(parseISO(target.value))
      }
      className="min-h-12 rounded-xl bg-muted px-4 font-normal text-foreground"
      style={{ colorScheme: useActiveColorScheme() }}
    />
  );
}
