import { NativeModules, Platform } from 'react-native';

import { keepTimersRunning } from '../backgroundTimers';

it.each([
  ['android', [['BackgroundTimers', 60_000]]],
  ['ios', []],
] as const)('on %s, starts the headless tasks %p', (platform, expectedCalls) => {
  const startHeadlessTask = jest.fn();
  NativeModules.BackgroundTimers = { startHeadlessTask };
  jest.replaceProperty(Platform, 'OS', platform);

  keepTimersRunning();

  expect(startHeadlessTask.mock.calls).toEqual(expectedCalls);
});
