import { index, integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';

export const checklistTemplates = sqliteTable('checklist_templates', {
  id: text().primaryKey(),
  projectId: text().notNull(),
  name: text().notNull(),
});

export const checklistItemTemplates = sqliteTable('checklist_item_templates', {
  id: text().primaryKey(),
  projectId: text().notNull(),
  templateId: text().notNull(),
  order: integer().notNull(),
  label: text().notNull(),
  type: text({ enum: ['check', 'text', 'number', 'photo'] }).notNull(),
  unit: text(),
  isRequired: integer({ mode: 'boolean' }).notNull().default(true),
  instructions: text(),
  minValue: real(),
  maxValue: real(),
  documentId: text(),
  documentPage: integer(),
  /** A deleted item stays, so that its answers keep their label. */
  isRemoved: integer({ mode: 'boolean' }).notNull().default(false),
});

/** An item as it stood when its checklist was submitted. */
export interface SubmittedItem extends Pick<
  ChecklistItemTemplate,
  'id' | 'label' | 'type' | 'unit' | 'isRequired' | 'minValue' | 'maxValue'
> {
  /** True if the item has an answer but is no longer in the controller's template. */
  isRetired: boolean;
}

export const checklistResponses = sqliteTable(
  'checklist_responses',
  {
    id: text().primaryKey(),
    projectId: text().notNull(),
    controllerId: text().notNull(),
    itemTemplateId: text().notNull(),
    value: text(),
    note: text(),
    hasProblem: integer({ mode: 'boolean' }).notNull().default(false),
    answeredById: text().notNull(),
    answeredAt: text().notNull(),
  },
  table => [index('checklist_responses_controller').on(table.controllerId)],
);

export const installReviews = sqliteTable(
  'install_reviews',
  {
    id: text().primaryKey(),
    projectId: text().notNull(),
    controllerId: text().notNull(),
    action: text({ enum: ['submit', 'approve', 'reject', 'reopen'] }).notNull(),
    comment: text(),
    items: text({ mode: 'json' }).$type<SubmittedItem[]>(),
    authorId: text().notNull(),
    createdAt: text().notNull(),
  },
  table => [index('install_reviews_controller').on(table.controllerId)],
);

export type ChecklistTemplate = typeof checklistTemplates.$inferSelect;
export type ChecklistItemTemplate = typeof checklistItemTemplates.$inferSelect;
export type ChecklistResponse = typeof checklistResponses.$inferSelect;
export type InstallReview = typeof installReviews.$inferSelect;
