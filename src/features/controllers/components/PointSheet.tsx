import { zodResolver } from '@hookform/resolvers/zod';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { View } from 'react-native';

import { useDatabase } from '@/shared/database/DatabaseContext';
import type { Controller } from '@/shared/database/schema/controllers';
import type { ObjectType, Point } from '@/shared/database/schema/points';
import { OBJECT_TYPES } from '@/shared/domain/objectTypes';
import { useAction } from '@/shared/react/useAction';
import { Button, Checkbox, FormTextField, Select, Sheet, useIsWide } from '@/shared/ui';

import { savePoint } from '../application/savePoint';
import {
  getPointFormValues,
  hasTolerance,
  pointFormSchema,
  type PointFields,
} from '../domain/configurationForms';
import { DeletePointSheet } from './DeleteSheets';

const OBJECT_TYPE_OPTIONS = Object.entries(OBJECT_TYPES).map(([value, { label }]) => ({
  value: value as ObjectType,
  label,
}));

interface PointSheetProps {
  controller: Controller;
  /** Null adds a point. */
  point: Point | null;
  onClose: () => void;
}

export function PointSheet({ controller, point, onClose }: PointSheetProps) {
  const database = useDatabase();
  const { control, handleSubmit, formState, watch, setValue } = useForm({
    resolver: zodResolver(pointFormSchema),
    defaultValues: getPointFormValues(point),
  });
  const save = useAction(
    (fields: PointFields) => savePoint(database, { controller, point, fields }),
    onClose,
  );
  const [objectType, isProtected] = watch(['objectType', 'isProtected']);
  const { valueKind } = OBJECT_TYPES[objectType];
  const fieldProps = { control, className: 'flex-1', autoCorrect: false };
  const isWide = useIsWide();
  const longFieldProps = { ...fieldProps, className: isWide ? 'flex-1' : undefined };
  const [isDeleting, setIsDeleting] = useState(false);

  function changeObjectType(nextType: ObjectType): void {
    setValue('objectType', nextType, { shouldDirty: true });
    if (!hasTolerance(nextType)) {
      setValue('tolerance', '');
    }
  }

  if (point && isDeleting) {
    return (
      <DeletePointSheet point={point} onDeleted={onClose} onClose={() => setIsDeleting(false)} />
    );
  }
  return (
    <Sheet
      title={point ? `Edit ${point.name}` : 'New point'}
      subtitle={controller.name}
      onClose={onClose}
      isDirty={formState.isDirty}
      errorMessage={save.errorMessage}
      footer={
        <>
          {point && (
            <Button
              label="Delete"
              icon={Trash2}
              variant="destructiveOutline"
              onPress={() => setIsDeleting(true)}
            />
          )}
          <Button
            label="Save point"
            className="flex-1"
            isLoading={save.isPending}
            onPress={handleSubmit(save.run)}
          />
        </>
      }
    >
      <View className={isWide ? 'flex-row gap-3' : 'gap-4'}>
        <FormTextField
          {...longFieldProps}
          name="name"
          label="Name"
          autoCapitalize="characters"
          autoFocus={point === null}
        />
        <FormTextField {...longFieldProps} name="description" label="Description" />
      </View>
      <View className="flex-row gap-3">
        <View className="flex-1">
          <Select
            label="Object type"
            options={OBJECT_TYPE_OPTIONS}
            value={objectType}
            onChange={changeObjectType}
          />
        </View>
        <FormTextField
          {...fieldProps}
          name="objectInstance"
          label="Object instance"
          keyboardType="number-pad"
        />
      </View>
      <View className="flex-row gap-3">
        <FormTextField {...fieldProps} name="terminal" label="Terminal" />
        <FormTextField {...fieldProps} name="signalType" label="Signal" />
      </View>
      <View className="flex-row gap-3">
        <FormTextField {...fieldProps} name="expectedValue" label="Expected" />
        {valueKind === 'analog' && (
          <FormTextField {...fieldProps} name="units" label="Units" autoCapitalize="none" />
        )}
      </View>
      {hasTolerance(objectType) && (
        <FormTextField
          control={control}
          name="tolerance"
          label="Tolerance"
          placeholder="0.5 or 10%"
          hint="Leave empty to use the project’s tolerance."
          keyboardType="numbers-and-punctuation"
        />
      )}
      {valueKind !== 'analog' && (
        <FormTextField
          control={control}
          name="stateTexts"
          label="State names"
          hint={
            valueKind === 'binary'
              ? 'One on each line: inactive, then active.'
              : 'One on each line, starting with state 1.'
          }
          multiline
        />
      )}
      <Checkbox
        label="Protected"
        description="The app never commands this point."
        isChecked={isProtected}
        onChange={value => setValue('isProtected', value, { shouldDirty: true })}
      />
    </Sheet>
  );
}
