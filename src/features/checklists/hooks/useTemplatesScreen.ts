import { useState } from 'react';

import { useProject } from '@/features/projects';
import { useDatabaseQuery } from '@/shared/database/DatabaseContext';
import { useIsWide } from '@/shared/ui';

import { CHECKLIST_TABLES } from '../infrastructure/checklistRepository';
import { listTemplateOverviews } from '../infrastructure/listTemplateOverviews';

export function useTemplatesScreen(templateId: string | undefined) {
  const { project, can } = useProject();
  const hasTwoPanes = useIsWide('twoPanes');
  const [isCreating, setIsCreating] = useState(false);
  const query = useDatabaseQuery({
    queryKey: ['templateOverviews', project.id],
    tables: CHECKLIST_TABLES,
    read: reader => listTemplateOverviews(reader, project.id),
  });
  const templates = query.data ?? [];

  return {
    project,
    query,
    hasTwoPanes,
    isEditable: can('editTemplates'),
    selectedTemplate:
      templates.find(({ id }) => id === templateId) ?? (hasTwoPanes ? templates[0] : undefined),
    isCreating,
    setIsCreating,
  };
}
