import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';

import type { Project } from '@/shared/database/schema/projects';
import type { Action } from '@/shared/react/useAction';
import { Button, ConfirmSheet, FormTextField, IP_ADDRESS_KEYBOARD, Sheet } from '@/shared/ui';

import type { ProjectFields } from '../application/updateProject';
import { networkFormSchema } from '../domain/networkForm';

interface SettingsSheetProps {
  project: Project;
  updateAction: Action<ProjectFields>;
  onClose: () => void;
}

export function ProjectNetworkSheet({ project, updateAction, onClose }: SettingsSheetProps) {
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(networkFormSchema),
    defaultValues: {
      bacnetPort: String(project.bacnetPort),
      bbmdAddress: project.bbmdAddress ?? '',
    },
  });
  return (
    <Sheet
      title="BACnet network"
      subtitle="Every device on this project uses these."
      isDirty={formState.isDirty}
      errorMessage={updateAction.errorMessage}
      onClose={onClose}
      footer={
        <Button
          label="Save network"
          className="flex-1"
          isLoading={updateAction.isPending}
          onPress={handleSubmit(updateAction.run)}
        />
      }
    >
      <FormTextField
        control={control}
        name="bacnetPort"
        label="UDP port"
        hint="Most sites use 47808 (BAC0)."
        keyboardType="number-pad"
      />
      <FormTextField
        control={control}
        name="bbmdAddress"
        label="BBMD address"
        hint="Optional. Needed when the site Wi-Fi and the controllers are on different subnets."
        placeholder="10.0.4.2"
        keyboardType={IP_ADDRESS_KEYBOARD}
        autoCapitalize="none"
        autoCorrect={false}
      />
    </Sheet>
  );
}

export function ProjectStatusSheet({ project, updateAction, onClose }: SettingsSheetProps) {
  const isClosed = project.status === 'closed';
  return (
    <ConfirmSheet
      title={`${isClosed ? 'Reopen' : 'Close'} ${project.name}?`}
      message={
        isClosed
          ? 'The team can record checkout and edit punch items again.'
          : 'Ask the team to sync first: work still on their devices can’t be sent until you reopen the project.'
      }
      confirmLabel={isClosed ? 'Yes, reopen' : 'Yes, close it'}
      isDestructive={!isClosed}
      isPending={updateAction.isPending}
      errorMessage={updateAction.errorMessage}
      onConfirm={() => updateAction.run({ status: isClosed ? 'active' : 'closed' })}
      onClose={onClose}
    />
  );
}
