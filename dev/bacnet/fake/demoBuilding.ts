/** The devices of the demo project in dev/server/devtools/demo/building.py, with a few staged defects. */
import type { ObjectType } from '@/shared/database/schema/points';
import { OBJECT_TYPES } from '@/shared/domain/objectTypes';

import { FakeNetwork } from './FakeNetwork';
import { FakeObject, type FakeObjectOptions } from './FakeObject';

type ObjectRow = [
  ObjectType,
  instance: number,
  name: string,
  value: number,
  units?: string,
  driftAmplitude?: number,
];

const FLOOR_COUNT = 6;
const VAV_COUNT = 13;
const PORT = 47808;
const AIR_HANDLER_ROWS: ObjectRow[] = [
  ['AI', 1, 'OA-T', 48.2, '°F', 0.2],
  ['AI', 2, 'MA-T', 58.1, '°F', 0.2],
  ['AI', 3, 'RA-H', 42, '%RH', 0.4],
  ['AI', 4, 'SA-T', 55.3, '°F', 0.2],
  ['AI', 5, 'SA-SP', 1.21, 'in. w.c.', 0.01],
  ['AI', 6, 'RA-CO2', 620, 'ppm', 8],
  ['AO', 1, 'CHW-V', 35, '%'],
  ['AO', 2, 'HW-V', 0, '%'],
  ['BI', 1, 'SF-STS', 1],
  ['BI', 2, 'FRZ-ALM', 0],
  ['BO', 1, 'SF-CMD', 1],
  ['BO', 2, 'EF-CMD', 0],
  ['AV', 1, 'SA-T-SP', 55, '°F'],
  ['MSV', 1, 'OCC-MODE', 1],
];
const VAV_ROWS: ObjectRow[] = [
  ['AI', 1, 'ZN-T', 72.1, '°F', 0.2],
  ['AI', 2, 'DA-T', 56.2, '°F', 0.2],
  ['AI', 3, 'SA-F', 450, 'cfm', 6],
  ['AO', 1, 'DMP-POS', 45, '%'],
  ['AO', 2, 'RH-V', 0, '%'],
  ['BI', 1, 'OCC-S', 1],
  ['AV', 1, 'ZN-SP', 72, '°F'],
];
const CHILLER_ROWS: ObjectRow[] = [
  ['AI', 1, 'CHWS-T', 44, '°F', 0.3],
  ['BO', 1, 'CH-ENA', 1],
];
const STATE_TEXTS = {
  analog: null,
  binary: ['Off', 'On'],
  multiState: ['Occupied', 'Standby', 'Unoccupied'],
};

function createObjectOptions([
  objectType,
  objectInstance,
  name,
  value,
  units,
  driftAmplitude,
]: ObjectRow): FakeObjectOptions {
  const stateTexts = STATE_TEXTS[OBJECT_TYPES[objectType].valueKind];
  const isCommandable = objectType === 'AV' ? false : undefined;
  return {
    objectType,
    objectInstance,
    name,
    value,
    units,
    driftAmplitude,
    stateTexts,
    isCommandable,
  };
}

function addFloor(network: FakeNetwork, floor: number): void {
  network.addDevice({
    instance: floor * 1000 + 1,
    name: `AHU-${floor}`,
    address: { host: `192.0.2.${10 + floor}`, port: PORT, route: null },
    objects: AIR_HANDLER_ROWS.map(createObjectOptions),
  });
  for (let index = 1; index <= VAV_COUNT; index++) {
    network.addDevice({
      instance: floor * 1000 + 100 + index,
      name: `VAV-${floor}-${index}`,
      address: {
        host: `192.0.2.${20 + floor}`,
        port: PORT,
        route: { network: 100 + floor, mac: [index] },
      },
      objects: VAV_ROWS.map(createObjectOptions),
      maxApduLength: 480,
      canSegment: false,
    });
  }
}

/** The first floor has no defects. */
function stageDefects(network: FakeNetwork): void {
  const secondAirHandler = network.getDevice(2001);
  secondAirHandler.getObject('AO:2').setSlot(8, 40);
  secondAirHandler.getObject('BO:1').flags.isOverridden = true;
  secondAirHandler.objects.push(
    new FakeObject(createObjectOptions(['AI', 7, 'SPARE-UI-7', 0, 'V'])),
  );

  const openSensor = network.getDevice(3001).getObject('AI:2');
  Object.assign(openSensor, { value: -40, driftAmplitude: 0 });
  openSensor.flags.isFaulted = true;
  network.getDevice(3001).getObject('AI:3').flags.isOutOfService = true;
  network.getDevice(6113).isOnline = false;
}

export function createDemoNetwork(): FakeNetwork {
  const network = new FakeNetwork();
  for (let floor = 1; floor <= FLOOR_COUNT; floor++) {
    addFloor(network, floor);
  }
  network.addDevice({
    instance: 900,
    name: 'Chiller',
    address: { host: '192.0.2.90', port: PORT, route: null },
    objects: CHILLER_ROWS.map(createObjectOptions),
  });
  stageDefects(network);
  return network;
}
