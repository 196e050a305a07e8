/** Point evidence against BACpypes3, over real UDP on loopback. */
import { createActor, waitFor } from 'xstate';

import { startCommandApp } from '@/features/bacnet/tests/fixtures';
import { formatObjectIdentifier } from '@/shared/domain/objectTypes';

import { createStandardDevice } from '../../../../dev/bacnet/fake/standardDevice';
import { createNodeUdp } from '../../../../dev/bacnet/nodeUdp';
import { findOnlyDevice } from '../../../../dev/bacnet/readDevicePoints';
import { startSimulator } from '../../../../dev/bacnet/simulator/startSimulator';
import { openTestDatabase } from '../../../../dev/testing/database';
import { createController } from '../../../../dev/testing/records';
import { addDeviceObjects } from '../application/addDeviceObjects';
import { readDeviceSnapshot } from '../application/readDeviceSnapshot';
import { assessEvidence } from '../domain/assessment';
import { listAuditFindings } from '../domain/auditFindings';
import { listStrokePositions, strokeMachine } from '../domain/strokeMachine';
import { findTolerance } from '../domain/tolerance';
import { WireTracer } from '../domain/WireTracer';
import { listControllerPoints } from '../infrastructure/pointRepository';

jest.setTimeout(90_000);

const DESIGN = createStandardDevice().objects.map(
  ({ objectType, objectInstance, name, units = null }) => ({
    id: name,
    externalId: name,
    name,
    objectType,
    objectInstance,
    units,
    stateTexts: null,
    tolerance: null,
  }),
);
const [ZONE_TEMP, SUPPLY_TEMP, VALVE] = DESIGN;

let simulator;
let app;
let device;

beforeEach(async () => {
  simulator = await startSimulator(createStandardDevice());
  const searchingApp = startCommandApp({ udp: createNodeUdp(), port: 0 });
  device = await findOnlyDevice(searchingApp.client, simulator.endpoint, 1001);
  await searchingApp.client.closeSocket();
  app = startCommandApp({ udp: createNodeUdp(), device, port: 0 });
});

afterEach(async () => {
  await app.client.closeSocket();
  await simulator.stop();
});

async function readPoints(points) {
  const results = await app.client.readPresent(device, points);
  return new Map(results.map(result => [formatObjectIdentifier(result), result.reading]));
}

async function listFindingTitles(design) {
  const { objects, priorityArrays } = await readDeviceSnapshot({ client: app.client, device });
  return listAuditFindings(design, objects, priorityArrays).map(finding => finding.title);
}

it('judges a live value against the technician’s reading', async () => {
  const reading = (await readPoints([ZONE_TEMP])).get('AI:1');

  const assessment = assessEvidence({
    point: ZONE_TEMP,
    reading,
    observedText: '70',
    tolerance: findTolerance(ZONE_TEMP, {}),
    steps: null,
    now: Date.now(),
  });

  expect(assessment).toMatchObject({
    liveValue: '72.5 °F',
    comparison: { title: 'Out of tolerance' },
  });
});

it('strokes a valve through 0, 50 and 100 % and then releases it', async () => {
  const input = {
    positions: listStrokePositions(VALVE),
    command: value => app.command(VALVE, value),
    release: () => app.manager.release(app.getKey(VALVE)).then(() => true),
  };
  const actor = createActor(strokeMachine, { input }).start();

  const seenValues = [];
  for (let index = 0; index < 3; index++) {
    await waitFor(actor, state => state.matches('observing'));
    seenValues.push(await simulator.getPresentValue('AO:1'));
    actor.send({ type: 'answer', isConfirmed: true, liveValue: null });
  }
  await waitFor(actor, state => state.matches('checkingFailPosition'));

  expect([...seenValues, await simulator.getPresentValue('AO:1')]).toEqual([0, 50, 100, 20]);
});

it('names the input of a crossed wire', async () => {
  const inputs = [ZONE_TEMP, SUPPLY_TEMP];
  const tracer = new WireTracer(ZONE_TEMP, inputs);
  async function sampleWhile(status) {
    let result;
    do {
      result = tracer.addReadings(await readPoints(inputs));
    } while (result.status === status);
    return result;
  }
  await sampleWhile('learning');

  await simulator.stage('AI:2', { value: 90 });

  expect(await sampleWhile('watching')).toEqual({ status: 'crossed', mover: SUPPLY_TEMP });
});

it('audits a leftover override, a fault and an out-of-service point without writing', async () => {
  await simulator.stage('AO:1', { priority: 8, value: 40 });
  await simulator.stage('AI:1', { isFaulted: true });
  await simulator.stage('AI:2', { isOutOfService: true });

  expect(await listFindingTitles(DESIGN)).toEqual([
    'CHW-V (AO:1) is overridden at priority 8',
    'ZN-T (AI:1) is in fault',
    'SA-T (AI:2) is out of service',
  ]);
  expect((await simulator.getActivity()).writes).toEqual([]);
});

it('audits missing and extra objects, names and units', async () => {
  const design = [
    { ...ZONE_TEMP, units: '°C' },
    { ...SUPPLY_TEMP, name: 'DA-T', externalId: 'DA-T' },
    { ...VALVE, objectInstance: 9 },
    ...DESIGN.slice(3),
  ];

  expect(await listFindingTitles(design)).toEqual([
    'CHW-V (AO:9) is missing from the device',
    'ZN-T (AI:1) has other units on the device',
    'DA-T (AI:2) has another name on the device',
    'CHW-V (AO:1) is not in the design',
  ]);
});

it('finds nothing after the device’s objects are added as points', async () => {
  const database = await openTestDatabase();
  const controller = await createController(database);

  await addDeviceObjects(database, controller, await app.client.readObjectList(device), new Map());

  expect(
    await listFindingTitles(await listControllerPoints(database.reader, [controller.id])),
  ).toEqual([]);
});
