import { useState } from 'react';

import { useProject } from '@/features/projects';
import { useDatabase, useDatabaseQuery } from '@/shared/database/DatabaseContext';
import { controllers } from '@/shared/database/schema/controllers';
import { projects } from '@/shared/database/schema/projects';
import { useServices } from '@/shared/platform/Services';
import { useAction } from '@/shared/react/useAction';

import { applyImport, type ImportRequest, type ImportResult } from '../application/applyImport';
import { loadMappings, readPickedFiles, saveMapping } from '../application/importFiles';
import { selectProject, selectTables, type SourceSelection } from '../application/selectSource';
import { shareConfiguration } from '../application/shareConfiguration';
import type { ColumnMapping } from '../domain/columns';
import {
  type ControllerFields,
  hasPointList,
  type ImportedConfiguration,
} from '../domain/configuration';
import type { ExportFormat } from '../domain/exportConfiguration';
import type { TableLayout } from '../domain/layout';
import type { ImportMode } from '../domain/planImport';
import { createYieldingReporter, type ReportProgress, scaleProgress } from '../domain/progress';
import { readTables } from '../domain/readTables';
import type { Table } from '../domain/table';
import {
  CHECKOUT_TABLES,
  hasRecordedCheckout,
  listControllers,
  listReusableProjects,
  type ReusableProject,
} from '../infrastructure/configurationRepository';

export type ImportStep =
  | { name: 'source' }
  | { name: 'mapping'; layout: TableLayout }
  | { name: 'targets' | 'preview' }
  | { name: 'complete'; result: ImportResult };

export type ImportViewModel = ReturnType<typeof useImportScreen>;

const NO_CONFIGURATION: ImportedConfiguration = {
  controllers: [],
  points: [],
  ignoredCount: 0,
  errors: [],
};

export function useImportScreen() {
  const database = useDatabase();
  const services = useServices();
  const { project, can } = useProject();
  const projectId = project.id;
  const [step, setStep] = useState<ImportStep>({ name: 'source' });
  const [selection, setSelection] = useState<SourceSelection | null>(null);
  const [targetInstances, setTargetInstances] = useState<number[]>([]);
  const [isPhysicalOnly, setIsPhysicalOnly] = useState(false);
  const [progress, setProgress] = useState<{ label: string; fraction: number } | null>(null);
  const source = selection?.configuration ?? NO_CONFIGURATION;

  const query = useDatabaseQuery({
    queryKey: ['importContext', projectId],
    tables: [projects, controllers, ...CHECKOUT_TABLES],
    read: async reader => ({
      controllers: await listControllers(reader, projectId),
      reusableProjects: await listReusableProjects(reader, projectId),
      hasCheckout: await hasRecordedCheckout(reader, projectId),
    }),
  });

  // One action runs every step, so that two steps never overlap and one error shows at a time.
  const task = useAction((perform: () => Promise<void>) =>
    perform().finally(() => setProgress(null)),
  );

  function startProgress(label: string): ReportProgress {
    setProgress({ label, fraction: 0 });
    return createYieldingReporter(fraction => setProgress({ label, fraction }));
  }

  function showSelection(newSelection: SourceSelection): void {
    const {
      configuration,
      layouts: [layout],
    } = newSelection;
    setSelection(newSelection);
    if (!configuration && layout) {
      setStep({ name: 'mapping', layout });
    } else {
      setStep({ name: configuration && hasPointList(configuration) ? 'targets' : 'preview' });
    }
  }

  async function showTables(tables: Table[], reportProgress: ReportProgress): Promise<void> {
    const savedMappings = await loadMappings(services);
    showSelection(
      await selectTables(database, { projectId, tables, savedMappings }, reportProgress),
    );
  }

  /** Also releases the tables of a large file. */
  function clearSelection(nextStep: ImportStep): void {
    setSelection(null);
    setTargetInstances([]);
    setIsPhysicalOnly(false);
    setStep(nextStep);
  }

  function buildRequest(mode: ImportMode): ImportRequest {
    return {
      projectId,
      source,
      options: {
        mode,
        isPhysicalOnly,
        targetInstances,
        canEditConfiguration: can('editConfiguration'),
      },
      templateSource: can('editTemplates') ? selection?.reusedProject : undefined,
    };
  }

  return {
    project,
    canImport: can('importConfiguration'),
    query,
    step,
    selection,
    source,
    progress,
    isReadyForPreview:
      source !== NO_CONFIGURATION && (targetInstances.length > 0 || !hasPointList(source)),
    errorMessage: task.errorMessage,
    targetInstances,
    setTargetInstances,
    isPhysicalOnly,
    setIsPhysicalOnly,
    buildRequest,
    showStep: setStep,
    restart(): void {
      task.reset();
      clearSelection({ name: 'source' });
    },
    chooseFiles: () =>
      task.run(async () => {
        const pickedFiles = await services.filePicker.pickFiles({
          kind: 'any',
          allowsMultiple: true,
        });
        if (pickedFiles.length > 0) {
          const reportProgress = startProgress('Reading your files');
          const files = await readPickedFiles(services, pickedFiles);
          const tables = await readTables(files, scaleProgress(reportProgress, 0, 2));
          await showTables(tables, scaleProgress(reportProgress, 1, 2));
        }
      }),
    reuseProject: (reusedProject: ReusableProject) =>
      task.run(async () =>
        showSelection(
          await selectProject(
            database,
            reusedProject,
            startProgress(`Reading ${reusedProject.name}`),
          ),
        ),
      ),
    saveColumns: ({ header }: TableLayout, mapping: ColumnMapping) =>
      task.run(async () => {
        await saveMapping(services, header, mapping);
        await showTables(selection?.tables ?? [], startProgress('Checking the rows'));
      }),
    /** The controller is created with the import, and receives the point list. */
    addTargetController(fields: ControllerFields): void {
      const sourceControllers = [
        ...source.controllers,
        { tableName: project.name, row: 0, fields },
      ];
      setSelection(
        selection && { ...selection, configuration: { ...source, controllers: sourceControllers } },
      );
      setTargetInstances([...targetInstances, fields.deviceInstance]);
    },
    saveImport: (mode: ImportMode) =>
      task.run(async () => {
        const result = await applyImport(
          database,
          buildRequest(mode),
          startProgress('Saving to this device'),
        );
        clearSelection({ name: 'complete', result });
      }),
    exportConfiguration: (format: ExportFormat) =>
      task.run(() =>
        shareConfiguration(
          database,
          services,
          project,
          format,
          startProgress('Preparing the export'),
        ),
      ),
  };
}
