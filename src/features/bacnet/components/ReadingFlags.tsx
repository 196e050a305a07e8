import Bell from 'lucide-react-native/icons/bell';
import CircleOff from 'lucide-react-native/icons/circle-off';
import ToggleRight from 'lucide-react-native/icons/toggle-right';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

import { Badge } from '@/shared/ui';

import type { StatusFlags } from '../domain/readings';

export function ReadingFlags({ flags }: { flags: StatusFlags | null | undefined }) {
  return (
    <>
      {flags?.isFaulted && <Badge label="Fault" tone="destructive" icon={TriangleAlert} />}
      {flags?.isInAlarm && <Badge label="Alarm" tone="destructive" icon={Bell} />}
      {flags?.isOverridden && <Badge label="Overridden" tone="warning" icon={ToggleRight} />}
      {flags?.isOutOfService && <Badge label="Out of service" tone="warning" icon={CircleOff} />}
    </>
  );
}
