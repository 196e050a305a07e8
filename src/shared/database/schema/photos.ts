import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { components } from '../../api/generated/schema';

export type PhotoMark = components['schemas']['PhotoMark'];

const OWNER_TYPES = ['punch', 'checklist', 'controller'] as const;

export const photos = sqliteTable(
  'photos',
  {
    id: text().primaryKey(),
    projectId: text().notNull(),
    ownerType: text({ enum: OWNER_TYPES }).notNull(),
    ownerId: text().notNull(),
    marks: text({ mode: 'json' }).$type<PhotoMark[]>().notNull().default([]),
    /** The path of the file on the server; null until it is uploaded. */
    remoteUrl: text(),
    takenById: text().notNull(),
    takenAt: text().notNull(),
  },
  table => [index('photos_owner').on(table.ownerId)],
);

export type Photo = typeof photos.$inferSelect;

/** Device-only: the photos that have a file on this device, whether taken here or downloaded. */
export const photoFiles = sqliteTable(
  'photo_files',
  {
    id: text().primaryKey(),
    projectId: text().notNull(),
    ownerId: text().notNull(),
    /** Names the photo in Settings, also after its project has left the device. */
    ownerName: text().notNull().default(''),
    /** A draft belongs to an owner that is not saved yet, so it has no row in `photos`. */
    uploadState: text({ enum: ['draft', 'discarded', 'pending', 'uploaded', 'failed'] }).notNull(),
    draftMarks: text({ mode: 'json' }).$type<PhotoMark[]>().notNull().default([]),
    attempts: integer().notNull().default(0),
    lastError: text(),
    takenAt: text().notNull(),
  },
  table => [
    index('photo_files_owner').on(table.ownerId),
    index('photo_files_state').on(table.uploadState),
  ],
);

export type PhotoFile = typeof photoFiles.$inferSelect;
