import { View } from 'react-native';

import { useMembers } from '@/features/projects';
import { useDatabaseQuery } from '@/shared/database/DatabaseContext';
import { pointChecks, type Point, type PointCheck } from '@/shared/database/schema/points';
import { formatDateTime } from '@/shared/domain/dates';
import { joinDetails } from '@/shared/domain/text';
import { Badge, Panel, QueryBoundary, Sheet, Text } from '@/shared/ui';

import { CHECK_STATUS_LABELS, formatPointValue } from '../domain/verdict';
import { listPointHistory } from '../infrastructure/pointRepository';
import { CheckStatusIcon } from './CheckStatusIcon';
import { StrokeStepList } from './StrokeStepList';

function HistoryEntry({ check, units }: { check: PointCheck; units: string | null }) {
  const { getMemberName } = useMembers();
  const statusLabel = CHECK_STATUS_LABELS[check.checkStatus];
  const readings = joinDetails(
    check.observedValue && `Observed ${formatPointValue(check.observedValue, units)}`,
    check.liveValue && `Controller ${check.liveValue}`,
    check.liveValue && check.tolerance,
  );
  return (
    <View role="listitem" className="flex-row gap-3">
      <CheckStatusIcon status={check.checkStatus} />
      <View className="flex-1 gap-1">
        <View className="flex-row flex-wrap items-center gap-2">
          <Text variant="strong">
            {check.isUndo ? `Undone, back to ${statusLabel}` : statusLabel}
          </Text>
          {!check.isApplied && <Badge tone="warning" label="Another verdict came first" />}
        </View>
        <Text variant="caption">
          {joinDetails(getMemberName(check.checkedById), formatDateTime(check.checkedAt))}
        </Text>
        {!check.isUndo && (
          <>
            {[readings, check.naReason, check.note].filter(Boolean).map((text, index) => (
              <Text key={index} className="text-sm">
                {text}
              </Text>
            ))}
            {check.steps && <StrokeStepList steps={check.steps} />}
          </>
        )}
      </View>
    </View>
  );
}

export function PointHistorySheet({ point, onClose }: { point: Point; onClose: () => void }) {
  const query = useDatabaseQuery({
    queryKey: ['pointHistory', point.id],
    tables: [pointChecks],
    read: reader => listPointHistory(reader, point.id),
  });
  return (
    <Sheet title={`History of ${point.name}`} onClose={onClose}>
      <QueryBoundary query={query}>
        {checks =>
          checks.length === 0 ? (
            <Panel>
              <Text tone="muted">
                No verdict yet. Each Pass, Fail and N/A is kept here with its readings.
              </Text>
            </Panel>
          ) : (
            checks.map(check => <HistoryEntry key={check.id} check={check} units={point.units} />)
          )
        }
      </QueryBoundary>
    </Sheet>
  );
}
