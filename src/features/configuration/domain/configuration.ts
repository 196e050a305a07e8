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

/** The server's limits. contract/configuration-field-lengths.json keeps both sides equal. */
export const MAX_CONTROLLER_LENGTHS = {
  externalId: 255,
  name: 255,
  model: 120,
  ipAddress: 64,
  macAddress: 64,
  floor: 64,
  location: 255,
  labelCode: 120,
  equipmentType: 120,
};

export const MAX_POINT_LENGTHS = {
  externalId: 255,
  name: 255,
  description: 500,
  units: 64,
  expectedValue: 120,
  terminal: 64,
  signalType: 120,
  tolerance: 32,
};

export const MAX_STATE_TEXT_LENGTH = 120;
export const MAX_STATE_COUNT = 256;
export const MAX_INSTANCE = 4_194_302;
export const MAX_NETWORK_NUMBER = 65_534;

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
