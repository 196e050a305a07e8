import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { Pressable } from 'react-native';

import { formatNumber, joinDetails } from '@/shared/domain/text';
import { useRootNavigation } from '@/shared/navigation/routes';
import { useObservableValue } from '@/shared/react/useObservableValue';
import { Badge, type BadgeProps } from '@/shared/ui';

import { useIsOffline, useHasSynced, useSyncEngine, useUnsentCounts } from '../hooks/useSyncStatus';

interface SyncStatus {
  pendingCount: number;
  hasError: boolean;
  isOffline: boolean;
  hasSynced: boolean;
}

function describeStatus({ pendingCount, hasError, isOffline, hasSynced }: SyncStatus): BadgeProps {
  const offlineLabel = isOffline && 'Offline';
  if (hasError) {
    return {
      tone: 'destructive',
      icon: CloudAlert,
      label: joinDetails(offlineLabel, 'Sync error'),
    };
  }
  if (pendingCount > 0) {
    const label = joinDetails(offlineLabel, `${formatNumber(pendingCount)} pending`);
    return { tone: 'warning', icon: isOffline ? CloudOff : CloudUpload, label };
  }
  if (!hasSynced) {
    return isOffline ? { icon: CloudOff, label: 'Offline' } : { icon: RefreshCw, label: 'Syncing' };
  }
  return {
    tone: 'neutral',
    icon: isOffline ? CloudOff : CloudCheck,
    label: joinDetails(offlineLabel, 'Synced'),
  };
}

/** Shows the queue's state, and opens Settings. */
export function SyncBadge() {
  const navigation = useRootNavigation();
  const counts = useUnsentCounts();
  const isOffline = useIsOffline();
  const errorMessage = useObservableValue(useSyncEngine().errorMessage);
  const hasSynced = useHasSynced();
  if (!counts || hasSynced === undefined) {
    return null;
  }
  const status = describeStatus({
    pendingCount: counts.pendingCount,
    hasError: counts.failedCount > 0 || errorMessage !== null,
    isOffline,
    hasSynced,
  });

  return (
    <Pressable
      role="button"
      aria-label={`Sync status: ${status.label}`}
      onPress={() => navigation.navigate('Settings')}
      className="min-h-12 justify-center active:opacity-70"
    >
      <Badge {...status} size="large" />
    </Pressable>
  );
}
