import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

const PUNCH_STATUSES = ['open', 'in_progress', 'resolved', 'closed', 'reopened'] as const;

export const OPEN_PUNCH_STATUSES: PunchStatus[] = ['open', 'in_progress', 'reopened'];

export const punchItems = sqliteTable(
  'punch_items',
  {
    id: text().primaryKey(),
    projectId: text().notNull(),
    /** Null until the server assigns it. */
    number: integer(),
    controllerId: text(),
    pointId: text(),
    checklistResponseId: text(),
    title: text().notNull(),
    description: text().notNull().default(''),
    priority: text({ enum: ['low', 'medium', 'high', 'critical'] })
      .notNull()
      .default('medium'),
    trade: text(),
    assigneeId: text(),
    dueDate: text(),
    source: text({ enum: ['manual', 'point_fail', 'checklist_fail'] })
      .notNull()
      .default('manual'),
    status: text({ enum: PUNCH_STATUSES }).notNull().default('open'),
    statusOperationId: text(),
    createdById: text().notNull(),
    createdAt: text().notNull(),
  },
  table => [
    index('punch_items_project').on(table.projectId, table.status),
    index('punch_items_controller').on(table.controllerId),
    index('punch_items_point').on(table.pointId),
  ],
);

export const punchComments = sqliteTable(
  'punch_comments',
  {
    id: text().primaryKey(),
    projectId: text().notNull(),
    punchItemId: text().notNull(),
    text: text().notNull(),
    authorId: text().notNull(),
    createdAt: text().notNull(),
  },
  table => [index('punch_comments_item').on(table.punchItemId)],
);

export const punchStatusChanges = sqliteTable(
  'punch_status_changes',
  {
    id: text().primaryKey(),
    projectId: text().notNull(),
    punchItemId: text().notNull(),
    fromStatus: text({ enum: PUNCH_STATUSES }).notNull(),
    toStatus: text({ enum: PUNCH_STATUSES }).notNull(),
    isAutomatic: integer({ mode: 'boolean' }).notNull().default(false),
    authorId: text().notNull(),
    createdAt: text().notNull(),
  },
  table => [index('punch_status_changes_item').on(table.punchItemId)],
);

export type PunchItem = typeof punchItems.$inferSelect;
export type PunchComment = typeof punchComments.$inferSelect;
export type PunchStatusChange = typeof punchStatusChanges.$inferSelect;
export type PunchStatus = PunchItem['status'];
