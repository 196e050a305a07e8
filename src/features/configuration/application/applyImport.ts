import { v4 as uuidV4 } from 'uuid';

import {
  createRecord,
  deleteRecord,
  enqueueOperations,
  type OperationDraft,
  updateRecord,
} from '@/features/sync';
import type { Database, Queryable } from '@/shared/database/Database';
import { groupBy } from '@/shared/domain/collections';
import { formatCount } from '@/shared/domain/text';
import { UserFacingError } from '@/shared/domain/UserFacingError';

import type { ImportedConfiguration } from '../domain/configuration';
import {
  buildControllerRow,
  buildPointRow,
  type ControllerRow,
  splitIntoPayloads,
} from '../domain/importRows';
import {
  getPlannedStatus,
  type ImportOptions,
  type ImportPlan,
  type PlannedController,
  type PlannedRecord,
  planImport,
} from '../domain/planImport';
import { groupByStatus, type RecordCounts } from '../domain/previewRows';
import { ignoreProgress, type ReportProgress, scaleProgress } from '../domain/progress';
import {
  hasRecordedCheckout,
  readProjectConfiguration,
} from '../infrastructure/configurationRepository';
import { copyTemplates } from './copyTemplates';

export interface ImportRequest {
  projectId: string;
  source: ImportedConfiguration;
  options: ImportOptions;
  /** For Reuse by a lead: the project whose checklist templates are copied. */
  templateSource?: { id: string; name: string };
}

export interface ImportResult {
  added: RecordCounts;
  updated: RecordCounts;
  removed: RecordCounts;
  templateCount: number;
  errorCount: number;
}

/** Shared by the operations of one import, which makes the queue send them in order. */
interface ImportScope {
  projectId: string;
  recordId: string;
}

/** Writes the records and their operations in one transaction: all of them, or none. */
export function applyImport(
  database: Database,
  { projectId, source, options, templateSource }: ImportRequest,
  reportProgress = ignoreProgress,
): Promise<ImportResult> {
  return database.runTransaction(async transaction => {
    if (options.mode === 'replace' && (await hasRecordedCheckout(transaction, projectId))) {
      throw new UserFacingError(
        'Checkout has started in this project, so it can’t be replaced. Choose Merge.',
      );
    }
    // A sync may have changed the project since the preview.
    const project = await readProjectConfiguration(
      transaction,
      projectId,
      scaleProgress(reportProgress, 0, 20),
    );
    const plan = await planImport(source, project, options, scaleProgress(reportProgress, 1, 20));
    const usedIds = new Set([...project.controllers, ...project.points].map(({ id }) => id));
    const scope = { projectId, recordId: uuidV4() };

    const controllerRows = new Map(
      plan.controllers.map(controller => [
        controller,
        buildControllerRow(controller, projectId, usedIds),
      ]),
    );
    const groups = groupByStatus(plan);
    await enqueueWithProgress(
      transaction,
      buildDrafts(scope, plan, controllerRows, usedIds),
      groups.new.items.length +
        groups.changed.items.length +
        plan.removedControllers.length +
        plan.removedPoints.length,
      fraction => reportProgress(0.1 + fraction * 0.9),
    );

    const newControllers = [...controllerRows]
      .filter(([{ existing }]) => !existing)
      .map(([, row]) => row);
    return {
      added: { controllerCount: groups.new.controllerCount, pointCount: groups.new.pointCount },
      updated: {
        controllerCount: groups.changed.controllerCount,
        pointCount: groups.changed.pointCount,
      },
      removed: {
        controllerCount: plan.removedControllers.length,
        pointCount: plan.removedPoints.length,
      },
      templateCount: templateSource
        ? await copyTemplates(transaction, { projectId, templateSource, newControllers })
        : 0,
      errorCount: plan.errors.length,
    };
  });
}

async function enqueueWithProgress(
  transaction: Queryable,
  drafts: Iterable<OperationDraft>,
  totalChangeCount: number,
  reportProgress: ReportProgress,
): Promise<void> {
  let changeCount = 0;
  for (const draft of drafts) {
    await enqueueOperations(transaction, [draft]);
    changeCount += draft.changes.length;
    await reportProgress(changeCount / totalChangeCount);
  }
}

/** Changed records come first, because a new record may take the instance that one of them leaves. */
function listWriteGroups<Item extends PlannedRecord<object, object>>(
  items: Item[],
): { isNew: boolean; items: Item[] }[] {
  const itemsByStatus = groupBy(items, getPlannedStatus);
  return [
    { isNew: false, items: itemsByStatus.get('changed') ?? [] },
    { isNew: true, items: itemsByStatus.get('new') ?? [] },
  ];
}

function* buildDrafts(
  scope: ImportScope,
  plan: ImportPlan,
  controllerRows: Map<PlannedController, ControllerRow>,
  usedIds: ReadonlySet<string>,
): Generator<OperationDraft> {
  const { projectId } = scope;
  const getControllerRow = (controller: PlannedController) =>
    controllerRows.get(controller) as ControllerRow;

  for (const { isNew, items } of listWriteGroups(plan.controllers)) {
    for (const rows of splitIntoPayloads(items, getControllerRow)) {
      yield {
        ...scope,
        kind: 'controllers.create',
        summary: `Import ${formatCount(rows.length, 'controller')}`,
        payload: { rows },
        changes: rows.map(row =>
          isNew
            ? createRecord('controllers', { ...row, projectId })
            : updateRecord('controllers', row.id, row),
        ),
      };
    }
  }
  for (const { isNew, items } of listWriteGroups(plan.points)) {
    for (const rows of splitIntoPayloads(items, point =>
      buildPointRow(point, getControllerRow(point.controller).id, usedIds),
    )) {
      yield {
        ...scope,
        kind: 'points.create',
        summary: `Import ${formatCount(rows.length, 'point')}`,
        payload: { rows },
        changes: rows.map(row =>
          isNew
            ? createRecord('points', { ...row, projectId })
            : updateRecord('points', row.id, row),
        ),
      };
    }
  }
  const removals = [
    ['points', 'point', plan.removedPoints],
    ['controllers', 'controller', plan.removedControllers],
  ] as const;
  for (const [tableName, noun, records] of removals) {
    for (const ids of splitIntoPayloads<{ id: string }, string>(records, ({ id }) => id)) {
      yield {
        ...scope,
        kind: `${tableName}.delete`,
        summary: `Replace: remove ${formatCount(ids.length, noun)}`,
        payload: { ids },
        changes: ids.map(id => deleteRecord(tableName, id)),
      };
    }
  }
}
