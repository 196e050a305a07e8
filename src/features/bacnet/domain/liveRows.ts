import type { Controller } from '@/shared/database/schema/controllers';
import type { Point } from '@/shared/database/schema/points';
import { groupBy } from '@/shared/domain/collections';
import {
  formatObjectIdentifier,
  OBJECT_TYPES,
  type ObjectIdentifier,
} from '@/shared/domain/objectTypes';

import type { BacnetDevice } from './addresses';
import type { DeviceObject, Reading, ValueFormat } from './readings';

/** What commanding needs to know about an object. A Point has these fields. */
export interface CommandablePoint extends ValueFormat {
  name: string;
  isProtected: boolean;
}

export interface PointRow extends CommandablePoint {
  key: string;
  /** Null for an object that the device has and the design lacks. */
  point: Point | null;
  reading: Reading | null;
}

export interface DeviceRow {
  instance: number;
  /** More than one is a clash. */
  devices: BacnetDevice[];
  controller: Controller | null;
}

function compareObjects(first: ObjectIdentifier, second: ObjectIdentifier): number {
  const typeOrder = OBJECT_TYPES[first.objectType].code - OBJECT_TYPES[second.objectType].code;
  return typeOrder || first.objectInstance - second.objectInstance;
}

/** Returns the design's points, then the device's other objects. Keys are formatObjectIdentifier. */
export function buildPointRows(
  points: Point[],
  objects: DeviceObject[],
  stateTexts: ReadonlyMap<string, string[]>,
  readings: ReadonlyMap<string, Reading>,
): PointRow[] {
  const objectsByKey = new Map(objects.map(object => [formatObjectIdentifier(object), object]));
  const designKeys = new Set(points.map(formatObjectIdentifier));

  function createRow(
    { objectType, objectInstance }: ObjectIdentifier,
    point: Point | null,
  ): PointRow {
    const key = formatObjectIdentifier({ objectType, objectInstance });
    const object = objectsByKey.get(key);
    return {
      key,
      objectType,
      objectInstance,
      point,
      name: point?.name ?? (object?.name?.trim() || key),
      // A live value is in the device's units and states, even where the design differs.
      units: object?.units ?? point?.units ?? null,
      stateTexts: stateTexts.get(key) ?? point?.stateTexts ?? null,
      isProtected: point?.isProtected ?? false,
      reading: readings.get(key) ?? object?.reading ?? null,
    };
  }

  const otherObjects = objects.filter(object => !designKeys.has(formatObjectIdentifier(object)));
  return [
    ...points.map(point => createRow(point, point)).sort(compareObjects),
    ...otherObjects.map(object => createRow(object, null)).sort(compareObjects),
  ];
}

/** Matches devices to controllers by instance. `firstInstance` is first, and unmatched devices last. */
export function buildDeviceRows(
  devices: BacnetDevice[],
  controllers: Controller[],
  firstInstance: number,
): DeviceRow[] {
  const controllersByInstance = new Map(
    controllers.map(controller => [controller.deviceInstance, controller]),
  );
  const getRank = (row: DeviceRow) => (row.instance === firstInstance ? 0 : row.controller ? 1 : 2);
  return [...groupBy(devices, device => device.instance)]
    .map(([instance, instanceDevices]) => ({
      instance,
      devices: instanceDevices,
      controller: controllersByInstance.get(instance) ?? null,
    }))
    .sort((first, second) => getRank(first) - getRank(second) || first.instance - second.instance);
}

/** Adds the design's units to an expected value that is a bare number. */
export function formatExpectedValue({ expectedValue, units }: Point): string | null {
  return expectedValue && units && Number.isFinite(Number(expectedValue))
    ? `${expectedValue} ${units}`
    : expectedValue;
}
