import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState } from 'react';

import type { ProjectMember, Role } from '@/shared/database/schema/projects';
import type { Action } from '@/shared/react/useAction';
import { Banner, Button, ConfirmSheet, Sheet } from '@/shared/ui';

import { RoleField } from './RoleField';

interface MemberSheetProps {
  member: ProjectMember;
  isCurrentUser: boolean;
  isOnlyLead: boolean;
  changeRoleAction: Action<{ member: ProjectMember; role: Role }>;
  removeAction: Action<ProjectMember>;
  onClose: () => void;
}

export function MemberSheet({
  member,
  isCurrentUser,
  isOnlyLead,
  changeRoleAction,
  removeAction,
  onClose,
}: MemberSheetProps) {
  const [role, setRole] = useState(member.role);
  const [isRemoving, setIsRemoving] = useState(false);
  const sheetProps = { title: member.displayName, subtitle: member.email, onClose };

  if (isOnlyLead) {
    return (
      <Sheet {...sheetProps}>
        <Banner
          tone="primary"
          icon={Info}
          title="The only lead"
          message="A project needs at least one lead. Make someone else a lead first."
        />
      </Sheet>
    );
  }
  if (isRemoving) {
    return (
      <ConfirmSheet
        title={`Remove ${member.displayName}?`}
        message="They lose access to this project, and work they haven’t synced yet can’t be sent. Their name stays on what they recorded."
        confirmLabel="Remove from team"
        isDestructive
        isPending={removeAction.isPending}
        errorMessage={removeAction.errorMessage}
        onConfirm={() => removeAction.run(member)}
        onClose={() => setIsRemoving(false)}
      />
    );
  }
  return (
    <Sheet
      {...sheetProps}
      errorMessage={changeRoleAction.errorMessage}
      footer={
        <>
          {!isCurrentUser && (
            <Button
              label="Remove"
              variant="destructiveOutline"
              className="flex-1"
              onPress={() => setIsRemoving(true)}
            />
          )}
          <Button
            label="Save role"
            className="flex-1"
            isDisabled={role === member.role}
            isLoading={changeRoleAction.isPending}
            onPress={() => changeRoleAction.run({ member, role })}
          />
        </>
      }
    >
      <RoleField value={role} onChange={setRole} />
      {isCurrentUser && role === 'technician' && (
        <Banner
          tone="warning"
          icon={TriangleAlert}
          message="As a technician you can’t manage the team, or change your role back."
        />
      )}
    </Sheet>
  );
}
