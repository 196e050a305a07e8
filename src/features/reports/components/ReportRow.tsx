import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Share2 from 'lucide-react-native/icons/share-2';
import TabletSmartphone from 'lucide-react-native/icons/tablet-smartphone';
import { ActivityIndicator, Pressable, View } from 'react-native';

import { formatCount, joinDetails } from '@/shared/domain/text';
import {
  Badge,
  type BadgeProps,
  IconButton,
  IconTile,
  Text,
  useColors,
  useIsWide,
} from '@/shared/ui';

import { describeOrigin, type HistoryEntry } from '../domain/reportHistory';
import { REPORT_TITLES } from '../domain/reportKinds';
import { REPORT_KIND_APPEARANCE } from './reportKindAppearance';

interface ReportRowProps {
  entry: HistoryEntry;
  /** True while this report is being downloaded for sharing, or retried. */
  isBusy: boolean;
  onOpen: (entry: HistoryEntry) => void;
  onShare: (entry: HistoryEntry) => void;
  onRetry: (entry: HistoryEntry) => void;
}

export function ReportRow({ entry, isBusy, onOpen, onShare, onRetry }: ReportRowProps) {
  const isWide = useIsWide();
  const colors = useColors();
  const name = `${REPORT_TITLES[entry.kind]}, ${entry.scope}`;
  const pageCountText = entry.pageCount !== null && formatCount(entry.pageCount, 'page');
  const badge = getStateBadge(entry);

  return (
    <View className="flex-row items-center gap-2 border-t border-border">
      <Pressable
        role="button"
        aria-label={`View ${name}`}
        accessibilityHint={joinDetails(describeOrigin(entry), badge?.label, entry.failureReason)}
        disabled={entry.state !== 'ready'}
        onPress={() => onOpen(entry)}
        className="min-h-[72px] flex-1 flex-row items-center gap-3 py-3 active:opacity-70"
      >
        <IconTile icon={REPORT_KIND_APPEARANCE[entry.kind].icon} />
        <View className="flex-1 items-start gap-0.5">
          <Text variant="strong" numberOfLines={2}>
            {REPORT_TITLES[entry.kind]}
            {isWide && <Text> · {entry.scope}</Text>}
          </Text>
          {!isWide && (
            <Text variant="label" numberOfLines={2}>
              {entry.scope}
            </Text>
          )}
          <Text variant="caption" numberOfLines={2}>
            {joinDetails(describeOrigin(entry), isWide && pageCountText)}
          </Text>
          {entry.failureReason !== null && (
            <Text variant="caption" tone="destructive">
              {entry.failureReason}
            </Text>
          )}
          {!isWide && badge && <Badge {...badge} />}
        </View>
        {isWide && badge && <Badge {...badge} />}
      </Pressable>
      {isBusy || entry.state === 'queued' ? (
        <View className="h-12 w-12 items-center justify-center">
          {!entry.isWaitingForPhotos && <ActivityIndicator color={colors.primary} />}
        </View>
      ) : entry.state === 'failed' ? (
        <IconButton label={`Retry ${name}`} icon={RotateCw} onPress={() => onRetry(entry)} />
      ) : (
        <IconButton label={`Share ${name}`} icon={Share2} onPress={() => onShare(entry)} />
      )}
    </View>
  );
}

function getStateBadge(entry: HistoryEntry): BadgeProps | null {
  switch (entry.state) {
    case 'queued':
      return entry.isWaitingForPhotos
        ? { label: 'Waiting for photos', tone: 'warning', icon: Clock }
        : { label: 'Generating', tone: 'primary', icon: Clock };
    case 'failed':
      return { label: 'Failed', tone: 'destructive', icon: CircleAlert };
    case 'ready':
      return entry.origin === 'device'
        ? { label: 'This device', tone: 'warning', icon: TabletSmartphone }
        : null;
  }
}
