import { View } from 'react-native';

import type { Point } from '@/shared/database/schema/points';
import { Badge, ProgressBar, Text } from '@/shared/ui';

export function CheckoutProgress({ points, hasLabels }: { points: Point[]; hasLabels: boolean }) {
  const failCount = points.filter(point => point.checkStatus === 'fail').length;
  const checkedCount = points.filter(
    point => point.checkStatus === 'pass' || point.checkStatus === 'na',
  ).length;
  return (
    <View className="gap-2">
      {hasLabels && (
        <View className="min-h-7 flex-row items-center justify-between">
          <Text variant="strong">{`${checkedCount} of ${points.length} checked`}</Text>
          {failCount > 0 && <Badge tone="destructive" label={`${failCount} failed`} />}
          {checkedCount === points.length && <Badge tone="success" label="Complete" />}
        </View>
      )}
      <ProgressBar
        label="Points checked"
        totalCount={points.length}
        segments={[
          { count: checkedCount, color: 'success' },
          { count: failCount, color: 'destructive' },
        ]}
      />
    </View>
  );
}
