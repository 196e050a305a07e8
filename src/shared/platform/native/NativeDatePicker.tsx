import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';
import { Platform } from 'react-native';

import type { DatePickerProps } from '../datePicker';

/** Uses the imperative API, because the library's component resets the dialog on each render. */
function AndroidDateDialog({ value, onChange, onClose }: DatePickerProps) {
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode: 'date',
      value,
      onValueChange: (_event, date) => {
        onChange(date);
        onClose();
      },
      onDismiss: onClose,
      onError: onClose,
    }),
  );
  useEffect(() => {
    openDialog();
    return () => void DateTimePickerAndroid.dismiss('date');
  }, []);
  return null;
}

export function NativeDatePicker(props: DatePickerProps) {
  if (Platform.OS === 'android') {
    return <AndroidDateDialog {...props} />;
  }
  return (
    <DateTimePicker
      mode="date"
      display="inline"
      value={props.value}
      onValueChange={(_event, date) => props.onChange(date)}
    />
  );
}
