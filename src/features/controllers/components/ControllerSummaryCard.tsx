import Cable from 'lucide-react-native/icons/cable';
import ListChecks from 'lucide-react-native/icons/list-checks';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import Pencil from 'lucide-react-native/icons/pencil';
import ScanSearch from 'lucide-react-native/icons/scan-search';
import UserRoundPen from 'lucide-react-native/icons/user-round-pen';
import Wifi from 'lucide-react-native/icons/wifi';
import { View } from 'react-native';

import { ChecklistProgressBar } from '@/features/checklists';
import { useMembers } from '@/features/projects';
import { formatDate } from '@/shared/domain/calendarDates';
import { formatCount, joinDetails } from '@/shared/domain/text';
import { useProjectNavigation } from '@/shared/navigation/routes';
import { Badge, Button, Card, Panel, ProgressBar, Text, useIsWide } from '@/shared/ui';

import type { ControllerDetailModel } from '../hooks/useControllerDetail';
import { useControllerPoints } from '../hooks/useControllerPoints';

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
  return (
    <View className={useIsWide() ? 'w-1/4 min-w-[140px] pr-3' : 'w-1/2 pr-2'}>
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
  const { controller, summary, can } = model;
  const navigation = useProjectNavigation();
  const { getMemberName } = useMembers();
  const { data: points = [] } = useControllerPoints(controller.id);
  const completedCount = points.filter(
    ({ checkStatus }) => checkStatus === 'pass' || checkStatus === 'na',
  ).length;
  const failCount = points.filter(({ checkStatus }) => checkStatus === 'fail').length;
  const params = { controllerId: controller.id };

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
        <Panel className="min-w-56 flex-1 gap-2 border border-border bg-background py-3">
          <View className="min-h-7 flex-row flex-wrap items-center justify-between gap-x-2">
            <Text variant="label">
              {summary.answeredCount} of {formatCount(summary.itemCount, 'item')} answered
            </Text>
            {summary.failingCount > 0 && (
              <Badge label={formatCount(summary.failingCount, 'problem')} tone="warning" />
            )}
          </View>
          <ChecklistProgressBar summary={summary} />
        </Panel>
        <Panel className="min-w-56 flex-1 gap-2 border border-border bg-background py-3">
          <View className="min-h-7 flex-row flex-wrap items-center justify-between gap-x-2">
            <Text variant="label">
              {points.length === 0
                ? 'No points yet'
                : `${completedCount} of ${formatCount(points.length, 'point')} complete`}
            </Text>
            {failCount > 0 && <Badge label={`${failCount} failed`} tone="destructive" />}
          </View>
          <ProgressBar
            label="Point progress"
            totalCount={points.length}
            segments={[
              { count: completedCount, color: 'success' },
              { count: failCount, color: 'destructive' },
            ]}
          />
        </Panel>
      </View>
      <View className="flex-row flex-wrap gap-2">
        {points.length > 0 && (
          <Button
            label="Point checkout"
            icon={ListChecks}
            variant="secondary"
            className="grow px-3"
            onPress={() => navigation.navigate('PointCheckout', params)}
          />
        )}
        {can('commandPoint') && (
          <Button
            label="Connect"
            icon={Wifi}
            variant="secondary"
            className="grow px-3"
            onPress={() => navigation.navigate('LiveController', params)}
          />
        )}
        <Button
          label="Audit"
          icon={ScanSearch}
          variant="secondary"
          className="grow px-3"
          onPress={() => navigation.navigate('ControllerAudit', params)}
        />
        <Button
          label="Ask"
          icon={MessageSquareText}
          variant="secondary"
          className="grow px-3"
          onPress={() => navigation.navigate('Assistant', params)}
        />
        {can('assignWork') && (
          <Button
            label="Assign"
            icon={UserRoundPen}
            variant="secondary"
            className="grow px-3"
            onPress={() => model.openSheet('assign')}
          />
        )}
        {can('editConfiguration') && (
          <Button
            label="Edit"
            icon={Pencil}
            variant="secondary"
            className="grow px-3"
            onPress={() => model.openSheet('edit')}
          />
        )}
        {can('editConfiguration') && (
          <Button
            label="Edit points"
            icon={Cable}
            variant="secondary"
            className="grow px-3"
            onPress={() => navigation.navigate('ControllerPoints', params)}
          />
        )}
      </View>
    </Card>
  );
}
