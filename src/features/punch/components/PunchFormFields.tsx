import type { ReactNode } from 'react';
import { Controller, useWatch, type UseFormReturn } from 'react-hook-form';
import { View } from 'react-native';

import { ChipGroup, DateField, Select, Text } from '@/shared/ui';

import { PUNCH_PRIORITY_LABELS, TRADES } from '../domain/labels';
import type { PunchFields } from '../domain/punchForm';
import {
  toOptions,
  useAssigneeOptions,
  useControllerOptions,
  usePointOptions,
} from '../hooks/usePunchOptions';

const PRIORITY_OPTIONS = toOptions(PUNCH_PRIORITY_LABELS);

interface FieldGroupProps {
  form: UseFormReturn<PunchFields>;
}

/** Two fields, side by side where they fit. */
function FieldPair({ children: [firstField, secondField] }: { children: [ReactNode, ReactNode] }) {
  return (
    <View className="flex-row flex-wrap gap-x-3 gap-y-4">
      <View className="min-w-36 max-w-full grow">{firstField}</View>
      <View className="min-w-36 max-w-full grow">{secondField}</View>
    </View>
  );
}

export function PlanningFields({ form: { control } }: FieldGroupProps) {
  const [assigneeId, trade] = useWatch({ control, name: ['assigneeId', 'trade'] });
  const assigneeOptions = useAssigneeOptions(assigneeId);
  // The portal accepts any trade name, so the current one may not be in TRADES.
  const tradeNames = trade && !TRADES.includes(trade) ? [trade, ...TRADES] : TRADES;
  const tradeOptions = [
    { value: null, label: 'Not set' },
    ...tradeNames.map(name => ({ value: name, label: name })),
  ];

  return (
    <>
      <View>
        <Text variant="label">Priority</Text>
        <Controller
          control={control}
          name="priority"
          render={({ field }) => (
            <ChipGroup
              label="Priority"
              options={PRIORITY_OPTIONS}
              value={field.value}
              onChange={field.onChange}
            />
          )}
        />
      </View>
      <FieldPair>
        <Controller
          control={control}
          name="assigneeId"
          render={({ field }) => (
            <Select
              label="Assignee"
              options={assigneeOptions}
              value={field.value}
              onChange={field.onChange}
            />
          )}
        />
        <Controller
          control={control}
          name="trade"
          render={({ field }) => (
            <Select
              label="Trade"
              options={tradeOptions}
              value={field.value}
              onChange={field.onChange}
            />
          )}
        />
      </FieldPair>
      <Controller
        control={control}
        name="dueDate"
        render={({ field }) => (
          <DateField label="Due date" value={field.value} onChange={field.onChange} />
        )}
      />
    </>
  );
}

export function LinkFields({ form: { control, setValue } }: FieldGroupProps) {
  const [controllerId, pointId] = useWatch({ control, name: ['controllerId', 'pointId'] });
  const controllerOptions = useControllerOptions();
  const pointOptions = usePointOptions(controllerId);

  function changeController(nextControllerId: string | null) {
    if (nextControllerId !== controllerId) {
      setValue('pointId', null);
      setValue('controllerId', nextControllerId);
    }
  }

  const controllerField = (
    <Select
      label="Controller"
      options={controllerOptions}
      value={controllerId}
      onChange={changeController}
    />
  );
  if (controllerId === null) {
    return controllerField;
  }
  return (
    <FieldPair>
      {controllerField}
      <Select
        label="Point"
        options={pointOptions}
        value={pointId}
        onChange={nextPointId => setValue('pointId', nextPointId)}
      />
    </FieldPair>
  );
}
