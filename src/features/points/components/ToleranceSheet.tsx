import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { useProject } from '@/features/projects';
import { useDatabase } from '@/shared/database/DatabaseContext';
import type { Point } from '@/shared/database/schema/points';
import { useAction } from '@/shared/react/useAction';
import { Button, FormTextField, Sheet } from '@/shared/ui';

import { savePointTolerance, saveUnitTolerance } from '../application/saveTolerance';
import { formatTolerance, getDefaultTolerance, toleranceSchema } from '../domain/tolerance';

const formSchema = z.object({ pointTolerance: toleranceSchema, unitTolerance: toleranceSchema });

export function ToleranceSheet({ point, onClose }: { point: Point; onClose: () => void }) {
  const database = useDatabase();
  const { project } = useProject();
  const { units } = point;
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: {
      pointTolerance: point.tolerance ?? '',
      unitTolerance: project.tolerances[units ?? ''] ?? '',
    },
  });
  const { isDirty, dirtyFields } = formState;
  const defaultTolerance = getDefaultTolerance(units);
  const save = useAction(async (fields: z.output<typeof formSchema>) => {
    if (dirtyFields.pointTolerance) {
      await savePointTolerance(database, point, fields.pointTolerance);
    }
    if (units && dirtyFields.unitTolerance) {
      await saveUnitTolerance(database, project, units, fields.unitTolerance);
    }
  }, onClose);

  return (
    <Sheet
      title="Tolerance"
      subtitle="An amount such as 0.5, or a share of the reading such as 10%."
      isDirty={isDirty}
      errorMessage={save.errorMessage}
      onClose={onClose}
      footer={
        <Button
          label="Save"
          className="flex-1"
          isLoading={save.isPending}
          onPress={handleSubmit(save.run)}
        />
      }
    >
      <FormTextField
        control={control}
        name="pointTolerance"
        label={`${point.name} only`}
        hint={units ? 'Leave empty to use the project’s tolerance.' : undefined}
        keyboardType="numbers-and-punctuation"
      />
      {units && (
        <FormTextField
          control={control}
          name="unitTolerance"
          label={`Every ${units} point in the project`}
          hint={
            defaultTolerance
              ? `Leave empty to use ${formatTolerance(defaultTolerance, units)} as the default.`
              : undefined
          }
          keyboardType="numbers-and-punctuation"
        />
      )}
    </Sheet>
  );
}
