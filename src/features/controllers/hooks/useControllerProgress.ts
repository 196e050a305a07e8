import type { UseQueryResult } from '@tanstack/react-query';

import { useProject } from '@/features/projects';
import { useDatabaseQuery } from '@/shared/database/DatabaseContext';
import { controllers } from '@/shared/database/schema/controllers';
import { points } from '@/shared/database/schema/points';

import {
  listControllerProgress,
  type ControllerProgress,
} from '../infrastructure/controllerProgressRepository';

export function useControllerProgress(): UseQueryResult<ControllerProgress[]> {
  const projectId = useProject().project.id;
  return useDatabaseQuery({
    queryKey: ['controllerProgress', projectId],
    tables: [controllers, points],
    read: reader => listControllerProgress(reader, projectId),
  });
}
