import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

import { PUNCH_PRIORITY_LABELS, PUNCH_STATUS_LABELS } from '@/features/punch';
import { OPEN_PUNCH_STATUSES, type PunchItem } from '@/shared/database/schema/punch';
import { formatObjectIdentifier } from '@/shared/domain/objectTypes';
import { formatCount, joinDetails } from '@/shared/domain/text';

import { createCell, createColumns, formatReportTime } from '../domain/cells';
import type { Row, Section } from '../domain/reportDocument';
import { STYLES } from '../domain/textStyles';
import type { Snapshot } from '../infrastructure/snapshotRepository';

const PUNCH_COLUMNS = createColumns({
  'No.': 38,
  Item: 218,
  Controller: 110,
  Priority: 50,
  Status: 60,
  'Assigned to': 88,
  Due: 62,
  Raised: 94,
});
const COMMAND_COLUMNS = createColumns({
  Object: 64,
  Point: 162,
  Controller: 130,
  Value: 100,
  Priority: 50,
  'Commanded by': 120,
  Time: 94,
});

const PRIORITY_STYLES = {
  low: STYLES.body,
  medium: STYLES.body,
  high: STYLES.warning,
  critical: STYLES.destructive,
};

const SIGNATURE_SECTION: Section = {
  title: 'Signatures',
  summary: 'Technician and witness',
  signatures: {
    statement: 'We confirm that this report is an accurate record of the work at the time shown.',
    signerRoles: ['Technician', 'Witness'],
  },
};

/** An item has no number until it has synced. */
export function formatPunchReference({ number }: PunchItem): string {
  return number === null ? 'New' : `#${number}`;
}

export function buildClosingSections(snapshot: Snapshot): Section[] {
  const controllerNames = new Map(
    snapshot.controllers.map(controller => [controller.id, controller.name]),
  );
  return [
    buildOpenPunchSection(snapshot, controllerNames),
    buildHeldCommandSection(snapshot, controllerNames),
    SIGNATURE_SECTION,
  ];
}

function buildOpenPunchSection(snapshot: Snapshot, controllerNames: Map<string, string>): Section {
  const pointsById = new Map(snapshot.points.map(({ point }) => [point.id, point]));

  function buildRow(item: PunchItem): Row {
    const point = item.pointId ? pointsById.get(item.pointId) : undefined;
    return {
      cells: [
        createCell(formatPunchReference(item), STYLES.identifier),
        createCell(item.title, STYLES.strong, item.description),
        createCell(
          item.controllerId && controllerNames.get(item.controllerId),
          STYLES.body,
          point && joinDetails(formatObjectIdentifier(point), point.name),
        ),
        createCell(PUNCH_PRIORITY_LABELS[item.priority], PRIORITY_STYLES[item.priority]),
        createCell(PUNCH_STATUS_LABELS[item.status]),
        createCell(
          item.assigneeId && snapshot.memberNames.get(item.assigneeId),
          STYLES.body,
          item.trade,
        ),
        createCell(item.dueDate && format(parseISO(item.dueDate), 'MMM d, yyyy')),
        createCell(
          snapshot.memberNames.get(item.createdById),
          STYLES.body,
          formatReportTime(item.createdAt),
        ),
      ],
    };
  }

  const rows = snapshot.punchItems
    .filter(item => OPEN_PUNCH_STATUSES.includes(item.status))
    .map(buildRow);
  return {
    title: 'Open punch items',
    summary: rows.length > 0 ? formatCount(rows.length, 'item') : 'None',
    tables: [{ columns: PUNCH_COLUMNS, rows }],
  };
}

function buildHeldCommandSection(
  snapshot: Snapshot,
  controllerNames: Map<string, string>,
): Section {
  const rows = snapshot.heldCommands.map(command => ({
    cells: [
      createCell(formatObjectIdentifier(command), STYLES.identifier),
      createCell(command.pointName, STYLES.strong),
      createCell(controllerNames.get(command.controllerId)),
      createCell(command.valueText, STYLES.warning),
      createCell(command.priority?.toString()),
      createCell(snapshot.memberNames.get(command.recordedById)),
      createCell(formatReportTime(command.recordedAt)),
    ],
  }));
  return {
    title: 'Values still commanded',
    summary: rows.length > 0 ? `${formatCount(rows.length, 'test value')} not released` : 'None',
    tables: [{ columns: COMMAND_COLUMNS, rows }],
  };
}
