import { AppRegistry, NativeModules, Platform } from 'react-native';

const TASK_KEY = 'BackgroundTimers';
// The time that Android gives a background fetch event.
const DURATION_MS = 60_000;

// The task has no work and never resolves: the native timeout ends it.
AppRegistry.registerHeadlessTask(TASK_KEY, () => () => new Promise(() => undefined));

/**
 * Android pauses JavaScript timers in the background unless a headless task is active. That stalls
 * BACnet retries, and fetch, which resolves through setTimeout.
 */
export function keepTimersRunning(): void {
  if (Platform.OS === 'android') {
    NativeModules.BackgroundTimers.startHeadlessTask(TASK_KEY, DURATION_MS);
  }
}
