import type { ComponentType } from 'react';

export interface DatePickerProps {
  value: Date;
  onChange: (date: Date) => void;
  /** Called when the picker has closed itself. An inline picker never calls it. */
  onClose: () => void;
}

/** The system's date picker. It is open while it is mounted. */
export type DatePicker = ComponentType<DatePickerProps>;
