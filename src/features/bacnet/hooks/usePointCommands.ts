import { useEffect, useId, useRef } from 'react';

import { useAccount } from '@/features/auth';
import { useProject } from '@/features/projects';
import type { Controller } from '@/shared/database/schema/controllers';
import type { ObjectIdentifier } from '@/shared/domain/objectTypes';
import { UserFacingError } from '@/shared/domain/UserFacingError';

import type { CommandPlan } from '../application/CommandManager';
import type { DeviceConnection } from '../application/connections';
import { withUserFacingErrors } from '../application/describeBacnetError';
import {
  type ActiveCommand,
  type CommandSlot,
  type CommandTarget,
  getCommandKey,
  getCommandRestriction,
} from '../domain/commands';
import type { CommandablePoint } from '../domain/liveRows';
import {
  useBacnetRuntime,
  useCommandSnapshot,
  useIsScreenVisible,
  useSiteSettings,
} from './useBacnetRuntime';

/** `prepare` and `command` reject with a UserFacingError. */
export interface PointCommands {
  controllerName: string;
  /** This screen's commands that are being written or held. */
  heldCommands: ActiveCommand[];
  /** Returns why this user cannot command `point` now, or null. */
  getRestriction(point: CommandablePoint): string | null;
  /** Reads what the confirmation shows. */
  prepare(point: CommandablePoint): Promise<CommandPlan>;
  /** Call it only with a slot that the user has confirmed. Resolves after the read-back. */
  command(point: CommandablePoint, value: number, slot: CommandSlot): Promise<void>;
  /** Resolves to whether the command has ended. If not, it shows as "Value still commanded" and is retried. */
  release(point: ObjectIdentifier): Promise<boolean>;
  extendHold(point: ObjectIdentifier): Promise<void>;
}

/** Commands that are released when the screen loses focus, unmounts or shows another controller. */
export function usePointCommands(
  controller: Pick<Controller, 'id' | 'name'> | null,
  connection: DeviceConnection | null,
): PointCommands {
  const { commands, store } = useBacnetRuntime();
  const { project, can } = useProject();
  const userId = useAccount().id;
  const site = useSiteSettings();
  const snapshot = useCommandSnapshot();
  const controllerId = controller?.id ?? '';
  const ownerId = `${useId()} ${controllerId}`;
  const isVisible = useIsScreenVisible();
  const visibleOwnerId = useRef<string | null>(null);

  useEffect(() => {
    if (!isVisible) {
      return undefined;
    }
    visibleOwnerId.current = ownerId;
    return () => {
      visibleOwnerId.current = null;
      void commands.releaseAll(ownerId);
    };
  }, [commands, ownerId, isVisible]);

  function getRestriction(point: CommandablePoint): string | null {
    if (!can('commandPoint')) {
      return project.status === 'closed'
        ? 'This project is closed.'
        : 'Only technicians and leads can command points.';
    }
    if (!controller) {
      return 'Only controllers in the project can be commanded.';
    }
    return getCommandRestriction(point) ?? (connection ? null : 'The controller isn’t connected.');
  }

  function createTarget(point: CommandablePoint): CommandTarget {
    const restriction = getRestriction(point);
    // Nothing would release a command that a late callback sends after the screen was left.
    if (restriction || !controller || !connection || visibleOwnerId.current !== ownerId) {
      throw new UserFacingError(restriction ?? 'The command was cancelled.');
    }
    const { objectType, objectInstance, name, units, stateTexts, isProtected } = point;
    return {
      objectType,
      objectInstance,
      units,
      stateTexts,
      isProtected,
      controllerId,
      site,
      projectId: project.id,
      controllerName: controller.name,
      pointName: name,
      device: connection.device,
    };
  }

  return {
    controllerName: controller?.name ?? '',
    heldCommands: snapshot.commands.filter(
      command =>
        command.ownerId === ownerId && (command.status === 'writing' || command.status === 'held'),
    ),
    getRestriction,
    prepare: point => withUserFacingErrors(() => commands.prepareCommand(createTarget(point))),
    command: (point, value, slot) =>
      withUserFacingErrors(() =>
        commands.command({ target: createTarget(point), slot, value, userId, ownerId }),
      ),
    release: async point => {
      const key = getCommandKey({ ...point, controllerId });
      await commands.release(key);
      return store.getCommand(key) === undefined;
    },
    extendHold: point => commands.extendHold(getCommandKey({ ...point, controllerId })),
  };
}
