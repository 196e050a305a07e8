import Check from 'lucide-react-native/icons/check';
import { Pressable, View } from 'react-native';

import { Icon } from './Icon';
import { mergeClasses } from './mergeClasses';
import { Text } from './Text';

/** The box alone, for rows that are themselves the control. */
export function CheckMark({ isChecked }: { isChecked: boolean }) {
  return (
    <View
      className={mergeClasses(
        'h-6 w-6 items-center justify-center rounded-md border-2',
        isChecked ? 'border-primary-solid bg-primary-solid' : 'border-input',
      )}
    >
      {isChecked && <Icon icon={Check} color="solid-foreground" size={16} />}
    </View>
  );
}

interface CheckboxProps {
  label: string;
  description?: string;
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
  isDisabled?: boolean;
}

export function Checkbox({
  label,
  description,
  isChecked,
  onChange,
  isDisabled = false,
}: CheckboxProps) {
  return (
    <Pressable
      role="checkbox"
      aria-label={label}
      accessibilityHint={description}
      aria-checked={isChecked}
      disabled={isDisabled}
      onPress={() => onChange(!isChecked)}
      className={mergeClasses(
        'min-h-12 flex-row items-center gap-3 py-1 active:opacity-70',
        isDisabled && 'opacity-60',
      )}
    >
      <CheckMark isChecked={isChecked} />
      <View className="shrink">
        <Text className="font-medium">{label}</Text>
        {description !== undefined && <Text variant="caption">{description}</Text>}
      </View>
    </Pressable>
  );
}
