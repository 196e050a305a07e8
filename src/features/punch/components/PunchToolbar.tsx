import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useState } from 'react';
import { View } from 'react-native';

import { useMembers } from '@/features/projects';
import { formatCount } from '@/shared/domain/text';
import { Button, SearchField, Select, Sheet, useIsWide, type Option } from '@/shared/ui';

import { PUNCH_PRIORITY_LABELS, PUNCH_STATUS_LABELS } from '../domain/labels';
import { ANY, EMPTY_FILTER, type PunchFilter, type PunchSortOrder } from '../domain/punchFilter';
import { toOptions, useAssigneeOptions, useControllerOptions } from '../hooks/usePunchOptions';

const STATUS_OPTIONS = toOptions<PunchFilter['status']>({
  [ANY]: 'All statuses',
  unresolved: 'Not resolved',
  overdue: 'Overdue',
  ...PUNCH_STATUS_LABELS,
});
const PRIORITY_OPTIONS = toOptions<PunchFilter['priority']>({
  [ANY]: 'All priorities',
  ...PUNCH_PRIORITY_LABELS,
});
const SORT_OPTIONS: Option<PunchSortOrder>[] = [
  { value: 'urgency', label: 'Urgent first' },
  { value: 'newest', label: 'Newest first' },
  { value: 'oldest', label: 'Oldest first' },
  { value: 'dueDate', label: 'By due date' },
  { value: 'controller', label: 'By controller' },
];

interface PunchToolbarProps {
  filter: PunchFilter;
  onFilterChange: (filter: PunchFilter) => void;
  sortOrder: PunchSortOrder;
  onSortOrderChange: (order: PunchSortOrder) => void;
  matchCount: number;
}

function FilterSelects({
  filter,
  onFilterChange,
  sortOrder,
  onSortOrderChange,
  variant,
}: PunchToolbarProps & { variant: 'field' | 'filter' }) {
  const assigneeOptions = [
    { value: ANY, label: 'All assignees' },
    ...useAssigneeOptions(),
    ...useMembers().removedMemberOptions,
  ];
  const controllerOptions = [{ value: ANY, label: 'All controllers' }, ...useControllerOptions()];
  return (
    <>
      <Select
        variant={variant}
        label="Status"
        options={STATUS_OPTIONS}
        value={filter.status}
        onChange={status => onFilterChange({ ...filter, status })}
      />
      <Select
        variant={variant}
        label="Priority"
        options={PRIORITY_OPTIONS}
        value={filter.priority}
        onChange={priority => onFilterChange({ ...filter, priority })}
      />
      <Select
        variant={variant}
        label="Assignee"
        options={assigneeOptions}
        value={filter.assigneeId}
        onChange={assigneeId => onFilterChange({ ...filter, assigneeId })}
      />
      <Select
        variant={variant}
        label="Controller"
        options={controllerOptions}
        value={filter.controllerId}
        onChange={controllerId => onFilterChange({ ...filter, controllerId })}
      />
      <Select
        variant={variant}
        label="Sort"
        options={SORT_OPTIONS}
        value={sortOrder}
        onChange={onSortOrderChange}
      />
    </>
  );
}

/** Search, filters and sort order. Where they do not fit in a row, the filters open in a sheet. */
export function PunchToolbar(props: PunchToolbarProps) {
  const { filter, onFilterChange, matchCount } = props;
  const hasRoomForFilters = useIsWide('twoPanes');
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const filterCount = [
    filter.status,
    filter.priority,
    filter.assigneeId,
    filter.controllerId,
  ].filter(value => value !== ANY).length;

  return (
    <View className={hasRoomForFilters ? 'flex-row flex-wrap gap-2' : 'flex-row gap-2'}>
      <SearchField
        label="Search punch items"
        placeholder="Search items"
        value={filter.searchText}
        onChange={searchText => onFilterChange({ ...filter, searchText })}
        className={hasRoomForFilters ? 'min-w-56 flex-[2]' : 'flex-1'}
      />
      {hasRoomForFilters ? (
        <FilterSelects {...props} variant="filter" />
      ) : (
        <Button
          label={filterCount > 0 ? `Filter (${filterCount})` : 'Filter'}
          icon={SlidersHorizontal}
          variant={filterCount > 0 ? 'primary' : 'secondary'}
          onPress={() => setIsSheetOpen(true)}
        />
      )}
      {isSheetOpen && (
        <Sheet
          title="Filter and sort"
          onClose={() => setIsSheetOpen(false)}
          footer={
            <>
              <Button
                label="Reset"
                variant="secondary"
                className="flex-1"
                isDisabled={filterCount === 0}
                onPress={() => onFilterChange({ ...EMPTY_FILTER, searchText: filter.searchText })}
              />
              <Button
                label={`Show ${formatCount(matchCount, 'item')}`}
                className="flex-1"
                onPress={() => setIsSheetOpen(false)}
              />
            </>
          }
        >
          <FilterSelects {...props} variant="field" />
        </Sheet>
      )}
    </View>
  );
}
