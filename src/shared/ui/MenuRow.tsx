import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { Pressable, View } from 'react-native';

import { Icon } from './Icon';
import { Text } from './Text';

export interface MenuRowProps {
  icon: LucideIcon;
  label: string;
  description?: string;
  onPress: () => void;
}

export function MenuRow({ icon, label, description, onPress }: MenuRowProps) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      accessibilityHint={description}
      onPress={() => onPress()}
      className="min-h-14 flex-row items-center gap-3 py-1.5 active:opacity-70"
    >
      <View className="h-10 w-10 items-center justify-center rounded-xl bg-muted">
        <Icon icon={icon} />
      </View>
      <View className="flex-1">
        <Text variant="strong">{label}</Text>
        {description !== undefined && <Text variant="caption">{description}</Text>}
      </View>
      <Icon icon={ChevronRight} color="muted-foreground" />
    </Pressable>
  );
}
