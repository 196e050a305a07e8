import { useState } from 'react';

import { useProject } from '@/features/projects';
import { useDatabase } from '@/shared/database/DatabaseContext';
import type { Point } from '@/shared/database/schema/points';
import { useAction } from '@/shared/react/useAction';
import { Button, Sheet, TextField } from '@/shared/ui';

import { savePointTolerance, saveUnitTolerance } from '../application/saveTolerance';
import { formatTolerance, getDefaultTolerance, parseTolerance } from '../domain/tolerance';

const MAX_LENGTH = 32;

export function ToleranceSheet({ point, onClose }: { point: Point; onClose: () => void }) {
  const database = useDatabase();
  const { project } = useProject();
  const { units } = point;
  const [initialTexts] = useState({
    point: point.tolerance ?? '',
    unit: project.tolerances[units ?? ''] ?? '',
  });
  const [texts, setTexts] = useState(initialTexts);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const defaultTolerance = getDefaultTolerance(units);
  const saving = useAction(async () => {
    if (texts.point !== initialTexts.point) {
      await savePointTolerance(database, point, texts.point.trim());
    }
    if (units && texts.unit !== initialTexts.unit) {
      await saveUnitTolerance(database, project, units, texts.unit.trim());
    }
  }, onClose);

  const isValid = (text: string): boolean =>
    text.trim() === '' || parseTolerance(text, units) !== null;
  function getFieldProps(name: keyof typeof texts) {
    return {
      value: texts[name],
      onChangeText: (text: string) => setTexts({ ...texts, [name]: text }),
      maxLength: MAX_LENGTH,
      errorMessage:
        hasSubmitted && !isValid(texts[name])
          ? 'Enter an amount such as 0.5, or a share of the reading such as 10%.'
          : null,
    };
  }

  function submit(): void {
    setHasSubmitted(true);
    if (Object.values(texts).every(isValid)) {
      saving.run();
    }
  }

  return (
    <Sheet
      title="Tolerance"
      subtitle="An amount such as 0.5, or a share of the reading such as 10%."
      isDirty={texts !== initialTexts}
      errorMessage={saving.errorMessage}
      onClose={onClose}
      footer={
        <Button label="Save" className="flex-1" isLoading={saving.isPending} onPress={submit} />
      }
    >
      <TextField
        label={`${point.name} only`}
        hint={units ? 'Leave empty to use the project’s tolerance.' : undefined}
        {...getFieldProps('point')}
      />
      {units && (
        <TextField
          label={`Every ${units} point in the project`}
          hint={
            defaultTolerance
              ? `Leave empty for ${formatTolerance(defaultTolerance, units)}.`
              : undefined
          }
          {...getFieldProps('unit')}
        />
      )}
    </Sheet>
  );
}
