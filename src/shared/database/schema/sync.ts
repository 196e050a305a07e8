/** Device-only tables of the sync protocol. docs/sync.md describes how they work together. */
import { index, integer, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { RecordLink } from '@/shared/domain/RecordLink';

function createOperationColumns() {
  return {
    sequence: integer().primaryKey({ autoIncrement: true }),
    id: text().notNull().unique(),
    projectId: text().notNull(),
    /** "<table>.<action>", such as "points.create". */
    kind: text().notNull(),
    recordId: text().notNull(),
    changedAt: text().notNull(),
    prerequisiteIds: text({ mode: 'json' }).$type<string[]>().notNull(),
    /** An acknowledged operation stays until a pull has delivered its result. */
    state: text({ enum: ['pending', 'failed', 'acknowledged'] })
      .notNull()
      .default('pending'),
    attempts: integer().notNull().default(0),
    lastError: text(),
    summary: text().notNull(),
    link: text({ mode: 'json' }).$type<RecordLink>(),
    intendedStatus: text(),
    payloadLength: integer().notNull(),
    // Last, so that SQLite reads the other columns without the payload's overflow pages.
    payload: text({ mode: 'json' }).notNull(),
  };
}

export const syncOperations = sqliteTable('sync_operations', createOperationColumns(), table => [
  index('sync_operations_record').on(table.recordId),
  index('sync_operations_state').on(table.state),
]);

/** Operations that have left the queue, kept to resend if the server is restored from a backup. */
export const settledOperations = sqliteTable(
  'settled_operations',
  { settledAtMs: integer().notNull(), ...createOperationColumns() },
  table => [index('settled_operations_time').on(table.settledAtMs)],
);

/** After a restore: the local rows that the restored server has not sent yet. */
export const unconfirmedRows = sqliteTable(
  'unconfirmed_rows',
  { tableName: text().notNull(), recordId: text().notNull() },
  table => [primaryKey({ columns: [table.tableName, table.recordId] })],
);

/** What each queued operation did to local rows, in order. */
export const pendingChanges = sqliteTable(
  'pending_changes',
  {
    sequence: integer().primaryKey({ autoIncrement: true }),
    operationId: text().notNull(),
    projectId: text().notNull(),
    tableName: text().notNull(),
    recordId: text().notNull(),
    type: text({ enum: ['create', 'update', 'delete'] }).notNull(),
    /** True if the record did not exist before this change. */
    isFirst: integer({ mode: 'boolean' }).notNull(),
    fields: text({ mode: 'json' }).$type<Record<string, unknown>>().notNull(),
  },
  table => [
    index('pending_changes_operation').on(table.operationId),
    index('pending_changes_record').on(table.recordId),
  ],
);

/** The server's copy of each row that has pending changes. */
export const serverRows = sqliteTable(
  'server_rows',
  {
    tableName: text().notNull(),
    recordId: text().notNull(),
    projectId: text().notNull(),
    fields: text({ mode: 'json' }).$type<Record<string, unknown>>().notNull(),
  },
  table => [primaryKey({ columns: [table.recordId, table.tableName] })],
);

/** One row, with id 1. */
export const syncState = sqliteTable('sync_state', {
  id: integer().primaryKey(),
  cursor: text(),
  /** Server time minus device time. */
  clockOffsetMs: integer().notNull().default(0),
  lastSyncedAt: text(),
});

export const notices = sqliteTable('notices', {
  id: text().primaryKey(),
  projectId: text().notNull(),
  title: text().notNull(),
  body: text().notNull(),
  link: text({ mode: 'json' }).$type<RecordLink>(),
  createdAt: text().notNull(),
  isRead: integer({ mode: 'boolean' }).notNull().default(false),
  /** True once it has been handed to the system's notifications. */
  isAnnounced: integer({ mode: 'boolean' }).notNull().default(false),
});

export type SyncOperation = typeof syncOperations.$inferSelect;
export type Notice = typeof notices.$inferSelect;
