import { View } from 'react-native';

import type { Point } from '@/shared/database/schema/points';
import { formatCount } from '@/shared/domain/text';
import { Badge, ProgressBar, Text } from '@/shared/ui';

interface CheckoutProgressProps {
  points: Point[];
  /** A long label names what is counted, for use beside another progress bar. */
  labelLength: 'none' | 'short' | 'long';
}

export function CheckoutProgress({ points, labelLength }: CheckoutProgressProps) {
  const failCount = points.filter(point => point.checkStatus === 'fail').length;
  const checkedCount = points.filter(
    point => point.checkStatus === 'pass' || point.checkStatus === 'na',
  ).length;
  const isLong = labelLength === 'long';
  const totalText = isLong ? formatCount(points.length, 'point') : points.length;
  return (
    <View className="gap-2">
      {labelLength !== 'none' && (
        <View className="min-h-7 flex-row flex-wrap items-center justify-between gap-x-2">
          <Text variant={isLong ? 'label' : 'strong'}>
            {points.length === 0 ? 'No points yet' : `${checkedCount} of ${totalText} checked`}
          </Text>
          {failCount > 0 && <Badge tone="destructive" label={`${failCount} failed`} />}
          {checkedCount > 0 && checkedCount === points.length && (
            <Badge tone="success" label="Complete" />
          )}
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
