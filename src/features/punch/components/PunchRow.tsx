import type { LucideIcon } from 'lucide-react-native';
import Camera from 'lucide-react-native/icons/camera';
import MessageSquare from 'lucide-react-native/icons/message-square';
import { Pressable, View } from 'react-native';

import { formatCount, joinDetails } from '@/shared/domain/text';
import { CheckMark, Icon, mergeClasses, Text } from '@/shared/ui';

import { formatPunchNumber } from '../domain/labels';
import type { PunchSummary } from '../domain/punchFilter';
import { PunchBadges } from './PunchBadges';

interface PunchRowProps {
  item: PunchSummary;
  onPress: (punchItemId: string) => void;
  /** True if the detail pane shows this item. */
  isActive?: boolean;
  /** Undefined outside selection mode. */
  isChecked?: boolean;
}

function IconCount({ icon, count, noun }: { icon: LucideIcon; count: number; noun: string }) {
  return count === 0 ? null : (
    <View className="flex-row items-center gap-1">
      <Icon icon={icon} color="muted-foreground" size={14} />
      <Text variant="caption" aria-label={formatCount(count, noun)}>
        {count}
      </Text>
    </View>
  );
}

export function PunchRow({ item, onPress, isActive = false, isChecked }: PunchRowProps) {
  const details = joinDetails(
    item.controllerName,
    item.pointName,
    item.assigneeName ?? 'Unassigned',
    item.trade,
  );
  return (
    <Pressable
      role={isChecked === undefined ? 'button' : 'checkbox'}
      aria-checked={isChecked}
      onPress={() => onPress(item.id)}
      className={mergeClasses(
        'flex-row items-center gap-3 rounded-xl border p-3 active:opacity-70',
        isActive ? 'border-primary bg-accent/30' : 'border-transparent',
      )}
    >
      {isChecked !== undefined && <CheckMark isChecked={isChecked} />}
      <View className="flex-1 gap-1">
        <View className="flex-row items-start gap-3">
          <Text variant="strong" numberOfLines={2} className="min-w-0 flex-1 text-[15px] leading-5">
            {item.title}
          </Text>
          <Text variant="mono" tone="muted">
            {formatPunchNumber(item.number)}
          </Text>
        </View>
        <View className="mb-1 flex-row items-center gap-3">
          <Text variant="caption" numberOfLines={1} className="flex-1">
            {details}
          </Text>
          <IconCount icon={Camera} count={item.photoCount} noun="photo" />
          <IconCount icon={MessageSquare} count={item.commentCount} noun="comment" />
        </View>
        <PunchBadges item={item} />
      </View>
    </Pressable>
  );
}

export function PunchRowSeparator() {
  return <View className="mx-3 my-1 h-px bg-border" />;
}
