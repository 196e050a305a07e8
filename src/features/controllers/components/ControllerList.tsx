import { FlashList } from '@shopify/flash-list';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import UserRoundPen from 'lucide-react-native/icons/user-round-pen';
import { View } from 'react-native';

import { useMembers } from '@/features/projects';
import { formatCount, formatNumber, joinDetails } from '@/shared/domain/text';
import { Button, Card, Checkbox, mergeClasses, Text } from '@/shared/ui';

import type { ControllersModel } from '../hooks/useControllersScreen';
import { ControllerRow } from './ControllerRow';

export function ControllerList({ model }: { model: ControllersModel }) {
  const { visibleControllers, selection, isSelecting } = model;
  const { getMemberName } = useMembers();
  const selectedCount = selection.selectedItems.length;

  return (
    <Card
      className={mergeClasses('overflow-hidden p-0', model.hasTwoPanes ? 'w-[360px]' : 'flex-1')}
    >
      <View className="min-h-12 flex-row items-center justify-between border-b border-border pl-5 pr-1">
        {isSelecting ? (
          <Checkbox
            label={selectedCount === 0 ? 'Select all' : `${formatNumber(selectedCount)} selected`}
            isChecked={selection.isAllSelected}
            onChange={selection.selectAll}
          />
        ) : (
          <Text variant="overline">{formatCount(visibleControllers.length, 'controller')}</Text>
        )}
        {model.can('assignWork') && (
          <Button
            label={isSelecting ? 'Cancel' : 'Select'}
            variant="plain"
            onPress={() => model.setSelecting(!isSelecting)}
          />
        )}
      </View>
      <FlashList
        data={visibleControllers}
        keyExtractor={controller => controller.id}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{ padding: 8 }}
        renderItem={({ item }) => (
          <ControllerRow
            controller={item}
            caption={joinDetails(
              item.location ?? item.floor,
              item.assigneeId && getMemberName(item.assigneeId),
            )}
            isOpened={!isSelecting && item.id === model.openedId}
            isChecked={isSelecting ? selection.isSelected(item) : undefined}
            onPress={() =>
              isSelecting ? selection.toggleItem(item) : model.openController(item.id)
            }
          />
        )}
      />
      {isSelecting && (
        <View className="flex-row flex-wrap gap-2 border-t border-border p-3">
          <Button
            label="Set template"
            icon={ClipboardList}
            variant="secondary"
            className="grow"
            isDisabled={selectedCount === 0}
            onPress={() => model.setSheet('template')}
          />
          <Button
            label={`Assign ${formatNumber(selectedCount)}`}
            icon={UserRoundPen}
            className="grow"
            isDisabled={selectedCount === 0}
            onPress={() => model.setSheet('assign')}
          />
        </View>
      )}
    </Card>
  );
}
