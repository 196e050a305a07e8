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
