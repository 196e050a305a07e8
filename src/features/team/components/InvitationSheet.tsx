import type { Invitation } from '@/shared/database/schema/invitations';
import type { Action } from '@/shared/react/useAction';
import { Button, Sheet, Text } from '@/shared/ui';

import type { InvitationValues } from '../domain/invitationForm';
import { getInvitationStatus, type InvitationStatus } from '../domain/invitationStatus';
import { ROLE_LABELS } from '../domain/roles';

const STATUS_MESSAGES: Record<InvitationStatus, string> = {
  waitingForSync: 'The email goes out once this device has synced.',
  sending: 'The email is on its way.',
  sent: 'They haven’t accepted yet. Sending again replaces the earlier link.',
  failed: 'The email couldn’t be sent. Check the address, then send it again.',
  expired: 'The link has expired. Send a new one.',
};

interface InvitationSheetProps {
  invitation: Invitation;
  inviteAction: Action<InvitationValues>;
  revokeAction: Action<Invitation>;
  onClose: () => void;
}

export function InvitationSheet({
  invitation,
  inviteAction,
  revokeAction,
  onClose,
}: InvitationSheetProps) {
  const status = getInvitationStatus(invitation, new Date());
  return (
    <Sheet
      title={`Invited as a ${ROLE_LABELS[invitation.role].toLowerCase()}`}
      subtitle={invitation.email}
      onClose={onClose}
      errorMessage={inviteAction.errorMessage ?? revokeAction.errorMessage}
      footer={
        <>
          <Button
            label="Cancel invitation"
            variant="destructiveOutline"
            className="grow"
            isLoading={revokeAction.isPending}
            onPress={() => revokeAction.run(invitation)}
          />
          {status !== 'waitingForSync' && (
            <Button
              label="Send again"
              className="grow"
              isLoading={inviteAction.isPending}
              onPress={() => inviteAction.run(invitation)}
            />
          )}
        </>
      }
    >
      <Text tone="muted">{STATUS_MESSAGES[status]}</Text>
    </Sheet>
  );
}
