/** Which properties make up each thing that the client reads, and how their results are combined. */
import type { ObjectType } from '@/shared/database/schema/points';
import {
  formatObjectIdentifier,
  OBJECT_TYPES,
  type ObjectIdentifier,
} from '@/shared/domain/objectTypes';
import { getUnitSymbol } from '@/shared/domain/units';

import type { ObjectReading } from './BacnetClient';
import { BacnetError } from './codec/BacnetError';
import { PROPERTY } from './codec/constants';
import type { PropertyReference, PropertyResult } from './codec/services';
import { type EncodableValue, getNumber, getText, type ObjectId, type Value } from './codec/values';
import { PRIORITY_COUNT, type PriorityArray } from './priorities';
import { createReading, type DeviceObject, getFirstValue } from './readings';

/** Properties that are read in one request, such as a value and its status flags. */
export interface PropertyGroup<Item> {
  references: PropertyReference[];
  createItem(results: PropertyResult[]): Item;
}

const READING_PROPERTIES = [PROPERTY.presentValue, PROPERTY.statusFlags];
const VALUE_DATATYPES = { analog: 'real', binary: 'enumerated', multiState: 'unsigned' } as const;
const MAX_STATE_COUNT = 256;
const OBJECT_TYPES_BY_CODE = new Map(
  Object.entries(OBJECT_TYPES).map(([objectType, { code }]) => [code, objectType as ObjectType]),
);

export function toObjectId({ objectType, objectInstance }: ObjectIdentifier): ObjectId {
  return { type: OBJECT_TYPES[objectType].code, instance: objectInstance };
}

/** Returns the analog, binary and multi-state objects among the elements of an object list. */
export function listPointObjects(elements: (Value | undefined)[]): ObjectIdentifier[] {
  return elements.flatMap(element => {
    if (element?.type !== 'objectIdentifier') {
      return [];
    }
    const objectType = OBJECT_TYPES_BY_CODE.get(element.value.type);
    return objectType ? [{ objectType, objectInstance: element.value.instance }] : [];
  });
}

export function toPresentValue(objectType: ObjectType, value: number): EncodableValue {
  return { type: VALUE_DATATYPES[OBJECT_TYPES[objectType].valueKind], value };
}

export function toPriorityArray(result: PropertyResult | undefined): PriorityArray | null {
  return Array.isArray(result) && result.length === PRIORITY_COUNT
    ? result.map(slot => (slot.type === 'null' ? null : (getNumber(slot) ?? NaN)))
    : null;
}

function listReferences(object: ObjectIdentifier, properties: number[]): PropertyReference[] {
  return properties.map(property => ({ object: toObjectId(object), property }));
}

export function createReadingGroup(object: ObjectIdentifier): PropertyGroup<ObjectReading> {
  const { objectType, objectInstance } = object;
  return {
    references: listReferences(object, READING_PROPERTIES),
    createItem: results => ({
      objectType,
      objectInstance,
      reading: createReading(results, Date.now()),
    }),
  };
}

export function createObjectGroup(object: ObjectIdentifier): PropertyGroup<DeviceObject> {
  const hasUnits = OBJECT_TYPES[object.objectType].valueKind === 'analog';
  const properties = [...READING_PROPERTIES, PROPERTY.objectName];
  return {
    references: listReferences(object, hasUnits ? [...properties, PROPERTY.units] : properties),
    createItem: results => {
      const [name, units] = results.slice(READING_PROPERTIES.length).map(getFirstValue);
      const unitCode = getNumber(units);
      return {
        ...object,
        name: getText(name),
        units: unitCode === null ? null : getUnitSymbol(unitCode),
        reading: createReading(results, Date.now()),
      };
    },
  };
}

type MapEntries<Item> = [objectKey: string, item: Item][];

export function createPriorityArrayGroup(
  object: ObjectIdentifier,
): PropertyGroup<MapEntries<PriorityArray>> {
  return {
    references: listReferences(object, [PROPERTY.priorityArray]),
    createItem: ([result]) => {
      const priorityArray = toPriorityArray(result);
      return priorityArray ? [[formatObjectIdentifier(object), priorityArray]] : [];
    },
  };
}

/** `object` is binary or multi-state. A state with no text gets an empty one. */
export function createStateTextGroup(
  object: ObjectIdentifier,
): PropertyGroup<MapEntries<string[]>> {
  const isBinary = OBJECT_TYPES[object.objectType].valueKind === 'binary';
  const properties = isBinary
    ? [PROPERTY.inactiveText, PROPERTY.activeText]
    : [PROPERTY.stateText, PROPERTY.numberOfStates];
  return {
    references: listReferences(object, properties),
    createItem: results => {
      const values = isBinary ? results.map(getFirstValue) : listStateTextValues(results);
      const texts = values.map(value => getText(value)?.trim() ?? '');
      const hasTexts = isBinary ? texts.every(Boolean) : texts.length > 0;
      return hasTexts ? [[formatObjectIdentifier(object), texts]] : [];
    },
  };
}

function listStateTextValues([texts, stateCount]: PropertyResult[]): (Value | undefined)[] {
  if (texts && !(texts instanceof BacnetError)) {
    return texts;
  }
  return Array.from({
    length: Math.min(getNumber(getFirstValue(stateCount)) ?? 0, MAX_STATE_COUNT),
  });
}
