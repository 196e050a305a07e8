import type { UseQueryResult } from '@tanstack/react-query';

import { useDatabaseQuery } from '@/shared/database/DatabaseContext';
import {
  checklistTemplates,
  installReviews,
  type ChecklistTemplate,
  type InstallReview,
} from '@/shared/database/schema/checklists';

import {
  CHECKLIST_TABLES,
  findControllerChecklist,
  listInstallReviews,
  listTemplates,
  type ControllerChecklist,
} from '../infrastructure/checklistRepository';

export function useControllerChecklist(
  controllerId: string,
): UseQueryResult<ControllerChecklist | null> {
  return useDatabaseQuery({
    queryKey: ['checklist', controllerId],
    tables: CHECKLIST_TABLES,
    read: reader => findControllerChecklist(reader, controllerId),
  });
}

export function useInstallReviews(controllerId: string): UseQueryResult<InstallReview[]> {
  return useDatabaseQuery({
    queryKey: ['installReviews', controllerId],
    tables: [installReviews],
    read: reader => listInstallReviews(reader, controllerId),
  });
}

export function useTemplates(projectId: string): UseQueryResult<ChecklistTemplate[]> {
  return useDatabaseQuery({
    queryKey: ['checklistTemplates', projectId],
    tables: [checklistTemplates],
    read: reader => listTemplates(reader, projectId),
  });
}
