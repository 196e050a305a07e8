import { useMachine } from '@xstate/react';
import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import { useEffect, useEffectEvent, useRef, useState } from 'react';

import {
  ConfirmCommandSheet,
  HeldCommandBanner,
  type CommandSlot,
  type Reading,
} from '@/features/bacnet';
import { formatObjectIdentifier } from '@/shared/domain/objectTypes';
import { joinDetails } from '@/shared/domain/text';
import { Button, Panel, Sheet, Text } from '@/shared/ui';

import { formatLiveValue } from '../domain/assessment';
import {
  completeSteps,
  getStepReading,
  listStrokePositions,
  strokeMachine,
  type StrokePosition,
} from '../domain/strokeMachine';
import type { PointCheckout } from '../hooks/usePointCheckoutScreen';
import { StrokeStepList } from './StrokeStepList';

interface StrokeTestSheetProps {
  checkout: PointCheckout;
  reading: Reading | undefined;
  onClose: () => void;
}

/** `position` is undefined after the last one, for the fail-position check. */
function getPrompt(position: StrokePosition | undefined, isWriting: boolean): string {
  if (isWriting) {
    return position ? `Commanding ${position.label}…` : 'Releasing the output…';
  }
  return position ? `Is the equipment at ${position.label}?` : 'Did it go to its fail position?';
}

function RunningTest({
  checkout: { point, commands, editDraft },
  slot,
  reading,
  onClose,
}: StrokeTestSheetProps & { slot: CommandSlot }) {
  const [state, send] = useMachine(strokeMachine, {
    input: {
      positions: listStrokePositions(point),
      command: value => commands.command(point, value, slot),
      release: () => commands.release(point),
    },
  });
  const { positions, steps, errorMessage } = state.context;
  const position = positions[steps.length];
  const isHeld = commands.heldCommands.some(
    ({ target }) => formatObjectIdentifier(target) === formatObjectIdentifier(point),
  );
  const isFinished = state.matches('finished');
  const isStopped = state.matches('interrupted');
  const isWriting = state.matches('commanding') || state.matches('releasing');
  const hasLostCommand = state.matches('observing') && !isHeld;
  const stepReading = isWriting ? undefined : getStepReading(state.context, reading);

  function sendAnswer(isConfirmed: boolean): void {
    send({
      type: 'answer',
      isConfirmed,
      liveValue: formatLiveValue(point, stepReading, Date.now()),
    });
  }

  function finish(): void {
    if (steps.length > 0) {
      // The steps replace the observation field, so its text must not be recorded unseen.
      editDraft({ steps: completeSteps(state.context), observedText: '' });
    }
    onClose();
  }
  const finishFromEffect = useEffectEvent(finish);
  const { release } = state.context;

  // However the sheet goes away, the output goes back.
  useEffect(() => () => void release(), [release]);
  useEffect(
    () => (hasLostCommand ? send({ type: 'released' }) : undefined),
    [hasLostCommand, send],
  );
  useEffect(() => (isFinished ? finishFromEffect() : undefined), [isFinished]);

  const answerProps = {
    size: 'large',
    className: 'flex-1',
    isDisabled: isWriting,
  } as const;
  return (
    <Sheet
      title="Stroke test"
      subtitle={joinDetails(
        point.name,
        position ? `Step ${steps.length + 1} of ${positions.length}` : 'Optional last step',
      )}
      errorMessage={errorMessage}
      onClose={finish}
      footer={
        isStopped ? (
          <Button label="End test" className="flex-1" onPress={finish} />
        ) : (
          <>
            {!position && (
              <Button
                label="Skip"
                variant="secondary"
                {...answerProps}
                onPress={() => send({ type: 'skip' })}
              />
            )}
            <Button
              label="No"
              icon={X}
              variant="destructiveOutline"
              {...answerProps}
              onPress={() => sendAnswer(false)}
            />
            <Button
              label="Yes"
              icon={Check}
              variant="success"
              {...answerProps}
              onPress={() => sendAnswer(true)}
            />
          </>
        )
      }
    >
      <HeldCommandBanner commands={commands} />
      {!isStopped && (
        <Panel className="gap-1 py-5">
          <Text className="text-center font-bold text-2xl">{getPrompt(position, isWriting)}</Text>
          <Text tone="muted" className="text-center">
            {state.matches('checkingFailPosition')
              ? 'The output is back in the controller’s hands. Remove the actuator’s power or signal, then restore it.'
              : describeLiveValue(formatLiveValue(point, stepReading, Date.now()))}
          </Text>
        </Panel>
      )}
      {steps.length > 0 && <StrokeStepList steps={steps} />}
    </Sheet>
  );
}

function describeLiveValue(liveValue: string | null): string {
  return liveValue === null
    ? 'No reading from the controller yet'
    : `Controller reads ${liveValue}`;
}

/** Confirms the command, then leads through each position of the output. */
export function StrokeTestSheet(props: StrokeTestSheetProps) {
  const { point, commands } = props.checkout;
  const confirmedSlot = useRef<CommandSlot | null>(null);
  const [slot, setSlot] = useState<CommandSlot | null>(null);
  if (slot) {
    return <RunningTest {...props} slot={slot} />;
  }
  return (
    <ConfirmCommandSheet
      commands={commands}
      point={point}
      valueText={listStrokePositions(point)
        .map(({ label }) => label)
        .join(', then ')}
      confirmLabel="Start test"
      onConfirm={async chosenSlot => void (confirmedSlot.current = chosenSlot)}
      // The confirmation also closes itself after a confirm.
      onClose={() => (confirmedSlot.current ? setSlot(confirmedSlot.current) : props.onClose())}
    />
  );
}
