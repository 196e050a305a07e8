import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState } from 'react';
import { View } from 'react-native';

import { Banner, Button, Panel, Sheet, Text } from '@/shared/ui';

import { formatAddress } from '../domain/addresses';
import { type ActiveCommand, getCommandKey } from '../domain/commands';
import {
  describeCommand,
  describeHeldValue,
  describeReleaseProblem,
  getReleaseLabel,
  STOP_TRACKING_WARNING,
} from '../domain/commandTexts';
import { useBacnetRuntime } from '../hooks/useBacnetRuntime';

export function UnreleasedCommandsSheet({
  commands,
  onClose,
}: {
  commands: ActiveCommand[];
  onClose: () => void;
}) {
  return (
    <Sheet
      title="Unreleased commands"
      subtitle="This device keeps trying while the app is open."
      onClose={onClose}
    >
      {commands.map(command => (
        <UnreleasedCommand key={command.recordId} command={command} />
      ))}
    </Sheet>
  );
}

function UnreleasedCommand({ command }: { command: ActiveCommand }) {
  const { commands } = useBacnetRuntime();
  const [isPending, setIsPending] = useState(false);
  const [isConfirmingDismissal, setIsConfirmingDismissal] = useState(false);
  const { target, problem } = command;
  const key = getCommandKey(target);
  const approval = problem?.kind === 'needsReview' ? { heldValue: problem.heldValue } : null;

  function showProgress(task: Promise<void>): void {
    setIsPending(true);
    void task.finally(() => setIsPending(false));
  }

  return (
    <Panel className="gap-3">
      <View>
        <Text variant="strong">{describeCommand(command)}</Text>
        <Text variant="caption">{`Device ${target.device.instance} · ${formatAddress(target.device.address)}`}</Text>
      </View>
      <Text>{describeReleaseProblem(command)}</Text>
      {approval && <Text variant="strong">{describeHeldValue(command, approval.heldValue)}</Text>}
      {isConfirmingDismissal && (
        <Banner tone="destructive" icon={TriangleAlert} message={STOP_TRACKING_WARNING} />
      )}
      <View className="flex-row gap-3">
        {isConfirmingDismissal ? (
          <>
            <Button
              label="Keep tracking"
              variant="secondary"
              className="flex-1"
              onPress={() => setIsConfirmingDismissal(false)}
            />
            <Button
              label="Stop tracking"
              variant="destructive"
              className="flex-1"
              isLoading={isPending}
              onPress={() => showProgress(commands.dismiss(key))}
            />
          </>
        ) : (
          <>
            <Button
              label="Stop tracking…"
              variant="secondary"
              className="flex-1"
              onPress={() => setIsConfirmingDismissal(true)}
            />
            <Button
              label={approval ? getReleaseLabel(approval.heldValue) : 'Try again'}
              className="flex-1"
              isLoading={isPending}
              onPress={() => showProgress(commands.release(key, approval))}
            />
          </>
        )}
      </View>
    </Panel>
  );
}
