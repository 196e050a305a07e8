import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text, useIsWide } from '@/shared/ui';

/** A step's buttons, with a line that says what they do or what is still needed. */
export function StepFooter({ message, children }: { message: string; children: ReactNode }) {
  const isWide = useIsWide();
  return (
    <View className={isWide ? 'flex-row items-center gap-4' : 'gap-2'}>
      <Text variant="caption" className={isWide ? 'flex-1' : undefined}>
        {message}
      </Text>
      <View className={isWide ? 'w-96 flex-row gap-3' : 'flex-row gap-3'}>{children}</View>
    </View>
  );
}
