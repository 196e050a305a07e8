import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';

import { Icon } from './Icon';
import { mergeClasses } from './mergeClasses';
import { Text } from './Text';
import { TONES, type Tone } from './theme/tones';

export interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: LucideIcon;
  size?: 'regular' | 'large';
}

export function Badge({ label, tone = 'neutral', icon, size = 'regular' }: BadgeProps) {
  const { surfaceClass, textClass, color } = TONES[tone];
  const isLarge = size === 'large';
  return (
    <View
      className={mergeClasses(
        'flex-row items-center gap-1.5 rounded-full',
        isLarge ? 'px-3 py-1.5' : 'px-2.5 py-1',
        surfaceClass,
      )}
    >
      {icon && <Icon icon={icon} color={color} size={isLarge ? 16 : 14} />}
      <Text
        numberOfLines={1}
        className={mergeClasses(
          'shrink font-semibold',
          isLarge ? 'text-[13px] leading-5' : 'text-xs leading-[18px]',
          textClass,
        )}
      >
        {label}
      </Text>
    </View>
  );
}
