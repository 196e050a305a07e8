import { FlashList, type FlashListRef } from '@shopify/flash-list';
import CircleCheckBig from 'lucide-react-native/icons/circle-check-big';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import { useEffect, useMemo, useRef, useState } from 'react';
import { Pressable, View } from 'react-native';

import { formatValue, useLiveReadings } from '@/features/bacnet';
import type { Point } from '@/shared/database/schema/points';
import { formatObjectIdentifier } from '@/shared/domain/objectTypes';
import { formatCount } from '@/shared/domain/text';
import { useHardwareBack } from '@/shared/navigation/useHardwareBack';
import { useAction } from '@/shared/react/useAction';
import {
  Button,
  Card,
  CheckMark,
  Icon,
  mergeClasses,
  Select,
  StateMessage,
  Text,
} from '@/shared/ui';

import { POINT_FILTERS, type PointFilter } from '../domain/pointFilter';
import { CHECK_STATUS_LABELS, formatPointValue } from '../domain/verdict';
import type { PointCheckout } from '../hooks/usePointCheckoutScreen';
import { CheckoutProgress } from './CheckoutProgress';
import { CheckStatusIcon } from './CheckStatusIcon';
import { NaReasonSheet } from './ExplanationSheet';

const POLL_INTERVAL_MS = 3000;
const FILTER_OPTIONS = Object.entries(POINT_FILTERS).map(([value, { label }]) => ({
  value: value as PointFilter,
  label,
}));

interface PointRowProps {
  point: Point;
  valueText: string | null;
  isCurrent: boolean;
  /** Undefined unless the list is selecting points. */
  isSelected: boolean | undefined;
  onPress: () => void;
}

function PointRow({ point, valueText, isCurrent, isSelected, onPress }: PointRowProps) {
  const detailClass = isCurrent ? 'text-accent-foreground' : 'text-muted-foreground';
  return (
    <Pressable
      role={isSelected === undefined ? 'button' : 'checkbox'}
      aria-checked={isSelected}
      aria-label={`${point.name}, ${CHECK_STATUS_LABELS[point.checkStatus]}`}
      onPress={onPress}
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
          <Text numberOfLines={1} className="shrink font-semibold text-[15px]">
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
      <Text variant="mono" numberOfLines={1} className="max-w-32">
        {valueText ?? '—'}
      </Text>
    </Pressable>
  );
}

interface PointListCardProps {
  checkout: PointCheckout;
  className: string;
  onChosen?: () => void;
}

export function PointListCard({ checkout, className, onChosen }: PointListCardProps) {
  const { points, point: currentPoint, filter, setFilter, link, send, canRecord } = checkout;
  const shownPoints = useMemo(() => points.filter(POINT_FILTERS[filter].matches), [points, filter]);
  const readings = useLiveReadings(link.connection, points, POLL_INTERVAL_MS);
  const [selectedIds, setSelectedIds] = useState<string[] | null>(null);
  const [isAskingReason, setIsAskingReason] = useState(false);
  const selectedPoints = shownPoints.filter(point => selectedIds?.includes(point.id));
  const settingNa = useAction(
    (reason: string) => checkout.setNotApplicable(selectedPoints, reason),
    () => {
      setIsAskingReason(false);
      setSelectedIds(null);
    },
  );

  useHardwareBack(selectedIds !== null, () => setSelectedIds(null));

  const list = useRef<FlashListRef<Point>>(null);
  const currentIndex = shownPoints.indexOf(currentPoint);
  useEffect(() => {
    if (currentIndex >= 0) {
      void list.current?.scrollToIndex({ index: currentIndex, viewPosition: 0.5, animated: true });
    }
  }, [currentIndex]);

  function getValueText(point: Point): string | null {
    if (!link.connection) {
      return point.observedValue && formatPointValue(point.observedValue, point.units);
    }
    const value = readings.get(formatObjectIdentifier(point))?.value;
    return value == null ? null : formatValue(value, point);
  }

  function pressRow({ id }: Point): void {
    if (selectedIds) {
      setSelectedIds(
        selectedIds.includes(id) ? selectedIds.filter(other => other !== id) : [...selectedIds, id],
      );
    } else {
      send({ type: 'selectPoint', pointId: id });
      onChosen?.();
    }
  }

  return (
    <Card className={mergeClasses('gap-1 px-2 pb-2 pt-4', className)}>
      <View className="gap-3 px-3 pb-1">
        <CheckoutProgress points={points} labelLength="short" />
        <View className="flex-row justify-between gap-2">
          <Select
            label="Filter points"
            variant="filter"
            options={FILTER_OPTIONS}
            value={filter}
            onChange={setFilter}
          />
          {canRecord && (
            <Button
              label={selectedIds ? 'Cancel' : 'Select'}
              variant="plain"
              className="-mr-4"
              onPress={() => setSelectedIds(selectedIds ? null : [])}
            />
          )}
        </View>
      </View>
      {shownPoints.length === 0 ? (
        <StateMessage
          icon={CircleCheckBig}
          tone="neutral"
          title="No matching points"
          message="Choose another filter to see the rest."
        >
          <Button label="Show all points" variant="secondary" onPress={() => setFilter('all')} />
        </StateMessage>
      ) : (
        <FlashList
          ref={list}
          data={shownPoints}
          keyExtractor={point => point.id}
          keyboardShouldPersistTaps="handled"
          renderItem={({ item }) => (
            <PointRow
              point={item}
              valueText={getValueText(item)}
              isCurrent={!selectedIds && item === currentPoint}
              isSelected={selectedIds?.includes(item.id)}
              onPress={() => pressRow(item)}
            />
          )}
        />
      )}
      {selectedIds && (
        <View className="flex-row gap-2 p-2">
          <Button
            label="All unchecked"
            variant="secondary"
            onPress={() =>
              setSelectedIds(
                shownPoints.filter(POINT_FILTERS.unchecked.matches).map(point => point.id),
              )
            }
          />
          <Button
            label={`Set ${selectedPoints.length} N/A`}
            className="flex-1"
            isDisabled={selectedPoints.length === 0}
            onPress={() => setIsAskingReason(true)}
          />
        </View>
      )}
      {isAskingReason && (
        <NaReasonSheet
          subject={formatCount(selectedPoints.length, 'point')}
          action={settingNa}
          onSubmit={settingNa.run}
          onClose={() => setIsAskingReason(false)}
        />
      )}
    </Card>
  );
}
