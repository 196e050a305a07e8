import { View } from 'react-native';

import { ChecklistProgress } from '@/features/checklists';
import { CheckoutProgress, useControllerPoints } from '@/features/points';
import { useMembers } from '@/features/projects';
import { formatDate } from '@/shared/domain/calendarDates';
import { joinDetails } from '@/shared/domain/text';
import { Card, mergeClasses, Panel, Text, useIsWide } from '@/shared/ui';

import type { ControllerDetailModel } from '../hooks/useControllerDetail';
import { ControllerActions } from './ControllerActions';

const PROGRESS_PANEL_CLASS = 'min-w-56 flex-1 border border-border bg-background py-3';
const MAX_NARROW_FACT_LENGTH = 28;

function Fact({
  label,
  value,
  isCode = false,
}: {
  label: string;
  value: string | number | null;
  isCode?: boolean;
}) {
  const isMissing = value === null || value === '';
  const isLong = String(value).length > MAX_NARROW_FACT_LENGTH;
  const [narrowClass, doubleClass] = useIsWide()
    ? ['w-1/4 min-w-[140px]', 'w-1/2']
    : ['w-1/2', 'w-full'];
  return (
    <View className={mergeClasses('pr-3', isLong ? doubleClass : narrowClass)}>
      <Text variant="overline">{label}</Text>
      <Text
        selectable
        tone={isMissing ? 'muted' : undefined}
        className={isCode && !isMissing ? 'font-mono text-[15px]' : 'font-medium text-[15px]'}
      >
        {isMissing ? '—' : value}
      </Text>
    </View>
  );
}

export function ControllerSummaryCard({ model }: { model: ControllerDetailModel }) {
  const { controller, summary } = model;
  const { getMemberName } = useMembers();
  const points = useControllerPoints(controller.id).data?.points;

  return (
    <Card className="gap-4">
      <View className="flex-row flex-wrap gap-y-3">
        <Fact label="Model" value={controller.model} />
        <Fact label="Device instance" value={controller.deviceInstance} isCode />
        <Fact
          label="Address"
          value={joinDetails(
            controller.ipAddress,
            controller.macAddress !== null && `MAC ${controller.macAddress}`,
          )}
          isCode
        />
        <Fact label="Network" value={controller.networkNumber} isCode />
        <Fact label="Location" value={joinDetails(controller.floor, controller.location)} />
        <Fact label="Label" value={controller.labelCode} isCode />
        <Fact
          label="Assigned to"
          value={controller.assigneeId && getMemberName(controller.assigneeId)}
        />
        <Fact label="Due" value={controller.dueDate && formatDate(controller.dueDate)} />
      </View>
      <View className="flex-row flex-wrap gap-3">
        <Panel className={PROGRESS_PANEL_CLASS}>
          <ChecklistProgress summary={summary} labelLength="long" />
        </Panel>
        <Panel className={PROGRESS_PANEL_CLASS}>
          {points && <CheckoutProgress points={points} labelLength="long" />}
        </Panel>
      </View>
      <ControllerActions model={model} />
    </Card>
  );
}
