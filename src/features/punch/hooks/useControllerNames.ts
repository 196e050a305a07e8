import { useProject } from '@/features/projects';
import { useDatabaseQuery } from '@/shared/database/DatabaseContext';
import { controllers } from '@/shared/database/schema/controllers';

import { listControllerNames, type ControllerName } from '../infrastructure/punchQueries';
import { punchKeys } from './punchKeys';

/** The project's controllers in name order, for a picker. Empty while they load. */
export function useControllerNames(): ControllerName[] {
  const { project } = useProject();
  const query = useDatabaseQuery({
    queryKey: punchKeys.controllerNames(project.id),
    tables: [controllers],
    read: reader => listControllerNames(reader, project.id),
  });
  return query.data ?? [];
}
