import type { UseQueryResult } from '@tanstack/react-query';

import { useDatabaseQuery } from '@/shared/database/DatabaseContext';
import { points, type Point } from '@/shared/database/schema/points';

import { listPoints } from '../infrastructure/configurationRepository';

export function useControllerPoints(controllerId: string): UseQueryResult<Point[]> {
  return useDatabaseQuery({
    queryKey: ['configuredPoints', controllerId],
    tables: [points],
    read: reader => listPoints(reader, controllerId),
  });
}
