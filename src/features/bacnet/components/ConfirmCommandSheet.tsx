import { useQuery } from '@tanstack/react-query';
import Hand from 'lucide-react-native/icons/hand';
import { type ReactNode, useId, useState } from 'react';
import { View } from 'react-native';

import { formatObjectIdentifier } from '@/shared/domain/objectTypes';
import { joinDetails } from '@/shared/domain/text';
import { getUserMessage } from '@/shared/domain/UserFacingError';
import { useAction } from '@/shared/react/useAction';
import { Banner, Button, ChipGroup, LoadingState, Sheet, Text } from '@/shared/ui';

import type { CommandPlan } from '../application/CommandManager';
import { type CommandSlot, HOLD_DURATION_MS } from '../domain/commands';
import { describeSlot } from '../domain/commandTexts';
import type { CommandablePoint } from '../domain/liveRows';
import { listFreePriorities } from '../domain/priorities';
import { formatValue } from '../domain/readings';
import type { PointCommands } from '../hooks/usePointCommands';

interface ConfirmCommandSheetProps {
  commands: PointCommands;
  point: CommandablePoint;
  /** What will be written, such as "100 %" or "0, 50 and 100 %". Null until the user has chosen. */
  valueText: string | null;
  confirmLabel?: string;
  /** The sheet closes when it resolves, and shows its error when it rejects. */
  onConfirm: (slot: CommandSlot) => Promise<void>;
  onClose: () => void;
  /** Controls for choosing the value. */
  children?: ReactNode;
}

/** Reads the priority array, offers the free priorities, and names what will be written. */
export function ConfirmCommandSheet({
  commands,
  point,
  valueText,
  confirmLabel = 'Confirm command',
  onConfirm,
  onClose,
  children,
}: ConfirmCommandSheetProps) {
  const planQuery = useQuery({
    queryKey: ['bacnet', 'plan', useId()],
    queryFn: () => commands.prepare(point),
    gcTime: 0,
  });
  const [chosenPriority, setChosenPriority] = useState<number | null>(null);
  const confirm = useAction(
    (slot: CommandSlot) =>
      onConfirm(slot).catch((error: unknown) => {
        // Someone may have taken the slot since it was read.
        void planQuery.refetch();
        throw error;
      }),
    onClose,
  );
  const plan = planQuery.data;
  const priorities =
    plan?.priorityArray && !plan.isHeld ? listFreePriorities(plan.priorityArray) : [];
  const slot: CommandSlot | undefined =
    chosenPriority !== null && priorities.includes(chosenPriority)
      ? { priority: chosenPriority, originalValue: null }
      : plan?.slot;

  return (
    <Sheet
      title={`Command ${point.name}`}
      subtitle={joinDetails(
        commands.controllerName,
        formatObjectIdentifier(point),
        plan && `Now ${formatValue(plan.presentValue, point)}`,
      )}
      onClose={onClose}
      errorMessage={confirm.errorMessage ?? (planQuery.error && getUserMessage(planQuery.error))}
      footer={
        <>
          <Button label="Cancel" variant="secondary" className="flex-1" onPress={onClose} />
          {slot ? (
            <Button
              label={confirmLabel}
              className="flex-[2]"
              isDisabled={valueText === null}
              isLoading={confirm.isPending}
              onPress={() => confirm.run(slot)}
            />
          ) : (
            <Button
              label="Try again"
              className="flex-[2]"
              isLoading={planQuery.isFetching}
              onPress={planQuery.refetch}
            />
          )}
        </>
      }
    >
      {plan && slot ? (
        <>
          {children}
          {priorities.length > 0 && (
            <View>
              <Text variant="label">Priority</Text>
              <ChipGroup
                label="Priority"
                options={priorities.map(value => ({ value, label: String(value) }))}
                value={slot.priority}
                onChange={setChosenPriority}
              />
              <OccupiedPriorities plan={plan} point={point} slot={slot} />
            </View>
          )}
          {valueText !== null && (
            <Banner
              tone="warning"
              icon={Hand}
              title={`${point.name} on ${commands.controllerName} will be set to ${valueText} ${describeSlot(slot, point)}`}
              message={`Make sure the equipment is safe to move. ${
                slot.priority === null
                  ? `This point has no priorities, so ${formatValue(slot.originalValue, point)} is written back`
                  : 'It is released'
              } when you leave this screen, or after ${HOLD_DURATION_MS / 60_000} minutes.`}
            />
          )}
        </>
      ) : (
        planQuery.isFetching && (
          <View className="h-32">
            <LoadingState label="Checking who controls this point…" />
          </View>
        )
      )}
    </Sheet>
  );
}

function OccupiedPriorities({
  plan,
  point,
  slot,
}: {
  plan: CommandPlan;
  point: CommandablePoint;
  slot: CommandSlot;
}) {
  return plan.priorityArray?.map((value, index) => {
    const isWinning = slot.priority !== null && index + 1 < slot.priority;
    return (
      value !== null && (
        <Text key={index} variant="caption" tone={isWinning ? 'warning' : 'muted'}>
          {`Priority ${index + 1} already holds ${formatValue(value, point)}${isWinning ? ' and will win over this command' : ''}.`}
        </Text>
      )
    );
  });
}
