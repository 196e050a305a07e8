import type { Controller } from '@/shared/database/schema/controllers';
import { sortNaturally } from '@/shared/domain/text';

import { isChecklistLocked } from './installTransitions';

type Work = Pick<Controller, 'name' | 'installStatus' | 'isReturned' | 'dueDate'>;

const LATEST_DATE = '9999-12-31';

function getRank({ isReturned, installStatus }: Work): number {
  return isReturned ? 0 : installStatus === 'in_progress' ? 1 : 2;
}

/** Returns the controllers still to install: returned, in progress, then not started; each by due date. */
export function listRemainingInstalls<Candidate extends Work>(
  controllers: readonly Candidate[],
): Candidate[] {
  return sortNaturally(
    controllers.filter(controller => !isChecklistLocked(controller.installStatus)),
    controller => `${getRank(controller)} ${controller.dueDate ?? LATEST_DATE} ${controller.name}`,
  );
}
