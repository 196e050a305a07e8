import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

export const controllers = sqliteTable(
  'controllers',
  {
    id: text().primaryKey(),
    projectId: text().notNull(),
    externalId: text().notNull(),
    name: text().notNull(),
    model: text(),
    deviceInstance: integer().notNull(),
    networkNumber: integer(),
    ipAddress: text(),
    macAddress: text(),
    floor: text(),
    location: text(),
    labelCode: text(),
    equipmentType: text(),
    notes: text(),
    checklistTemplateId: text(),
    assigneeId: text(),
    dueDate: text(),
    installStatus: text({ enum: ['not_started', 'in_progress', 'submitted', 'approved'] })
      .notNull()
      .default('not_started'),
    /** True from a rejection until the next submission. */
    isReturned: integer({ mode: 'boolean' }).notNull().default(false),
    statusOperationId: text(),
    /** The install review whose items are shown. Set only while submitted or approved. */
    submissionId: text(),
    updatedAt: text(),
  },
  table => [index('controllers_project').on(table.projectId, table.deviceInstance)],
);

export type Controller = typeof controllers.$inferSelect;
export type InstallStatus = Controller['installStatus'];
