import { Pressable, View } from 'react-native';

import { mergeClasses } from './mergeClasses';
import { Text } from './Text';

interface SwitchRowProps {
  label: string;
  description: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** The whole row is the control, which makes a larger target than the platform's switch. */
export function SwitchRow({ label, description, isOn, onChange }: SwitchRowProps) {
  return (
    <Pressable
      role="switch"
      aria-label={label}
      accessibilityHint={description}
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      className="min-h-14 flex-row items-center gap-3 active:opacity-70"
    >
      <View className="flex-1">
        <Text variant="strong">{label}</Text>
        <Text variant="caption">{description}</Text>
      </View>
      <View
        className={mergeClasses(
          'w-[52px] rounded-full p-1',
          isOn ? 'items-end bg-primary-solid' : 'items-start bg-input',
        )}
      >
        <View className="h-6 w-6 rounded-full bg-solid-foreground" />
      </View>
    </Pressable>
  );
}
