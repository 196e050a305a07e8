import { v4 as uuidV4 } from 'uuid';

import { buildTemplateDraft, chooseTemplate } from '@/features/checklists';
import { enqueueOperations, updateRecord } from '@/features/sync';
import type { Queryable } from '@/shared/database/Database';
import { groupBy } from '@/shared/domain/collections';
import { formatCount } from '@/shared/domain/text';

import { type ControllerRow, splitIntoPayloads } from '../domain/importRows';
import { planTemplateCopies } from '../domain/reuse';
import { listControllers, listTemplates } from '../infrastructure/configurationRepository';

interface TemplateCopyRequest {
  projectId: string;
  templateSource: { id: string; name: string };
  newControllers: ControllerRow[];
}

/** Gives each new controller the checklist that it has in the source. Returns the number of new templates. */
export async function copyTemplates(
  transaction: Queryable,
  { projectId, templateSource, newControllers }: TemplateCopyRequest,
): Promise<number> {
  const sourceTemplates = await listTemplates(transaction, templateSource.id);
  const copies = planTemplateCopies(
    templateSource.name,
    sourceTemplates,
    await listTemplates(transaction, projectId),
  ).map(copy => ({ ...copy, id: copy.existingId ?? uuidV4() }));
  const newCopies = copies.filter(copy => !copy.existingId);
  await enqueueOperations(
    transaction,
    newCopies.map(({ id, name, source }) =>
      buildTemplateDraft(id, {
        projectId,
        name,
        // Documents belong to their project.
        copiedItems: source.items.map(item => ({ ...item, documentId: null, documentPage: null })),
      }),
    ),
  );

  const sourceControllers = await listControllers(transaction, templateSource.id);
  const templateIdsByInstance = new Map(
    sourceControllers.map(controller => [
      controller.deviceInstance,
      chooseTemplate(controller, sourceTemplates)?.id,
    ]),
  );
  const controllersByTemplate = groupBy(newControllers, ({ deviceInstance }) =>
    templateIdsByInstance.get(deviceInstance),
  );
  for (const { id: checklistTemplateId, source } of copies) {
    for (const ids of splitIntoPayloads(
      controllersByTemplate.get(source.id) ?? [],
      ({ id }) => id,
    )) {
      await enqueueOperations(transaction, [
        {
          kind: 'controllers.update',
          projectId,
          recordId: checklistTemplateId,
          summary: `Set the checklist of ${formatCount(ids.length, 'controller')}`,
          payload: { ids, checklistTemplateId },
          changes: ids.map(id => updateRecord('controllers', id, { checklistTemplateId })),
        },
      ]);
    }
  }
  return newCopies.length;
}
