import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';

import { useColors, type ColorName } from './theme/theme';

interface IconProps {
  icon: LucideIcon;
  color?: ColorName;
  size?: number;
}

/** Decorative: the text beside it, or its button's label, carries the meaning. */
export function Icon({ icon: Glyph, color = 'foreground', size = 20 }: IconProps) {
  return (
    <View aria-hidden>
      <Glyph color={useColors()[color]} size={size} />
    </View>
  );
}
