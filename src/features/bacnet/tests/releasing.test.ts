import fc from 'fast-check';

import { FAKE_BROADCAST_HOST } from '../../../../dev/bacnet/fake/FakeNetwork';
import { CONFIRMED_SERVICE, PROPERTY } from '../domain/codec/constants';
import {
  createCommandSite,
  createHeldSite,
  DEVICE_BUSY,
  FAN,
  isWrite,
  listSentServices,
  runUntilSettled,
  SETPOINT,
  VALVE,
  ZONE_TEMP,
} from './fixtures';

jest.useFakeTimers();
afterEach(() => jest.clearAllTimers());

const MINUTE_MS = 60_000;

describe('release', () => {
  it('writes NULL at the commanded priority', async () => {
    const { app, fakeDevice } = await createHeldSite();

    await app.manager.releaseAll();

    expect(fakeDevice.writes.at(-1)).toEqual({ object: 'AO:1', value: null, priority: 8 });
  });

  it('affects only the commands of the screen that is left', async () => {
    const { app, valve } = await createHeldSite();

    await app.manager.releaseAll('screen-2');

    expect(valve.getSlot(8)).toBe(100);
  });

  it('restores the first original value of an object that is not commandable', async () => {
    const { app, fakeDevice } = createCommandSite();
    await app.command(SETPOINT, 60);
    await app.command(SETPOINT, 80);

    await app.manager.releaseAll();

    expect(fakeDevice.getObject('AV:1').presentValue).toBe(70);
  });

  it('recognizes its value in single precision', async () => {
    const { app, valve } = await createHeldSite(33.3);

    await app.manager.releaseAll();

    expect(valve.getSlot(8)).toBeNull();
  });

  it('recognizes its value as the controller limited it', async () => {
    const { app, valve } = createCommandSite();
    valve.adjustWrittenValue = value => Math.min(value, 80);
    await app.command(VALVE, 100);

    await app.manager.releaseAll();

    expect(valve.getSlot(8)).toBeNull();
  });

  it('leaves a value that someone else wrote, and says so', async () => {
    const { app, valve } = await createHeldSite();
    valve.setSlot(8, 45);

    await app.manager.releaseAll();

    expect(valve.getSlot(8)).toBe(45);
    expect(app.store.getSnapshot()).toMatchObject({ commands: [], notices: [{ heldValue: 45 }] });
  });

  it('asks about a slot that it cannot read', async () => {
    const { app, valve } = await createHeldSite();
    valve.setSlot(8, NaN);

    await app.manager.releaseAll();

    expect(app.getCommand(VALVE)).toMatchObject({ problem: { reason: 'unknownValue' } });
  });

  it('asks about an unknown value that appeared after the read-back', async () => {
    const { app, valve } = createCommandSite();
    jest.spyOn(valve, 'setSlot').mockImplementationOnce(() => undefined);
    await app.command(VALVE, 100);
    valve.setSlot(8, 80);

    await runUntilSettled(app.manager.releaseAll());

    expect(app.getCommand(VALVE)).toMatchObject({ problem: { reason: 'unknownValue' } });
  });

  it('clears a write that the controller applies after the release started', async () => {
    const { app, valve } = createCommandSite();
    jest.spyOn(valve, 'setSlot').mockImplementationOnce(() => undefined);
    await app.command(VALVE, 100);
    setTimeout(() => valve.setSlot(8, 100), 1000);

    void app.manager.releaseAll();
    await jest.advanceTimersByTimeAsync(MINUTE_MS);

    expect(valve.getSlot(8)).toBeNull();
  });

  it('restores a value that is not commandable and is applied after the release started', async () => {
    const { app, fakeDevice } = createCommandSite();
    const setpoint = fakeDevice.getObject('AV:1');
    jest.spyOn(setpoint, 'adjustWrittenValue').mockReturnValueOnce(70);
    await app.command(SETPOINT, 60);
    setTimeout(() => (setpoint.value = 60), 1000);

    void app.manager.releaseAll();
    await jest.advanceTimersByTimeAsync(MINUTE_MS);

    expect(setpoint.presentValue).toBe(70);
  });

  it('clears the slot of a point whose present value is unreadable', async () => {
    const { app, fakeDevice, valve } = await createHeldSite();
    fakeDevice.getReadError = ({ property }) =>
      property === PROPERTY.presentValue ? DEVICE_BUSY : null;

    await runUntilSettled(app.manager.releaseAll());

    expect(valve.getSlot(8)).toBeNull();
  });

  it('does not take a busy controller for another device', async () => {
    const { app, fakeDevice } = await createHeldSite();
    fakeDevice.getReadError = ({ property }) =>
      property === PROPERTY.objectName ? DEVICE_BUSY : null;

    await runUntilSettled(app.manager.releaseAll());

    expect(app.getCommand(VALVE)).toMatchObject({ problem: { kind: 'failed' } });
  });

  it('is not confirmed by an acknowledgement alone', async () => {
    const { app, valve } = await createHeldSite();
    valve.setSlot = () => undefined;

    await runUntilSettled(app.manager.releaseAll());

    expect(app.getCommand(VALVE)).toMatchObject({
      status: 'unreleased',
      problem: { kind: 'failed' },
    });
  });

  it('goes ahead of queued polls', async () => {
    const { app, fakeNetwork, device } = await createHeldSite();
    fakeNetwork.replyRule = () => [50];
    const polls = Array.from({ length: 20 }, () => app.client.readPresent(device, [ZONE_TEMP]));

    await runUntilSettled(Promise.all([app.manager.releaseAll(), ...polls]));

    expect(listSentServices(fakeNetwork).slice(-19)).toEqual(
      Array(19).fill(CONFIRMED_SERVICE.readPropertyMultiple),
    );
  });

  it('works when storage fails', async () => {
    const { app, valve } = await createHeldSite();
    app.storage.setItem = () => Promise.reject(new Error('ENOSPC'));

    await app.manager.releaseAll();

    expect(valve.getSlot(8)).toBeNull();
  });

  it('is retried until the controller answers', async () => {
    const { app, fakeDevice, valve } = await createHeldSite();
    fakeDevice.isOnline = false;
    await runUntilSettled(app.manager.releaseAll());

    fakeDevice.isOnline = true;
    await jest.advanceTimersByTimeAsync(10_000);

    expect([valve.getSlot(8), app.getCommand(VALVE)]).toEqual([null, undefined]);
  });

  it('keeps the stored address when another site’s device has the instance', async () => {
    const { app, fakeDevice, device } = await createHeldSite();
    app.network.broadcastHost = FAKE_BROADCAST_HOST;
    Object.assign(fakeDevice.options, {
      name: 'Other site AHU',
      address: { host: '192.0.2.77', port: 47808, route: null },
    });

    await runUntilSettled(app.manager.releaseAll());

    expect(app.getCommand(VALVE).target.device).toEqual(device);
  });

  it('follows a controller whose address another device has taken', async () => {
    const { app, fakeNetwork, fakeDevice, valve } = await createHeldSite();
    app.network.broadcastHost = FAKE_BROADCAST_HOST;
    const otherDevice = fakeNetwork.addDevice({ ...fakeDevice.options, instance: 1002 });
    fakeDevice.options.address = { host: '192.0.2.77', port: 47808, route: null };

    await runUntilSettled(app.manager.releaseAll());

    expect([valve.getSlot(8), otherDevice.writes]).toEqual([null, []]);
  });

  it('follows a controller to its new address', async () => {
    const { app, fakeDevice, valve } = await createHeldSite();
    app.network.broadcastHost = FAKE_BROADCAST_HOST;
    fakeDevice.options.address = { host: '192.0.2.77', port: 47808, route: null };

    await runUntilSettled(app.manager.releaseAll());

    expect(valve.getSlot(8)).toBeNull();
  });
});

describe('hold timeout', () => {
  it('releases after 5 minutes', async () => {
    const { valve } = await createHeldSite();

    await jest.advanceTimersByTimeAsync(5 * MINUTE_MS);

    expect(valve.getSlot(8)).toBeNull();
  });

  it('is extended by 5 minutes', async () => {
    const { app, valve } = await createHeldSite();

    await app.manager.extendHold(app.getKey(VALVE));
    await jest.advanceTimersByTimeAsync(10 * MINUTE_MS - 1);
    const slotBeforeTimeout = valve.getSlot(8);
    await jest.advanceTimersByTimeAsync(1);

    expect([slotBeforeTimeout, valve.getSlot(8)]).toEqual([100, null]);
  });
});

describe('unreliable writes', () => {
  it('releases a write whose acknowledgements are all lost', async () => {
    const { app, fakeNetwork, valve } = createCommandSite();
    fakeNetwork.replyRule = apdu => (isWrite(apdu) && valve.getSlot(8) !== null ? [] : [0]);

    await expect(runUntilSettled(app.command(VALVE, 100))).rejects.toThrow('timeout');
    await jest.advanceTimersByTimeAsync(0);

    expect(valve.getSlot(8)).toBeNull();
  });

  it('cancels a write that has not been sent', async () => {
    const { app, fakeDevice } = createCommandSite();

    const command = app.commandAt(VALVE, 100, 8);
    await app.manager.releaseAll('screen-1');

    await expect(command).rejects.toThrow('cancelled');
    expect(fakeDevice.writes).toEqual([]);
  });

  it('cancels the retries of a write', async () => {
    const { app, fakeNetwork, fakeDevice } = createCommandSite();
    fakeNetwork.requestRule = apdu => (isWrite(apdu) ? [] : [0]);
    app.commandAt(VALVE, 100, 8).catch(() => undefined);
    await jest.advanceTimersByTimeAsync(100);

    fakeNetwork.requestRule = () => [0];
    await runUntilSettled(app.manager.releaseAll());

    expect(fakeDevice.writes).toEqual([]);
  });

  it('releases again when a delayed copy lands after the release', async () => {
    const { app, fakeNetwork, fakeDevice } = createCommandSite();
    const writeDelays = [4000];
    fakeNetwork.requestRule = apdu => [(isWrite(apdu) && writeDelays.pop()) || 0];
    await runUntilSettled(app.command(FAN, 1));

    await runUntilSettled(app.manager.releaseAll());

    expect(fakeDevice.writes.map(({ value }) => value)).toEqual([1, null, 1, null]);
  });

  it('leaves no override after any pattern of loss and delay', async () => {
    const deliveries = fc.array(fc.constantFrom([], [0], [0], [0], [20], [1500], [2900]), {
      maxLength: 60,
      size: 'max',
    });
    const property = fc.asyncProperty(deliveries, fc.nat(15_000), async (delays, leaveAfterMs) => {
      const { app, fakeNetwork, valve } = createCommandSite();
      fakeNetwork.requestRule = fakeNetwork.replyRule = () => delays.pop() ?? [0];
      [100, 50].forEach(value => app.commandAt(VALVE, value, 8).catch(() => undefined));

      await jest.advanceTimersByTimeAsync(leaveAfterMs);
      void app.manager.releaseAll();
      await jest.advanceTimersByTimeAsync(4 * MINUTE_MS);

      expect([valve.getSlot(8), app.getCommand(VALVE)]).toEqual([null, undefined]);
    });
    await fc.assert(property, { seed: 8, numRuns: 60 });
  });
});
