import type { Controller } from '@/shared/database/schema/controllers';
import type { Point } from '@/shared/database/schema/points';
import { groupBy } from '@/shared/domain/collections';
import { formatObjectIdentifier, isPhysicalPoint } from '@/shared/domain/objectTypes';

import { quoteValue } from './cellValues';
import {
  type ControllerFields,
  getObjectKey,
  type ImportedConfiguration,
  type ImportedPoint,
  hasPointList,
  type PointFields,
  type RowError,
} from './configuration';
import { findChanges } from './findChanges';
import { requireRowCountWithinLimit } from './limits';
import { matchRecords } from './matchRecords';
import {
  forEachWithProgress,
  ignoreProgress,
  type ReportProgress,
  scaleProgress,
} from './progress';

export type ImportMode = 'merge' | 'replace';

export interface ProjectConfiguration {
  controllers: Controller[];
  points: Point[];
}

export interface ImportOptions {
  mode: ImportMode;
  isPhysicalOnly: boolean;
  /** The device instances of the controllers that receive the points without one. */
  targetInstances: readonly number[];
  /** False for a technician, whose import never sets tolerances or protection. */
  canEditConfiguration: boolean;
}

export interface PlannedRecord<Fields, Existing> {
  fields: Fields;
  /** Undefined for a new record. */
  existing?: Existing;
  /** The members of `fields` that differ from `existing`. */
  changes: Partial<Fields>;
}

export type PlannedController = PlannedRecord<ControllerFields, Controller>;

export interface PlannedPoint extends PlannedRecord<PointFields, Point> {
  controller: PlannedController;
}

export interface ImportPlan {
  /** The controllers in the source, and those of the project that receive points. */
  controllers: PlannedController[];
  points: PlannedPoint[];
  removedControllers: Controller[];
  /** Includes the points of `removedControllers`. */
  removedPoints: Point[];
  ignoredCount: number;
  errors: RowError[];
}

export type PlannedStatus = 'new' | 'changed' | 'unchanged';

export function getPlannedStatus({
  existing,
  changes,
}: PlannedRecord<object, object>): PlannedStatus {
  if (!existing) {
    return 'new';
  }
  return Object.keys(changes).length > 0 ? 'changed' : 'unchanged';
}

/** Compares a source with the project. It changes nothing, so the preview shows what will be written. */
export async function planImport(
  source: ImportedConfiguration,
  project: ProjectConfiguration,
  options: ImportOptions,
  reportProgress = ignoreProgress,
): Promise<ImportPlan> {
  const points = options.isPhysicalOnly
    ? source.points.filter(point => isPhysicalPoint(point.fields.objectType))
    : source.points;
  // A row of a point list counts once for each controller that receives it.
  const countApplied = (rows: ImportedPoint[]): number =>
    rows.reduce(
      (sum, row) => sum + (row.deviceInstance === null ? options.targetInstances.length : 1),
      0,
    );
  const pointCount = countApplied(points);
  requireRowCountWithinLimit(pointCount);
  const plan: ImportPlan = {
    controllers: [],
    points: [],
    removedControllers: [],
    removedPoints: [],
    ignoredCount: source.ignoredCount + countApplied(source.points) - pointCount,
    errors: [...source.errors],
  };
  const rowsByDevice = groupBy(points, point => point.deviceInstance);
  const listRows = rowsByDevice.get(null) ?? [];
  const targets = new Set(listRows.length > 0 ? options.targetInstances : []);

  const skippedInstances = planSourceControllers(plan, source, project, options.mode);
  const plannedIds = new Set(plan.controllers.map(({ existing }) => existing?.id));
  for (const existing of project.controllers) {
    const { id, deviceInstance } = existing;
    const hasRows = rowsByDevice.has(deviceInstance) && !skippedInstances.has(deviceInstance);
    if (!plannedIds.has(id) && (hasRows || targets.has(deviceInstance))) {
      plan.controllers.push({ fields: { deviceInstance }, existing, changes: {} });
    }
  }

  const existingPointsByController = groupBy(project.points, point => point.controllerId);
  for (const [index, controller] of plan.controllers.entries()) {
    const controllerId = controller.existing?.id ?? '';
    const ownRows = rowsByDevice.get(controller.fields.deviceInstance) ?? [];
    rowsByDevice.delete(controller.fields.deviceInstance);
    const rows = targets.has(controller.fields.deviceInstance)
      ? joinRows(ownRows, listRows)
      : ownRows;
    const existingPoints = existingPointsByController.get(controllerId) ?? [];
    await planPoints(
      plan,
      controller,
      rows,
      existingPoints,
      options,
      scaleProgress(reportProgress, index, plan.controllers.length),
    );
  }
  for (const [deviceInstance, rows] of rowsByDevice) {
    for (const { tableName, row } of deviceInstance === null ? [] : rows) {
      plan.errors.push({
        tableName,
        row,
        message: `Skipped, because device ${deviceInstance} is not imported.`,
      });
    }
  }

  if (options.mode === 'replace') {
    planRemovals(plan, project, hasPointList(source));
  }
  return plan;
}

/** Returns the device instances of the rows that were skipped. */
function planSourceControllers(
  plan: ImportPlan,
  source: ImportedConfiguration,
  project: ProjectConfiguration,
  mode: ImportMode,
): Set<number> {
  const skippedInstances = new Set<number>();
  const matches = matchRecords(
    source.controllers.map(({ fields }) => ({
      externalId: fields.externalId,
      address: fields.deviceInstance,
    })),
    project.controllers,
    controller => controller.deviceInstance,
  );
  source.controllers.forEach(({ tableName, row, fields }, index) => {
    const { existing, conflicting } = matches[index] ?? {};
    if (conflicting && mode === 'merge') {
      skippedInstances.add(fields.deviceInstance);
      plan.errors.push({
        tableName,
        row,
        message: describeConflict(`Device instance ${fields.deviceInstance}`, conflicting.name),
      });
    } else {
      plan.controllers.push({ fields, existing, changes: findChanges(fields, existing) });
    }
  });
  return skippedInstances;
}

async function planPoints(
  plan: ImportPlan,
  controller: PlannedController,
  rows: ImportedPoint[],
  existingPoints: Point[],
  { mode, canEditConfiguration }: ImportOptions,
  reportProgress: ReportProgress,
): Promise<void> {
  const matches = matchRecords(
    rows.map(({ fields }) => ({ externalId: fields.externalId, address: getObjectKey(fields) })),
    existingPoints,
    getObjectKey,
  );
  await forEachWithProgress(
    rows,
    reportProgress,
    ({ tableName, row, fields: allFields }, index) => {
      const { existing, conflicting } = matches[index] ?? {};
      if (conflicting && mode === 'merge') {
        const address = `${formatObjectIdentifier(allFields)} of device ${controller.fields.deviceInstance}`;
        plan.errors.push({ tableName, row, message: describeConflict(address, conflicting.name) });
        return;
      }
      const fields = canEditConfiguration
        ? allFields
        : { ...allFields, tolerance: undefined, isProtected: undefined };
      plan.points.push({ controller, fields, existing, changes: findChanges(fields, existing) });
    },
  );
}

/** A list of one controller's points replaces only the points of the controllers that receive it. */
function planRemovals(plan: ImportPlan, project: ProjectConfiguration, isPointList: boolean): void {
  const keptIds = new Set(
    [...plan.controllers, ...plan.points].map(({ existing }) => existing?.id),
  );
  const receivingIds = new Set(plan.points.map(({ controller }) => controller.existing?.id));
  plan.removedControllers = isPointList
    ? []
    : project.controllers.filter(({ id }) => !keptIds.has(id));
  plan.removedPoints = project.points.filter(
    ({ id, controllerId }) => !keptIds.has(id) && (!isPointList || receivingIds.has(controllerId)),
  );
}

/** A controller's own row for an object takes precedence over the list's. */
function joinRows(ownRows: ImportedPoint[], listRows: ImportedPoint[]): ImportedPoint[] {
  const ownKeys = new Set(ownRows.map(({ fields }) => getObjectKey(fields)));
  return [...ownRows, ...listRows.filter(({ fields }) => !ownKeys.has(getObjectKey(fields)))];
}

function describeConflict(address: string, holderName: string): string {
  return `${address} already belongs to ${quoteValue(holderName)}, but this row has the ID of another record in the project. Change one of them first.`;
}
