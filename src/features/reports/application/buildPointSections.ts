import type { CheckStatus, StrokeStep } from '@/shared/database/schema/points';
import { groupBy } from '@/shared/domain/collections';
import { formatObjectIdentifier } from '@/shared/domain/objectTypes';
import { formatCount, formatNumber, joinDetails } from '@/shared/domain/text';

import { createCell, createColumns, formatReportTime, listControllerFacts } from '../domain/cells';
import type { Cell, Row, Section } from '../domain/reportDocument';
import { STYLES } from '../domain/textStyles';
import type { Snapshot } from '../infrastructure/snapshotRepository';
import { formatPunchReference } from './buildClosingSections';

type CheckedPoint = Snapshot['points'][number];

const POINT_COLUMNS = createColumns({
  Object: 64,
  Point: 130,
  Status: 56,
  Expected: 56,
  Observed: 56,
  Live: 50,
  Units: 44,
  Tolerance: 56,
  'Checked by': 76,
  Time: 94,
  Punch: 38,
});

const STATUS_CELLS: Record<CheckStatus, Cell> = {
  pass: createCell('Pass', STYLES.success),
  fail: createCell('Fail', STYLES.destructive),
  na: createCell('N/A', STYLES.strong),
  unchecked: createCell('Unchecked', STYLES.muted),
};

const SUMMARY_LABELS: Record<CheckStatus, string> = {
  pass: 'pass',
  fail: 'fail',
  na: 'N/A',
  unchecked: 'unchecked',
};

export function buildPointSections(snapshot: Snapshot): Section[] {
  const pointsByController = groupBy(snapshot.points, ({ point }) => point.controllerId);
  const punchItemsByPoint = groupBy(snapshot.punchItems, item => item.pointId);

  function buildRow({ point, check }: CheckedPoint): Row {
    const notes = [
      point.naReason && `N/A reason: ${point.naReason}`,
      check?.steps?.length && `Stroke test: ${joinDetails(...check.steps.map(describeStep))}`,
      check?.note && `Note: ${check.note}`,
    ];
    return {
      cells: [
        createCell(formatObjectIdentifier(point), STYLES.identifier),
        createCell(point.name, STYLES.strong, point.description),
        STATUS_CELLS[point.checkStatus],
        createCell(point.expectedValue),
        createCell(point.observedValue),
        createCell(removeUnits(point.liveValue, point.units)),
        createCell(point.units),
        createCell(check?.tolerance ?? point.tolerance),
        createCell(point.checkedById && snapshot.memberNames.get(point.checkedById)),
        createCell(point.checkedAt && formatReportTime(point.checkedAt)),
        createCell(punchItemsByPoint.get(point.id)?.map(formatPunchReference).join(', ')),
      ],
      notes: notes.filter((note): note is string => Boolean(note)),
    };
  }

  return snapshot.controllers.map(controller => {
    const points = pointsByController.get(controller.id) ?? [];
    return {
      title: controller.name,
      summary: summarizePoints(points),
      facts: listControllerFacts(controller),
      tables: [
        {
          columns: POINT_COLUMNS,
          rows: points.map(buildRow),
          emptyText: 'This controller has no points.',
        },
      ],
    };
  });
}

/** A live value is recorded with its units, which have their own column. */
function removeUnits(value: string | null, units: string | null): string | null {
  const suffix = ` ${units}`;
  return units && value?.endsWith(suffix) ? value.slice(0, -suffix.length) : value;
}

function summarizePoints(points: CheckedPoint[]): string {
  const statusCounts = Object.entries(SUMMARY_LABELS).map(([status, label]) => {
    const count = points.filter(({ point }) => point.checkStatus === status).length;
    return count > 0 && `${formatNumber(count)} ${label}`;
  });
  return joinDetails(formatCount(points.length, 'point'), ...statusCounts);
}

function describeStep({ label, isConfirmed, liveValue }: StrokeStep): string {
  const result = `${label} ${isConfirmed ? 'confirmed' : 'not confirmed'}`;
  return liveValue ? `${result} (live ${liveValue})` : result;
}
