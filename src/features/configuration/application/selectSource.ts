import type { Database } from '@/shared/database/Database';

import type { ImportedConfiguration } from '../domain/configuration';
import type { SavedMappings, TableLayout } from '../domain/layout';
import { classifyTables, parseConfiguration } from '../domain/parseConfiguration';
import type { ReportProgress } from '../domain/progress';
import { convertProjectToSource } from '../domain/reuse';
import type { Table } from '../domain/table';
import {
  listControllers,
  readProjectConfiguration,
  type ReusableProject,
} from '../infrastructure/configurationRepository';

/** The files or the project that the user chose to import. */
export interface SourceSelection {
  /** Null until the columns of at least one table are known. */
  configuration: ImportedConfiguration | null;
  tables: Table[];
  /** Known tables, then unknown ones. */
  layouts: TableLayout[];
  companionTables: Table[];
  reusedProject?: ReusableProject;
}

export async function selectTables(
  database: Database,
  {
    projectId,
    tables,
    savedMappings,
  }: { projectId: string; tables: Table[]; savedMappings: SavedMappings },
  reportProgress: ReportProgress,
): Promise<SourceSelection> {
  const source = classifyTables(tables, savedMappings);
  const { layouts, unknownLayouts, companionTables } = source;
  // In a workbook with a cover sheet, the longest table is the one to match first.
  unknownLayouts.sort((first, second) => second.table.rows.length - first.table.rows.length);
  const configuration =
    layouts.length > 0
      ? await parseConfiguration(
          source,
          await listControllers(database.reader, projectId),
          reportProgress,
        )
      : null;
  return { configuration, tables, layouts: [...layouts, ...unknownLayouts], companionTables };
}

export async function selectProject(
  database: Database,
  reusedProject: ReusableProject,
  reportProgress: ReportProgress,
): Promise<SourceSelection> {
  const project = await readProjectConfiguration(database.reader, reusedProject.id, reportProgress);
  const configuration = convertProjectToSource(reusedProject.name, project);
  return { configuration, tables: [], layouts: [], companionTables: [], reusedProject };
}
