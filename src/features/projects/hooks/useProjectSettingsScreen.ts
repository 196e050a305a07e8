import { useState } from 'react';

import { useDatabase } from '@/shared/database/DatabaseContext';
import type { Project } from '@/shared/database/schema/projects';
import { useAction } from '@/shared/react/useAction';

import { updateProject, type ProjectFields } from '../application/updateProject';
import { useProject } from './useProject';

type SheetType = 'details' | 'network' | 'status';

export function useProjectSettingsScreen() {
  const database = useDatabase();
  const { project, can } = useProject();
  // The project as the form showed it: a field that a pull changes meanwhile is not sent back.
  const [sheet, setSheet] = useState<{ type: SheetType; project: Project } | null>(null);
  const closeSheet = () => setSheet(null);
  const updateAction = useAction(
    (fields: ProjectFields) => updateProject(database, sheet?.project ?? project, fields),
    closeSheet,
  );

  return {
    project,
    canEdit: can('editProject'),
    canChangeStatus: can('changeProjectStatus'),
    sheetType: sheet?.type,
    openSheet(type: SheetType): void {
      updateAction.reset();
      setSheet({ type, project });
    },
    closeSheet,
    updateAction,
  };
}
