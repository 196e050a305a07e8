import { createTestDevice } from './createTestDevice';

let device;

beforeEach(async () => {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] });
  device = await createTestDevice();
});

afterEach(async () => {
  await device.engine.stop();
  jest.useRealTimers();
});

async function advanceTime(durationMs = 0) {
  await jest.advanceTimersByTimeAsync(durationMs);
  do {
    await new Promise(setImmediate);
  } while (device.engine.isSyncing.getValue());
}

async function startEngine() {
  device.engine.start();
  await advanceTime();
}

function runOnceDuring(route, action) {
  device.server.onRequest = currentRoute => {
    if (currentRoute === route) {
      device.server.onRequest = () => undefined;
      return action();
    }
  };
}

it('pushes after a change', async () => {
  await startEngine();

  await device.editController({ notes: 'A' });
  await advanceTime();

  expect(await device.listQueue()).toEqual([]);
});

it('pushes a write made during a push', async () => {
  await device.editController({ notes: 'A' });
  runOnceDuring('push', () => device.editController({ notes: 'B' }));

  await startEngine();

  expect(device.server.batches.flat().map(operation => operation.payload.notes)).toEqual([
    'A',
    'B',
  ]);
});

it('pushes a write made after the empty-queue check', async () => {
  await startEngine();
  runOnceDuring('pull', () => device.editController({ notes: 'A' }));

  await device.engine.syncNow();
  await advanceTime();

  expect(await device.listQueue()).toEqual([]);
});

it('retries a failed push without waiting for the next write', async () => {
  await device.editController({ notes: 'A' });
  device.server.addFault('push', { status: 500 });
  await startEngine();

  await advanceTime(2000);

  expect(await device.listQueue()).toEqual([]);
});

it('uses no attempts on writes made during backoff', async () => {
  await device.editController({ notes: 'A' });
  device.server.addFault('push', { status: 500 }, 5);
  await startEngine();

  await device.editController({ notes: 'B' });
  await advanceTime();

  expect(await device.listQueue()).toMatchObject([{ attempts: 1 }, { attempts: 0 }]);
});

it('clears the offline state after a partition with no network event', async () => {
  device.server.isReachable = false;
  await startEngine();
  expect(device.engine.isOffline.getValue()).toBe(true);

  device.server.isReachable = true;
  await advanceTime(2000);

  expect(device.engine.isOffline.getValue()).toBe(false);
});

it.each([
  ['on reconnect', () => device.services.networkMonitor.emit({ isConnected: true })],
  ['on foreground', () => device.services.appLifecycle.emit('foreground')],
  ['after 60 s', () => advanceTime(60_000)],
])('pulls %s', async (_name, trigger) => {
  await startEngine();
  device.server.publishRows({ controllers: [{ ...device.controller, notes: 'Remote' }] });

  await trigger();
  await advanceTime();

  expect((await device.getController()).notes).toBe('Remote');
});

it('counts an attempt when a reachable server exceeds the 10 s timeout', async () => {
  await device.editController({ notes: 'A' });
  device.server.addFault('push', { delayMs: 11_000 });
  const hasArrived = new Promise(resolve => runOnceDuring('push', () => resolve(true)));

  void device.engine.syncNow();
  await hasArrived;
  await advanceTime(10_000);

  expect(await device.listQueue()).toMatchObject([{ attempts: 1, state: 'pending' }]);
});

it('reports a run of server failures once', async () => {
  device.server.addFault('pull', { status: 500 }, 2);

  await device.engine.syncNow();
  await device.engine.syncNow();

  expect(device.services.crashReporter.reportError).toHaveBeenCalledTimes(1);
});

it('resolves syncNow while further syncs keep being requested', async () => {
  await startEngine();
  device.server.onRequest = () => device.engine.requestSync();

  await device.engine.syncNow();

  expect(device.engine.isSyncing.getValue()).toBe(true);
});

it('ends a sync whose request ignores the abort', async () => {
  const hasArrived = new Promise(resolve =>
    runOnceDuring('pull', () => new Promise(() => resolve(true))),
  );

  const sync = device.engine.syncNow();
  await hasArrived;
  await jest.advanceTimersByTimeAsync(10_000);
  await sync;

  expect(device.engine.isOffline.getValue()).toBe(true);
});
