/** Compares a controller's design with what the device reports. */
import { formatValue, type DeviceObject, type PriorityArray } from '@/features/bacnet';
import type { Point } from '@/shared/database/schema/points';
import { formatObjectIdentifier, isPhysicalPoint } from '@/shared/domain/objectTypes';

import { normalizeUnits } from './tolerance';

export type FindingKind =
  'override' | 'fault' | 'outOfService' | 'missing' | 'unitMismatch' | 'nameMismatch' | 'extra';

export interface Finding {
  kind: FindingKind;
  /** "SA-T (AI:4) is out of service". Unique within a controller. */
  title: string;
  detail: string;
  pointId: string | null;
}

// 1 and 8 are BACnet's manual priorities; 7 is unassigned and outranks the operator. Programs use the rest.
const MANUAL_PRIORITIES = [1, 7, 8];
const KIND_ORDER: FindingKind[] = [
  'override',
  'fault',
  'outOfService',
  'missing',
  'unitMismatch',
  'nameMismatch',
  'extra',
];

type Defect = [kind: FindingKind, summary: string, detail: string];

function normalizeName(name: string): string {
  return `-${name.toLowerCase().replace(/[\s_./':-]+/g, '-')}`;
}

/** Devices often put the equipment's name first: "AHU-1.SA_T" is the design's "SA-T". */
function isSameName(point: Point, deviceName: string): boolean {
  return [point.name, point.externalId].some(name =>
    normalizeName(deviceName).endsWith(normalizeName(name)),
  );
}

function listStateDefects(
  object: DeviceObject,
  point: Point | undefined,
  priorityArray: PriorityArray | undefined,
): Defect[] {
  const { flags } = object.reading;
  const format = { ...object, stateTexts: point?.stateTexts ?? null };
  const defects = MANUAL_PRIORITIES.flatMap((priority): Defect[] => {
    const value = priorityArray?.[priority - 1] ?? null;
    return value === null
      ? []
      : [
          [
            'override',
            `is overridden at priority ${priority}`,
            `It is held at ${formatValue(value, format)}.`,
          ],
        ];
  });
  if (flags?.isOverridden) {
    defects.push(['override', 'is overridden locally', 'Check its hand-off-auto switch.']);
  }
  if (flags?.isFaulted) {
    defects.push(['fault', 'is in fault', 'Check the field device and its wiring.']);
  }
  if (flags?.isOutOfService) {
    defects.push(['outOfService', 'is out of service', 'Its value is not connected to the field.']);
  }
  return defects;
}

function listDesignDefects(point: Point, { name, units }: DeviceObject): Defect[] {
  const defects: Defect[] = [];
  if (name !== null && !isSameName(point, name)) {
    defects.push([
      'nameMismatch',
      'has another name on the device',
      `The device calls it ${name}.`,
    ]);
  }
  if (point.units && normalizeUnits(point.units) !== normalizeUnits(units ?? '')) {
    defects.push([
      'unitMismatch',
      'has other units on the device',
      `The design says ${point.units}; the device says ${units ?? 'no units'}.`,
    ]);
  }
  return defects;
}

export function listUnknownObjects(points: Point[], objects: DeviceObject[]): DeviceObject[] {
  const knownKeys = new Set(points.map(formatObjectIdentifier));
  return objects.filter(object => !knownKeys.has(formatObjectIdentifier(object)));
}

export function listAuditFindings(
  points: Point[],
  objects: DeviceObject[],
  priorityArrays: ReadonlyMap<string, PriorityArray>,
): Finding[] {
  const pointsByKey = new Map(points.map(point => [formatObjectIdentifier(point), point]));
  const objectKeys = new Set(objects.map(formatObjectIdentifier));
  // A design of wired points alone says nothing about the program's software values.
  const hasSoftwarePoints = points.some(point => !isPhysicalPoint(point.objectType));
  const findings: Finding[] = [];

  function addFindings(key: string, name: string | null, defects: Defect[]): void {
    const subject = name ? `${name} (${key})` : key;
    const pointId = pointsByKey.get(key)?.id ?? null;
    findings.push(
      ...defects.map(([kind, summary, detail]) => ({
        kind,
        title: `${subject} ${summary}`,
        detail,
        pointId,
      })),
    );
  }

  for (const object of objects) {
    const key = formatObjectIdentifier(object);
    const point = pointsByKey.get(key);
    const name = point?.name ?? object.name;
    addFindings(key, name, listStateDefects(object, point, priorityArrays.get(key)));
    if (point) {
      addFindings(key, name, listDesignDefects(point, object));
    } else if (hasSoftwarePoints || isPhysicalPoint(object.objectType)) {
      addFindings(key, name, [
        ['extra', 'is not in the design', 'The device has this object; the point list does not.'],
      ]);
    }
  }
  for (const [key, point] of pointsByKey) {
    if (!objectKeys.has(key)) {
      addFindings(key, point.name, [
        [
          'missing',
          'is missing from the device',
          'The point list has this point; the device does not.',
        ],
      ]);
    }
  }
  return findings.sort(
    (first, second) => KIND_ORDER.indexOf(first.kind) - KIND_ORDER.indexOf(second.kind),
  );
}
