import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';

import { Icon } from './Icon';
import { Text } from './Text';

function getInitials(name: string): string {
  return name
    .trim()
    .split(/\s+/)
    .slice(0, 2)
    .map(([letter]) => letter)
    .join('')
    .toUpperCase();
}

/** The initials of name, or icon if one is given. */
export function Avatar({ name, icon }: { name: string; icon?: LucideIcon }) {
  return (
    <View aria-hidden className="h-11 w-11 items-center justify-center rounded-full bg-accent">
      {icon ? (
        <Icon icon={icon} color="accent-foreground" />
      ) : (
        <Text allowFontScaling={false} className="font-bold text-sm text-accent-foreground">
          {getInitials(name)}
        </Text>
      )}
    </View>
  );
}
