import { createStandardDevice } from '../../../../dev/bacnet/fake/standardDevice';
import { PROPERTY } from '../domain/codec/constants';
import { getWinningPriority } from '../domain/priorities';
import {
  BROADCAST_SCOPE,
  createCommandSite,
  createHeldSite,
  DEVICE_BUSY,
  FAN,
  FAN_SPEED,
  isWrite,
  runUntilSettled,
  SETPOINT,
  VALVE,
  ZONE_TEMP,
} from './fixtures';

jest.useFakeTimers();
afterEach(() => jest.clearAllTimers());

it.each([
  ['Real', VALVE, 'AO:1', 62.5],
  ['Enumerated', FAN, 'BO:2', 1],
  ['Unsigned', FAN_SPEED, 'MSO:1', 3],
])('writes %s at priority 8', async (_, object, key, value) => {
  const { app, fakeDevice } = createCommandSite();

  await app.command(object, value);

  expect(fakeDevice.writes).toEqual([{ object: key, value, priority: 8 }]);
});

it('stores the pending release before the write is sent', async () => {
  const { app, fakeNetwork } = createCommandSite();
  let storedText: Promise<string | null> | undefined;
  fakeNetwork.requestRule = apdu => {
    storedText ??= isWrite(apdu) ? app.storage.getItem('bacnet.commands.v1') : undefined;
    return [0];
  };

  await app.command(VALVE, 100);

  expect(JSON.parse((await storedText) ?? '').commands).toMatchObject([{ ownValues: [100] }]);
});

it('does not write when the pending release cannot be stored', async () => {
  const { app, fakeDevice } = createCommandSite();
  app.storage.setItem = () => Promise.reject(new Error('ENOSPC'));

  await expect(app.command(VALVE, 100)).rejects.toThrow('ENOSPC');

  expect(fakeDevice.writes).toEqual([]);
});

it('does not write when earlier commands cannot be loaded', async () => {
  const { app, fakeDevice } = createCommandSite();
  app.storage.getItem = () => Promise.reject(new Error('EIO'));

  await expect(app.commandAt(VALVE, 100, 8)).rejects.toThrow('EIO');

  expect(fakeDevice.writes).toEqual([]);
});

it('offers the next priority when an operator holds 8', async () => {
  const { app, valve } = createCommandSite();
  valve.setSlot(8, 40);

  expect((await app.manager.prepareCommand(app.createTarget(VALVE))).slot.priority).toBe(9);
});

it('never writes a slot that someone else holds', async () => {
  const { app, valve } = createCommandSite();
  valve.setSlot(8, 40);

  await expect(app.commandAt(VALVE, 100, 8)).rejects.toThrow('Someone else holds priority 8');
  await app.manager.releaseAll();

  expect(valve.getSlot(8)).toBe(40);
});

it('reads back the priority that wins', async () => {
  const { app, valve } = createCommandSite();
  valve.setSlot(2, 0);

  await app.command(VALVE, 100);

  expect(getWinningPriority(app.getCommand(VALVE).readBack.priorityArray)).toBe(2);
});

it.each([0, 1, 6, 17, 8.5])('refuses priority %d', async priority => {
  await expect(createCommandSite().app.commandAt(VALVE, 100, priority)).rejects.toThrow(
    'Only priorities 7 to 16',
  );
});

it('refuses an input', async () => {
  await expect(createCommandSite().app.commandAt(ZONE_TEMP, 50, 8)).rejects.toThrow(
    'Inputs can’t be commanded',
  );
});

it('refuses a protected point', async () => {
  await expect(createCommandSite().app.command(VALVE, 50, { isProtected: true })).rejects.toThrow(
    'protected',
  );
});

it.each([
  [VALVE, NaN],
  [VALVE, 1e39],
  [FAN, 2],
  [FAN_SPEED, 0],
])('refuses for %j the value %d', async (object, value) => {
  const { app, fakeDevice } = createCommandSite();

  await expect(app.command(object, value)).rejects.toThrow(/Enter a number|Choose a state/);

  expect(fakeDevice.writes).toEqual([]);
});

it('refuses while two devices share the instance', async () => {
  const { app, fakeNetwork } = createCommandSite();
  fakeNetwork.addDevice(
    createStandardDevice({ address: { host: '192.0.2.77', port: 47808, route: null } }),
  );
  await runUntilSettled(app.client.findDevice(1001, BROADCAST_SCOPE));

  await expect(app.commandAt(VALVE, 100, 8)).rejects.toThrow(
    'More than one device answers as 1001',
  );
});

it('refuses a second priority on a held point', async () => {
  const { app } = createCommandSite();
  await app.command(VALVE, 100);

  await expect(app.commandAt(VALVE, 50, 9)).rejects.toThrow('Release this point before');
});

it('names the original value of an object that is not commandable', async () => {
  const { app } = createCommandSite();

  expect((await app.manager.prepareCommand(app.createTarget(SETPOINT))).slot).toEqual({
    priority: null,
    originalValue: 70,
  });
});

it('writes nothing while the controller is too busy to identify itself', async () => {
  const { app, fakeDevice } = createCommandSite();
  fakeDevice.getReadError = ({ property }) =>
    property === PROPERTY.objectName ? DEVICE_BUSY : null;

  await expect(app.command(VALVE, 100)).rejects.toThrow('device busy');

  expect(fakeDevice.writes).toEqual([]);
});

it('refuses to move a held command to another device, which would forget the first', async () => {
  const { app, fakeNetwork, device } = await createHeldSite();
  const address = { ...device.address, host: '192.0.2.77' };
  fakeNetwork.addDevice(createStandardDevice({ instance: 1002, address }));

  await expect(
    app.command(VALVE, 50, { device: { ...device, instance: 1002, address } }),
  ).rejects.toThrow('Release this point');
});

it('holds nothing after the controller refuses the write', async () => {
  const { app, fakeDevice } = createCommandSite();
  fakeDevice.isWriteProtected = true;

  await expect(app.command(VALVE, 100)).rejects.toThrow('Property: write access denied');
  await jest.advanceTimersByTimeAsync(3000);

  expect(app.getCommand(VALVE)).toBeUndefined();
});

it('links each record to the one that it ends', async () => {
  const { app } = createCommandSite();

  await app.command(VALVE, 100);
  await app.command(VALVE, 50);
  await app.manager.releaseAll();

  const records = app.store.getSnapshot().unqueuedRecords;
  expect(records).toMatchObject([
    { event: 'commanded', value: 100, previousRecordId: null },
    { event: 'commanded', value: 50, previousRecordId: records[0].id },
    { event: 'released', previousRecordId: records[1].id },
  ]);
});
