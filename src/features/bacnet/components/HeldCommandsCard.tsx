import Hand from 'lucide-react-native/icons/hand';
import { useState } from 'react';
import { View } from 'react-native';

import { formatDateTime } from '@/shared/domain/dates';
import { formatCount, joinDetails } from '@/shared/domain/text';
import { Button, Card, Icon, LoadingState, Panel, Sheet, Text } from '@/shared/ui';

import { describeBacnetError } from '../application/describeBacnetError';
import { describeHeldValue, getReleaseLabel, STOP_TRACKING_WARNING } from '../domain/commandTexts';
import { useHeldCommands, useRecordedCommandRelease } from '../hooks/useHeldCommands';
import type { HeldCommand } from '../infrastructure/commandRepository';

function HeldCommandSummary({
  heldCommand: { record, controller, authorName },
}: {
  heldCommand: HeldCommand;
}) {
  return (
    <View className="shrink grow">
      <Text variant="strong">{`${joinDetails(controller?.name, record.pointName)} at ${record.valueText}`}</Text>
      <Text variant="caption">
        {joinDetails(
          record.priority !== null && `Priority ${record.priority}`,
          authorName,
          formatDateTime(record.recordedAt),
        )}
      </Text>
    </View>
  );
}

/** Lists what the team's other devices have commanded and not released. Renders nothing if none. */
export function HeldCommandsCard() {
  const { heldCommands, canRelease } = useHeldCommands();
  const [selectedCommand, setSelectedCommand] = useState<HeldCommand | null>(null);
  return (
    <>
      {heldCommands.length > 0 && (
        <Card className="gap-3 border-warning">
          <View className="flex-row items-center gap-3">
            <Icon icon={Hand} color="warning" />
            <View className="flex-1">
              <Text variant="heading">{`${formatCount(heldCommands.length, 'value')} still commanded`}</Text>
              <Text variant="caption">As of each device’s last sync.</Text>
            </View>
          </View>
          {heldCommands.map(heldCommand => (
            <View
              key={heldCommand.record.id}
              className="flex-row items-center gap-3 border-t border-border pt-3"
            >
              <HeldCommandSummary heldCommand={heldCommand} />
              {canRelease(heldCommand) && (
                <Button
                  label="Release…"
                  variant="secondary"
                  onPress={() => setSelectedCommand(heldCommand)}
                />
              )}
            </View>
          ))}
        </Card>
      )}
      {selectedCommand && (
        <RecordedCommandSheet
          heldCommand={selectedCommand}
          onClose={() => setSelectedCommand(null)}
        />
      )}
    </>
  );
}

function RecordedCommandSheet({
  heldCommand,
  onClose,
}: {
  heldCommand: HeldCommand;
  onClose: () => void;
}) {
  const { inspection, release, dismiss } = useRecordedCommandRelease(heldCommand, onClose);
  const inspected = inspection.data;
  const isFailed = !inspected && !inspection.isFetching;
  return (
    <Sheet
      title={`Release ${heldCommand.record.pointName}?`}
      onClose={onClose}
      errorMessage={
        release.errorMessage ??
        dismiss.errorMessage ??
        (isFailed ? describeBacnetError(inspection.error) : null)
      }
      footer={
        isFailed ? (
          <>
            <Button
              label="Stop tracking"
              variant="destructiveOutline"
              className="flex-1"
              isLoading={dismiss.isPending}
              onPress={() => dismiss.run()}
            />
            <Button label="Try again" className="flex-1" onPress={inspection.refetch} />
          </>
        ) : (
          <>
            <Button label="Cancel" variant="secondary" className="flex-1" onPress={onClose} />
            <Button
              label={getReleaseLabel(inspected?.heldValue)}
              className="flex-1"
              isDisabled={!inspected}
              isLoading={release.isPending}
              onPress={() => inspected && release.run(inspected)}
            />
          </>
        )
      }
    >
      <Panel>
        <HeldCommandSummary heldCommand={heldCommand} />
      </Panel>
      {inspected ? (
        <View className="gap-1">
          <Text variant="strong">{describeHeldValue(inspected.command, inspected.heldValue)}</Text>
          {inspected.heldValue !== null && (
            <Text tone="muted">
              Check that nobody is still testing it. The equipment may move when it is released.
            </Text>
          )}
        </View>
      ) : isFailed ? (
        <Text tone="muted">{`If it can’t be reached, you can stop tracking it. ${STOP_TRACKING_WARNING}`}</Text>
      ) : (
        <View className="h-28">
          <LoadingState label="Reading the controller…" />
        </View>
      )}
    </Sheet>
  );
}
