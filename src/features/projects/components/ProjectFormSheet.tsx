import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';

import type { Action } from '@/shared/react/useAction';
import { Button, FormTextField, Sheet } from '@/shared/ui';

import { projectFormSchema, type ProjectFormValues } from '../domain/projectForm';

interface ProjectFormSheetProps {
  /** Omitted for a new project. */
  project?: ProjectFormValues;
  saveAction: Action<ProjectFormValues>;
  onClose: () => void;
}

export function ProjectFormSheet({ project, saveAction, onClose }: ProjectFormSheetProps) {
  const { control, handleSubmit, formState, setFocus } = useForm({
    resolver: zodResolver(projectFormSchema),
    defaultValues: { name: project?.name ?? '', siteName: project?.siteName ?? '' },
  });
  const submit = handleSubmit(saveAction.run);

  return (
    <Sheet
      title={project ? 'Project details' : 'New project'}
      subtitle={project ? undefined : 'You will be its lead.'}
      isDirty={formState.isDirty}
      errorMessage={saveAction.errorMessage}
      onClose={onClose}
      footer={
        <Button
          label={project ? 'Save details' : 'Create project'}
          className="flex-1"
          isLoading={saveAction.isPending}
          onPress={submit}
        />
      }
    >
      <FormTextField
        control={control}
        name="name"
        label="Project name"
        autoFocus={!project}
        autoCapitalize="words"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('siteName')}
      />
      <FormTextField
        control={control}
        name="siteName"
        label="Site"
        hint="Optional"
        autoCapitalize="words"
        onSubmitEditing={() => submit()}
      />
    </Sheet>
  );
}
