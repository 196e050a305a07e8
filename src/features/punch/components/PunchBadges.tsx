import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronsUp from 'lucide-react-native/icons/chevrons-up';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import Equal from 'lucide-react-native/icons/equal';
import Lock from 'lucide-react-native/icons/lock';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Wrench from 'lucide-react-native/icons/wrench';
import { View } from 'react-native';

import type { PunchItem, PunchStatus } from '@/shared/database/schema/punch';
import { formatDate, toIsoDate } from '@/shared/domain/calendarDates';
import { Badge, type BadgeProps } from '@/shared/ui';

import { PUNCH_PRIORITY_LABELS, PUNCH_STATUS_LABELS } from '../domain/labels';
import { isOpenStatus, isOverdue } from '../domain/lifecycle';

type BadgeStyle = Required<Pick<BadgeProps, 'tone' | 'icon'>>;

export const STATUS_STYLES: Record<PunchStatus, BadgeStyle> = {
  open: { tone: 'primary', icon: CircleDot },
  in_progress: { tone: 'primary', icon: Wrench },
  reopened: { tone: 'warning', icon: RotateCcw },
  resolved: { tone: 'success', icon: CircleCheck },
  closed: { tone: 'neutral', icon: Lock },
};

const PRIORITY_STYLES: Record<PunchItem['priority'], BadgeStyle> = {
  low: { tone: 'neutral', icon: ChevronDown },
  medium: { tone: 'neutral', icon: Equal },
  high: { tone: 'warning', icon: ChevronsUp },
  critical: { tone: 'destructive', icon: TriangleAlert },
};

/** Status and priority, and the due date while the item is open. */
export function PunchBadges({ item }: { item: PunchItem }) {
  const isOpen = isOpenStatus(item.status);
  const isItemOverdue = isOverdue(item, toIsoDate(new Date()));
  const priorityStyle = PRIORITY_STYLES[item.priority];
  return (
    <View className="flex-row flex-wrap gap-1.5">
      <Badge label={PUNCH_STATUS_LABELS[item.status]} {...STATUS_STYLES[item.status]} />
      <Badge
        label={PUNCH_PRIORITY_LABELS[item.priority]}
        icon={priorityStyle.icon}
        tone={isOpen ? priorityStyle.tone : 'neutral'}
      />
      {isOpen && item.dueDate !== null && (
        <Badge
          label={isItemOverdue ? 'Overdue' : `Due ${formatDate(item.dueDate)}`}
          icon={CalendarClock}
          tone={isItemOverdue ? 'destructive' : 'neutral'}
        />
      )}
    </View>
  );
}
