import Lock from 'lucide-react-native/icons/lock';
import UserRound from 'lucide-react-native/icons/user-round';
import { useState } from 'react';
import { View } from 'react-native';

import { formatCount, formatNumber } from '@/shared/domain/text';
import { Button, Checkbox, ChipGroup, ConfirmSheet, Sheet, Text } from '@/shared/ui';

import { useAssigneeOptions } from '../hooks/usePunchOptions';
import type { PunchSelection } from '../hooks/usePunchSelection';

interface BulkSheetProps {
  selection: PunchSelection;
  onClose: () => void;
}

function ReassignSheet({ selection: { selectedCount, reassign }, onClose }: BulkSheetProps) {
  const options = useAssigneeOptions();
  const [assigneeId, setAssigneeId] = useState<string | null>();
  return (
    <Sheet
      title={`Reassign ${formatCount(selectedCount, 'item')}`}
      subtitle="The new assignee is notified in the app."
      onClose={onClose}
      errorMessage={reassign.errorMessage}
      footer={
        <Button
          label="Assign"
          className="flex-1"
          isDisabled={assigneeId === undefined}
          isLoading={reassign.isPending}
          onPress={() => reassign.run(assigneeId ?? null)}
        />
      }
    >
      <ChipGroup
        label="New assignee"
        options={options}
        value={assigneeId}
        onChange={setAssigneeId}
      />
    </Sheet>
  );
}

function CloseSheet({
  selection: { selectedCount, closableCount, close },
  onClose,
}: BulkSheetProps) {
  const skippedCount = selectedCount - closableCount;
  return (
    <ConfirmSheet
      title={`Close ${formatCount(closableCount, 'item')}?`}
      message={
        skippedCount > 0
          ? `Only resolved items can be closed, so ${formatCount(skippedCount, 'selected item')} will not change.`
          : 'Closing accepts the fix. A closed item can be reopened.'
      }
      confirmLabel={`Close ${formatCount(closableCount, 'item')}`}
      isPending={close.isPending}
      errorMessage={close.errorMessage}
      onConfirm={() => close.run()}
      onClose={onClose}
    />
  );
}

export function BulkActionBar({
  selection,
  canReassign,
}: {
  selection: PunchSelection;
  canReassign: boolean;
}) {
  const [openSheet, setOpenSheet] = useState<'reassign' | 'close' | null>(null);
  const { selectedCount, closableCount } = selection;
  return (
    <View className="gap-1 border-t border-border px-5 pb-4 pt-1">
      <View className="flex-row items-center justify-between gap-3">
        <Checkbox
          label="Select all"
          isChecked={selection.isAllSelected}
          onChange={selection.toggleAll}
        />
        <Text
          variant="caption"
          className="shrink text-right"
        >{`${formatNumber(selectedCount)} selected · ${formatNumber(closableCount)} resolved`}</Text>
      </View>
      <View className="flex-row gap-3">
        {canReassign && (
          <Button
            label="Reassign"
            icon={UserRound}
            variant="secondary"
            className="flex-1"
            isDisabled={selectedCount === 0}
            onPress={() => setOpenSheet('reassign')}
          />
        )}
        <Button
          label="Close items"
          icon={Lock}
          className="flex-1"
          isDisabled={closableCount === 0}
          onPress={() => setOpenSheet('close')}
        />
      </View>
      {openSheet === 'reassign' && (
        <ReassignSheet selection={selection} onClose={() => setOpenSheet(null)} />
      )}
      {openSheet === 'close' && (
        <CloseSheet selection={selection} onClose={() => setOpenSheet(null)} />
      )}
    </View>
  );
}
