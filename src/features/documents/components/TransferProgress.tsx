import { View } from 'react-native';

import { ProgressBar, Text } from '@/shared/ui';

export function TransferProgress({ label, fraction }: { label: string; fraction: number }) {
  const percent = Math.floor(fraction * 100);
  return (
    <View className="gap-1.5">
      <View className="flex-row justify-between gap-3">
        <Text variant="caption" numberOfLines={1} className="shrink">
          {label}
        </Text>
        <Text variant="caption">{percent}%</Text>
      </View>
      <ProgressBar
        label={label}
        totalCount={100}
        segments={[{ count: percent, color: 'primary' }]}
      />
    </View>
  );
}
