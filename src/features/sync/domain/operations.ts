import type { ApiSchemas } from '@/shared/api/Api';
import type { SYNCED_TABLES, SyncedTableName } from '@/shared/database/syncedTables';
import type { RecordLink } from '@/shared/domain/RecordLink';

export type WireOperation = ApiSchemas['OperationRequest'];
export type OperationKind = WireOperation['kind'];
export type OperationPayload<Kind extends OperationKind> = Extract<
  WireOperation,
  { kind: Kind }
>['payload'];

export type RowFields = Record<string, unknown>;

/** The effect of an operation on one local row, shown until the server's result has been pulled. */
export interface RecordChange {
  type: 'create' | 'update' | 'delete';
  tableName: SyncedTableName;
  recordId: string;
  fields: RowFields;
}

interface DraftDetails {
  /** Random if omitted. A status operation passes the ID of the history record that it creates. */
  id?: string;
  projectId: string;
  /** Operations with the same recordId are applied in order. */
  recordId: string;
  /** The action in the user's words, for Settings and notices: "Pass on SA-T". */
  summary: string;
  link?: RecordLink;
  /** The status that the user chose. A conflict with the same status needs no notice. */
  intendedStatus?: string;
  changes: RecordChange[];
}

export type OperationDraft = {
  [Kind in OperationKind]: DraftDetails & { kind: Kind; payload: OperationPayload<Kind> };
}[OperationKind];

type NewRow<Name extends SyncedTableName> = (typeof SYNCED_TABLES)[Name]['$inferInsert'];

/** On an existing ID, this sets only the given fields. */
export function createRecord<Name extends SyncedTableName>(
  tableName: Name,
  row: NewRow<Name>,
): RecordChange {
  return { type: 'create', tableName, recordId: row.id, fields: row };
}

export function updateRecord<Name extends SyncedTableName>(
  tableName: Name,
  recordId: string,
  fields: Partial<NewRow<Name>>,
): RecordChange {
  return { type: 'update', tableName, recordId, fields };
}

export function deleteRecord(tableName: SyncedTableName, recordId: string): RecordChange {
  return { type: 'delete', tableName, recordId, fields: {} };
}

export function applyChange(
  row: RowFields | undefined,
  change: Pick<RecordChange, 'type' | 'fields'>,
): RowFields | undefined {
  if (change.type === 'delete' || (change.type === 'update' && !row)) {
    return undefined;
  }
  if (!row) {
    return change.fields;
  }
  const definedEntries = Object.entries(change.fields).filter(([, value]) => value !== undefined);
  return { ...row, ...Object.fromEntries(definedEntries) };
}

/** Returns the records that a draft changes, and those that its fields named "...Id" refer to. */
export function listReferencedIds(draft: OperationDraft): Set<string> {
  const ids = new Set([draft.projectId, draft.recordId]);
  for (const fields of [draft.payload, ...draft.changes.map(change => change.fields)]) {
    for (const [name, value] of Object.entries(fields)) {
      if (name.endsWith('Id') && typeof value === 'string') {
        ids.add(value);
      }
    }
  }
  draft.changes.forEach(change => ids.add(change.recordId));
  return ids;
}
