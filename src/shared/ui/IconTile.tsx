import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';

import { Icon } from './Icon';
import { mergeClasses } from './mergeClasses';
import { TONES, type Tone } from './theme/tones';

interface IconTileProps {
  icon: LucideIcon;
  tone?: Tone;
  /** regular starts a row, and large heads a message. */
  size?: 'regular' | 'large';
}

export function IconTile({ icon, tone = 'neutral', size = 'regular' }: IconTileProps) {
  const isLarge = size === 'large';
  return (
    <View
      className={mergeClasses(
        'items-center justify-center',
        isLarge ? 'h-16 w-16 rounded-2xl' : 'h-10 w-10 rounded-xl',
        TONES[tone].surfaceClass,
      )}
    >
      <Icon icon={icon} color={TONES[tone].color} size={isLarge ? 28 : 20} />
    </View>
  );
}
