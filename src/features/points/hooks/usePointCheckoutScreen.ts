import { useState } from 'react';

import { useAccount } from '@/features/auth';
import { useProject } from '@/features/projects';
import { useDatabase, useDatabaseQuery } from '@/shared/database/DatabaseContext';
import { controllers } from '@/shared/database/schema/controllers';
import { points, type Point } from '@/shared/database/schema/points';
import { useAction } from '@/shared/react/useAction';

import { recordPointCheck } from '../application/recordPointCheck';
import { findNextUncheckedPoint, type Verdict } from '../domain/verdict';
import { findControllerPoints } from '../infrastructure/pointRepository';

export function usePointCheckoutScreen(controllerId: string, initialPointId: string | undefined) {
  const database = useDatabase();
  const userId = useAccount().id;
  const { can } = useProject();
  const [selectedId, selectPoint] = useState(initialPointId);
  const query = useDatabaseQuery({
    queryKey: ['controllerPoints', controllerId],
    tables: [controllers, points],
    read: reader => findControllerPoints(reader, controllerId),
  });
  const allPoints = query.data?.points ?? [];
  const point =
    allPoints.find(({ id }) => id === selectedId) ??
    findNextUncheckedPoint(allPoints) ??
    allPoints[0];

  const recording = useAction(
    (input: { point: Point; verdict: Verdict }) => recordPointCheck(database, { ...input, userId }),
    (_punchPlan, input) =>
      selectPoint(findNextUncheckedPoint(allPoints, input.point.id)?.id ?? input.point.id),
  );

  return { query, point, selectPoint, recording, canRecord: can('recordCheckout') };
}
