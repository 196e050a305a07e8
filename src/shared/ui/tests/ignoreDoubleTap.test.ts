import { ignoreDoubleTap } from '../ignoreDoubleTap';

const FIRST_POSITION = { pageX: 200, pageY: 700 };

let testStartTime = 0;

/** Taps one control, then another, and returns the second one's handler. */
function tapTwoControls({ delayMs, position }) {
  testStartTime += 10_000;
  const onSecondPress = jest.fn();
  ignoreDoubleTap(() => undefined)({ timeStamp: testStartTime, nativeEvent: FIRST_POSITION });
  ignoreDoubleTap(onSecondPress)({ timeStamp: testStartTime + delayMs, nativeEvent: position });
  return onSecondPress;
}

it('ignores a quick second tap at nearly the same position', () => {
  const position = { pageX: 210, pageY: 690 };

  expect(tapTwoControls({ delayMs: 150, position })).not.toHaveBeenCalled();
});

it('accepts a later tap at the same position', () => {
  expect(tapTwoControls({ delayMs: 400, position: FIRST_POSITION })).toHaveBeenCalled();
});

it('accepts a quick tap at another position', () => {
  const position = { pageX: 100, pageY: 700 };

  expect(tapTwoControls({ delayMs: 150, position })).toHaveBeenCalled();
});

it('accepts a press without a position, as from a screen reader', () => {
  expect(tapTwoControls({ delayMs: 150, position: {} })).toHaveBeenCalled();
});
