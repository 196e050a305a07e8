import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import Undo2 from 'lucide-react-native/icons/undo-2';
import Wrench from 'lucide-react-native/icons/wrench';

import type { Controller } from '@/shared/database/schema/controllers';
import type { BadgeProps } from '@/shared/ui';

export const INSTALL_STATUS_BADGES = {
  approved: { label: 'Approved', tone: 'success', icon: Check },
  submitted: { label: 'Submitted', tone: 'warning', icon: Clock },
  returned: { label: 'Returned', tone: 'destructive', icon: Undo2 },
  in_progress: { label: 'In progress', tone: 'primary', icon: Wrench },
  not_started: { label: 'Not started', tone: 'neutral' },
} satisfies Record<string, BadgeProps>;

export function getInstallStatusBadge({
  installStatus,
  isReturned,
}: Pick<Controller, 'installStatus' | 'isReturned'>): BadgeProps {
  return INSTALL_STATUS_BADGES[isReturned ? 'returned' : installStatus];
}
