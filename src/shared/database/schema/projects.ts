import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

export const projects = sqliteTable('projects', {
  id: text().primaryKey(),
  name: text().notNull(),
  siteName: text().notNull(),
  status: text({ enum: ['active', 'closed'] })
    .notNull()
    .default('active'),
  bacnetPort: integer().notNull().default(47808),
  bbmdAddress: text(),
  tolerances: text({ mode: 'json' }).$type<Record<string, string>>().notNull().default({}),
  createdAt: text().notNull(),
  updatedAt: text(),
});

export const projectMembers = sqliteTable(
  'project_members',
  {
    id: text().primaryKey(),
    projectId: text().notNull(),
    userId: text().notNull(),
    role: text({ enum: ['technician', 'lead', 'manager'] }).notNull(),
    displayName: text().notNull(),
    email: text().notNull(),
    /** A removed member stays, so that history keeps their name. */
    isRemoved: integer({ mode: 'boolean' }).notNull().default(false),
  },
  table => [index('project_members_project').on(table.projectId, table.userId)],
);

export type Project = typeof projects.$inferSelect;
export type ProjectMember = typeof projectMembers.$inferSelect;
export type Role = ProjectMember['role'];
