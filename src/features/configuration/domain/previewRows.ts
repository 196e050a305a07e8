/** What the preview shows of a plan. */
import { formatObjectIdentifier } from '@/shared/domain/objectTypes';
import { formatCount, joinDetails } from '@/shared/domain/text';

import { type Column, COLUMNS } from './columns';
import { getDefaultControllerName, getDefaultPointName } from './configuration';
import {
  getPlannedStatus,
  type ImportPlan,
  type PlannedController,
  type PlannedPoint,
  type PlannedStatus,
} from './planImport';

export type PlannedItem = PlannedController | PlannedPoint;

export interface RecordCounts {
  controllerCount: number;
  pointCount: number;
}

export interface StatusGroup extends RecordCounts {
  /** Controllers first. */
  items: PlannedItem[];
}

export function groupByStatus(plan: ImportPlan): Record<PlannedStatus, StatusGroup> {
  const createGroup = (): StatusGroup => ({ items: [], controllerCount: 0, pointCount: 0 });
  const groups = { new: createGroup(), changed: createGroup(), unchanged: createGroup() };
  for (const item of [...plan.controllers, ...plan.points]) {
    const group = groups[getPlannedStatus(item)];
    group.items.push(item);
    group['controller' in item ? 'pointCount' : 'controllerCount']++;
  }
  return groups;
}

/** "3 controllers and 39 points". A count of 0 is left out. */
export function describeCounts(
  { controllerCount, pointCount }: RecordCounts,
  emptyText = 'nothing',
): string {
  const parts = [
    controllerCount > 0 && formatCount(controllerCount, 'controller'),
    pointCount > 0 && formatCount(pointCount, 'point'),
  ];
  return parts.filter(Boolean).join(' and ') || emptyText;
}

export function describeItem(item: PlannedItem): {
  identifier: string;
  name: string;
  details: string;
} {
  if ('controller' in item) {
    const { fields, existing, controller } = item;
    return {
      identifier: formatObjectIdentifier(fields),
      name: fields.name ?? existing?.name ?? getDefaultPointName(fields),
      details: joinDetails(
        getControllerName(controller),
        describeChanges(item) || joinDetails(fields.description, fields.units),
      ),
    };
  }
  const { deviceInstance, model, floor, location } = item.fields;
  return {
    identifier: String(deviceInstance),
    name: getControllerName(item),
    details: joinDetails(
      'Controller',
      describeChanges(item) || joinDetails(model, floor, location),
    ),
  };
}

function getControllerName({ fields, existing }: PlannedController): string {
  return fields.name ?? existing?.name ?? getDefaultControllerName(fields);
}

/** "Units: °C → °F" for each changed field. */
function describeChanges({ existing, changes }: PlannedItem): string {
  const oldValues: Record<string, unknown> = { ...existing };
  const labels: Record<string, string> = { name: 'Name', externalId: 'ID' };
  return joinDetails(
    ...Object.entries(changes).map(
      ([field, value]) =>
        `${labels[field] ?? COLUMNS[field as Column].label}: ${formatValue(oldValues[field])} → ${formatValue(value)}`,
    ),
  );
}

function formatValue(value: unknown): string {
  if (typeof value === 'boolean') {
    return value ? 'yes' : 'no';
  }
  return Array.isArray(value) ? value.join(', ') : String(value ?? 'none');
}
