import CircleDot from 'lucide-react-native/icons/circle-dot';
import { memo } from 'react';
import { Pressable, View } from 'react-native';

import type { Point } from '@/shared/database/schema/points';
import { formatObjectIdentifier } from '@/shared/domain/objectTypes';
import { CheckMark, Icon, mergeClasses, Text } from '@/shared/ui';

import { CHECK_STATUS_LABELS } from '../domain/verdict';
import { CheckStatusIcon } from './CheckStatusIcon';

interface PointRowProps {
  point: Point;
  valueText: string | null;
  isCurrent: boolean;
  /** Undefined unless the list is selecting points. */
  isSelected: boolean | undefined;
  onPress: (pointId: string) => void;
}

/** Memoized, so that a verdict or a new reading renders only the rows that it changes. */
export const PointRow = memo(function PointRow({
  point,
  valueText,
  isCurrent,
  isSelected,
  onPress,
}: PointRowProps) {
  const detailClass = isCurrent ? 'text-accent-foreground' : 'text-muted-foreground';
  return (
    <Pressable
      role={isSelected === undefined ? 'button' : 'checkbox'}
      aria-checked={isSelected}
      aria-label={`${point.name}, ${CHECK_STATUS_LABELS[point.checkStatus]}`}
      onPress={() => onPress(point.id)}
      className={mergeClasses(
        'min-h-[60px] flex-row items-center gap-3 rounded-xl px-3 py-1.5 active:opacity-70',
        isCurrent && 'bg-accent',
      )}
    >
      {isSelected !== undefined && <CheckMark isChecked={isSelected} />}
      {isCurrent && point.checkStatus === 'unchecked' ? (
        <Icon icon={CircleDot} color="primary" size={24} />
      ) : (
        <CheckStatusIcon status={point.checkStatus} />
      )}
      <View className="flex-1">
        <View className="flex-row items-baseline gap-1.5">
          <Text
            numberOfLines={1}
            ellipsizeMode="middle"
            className="shrink font-semibold text-[15px]"
          >
            {point.name}
          </Text>
          <Text variant="mono" className={`text-xs ${detailClass}`}>
            {formatObjectIdentifier(point)}
          </Text>
        </View>
        {point.description !== null && (
          <Text numberOfLines={1} className={`text-[13px] leading-5 ${detailClass}`}>
            {point.description}
          </Text>
        )}
      </View>
      {isSelected === undefined && (
        <Text variant="mono" numberOfLines={2} className="min-w-0 max-w-32 text-right">
          {valueText ?? '—'}
        </Text>
      )}
    </Pressable>
  );
});
