import CircleCheck from 'lucide-react-native/icons/circle-check';
import Clock from 'lucide-react-native/icons/clock';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import LoaderCircle from 'lucide-react-native/icons/loader-circle';
import Search from 'lucide-react-native/icons/search';
import SearchX from 'lucide-react-native/icons/search-x';
import { Pressable, View } from 'react-native';

import { joinDetails } from '@/shared/domain/text';
import { Badge, IconButton, mergeClasses, Text, type BadgeProps } from '@/shared/ui';

import {
  describeDocument,
  describeIndexFailure,
  isDownloadNeeded,
  type DocumentWithCopy,
} from '../domain/documents';
import { useDownloadStatus } from '../hooks/useDocuments';
import { OfflineButton } from './OfflineButton';
import { TransferProgress } from './TransferProgress';

const INDEX_BADGES: Record<DocumentWithCopy['indexState'], BadgeProps> = {
  pending: { label: 'Indexing', tone: 'primary', icon: LoaderCircle },
  indexed: { label: 'Searchable', tone: 'neutral', icon: Search },
  failed: { label: 'Not searchable', tone: 'warning', icon: SearchX },
};

interface DocumentRowProps {
  document: DocumentWithCopy;
  isSelected: boolean;
  onOpen: () => void;
  onToggleOffline: (document: DocumentWithCopy) => void;
  /** Omitted for roles that cannot manage documents. */
  onManage?: () => void;
}

export function DocumentRow({
  document,
  isSelected,
  onOpen,
  onToggleOffline,
  onManage,
}: DocumentRowProps) {
  const download = useDownloadStatus(document.id);
  const isMarked = document.copy?.isMarked ?? false;
  return (
    <View
      className={mergeClasses(
        'mb-2 rounded-2xl border bg-card',
        isSelected ? 'border-primary' : 'border-border',
      )}
    >
      <View className={mergeClasses('flex-row items-start', onManage ? 'pr-1' : 'pr-3')}>
        <Pressable
          role="button"
          aria-label={`Open ${document.title}`}
          accessibilityHint={joinDetails(
            describeDocument(document),
            INDEX_BADGES[document.indexState].label,
          )}
          onPress={onOpen}
          className="flex-1 gap-2 p-4 pr-2 active:opacity-70"
        >
          <View>
            <Text variant="strong" numberOfLines={4}>
              {document.title}
            </Text>
            <Text variant="caption">{describeDocument(document)}</Text>
          </View>
          <View className="flex-row flex-wrap gap-1.5">
            <Badge {...INDEX_BADGES[document.indexState]} />
            {isMarked && !isDownloadNeeded(document) && (
              <Badge label="Saved offline" tone="success" icon={CircleCheck} />
            )}
            {isDownloadNeeded(document) && download?.state !== 'running' && (
              <Badge label="Waiting to download" tone="warning" icon={Clock} />
            )}
          </View>
        </Pressable>
        <View className="flex-row pt-3">
          <OfflineButton document={document} onToggle={onToggleOffline} />
          {onManage && (
            <IconButton
              label={`Edit ${document.title}`}
              icon={EllipsisVertical}
              variant="plain"
              onPress={onManage}
            />
          )}
        </View>
      </View>
      {document.indexFailure && (
        <Text variant="caption" className="px-4 pb-4">
          {describeIndexFailure(document.indexFailure, onManage !== undefined)}
        </Text>
      )}
      {isMarked && download && (
        <View className="px-4 pb-4">
          {download.state === 'running' ? (
            <TransferProgress label="Downloading" fraction={download.fraction} />
          ) : (
            <Text variant="caption">Not downloaded yet. {download.errorMessage}</Text>
          )}
        </View>
      )}
    </View>
  );
}
