import { sqliteTable, text } from 'drizzle-orm/sqlite-core';

export const invitations = sqliteTable('invitations', {
  id: text().primaryKey(),
  projectId: text().notNull(),
  email: text().notNull(),
  role: text({ enum: ['technician', 'lead', 'manager'] }).notNull(),
  mailState: text({ enum: ['queued', 'sent', 'failed'] })
    .notNull()
    .default('queued'),
  /** Null until the server has received the invitation. */
  expiresAt: text(),
});

export type Invitation = typeof invitations.$inferSelect;
