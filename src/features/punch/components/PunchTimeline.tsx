import MessageSquare from 'lucide-react-native/icons/message-square';
import Plus from 'lucide-react-native/icons/plus';
import { View } from 'react-native';

import { formatDateTime } from '@/shared/domain/dates';
import { Icon, mergeClasses, Panel, Text, TONES } from '@/shared/ui';

import { describeTimelineEntry, type TimelineEntry } from '../domain/timeline';
import { STATUS_STYLES } from './PunchBadges';

function getEntryStyle(entry: TimelineEntry) {
  if (entry.kind === 'statusChange') {
    return STATUS_STYLES[entry.toStatus];
  }
  return { tone: 'neutral', icon: entry.kind === 'comment' ? MessageSquare : Plus } as const;
}

interface PunchTimelineProps {
  entries: TimelineEntry[];
  getMemberName: (userId: string) => string;
}

export function PunchTimeline({ entries, getMemberName }: PunchTimelineProps) {
  return (
    <View role="list" aria-label="Activity">
      {entries.map((entry, index) => {
        const { tone, icon } = getEntryStyle(entry);
        const isLast = index === entries.length - 1;
        return (
          <View key={entry.id} role="listitem" className="flex-row gap-3">
            <View className="items-center">
              <View
                className={mergeClasses(
                  'h-8 w-8 items-center justify-center rounded-full',
                  TONES[tone].surfaceClass,
                )}
              >
                <Icon icon={icon} color={TONES[tone].color} size={16} />
              </View>
              {!isLast && <View className="w-px flex-1 bg-border" />}
            </View>
            <View className={mergeClasses('flex-1 gap-2 pt-1.5', !isLast && 'pb-4')}>
              <View className="flex-row flex-wrap justify-between gap-x-3">
                <Text className="shrink text-sm">
                  <Text className="font-semibold text-sm">{getMemberName(entry.authorId)}</Text>{' '}
                  {describeTimelineEntry(entry)}
                </Text>
                <Text variant="caption">{formatDateTime(entry.createdAt)}</Text>
              </View>
              {entry.kind === 'comment' && (
                <Panel className="px-4 py-3">
                  <Text selectable className="text-[15px]">
                    {entry.text}
                  </Text>
                </Panel>
              )}
            </View>
          </View>
        );
      })}
    </View>
  );
}
