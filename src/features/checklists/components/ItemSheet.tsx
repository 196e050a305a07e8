import { zodResolver } from '@hookform/resolvers/zod';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useForm } from 'react-hook-form';
import { View } from 'react-native';

import { DocumentPageField } from '@/features/documents';
import { useDatabase } from '@/shared/database/DatabaseContext';
import { useAction } from '@/shared/react/useAction';
import {
  Button,
  Checkbox,
  ChipGroup,
  FormTextField,
  Sheet,
  SIGNED_NUMBER_KEYBOARD,
  Text,
} from '@/shared/ui';

import { addItem, updateItem } from '../application/editTemplates';
import type { ItemType } from '../domain/answers';
import {
  getItemFormValues,
  ITEM_TYPE_LABELS,
  itemFormSchema,
  type ItemFields,
} from '../domain/itemForm';
import type { TemplateItem, TemplateOverview } from '../infrastructure/listTemplateOverviews';

const TYPE_OPTIONS = Object.entries(ITEM_TYPE_LABELS).map(([value, label]) => ({
  value: value as ItemType,
  label,
}));

interface ItemSheetProps {
  template: TemplateOverview;
  /** Null adds an item. */
  item: TemplateItem | null;
  onDelete: (item: TemplateItem) => void;
  onClose: () => void;
}

export function ItemSheet({ template, item, onDelete, onClose }: ItemSheetProps) {
  const database = useDatabase();
  const { control, handleSubmit, formState, watch, setValue } = useForm({
    resolver: zodResolver(itemFormSchema),
    defaultValues: getItemFormValues(item),
  });
  const save = useAction(
    (fields: ItemFields) =>
      item ? updateItem(database, item, fields) : addItem(database, template, fields),
    onClose,
  );
  const [type, isRequired, page] = watch(['type', 'isRequired', 'page']);

  return (
    <Sheet
      title={item ? 'Edit item' : 'New item'}
      subtitle={template.name}
      onClose={onClose}
      isDirty={formState.isDirty}
      errorMessage={save.errorMessage}
      footer={
        <>
          {item && (
            <Button
              label="Delete"
              icon={Trash2}
              variant="destructiveOutline"
              onPress={() => onDelete(item)}
            />
          )}
          <Button
            label="Save item"
            className="flex-1"
            isLoading={save.isPending}
            onPress={handleSubmit(save.run)}
          />
        </>
      }
    >
      <FormTextField
        control={control}
        name="label"
        label="What to check"
        autoFocus={item === null}
      />
      <View>
        <Text variant="label">Answer type</Text>
        {item?.hasAnswers ? (
          <Text variant="caption">
            {ITEM_TYPE_LABELS[type]}. This item has answers, so its type and unit can’t change.
          </Text>
        ) : (
          <ChipGroup
            label="Answer type"
            options={TYPE_OPTIONS}
            value={type}
            onChange={value => setValue('type', value, { shouldDirty: true })}
          />
        )}
      </View>
      {type === 'number' && (
        <View className="gap-1.5">
          <View className="flex-row gap-3">
            <FormTextField
              control={control}
              name="unit"
              label="Unit"
              className="flex-1"
              autoCapitalize="none"
              editable={!item?.hasAnswers}
            />
            <FormTextField
              control={control}
              name="minValue"
              label="Minimum"
              className="flex-1"
              keyboardType={SIGNED_NUMBER_KEYBOARD}
            />
            <FormTextField
              control={control}
              name="maxValue"
              label="Maximum"
              className="flex-1"
              keyboardType={SIGNED_NUMBER_KEYBOARD}
            />
          </View>
          <Text variant="caption">A reading outside the limits creates a punch item.</Text>
        </View>
      )}
      <Checkbox
        label="Required"
        description="The checklist can’t be submitted without it."
        isChecked={isRequired}
        onChange={value => setValue('isRequired', value, { shouldDirty: true })}
      />
      <FormTextField control={control} name="instructions" label="Instructions" multiline />
      <DocumentPageField
        value={page}
        onChange={value => setValue('page', value, { shouldDirty: true })}
      />
    </Sheet>
  );
}
