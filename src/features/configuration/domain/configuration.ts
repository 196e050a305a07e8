import {
  formatObjectIdentifier,
  OBJECT_TYPES,
  type ObjectIdentifier,
} from '@/shared/domain/objectTypes';

/** Where a record came from. `row` is 1-based, as a spreadsheet shows it. */
export interface RowLocation {
  tableName: string;
  row: number;
}

export interface RowError extends RowLocation {
  message: string;
}

/** In both field sets, undefined means that the source has no value, so Merge keeps the old one. */
export interface ControllerFields {
  deviceInstance: number;
  externalId?: string;
  name?: string;
  model?: string;
  networkNumber?: number;
  ipAddress?: string;
  macAddress?: string;
  floor?: string;
  location?: string;
  labelCode?: string;
  equipmentType?: string;
}

export interface PointFields extends ObjectIdentifier {
  externalId?: string;
  name?: string;
  description?: string;
  units?: string;
  expectedValue?: string;
  terminal?: string;
  signalType?: string;
  stateTexts?: string[];
  tolerance?: string;
  isProtected?: boolean;
}

export interface ImportedController extends RowLocation {
  fields: ControllerFields;
}

export interface ImportedPoint extends RowLocation {
  /** Null in a list of one controller's points, for which the user picks the controllers. */
  deviceInstance: number | null;
  fields: PointFields;
}

export interface ImportedConfiguration {
  controllers: ImportedController[];
  points: ImportedPoint[];
  /** Objects that are neither points nor devices. */
  ignoredCount: number;
  errors: RowError[];
}

export function getDefaultControllerName({ externalId, deviceInstance }: ControllerFields): string {
  return externalId ?? `Device ${deviceInstance}`;
}

export function getDefaultPointName(fields: PointFields): string {
  return fields.externalId ?? formatObjectIdentifier(fields);
}

/** The 32-bit BACnet object identifier, which is unique within a controller. */
export function getObjectKey({ objectType, objectInstance }: ObjectIdentifier): number {
  return (OBJECT_TYPES[objectType].code << 22) | objectInstance;
}

export function hasPointList({ points }: ImportedConfiguration): boolean {
  return points.some(point => point.deviceInstance === null);
}
