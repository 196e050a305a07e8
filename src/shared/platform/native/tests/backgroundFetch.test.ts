import NativeBackgroundFetch, { type BackgroundFetchStatus } from 'react-native-background-fetch';

import { backgroundFetch } from '../backgroundFetch';
import { keepTimersRunning } from '../backgroundTimers';

jest.mock('react-native-background-fetch', () => ({
  configure: jest.fn(),
  finish: jest.fn(),
  registerHeadlessTask: jest.fn(),
  status: jest.fn(),
  STATUS_DENIED: 1,
  STATUS_AVAILABLE: 2,
}));
jest.mock('../backgroundTimers');

async function scheduleTask(task: () => Promise<void>) {
  await backgroundFetch.schedule(task);
  const [, onFetch, onTimeout] = jest.mocked(NativeBackgroundFetch.configure).mock.lastCall ?? [];
  const [onHeadlessEvent] =
    jest.mocked(NativeBackgroundFetch.registerHeadlessTask).mock.lastCall ?? [];
  return { onFetch, onTimeout, onHeadlessEvent };
}

function mockConfigureFailure(status: BackgroundFetchStatus): void {
  jest.mocked(NativeBackgroundFetch.configure).mockRejectedValue(new Error('Not configured.'));
  jest.mocked(NativeBackgroundFetch.status).mockResolvedValue(status);
}

beforeEach(() => {
  jest.resetAllMocks();
  jest
    .mocked(NativeBackgroundFetch.configure)
    .mockResolvedValue(NativeBackgroundFetch.STATUS_AVAILABLE);
});

it('resolves when the user has turned background refresh off', async () => {
  mockConfigureFailure(NativeBackgroundFetch.STATUS_DENIED);

  await expect(backgroundFetch.schedule(jest.fn())).resolves.toBeUndefined();
});

it('rejects when scheduling fails for another reason', async () => {
  mockConfigureFailure(NativeBackgroundFetch.STATUS_AVAILABLE);

  await expect(backgroundFetch.schedule(jest.fn())).rejects.toThrow('Not configured.');
});

it('finishes an event only after the task completes', async () => {
  const steps: string[] = [];
  jest.mocked(NativeBackgroundFetch.finish).mockImplementation(() => void steps.push('finish'));
  const { onFetch } = await scheduleTask(() =>
    Promise.resolve().then(() => void steps.push('task')),
  );

  await onFetch?.('fetch');

  expect(steps).toEqual(['task', 'finish']);
});

it('keeps timers running for an event that arrives while the app is paused', async () => {
  const { onFetch } = await scheduleTask(jest.fn());

  await onFetch?.('fetch');

  expect(keepTimersRunning).toHaveBeenCalled();
});

it('finishes an event whose task fails', async () => {
  const { onFetch } = await scheduleTask(() => Promise.reject(new Error('Offline.')));

  await expect(onFetch?.('fetch')).rejects.toThrow('Offline.');

  expect(NativeBackgroundFetch.finish).toHaveBeenCalledWith('fetch');
});

it('finishes an event that times out', async () => {
  const { onTimeout } = await scheduleTask(jest.fn());

  onTimeout?.('fetch');

  expect(NativeBackgroundFetch.finish).toHaveBeenCalledWith('fetch');
});

it.each([
  [false, 1],
  [true, 0],
])('on a headless event with timeout %p, runs the task %i times', async (timeout, runCount) => {
  const task = jest.fn();
  const { onHeadlessEvent } = await scheduleTask(task);

  await onHeadlessEvent?.({ taskId: 'fetch', timeout });

  expect(task).toHaveBeenCalledTimes(runCount);
});
