import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { getTableName } from 'drizzle-orm';
import { useId } from 'react';

import { useDatabase } from '@/shared/database/DatabaseContext';
import { controllers } from '@/shared/database/schema/controllers';
import { points } from '@/shared/database/schema/points';

import type { ImportRequest } from '../application/applyImport';
import { planImport } from '../domain/planImport';
import { groupByStatus } from '../domain/previewRows';
import { createYieldingReporter } from '../domain/progress';
import { planTemplateCopies } from '../domain/reuse';
import { listTemplates, readProjectConfiguration } from '../infrastructure/configurationRepository';

/** Plans `request` without writing. The calling component must keep one `request.source`. */
export function useImportPreview({ projectId, source, options, templateSource }: ImportRequest) {
  const { reader } = useDatabase();
  const previewId = useId();
  // A plan can hold 250,000 rows, so unlike useDatabaseQuery this neither compares nor keeps results.
  return useQuery({
    queryKey: ['importPreview', previewId, options],
    meta: { tableNames: [controllers, points].map(getTableName) },
    structuralSharing: false,
    gcTime: 0,
    placeholderData: keepPreviousData,
    async queryFn() {
      const reportProgress = createYieldingReporter();
      const project = await readProjectConfiguration(reader, projectId, reportProgress);
      const plan = await planImport(source, project, options, reportProgress);
      const copies = templateSource
        ? planTemplateCopies(
            templateSource.name,
            await listTemplates(reader, templateSource.id),
            await listTemplates(reader, projectId),
          )
        : [];
      return {
        plan,
        groups: groupByStatus(plan),
        templateCount: copies.filter(copy => !copy.existingId).length,
      };
    },
  });
}

export type ImportPreview = NonNullable<ReturnType<typeof useImportPreview>['data']>;
