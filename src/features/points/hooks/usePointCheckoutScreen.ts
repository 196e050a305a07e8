import { useMachine } from '@xstate/react';
import { useState } from 'react';

import { useAccount } from '@/features/auth';
import { useControllerLink, usePointCommands } from '@/features/bacnet';
import { useProject } from '@/features/projects';
import { useDatabase } from '@/shared/database/DatabaseContext';
import type { Point } from '@/shared/database/schema/points';
import { formatCount, joinDetails } from '@/shared/domain/text';
import { useAction } from '@/shared/react/useAction';
import { useAnnouncement } from '@/shared/ui';

import {
  recordNotApplicable,
  recordPointCheck,
  type RecordedCheck,
} from '../application/recordPointCheck';
import { undoPointChecks } from '../application/undoPointChecks';
import { checkoutMachine, EMPTY_DRAFT, type PointDraft } from '../domain/checkoutMachine';
import { findNextPoint, type PointFilter } from '../domain/pointFilter';
import { CHECK_STATUS_LABELS, type Verdict } from '../domain/verdict';
import type { ControllerPoints } from '../infrastructure/pointRepository';
import { useIsKeyboardOpen } from './useIsKeyboardOpen';

export type PointCheckout = ReturnType<typeof usePointCheckoutScreen>;

const PUNCH_OUTCOMES = { create: 'Punch item raised', resolve: 'Punch item resolved', none: null };

function describeChecks(
  { previousPoint, checkStatus, punchPlan }: RecordedCheck,
  count: number,
): string {
  const subject = count === 1 ? previousPoint.name : formatCount(count, 'point');
  return joinDetails(
    `${subject}: ${CHECK_STATUS_LABELS[checkStatus]}`,
    PUNCH_OUTCOMES[punchPlan.action],
  );
}

/** True once another user's verdict has taken the place of check, which can then not be undone. */
function isCheckReplaced({ id, previousPoint }: RecordedCheck, points: Point[]): boolean {
  const currentId = points.find(point => point.id === previousPoint.id)?.statusOperationId;
  // Until the query refreshes, the point still has its previous status.
  return currentId !== id && currentId !== previousPoint.statusOperationId;
}

export function usePointCheckoutScreen(
  { controller, points }: ControllerPoints,
  firstPoint: Point,
) {
  const database = useDatabase();
  const userId = useAccount().id;
  const { can } = useProject();
  const link = useControllerLink(controller);
  const commands = usePointCommands(controller, link.connection);
  const [state, send] = useMachine(checkoutMachine, { input: { pointId: firstPoint.id } });
  const [filter, setFilter] = useState<PointFilter>('all');
  const [searchText, setSearchText] = useState('');
  const [recordedChecks, setRecordedChecks] = useState<RecordedCheck[]>([]);
  const lastChecks = recordedChecks.filter(check => !isCheckReplaced(check, points));
  const lastCheckText = lastChecks[0] && describeChecks(lastChecks[0], lastChecks.length);
  useAnnouncement(lastCheckText);
  const point = points.find(({ id }) => id === state.context.pointId) ?? firstPoint;

  const recording = useAction(
    (verdict: Verdict) => recordPointCheck(database, { point, verdict, userId }),
    check => {
      const { action, punchItemId } = check.punchPlan;
      void commands.release(check.previousPoint);
      setRecordedChecks([check]);
      undo.reset();
      const nextMatch = findNextPoint(points, filter, check.previousPoint.id, searchText);
      // A phone hides the list, so a search with no match left would stop checkout for no visible reason.
      if (!nextMatch) {
        setSearchText('');
      }
      send({
        type: 'recorded',
        nextPointId: (nextMatch ?? findNextPoint(points, filter, check.previousPoint.id))?.id,
        raisedPunchItemId: action === 'create' ? punchItemId : null,
      });
    },
  );
  const undo = useAction(
    () => undoPointChecks(database, lastChecks, userId),
    () => {
      send({ type: 'selectPoint', pointId: lastChecks[0]?.previousPoint.id ?? point.id });
      setRecordedChecks([]);
    },
  );

  return {
    controller,
    points,
    point,
    draft: state.context.drafts[point.id] ?? EMPTY_DRAFT,
    editDraft: (fields: Partial<PointDraft>) =>
      send({ type: 'editDraft', pointId: point.id, fields }),
    state,
    send,
    link,
    commands,
    filter,
    setFilter,
    searchText,
    setSearchText,
    recording,
    lastChecks,
    lastCheckText,
    undo,
    async setNotApplicable(selectedPoints: Point[], naReason: string): Promise<void> {
      setRecordedChecks(
        await recordNotApplicable(database, { points: selectedPoints, naReason, userId }),
      );
    },
    /** Secondary rows then make room for the reading and the verdict buttons. */
    isKeyboardOpen: useIsKeyboardOpen(),
    canRecord: can('recordCheckout'),
    canEditTolerance: can('editConfiguration'),
  };
}
