import Check from 'lucide-react-native/icons/check';
import { View } from 'react-native';

import { Icon } from './Icon';
import { mergeClasses } from './mergeClasses';
import { Text } from './Text';

/** The content of one of a Select's options. */
export function OptionRow({ label, isSelected }: { label: string; isSelected: boolean }) {
  return (
    <View className="min-h-12 flex-row items-center gap-2 px-4 py-2">
      <Text
        className={mergeClasses(
          'flex-1 text-[15px]',
          isSelected && 'font-semibold text-accent-foreground',
        )}
      >
        {label}
      </Text>
      {isSelected && <Icon icon={Check} color="accent-foreground" size={16} />}
    </View>
  );
}
