/** Install transitions, which the server also runs. `contract/` holds the shared cases. */
import type { InstallReview } from '@/shared/database/schema/checklists';
import type { InstallStatus } from '@/shared/database/schema/controllers';

export type InstallAction = InstallReview['action'];

const TRANSITIONS: Record<InstallStatus, Partial<Record<InstallAction, InstallStatus>>> = {
  not_started: { submit: 'submitted' },
  in_progress: { submit: 'submitted' },
  submitted: { approve: 'approved', reject: 'in_progress', reopen: 'in_progress' },
  approved: { reopen: 'in_progress' },
};

/** Returns null if `action` is not possible from `status`. */
export function getNextInstallStatus(
  status: InstallStatus,
  action: InstallAction,
): InstallStatus | null {
  return TRANSITIONS[status][action] ?? null;
}

/** A returning action sends the work back to the technician, and needs a comment. */
export function isReturningAction(action: InstallAction): boolean {
  return action === 'reject' || action === 'reopen';
}

export function isChecklistLocked(status: InstallStatus): boolean {
  return status === 'submitted' || status === 'approved';
}
