import Radar from 'lucide-react-native/icons/radar';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Wifi from 'lucide-react-native/icons/wifi';
import WifiOff from 'lucide-react-native/icons/wifi-off';

import { Badge, useIsWide, type BadgeProps } from '@/shared/ui';

import type { LinkStatus } from '../hooks/useControllerLink';

interface LinkBadgeContent extends BadgeProps {
  /** Replaces label in a narrow window, where the subtitle and the sync badge share the row. */
  shortLabel?: string;
}

const NOT_CONNECTED: LinkBadgeContent = {
  label: 'Not connected',
  shortLabel: 'No link',
  tone: 'neutral',
  icon: WifiOff,
};
const BADGES: Record<LinkStatus, LinkBadgeContent> = {
  linked: { label: 'Controller live', shortLabel: 'Live', tone: 'success', icon: Wifi },
  searching: { label: 'Searching', tone: 'primary', icon: Radar },
  clash: { label: 'Instance clash', tone: 'destructive', icon: TriangleAlert },
  noWifi: NOT_CONNECTED,
  denied: NOT_CONNECTED,
  notFound: NOT_CONNECTED,
  failed: NOT_CONNECTED,
};
const NOT_ANSWERING: LinkBadgeContent = { label: 'Not answering', tone: 'warning', icon: WifiOff };

/** `isSilent` marks a linked controller that has stopped answering. */
export function LinkBadge({
  status,
  isSilent = false,
}: {
  status: LinkStatus;
  isSilent?: boolean;
}) {
  const { shortLabel, ...badge } = status === 'linked' && isSilent ? NOT_ANSWERING : BADGES[status];
  const label = useIsWide() ? badge.label : (shortLabel ?? badge.label);
  return <Badge size="large" {...badge} label={label} />;
}
