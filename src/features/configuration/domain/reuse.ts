import type { ChecklistItemTemplate, ChecklistTemplate } from '@/shared/database/schema/checklists';
import { MAX_TEMPLATE_NAME_LENGTH } from '@/shared/domain/configurationLimits';
import { truncateText } from '@/shared/domain/text';

import type { ImportedConfiguration } from './configuration';
import { getControllerFields, getPointFields } from './exportConfiguration';
import type { ProjectConfiguration } from './planImport';

export interface TemplateWithItems extends ChecklistTemplate {
  /** In their order, without removed items. */
  items: ChecklistItemTemplate[];
}

export interface TemplateCopy {
  source: TemplateWithItems;
  name: string;
  /** Set if the project already has an equal template, which is used instead of a new copy. */
  existingId?: string;
}

/** Presents another project as an import source. Results and assignments are left out. */
export function convertProjectToSource(
  tableName: string,
  project: ProjectConfiguration,
): ImportedConfiguration {
  const instancesById = new Map(
    project.controllers.map(({ id, deviceInstance }) => [id, deviceInstance]),
  );
  return {
    controllers: project.controllers.map((controller, index) => ({
      tableName,
      row: index + 1,
      fields: getControllerFields(controller),
    })),
    points: project.points.flatMap((point, index) => {
      const deviceInstance = instancesById.get(point.controllerId);
      // A point can be pulled before its controller.
      return deviceInstance === undefined
        ? []
        : [{ tableName, row: index + 1, deviceInstance, fields: getPointFields(point) }];
    }),
    ignoredCount: 0,
    errors: [],
  };
}

/** Leaves out the document page, since documents belong to their project. */
function getItemFields(item: ChecklistItemTemplate) {
  const { label, type, unit, isRequired, instructions, minValue, maxValue } = item;
  return { label, type, unit, isRequired, instructions, minValue, maxValue };
}

/** A template whose name is taken by a different one is copied as "VAV box (Tower A)". */
export function planTemplateCopies(
  sourceProjectName: string,
  sourceTemplates: readonly TemplateWithItems[],
  projectTemplates: readonly TemplateWithItems[],
): TemplateCopy[] {
  const serializeItems = ({ items }: TemplateWithItems): string =>
    JSON.stringify(items.map(getItemFields));
  return sourceTemplates.map(source => {
    const qualifiedName = truncateText(
      `${source.name} (${sourceProjectName})`,
      MAX_TEMPLATE_NAME_LENGTH,
    );
    const namesakes = projectTemplates.filter(
      ({ name }) => name === source.name || name === qualifiedName,
    );
    const existing = namesakes.find(
      template => serializeItems(template) === serializeItems(source),
    );
    return {
      source,
      name: namesakes.length > 0 ? qualifiedName : source.name,
      existingId: existing?.id,
    };
  });
}
