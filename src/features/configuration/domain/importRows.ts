/** Turns a plan into the rows that the create operations carry. */
import { v4 as uuidV4 } from 'uuid';

import { formatObjectIdentifier } from '@/shared/domain/objectTypes';
import { deriveControllerId, derivePointId } from '@/shared/domain/recordIds';

import {
  type ControllerFields,
  getDefaultControllerName,
  getDefaultPointName,
  type PointFields,
} from './configuration';
import type { PlannedController, PlannedPoint } from './planImport';

interface RequiredFields {
  id: string;
  externalId: string;
  name: string;
}

export type ControllerRow = ControllerFields & RequiredFields;
export type PointRow = PointFields & RequiredFields & { controllerId: string };

const MAX_ROWS_PER_OPERATION = 500;
/** In UTF-16 units of at most 3 bytes each, which keeps an operation under the server's 2 MiB. */
const MAX_PAYLOAD_LENGTH = 350_000;

/** A derived ID is in use if its record's instance was edited after an earlier import. */
function chooseRecordId(derivedId: string, usedIds: ReadonlySet<string>): string {
  return usedIds.has(derivedId) ? uuidV4() : derivedId;
}

/** For an existing record, the row has only the required fields and the changed ones. */
export function buildControllerRow(
  { fields, existing, changes }: PlannedController,
  projectId: string,
  usedIds: ReadonlySet<string>,
): ControllerRow {
  if (existing) {
    const { id, externalId, name, deviceInstance } = existing;
    return { id, externalId, name, deviceInstance, ...changes };
  }
  return {
    ...fields,
    id: chooseRecordId(deriveControllerId(projectId, fields.deviceInstance), usedIds),
    externalId: fields.externalId ?? String(fields.deviceInstance),
    name: fields.name ?? getDefaultControllerName(fields),
  };
}

export function buildPointRow(
  { fields, existing, changes }: PlannedPoint,
  controllerId: string,
  usedIds: ReadonlySet<string>,
): PointRow {
  if (existing) {
    const { id, externalId, name, objectType, objectInstance } = existing;
    return { id, controllerId, externalId, name, objectType, objectInstance, ...changes };
  }
  return {
    ...fields,
    id: chooseRecordId(derivePointId(controllerId, fields), usedIds),
    controllerId,
    externalId: fields.externalId ?? formatObjectIdentifier(fields),
    name: fields.name ?? getDefaultPointName(fields),
  };
}

/** Yields the items of one operation at a time, so that a large import is never built at once. */
export function* splitIntoPayloads<Item, Row>(
  items: readonly Item[],
  buildRow: (item: Item) => Row,
): Generator<Row[]> {
  let rows: Row[] = [];
  let payloadLength = 0;
  for (const item of items) {
    const row = buildRow(item);
    rows.push(row);
    payloadLength += JSON.stringify(row).length;
    if (rows.length === MAX_ROWS_PER_OPERATION || payloadLength > MAX_PAYLOAD_LENGTH) {
      yield rows;
      rows = [];
      payloadLength = 0;
    }
  }
  if (rows.length > 0) {
    yield rows;
  }
}
