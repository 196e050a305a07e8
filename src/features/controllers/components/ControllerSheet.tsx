import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { View } from 'react-native';

import { useProject } from '@/features/projects';
import { useDatabase } from '@/shared/database/DatabaseContext';
import type { Controller } from '@/shared/database/schema/controllers';
import { useAction } from '@/shared/react/useAction';
import { Button, FormTextField, IP_ADDRESS_KEYBOARD, Sheet } from '@/shared/ui';

import { saveController } from '../application/editControllers';
import {
  controllerFormSchema,
  getControllerFormValues,
  type ControllerFields,
} from '../domain/configurationForms';

interface ControllerSheetProps {
  /** Null adds a controller. */
  controller: Controller | null;
  onSaved?: (controllerId: string) => void;
  onClose: () => void;
}

export function ControllerSheet({ controller, onSaved, onClose }: ControllerSheetProps) {
  const database = useDatabase();
  const projectId = useProject().project.id;
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(controllerFormSchema),
    defaultValues: getControllerFormValues(controller),
  });
  const save = useAction(
    (fields: ControllerFields) => saveController(database, { projectId, controller, fields }),
    controllerId => {
      onClose();
      onSaved?.(controllerId);
    },
  );
  const fieldProps = { control, className: 'flex-1', autoCorrect: false };

  return (
    <Sheet
      title={controller ? `Edit ${controller.name}` : 'New controller'}
      subtitle="Only the name and device instance are required."
      onClose={onClose}
      isDirty={formState.isDirty}
      errorMessage={save.errorMessage}
      footer={
        <Button
          label="Save controller"
          className="flex-1"
          isLoading={save.isPending}
          onPress={handleSubmit(save.run)}
        />
      }
    >
      <View className="flex-row gap-3">
        <FormTextField
          {...fieldProps}
          name="name"
          label="Name"
          autoCapitalize="characters"
          autoFocus={controller === null}
        />
        <FormTextField
          {...fieldProps}
          name="deviceInstance"
          label="Device instance"
          keyboardType="number-pad"
        />
      </View>
      <View className="flex-row gap-3">
        <FormTextField {...fieldProps} name="model" label="Model" />
        <FormTextField {...fieldProps} name="equipmentType" label="Equipment type" />
      </View>
      <View className="flex-row gap-3">
        <FormTextField {...fieldProps} name="floor" label="Floor" />
        <FormTextField {...fieldProps} name="location" label="Location" />
      </View>
      <View className="flex-row gap-3">
        <FormTextField
          {...fieldProps}
          name="ipAddress"
          label="IP address"
          keyboardType={IP_ADDRESS_KEYBOARD}
        />
        <FormTextField
          {...fieldProps}
          name="networkNumber"
          label="Network number"
          keyboardType="number-pad"
        />
      </View>
      <View className="flex-row gap-3">
        <FormTextField
          {...fieldProps}
          name="macAddress"
          label="MAC address"
          autoCapitalize="none"
        />
        <FormTextField
          {...fieldProps}
          name="labelCode"
          label="Label code"
          autoCapitalize="characters"
        />
      </View>
    </Sheet>
  );
}
