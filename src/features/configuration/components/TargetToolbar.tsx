import Plus from 'lucide-react-native/icons/plus';
import { View } from 'react-native';

import { Button, IconButton, SearchField, Select, useIsWide } from '@/shared/ui';

import type { TargetSelection } from '../hooks/useTargetSelection';

/** A filter is left out if no controller has a value for it. */
export function TargetToolbar({ targets, onAdd }: { targets: TargetSelection; onAdd: () => void }) {
  const AddButton = useIsWide() ? Button : IconButton;
  const hasFloors = targets.floorOptions.length > 1;
  const hasTypes = targets.typeOptions.length > 1;
  return (
    <View className="gap-2">
      <View className="flex-row gap-2">
        <SearchField
          label="Search controllers"
          className="flex-1"
          value={targets.searchText}
          onChange={targets.setSearchText}
        />
        <AddButton label="Add controller" icon={Plus} variant="secondary" onPress={onAdd} />
      </View>
      {(hasFloors || hasTypes) && (
        <View className="flex-row gap-2">
          {hasFloors && (
            <Select
              variant="filter"
              label="Floor"
              options={targets.floorOptions}
              value={targets.floor}
              onChange={targets.setFloor}
            />
          )}
          {hasTypes && (
            <Select
              variant="filter"
              label="Equipment type"
              options={targets.typeOptions}
              value={targets.equipmentType}
              onChange={targets.setEquipmentType}
            />
          )}
        </View>
      )}
    </View>
  );
}
