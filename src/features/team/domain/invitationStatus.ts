import type { Invitation } from '@/shared/database/schema/invitations';

export type InvitationStatus = 'waitingForSync' | 'sending' | 'sent' | 'failed' | 'expired';

export function getInvitationStatus(
  { mailState, expiresAt }: Pick<Invitation, 'mailState' | 'expiresAt'>,
  now: Date,
): InvitationStatus {
  if (expiresAt === null) {
    return 'waitingForSync';
  }
  if (new Date(expiresAt) <= now) {
    return 'expired';
  }
  return mailState === 'queued' ? 'sending' : mailState;
}
