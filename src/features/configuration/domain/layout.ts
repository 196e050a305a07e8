import {
  type Column,
  type ColumnMapping,
  countKnownHeaders,
  describeMissingColumns,
  hasColumn,
  matchPointColumns,
  matchScheduleColumns,
} from './columns';
import { countFilledCells, MAX_HEADER_ROW_COUNT, normalizeName, type Table } from './table';

export type TableFormat =
  'ede' | 'volttron' | 'niagara' | 'points' | 'schedule' | 'mapped' | 'unknown';

export interface TableLayout {
  table: Table;
  format: TableFormat;
  header: string[];
  /** Index into `table.rows`. */
  firstDataIndex: number;
  /** For an unknown table, the columns that could be matched. */
  mapping: ColumnMapping;
}

export const FORMAT_LABELS: Record<TableFormat, string> = {
  ede: 'EDE export',
  volttron: 'VOLTTRON registry',
  niagara: 'Niagara point table',
  points: 'Point list',
  schedule: 'Controller schedule',
  mapped: 'Your column matches',
  unknown: 'Not read: columns not recognized',
};

/** Mappings that the user made, by the signature of their header. */
export type SavedMappings = Record<string, ColumnMapping>;

/** The first five columns of the EDE standard, used when a header is misspelled. */
const EDE_MANDATORY_COLUMNS: Column[] = [
  'pointId',
  'deviceInstance',
  'pointName',
  'objectType',
  'objectInstance',
];

export function getHeaderSignature(header: readonly string[]): string {
  return `header:${header.map(normalizeName).join('|').replace(/\|+$/, '')}`;
}

export function detectLayout(table: Table, savedMappings: SavedMappings): TableLayout {
  const candidates = table.header
    ? [{ header: table.header, firstDataIndex: 0 }]
    : table.rows
        .slice(0, MAX_HEADER_ROW_COUNT)
        .map((header, index) => ({ header, firstDataIndex: index + 1 }));

  for (const candidate of candidates) {
    const savedMapping = savedMappings[getHeaderSignature(candidate.header)];
    const { format, mapping } = matchFormat(candidate.header);
    if (savedMapping) {
      // A vendor format keeps its conventions, such as EDE's state texts, under changed columns.
      const isVendorFormat = format === 'ede' || format === 'volttron' || format === 'niagara';
      return {
        table,
        ...candidate,
        format: isVendorFormat ? format : 'mapped',
        mapping: savedMapping,
      };
    }
    if (format !== 'unknown') {
      return { table, ...candidate, format, mapping };
    }
  }

  // Titles fill few cells, so the header is the first row that is about as full as the fullest.
  const maxCellCount = Math.max(...candidates.map(({ header }) => countFilledCells(header)));
  const candidate = candidates.find(({ header }) => countKnownHeaders(header) > 1) ??
    candidates.find(({ header }) => countFilledCells(header) > maxCellCount * 0.7) ?? {
      header: [],
      firstDataIndex: 0,
    };
  return { table, ...candidate, format: 'unknown', mapping: matchPointColumns(candidate.header) };
}

function matchFormat(header: string[]): Pick<TableLayout, 'format' | 'mapping'> {
  const names = header.map(normalizeName);
  const mapping = matchPointColumns(header);
  const format = identifyPointFormat(names);

  if (format === 'ede') {
    const usedIndexes = Object.values(mapping);
    EDE_MANDATORY_COLUMNS.forEach((column, offset) => {
      const index = names.indexOf('keyname') + offset;
      if (names[index] && !usedIndexes.includes(index)) {
        mapping[column] ??= index;
      }
    });
  } else if (format === 'volttron') {
    mapping.property = names.includes('property') ? names.indexOf('property') : undefined;
    mapping.description ??= names.indexOf('volttronpointname');
  }
  if (hasColumn(mapping, 'objectType', 'objectId') && describeMissingColumns(mapping) === null) {
    return { format, mapping };
  }

  const scheduleMapping = matchScheduleColumns(header);
  const hasPointColumn = names.some(name => /^(bacnet)?(point|obj)(?!s$|count)|^units$/.test(name));
  return !hasPointColumn && describeMissingColumns(scheduleMapping) === null
    ? { format: 'schedule', mapping: scheduleMapping }
    : { format: 'unknown', mapping };
}

function identifyPointFormat(names: string[]): TableFormat {
  if (names.includes('keyname')) {
    return 'ede';
  }
  if (names.includes('volttronpointname')) {
    return 'volttron';
  }
  return names.includes('objectid') && (names.includes('path') || names.includes('facets'))
    ? 'niagara'
    : 'points';
}

/** Up to `count` distinct values from the top of a column, for the mapping step. */
export function listSampleValues(
  { table, firstDataIndex }: TableLayout,
  cellIndex: number,
  count = 3,
): string[] {
  const rows = table.rows.slice(firstDataIndex, firstDataIndex + MAX_HEADER_ROW_COUNT);
  const values = rows.map(cells => cells[cellIndex]?.trim() ?? '').filter(value => value !== '');
  return [...new Set(values)].slice(0, count);
}
