import { FlashList, type FlashListRef } from '@shopify/flash-list';
import CircleCheckBig from 'lucide-react-native/icons/circle-check-big';
import { useCallback, useEffect, useMemo, useRef, useState } from 'react';
import { View } from 'react-native';

import { formatValue, NoMatchingPoints, useLiveReadings } from '@/features/bacnet';
import type { Point } from '@/shared/database/schema/points';
import { formatObjectIdentifier } from '@/shared/domain/objectTypes';
import { formatCount } from '@/shared/domain/text';
import { useHardwareBack } from '@/shared/navigation/useHardwareBack';
import { useAction } from '@/shared/react/useAction';
import { Button, Card, mergeClasses, SearchField, Select, StateMessage } from '@/shared/ui';

import { matchesPointSearch, POINT_FILTERS, type PointFilter } from '../domain/pointFilter';
import { formatPointValue } from '../domain/verdict';
import type { PointCheckout } from '../hooks/usePointCheckoutScreen';
import { CheckoutProgress } from './CheckoutProgress';
import { NaReasonSheet } from './ExplanationSheet';
import { PointRow } from './PointRow';

const POLL_INTERVAL_MS = 3000;
const FILTER_OPTIONS = Object.entries(POINT_FILTERS).map(([value, { label }]) => ({
  value: value as PointFilter,
  label,
}));

interface PointListCardProps {
  checkout: PointCheckout;
  className: string;
  onChosen: () => void;
}

export function PointListCard({ checkout, className, onChosen }: PointListCardProps) {
  const { points, point: currentPoint, filter, setFilter, link, send, canRecord } = checkout;
  const { searchText, setSearchText } = checkout;
  const isSearching = searchText.trim() !== '';
  const shownPoints = useMemo(
    () =>
      points
        .filter(POINT_FILTERS[filter].matches)
        .filter(point => matchesPointSearch(point, searchText)),
    [points, filter, searchText],
  );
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

  function showAllPoints(): void {
    setFilter('all');
    setSearchText('');
  }

  const togglePoint = useCallback(
    (id: string) =>
      setSelectedIds(
        ids => ids && (ids.includes(id) ? ids.filter(other => other !== id) : [...ids, id]),
      ),
    [],
  );
  const choosePoint = useCallback(
    (pointId: string) => {
      send({ type: 'selectPoint', pointId });
      onChosen();
    },
    [send, onChosen],
  );

  return (
    <Card className={mergeClasses('gap-1 px-2 pb-2 pt-4', className)}>
      <View className="gap-3 px-3 pb-1">
        {!checkout.isKeyboardOpen && <CheckoutProgress points={points} labelLength="short" />}
        <View className="flex-row flex-wrap gap-2">
          <SearchField
            label="Search points"
            value={searchText}
            onChange={setSearchText}
            className="shrink grow basis-80"
          />
          <View className="grow flex-row justify-between gap-2">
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
      </View>
      {shownPoints.length === 0 ? (
        isSearching ? (
          <NoMatchingPoints onShowAll={showAllPoints} />
        ) : (
          <StateMessage
            icon={CircleCheckBig}
            tone="neutral"
            title="No matching points"
            message="Choose another filter to see the rest."
          >
            <Button label="Show all points" variant="secondary" onPress={showAllPoints} />
          </StateMessage>
        )
      ) : (
        <FlashList
          ref={list}
          data={shownPoints}
          keyExtractor={point => point.id}
          keyboardShouldPersistTaps="handled"
          maintainVisibleContentPosition={{ disabled: true }}
          renderItem={({ item }) => (
            <PointRow
              point={item}
              valueText={getValueText(item)}
              isCurrent={!selectedIds && item === currentPoint}
              isSelected={selectedIds?.includes(item.id)}
              onPress={selectedIds ? togglePoint : choosePoint}
            />
          )}
        />
      )}
      {selectedIds && (
        <View className="flex-row flex-wrap gap-2 p-2">
          <Button
            label="All unchecked"
            className="grow"
            variant="secondary"
            onPress={() =>
              setSelectedIds(
                shownPoints.filter(POINT_FILTERS.unchecked.matches).map(point => point.id),
              )
            }
          />
          <Button
            label={`Set ${selectedPoints.length} N/A`}
            className="grow"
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
