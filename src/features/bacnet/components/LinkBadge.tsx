import Radar from 'lucide-react-native/icons/radar';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Wifi from 'lucide-react-native/icons/wifi';
import WifiOff from 'lucide-react-native/icons/wifi-off';

import { Badge, useIsWide, type BadgeProps } from '@/shared/ui';

import type { LinkStatus } from '../hooks/useControllerLink';

const NOT_CONNECTED: BadgeProps = { label: 'Not connected', tone: 'neutral', icon: WifiOff };
const BADGES: Record<LinkStatus, BadgeProps> = {
  linked: { label: 'Controller live', tone: 'success', icon: Wifi },
  searching: { label: 'Searching', tone: 'primary', icon: Radar },
  clash: { label: 'Instance clash', tone: 'destructive', icon: TriangleAlert },
  noWifi: NOT_CONNECTED,
  denied: NOT_CONNECTED,
  notFound: NOT_CONNECTED,
  failed: NOT_CONNECTED,
};
const SHORT_LINKED: BadgeProps = { ...BADGES.linked, label: 'Live' };
const NOT_ANSWERING: BadgeProps = { label: 'Not answering', tone: 'warning', icon: WifiOff };

/** `isSilent` marks a linked controller that has stopped answering. */
export function LinkBadge({
  status,
  isSilent = false,
}: {
  status: LinkStatus;
  isSilent?: boolean;
}) {
  const linkedBadge = useIsWide() ? BADGES.linked : SHORT_LINKED;
  if (status !== 'linked') {
    return <Badge size="large" {...BADGES[status]} />;
  }
  return <Badge size="large" {...(isSilent ? NOT_ANSWERING : linkedBadge)} />;
}
