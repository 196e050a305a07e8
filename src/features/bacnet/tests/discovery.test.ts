import { FAKE_BROADCAST_HOST } from '../../../../dev/bacnet/fake/FakeNetwork';
import { createStandardDevice } from '../../../../dev/bacnet/fake/standardDevice';
import { getBroadcastHost, parseEndpoint } from '../domain/addresses';
import { splitInstanceRanges } from '../domain/instanceRanges';
import { UdpBacnetClient } from '../infrastructure/UdpBacnetClient';
import { BROADCAST_SCOPE, createSite, PORT, runUntilSettled, ZONE_TEMP } from './fixtures';

jest.useFakeTimers();
afterEach(() => jest.clearAllTimers());

const REMOTE_ADDRESS = { host: '10.20.0.5', port: PORT, route: null };
const BBMD = { host: '10.20.0.2', port: PORT };

it('reports a device as soon as it answers', async () => {
  const { client, device } = createSite();
  const onDevice = jest.fn();

  void client.discover(BROADCAST_SCOPE, { onDevice });
  await jest.advanceTimersByTimeAsync(0);

  expect(onDevice.mock.calls).toEqual([[device]]);
});

it('returns no devices after 5 seconds of silence', async () => {
  const { client, fakeDevice } = createSite();
  fakeDevice.isOnline = false;
  const startTime = Date.now();

  const devices = await runUntilSettled(client.discover(BROADCAST_SCOPE));

  expect([devices, Date.now() - startTime]).toEqual([[], 5000]);
});

it('keeps the network number and MAC of a device behind a router', async () => {
  const address = { host: '192.0.2.10', port: PORT, route: { network: 2001, mac: [12] } };
  const { client } = createSite({ address });

  expect(await runUntilSettled(client.discover(BROADCAST_SCOPE))).toMatchObject([{ address }]);
});

it('hears broadcast I-Am on the project’s port', async () => {
  const { network } = createSite({ address: { host: '192.0.2.11', port: 47809, route: null } });
  const scope = { ...BROADCAST_SCOPE, broadcast: { host: FAKE_BROADCAST_HOST, port: 47809 } };

  expect(await runUntilSettled(new UdpBacnetClient(network, 47809).discover(scope))).toHaveLength(
    1,
  );
});

it('finds a device on another subnet by its imported address', async () => {
  const { client } = createSite({ address: REMOTE_ADDRESS });

  const devices = await runUntilSettled(
    client.findDevice(1001, { ...BROADCAST_SCOPE, endpoints: [REMOTE_ADDRESS] }),
  );

  expect(devices).toMatchObject([{ address: REMOTE_ADDRESS }]);
});

it('reads the device object when its I-Am cannot be heard', async () => {
  const { client, network, device } = createSite();
  network.replyRule = apdu => (apdu.type === 'unconfirmedRequest' ? [] : [0]);

  expect(
    await runUntilSettled(client.discover({ ...BROADCAST_SCOPE, endpoints: [device.address] })),
  ).toEqual([device]);
});

it('continues by unicast when the system refuses broadcasts', async () => {
  const { client, network, device } = createSite();
  network.isSendRefused = ({ host }) => host === FAKE_BROADCAST_HOST;

  expect(
    await runUntilSettled(client.discover({ ...BROADCAST_SCOPE, endpoints: [device.address] })),
  ).toEqual([device]);
});

it('rejects when the system refuses every send', async () => {
  const { client, network } = createSite();
  network.isSendRefused = () => true;

  await expect(runUntilSettled(client.discover(BROADCAST_SCOPE))).rejects.toMatchObject({
    failure: { kind: 'sendFailed' },
  });
});

it('repeats Who-Is by range when a burst of I-Am is dropped', async () => {
  const { client, network } = createSite();
  const expectedInstances = Array.from({ length: 60 }, (_, index) => 2000 + index);
  expectedInstances.forEach((instance, index) =>
    network.addDevice(
      createStandardDevice({
        instance,
        address: { host: '192.0.2.10', port: PORT, route: { network: 2, mac: [index] } },
      }),
    ),
  );
  const replyTimes: number[] = [];
  network.replyRule = () => {
    replyTimes.push(Date.now());
    return replyTimes.filter(time => time === Date.now()).length > 20 ? [] : [0];
  };

  expect(
    await runUntilSettled(client.discover(BROADCAST_SCOPE, { expectedInstances })),
  ).toHaveLength(61);
});

it('returns both devices that share an instance', async () => {
  const { client, network } = createSite();
  network.addDevice(
    createStandardDevice({ address: { host: '192.0.2.77', port: PORT, route: null } }),
  );

  expect(await runUntilSettled(client.findDevice(1001, BROADCAST_SCOPE))).toHaveLength(2);
});

it('forgets the old address of a device that has moved', async () => {
  const { client, fakeDevice } = createSite();
  await runUntilSettled(client.findDevice(1001, BROADCAST_SCOPE));
  fakeDevice.options.address = { host: '192.0.2.77', port: PORT, route: null };

  await runUntilSettled(client.findDevice(1001, BROADCAST_SCOPE));

  expect(client.listKnownDevices(1001)).toMatchObject([{ address: { host: '192.0.2.77' } }]);
});

describe('through a BBMD', () => {
  async function findThroughBbmd() {
    const site = createSite({ address: REMOTE_ADDRESS });
    site.network.bbmd = BBMD;
    const devices = await runUntilSettled(
      site.client.findDevice(1001, { ...BROADCAST_SCOPE, bbmd: BBMD }),
    );
    const countRegistrations = () =>
      site.network.sentFrames.filter(({ frame }) => frame.type === 'registerForeignDevice').length;
    return { ...site, devices, countRegistrations };
  }

  it('addresses the origin of a Forwarded-NPDU', async () => {
    expect((await findThroughBbmd()).devices).toMatchObject([{ address: REMOTE_ADDRESS }]);
  });

  it('renews the registration while in use', async () => {
    const { client, device, countRegistrations } = await findThroughBbmd();

    await client.readPresent(device, [ZONE_TEMP]);
    await jest.advanceTimersByTimeAsync(60_000);

    expect(countRegistrations()).toBe(2);
  });

  it('lets the registration lapse when idle', async () => {
    const { countRegistrations } = await findThroughBbmd();

    await jest.advanceTimersByTimeAsync(600_000);

    expect(countRegistrations()).toBe(1);
  });

  it('rejects when the BBMD is silent and nothing is found', async () => {
    const { client } = createSite({ address: REMOTE_ADDRESS });

    await expect(
      runUntilSettled(client.discover({ ...BROADCAST_SCOPE, bbmd: BBMD })),
    ).rejects.toMatchObject({ failure: { kind: 'bbmdFailed' } });
  });
});

describe('addresses', () => {
  it('derives the subnet broadcast address', () => {
    expect(getBroadcastHost('10.4.17.9', '255.255.252.0')).toBe('10.4.19.255');
  });

  it.each([
    ['10.0.0.5', { host: '10.0.0.5', port: PORT }],
    [' 010.0.0.5:47809 ', { host: '10.0.0.5', port: 47809 }],
    ['10.0.0.256', null],
    ['10.0.0.5:0', null],
    ['10.0.5', null],
    ['controller.local', null],
  ])('parses "%s"', (text, expected) => {
    expect(parseEndpoint(text, PORT)).toEqual(expected);
  });

  it('covers every instance with Who-Is ranges', () => {
    expect(splitInstanceRanges([1, 2, 3, 4, 5, 6, 7, 8, 900])).toEqual([
      [0, 899],
      [900, 4194303],
    ]);
  });
});

it('forgets a clash that a later discovery no longer finds', async () => {
  const { client, network } = createSite();
  const address = { host: '192.0.2.77', port: PORT, route: null };
  const duplicate = network.addDevice(createStandardDevice({ address }));
  await runUntilSettled(client.discover(BROADCAST_SCOPE));
  duplicate.options.instance = 1002;

  await runUntilSettled(client.discover(BROADCAST_SCOPE));

  expect(client.listKnownDevices(1001)).toHaveLength(1);
});
