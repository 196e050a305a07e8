import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';

import { useAccount } from '@/features/auth';
import {
  describeBacnetError,
  useConnectToController,
  useControllerLink,
  type DeviceConnection,
} from '@/features/bacnet';
import { useProject } from '@/features/projects';
import { createPunchItem } from '@/features/punch';
import { useDatabase, useDatabaseQuery } from '@/shared/database/DatabaseContext';
import type { Controller } from '@/shared/database/schema/controllers';
import { points } from '@/shared/database/schema/points';
import { punchItems } from '@/shared/database/schema/punch';
import { truncateText } from '@/shared/domain/text';
import { UserFacingError } from '@/shared/domain/UserFacingError';
import { useAction } from '@/shared/react/useAction';

import { addDeviceObjects } from '../application/addDeviceObjects';
import { readDeviceSnapshot, type DeviceSnapshot } from '../application/readDeviceSnapshot';
import { listAuditFindings, listUnknownObjects, type Finding } from '../domain/auditFindings';
import {
  listControllerPoints,
  listFloorControllers,
  listOpenPunchTitles,
} from '../infrastructure/pointRepository';

type DeviceResult = { controller: Controller } & (
  { connection: DeviceConnection; snapshot: DeviceSnapshot } | { errorMessage: string }
);

export type AuditRow =
  | { type: 'controller'; result: DeviceResult; findingCount: number; unknownCount: number }
  | { type: 'finding'; controller: Controller; finding: Finding; isRaised: boolean };

export type ControllerAudit = ReturnType<typeof useControllerAuditScreen>;

function getPunchTitle(finding: Finding): string {
  return truncateText(finding.title, 140);
}

export function useControllerAuditScreen(controller: Controller) {
  const database = useDatabase();
  const userId = useAccount().id;
  const { project, can } = useProject();
  const link = useControllerLink(controller);
  const connect = useConnectToController();
  const [results, setResults] = useState<DeviceResult[]>([]);
  const [totalCount, setTotalCount] = useState(0);
  const abortController = useRef<AbortController | null>(null);
  const stop = useCallback(() => abortController.current?.abort(), []);
  useFocusEffect(useCallback(() => stop, [stop]));

  async function readController(target: Controller, signal: AbortSignal): Promise<DeviceResult> {
    try {
      const [connection, otherConnection] = await connect(target, signal);
      if (!connection || otherConnection) {
        const errorMessage = connection
          ? `Two devices use instance ${target.deviceInstance}.`
          : 'No answer. Check its power and network wiring.';
        return { controller: target, errorMessage };
      }
      return {
        controller: target,
        connection,
        snapshot: await readDeviceSnapshot(connection, signal),
      };
    } catch (error) {
      return { controller: target, errorMessage: describeBacnetError(error) };
    }
  }

  const audit = useAction(async (floor: string | null) => {
    abortController.current = new AbortController();
    const { signal } = abortController.current;
    const targets =
      floor === null
        ? [controller]
        : await listFloorControllers(database.reader, project.id, floor);
    setResults([]);
    setTotalCount(targets.length);
    for (const target of targets) {
      const result = await readController(target, signal);
      if (signal.aborted) {
        return;
      }
      setResults(previousResults => [...previousResults, result]);
    }
  });

  const controllerIds = results.map(result => result.controller.id);
  const { data: design } = useDatabaseQuery({
    queryKey: ['auditDesign', controllerIds],
    tables: [points, punchItems],
    keepsPreviousData: true,
    read: async reader => ({
      controllerIds,
      points: await listControllerPoints(reader, controllerIds),
      openItems: await listOpenPunchTitles(reader, controllerIds),
    }),
  });

  const rows = results.flatMap((result): AuditRow[] => {
    const { id } = result.controller;
    if (!design?.controllerIds.includes(id)) {
      return [];
    }
    if (!('snapshot' in result)) {
      return [{ type: 'controller', result, findingCount: 0, unknownCount: 0 }];
    }
    const designPoints = design.points.filter(point => point.controllerId === id);
    const { objects, priorityArrays } = result.snapshot;
    const findings = listAuditFindings(designPoints, objects, priorityArrays);
    return [
      {
        type: 'controller',
        result,
        findingCount: findings.length,
        unknownCount: listUnknownObjects(designPoints, objects).length,
      },
      ...findings.map(finding => ({
        type: 'finding' as const,
        controller: result.controller,
        finding,
        isRaised: design.openItems.some(
          item => item.controllerId === id && item.title === getPunchTitle(finding),
        ),
      })),
    ];
  });

  const raising = useAction(
    ({ controllerId, finding }: { controllerId: string; finding: Finding }) =>
      createPunchItem(database, {
        projectId: project.id,
        userId,
        fields: {
          title: getPunchTitle(finding),
          description: finding.detail,
          controllerId,
          pointId: finding.pointId,
          priority: finding.kind === 'override' ? 'high' : 'medium',
        },
      }),
  );
  const adding = useAction(async (result: DeviceResult) => {
    if ('snapshot' in result) {
      const { connection, snapshot } = result;
      const stateTexts = await connection.client
        .readStateTexts(connection.device, snapshot.objects)
        .catch((error: unknown) => {
          throw new UserFacingError(describeBacnetError(error));
        });
      await addDeviceObjects(database, result.controller, snapshot.objects, stateTexts);
    }
  });

  return {
    link,
    audit,
    stop,
    rows,
    auditedCount: results.length,
    totalCount,
    raising,
    adding,
    canRaise: can('editPunchItem'),
    canAddPoints: can('editConfiguration'),
  };
}
