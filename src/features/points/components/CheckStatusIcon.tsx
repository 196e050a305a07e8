import type { LucideIcon } from 'lucide-react-native';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleMinus from 'lucide-react-native/icons/circle-minus';
import CircleX from 'lucide-react-native/icons/circle-x';

import type { CheckStatus } from '@/shared/database/schema/points';
import { Badge, Icon, TONES, type Tone } from '@/shared/ui';

import { CHECK_STATUS_LABELS } from '../domain/verdict';

const STYLES: Record<CheckStatus, { icon: LucideIcon; tone: Tone }> = {
  unchecked: { icon: Circle, tone: 'neutral' },
  pass: { icon: CircleCheck, tone: 'success' },
  fail: { icon: CircleX, tone: 'destructive' },
  na: { icon: CircleMinus, tone: 'neutral' },
};

export function CheckStatusIcon({ status }: { status: CheckStatus }) {
  return <Icon icon={STYLES[status].icon} color={TONES[STYLES[status].tone].color} size={24} />;
}

export function CheckStatusBadge({ status }: { status: CheckStatus }) {
  return <Badge {...STYLES[status]} label={CHECK_STATUS_LABELS[status]} />;
}
