import { Platform, type KeyboardTypeOptions } from 'react-native';

/** Has a minus sign and a decimal point. The number pads of iOS have no minus sign. */
export const SIGNED_NUMBER_KEYBOARD: KeyboardTypeOptions =
  Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';

/** Has the digits, dots and colon of "10.0.4.2:47808". The number pads of Android have no colon. */
export const IP_ADDRESS_KEYBOARD: KeyboardTypeOptions =
  Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'url';
