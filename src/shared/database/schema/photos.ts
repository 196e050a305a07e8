import { index, sqliteTable, text } from 'drizzle-orm/sqlite-core';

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
