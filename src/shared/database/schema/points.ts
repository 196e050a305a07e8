import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

const CHECK_STATUSES = ['unchecked', 'pass', 'fail', 'na'] as const;

export const points = sqliteTable(
  'points',
  {
    id: text().primaryKey(),
    projectId: text().notNull(),
    controllerId: text().notNull(),
    externalId: text().notNull(),
    name: text().notNull(),
    objectType: text({ enum: ['AI', 'AO', 'AV', 'BI', 'BO', 'BV', 'MSI', 'MSO', 'MSV'] }).notNull(),
    objectInstance: integer().notNull(),
    description: text(),
    units: text(),
    expectedValue: text(),
    terminal: text(),
    signalType: text(),
    stateTexts: text({ mode: 'json' }).$type<string[]>(),
    tolerance: text(),
    isProtected: integer({ mode: 'boolean' }).notNull().default(false),
    checkStatus: text({ enum: CHECK_STATUSES }).notNull().default('unchecked'),
    observedValue: text(),
    liveValue: text(),
    naReason: text(),
    checkedById: text(),
    checkedAt: text(),
    statusOperationId: text(),
  },
  table => [
    index('points_controller').on(table.controllerId),
    // Covers the progress counts.
    index('points_progress').on(table.projectId, table.controllerId, table.checkStatus),
  ],
);

export interface StrokeStep {
  label: string;
  liveValue: string | null;
  isConfirmed: boolean;
}

export const pointChecks = sqliteTable(
  'point_checks',
  {
    id: text().primaryKey(),
    projectId: text().notNull(),
    pointId: text().notNull(),
    baseOperationId: text(),
    checkStatus: text({ enum: CHECK_STATUSES }).notNull(),
    observedValue: text(),
    liveValue: text(),
    naReason: text(),
    note: text(),
    tolerance: text(),
    steps: text({ mode: 'json' }).$type<StrokeStep[]>(),
    /** False if the verdict lost a conflict. */
    isApplied: integer({ mode: 'boolean' }).notNull().default(true),
    /** True if this entry undoes its base, and holds the values that it restored. */
    isUndo: integer({ mode: 'boolean' }).notNull().default(false),
    checkedById: text().notNull(),
    checkedAt: text().notNull(),
  },
  table => [
    index('point_checks_point').on(table.pointId),
    index('point_checks_checker').on(table.projectId, table.checkedById, table.checkedAt),
  ],
);

export type Point = typeof points.$inferSelect;
export type PointCheck = typeof pointChecks.$inferSelect;
export type ObjectType = Point['objectType'];
export type CheckStatus = Point['checkStatus'];
