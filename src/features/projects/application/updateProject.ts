import { commitOperations, updateRecord, type OperationPayload } from '@/features/sync';
import type { Database } from '@/shared/database/Database';
import type { Project } from '@/shared/database/schema/projects';

export type ProjectFields = OperationPayload<'projects.update'>;

const STATUS_VERBS = { active: 'Reopen', closed: 'Close' };

/** Queues only the fields that differ from `project`, so that another device's edits to the rest survive. */
export async function updateProject(
  database: Database,
  project: Project,
  fields: ProjectFields,
): Promise<void> {
  const changedEntries = Object.entries(fields).filter(
    ([name, value]) => value !== project[name as keyof ProjectFields],
  );
  if (changedEntries.length === 0) {
    return;
  }
  const payload: ProjectFields = Object.fromEntries(changedEntries);
  await commitOperations(database, [
    {
      kind: 'projects.update',
      projectId: project.id,
      recordId: project.id,
      payload,
      summary: `${payload.status ? STATUS_VERBS[payload.status] : 'Edit'} project ${project.name}`,
      changes: [updateRecord('projects', project.id, payload)],
    },
  ]);
}
