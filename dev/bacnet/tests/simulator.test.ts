/** The app's client against BACpypes3, over real UDP on loopback. */
import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';

import {
  FAN,
  FAN_SPEED,
  SETPOINT,
  startCommandApp,
  VALVE,
  ZONE_TEMP,
} from '@/features/bacnet/tests/fixtures';
import { UdpBacnetClient } from '@/features/bacnet/infrastructure/UdpBacnetClient';

import { createManyObjects } from '../createManyObjects';
import { createStandardDevice } from '../fake/standardDevice';
import { createNodeUdp } from '../nodeUdp';
import { findOnlyDevice } from '../readDevicePoints';
import { type Simulator, type SimulatorOptions, startSimulator } from '../simulator/startSimulator';
import { createFileStorage } from './fileStorage';

jest.setTimeout(60_000);

const ANY_PORT = 0;
const STANDARD_OBJECTS = createStandardDevice().objects;
const OBJECTS = [...STANDARD_OBJECTS, ...createManyObjects(408).slice(8)];

function setUpSimulator(options: Partial<SimulatorOptions>) {
  const context = {} as {
    simulator: Simulator;
    client: UdpBacnetClient;
    app: ReturnType<typeof startCommandApp>;
  };
  beforeAll(async () => {
    context.simulator = await startSimulator(
      createStandardDevice({ objects: OBJECTS, ...options }),
    );
  });
  beforeEach(async () => {
    context.client = new UdpBacnetClient(createNodeUdp(), ANY_PORT);
    const device = await findOnlyDevice(context.client, context.simulator.endpoint, 1001);
    context.app = startCommandApp({ udp: createNodeUdp(), device, port: ANY_PORT });
  });
  afterEach(async () => {
    context.app.manager.stop();
    await Promise.all([context.client.closeSocket(), context.app.network.closeSockets()]);
  });
  afterAll(() => context.simulator.stop());
  return context;
}

describe.each([
  ['direct and segmenting', {}],
  ['direct without segmentation', { maxApduLength: 480, canSegment: false }],
  ['routed and segmenting', { isRouted: true, maxApduLength: 480 }],
  ['routed without segmentation', { isRouted: true, maxApduLength: 480, canSegment: false }],
])('%s', (_, options) => {
  const context = setUpSimulator(options);

  it('acceptance 8: finds device 1001 and reads the present value of AI:1', async () => {
    const { device } = context.app.createTarget(ZONE_TEMP);

    expect(await context.client.readPresent(device, [ZONE_TEMP])).toMatchObject([
      { reading: { value: 72.5 } },
    ]);
  });

  it('acceptance 9: writes BO:2 active and relinquishes it at priority 8', async () => {
    await context.app.command(FAN, 1);

    await context.app.manager.releaseAll('screen-1');

    expect((await context.simulator.getActivity()).writes).toEqual([
      { object: 'BO:2', value: 1, priority: 8 },
      { object: 'BO:2', value: null, priority: 8 },
    ]);
  });

  it('reads every object with its name, units and value', async () => {
    const objects = await context.client.readObjectList(context.app.createTarget(ZONE_TEMP).device);

    expect(objects.map(({ name, units, reading }) => [name, units, reading.value])).toEqual(
      OBJECTS.map(({ name, units, value }) => [name, units ?? null, value]),
    );
  });
});

describe('one controller', () => {
  const context = setUpSimulator({ objects: STANDARD_OBJECTS, isBbmd: true });

  it('is found through a BBMD', async () => {
    const scope = { broadcast: null, bbmd: context.simulator.endpoint, endpoints: [] };

    expect(await context.client.findDevice(1001, scope)).toMatchObject([{ instance: 1001 }]);
  });

  it('reports a fault with the value', async () => {
    await context.simulator.stage('AI:1', { value: 0, isFaulted: true });

    const readings = await context.client.readPresent(context.app.createTarget(ZONE_TEMP).device, [
      ZONE_TEMP,
    ]);

    expect(readings).toMatchObject([
      { reading: { value: 0, flags: { isFaulted: true, isOutOfService: false } } },
    ]);
  });

  it('reports state texts', async () => {
    const stateTexts = await context.client.readStateTexts(context.app.createTarget(FAN).device, [
      FAN,
      FAN_SPEED,
    ]);

    expect([...stateTexts]).toEqual([['MSO:1', ['Off', 'Low', 'High']]]);
  });

  it('keeps an operator’s override through a command and its release', async () => {
    await context.simulator.stage('MSO:1', { priority: 8, value: 2 });

    await context.app.command(FAN_SPEED, 3);
    await context.app.manager.releaseAll();

    expect(await context.simulator.getPresentValue('MSO:1')).toBe(2);
  });

  it('gets back the original value of an object that is not commandable', async () => {
    await context.app.command(SETPOINT, 55);
    const commandedValue = await context.simulator.getPresentValue('AV:1');

    await context.app.manager.releaseAll();

    expect([commandedValue, await context.simulator.getPresentValue('AV:1')]).toEqual([55, 70]);
  });

  it('is released at the next start after the client is killed', async () => {
    const directory = mkdtempSync(path.join(tmpdir(), 'ringout-'));
    const storagePath = path.join(directory, 'commands.json');
    const target = context.app.createTarget(VALVE);
    const request = {
      target,
      slot: { priority: 8, originalValue: null },
      value: 100,
      userId: 'user-1',
      ownerId: 'screen-1',
    };
    const scriptArguments = [
      path.join(__dirname, 'holdCommand.ts'),
      JSON.stringify(request),
      storagePath,
    ];
    const child = spawn(process.execPath, ['--import', 'tsx', ...scriptArguments], {
      stdio: ['ignore', 'pipe', 'inherit'],
    });
    await once(child.stdout, 'data');
    child.kill('SIGKILL');
    await once(child, 'exit');
    const commandedValue = await context.simulator.getPresentValue('AO:1');

    context.app = startCommandApp({
      udp: createNodeUdp(),
      device: target.device,
      port: ANY_PORT,
      storage: createFileStorage(storagePath),
    });
    await context.app.manager.resumeReleases();
    rmSync(directory, { recursive: true });

    expect([commandedValue, await context.simulator.getPresentValue('AO:1')]).toEqual([100, 20]);
  });

  it('is printed by check:bacnet', async () => {
    const address = `127.0.0.1:${context.simulator.endpoint.port}`;

    const { stdout } = await promisify(execFile)('npm', [
      'run',
      '--silent',
      'check:bacnet',
      '--',
      '--address',
      address,
      '--device',
      '1001',
    ]);

    expect(JSON.parse(stdout)).toEqual({
      requestCount: 2,
      points: expect.arrayContaining([
        { objectType: 'AI', objectInstance: 2, name: 'SA-T', units: '°F', presentValue: 55 },
      ]),
    });
  });
});
