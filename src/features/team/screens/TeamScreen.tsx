import UserPlus from 'lucide-react-native/icons/user-plus';
import { SectionList } from 'react-native';

import { ProjectScreen } from '@/features/projects';
import type { Invitation } from '@/shared/database/schema/invitations';
import type { ProjectMember } from '@/shared/database/schema/projects';
import type { ProjectScreenProps } from '@/shared/navigation/routes';
import { Button, QueryBoundary, Text } from '@/shared/ui';

import { InvitationSheet } from '../components/InvitationSheet';
import { InviteSheet } from '../components/InviteSheet';
import { MemberSheet } from '../components/MemberSheet';
import { InvitationRow, MemberRow } from '../components/TeamRows';
import { isOnlyLead } from '../domain/roles';
import { useTeamScreen } from '../hooks/useTeamScreen';

export function TeamScreen({ navigation }: ProjectScreenProps<'Team'>) {
  const { project, accountId, canManage, query, sheet, openSheet, closeSheet, ...actions } =
    useTeamScreen();
  const members = query.data?.members ?? [];

  function renderRow({ item }: { item: ProjectMember | Invitation }) {
    return 'userId' in item ? (
      <MemberRow
        member={item}
        isCurrentUser={item.userId === accountId}
        onPress={canManage ? () => openSheet({ type: 'member', member: item }) : undefined}
      />
    ) : (
      <InvitationRow
        invitation={item}
        onPress={canManage ? () => openSheet({ type: 'invitation', invitation: item }) : undefined}
      />
    );
  }

  return (
    <ProjectScreen
      title="Team"
      subtitle={project.name}
      onBack={navigation.goBack}
      actions={
        canManage && (
          <Button label="Invite" icon={UserPlus} onPress={() => openSheet({ type: 'invite' })} />
        )
      }
    >
      <QueryBoundary query={query}>
        {({ invitations }) => (
          <SectionList<ProjectMember | Invitation, { title: string }>
            style={{ width: '100%', maxWidth: 768, alignSelf: 'center' }}
            stickySectionHeadersEnabled={false}
            sections={[
              { title: 'Members', data: members },
              { title: 'Invited', data: invitations },
            ].filter(section => section.data.length > 0)}
            renderSectionHeader={({ section }) => (
              <Text
                variant="overline"
                className="py-2"
              >{`${section.title} · ${section.data.length}`}</Text>
            )}
            renderItem={renderRow}
            ListFooterComponent={
              canManage || project.status === 'closed' ? null : (
                <Text variant="caption" className="py-2">
                  Ask your lead to invite someone or change a role.
                </Text>
              )
            }
          />
        )}
      </QueryBoundary>
      {sheet?.type === 'invite' && (
        <InviteSheet
          memberEmails={members.map(member => member.email)}
          inviteAction={actions.inviteAction}
          onClose={closeSheet}
        />
      )}
      {sheet?.type === 'invitation' && (
        <InvitationSheet
          invitation={sheet.invitation}
          inviteAction={actions.inviteAction}
          revokeAction={actions.revokeAction}
          onClose={closeSheet}
        />
      )}
      {sheet?.type === 'member' && (
        <MemberSheet
          member={sheet.member}
          isCurrentUser={sheet.member.userId === accountId}
          isOnlyLead={isOnlyLead(sheet.member, members)}
          changeRoleAction={actions.changeRoleAction}
          removeAction={actions.removeAction}
          onClose={closeSheet}
        />
      )}
    </ProjectScreen>
  );
}
