/** contract/punch-transitions.json holds the cases shared with the server. */
import type { PunchItem, PunchStatus } from '@/shared/database/schema/punch';

export type TransitionAction = 'editPunchItem' | 'closePunchItem' | 'reopenPunchItem';

/** The statuses that a member can set after each status, with the permission that each needs. */
export const PUNCH_TRANSITIONS: Record<
  PunchStatus,
  Partial<Record<PunchStatus, TransitionAction>>
> = {
  open: { in_progress: 'editPunchItem' },
  in_progress: { resolved: 'editPunchItem' },
  resolved: { reopened: 'reopenPunchItem', closed: 'closePunchItem' },
  closed: { reopened: 'reopenPunchItem' },
  reopened: { in_progress: 'editPunchItem' },
};

export function listNextStatuses(
  status: PunchStatus,
  isAllowed: (action: TransitionAction) => boolean,
): PunchStatus[] {
  const transitions = Object.entries(PUNCH_TRANSITIONS[status]) as [
    PunchStatus,
    TransitionAction,
  ][];
  return transitions.filter(([, action]) => isAllowed(action)).map(([nextStatus]) => nextStatus);
}

/** Names who moves the item on, if the member's role cannot. */
export function describeNextActor(
  status: PunchStatus,
  isAllowed: (action: TransitionAction) => boolean,
): string | null {
  if (isOpenStatus(status) && !isAllowed('editPunchItem') && isAllowed('closePunchItem')) {
    return 'You can close it once the field resolves it.';
  }
  if (status === 'resolved' && !isAllowed('closePunchItem') && isAllowed('editPunchItem')) {
    return 'Waiting for a lead or manager to close it.';
  }
  return null;
}

export function isOpenStatus(status: PunchStatus): boolean {
  return status !== 'resolved' && status !== 'closed';
}

/** An item is overdue from the day after its due date until it is resolved. */
export function isOverdue(
  { status, dueDate }: Pick<PunchItem, 'status' | 'dueDate'>,
  today: string,
): boolean {
  return isOpenStatus(status) && dueDate !== null && dueDate < today;
}
