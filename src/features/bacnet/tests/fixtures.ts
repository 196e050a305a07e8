import type { ObjectIdentifier } from '@/shared/domain/objectTypes';
import type { Udp } from '@/shared/platform/udp';

import type { FakeDeviceOptions } from '../../../../dev/bacnet/fake/FakeDevice';
import { FAKE_BROADCAST_HOST, FakeNetwork } from '../../../../dev/bacnet/fake/FakeNetwork';
import { createStandardDevice } from '../../../../dev/bacnet/fake/standardDevice';
import { BacnetNetwork } from '../application/BacnetNetwork';
import { CommandManager } from '../application/CommandManager';
import { type CommandStorage, CommandStore } from '../application/CommandStore';
import type { BacnetDevice } from '../domain/addresses';
import { DEFAULT_TIMEOUTS } from '../domain/BacnetClient';
import { type Apdu, decodeApdu } from '../domain/codec/apdus';
import { CONFIRMED_SERVICE } from '../domain/codec/constants';
import { type CommandTarget, getCommandKey } from '../domain/commands';
import { UdpBacnetClient } from '../infrastructure/UdpBacnetClient';

export const PORT = 47808;
export const BROADCAST_SCOPE = {
  broadcast: { host: FAKE_BROADCAST_HOST, port: PORT },
  bbmd: null,
  endpoints: [],
};
export const DEVICE_BUSY = { errorClass: 0, errorCode: 3 };
export const ZONE_TEMP: ObjectIdentifier = { objectType: 'AI', objectInstance: 1 };
export const VALVE: ObjectIdentifier = { objectType: 'AO', objectInstance: 1 };
export const SETPOINT: ObjectIdentifier = { objectType: 'AV', objectInstance: 1 };
export const FAN: ObjectIdentifier = { objectType: 'BO', objectInstance: 2 };
export const FAN_SPEED: ObjectIdentifier = { objectType: 'MSO', objectInstance: 1 };

export function createSite(overrides: Partial<FakeDeviceOptions> = {}) {
  const network = new FakeNetwork();
  const fakeDevice = network.addDevice(createStandardDevice(overrides));
  const { instance, address, maxApduLength = 1476 } = fakeDevice.options;
  const device: BacnetDevice = { instance, address, maxApduLength };
  return { network, fakeDevice, device, client: new UdpBacnetClient(network, PORT) };
}

/** Advances Jest's fake timers until `promise` settles, and no further. */
export async function runUntilSettled<Result>(promise: Promise<Result>): Promise<Result> {
  let isSettled = false;
  const markSettled = () => (isSettled = true);
  promise.then(markSettled, markSettled);
  await jest.advanceTimersByTimeAsync(0);
  while (!isSettled) {
    await jest.advanceTimersToNextTimerAsync();
  }
  return promise;
}

export function listSentApdus(network: FakeNetwork): Apdu[] {
  return network.sentFrames.flatMap(({ frame }) =>
    'npdu' in frame ? [decodeApdu(frame.npdu.apdu)] : [],
  );
}

export function listSentServices(network: FakeNetwork): number[] {
  return listSentApdus(network).flatMap(apdu =>
    apdu.type === 'confirmedRequest' ? [apdu.service] : [],
  );
}

export function isWrite(apdu: Apdu): boolean {
  return 'service' in apdu && apdu.service === CONFIRMED_SERVICE.writeProperty;
}

export function createMemoryStorage(): CommandStorage {
  const values = new Map<string, string>();
  return {
    getItem: async key => values.get(key) ?? null,
    setItem: async (key, value) => void values.set(key, value),
  };
}

interface AppOptions {
  udp: Udp;
  device: BacnetDevice;
  storage?: CommandStorage;
  port?: number;
  timeouts?: typeof DEFAULT_TIMEOUTS;
}

/** One run of the app's command logic. A second run on the same `storage` is a restart. */
export function startCommandApp({
  udp,
  device,
  storage = createMemoryStorage(),
  port = PORT,
  timeouts = DEFAULT_TIMEOUTS,
}: AppOptions) {
  const network = new BacnetNetwork(() => new UdpBacnetClient(udp, port, timeouts));
  const store = new CommandStore(storage);
  const reportError = jest.fn();
  const manager = new CommandManager({
    network,
    store,
    reportError,
    apduTimeoutMs: timeouts.apduMs,
  });
  const site = { port, bbmd: null };
  const createTarget = (
    object: ObjectIdentifier,
    overrides: Partial<CommandTarget> = {},
  ): CommandTarget => ({
    ...object,
    projectId: 'project-1',
    controllerId: 'controller-1',
    controllerName: 'AHU-1',
    pointName: 'Test point',
    units: null,
    stateTexts: null,
    isProtected: false,
    site,
    device,
    ...overrides,
  });
  const getKey = (object: ObjectIdentifier) => getCommandKey(createTarget(object));
  return {
    network,
    store,
    storage,
    manager,
    client: network.getClient(site),
    createTarget,
    getKey,
    getCommand: (object: ObjectIdentifier) => store.getCommand(getKey(object)),
    /** Commands `object` in the slot that the confirmation offers. */
    async command(object: ObjectIdentifier, value: number, overrides: Partial<CommandTarget> = {}) {
      const target = createTarget(object, overrides);
      const { slot } = await manager.prepareCommand(target);
      await manager.command({ target, slot, value, userId: 'user-1', ownerId: 'screen-1' });
    },
    /** Commands `object` at `priority` with no preparation. */
    commandAt: (object: ObjectIdentifier, value: number, priority: number) =>
      manager.command({
        target: createTarget(object),
        slot: { priority, originalValue: null },
        value,
        userId: 'user-1',
        ownerId: 'screen-1',
      }),
  };
}

export function createCommandSite() {
  const { network: fakeNetwork, fakeDevice, device } = createSite();
  const app = startCommandApp({ udp: fakeNetwork, device });
  return {
    app,
    fakeNetwork,
    fakeDevice,
    device,
    valve: fakeDevice.getObject('AO:1'),
    /** Ends the first run without any release, and starts another on its storage. */
    async restartApp() {
      app.manager.stop();
      await app.network.closeSockets();
      return startCommandApp({ udp: fakeNetwork, device, storage: app.storage });
    },
  };
}

export async function createHeldSite(value = 100) {
  const site = createCommandSite();
  await site.app.command(VALVE, value);
  return site;
}
