import { index, integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { ObjectType } from './points';

/** Append-only. A command is held until another record names it in previousRecordId. */
export const commandRecords = sqliteTable(
  'command_records',
  {
    id: text().primaryKey(),
    projectId: text().notNull(),
    event: text({ enum: ['commanded', 'released', 'overwritten', 'dismissed'] }).notNull(),
    previousRecordId: text(),
    controllerId: text().notNull(),
    objectType: text().$type<ObjectType>().notNull(),
    objectInstance: integer().notNull(),
    pointName: text().notNull(),
    value: real().notNull(),
    valueText: text().notNull(),
    /** Null for an object with no priority array, whose release writes originalValue back. */
    priority: integer(),
    originalValue: real(),
    recordedById: text().notNull(),
    recordedAt: text().notNull(),
  },
  table => [
    index('command_records_project').on(table.projectId, table.event),
    index('command_records_previous').on(table.previousRecordId),
  ],
);

export type CommandRecord = typeof commandRecords.$inferSelect;
