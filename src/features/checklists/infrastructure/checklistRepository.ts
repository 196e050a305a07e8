import { and, count, desc, eq } from 'drizzle-orm';

import { isInList } from '@/shared/database/bulk';
import type { Queryable } from '@/shared/database/Database';
import {
  checklistItemTemplates,
  checklistResponses,
  checklistTemplates,
  installReviews,
  type ChecklistItemTemplate,
  type ChecklistTemplate,
  type InstallReview,
} from '@/shared/database/schema/checklists';
import { controllers, type Controller } from '@/shared/database/schema/controllers';
import { photos } from '@/shared/database/schema/photos';
import { groupBy } from '@/shared/domain/collections';
import { sortNaturally } from '@/shared/domain/text';

import { buildChecklist, type ChecklistEntry } from '../domain/checklist';
import { chooseTemplate } from '../domain/templateChoice';

/** The tables that listControllerChecklists and findControllerChecklist read. */
export const CHECKLIST_TABLES = [
  controllers,
  checklistTemplates,
  checklistItemTemplates,
  checklistResponses,
  installReviews,
  photos,
];

export interface ControllerChecklist {
  controller: Controller;
  template: ChecklistTemplate | null;
  entries: ChecklistEntry[];
}

export async function listTemplates(
  reader: Queryable,
  projectId: string,
): Promise<ChecklistTemplate[]> {
  const templates = await reader
    .select()
    .from(checklistTemplates)
    .where(eq(checklistTemplates.projectId, projectId));
  return sortNaturally(templates, template => template.name);
}

/** Includes removed items. */
export function listItemTemplates(
  reader: Queryable,
  projectId: string,
): Promise<ChecklistItemTemplate[]> {
  return reader
    .select()
    .from(checklistItemTemplates)
    .where(eq(checklistItemTemplates.projectId, projectId))
    .orderBy(checklistItemTemplates.order, checklistItemTemplates.id);
}

export async function listRespondedItemIds(
  reader: Queryable,
  projectId: string,
): Promise<string[]> {
  const rows = await reader
    .selectDistinct({ id: checklistResponses.itemTemplateId })
    .from(checklistResponses)
    .where(eq(checklistResponses.projectId, projectId));
  return rows.map(row => row.id);
}

export function listProjectControllers(
  reader: Queryable,
  projectId: string,
): Promise<Controller[]> {
  return reader.select().from(controllers).where(eq(controllers.projectId, projectId));
}

export function listAssignedControllers(
  reader: Queryable,
  projectId: string,
  assigneeId: string,
): Promise<Controller[]> {
  return reader
    .select()
    .from(controllers)
    .where(and(eq(controllers.projectId, projectId), eq(controllers.assigneeId, assigneeId)));
}

/** Newest first. */
export function listInstallReviews(
  reader: Queryable,
  controllerId: string,
): Promise<InstallReview[]> {
  return reader
    .select()
    .from(installReviews)
    .where(eq(installReviews.controllerId, controllerId))
    .orderBy(desc(installReviews.createdAt));
}

/** Returns the review that set each controller's status, by controller ID. */
export async function getLatestReviews(
  reader: Queryable,
  reviewedControllers: readonly Controller[],
): Promise<Map<string, InstallReview>> {
  const reviewIds = reviewedControllers.flatMap(controller => controller.statusOperationId ?? []);
  const reviews = await reader
    .select()
    .from(installReviews)
    .where(isInList(installReviews.id, reviewIds));
  return new Map(reviews.map(review => [review.controllerId, review]));
}

/** Returns the checklists of `projectControllers` as they must be shown, in the same order. */
export async function listControllerChecklists(
  reader: Queryable,
  projectId: string,
  projectControllers: readonly Controller[],
): Promise<ControllerChecklist[]> {
  const controllerIds = projectControllers.map(controller => controller.id);
  const submissionIds = projectControllers.flatMap(controller => controller.submissionId ?? []);
  const isControllerResponse = isInList(checklistResponses.controllerId, controllerIds);
  // Queued together, so that no write or other screen's read comes between them.
  const [templates, itemTemplates, submissions, responses, photoCounts] = await Promise.all([
    listTemplates(reader, projectId),
    listItemTemplates(reader, projectId),
    reader.select().from(installReviews).where(isInList(installReviews.id, submissionIds)),
    reader.select().from(checklistResponses).where(isControllerResponse),
    reader
      .select({ ownerId: photos.ownerId, photoCount: count() })
      .from(photos)
      .innerJoin(checklistResponses, eq(checklistResponses.id, photos.ownerId))
      .where(isControllerResponse)
      .groupBy(photos.ownerId),
  ]);

  const itemsByControllerId = new Map(
    submissions.map(submission => [submission.controllerId, submission.items]),
  );
  const responsesByControllerId = groupBy(responses, response => response.controllerId);
  const photoCountsByResponseId = new Map(photoCounts.map(row => [row.ownerId, row.photoCount]));
  return projectControllers.map(controller => {
    const template = chooseTemplate(controller, templates);
    const entries = buildChecklist({
      controllerId: controller.id,
      templateId: template?.id ?? null,
      submittedItems: itemsByControllerId.get(controller.id) ?? null,
      itemTemplates,
      responses: responsesByControllerId.get(controller.id) ?? [],
      photoCountsByResponseId,
    });
    return { controller, template, entries };
  });
}

export async function findControllerChecklist(
  reader: Queryable,
  controllerId: string,
): Promise<ControllerChecklist | null> {
  const controller = await reader
    .select()
    .from(controllers)
    .where(eq(controllers.id, controllerId))
    .get();
  const [checklist] = controller
    ? await listControllerChecklists(reader, controller.projectId, [controller])
    : [];
  return checklist ?? null;
}
