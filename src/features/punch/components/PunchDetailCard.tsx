import Activity from 'lucide-react-native/icons/activity';
import ClipboardX from 'lucide-react-native/icons/clipboard-x';
import Cpu from 'lucide-react-native/icons/cpu';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState } from 'react';
import { View } from 'react-native';

import { PhotoStrip } from '@/features/photos';
import { formatDate } from '@/shared/domain/calendarDates';
import { formatObjectIdentifier } from '@/shared/domain/objectTypes';
import { joinDetails } from '@/shared/domain/text';
import {
  Card,
  FormScrollView,
  IconButton,
  MenuRow,
  Panel,
  QueryBoundary,
  StateMessage,
  Text,
} from '@/shared/ui';

import { describePunchOrigin } from '../domain/labels';
import { usePunchDetail, usePunchDetailQuery } from '../hooks/usePunchDetail';
import type { PunchDetail } from '../infrastructure/punchQueries';
import { CommentComposer } from './CommentComposer';
import { PunchBadges } from './PunchBadges';
import { PunchFormSheet } from './PunchFormSheet';
import { PunchStatusActions } from './PunchStatusActions';
import { PunchTimeline } from './PunchTimeline';

function LabeledValue({
  label,
  value,
  emptyText,
}: {
  label: string;
  value: string | null;
  emptyText: string;
}) {
  return (
    <View className="max-w-full grow gap-0.5">
      <Text variant="overline">{label}</Text>
      <Text tone={value ? undefined : 'muted'} className="font-medium text-[15px]">
        {value ?? emptyText}
      </Text>
    </View>
  );
}

function PunchDetailContent({ detail }: { detail: PunchDetail }) {
  const { item, controller, point, timeline } = detail;
  const model = usePunchDetail(detail);
  const [isEditing, setIsEditing] = useState(false);

  return (
    <>
      <FormScrollView contentContainerClassName="gap-4 p-5">
        <View className="gap-2">
          <View className="flex-row items-start gap-3">
            <View className="flex-1 gap-1">
              <Text variant="overline">{describePunchOrigin(item)}</Text>
              <Text variant="heading" selectable className="text-xl">
                {item.title}
              </Text>
            </View>
            {model.canEdit && (
              <IconButton label="Edit item" icon={Pencil} onPress={() => setIsEditing(true)} />
            )}
          </View>
          <PunchBadges item={item} />
        </View>
        {item.description !== '' && (
          <Text selectable className="text-[15px]">
            {item.description}
          </Text>
        )}
        <PhotoStrip
          owner={{
            projectId: item.projectId,
            ownerType: 'punch',
            ownerId: item.id,
            name: item.title,
          }}
          isReadOnly={!model.canEdit}
        />
        <Panel className="flex-row flex-wrap gap-x-5 gap-y-3">
          <LabeledValue
            label="Assignee"
            value={item.assigneeId && model.getMemberName(item.assigneeId)}
            emptyText="Unassigned"
          />
          <LabeledValue label="Trade" value={item.trade} emptyText="Not set" />
          <LabeledValue
            label="Due"
            value={item.dueDate && formatDate(item.dueDate)}
            emptyText="No date"
          />
        </Panel>
        {controller && (
          <View className="flex-row flex-wrap gap-x-6">
            <View className="min-w-60 flex-1">
              <MenuRow
                icon={Cpu}
                label={controller.name}
                description={joinDetails('Controller', controller.location)}
                onPress={() => model.openController(controller.id)}
              />
            </View>
            {point && (
              <View className="min-w-60 flex-1">
                <MenuRow
                  icon={Activity}
                  label={point.name}
                  description={joinDetails(
                    `Point ${formatObjectIdentifier(point)}`,
                    point.description,
                  )}
                  onPress={() => model.openPoint(point)}
                />
              </View>
            )}
          </View>
        )}
        <Text variant="heading" className="border-t border-border pt-4">
          Activity
        </Text>
        <PunchTimeline entries={timeline} getMemberName={model.getMemberName} />
        {model.canComment && <CommentComposer punchItemId={item.id} />}
      </FormScrollView>
      <PunchStatusActions model={model} point={point} />
      {isEditing && <PunchFormSheet punchItemId={item.id} onClose={() => setIsEditing(false)} />}
    </>
  );
}

export function PunchDetailCard({ punchItemId }: { punchItemId: string }) {
  const query = usePunchDetailQuery(punchItemId);
  return (
    <Card role="region" aria-label="Punch item" className="flex-1 overflow-hidden p-0">
      <QueryBoundary query={query}>
        {detail =>
          detail ? (
            <PunchDetailContent key={punchItemId} detail={detail} />
          ) : (
            <StateMessage
              icon={ClipboardX}
              tone="neutral"
              title="Item not found"
              message="It is no longer in this project. Choose another from the punch list."
            />
          )
        }
      </QueryBoundary>
    </Card>
  );
}
