/** Punch list tables that stay on the device. */
import { sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { PunchItem } from './punch';

type DraftFields = Pick<
  PunchItem,
  | 'title'
  | 'description'
  | 'priority'
  | 'trade'
  | 'assigneeId'
  | 'dueDate'
  | 'controllerId'
  | 'pointId'
>;

/** An unsaved form, for an existing item or a new one. */
export const punchDrafts = sqliteTable('punch_drafts', {
  punchItemId: text().primaryKey(),
  projectId: text().notNull(),
  /** The values that the form opened with. */
  initialFields: text({ mode: 'json' }).$type<DraftFields>().notNull(),
  fields: text({ mode: 'json' }).$type<DraftFields>().notNull(),
});

export const punchCommentDrafts = sqliteTable('punch_comment_drafts', {
  punchItemId: text().primaryKey(),
  text: text().notNull(),
});

/** The items that this account already knows are assigned to it. */
export const knownPunchAssignments = sqliteTable('known_punch_assignments', {
  punchItemId: text().primaryKey(),
});

export type PunchDraft = typeof punchDrafts.$inferSelect;
