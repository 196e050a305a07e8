import CloudOff from 'lucide-react-native/icons/cloud-off';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useState } from 'react';
import { View } from 'react-native';

import { useIsOffline, useSyncEngine } from '@/features/sync';
import { formatCount, formatNumber } from '@/shared/domain/text';
import { useAction } from '@/shared/react/useAction';
import { useObservableValue } from '@/shared/react/useObservableValue';
import { Banner, Button, Card, ConfirmSheet, ErrorBanner, Text } from '@/shared/ui';

import { useSyncQueue, type QueueItem } from '../hooks/useSyncQueue';
import { QueueRow } from './QueueRow';
import { SyncSummary } from './SyncSummary';

const PAGE_ROW_COUNT = 8;

function describeDiscard(item: QueueItem, dependentCount: number): string {
  const dependentText =
    dependentCount > 0
      ? `, and ${formatCount(dependentCount, 'later change')} that depend${dependentCount === 1 ? 's' : ''} on it,`
      : '';
  return `“${item.summary}”${dependentText} will be removed from this device, and the server’s value restored. This can’t be undone.`;
}

export function SyncCard() {
  const syncEngine = useSyncEngine();
  const syncErrorMessage = useObservableValue(syncEngine.errorMessage);
  const isOffline = useIsOffline();
  const manualSync = useAction(() => syncEngine.syncNow());
  const { failedItems, pendingItems, countDependents, retry, discard } = useSyncQueue();
  const [discardedId, setDiscardedId] = useState<string | null>(null);
  const [visibleCount, setVisibleCount] = useState(PAGE_ROW_COUNT);
  const discardedItem = failedItems.find(item => item.id === discardedId);
  const items = [...failedItems, ...pendingItems];

  return (
    <Card className="gap-3">
      <View className="flex-row items-center justify-between gap-3">
        <Text variant="heading">Sync</Text>
        <Button
          label="Sync now"
          icon={RefreshCw}
          isLoading={manualSync.isPending}
          onPress={manualSync.run}
        />
      </View>
      <SyncSummary />
      {isOffline && (
        <Banner
          tone="warning"
          icon={CloudOff}
          message="Offline. Your work is saved on this device and is sent when you reconnect."
        />
      )}
      <ErrorBanner message={retry.errorMessage ?? manualSync.errorMessage ?? syncErrorMessage} />
      {failedItems.length > 1 && (
        <Button
          label={`Retry all ${formatNumber(failedItems.length)}`}
          variant="secondary"
          onPress={() => retry.run(failedItems.map(item => item.id))}
        />
      )}
      {items.length > 0 && (
        <View role="list" aria-label="Sync queue" className="-mb-3">
          {items.slice(0, visibleCount).map(item => (
            <QueueRow key={item.id} item={item}>
              {item.state === 'failed' && (
                <>
                  <Button
                    label="Discard"
                    variant="destructiveOutline"
                    onPress={() => {
                      discard.reset();
                      setDiscardedId(item.id);
                    }}
                  />
                  <Button label="Retry" variant="secondary" onPress={() => retry.run([item.id])} />
                </>
              )}
            </QueueRow>
          ))}
        </View>
      )}
      {items.length > visibleCount && (
        <Button
          label={`Show more (${formatNumber(items.length - visibleCount)})`}
          variant="plain"
          onPress={() => setVisibleCount(visibleCount + 3 * PAGE_ROW_COUNT)}
        />
      )}
      {discardedItem && (
        <ConfirmSheet
          title="Discard this change?"
          message={describeDiscard(discardedItem, countDependents(discardedItem.id))}
          confirmLabel="Discard change"
          isDestructive
          isPending={discard.isPending}
          errorMessage={discard.errorMessage}
          onConfirm={() => discard.run(discardedItem.id)}
          onClose={() => setDiscardedId(null)}
        />
      )}
    </Card>
  );
}
