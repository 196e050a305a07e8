import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { Pressable, View } from 'react-native';

import { Icon } from './Icon';
import { IconTile } from './IconTile';
import { ignoreDoubleTap } from './ignoreDoubleTap';
import { Text } from './Text';

interface InfoRowProps {
  icon: LucideIcon;
  label: string;
  description?: string;
}

/** A MenuRow that opens nothing. */
export function InfoRow({ icon, label, description }: InfoRowProps) {
  return (
    <View className="min-h-14 flex-row items-center gap-3 py-1.5">
      <IconTile icon={icon} />
      <View className="flex-1">
        <Text variant="strong">{label}</Text>
        {description !== undefined && <Text variant="caption">{description}</Text>}
      </View>
    </View>
  );
}

export interface MenuRowProps extends InfoRowProps {
  onPress: () => void;
}

export function MenuRow({ onPress, ...props }: MenuRowProps) {
  return (
    <Pressable
      role="button"
      aria-label={props.label}
      accessibilityHint={props.description}
      onPress={ignoreDoubleTap(onPress)}
      className="flex-row items-center gap-3 active:opacity-70"
    >
      <View className="flex-1">
        <InfoRow {...props} />
      </View>
      <Icon icon={ChevronRight} color="muted-foreground" />
    </Pressable>
  );
}
