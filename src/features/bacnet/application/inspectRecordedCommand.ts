import type { CommandRecord } from '@/shared/database/schema/commands';
import { UserFacingError } from '@/shared/domain/UserFacingError';

import {
  type ActiveCommand,
  type CommandSlot,
  type CommandTarget,
  getHeldValue,
  type SiteSettings,
} from '../domain/commands';
import type { HeldCommand } from '../infrastructure/commandRepository';
import type { BacnetNetwork } from './BacnetNetwork';
import { findControllerDevices } from './connections';

export interface InspectedCommand {
  /** Ready for CommandManager.adoptAndRelease. */
  command: ActiveCommand;
  heldValue: number | null;
}

function getRecordedSlot({ priority, originalValue }: CommandRecord): CommandSlot {
  if (priority !== null) {
    return { priority, originalValue: null };
  }
  if (originalValue === null) {
    throw new Error('A CommandRecord needs a priority or an originalValue.');
  }
  return { priority, originalValue };
}

/** Finds the controller of a command that another device holds, and reads its slot. Writes nothing. */
export async function inspectRecordedCommand(
  network: BacnetNetwork,
  site: SiteSettings,
  { record, controller, point }: HeldCommand,
  userId: string,
): Promise<InspectedCommand> {
  if (!controller) {
    throw new UserFacingError(
      'This controller is no longer in the project. Release it from a workstation.',
    );
  }
  const [device, ...otherDevices] = await findControllerDevices(network, site, controller);
  if (!device || otherDevices.length > 0) {
    throw new UserFacingError(
      device
        ? `More than one device answers as ${controller.deviceInstance}. Give each its own instance first.`
        : `${controller.name} didn’t answer. Join the site network, then try again.`,
    );
  }
  const { projectId, controllerId, objectType, objectInstance, pointName } = record;
  const target: CommandTarget = {
    projectId,
    controllerId,
    objectType,
    objectInstance,
    pointName,
    controllerName: controller.name,
    units: point?.units ?? null,
    stateTexts: point?.stateTexts ?? null,
    isProtected: false,
    site,
    device,
  };
  const client = network.getClient(site);
  const slot = getRecordedSlot(record);
  const identity = await client.readIdentity(device, target);
  const readBack = await client.readCommandState(device, target);
  const command: ActiveCommand = {
    target,
    slot,
    identity,
    userId,
    readBack,
    ownerId: null,
    status: 'releasing',
    problem: null,
    value: record.value,
    ownValues: [record.value],
    mayHaveDelayedWrite: false,
    recordId: record.id,
    releaseDueAt: Date.now(),
  };
  return { command, heldValue: getHeldValue(slot, readBack) };
}
