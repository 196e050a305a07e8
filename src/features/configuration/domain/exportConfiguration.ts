import Papa from 'papaparse';

import type { Controller } from '@/shared/database/schema/controllers';
import type { Point } from '@/shared/database/schema/points';
import { groupBy } from '@/shared/domain/collections';

import { FORMULA_START } from './cellValues';
import { type Column, COLUMNS, CONTROLLER_COLUMN_NAMES, POINT_COLUMN_NAMES } from './columns';
import type { ControllerFields, PointFields } from './configuration';
import { formatStateTexts } from './parseStateTexts';
import type { ProjectConfiguration } from './planImport';

export type ExportFormat = 'json' | 'csv';

type CsvRow = Partial<Record<Column, string | number>>;

const CSV_COLUMNS = [...CONTROLLER_COLUMN_NAMES, ...POINT_COLUMN_NAMES].filter(
  column => column !== 'objectId',
);

/** The fields that an import can set: no results, assignments or record IDs. */
export function getControllerFields(controller: Controller): ControllerFields {
  return {
    externalId: controller.externalId,
    name: controller.name,
    deviceInstance: controller.deviceInstance,
    model: controller.model ?? undefined,
    networkNumber: controller.networkNumber ?? undefined,
    ipAddress: controller.ipAddress ?? undefined,
    macAddress: controller.macAddress ?? undefined,
    floor: controller.floor ?? undefined,
    location: controller.location ?? undefined,
    labelCode: controller.labelCode ?? undefined,
    equipmentType: controller.equipmentType ?? undefined,
  };
}

export function getPointFields(point: Point): PointFields {
  return {
    externalId: point.externalId,
    name: point.name,
    objectType: point.objectType,
    objectInstance: point.objectInstance,
    description: point.description ?? undefined,
    units: point.units ?? undefined,
    expectedValue: point.expectedValue ?? undefined,
    terminal: point.terminal ?? undefined,
    signalType: point.signalType ?? undefined,
    stateTexts: point.stateTexts ?? undefined,
    tolerance: point.tolerance ?? undefined,
    // An omitted flag leaves an existing point protected.
    isProtected: point.isProtected || undefined,
  };
}

export function exportConfiguration(project: ProjectConfiguration, format: ExportFormat): string {
  const pointsByController = groupBy(project.points, point => point.controllerId);
  const controllers = project.controllers.map(controller => ({
    ...getControllerFields(controller),
    points: (pointsByController.get(controller.id) ?? []).map(getPointFields),
  }));
  if (format === 'json') {
    return `${JSON.stringify({ controllers }, null, 1)}\n`;
  }

  const rows = controllers.flatMap(({ points, externalId, name, ...controller }): CsvRow[] => [
    { ...controller, controllerId: externalId, controllerName: name },
    ...points.map(point => ({
      deviceInstance: controller.deviceInstance,
      controllerName: name,
      ...formatPoint(point),
    })),
  ]);
  const csv = Papa.unparse(
    {
      fields: CSV_COLUMNS.map(column => COLUMNS[column].label),
      data: rows.map(row => CSV_COLUMNS.map(column => row[column])),
    },
    // Quoting also these keeps a cell whole in a spreadsheet that splits at semicolons or tabs.
    { escapeFormulae: FORMULA_START, quotes: (value: unknown) => /[;\t]/.test(String(value)) },
  );
  // Excel needs the byte order mark to read UTF-8.
  return `\ufeff${csv}\r\n`;
}

function formatPoint({
  externalId,
  name,
  stateTexts,
  isProtected,
  ...fields
}: PointFields): CsvRow {
  return {
    ...fields,
    pointId: externalId,
    pointName: name,
    stateTexts: stateTexts && formatStateTexts(stateTexts),
    isProtected: isProtected ? 'yes' : undefined,
  };
}
