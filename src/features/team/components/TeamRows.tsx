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
import { Badge, Icon, Text, type BadgeProps } from '@/shared/ui';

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
  return (
    <Pressable
      role={onPress && 'button'}
      disabled={!onPress}
      onPress={onPress}
      className="mb-2 flex-row items-center gap-3 rounded-2xl border border-border bg-card px-4 py-3 active:opacity-70"
    >
      <View aria-hidden className="h-11 w-11 items-center justify-center rounded-full bg-accent">
        {avatar}
      </View>
      <View className="flex-1">
        <Text variant="strong" numberOfLines={1}>
          {title}
        </Text>
        <Text variant="caption" numberOfLines={1}>
          {subtitle}
        </Text>
      </View>
      <Badge {...badge} />
      {onPress && <Icon icon={ChevronRight} color="muted-foreground" />}
    </Pressable>
  );
}

function getInitials(name: string): string {
  return name
    .trim()
    .split(/\s+/)
    .slice(0, 2)
    .map(([letter]) => letter)
    .join('')
    .toUpperCase();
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
      avatar={
        <Text maxFontSizeMultiplier={1} className="font-bold text-sm text-accent-foreground">
          {getInitials(member.displayName)}
        </Text>
      }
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
      avatar={<Icon icon={Mail} color="accent-foreground" />}
      badge={INVITATION_BADGES[getInvitationStatus(invitation, new Date())]}
      onPress={onPress}
    />
  );
}
