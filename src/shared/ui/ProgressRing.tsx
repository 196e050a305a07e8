import { View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { formatPercent } from '@/shared/domain/progress';

import { Text } from './Text';
import { useColors, type ColorName } from './theme/theme';

interface ProgressRingProps {
  percent: number | null;
  color: ColorName;
  size?: number;
}

export function ProgressRing({ percent, color, size = 104 }: ProgressRingProps) {
  const colors = useColors();
  const strokeWidth = size * 0.11;
  const center = size / 2;
  const radius = center - strokeWidth / 2;
  const circumference = 2 * Math.PI * radius;
  const circle = { cx: center, cy: center, r: radius, strokeWidth, fill: 'none' };

  return (
    <View className="items-center justify-center" style={{ width: size, height: size }}>
      <View aria-hidden className="absolute -rotate-90">
        <Svg width={size} height={size}>
          <Circle {...circle} stroke={colors.muted} />
          {!!percent && (
            <Circle
              {...circle}
              stroke={colors[color]}
              strokeLinecap="round"
              strokeDasharray={[(circumference * percent) / 100, circumference]}
            />
          )}
        </Svg>
      </View>
      <Text
        allowFontScaling={false}
        className="font-bold"
        style={{ fontSize: size * 0.22, lineHeight: size * 0.3 }}
      >
        {formatPercent(percent)}
      </Text>
    </View>
  );
}
