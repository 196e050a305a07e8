import { View } from 'react-native';

import { useColors, type ColorName } from './theme/theme';

interface ProgressBarProps {
  label: string;
  totalCount: number;
  /** The first segment is the completed part. */
  segments: { count: number; color: ColorName }[];
}

export function ProgressBar({ label, totalCount, segments }: ProgressBarProps) {
  const colors = useColors();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={totalCount}
      aria-valuenow={segments[0]?.count}
      className="h-2 flex-row overflow-hidden rounded-full bg-muted"
    >
      {totalCount > 0 &&
        segments.map(({ count, color }) => (
          <View
            key={color}
            style={{ width: `${(count / totalCount) * 100}%`, backgroundColor: colors[color] }}
          />
        ))}
    </View>
  );
}
