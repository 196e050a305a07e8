import { index, sqliteTable, text } from 'drizzle-orm/sqlite-core';

export const photos = sqliteTable(
  'photos',
  {
    id: text().primaryKey(),
    projectId: text().notNull(),
    ownerType: text({ enum: ['punch', 'checklist', 'controller'] }).notNull(),
    ownerId: text().notNull(),
    takenById: text().notNull(),
    takenAt: text().notNull(),
  },
  table => [index('photos_owner').on(table.ownerId)],
);

export type Photo = typeof photos.$inferSelect;
