import type { UseQueryResult } from '@tanstack/react-query';

import { useDatabaseQuery } from '@/shared/database/DatabaseContext';
import { controllers } from '@/shared/database/schema/controllers';
import { points } from '@/shared/database/schema/points';

import { findControllerPoints, type ControllerPoints } from '../infrastructure/pointRepository';

export function useControllerPoints(controllerId: string): UseQueryResult<ControllerPoints | null> {
  return useDatabaseQuery({
    queryKey: ['checkoutPoints', controllerId],
    tables: [controllers, points],
    read: reader => findControllerPoints(reader, controllerId),
  });
}
