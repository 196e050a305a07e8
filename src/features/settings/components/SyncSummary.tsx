import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import { View } from 'react-native';

import { useLastSyncedAt, useUnsentCounts } from '@/features/sync';
import { formatDateTime } from '@/shared/domain/dates';
import { formatCount } from '@/shared/domain/text';
import { IconTile, Text } from '@/shared/ui';

function describeUnsentWork(pendingCount: number, failedCount: number) {
  if (failedCount > 0) {
    const title = `${formatCount(failedCount, 'change')} couldn’t be sent`;
    return { icon: CloudAlert, tone: 'destructive', title } as const;
  }
  if (pendingCount > 0) {
    const title = `${formatCount(pendingCount, 'change')} waiting to be sent`;
    return { icon: CloudUpload, tone: 'warning', title } as const;
  }
  const title = 'Everything on this device has been sent.';
  return { icon: CloudCheck, tone: 'success', title } as const;
}

export function SyncSummary() {
  const counts = useUnsentCounts();
  const lastSyncedAt = useLastSyncedAt();
  if (!counts) {
    return null;
  }
  const { icon, tone, title } = describeUnsentWork(counts.pendingCount, counts.failedCount);
  return (
    <View className="flex-row items-center gap-3">
      <IconTile icon={icon} tone={tone} />
      <View className="flex-1">
        <Text variant="strong">{title}</Text>
        <Text variant="caption">
          {lastSyncedAt ? `Last synced ${formatDateTime(lastSyncedAt)}` : 'Not synced yet'}
        </Text>
      </View>
    </View>
  );
}
