import { formatObjectIdentifier, OBJECT_TYPES } from '@/shared/domain/objectTypes';
import { UserFacingError } from '@/shared/domain/UserFacingError';
import type { Endpoint } from '@/shared/platform/udp';

import type { BacnetDevice } from './addresses';
import type { CommandState, TargetIdentity } from './BacnetClient';
import { ALLOWED_PRIORITIES, getSlotValue, suggestPriority } from './priorities';
import { formatValue, type ValueFormat } from './readings';

export const HOLD_DURATION_MS = 5 * 60_000;
export const MAX_HOLD_DURATION_MS = 30 * 60_000;
const MAX_UNKNOWN_STATE_COUNT = 256;

/** A project's BACnet settings. */
export interface SiteSettings {
  port: number;
  bbmd: Endpoint | null;
}

export interface CommandTarget extends ValueFormat {
  projectId: string;
  controllerId: string;
  controllerName: string;
  pointName: string;
  isProtected: boolean;
  site: SiteSettings;
  device: BacnetDevice;
}

/** Where a command is written, and so how it is released. */
export type CommandSlot =
  { priority: number; originalValue: null } | { priority: null; originalValue: number };

export type ReviewReason = 'otherDevice' | 'otherProject' | 'late' | 'unknownValue';

export type ReleaseProblem =
  | { kind: 'failed'; message: string }
  /** The app will not write until the user has seen `heldValue` and agreed. */
  | { kind: 'needsReview'; reason: ReviewReason; heldValue: number | null };

/** A test value that a controller may be holding. It is stored before the write is sent. */
export interface ActiveCommand {
  target: CommandTarget;
  slot: CommandSlot;
  identity: TargetIdentity;
  userId: string;
  /** The screen that releases it on leaving. */
  ownerId: string | null;
  status: 'writing' | 'held' | 'releasing' | 'unreleased';
  problem: ReleaseProblem | null;
  value: number;
  /** Every value attempted or read back. A slot that holds one of them is ours. */
  ownValues: number[];
  /** The state after the last write. Null until it has been read. */
  readBack: CommandState | null;
  /** A copy of a write may still be on the network. */
  mayHaveDelayedWrite: boolean;
  /** The CommandRecord of the last write. */
  recordId: string;
  /** Epoch milliseconds: the end of the hold, or when a release was first asked for. */
  releaseDueAt: number;
}

export function getCommandKey(
  target: Pick<CommandTarget, 'controllerId' | 'objectType' | 'objectInstance'>,
): string {
  return `${target.controllerId} ${formatObjectIdentifier(target)}`;
}

/** Returns why `point` may never be commanded, or null. */
export function getCommandRestriction(
  point: Pick<CommandTarget, 'objectType' | 'isProtected'>,
): string | null {
  if (OBJECT_TYPES[point.objectType].direction === 'input') {
    return 'Inputs can’t be commanded.';
  }
  return point.isProtected ? 'A lead has protected this point, so it can’t be commanded.' : null;
}

/** Returns why `value` does not suit the object, or null. */
export function getValueError(value: number, format: ValueFormat): string | null {
  switch (OBJECT_TYPES[format.objectType].valueKind) {
    case 'analog':
      return Number.isFinite(Math.fround(value)) ? null : 'Enter a number.';
    case 'binary':
      return value === 0 || value === 1 ? null : 'Choose a state.';
    case 'multiState': {
      const stateCount = format.stateTexts?.length || MAX_UNKNOWN_STATE_COUNT;
      const isValid = Number.isInteger(value) && value >= 1 && value <= stateCount;
      return isValid ? null : `Choose a state from 1 to ${stateCount}.`;
    }
  }
}

/** Returns what the slot holds beyond its released state: null if nothing, NaN if unreadable. */
export function getHeldValue(slot: CommandSlot, state: CommandState): number | null {
  if (slot.priority === null) {
    return isSameValue(state.presentValue, slot.originalValue) ? null : state.presentValue;
  }
  return state.priorityArray ? getSlotValue(state.priorityArray, slot.priority) : NaN;
}

/** Compares as a controller stores them: in single precision. */
export function isSameValue(first: number, second: number): boolean {
  return first === second || Object.is(Math.fround(first), Math.fround(second));
}

export function isOwnValue(command: ActiveCommand, value: number): boolean {
  return command.ownValues.some(ownValue => isSameValue(ownValue, value));
}

/** Returns the slot to offer for a new command. */
export function suggestSlot(state: CommandState): CommandSlot {
  if (!state.priorityArray) {
    if (!Number.isFinite(state.presentValue)) {
      throw new UserFacingError('This point has no readable value to restore afterward.');
    }
    return { priority: null, originalValue: state.presentValue };
  }
  const priority = suggestPriority(state.priorityArray);
  if (priority === null) {
    throw new UserFacingError('Every priority from 7 to 16 is in use on this point.');
  }
  return { priority, originalValue: null };
}

/** Throws unless writing `slot` erases nothing of anyone else's. `held` is our command on the point. */
export function requireWritableSlot(
  target: CommandTarget,
  slot: CommandSlot,
  state: CommandState,
  held: ActiveCommand | undefined,
): void {
  if (slot.priority !== null && !ALLOWED_PRIORITIES.includes(slot.priority)) {
    throw new UserFacingError('Only priorities 7 to 16 can be commanded.');
  }
  if (held && held.slot.priority !== slot.priority) {
    throw new UserFacingError('Release this point before commanding it at another priority.');
  }
  if ((slot.priority === null) !== (state.priorityArray === null)) {
    throw new UserFacingError('This point has changed on the controller. Try again.');
  }
  const heldValue = getHeldValue(slot, state);
  if (heldValue !== null && !(held && isOwnValue(held, heldValue))) {
    const valueText = formatValue(heldValue, target);
    throw new UserFacingError(
      slot.priority === null
        ? `Something else has just set this point to ${valueText}. Try again.`
        : `Someone else holds priority ${slot.priority} at ${valueText}. Choose a free priority.`,
    );
  }
}
