import { UserFacingError } from '@/shared/domain/UserFacingError';
import { MAX_INSTANCE } from '@/shared/domain/configurationLimits';

import { InvalidRowError, parseInteger } from './cellValues';
import { describeMissingColumns, hasColumn } from './columns';
import { type Companions, getCompanionKind, readCompanions } from './companions';
import type { ImportedConfiguration } from './configuration';
import { ConfigurationBuilder, type KnownController } from './ConfigurationBuilder';
import { detectLayout, getHeaderSignature, type SavedMappings, type TableLayout } from './layout';
import {
  forEachWithProgress,
  ignoreProgress,
  type ReportProgress,
  scaleProgress,
} from './progress';
import { RowReader } from './RowReader';
import { countFilledCells, type Table } from './table';

export interface ImportSource {
  /** Tables whose columns are known. */
  layouts: TableLayout[];
  /** Tables that need the mapping step, such as a vendor's own layout or a cover sheet. */
  unknownLayouts: TableLayout[];
  companionTables: Table[];
}

/** Throws UserFacingError if no table can hold controllers or points. */
export function classifyTables(
  tables: readonly Table[],
  savedMappings: SavedMappings = {},
): ImportSource {
  const source: ImportSource = { layouts: [], unknownLayouts: [], companionTables: [] };
  for (const table of tables) {
    const layout = detectLayout(table, savedMappings);
    if (layout.format !== 'unknown') {
      source.layouts.push(layout);
    } else if (table.header) {
      throw new UserFacingError(
        `Fields are missing in ${table.name}. Controllers need “name” and “deviceInstance”; points need “name”, “objectType” and “objectInstance”.`,
      );
    } else if (getCompanionKind(table)) {
      source.companionTables.push(table);
    } else if (countFilledCells(layout.header) > 1 && layout.firstDataIndex < table.rows.length) {
      source.unknownLayouts.push(layout);
    }
  }
  if (source.layouts.length + source.unknownLayouts.length === 0) {
    const [companion] = source.companionTables;
    throw new UserFacingError(
      companion
        ? `${companion.name} only holds names for the codes in an EDE file. Choose it together with the main EDE file.`
        : `No table was found in ${tables[0]?.name}. It needs a header row, and columns separated by commas, semicolons or tabs.`,
    );
  }
  return source;
}

/** Skips and lists each invalid row. A point may belong to one of `projectControllers`. */
export async function parseConfiguration(
  { layouts, unknownLayouts, companionTables }: ImportSource,
  projectControllers: readonly KnownController[] = [],
  reportProgress = ignoreProgress,
): Promise<ImportedConfiguration> {
  const [unknownLayout] = unknownLayouts;
  if (layouts.length === 0 && unknownLayout) {
    throw new UserFacingError(
      `The columns of ${unknownLayout.table.name} were not recognized. Match them in the import screen. ${describeMissingColumns(unknownLayout.mapping)}`,
    );
  }
  const builder = new ConfigurationBuilder(projectControllers);
  const companions = readCompanions(companionTables);
  const stepCount = layouts.length + 1;
  for (const [index, layout] of layouts.entries()) {
    await addTable(builder, layout, companions, scaleProgress(reportProgress, index, stepCount));
  }
  const tableNames = layouts.map(({ table }) => table.name);
  const configuration = await builder.build(
    tableNames,
    scaleProgress(reportProgress, layouts.length, stepCount),
  );
  const { controllers, points, errors, ignoredCount } = configuration;
  if (controllers.length + points.length + errors.length + ignoredCount === 0) {
    throw new UserFacingError(
      `${tableNames[0]} has a header, but no controllers or points below it.`,
    );
  }
  return configuration;
}

async function addTable(
  builder: ConfigurationBuilder,
  layout: TableLayout,
  companions: Companions,
  reportProgress: ReportProgress,
): Promise<void> {
  const { table, mapping, firstDataIndex } = layout;
  const tableName = table.name;
  const reader = new RowReader(layout, companions);
  const isSingleControllerList = !hasColumn(
    mapping,
    'deviceInstance',
    'controllerId',
    'controllerName',
  );
  const firstRowsByDevice = new Map<number, number>();
  let hasDeviceObject = false;

  function addRow(cells: string[], row: number): void {
    const object = reader.readObject(cells);
    if (object?.kind === 'other' || (object?.kind === 'device' && isSingleControllerList)) {
      builder.ignoredCount++;
      return;
    }
    const instanceText = reader.getCell(cells, mapping.deviceInstance);
    if (!object || object.kind === 'device') {
      hasDeviceObject ||= object !== null;
      if (isSingleControllerList) {
        throw new InvalidRowError('Object type is missing.');
      }
      const deviceInstance = parseInteger(
        instanceText || (object?.instance ?? ''),
        'deviceInstance',
        MAX_INSTANCE,
      );
      const fields = reader.readController(cells, deviceInstance, object !== null);
      builder.addController({ tableName, row, fields }, true);
      return;
    }

    const fields = reader.readPoint(cells, object.kind, object.instance);
    const reference =
      reader.getCell(cells, mapping.controllerId) || reader.getCell(cells, mapping.controllerName);
    if (isSingleControllerList || (instanceText === '' && reference !== '')) {
      builder.addPoint({ tableName, row, deviceInstance: null, fields }, reference);
      return;
    }
    const deviceInstance = parseInteger(instanceText, 'deviceInstance', MAX_INSTANCE);
    if (reference !== '') {
      builder.addController(
        { tableName, row, fields: reader.readController(cells, deviceInstance, false) },
        false,
      );
    } else if (!firstRowsByDevice.has(deviceInstance)) {
      firstRowsByDevice.set(deviceInstance, row);
    }
    builder.addPoint({ tableName, row, deviceInstance, fields });
  }

  function tryRow(row: number, readRow: (cells: string[], row: number) => void): void {
    const cells = table.rows[row - 1] ?? [];
    try {
      readRow(cells, row);
    } catch (error) {
      if (!(error instanceof InvalidRowError)) {
        throw error;
      }
      if (!isNonDataRow(cells, layout)) {
        builder.addError({ tableName, row }, error.message);
      }
    }
  }

  await forEachWithProgress(table.rows, reportProgress, (cells, index) => {
    const firstValue = cells.find(cell => cell.trim() !== '');
    if (index >= firstDataIndex && firstValue && !isScheduleTotal(firstValue, layout)) {
      tryRow(index + 1, addRow);
    }
  });

  // Some tools write EDE without device rows. Where a file has them, a missing one is an error.
  if (layout.format === 'ede' && !hasDeviceObject) {
    for (const [deviceInstance, firstRow] of firstRowsByDevice) {
      tryRow(firstRow, (cells, row) =>
        builder.addController(
          { tableName, row, fields: reader.readController(cells, deviceInstance, false) },
          false,
        ),
      );
    }
  }
}

/** Its sum of device instances would otherwise become a controller called "Total". */
function isScheduleTotal(firstValue: string, { format }: TableLayout): boolean {
  return format === 'schedule' && /^\s*((grand |sub)?totals?|sum):?\s*$/i.test(firstValue);
}

/** Comments, and the header and metadata that repeat in joined or paged exports. */
function isNonDataRow(cells: string[], { header, format }: TableLayout): boolean {
  const firstCell = cells[0]?.trim() ?? '';
  return (
    (firstCell.startsWith('#') && !/^#\d/.test(firstCell)) ||
    (format === 'ede' &&
      /^(mandatory|PROJECT_NAME|(VERSION|TIMESTAMP|AUTHOR)_OF_\w+)$/.test(firstCell)) ||
    getHeaderSignature(cells) === getHeaderSignature(header)
  );
}
