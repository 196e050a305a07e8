import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Mail from 'lucide-react-native/icons/mail';
import MailCheck from 'lucide-react-native/icons/mail-check';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import type { Invitation } from '@/shared/database/schema/invitations';
import type { ProjectMember } from '@/shared/database/schema/projects';
import { Avatar, Badge, Card, Icon, Text, useIsWide, type BadgeProps } from '@/shared/ui';

import { getInvitationStatus, type InvitationStatus } from '../domain/invitationStatus';
import { ROLE_LABELS } from '../domain/roles';

const INVITATION_BADGES: Record<InvitationStatus, BadgeProps> = {
  waitingForSync: { label: 'Not sent yet', tone: 'warning', icon: CloudUpload },
  sending: { label: 'Sending', icon: Clock },
  sent: { label: 'Sent', tone: 'success', icon: MailCheck },
  failed: { label: 'Couldn’t send', tone: 'destructive', icon: CircleAlert },
  expired: { label: 'Expired', tone: 'warning', icon: Clock },
};

interface TeamRowProps {
  title: string;
  subtitle: string;
  avatar: ReactNode;
  badge: BadgeProps;
  /** Omitted if the user cannot manage the team. */
  onPress?: () => void;
}

function TeamRow({ title, subtitle, avatar, badge, onPress }: TeamRowProps) {
  const isWide = useIsWide();
  const card = (
    <Card className="mb-2 flex-row items-center gap-3 px-4 py-3">
      {avatar}
      {/* On a phone the badge sits under the name, which keeps the full width. */}
      <View
        className={isWide ? 'flex-1 flex-row items-center gap-3' : 'flex-1 items-start gap-1.5'}
      >
        <View className={isWide ? 'flex-1' : 'self-stretch'}>
          <Text variant="strong" numberOfLines={2}>
            {title}
          </Text>
          <Text variant="caption" numberOfLines={1}>
            {subtitle}
          </Text>
        </View>
        <Badge {...badge} />
      </View>
      {onPress && <Icon icon={ChevronRight} color="muted-foreground" />}
    </Card>
  );
  return onPress ? (
    <Pressable role="button" onPress={onPress} className="active:opacity-70">
      {card}
    </Pressable>
  ) : (
    card
  );
}

export function MemberRow({
  member,
  isCurrentUser,
  onPress,
}: {
  member: ProjectMember;
  isCurrentUser: boolean;
  onPress?: () => void;
}) {
  return (
    <TeamRow
      title={isCurrentUser ? `${member.displayName} (you)` : member.displayName}
      subtitle={member.email}
      avatar={<Avatar name={member.displayName} />}
      badge={{
        label: ROLE_LABELS[member.role],
        tone: member.role === 'technician' ? 'neutral' : 'primary',
      }}
      onPress={onPress}
    />
  );
}

export function InvitationRow({
  invitation,
  onPress,
}: {
  invitation: Invitation;
  onPress?: () => void;
}) {
  return (
    <TeamRow
      title={invitation.email}
      subtitle={ROLE_LABELS[invitation.role]}
      avatar={<Avatar name={invitation.email} icon={Mail} />}
      badge={INVITATION_BADGES[getInvitationStatus(invitation, new Date())]}
      onPress={onPress}
    />
  );
}
