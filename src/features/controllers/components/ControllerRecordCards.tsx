import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import LockOpen from 'lucide-react-native/icons/lock-open';
import Send from 'lucide-react-native/icons/send';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { View } from 'react-native';

import { useAutosavedText, useInstallReviews, type InstallAction } from '@/features/checklists';
import { PhotoStrip } from '@/features/photos';
import { useMembers } from '@/features/projects';
import { useDatabase } from '@/shared/database/DatabaseContext';
import { formatDateTime } from '@/shared/domain/dates';
import { Card, IconTile, Text, TextField, type Tone } from '@/shared/ui';

import { updateControllers } from '../application/editControllers';
import type { ControllerDetailModel } from '../hooks/useControllerDetail';

const MAX_NOTES_LENGTH = 4000;

const HISTORY_STYLES: Record<InstallAction, { label: string; icon: LucideIcon; tone: Tone }> = {
  submit: { label: 'Submitted', icon: Send, tone: 'primary' },
  approve: { label: 'Approved', icon: Check, tone: 'success' },
  reject: { label: 'Returned', icon: Undo2, tone: 'destructive' },
  reopen: { label: 'Reopened', icon: LockOpen, tone: 'warning' },
};

export function NotesCard({
  model: { controller, editor, can },
}: {
  model: ControllerDetailModel;
}) {
  const database = useDatabase();
  const isEditable = can('recordCheckout');
  const fieldProps = useAutosavedText({
    storedText: controller.notes,
    save: text => updateControllers(database, [controller], { notes: text.trim() || null }),
    group: editor.autosaveGroup,
  });
  return (
    <Card className="gap-3">
      <Text variant="heading">Notes and photos</Text>
      {isEditable ? (
        <TextField
          {...fieldProps}
          label="Notes"
          placeholder="Anything the next person should know"
          multiline
          maxLength={MAX_NOTES_LENGTH}
        />
      ) : (
        <Text tone={controller.notes ? undefined : 'muted'}>{controller.notes ?? 'No notes.'}</Text>
      )}
      <PhotoStrip
        owner={{
          projectId: controller.projectId,
          ownerType: 'controller',
          ownerId: controller.id,
          name: controller.name,
        }}
        isReadOnly={!isEditable}
      />
    </Card>
  );
}

export function HistoryCard({ controllerId }: { controllerId: string }) {
  const { getMemberName } = useMembers();
  const { data: reviews = [] } = useInstallReviews(controllerId);
  return (
    <Card className="gap-3">
      <Text variant="heading">History</Text>
      {reviews.length === 0 && <Text tone="muted">Submissions and reviews appear here.</Text>}
      {reviews.map(review => {
        const { label, icon, tone } = HISTORY_STYLES[review.action];
        return (
          <View key={review.id} className="flex-row gap-3">
            <IconTile icon={icon} tone={tone} />
            <View className="flex-1">
              <Text className="font-medium">{`${label} by ${getMemberName(review.authorId)}`}</Text>
              <Text variant="caption">{formatDateTime(review.createdAt)}</Text>
              {review.comment !== null && <Text className="pt-1">{review.comment}</Text>}
            </View>
          </View>
        );
      })}
    </Card>
  );
}
