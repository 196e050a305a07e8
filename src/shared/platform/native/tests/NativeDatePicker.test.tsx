import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { NativeDatePicker } from '../NativeDatePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const PICKED_DATE = new Date(2030, 2, 1);
const CHANGE_EVENT = { nativeEvent: { timestamp: PICKED_DATE.getTime(), utcOffset: 0 } };

function renderPicker(operatingSystem: 'android' | 'ios') {
  jest.replaceProperty(Platform, 'OS', operatingSystem);
  const handlers = { onChange: jest.fn(), onClose: jest.fn() };
  render(<NativeDatePicker value={new Date()} {...handlers} />);
  return handlers;
}

it('reports the date confirmed in the Android dialog and closes', () => {
  const { onChange, onClose } = renderPicker('android');

  jest
    .mocked(DateTimePickerAndroid.open)
    .mock.lastCall?.[0].onValueChange?.(CHANGE_EVENT, PICKED_DATE);

  expect(onChange).toHaveBeenCalledWith(PICKED_DATE);
  expect(onClose).toHaveBeenCalled();
});

it('closes without a date when the Android dialog is cancelled', () => {
  const { onChange, onClose } = renderPicker('android');

  jest.mocked(DateTimePickerAndroid.open).mock.lastCall?.[0].onDismiss?.();

  expect(onChange).not.toHaveBeenCalled();
  expect(onClose).toHaveBeenCalled();
});

it('reports the date tapped in the iOS calendar', () => {
  const { onChange } = renderPicker('ios');

  jest.mocked(DateTimePicker).mock.lastCall?.[0].onValueChange?.(CHANGE_EVENT, PICKED_DATE);

  expect(onChange).toHaveBeenCalledWith(PICKED_DATE);
});
