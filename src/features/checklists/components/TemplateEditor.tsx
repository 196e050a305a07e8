import type { LucideIcon } from 'lucide-react-native';
import Camera from 'lucide-react-native/icons/camera';
import Hash from 'lucide-react-native/icons/hash';
import ListPlus from 'lucide-react-native/icons/list-plus';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import SquareCheck from 'lucide-react-native/icons/square-check';
import Trash2 from 'lucide-react-native/icons/trash-2';
import Type from 'lucide-react-native/icons/type';
import { useState } from 'react';
import { Pressable, View } from 'react-native';

import { useDatabase } from '@/shared/database/DatabaseContext';
import { formatCount, joinDetails } from '@/shared/domain/text';
import { useAction } from '@/shared/react/useAction';
import {
  Badge,
  Button,
  Card,
  ConfirmSheet,
  ErrorBanner,
  IconButton,
  IconTile,
  Sheet,
  StateMessage,
  Text,
} from '@/shared/ui';

import {
  deleteItem,
  deleteTemplate,
  describeTemplateUse,
  renameTemplate,
  reorderItems,
} from '../application/editTemplates';
import { formatLimits, type ItemType } from '../domain/answers';
import { ITEM_TYPE_LABELS } from '../domain/itemForm';
import { moveElement } from '../domain/reordering';
import type { TemplateItem, TemplateOverview } from '../infrastructure/listTemplateOverviews';
import { ItemSheet } from './ItemSheet';
import { SortableList } from './SortableList';
import { TemplateNameSheet } from './TemplateNameSheet';

const TYPE_ICONS: Record<ItemType, LucideIcon> = {
  check: SquareCheck,
  text: Type,
  number: Hash,
  photo: Camera,
};

type OpenSheet =
  | { type: 'rename' | 'deleteTemplate' }
  | { type: 'item'; item: TemplateItem | null }
  | { type: 'deleteItem'; item: TemplateItem };

export function describeTemplate({ items, controllerCount }: TemplateOverview): string {
  return joinDetails(formatCount(items.length, 'item'), formatCount(controllerCount, 'controller'));
}

interface TemplateEditorProps {
  template: TemplateOverview;
  isEditable: boolean;
  onDeleted: () => void;
}

export function TemplateEditor({ template, isEditable, onDeleted }: TemplateEditorProps) {
  const database = useDatabase();
  const [sheet, setSheet] = useState<OpenSheet | null>(null);
  const reorder = useAction((itemIds: string[]) => reorderItems(database, template, itemIds));
  const removeTemplate = useAction(() => deleteTemplate(database, template), onDeleted);
  const removeItem = useAction(
    (item: TemplateItem) => deleteItem(database, item),
    () => setSheet(null),
  );

  function closeSheet(): void {
    removeTemplate.reset();
    removeItem.reset();
    setSheet(null);
  }

  return (
    <Card className="flex-1 overflow-hidden p-0">
      <View className="flex-row items-center gap-2 border-b border-border py-3 pl-5 pr-3">
        <View className="flex-1">
          <Text variant="heading" numberOfLines={3}>
            {template.name}
          </Text>
          <Text variant="caption">{describeTemplate(template)}</Text>
        </View>
        {isEditable && (
          <IconButton
            label="Rename template"
            icon={Pencil}
            onPress={() => setSheet({ type: 'rename' })}
          />
        )}
        {isEditable && (
          <IconButton
            label="Delete template"
            icon={Trash2}
            onPress={() => setSheet({ type: 'deleteTemplate' })}
          />
        )}
      </View>
      {template.items.length === 0 ? (
        <StateMessage
          icon={ListPlus}
          title="No items yet"
          message="Add what a technician must check, in the order of the work."
        />
      ) : (
        <SortableList
          items={template.items}
          onMove={(fromIndex, toIndex) =>
            reorder.run(moveElement(template.items, fromIndex, toIndex).map(item => item.id))
          }
          renderItem={(item, handle) => (
            <View className="flex-row items-center">
              {isEditable ? handle : <View className="w-5" />}
              <ItemRow
                item={item}
                onPress={isEditable ? () => setSheet({ type: 'item', item }) : undefined}
              />
            </View>
          )}
        />
      )}
      {isEditable && (
        <View className="gap-3 border-t border-border p-3">
          <ErrorBanner message={reorder.errorMessage} />
          <Button
            label="Add item"
            icon={Plus}
            onPress={() => setSheet({ type: 'item', item: null })}
          />
        </View>
      )}

      {sheet?.type === 'rename' && (
        <TemplateNameSheet
          title="Rename template"
          initialName={template.name}
          onSave={name => renameTemplate(database, template, name)}
          onClose={closeSheet}
        />
      )}
      {sheet?.type === 'item' && (
        <ItemSheet
          template={template}
          item={sheet.item}
          onDelete={item => setSheet({ type: 'deleteItem', item })}
          onClose={closeSheet}
        />
      )}
      {sheet?.type === 'deleteItem' && (
        <ConfirmSheet
          title={`Delete “${sheet.item.label}”?`}
          message="Answers already given are kept, and submitted or approved checklists don’t change."
          confirmLabel="Delete item"
          isDestructive
          errorMessage={removeItem.errorMessage}
          onConfirm={() => removeItem.run(sheet.item)}
          onClose={closeSheet}
        />
      )}
      {sheet?.type === 'deleteTemplate' && template.controllerCount > 0 && (
        <Sheet
          title={`Can’t delete ${template.name}`}
          onClose={closeSheet}
          footer={
            <Button label="Keep it" variant="secondary" className="flex-1" onPress={closeSheet} />
          }
        >
          <Text tone="muted">{describeTemplateUse(template)}</Text>
        </Sheet>
      )}
      {sheet?.type === 'deleteTemplate' && template.controllerCount === 0 && (
        <ConfirmSheet
          title={`Delete ${template.name}?`}
          message="Its items are deleted with it. Answers already given are kept."
          confirmLabel="Delete"
          isDestructive
          errorMessage={removeTemplate.errorMessage}
          onConfirm={removeTemplate.run}
          onClose={closeSheet}
        />
      )}
    </Card>
  );
}

function ItemRow({ item, onPress }: { item: TemplateItem; onPress?: () => void }) {
  return (
    <Pressable
      role="button"
      aria-label={item.label}
      disabled={!onPress}
      onPress={onPress}
      className="min-h-16 flex-1 flex-row items-center gap-3 py-2 pr-4 active:opacity-70"
    >
      <IconTile icon={TYPE_ICONS[item.type]} />
      <View className="flex-1">
        <Text className="font-medium">{item.label}</Text>
        <Text variant="caption" numberOfLines={1}>
          {joinDetails(
            ITEM_TYPE_LABELS[item.type],
            formatLimits(item) ?? item.unit,
            item.documentId !== null && 'Links to a document',
          )}
        </Text>
      </View>
      {!item.isRequired && <Badge label="Optional" />}
    </Pressable>
  );
}
