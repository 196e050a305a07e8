import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

export const reports = sqliteTable('reports', {
  id: text().primaryKey(),
  projectId: text().notNull(),
  kind: text({ enum: ['install', 'point', 'punch', 'labels'] }).notNull(),
  /** Null for a report on the whole project. */
  controllerId: text(),
  /** Null for an automatic report. */
  requestedById: text(),
  createdAt: text().notNull(),
  state: text({ enum: ['queued', 'ready', 'failed'] }).notNull(),
  isWaitingForPhotos: integer({ mode: 'boolean' }).notNull(),
  failureReason: text(),
  pageCount: integer(),
  generatedAt: text(),
});

/** Reports made on this device. They never sync. */
export const deviceReports = sqliteTable('device_reports', {
  id: text().primaryKey(),
  projectId: text().notNull(),
  kind: text({ enum: ['install', 'point'] }).notNull(),
  controllerId: text(),
  createdAt: text().notNull(),
  pageCount: integer().notNull(),
});

/** The server reports whose PDF this account has downloaded. They never sync. */
export const downloadedReports = sqliteTable('downloaded_reports', {
  id: text().primaryKey(),
});

export type Report = typeof reports.$inferSelect;
export type DeviceReport = typeof deviceReports.$inferSelect;
