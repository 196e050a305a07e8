import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';

import { useAccount } from '@/features/auth';
import { useDatabase } from '@/shared/database/DatabaseContext';
import { useAction } from '@/shared/react/useAction';
import { Button, FormTextField, Sheet } from '@/shared/ui';

import { createProject } from '../application/createProject';
import { projectFormSchema, type ProjectFormValues } from '../domain/projectForm';

interface NewProjectSheetProps {
  onCreated: (projectId: string) => void;
  onClose: () => void;
}

export function NewProjectSheet({ onCreated, onClose }: NewProjectSheetProps) {
  const database = useDatabase();
  const account = useAccount();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(projectFormSchema),
    defaultValues: { name: '', siteName: '' },
  });
  const creation = useAction(
    (values: ProjectFormValues) => createProject(database, account, values),
    onCreated,
  );
  const submit = handleSubmit(creation.run);

  return (
    <Sheet
      title="New project"
      subtitle="You will be its lead."
      isDirty={formState.isDirty}
      errorMessage={creation.errorMessage}
      onClose={onClose}
      footer={
        <Button
          label="Create project"
          className="flex-1"
          isLoading={creation.isPending}
          onPress={submit}
        />
      }
    >
      <FormTextField
        control={control}
        name="name"
        label="Project name"
        autoFocus
        autoCapitalize="words"
      />
      <FormTextField
        control={control}
        name="siteName"
        label="Site"
        hint="Optional"
        autoCapitalize="words"
        returnKeyType="done"
        onSubmitEditing={() => submit()}
      />
    </Sheet>
  );
}
