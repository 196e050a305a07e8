import { and, desc, eq } from 'drizzle-orm';

import {
  findControllerChecklist,
  findResumeItemId,
  getLatestReviews,
  listActiveEntries,
  listAssignedControllers,
  listControllerChecklists,
  listRemainingInstalls,
  summarizeChecklist,
} from '@/features/checklists';
import { listControllerPoints } from '@/features/points';
import type { Queryable } from '@/shared/database/Database';
import { checklistResponses, type InstallReview } from '@/shared/database/schema/checklists';
import { controllers, type Controller } from '@/shared/database/schema/controllers';
import { pointChecks, points } from '@/shared/database/schema/points';
import { formatCount, sortNaturally } from '@/shared/domain/text';

export interface ResumableWork {
  type: 'install' | 'points';
  controller: Controller;
  /** "Step 3 of 12", "19 points left" or "Returned: Photo is blurred". */
  position: string;
  lastActiveAt: string;
}

export interface UserWork {
  resumableWork: ResumableWork | null;
  installs: { controller: Controller; returnComment: string | null }[];
  submittedCount: number;
}

export interface Submission {
  controller: Controller;
  review: InstallReview | null;
  failingCount: number;
}

function listSubmittedControllers(reader: Queryable, projectId: string): Promise<Controller[]> {
  return reader
    .select()
    .from(controllers)
    .where(and(eq(controllers.projectId, projectId), eq(controllers.installStatus, 'submitted')));
}

/** Oldest first. */
export async function listSubmissions(reader: Queryable, projectId: string): Promise<Submission[]> {
  const submittedControllers = await listSubmittedControllers(reader, projectId);
  const reviews = await getLatestReviews(reader, submittedControllers);
  const checklists = await listControllerChecklists(reader, projectId, submittedControllers);
  const submissions = checklists.map(({ controller, entries }) => ({
    controller,
    review: reviews.get(controller.id) ?? null,
    failingCount: summarizeChecklist(entries).failingCount,
  }));
  return sortNaturally(
    submissions,
    ({ controller, review }) => `${review ? Date.parse(review.createdAt) : 0} ${controller.name}`,
  );
}

export async function getUserWork(
  reader: Queryable,
  projectId: string,
  userId: string,
): Promise<UserWork> {
  const [assignedControllers, submittedControllers, install, checkout] = await Promise.all([
    listAssignedControllers(reader, projectId, userId),
    listSubmittedControllers(reader, projectId),
    findResumableInstall(reader, projectId, userId),
    findResumableCheckout(reader, projectId, userId),
  ]);
  const remainingControllers = listRemainingInstalls(assignedControllers);
  const reviews = await getLatestReviews(reader, remainingControllers);
  const isCheckoutLater =
    checkout && (!install || Date.parse(checkout.lastActiveAt) > Date.parse(install.lastActiveAt));
  return {
    resumableWork: isCheckoutLater ? checkout : install,
    installs: remainingControllers.map(controller => ({
      controller,
      returnComment: controller.isReturned ? (reviews.get(controller.id)?.comment ?? null) : null,
    })),
    submittedCount: submittedControllers.length,
  };
}

async function findResumableInstall(
  reader: Queryable,
  projectId: string,
  userId: string,
): Promise<ResumableWork | null> {
  const [latestAnswer] = await reader
    .select({ controllerId: controllers.id, answeredAt: checklistResponses.answeredAt })
    .from(checklistResponses)
    .innerJoin(controllers, eq(controllers.id, checklistResponses.controllerId))
    .where(
      and(
        eq(controllers.projectId, projectId),
        eq(controllers.installStatus, 'in_progress'),
        eq(checklistResponses.answeredById, userId),
      ),
    )
    .orderBy(desc(checklistResponses.answeredAt))
    .limit(1);
  const checklist =
    latestAnswer && (await findControllerChecklist(reader, latestAnswer.controllerId));
  if (!latestAnswer || !checklist) {
    return null;
  }
  const entries = listActiveEntries(checklist.entries);
  const itemId = findResumeItemId(entries);
  const stepNumber = entries.findIndex(entry => entry.item.id === itemId) + 1;
  const step = itemId === null ? 'Ready to submit' : `Step ${stepNumber} of ${entries.length}`;
  const { controller } = checklist;
  const review = (await getLatestReviews(reader, [controller])).get(controller.id);
  return {
    type: 'install',
    controller,
    position: controller.isReturned && review ? `Returned: ${review.comment}` : step,
    lastActiveAt: latestAnswer.answeredAt,
  };
}

async function findResumableCheckout(
  reader: Queryable,
  projectId: string,
  userId: string,
): Promise<ResumableWork | null> {
  const [latestCheck] = await reader
    .select({ controller: controllers, checkedAt: pointChecks.checkedAt })
    .from(pointChecks)
    .innerJoin(points, eq(points.id, pointChecks.pointId))
    .innerJoin(controllers, eq(controllers.id, points.controllerId))
    .where(and(eq(pointChecks.projectId, projectId), eq(pointChecks.checkedById, userId)))
    .orderBy(desc(pointChecks.checkedAt))
    .limit(1);
  const controllerPoints = latestCheck
    ? await listControllerPoints(reader, [latestCheck.controller.id])
    : [];
  const uncheckedCount = controllerPoints.filter(point => point.checkStatus === 'unchecked').length;
  if (!latestCheck || uncheckedCount === 0) {
    return null;
  }
  return {
    type: 'points',
    controller: latestCheck.controller,
    position: `${formatCount(uncheckedCount, 'point')} left`,
    lastActiveAt: latestCheck.checkedAt,
  };
}
