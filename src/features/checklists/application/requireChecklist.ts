import type { Queryable } from '@/shared/database/Database';
import { UserFacingError } from '@/shared/domain/UserFacingError';

import {
  findControllerChecklist,
  type ControllerChecklist,
} from '../infrastructure/checklistRepository';

export async function requireChecklist(
  transaction: Queryable,
  controllerId: string,
): Promise<ControllerChecklist> {
  const checklist = await findControllerChecklist(transaction, controllerId);
  if (!checklist) {
    throw new UserFacingError('This controller is no longer in the project.');
  }
  return checklist;
}
