import { isDeviceSilent, LinkBadge, useLiveReadings } from '@/features/bacnet';

import type { PointCheckout } from '../hooks/usePointCheckoutScreen';

const POLL_INTERVAL_MS = 3000;

/** Polls one fixed point, so that a controller which stops answering is not shown as live. */
export function CheckoutLinkBadge({ checkout: { link, points } }: { checkout: PointCheckout }) {
  const readings = useLiveReadings(link.connection, points.slice(0, 1), POLL_INTERVAL_MS);
  return <LinkBadge status={link.status} isSilent={isDeviceSilent([...readings.values()])} />;
}
