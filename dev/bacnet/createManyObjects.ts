import type { FakeObjectOptions } from './fake/FakeObject';

const OBJECT_KINDS = [
  { objectType: 'AI', name: 'Zone-Temp', value: 71.5, units: '°F' },
  { objectType: 'AI', name: 'Discharge-Airflow', value: 420, units: 'cfm' },
  { objectType: 'AO', name: 'Damper-Cmd', value: 35, units: '%' },
  { objectType: 'AV', name: 'Cooling-Setpoint', value: 74, units: '°F' },
  { objectType: 'AV', name: 'Heating-Setpoint', value: 68, units: '°F' },
  { objectType: 'BI', name: 'Fan-Status', value: 1 },
  { objectType: 'BO', name: 'Fan-Cmd', value: 0 },
  { objectType: 'MSV', name: 'Occupancy-Mode', value: 2, stateTexts: ['Occupied', 'Unoccupied'] },
] satisfies Omit<FakeObjectOptions, 'objectInstance'>[];

/** Returns a mix of objects with names of 16 to 26 characters, such as "VAV-0001.Zone-Temp". */
export function createManyObjects(count: number): FakeObjectOptions[] {
  const zoneCount = Math.ceil(count / OBJECT_KINDS.length);
  return Array.from({ length: zoneCount }, (_, zoneIndex) =>
    OBJECT_KINDS.map((kind, kindIndex) => ({
      ...kind,
      objectInstance: zoneIndex * OBJECT_KINDS.length + kindIndex + 1,
      name: `VAV-${String(zoneIndex + 1).padStart(4, '0')}.${kind.name}`,
    })),
  )
    .flat()
    .slice(0, count);
}
