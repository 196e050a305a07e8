import { View } from 'react-native';

import { formatCount } from '@/shared/domain/text';
import { Badge, ProgressBar, Text } from '@/shared/ui';

import type { ChecklistSummary } from '../domain/checklist';

interface ChecklistProgressProps {
  summary: ChecklistSummary;
  /** A long label names what is counted, for use beside another progress bar. */
  labelLength: 'none' | 'short' | 'long';
}

export function ChecklistProgress({ summary, labelLength }: ChecklistProgressProps) {
  const { itemCount, answeredCount, failingCount } = summary;
  const isLong = labelLength === 'long';
  const totalText = isLong ? formatCount(itemCount, 'item') : itemCount;
  return (
    <View className="gap-2">
      {labelLength !== 'none' && (
        <View className="min-h-7 flex-row flex-wrap items-center justify-between gap-x-2">
          <Text
            variant={isLong ? 'label' : 'strong'}
          >{`${answeredCount} of ${totalText} answered`}</Text>
          {failingCount > 0 && (
            <Badge label={formatCount(failingCount, 'problem')} tone="warning" />
          )}
        </View>
      )}
      <ProgressBar
        label="Checklist progress"
        totalCount={itemCount}
        segments={[
          { count: answeredCount - failingCount, color: 'primary' },
          { count: failingCount, color: 'warning' },
        ]}
      />
    </View>
  );
}
