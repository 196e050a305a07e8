import { View } from 'react-native';

import { calculatePercent } from '@/shared/domain/progress';
import { formatNumber } from '@/shared/domain/text';
import {
  Badge,
  Card,
  mergeClasses,
  ProgressRing,
  Text,
  useIsWide,
  type ColorName,
} from '@/shared/ui';

import type { ProjectTotals } from '../domain/projectTotals';
import type { PunchSummary } from '../infrastructure/punchSummaryRepository';

interface ProgressCardProps {
  label: string;
  completedCount: number;
  totalCount: number;
  /** Follows the counts: "40 of 84 approved". */
  suffix?: string;
  detail: string;
  color: ColorName;
}

function ProgressCard({
  label,
  completedCount,
  totalCount,
  suffix = '',
  detail,
  color,
}: ProgressCardProps) {
  const isWide = useIsWide();
  const textClass = !isWide && 'text-center';
  return (
    <Card
      role="group"
      aria-label={label}
      className={mergeClasses('flex-1 items-center', isWide ? 'flex-row gap-5' : 'gap-3 px-3 py-4')}
    >
      <ProgressRing
        percent={calculatePercent(completedCount, totalCount)}
        color={color}
        size={isWide ? 104 : 88}
      />
      <View className="shrink gap-0.5">
        <Text variant="overline" className={mergeClasses(textClass)}>
          {label}
        </Text>
        <Text className={mergeClasses('font-bold', isWide && 'text-lg', textClass)}>
          {totalCount === 0
            ? 'None yet'
            : `${formatNumber(completedCount)} of ${formatNumber(totalCount)}${suffix}`}
        </Text>
        {totalCount > 0 && (
          <Text variant="caption" className={mergeClasses(textClass)}>
            {detail}
          </Text>
        )}
      </View>
    </Card>
  );
}

function PunchCard({
  summary,
  isColumn,
}: {
  summary: PunchSummary | undefined;
  isColumn: boolean;
}) {
  const { criticalCount = 0, overdueCount = 0, otherCount = 0 } = summary ?? {};
  return (
    <Card
      role="group"
      aria-label="Punch list"
      className={isColumn ? 'flex-1 justify-center gap-2' : 'flex-row items-center gap-4 py-4'}
    >
      <View className="gap-1">
        <Text variant="overline">Punch list</Text>
        <Text tone="muted">
          <Text className="font-bold text-4xl">
            {summary ? formatNumber(summary.openCount) : '—'}
          </Text>{' '}
          open
        </Text>
      </View>
      <View
        className={mergeClasses('flex-row flex-wrap gap-1.5', !isColumn && 'flex-1 justify-end')}
      >
        {criticalCount > 0 && (
          <Badge tone="destructive" label={`${formatNumber(criticalCount)} critical`} />
        )}
        {overdueCount > 0 && (
          <Badge tone="warning" label={`${formatNumber(overdueCount)} overdue`} />
        )}
        {otherCount > 0 && criticalCount + overdueCount > 0 && (
          <Badge label={`${formatNumber(otherCount)} other`} />
        )}
      </View>
    </Card>
  );
}

export function SummaryCards({
  totals,
  punchSummary,
}: {
  totals: ProjectTotals;
  punchSummary: PunchSummary | undefined;
}) {
  const hasThreeColumns = useIsWide('twoPanes');
  const gapClass = useIsWide() ? 'gap-4' : 'gap-3';
  const punchCard = <PunchCard summary={punchSummary} isColumn={hasThreeColumns} />;
  return (
    <View className={gapClass}>
      <View className={mergeClasses('flex-row', gapClass)}>
        <ProgressCard
          label="Installed"
          completedCount={totals.approvedCount}
          totalCount={totals.controllerCount}
          suffix=" approved"
          detail={`${formatNumber(totals.submittedCount)} waiting for review`}
          color="primary"
        />
        <ProgressCard
          label="Points checked"
          completedCount={totals.passCount + totals.naCount}
          totalCount={totals.pointCount}
          detail={`${formatNumber(totals.passCount)} pass · ${formatNumber(totals.naCount)} N/A`}
          color="success"
        />
        {hasThreeColumns && punchCard}
      </View>
      {!hasThreeColumns && punchCard}
    </View>
  );
}
