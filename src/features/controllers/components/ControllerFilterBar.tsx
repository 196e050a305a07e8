import { useMemo } from 'react';
import { ScrollView, View } from 'react-native';

import { useAccount } from '@/features/auth';
import { useMembers } from '@/features/projects';
import { SearchField, Select, type Option } from '@/shared/ui';

import { listFloors, type ControllerFilters } from '../domain/controllerFilters';
import type { ControllersModel } from '../hooks/useControllersScreen';
import { INSTALL_STATUS_BADGES } from './installStatusBadges';

const STATUSES = ['not_started', 'in_progress', 'returned', 'submitted', 'approved'] as const;
const STATUS_OPTIONS: Option<ControllerFilters['status']>[] = [
  { value: undefined, label: 'Any status' },
  ...STATUSES.map(status => ({ value: status, label: INSTALL_STATUS_BADGES[status].label })),
];

export function ControllerFilterBar({ model }: { model: ControllersModel }) {
  const { controllers, filters, changeFilters, hasTwoPanes } = model;
  const { id: userId } = useAccount();
  const { members, removedMemberOptions } = useMembers();
  const floorOptions = useMemo(
    () => [
      { value: undefined, label: 'All floors' },
      ...listFloors(controllers).map(floor => ({ value: floor, label: floor ?? 'No floor' })),
    ],
    [controllers],
  );
  const assigneeOptions = [
    { value: undefined, label: 'Anyone' },
    { value: userId, label: 'Mine' },
    { value: null, label: 'Unassigned' },
    ...members
      .filter(member => member.userId !== userId && member.role !== 'manager')
      .map(member => ({ value: member.userId, label: member.displayName })),
    ...removedMemberOptions,
  ];

  return (
    <View className={hasTwoPanes ? 'flex-row gap-4' : 'gap-2'}>
      <SearchField
        label="Name, device instance or label"
        placeholder="Name, instance or label"
        value={filters.searchText}
        onChange={searchText => changeFilters({ ...filters, searchText })}
        onSubmitEditing={model.openEnteredCode}
        className={hasTwoPanes ? 'w-[360px]' : undefined}
      />
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        className={hasTwoPanes ? 'flex-1' : '-mx-4 grow-0'}
        contentContainerClassName={hasTwoPanes ? 'grow gap-2' : 'grow gap-2 px-4'}
      >
        <Select
          variant="filter"
          label="Status"
          options={STATUS_OPTIONS}
          value={filters.status}
          onChange={status => changeFilters({ ...filters, status })}
        />
        <Select
          variant="filter"
          label="Floor"
          options={floorOptions}
          value={filters.floor}
          onChange={floor => changeFilters({ ...filters, floor })}
        />
        <Select
          variant="filter"
          label="Assignee"
          options={assigneeOptions}
          value={filters.assigneeId}
          onChange={assigneeId => changeFilters({ ...filters, assigneeId })}
        />
      </ScrollView>
    </View>
  );
}
