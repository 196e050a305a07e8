import { useState } from 'react';
import { View } from 'react-native';

import { useTemplates } from '@/features/checklists';
import { useMembers, useProject } from '@/features/projects';
import { useDatabase } from '@/shared/database/DatabaseContext';
import type { Controller } from '@/shared/database/schema/controllers';
import { formatCount } from '@/shared/domain/text';
import { useAction } from '@/shared/react/useAction';
import { Button, ChipGroup, DateField, Sheet, Text, useShowToast } from '@/shared/ui';

import { updateControllers, type ControllerUpdate } from '../application/editControllers';

interface PlanningSheetProps {
  controllers: readonly Controller[];
  onSaved: () => void;
  onClose: () => void;
}

function describeControllers([first, ...others]: readonly Controller[]): string {
  return first && others.length === 0 ? first.name : formatCount(others.length + 1, 'controller');
}

/** Returns the value that all of `controllers` share, or undefined if they differ. */
function getSharedValue<Name extends keyof Controller>(
  controllers: readonly Controller[],
  name: Name,
): Controller[Name] | undefined {
  const values = new Set(controllers.map(controller => controller[name]));
  return values.size === 1 ? controllers[0]?.[name] : undefined;
}

/** Collects only the fields that the user touched, so that the others keep each controller's own value. */
function usePlanningForm({ controllers, onSaved }: PlanningSheetProps) {
  const database = useDatabase();
  const showToast = useShowToast();
  const [fields, setFields] = useState<ControllerUpdate>({});
  const save = useAction(
    () => updateControllers(database, controllers, fields),
    () => {
      showToast({ message: `${describeControllers(controllers)} updated` });
      onSaved();
    },
  );
  return {
    getValue: <Name extends 'assigneeId' | 'dueDate' | 'checklistTemplateId'>(name: Name) =>
      name in fields ? fields[name] : getSharedValue(controllers, name),
    update: (changedFields: ControllerUpdate) => setFields({ ...fields, ...changedFields }),
    sheetProps: {
      subtitle: describeControllers(controllers),
      errorMessage: save.errorMessage,
      footer: (
        <Button
          label="Save"
          className="flex-1"
          isDisabled={Object.keys(fields).length === 0}
          isLoading={save.isPending}
          onPress={save.run}
        />
      ),
    },
  };
}

export function AssignSheet(props: PlanningSheetProps) {
  const form = usePlanningForm(props);
  const installers = useMembers().members.filter(member => member.role !== 'manager');
  return (
    <Sheet title="Assign" onClose={props.onClose} {...form.sheetProps}>
      <View>
        <Text variant="label">Assignee</Text>
        <ChipGroup<string | null | undefined>
          label="Assignee"
          options={[
            ...installers.map(member => ({ value: member.userId, label: member.displayName })),
            { value: null, label: 'Unassigned' },
          ]}
          value={form.getValue('assigneeId')}
          onChange={assigneeId => form.update({ assigneeId })}
        />
      </View>
      <DateField
        label="Due date"
        value={form.getValue('dueDate') ?? null}
        onChange={dueDate => form.update({ dueDate })}
      />
    </Sheet>
  );
}

export function TemplateSheet(props: PlanningSheetProps) {
  const form = usePlanningForm(props);
  const { data: templates = [] } = useTemplates(useProject().project.id);
  return (
    <Sheet title="Checklist template" onClose={props.onClose} {...form.sheetProps}>
      <ChipGroup<string | null | undefined>
        label="Template"
        options={templates.map(template => ({ value: template.id, label: template.name }))}
        value={form.getValue('checklistTemplateId')}
        onChange={checklistTemplateId => form.update({ checklistTemplateId })}
      />
      <Text variant="caption">
        {templates.length === 0
          ? 'This project has no templates. Add one under Checklist templates.'
          : 'Answers already given are kept. Submitted and approved checklists don’t change.'}
      </Text>
    </Sheet>
  );
}
