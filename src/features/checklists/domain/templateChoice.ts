import type { Controller } from '@/shared/database/schema/controllers';
import { deriveDefaultTemplateId } from '@/shared/domain/recordIds';

const GENERIC_TEMPLATE_KEY = 'generic';
const EQUIPMENT_PATTERNS = [
  { key: 'vav', pattern: /(^|[^a-z])vav([^a-z]|$)|variable air volume/i },
  { key: 'air-handler', pattern: /(^|[^a-z])(ahu|rtu|mau|doas)([^a-z]|$)|air.?handl/i },
];

/** Chooses the template of a controller that has none. The name counts only without an equipment type. */
export function getDefaultTemplateKey({
  name,
  equipmentType,
}: Pick<Controller, 'name' | 'equipmentType'>): string {
  const text = equipmentType || name;
  return EQUIPMENT_PATTERNS.find(({ pattern }) => pattern.test(text))?.key ?? GENERIC_TEMPLATE_KEY;
}

/** Returns the first of the controller's own, matching and generic templates that is in `templates`. */
export function chooseTemplate<Template extends { id: string }>(
  controller: Pick<Controller, 'projectId' | 'name' | 'equipmentType' | 'checklistTemplateId'>,
  templates: readonly Template[],
): Template | null {
  const findTemplate = (id: string | null) => templates.find(template => template.id === id);
  return (
    findTemplate(controller.checklistTemplateId) ??
    findTemplate(
      deriveDefaultTemplateId(controller.projectId, getDefaultTemplateKey(controller)),
    ) ??
    findTemplate(deriveDefaultTemplateId(controller.projectId, GENERIC_TEMPLATE_KEY)) ??
    null
  );
}
