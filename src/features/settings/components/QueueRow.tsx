import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { formatDateTime } from '@/shared/domain/dates';
import { joinDetails } from '@/shared/domain/text';
import { Icon, Text } from '@/shared/ui';

import type { QueueItem } from '../hooks/useSyncQueue';

export function QueueRow({ item, children }: { item: QueueItem; children?: ReactNode }) {
  const isFailed = item.state === 'failed';
  return (
    <View
      role="listitem"
      className="flex-row flex-wrap items-center justify-end gap-x-3 gap-y-2 border-t border-border py-3"
    >
      <View className="min-w-56 flex-1 flex-row gap-3">
        <View className="pt-0.5">
          <Icon
            icon={isFailed ? CircleAlert : Clock}
            color={isFailed ? 'destructive' : 'muted-foreground'}
          />
        </View>
        <View className="flex-1">
          <Text variant="strong" numberOfLines={2}>
            {item.summary}
          </Text>
          <Text variant="caption">
            {joinDetails(
              item.projectName ?? 'A project you have left',
              formatDateTime(item.changedAt),
            )}
          </Text>
          {item.lastError !== null && (
            <Text variant="caption" tone={isFailed ? 'destructive' : 'warning'}>
              {item.lastError}
            </Text>
          )}
          {item.isBlocked && (
            <Text variant="caption" tone="warning">
              Waiting for a change that couldn’t be sent
            </Text>
          )}
        </View>
      </View>
      {children && <View className="flex-row gap-2">{children}</View>}
    </View>
  );
}
