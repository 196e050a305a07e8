import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { MAX_CONTROLLER_LENGTHS, MAX_INSTANCE } from '@/shared/domain/configurationLimits';
import { requiredInteger, requiredText } from '@/shared/domain/formFields';
import { Button, FormTextField, Sheet } from '@/shared/ui';

import type { ControllerFields } from '../domain/configuration';

interface NewControllerSheetProps {
  usedInstances: number[];
  onAdd: (fields: ControllerFields) => void;
  onClose: () => void;
}

function createSchema(usedInstances: number[]) {
  return z.object({
    name: requiredText(MAX_CONTROLLER_LENGTHS.name, 'Enter a name.'),
    deviceInstance: requiredInteger(MAX_INSTANCE).refine(
      instance => !usedInstances.includes(instance),
      'Another controller has this device instance.',
    ),
  });
}

export function NewControllerSheet({ usedInstances, onAdd, onClose }: NewControllerSheetProps) {
  const { control, handleSubmit, formState, setFocus } = useForm({
    resolver: zodResolver(createSchema(usedInstances)),
    defaultValues: { name: '', deviceInstance: '' },
  });
  return (
    <Sheet
      title="Add controller"
      subtitle="It is saved together with this import."
      isDirty={formState.isDirty}
      onClose={onClose}
      footer={
        <Button label="Add" className="flex-1" onPress={handleSubmit(fields => onAdd(fields))} />
      }
    >
      <FormTextField
        control={control}
        name="name"
        label="Controller name"
        autoFocus
        autoCapitalize="characters"
        autoCorrect={false}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('deviceInstance')}
      />
      <FormTextField
        control={control}
        name="deviceInstance"
        label="Device instance"
        keyboardType="number-pad"
      />
    </Sheet>
  );
}
