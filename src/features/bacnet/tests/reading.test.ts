import fc from 'fast-check';

import { createManyObjects } from '../../../../dev/bacnet/createManyObjects';
import { type Apdu, encodeApdu } from '../domain/codec/apdus';
import { CONFIRMED_SERVICE } from '../domain/codec/constants';
import { encodeFrame } from '../domain/codec/frames';
import { formatValue } from '../domain/readings';
import {
  createSite,
  DEVICE_BUSY,
  FAN,
  FAN_SPEED,
  listSentApdus,
  listSentServices,
  runUntilSettled,
  VALVE,
  ZONE_TEMP,
} from './fixtures';

jest.useFakeTimers();
afterEach(() => jest.clearAllTimers());

const MISSING_OBJECT = { objectType: 'AI', objectInstance: 99 } as const;
const MANY_OBJECTS = createManyObjects(500);
const MANY_NAMES = MANY_OBJECTS.map(({ name }) => name);

async function readNames({ client, device }: ReturnType<typeof createSite>) {
  return (await runUntilSettled(client.readObjectList(device))).map(({ name }) => name);
}

function getSequenceNumber(apdu: Apdu) {
  return apdu.type === 'complexAck' ? apdu.segment?.sequenceNumber : undefined;
}

function createDatagram(apdu: Uint8Array) {
  return encodeFrame({
    type: 'unicast',
    npdu: { destination: null, source: null, isExpectingReply: false, apdu },
  });
}

describe('object list', () => {
  it('has names, units and values', async () => {
    const { client, device } = createSite();

    const [firstObject] = await client.readObjectList(device);

    expect(firstObject).toMatchObject({
      ...ZONE_TEMP,
      name: 'ZN-T',
      units: '°F',
      reading: { value: 72.5 },
    });
  });

  it.each([
    { maxApduLength: 1476, canSegment: true, maxRequestCount: 30 },
    { maxApduLength: 480, canSegment: false, maxRequestCount: 90 },
  ])(
    'takes at most $maxRequestCount requests for 500 points at APDU $maxApduLength',
    async limits => {
      const site = createSite({ objects: MANY_OBJECTS, ...limits });

      expect(await readNames(site)).toEqual(MANY_NAMES);
      expect(listSentServices(site.network).length).toBeLessThanOrEqual(limits.maxRequestCount);
    },
  );

  it('reports rows as each reply arrives', async () => {
    const { client, device } = createSite({ objects: MANY_OBJECTS });
    const onBatch = jest.fn();

    await client.readObjectList(device, { onBatch });

    expect(onBatch.mock.calls.length).toBeGreaterThan(10);
  });

  it('splits a batch whose names overflow a device without segmentation', async () => {
    const objects = createManyObjects(40).map(object => ({
      ...object,
      name: object.name.padEnd(120, '.'),
    }));

    expect(await readNames(createSite({ objects, maxApduLength: 480, canSegment: false }))).toEqual(
      objects.map(({ name }) => name),
    );
  });

  it('fails rather than leave out an object while the device is busy', async () => {
    const site = createSite({ objects: MANY_OBJECTS, canSegment: false });
    site.fakeDevice.getReadError = ({ arrayIndex }) => (arrayIndex === 7 ? DEVICE_BUSY : null);

    await expect(readNames(site)).rejects.toThrow('device busy');
  });

  it('splits requests that the device drops as oversized', async () => {
    const site = createSite({ objects: MANY_OBJECTS });
    site.network.requestRule = apdu => (encodeApdu(apdu).length > 150 ? [] : [0]);

    expect(await readNames(site)).toEqual(MANY_NAMES);
  });
});

describe('present values', () => {
  it.each(['rejected', 'denied'] as const)(
    'keeps to ReadProperty once a batch is %s',
    async readMultiple => {
      const { client, device, network } = createSite({ readMultiple });

      await client.readPresent(device, [ZONE_TEMP, VALVE]);
      const readings = await client.readPresent(device, [ZONE_TEMP, VALVE]);

      expect(readings.map(({ reading }) => reading.value)).toEqual([72.5, 20]);
      expect(
        listSentServices(network).filter(
          service => service === CONFIRMED_SERVICE.readPropertyMultiple,
        ),
      ).toHaveLength(1);
    },
  );

  it.each(['supported', 'failWhole'] as const)(
    'reports an error per point when RPM is %s',
    async readMultiple => {
      const { client, device } = createSite({ readMultiple });

      const readings = await client.readPresent(device, [ZONE_TEMP, MISSING_OBJECT, VALVE]);

      expect(readings.map(({ reading }) => reading.error ?? reading.value)).toEqual([
        72.5,
        'Object: unknown object',
        20,
      ]);
    },
  );

  it('reports NaN as an error', async () => {
    const { client, device, fakeDevice } = createSite();
    fakeDevice.getObject('AI:1').value = NaN;

    expect(await client.readPresent(device, [ZONE_TEMP])).toMatchObject([
      { reading: { value: null, error: 'Property: not a number' } },
    ]);
  });

  it.each(['isFaulted', 'isOverridden', 'isOutOfService'] as const)(
    'reads the flag %s with the value',
    async flag => {
      const { client, device, fakeDevice } = createSite();
      const { flags } = fakeDevice.getObject('AI:1');
      flags[flag] = true;

      expect(await client.readPresent(device, [ZONE_TEMP])).toMatchObject([{ reading: { flags } }]);
    },
  );

  it('numbers multi-state texts from 1', async () => {
    const { client, device } = createSite();

    const stateTexts = (await client.readStateTexts(device, [FAN_SPEED])).get('MSO:1') ?? null;

    expect(formatValue(1, { ...FAN_SPEED, units: null, stateTexts })).toBe('Off');
  });

  it('reads priority arrays of commandable objects only', async () => {
    const { client, device, fakeDevice } = createSite();
    fakeDevice.getObject('BO:2').setSlot(8, 1);

    const priorityArrays = await client.readPriorityArrays(device, [ZONE_TEMP, FAN]);

    expect([...priorityArrays]).toEqual([['BO:2', fakeDevice.getObject('BO:2').priorityArray]]);
  });

  it('rejects when the device does not answer', async () => {
    const { client, device, fakeDevice } = createSite();
    fakeDevice.isOnline = false;

    await expect(runUntilSettled(client.readPresent(device, [ZONE_TEMP, VALVE]))).rejects.toThrow(
      'Communication: timeout',
    );
  });
});

describe('transactions', () => {
  it('keeps one request in flight per device', async () => {
    const { client, device, network } = createSite();
    network.replyRule = () => [100];

    void client.readPresent(device, [ZONE_TEMP]);
    void client.readPresent(device, [VALVE]);
    await jest.advanceTimersByTimeAsync(99);

    expect(listSentServices(network)).toHaveLength(1);
  });

  it('recovers from a lost segment', async () => {
    const site = createSite({ objects: MANY_OBJECTS, maxApduLength: 480 });
    const sequenceNumbersToDrop = new Set([2, 5]);
    site.network.replyRule = apdu =>
      sequenceNumbersToDrop.delete(getSequenceNumber(apdu) ?? -1) ? [] : [0];

    expect(await readNames(site)).toEqual(MANY_NAMES);
  });

  it('reassembles reordered and duplicated segments', async () => {
    const site = createSite({ objects: MANY_OBJECTS, maxApduLength: 480 });
    site.network.replyRule = apdu => (getSequenceNumber(apdu) === 1 ? [30, 35] : [10]);

    expect(await readNames(site)).toEqual(MANY_NAMES);
  });

  it('keeps interleaved segments of two devices apart', async () => {
    const { client, device, network, fakeDevice } = createSite({
      objects: MANY_OBJECTS,
      maxApduLength: 480,
    });
    const otherDevice = {
      ...device,
      instance: 1002,
      address: { ...device.address, route: { network: 5, mac: [7] } },
    };
    network.addDevice({ ...fakeDevice.options, ...otherDevice, objects: MANY_OBJECTS.slice(200) });
    network.replyRule = () => [10];

    const lists = await runUntilSettled(
      Promise.all([client.readObjectList(device), client.readObjectList(otherDevice)]),
    );

    expect(lists.map(list => list.map(({ name }) => name))).toEqual([
      MANY_NAMES,
      MANY_NAMES.slice(200),
    ]);
  });

  it.each([
    ['another object', '192.0.2.11', 2],
    ['another peer', '192.0.2.102', 1],
  ])('ignores a reply with the same invoke ID from %s', async (_, host, objectInstance) => {
    const { client, device, network } = createSite();
    const staleSite = createSite();
    staleSite.fakeDevice.getObject('AI:1').value = -1;
    await staleSite.client.readPresent(device, [{ objectType: 'AI', objectInstance }]);
    network.replyRule = () => [100];

    const readings = client.readPresent(device, [ZONE_TEMP]);
    await jest.advanceTimersByTimeAsync(0);
    const [request] = listSentApdus(network);
    const [staleReply] = staleSite.fakeDevice.answer({
      ...listSentApdus(staleSite.network)[0],
      invokeId: request.invokeId,
    });
    network.deliverDatagram(createDatagram(encodeApdu(staleReply)), { host, port: 47808 });

    expect(await runUntilSettled(readings)).toMatchObject([{ reading: { value: 72.5 } }]);
  });

  it('settles whatever bytes arrive as the reply', async () => {
    const replyHeader = fc.constantFrom(0x10, 0x20, 0x30, 0x38, 0x3c, 0x40, 0x50, 0x60, 0x70, 0xf0);
    const property = fc.asyncProperty(
      replyHeader,
      fc.uint8Array({ maxLength: 30 }),
      fc.nat(40),
      async (header, bytes, length) => {
        const { client, device, network } = createSite();
        network.replyRule = () => [100];
        const readings = client.readPresent(device, [ZONE_TEMP]);
        await jest.advanceTimersByTimeAsync(0);
        const [{ invokeId, service }] = listSentApdus(network);

        network.deliverDatagram(bytes, device.address);
        network.deliverDatagram(
          createDatagram(Uint8Array.of(header, invokeId, service, ...bytes).slice(0, length)),
          device.address,
        );

        expect(await runUntilSettled(readings)).toMatchObject([{ reading: { value: 72.5 } }]);
      },
    );
    await fc.assert(property, { seed: 135, numRuns: 200 });
  });

  it('retries after the first send fails', async () => {
    const { client, device, network } = createSite();
    network.isSendRefused = jest.fn().mockReturnValueOnce(true);

    expect(await runUntilSettled(client.readPresent(device, [ZONE_TEMP]))).toMatchObject([
      { reading: { value: 72.5 } },
    ]);
  });
});
