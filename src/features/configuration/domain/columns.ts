import { normalizeName } from './table';

interface ColumnInfo {
  /** Shown in the mapping step and in row errors, and written as the header of exported CSV. */
  label: string;
  /** Matched against a whole normalized header. An earlier pattern wins over a later one. */
  patterns: string[];
}

const CONTROLLER_COLUMNS = {
  deviceInstance: {
    label: 'Device instance',
    patterns: [
      '(bacnet)?(dev|device|controller)(obj|object)?(inst|instance|instanz)(number|no|id)?',
      '(bacnet)?device(id|number|no)|bacnetid',
    ],
  },
  controllerName: {
    label: 'Controller name',
    patterns: ['(controller|device)name', 'controller(tag)?'],
  },
  controllerId: { label: 'Controller ID', patterns: ['controller(external)?id'] },
  model: { label: 'Model', patterns: ['(controller|device)?model(name|number|no)?'] },
  networkNumber: { label: 'Network number', patterns: ['(bacnet|mstp)?network(number|no)'] },
  ipAddress: { label: 'IP address', patterns: ['(device|controller)?ip(address|addr)?'] },
  macAddress: { label: 'MAC address', patterns: ['(mstp)?mac(address|addr)?'] },
  floor: { label: 'Floor', patterns: ['floor', 'level'] },
  location: { label: 'Location', patterns: ['location', 'room'] },
  labelCode: { label: 'Label code', patterns: ['labelcode|barcode'] },
  equipmentType: { label: 'Equipment type', patterns: ['equip(ment)?type'] },
} satisfies Record<string, ColumnInfo>;

const POINT_COLUMNS = {
  pointName: {
    label: 'Point name',
    patterns: ['(bacnet)?(obj|object)name', '(reference)?pointname', 'volttronpointname', 'point'],
  },
  objectType: {
    label: 'Object type',
    patterns: ['(bacnet)?(obj|object)type?', 'bacnettype', 'pointtype'],
  },
  objectInstance: {
    label: 'Object instance',
    patterns: ['(bacnet)?(obj|object)(inst|instance|instanz|number|index)(number|no|id)?'],
  },
  objectId: {
    label: 'Object ID',
    patterns: ['(bacnet)?(obj|object)(id|identifier)', '(bacnet)?object'],
  },
  pointId: { label: 'Point ID', patterns: ['point(external)?id', 'keyname'] },
  description: { label: 'Description', patterns: ['(point|object)?desc(ription)?'] },
  units: { label: 'Units', patterns: ['units?code', '(eng|engineering)?units?(text)?', 'facets'] },
  expectedValue: { label: 'Expected value', patterns: ['expected(value)?'] },
  terminal: { label: 'Terminal', patterns: ['terminals?'] },
  signalType: { label: 'Signal type', patterns: ['signal(type)?'] },
  stateTexts: { label: 'State texts', patterns: ['statetexts?|states', 'facets'] },
  tolerance: { label: 'Tolerance', patterns: ['tolerance'] },
  isProtected: { label: 'Protected', patterns: ['(is)?protected'] },
} satisfies Record<string, ColumnInfo>;

/** Columns of one vendor format, which the mapping step does not offer. */
const VENDOR_COLUMNS = {
  stateTextReference: { label: 'State text reference', patterns: ['statetexts?ref[a-z]*'] },
  property: { label: 'Property', patterns: [] },
} satisfies Record<string, ColumnInfo>;

export const COLUMNS = { ...CONTROLLER_COLUMNS, ...POINT_COLUMNS, ...VENDOR_COLUMNS };

export type Column = keyof typeof COLUMNS;
/** The cell index of each column that a table has. */
export type ColumnMapping = Partial<Record<Column, number>>;

export const CONTROLLER_COLUMN_NAMES = Object.keys(CONTROLLER_COLUMNS) as Column[];
export const POINT_COLUMN_NAMES = Object.keys(POINT_COLUMNS) as Column[];

type ColumnPattern = readonly [Column, RegExp];

function compilePatterns(entries: [Column, string][]): ColumnPattern[] {
  return entries.map(([column, pattern]) => [column, new RegExp(`^(?:${pattern})$`)]);
}

const SPECIFIC_PATTERNS = compilePatterns(
  Object.entries(COLUMNS).flatMap(([column, { patterns }]) =>
    patterns.map((pattern): [Column, string] => [column as Column, pattern]),
  ),
);
// A header such as "Name" describes the point in a point table and the controller in a schedule.
const POINT_TABLE_PATTERNS = compilePatterns([
  ['pointName', 'name'],
  ['pointId', 'externalid'],
  ['pointId', 'id'],
  ['objectType', 'type'],
  ['objectInstance', 'instance(number|no)?'],
  ['objectInstance', 'index'],
]);
const SCHEDULE_PATTERNS = compilePatterns([
  ['controllerName', 'name'],
  ['controllerName', '(equipment|unit)?tag|equipment(name)?'],
  ['controllerId', 'externalid'],
  ['controllerId', 'id'],
  ['deviceInstance', '(bacnet)?instance(number|no)?'],
  ['equipmentType', 'type'],
]);
const ANY_HEADER = new RegExp(
  [...SPECIFIC_PATTERNS, ...POINT_TABLE_PATTERNS, ...SCHEDULE_PATTERNS]
    .map(([, { source }]) => source)
    .join('|'),
);

export function countKnownHeaders(cells: readonly string[]): number {
  return cells.filter(cell => ANY_HEADER.test(normalizeName(cell))).length;
}

export function matchPointColumns(header: readonly string[]): ColumnMapping {
  return matchColumns(header, [...SPECIFIC_PATTERNS, ...POINT_TABLE_PATTERNS]);
}

export function matchScheduleColumns(header: readonly string[]): ColumnMapping {
  const controllerPatterns = SPECIFIC_PATTERNS.filter(([column]) => column in CONTROLLER_COLUMNS);
  return matchColumns(header, [...controllerPatterns, ...SCHEDULE_PATTERNS]);
}

/** Of two columns with the same header, the first is used. */
function matchColumns(header: readonly string[], patterns: ColumnPattern[]): ColumnMapping {
  const names = header.map(normalizeName);
  const mapping: ColumnMapping = {};
  for (const [column, pattern] of patterns) {
    const index = names.findIndex(name => pattern.test(name));
    if (index !== -1) {
      mapping[column] ??= index;
    }
  }
  return mapping;
}

export function hasColumn(mapping: ColumnMapping, ...alternatives: Column[]): boolean {
  return alternatives.some(column => mapping[column] !== undefined);
}

function isPointMapping(mapping: ColumnMapping): boolean {
  return hasColumn(mapping, 'pointName', 'objectType', 'objectInstance', 'objectId');
}

/** Returns what the user must still match, or null if rows can be read with `mapping`. */
export function describeMissingColumns(mapping: ColumnMapping): string | null {
  if (!isPointMapping(mapping)) {
    return hasColumn(mapping, 'deviceInstance') &&
      hasColumn(mapping, 'controllerName', 'controllerId')
      ? null
      : 'Points need Point name, Object type and Object instance. A controller schedule needs Controller name and Device instance.';
  }
  if (
    !hasColumn(mapping, 'objectId') &&
    !(hasColumn(mapping, 'objectType') && hasColumn(mapping, 'objectInstance'))
  ) {
    return 'Points need Object type and Object instance, or an Object ID such as AI:1.';
  }
  return hasColumn(mapping, 'pointName', 'pointId') ? null : 'Points need a Point name.';
}

export function findColumnAt(mapping: ColumnMapping, cellIndex: number): Column | null {
  return (
    [...POINT_COLUMN_NAMES, ...CONTROLLER_COLUMN_NAMES].find(
      column => mapping[column] === cellIndex,
    ) ?? null
  );
}

/** Makes `column` the only one read from `cellIndex`. With null, that cell is not read. */
export function assignColumn(
  mapping: ColumnMapping,
  cellIndex: number,
  column: Column | null,
): ColumnMapping {
  const otherEntries = Object.entries(mapping).filter(([, index]) => index !== cellIndex);
  return { ...Object.fromEntries(otherEntries), ...(column && { [column]: cellIndex }) };
}
