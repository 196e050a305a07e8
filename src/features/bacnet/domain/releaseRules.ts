import type { CommandState, TargetIdentity } from './BacnetClient';
import {
  type ActiveCommand,
  getHeldValue,
  isOwnValue,
  isSameValue,
  type ReleaseProblem,
  type ReviewReason,
} from './commands';

const LATE_AFTER_MS = 60 * 60_000;

/** The slot's content that the user saw when agreeing to a release. */
export interface ReleaseApproval {
  heldValue: number | null;
}

export interface ReleaseContext {
  identity: TargetIdentity;
  state: CommandState;
  now: number;
  /** Null when no project is open, as before sign-in. */
  openProjectId: string | null;
  approval: ReleaseApproval | null;
}

export type ReleaseOutcome =
  | { kind: 'released' }
  /** Someone else wrote `heldValue` to the slot, so it stays. */
  | { kind: 'overwritten'; heldValue: number }
  | ReleaseProblem;

export type ReleaseDecision = ReleaseOutcome | { kind: 'write'; heldValue: number };

/** Decides from what the controller holds now whether the release may be written. */
export function decideRelease(command: ActiveCommand, context: ReleaseContext): ReleaseDecision {
  const heldValue = getHeldValue(command.slot, context.state);
  const askUser = (reason: ReviewReason) => ({ kind: 'needsReview', reason, heldValue }) as const;

  if (isApproved(heldValue, context.approval)) {
    return heldValue === null ? { kind: 'released' } : { kind: 'write', heldValue };
  }
  // At another site even an empty slot proves nothing, so these checks come first.
  if (!isSameIdentity(command.identity, context.identity)) {
    return askUser('otherDevice');
  }
  const isOtherProjectOpen =
    (context.openProjectId ?? command.target.projectId) !== command.target.projectId;
  if (command.status === 'unreleased' && isOtherProjectOpen) {
    return askUser('otherProject');
  }
  if (heldValue === null) {
    return { kind: 'released' };
  }
  if (!isOwnValue(command, heldValue)) {
    // Unless a read-back showed our value, this may be it, as the controller rounded or limited it.
    return isReadBack(command) && !Number.isNaN(heldValue)
      ? { kind: 'overwritten', heldValue }
      : askUser('unknownValue');
  }
  return context.now - command.releaseDueAt > LATE_AFTER_MS
    ? askUser('late')
    : { kind: 'write', heldValue };
}

function isReadBack({ slot, readBack }: ActiveCommand): boolean {
  return readBack !== null && Number.isFinite(getHeldValue(slot, readBack));
}

/** An approval also covers the empty slot that the approved release leaves. */
function isApproved(heldValue: number | null, approval: ReleaseApproval | null): boolean {
  if (!approval) {
    return false;
  }
  return (
    heldValue === null ||
    (approval.heldValue !== null && isSameValue(heldValue, approval.heldValue))
  );
}

export function isSameIdentity(first: TargetIdentity, second: TargetIdentity): boolean {
  return (
    first.deviceName === second.deviceName &&
    first.vendorId === second.vendorId &&
    first.serialNumber === second.serialNumber &&
    first.objectName === second.objectName
  );
}
