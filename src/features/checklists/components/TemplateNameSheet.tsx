import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { useDatabase } from '@/shared/database/DatabaseContext';
import { MAX_TEMPLATE_NAME_LENGTH } from '@/shared/domain/configurationLimits';
import { requiredText } from '@/shared/domain/formFields';
import { useAction } from '@/shared/react/useAction';
import { Button, FormTextField, Select, Sheet } from '@/shared/ui';

import { createTemplate } from '../application/editTemplates';
import type { TemplateOverview } from '../infrastructure/listTemplateOverviews';

const nameFormSchema = z.object({ name: requiredText(MAX_TEMPLATE_NAME_LENGTH, 'Enter a name.') });

interface TemplateNameSheetProps {
  title: string;
  initialName: string;
  onSave: (name: string) => Promise<void>;
  onClose: () => void;
  children?: ReactNode;
}

export function TemplateNameSheet({
  title,
  initialName,
  onSave,
  onClose,
  children,
}: TemplateNameSheetProps) {
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(nameFormSchema),
    defaultValues: { name: initialName },
  });
  const save = useAction(onSave, onClose);
  const submit = handleSubmit(({ name }) => save.run(name));
  return (
    <Sheet
      title={title}
      onClose={onClose}
      isDirty={formState.isDirty}
      errorMessage={save.errorMessage}
      footer={
        <Button
          label="Save template"
          className="flex-1"
          isLoading={save.isPending}
          onPress={submit}
        />
      }
    >
      <FormTextField
        control={control}
        name="name"
        label="Template name"
        autoFocus
        onSubmitEditing={() => submit()}
      />
      {children}
    </Sheet>
  );
}

interface NewTemplateSheetProps {
  projectId: string;
  templates: readonly TemplateOverview[];
  onCreated: (templateId: string) => void;
  onClose: () => void;
}

export function NewTemplateSheet({
  projectId,
  templates,
  onCreated,
  onClose,
}: NewTemplateSheetProps) {
  const database = useDatabase();
  const [sourceId, setSourceId] = useState<string | null>(null);
  const copiedItems = templates.find(({ id }) => id === sourceId)?.items ?? [];
  return (
    <TemplateNameSheet
      title="New template"
      initialName=""
      onClose={onClose}
      onSave={async name =>
        onCreated(await createTemplate(database, { projectId, name, copiedItems }))
      }
    >
      <Select
        label="Start from"
        options={[
          { value: null, label: 'An empty list' },
          ...templates.map(({ id, name }) => ({ value: id, label: `A copy of ${name}` })),
        ]}
        value={sourceId}
        onChange={setSourceId}
      />
    </TemplateNameSheet>
  );
}
