import type { ActiveCommand, CommandSlot, ReviewReason } from './commands';
import { getSlotValue, getWinningPriority } from './priorities';
import { formatValue, type ValueFormat } from './readings';

const REVIEW_REASONS: Record<ReviewReason, string> = {
  otherDevice:
    'The device that answers isn’t the one that was commanded. You may be on another site.',
  otherProject: 'It belongs to another project, so check that you’re on that site.',
  late: 'The release is over an hour late, and someone may be relying on the value.',
  unknownValue: 'The controller holds a value that this device didn’t send.',
};

export const STOP_TRACKING_WARNING =
  'This doesn’t release the point. Stop tracking only if it was released another way, or the controller was reset or removed.';

export function getReleaseLabel(heldValue: number | null | undefined): string {
  return heldValue === null ? 'Mark as released' : 'Release';
}

/** "at priority 8", or "in place of 70 °F". */
export function describeSlot(slot: CommandSlot, format: ValueFormat): string {
  return slot.priority === null
    ? `in place of ${formatValue(slot.originalValue, format)}`
    : `at priority ${slot.priority}`;
}

export function describeCommand({ target, slot, value }: ActiveCommand): string {
  return `${target.pointName} on ${target.controllerName} was commanded to ${formatValue(value, target)} ${describeSlot(slot, target)}.`;
}

export function describeHeldValue(
  { target, slot }: ActiveCommand,
  heldValue: number | null,
): string {
  if (slot.priority === null) {
    return `The point now reads ${formatValue(heldValue ?? slot.originalValue, target)}.`;
  }
  return `Priority ${slot.priority} ${heldValue === null ? 'is now empty' : `now holds ${formatValue(heldValue, target)}`}.`;
}

export function describeReleaseProblem({ problem }: ActiveCommand): string {
  if (!problem) {
    return 'Releasing it now…';
  }
  return problem.kind === 'failed' ? problem.message : REVIEW_REASONS[problem.reason];
}

/** Returns what the read-back showed if the command did not take effect as sent, or null. */
export function describeReadBack({ target, slot, value, readBack }: ActiveCommand): string | null {
  if (!readBack) {
    return null;
  }
  const { priorityArray, presentValue } = readBack;
  const winningPriority = priorityArray && getWinningPriority(priorityArray);
  if (
    priorityArray &&
    winningPriority !== null &&
    slot.priority !== null &&
    winningPriority < slot.priority
  ) {
    return `Priority ${winningPriority} wins with ${formatValue(getSlotValue(priorityArray, winningPriority) ?? NaN, target)}.`;
  }
  const presentText = formatValue(presentValue, target);
  return presentText === formatValue(value, target)
    ? null
    : `The controller read back ${presentText}.`;
}

export function formatCountdown(remainingMs: number): string {
  const seconds = Math.max(0, Math.ceil(remainingMs / 1000));
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}
