import { Emitter } from '@/shared/domain/Emitter';

import { openTestDatabase } from '../../../../dev/testing/database';
import { createController, insertRow, PROJECT_ID, USER_ID } from '../../../../dev/testing/records';
import { BacnetRuntime } from '../application/BacnetRuntime';
import { startCommandRecordQueue } from '../application/commandRecordQueue';
import { inspectRecordedCommand } from '../application/inspectRecordedCommand';
import { pollReadings } from '../application/pollReadings';
import { listHeldCommands } from '../infrastructure/commandRepository';
import {
  createCommandSite,
  createMemoryStorage,
  PORT,
  runUntilSettled,
  startCommandApp,
  VALVE,
  ZONE_TEMP,
} from './fixtures';

jest.useFakeTimers();
afterEach(() => jest.clearAllTimers());

const SITE_WIFI = {
  isConnected: true,
  wifi: { ipAddress: '192.0.2.50', subnetMask: '255.255.255.0' },
};

describe('runtime', () => {
  async function startHoldingRuntime() {
    const site = createCommandSite();
    const services = {
      appLifecycle: new Emitter(),
      networkMonitor: new Emitter(),
      crashReporter: { reportError: jest.fn() },
      keepAwake: { setEnabled: jest.fn() },
      keyValueStore: createMemoryStorage(),
      udp: site.fakeNetwork,
    };
    const runtime = new BacnetRuntime(services);
    runtime.start();
    services.networkMonitor.emit(SITE_WIFI);
    const slot = { priority: 8, originalValue: null };
    await runtime.commands.command({
      target: site.app.createTarget(VALVE),
      slot,
      value: 100,
      userId: USER_ID,
      ownerId: 'screen-1',
    });
    return { ...site, runtime, services };
  }

  it('releases on backgrounding without needing a timer', async () => {
    const { services, valve } = await startHoldingRuntime();

    services.appLifecycle.emit('background');
    await jest.advanceTimersByTimeAsync(0);

    expect(valve.getSlot(8)).toBeNull();
  });

  it('keeps the screen awake only while a command is held', async () => {
    const { services, runtime } = await startHoldingRuntime();
    const callWhileHeld = services.keepAwake.setEnabled.mock.lastCall;

    await runtime.commands.releaseAll();

    expect([callWhileHeld, services.keepAwake.setEnabled.mock.lastCall]).toEqual([[true], [false]]);
  });

  it('retries a release as soon as Wi-Fi returns', async () => {
    const { services, runtime, fakeDevice, valve } = await startHoldingRuntime();
    fakeDevice.isOnline = false;
    services.networkMonitor.emit({ isConnected: false, wifi: null });
    await runUntilSettled(runtime.commands.releaseAll());

    fakeDevice.isOnline = true;
    services.networkMonitor.emit(SITE_WIFI);
    await jest.advanceTimersByTimeAsync(0);

    expect(valve.getSlot(8)).toBeNull();
  });

  it('opens a new socket on resume', async () => {
    const { services, runtime, fakeNetwork, device } = await startHoldingRuntime();
    services.appLifecycle.emit('background');
    await jest.advanceTimersByTimeAsync(0);
    const openSocket = jest.spyOn(fakeNetwork, 'openSocket');

    services.appLifecycle.emit('foreground');
    await runtime.network.getClient({ port: PORT, bbmd: null }).readPresent(device, [ZONE_TEMP]);

    expect(openSocket).toHaveBeenCalledTimes(1);
  });
});

it('polling replaces values with the error class when the device stops answering', async () => {
  const { app, device, fakeDevice } = createCommandSite();
  const onBatch = jest.fn();
  void pollReadings({ client: app.client, device }, [ZONE_TEMP], {
    intervalMs: 1000,
    signal: new AbortController().signal,
    onBatch,
  });
  await jest.advanceTimersByTimeAsync(0);

  fakeDevice.isOnline = false;
  await jest.advanceTimersByTimeAsync(13_000);

  expect(onBatch.mock.lastCall).toMatchObject([
    [{ reading: { value: null, error: 'Communication: timeout' } }],
  ]);
});

describe('command records', () => {
  async function createRecordedSite(signedInUserId = 'user-1') {
    const site = createCommandSite();
    const database = await openTestDatabase();
    await createController(database, { id: 'controller-1', ipAddress: site.device.address.host });
    await insertRow(database, 'projectMembers', {
      userId: 'user-1',
      role: 'technician',
      displayName: 'Marcus',
      email: 'm@example.com',
    });
    const reportError = (error: unknown) => {
      throw error;
    };
    startCommandRecordQueue({
      store: site.app.store,
      database,
      userId: signedInUserId,
      reportError,
    });
    await site.app.command(VALVE, 100, { projectId: PROJECT_ID, units: '%' });
    await jest.advanceTimersByTimeAsync(0);
    return { ...site, listHeld: () => listHeldCommands(database.reader, PROJECT_ID) };
  }

  it('list a held command with its author', async () => {
    const { listHeld } = await createRecordedSite();

    expect(await listHeld()).toMatchObject([
      { record: { valueText: '100 %', priority: 8 }, authorName: 'Marcus', point: null },
    ]);
  });

  it('list nothing after the release', async () => {
    const { app, listHeld } = await createRecordedSite();

    await app.manager.releaseAll();
    await jest.advanceTimersByTimeAsync(0);

    expect(await listHeld()).toEqual([]);
  });

  it('stay out of another account’s queue', async () => {
    const { app, listHeld } = await createRecordedSite('user-2');

    expect([await listHeld(), app.store.getSnapshot().unqueuedRecords.length]).toEqual([[], 1]);
  });

  it('let a lead release the command of a lost tablet', async () => {
    const { app, fakeNetwork, device, valve, listHeld } = await createRecordedSite();
    const [heldCommand] = await listHeld();
    await app.network.closeSockets();
    const leadApp = startCommandApp({ udp: fakeNetwork, device });

    const { command, heldValue } = await runUntilSettled(
      inspectRecordedCommand(leadApp.network, { port: PORT, bbmd: null }, heldCommand, 'lead-1'),
    );
    await leadApp.manager.adoptAndRelease(command, { heldValue });

    expect(valve.getSlot(8)).toBeNull();
    expect(leadApp.store.getSnapshot().unqueuedRecords).toMatchObject([
      { event: 'released', previousRecordId: heldCommand.record.id, recordedById: 'lead-1' },
    ]);
  });
});
