import { useState } from 'react';

import { useAccount } from '@/features/auth';
import { useProject } from '@/features/projects';
import { useControllerNames } from '@/features/punch';
import { useIsOffline, useSyncEngine } from '@/features/sync';
import { useApi } from '@/shared/api/ApiContext';
import { useDatabase } from '@/shared/database/DatabaseContext';
import { useServices } from '@/shared/platform/Services';
import { useAction } from '@/shared/react/useAction';

import { generateReport, type GenerationProgress } from '../application/generateReport';
import { isDeviceReportKind, type ReportKind } from '../domain/reportKinds';

export type ReportFormModel = ReturnType<typeof useReportForm>;

export function useReportForm(onGenerated: (reportId: string) => void) {
  const projectId = useProject().project.id;
  const context = {
    api: useApi(),
    database: useDatabase(),
    services: useServices(),
    syncEngine: useSyncEngine(),
    authorName: useAccount().displayName,
  };
  const isOffline = useIsOffline();
  const [kind, selectKind] = useState<ReportKind>('point');
  const [controllerId, selectController] = useState<string | null>(null);
  const [progress, setProgress] = useState<GenerationProgress | null>(null);
  const [unsentCount, setUnsentCount] = useState(0);

  const scopeOptions = [
    { value: null, label: 'Whole project' },
    ...useControllerNames().map(({ id, name }) => ({ value: id, label: name })),
  ];

  const generation = useAction(
    (ignoresUnsentWork: boolean) => {
      setUnsentCount(0);
      return generateReport(
        context,
        { projectId, kind, controllerId },
        { ignoresUnsentWork, onProgress: setProgress },
      );
    },
    result =>
      result.outcome === 'hasUnsentWork'
        ? setUnsentCount(result.unsentCount)
        : onGenerated(result.reportId),
  );

  return {
    kind,
    selectKind,
    controllerId,
    selectController,
    scopeOptions,
    isOffline,
    canGenerate: !isOffline || isDeviceReportKind(kind),
    progress: generation.isPending ? progress : null,
    unsentCount: isOffline ? 0 : unsentCount,
    errorMessage: generation.errorMessage,
    generate: () => generation.run(false),
    generateWithoutUnsent: () => generation.run(true),
  };
}
