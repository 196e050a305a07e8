import type { GestureResponderEvent } from 'react-native';

export const DOUBLE_TAP_INTERVAL_MS = 400;
const DOUBLE_TAP_RADIUS_DP = 32;

// Shared by all controls, because the second tap lands on whichever one replaced the first.
let lastTap = { timeStamp: -Infinity, pageX: 0, pageY: 0 };

/** Wraps onPress, so that the second tap of a double tap cannot answer for the next point or step. */
export function ignoreDoubleTap(onPress: () => void): (event: GestureResponderEvent) => void {
  return ({ timeStamp, nativeEvent: { pageX, pageY } }) => {
    const isSecondTap =
      timeStamp - lastTap.timeStamp < DOUBLE_TAP_INTERVAL_MS &&
      Math.hypot(pageX - lastTap.pageX, pageY - lastTap.pageY) < DOUBLE_TAP_RADIUS_DP;
    if (!isSecondTap) {
      lastTap = { timeStamp, pageX, pageY };
      onPress();
    }
  };
}
