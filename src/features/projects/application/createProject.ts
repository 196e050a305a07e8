import { v4 as uuidV4 } from 'uuid';

import type { Account } from '@/features/auth';
import { commitOperations, createRecord } from '@/features/sync';
import type { Database } from '@/shared/database/Database';
import { buildDefaultTemplateRows } from '@/shared/domain/defaultTemplates';
import { deriveMemberId } from '@/shared/domain/recordIds';

import type { ProjectFormValues } from '../domain/projectForm';

/** Creates a project with account as its lead, and returns its ID. */
export async function createProject(
  database: Database,
  account: Account,
  values: ProjectFormValues,
): Promise<string> {
  const projectId = uuidV4();
  const { templates, items } = buildDefaultTemplateRows(projectId);
  await commitOperations(database, [
    {
      kind: 'projects.create',
      projectId,
      recordId: projectId,
      payload: values,
      summary: `Create project ${values.name}`,
      changes: [
        createRecord('projects', { id: projectId, ...values, createdAt: new Date().toISOString() }),
        createRecord('projectMembers', {
          id: deriveMemberId(projectId, account.id),
          projectId,
          userId: account.id,
          role: 'lead',
          displayName: account.displayName,
          email: account.email,
        }),
        ...templates.map(template => createRecord('checklistTemplates', template)),
        ...items.map(item => createRecord('checklistItemTemplates', item)),
      ],
    },
  ]);
  return projectId;
}
