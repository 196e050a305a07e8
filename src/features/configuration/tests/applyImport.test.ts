import { listQueueEntries } from '@/features/sync';
import type { Database } from '@/shared/database/Database';
import { deriveControllerId } from '@/shared/domain/recordIds';

import { openTestDatabase } from '../../../../dev/testing/database';
import {
  createController,
  createPoint,
  getRow,
  insertRow,
  PROJECT_ID,
} from '../../../../dev/testing/records';
import { applyImport } from '../application/applyImport';
import type { ImportOptions } from '../domain/planImport';
import type { ReportProgress } from '../domain/progress';
import { convertProjectToSource } from '../domain/reuse';
import { listTemplates, readProjectConfiguration } from '../infrastructure/configurationRepository';
import { CSV_HEADER, parseLines } from './sources';

const OTHER_PROJECT = { id: '0b6f3f0e-6a7c-4a55-8d0a-3f4f5b6c7d02', name: 'Tower B' };
const OPTIONS: ImportOptions = {
  mode: 'merge',
  isPhysicalOnly: false,
  targetInstances: [],
  canEditConfiguration: true,
};
const MANY_LINES = Array.from({ length: 1200 }, (_, index) => `1001,AHU-1,P${index},AI,${index}`);

let database: Database;

beforeEach(async () => {
  database = await openTestDatabase();
});

async function importLines(
  lines: string[],
  options: Partial<ImportOptions> = {},
  reportProgress?: ReportProgress,
) {
  const source = await parseLines(CSV_HEADER, ...lines);
  return applyImport(
    database,
    { projectId: PROJECT_ID, source, options: { ...OPTIONS, ...options } },
    reportProgress,
  );
}

function readProject(projectId = PROJECT_ID) {
  return readProjectConfiguration(database.reader, projectId);
}

async function listSummaries() {
  return (await listQueueEntries(database.reader)).map(entry => entry.summary);
}

it('queues operations of at most 500 rows', async () => {
  await importLines(MANY_LINES);

  expect(await listSummaries()).toEqual([
    'Import 1 controller',
    'Import 500 points',
    'Import 500 points',
    'Import 200 points',
  ]);
});

it('queues nothing when the same file is merged again', async () => {
  await importLines(['1001,AHU-1,SA-T,AI,1']);

  await importLines(['1001,AHU-1,SA-T,AI,1']);

  expect(await listSummaries()).toHaveLength(2);
});

it('keeps results and omitted fields in a merge', async () => {
  const point = await createPoint(database, { checkStatus: 'pass', terminal: 'UI-1' });

  await importLines(['1001,AHU-1,Supply,AI,1']);

  expect(await getRow(database, 'points', point.id)).toEqual({ ...point, name: 'Supply' });
});

it('writes nothing if the import fails part way', async () => {
  const failHalfway: ReportProgress = async fraction => {
    if (fraction > 0.5) {
      throw new Error('disk is full');
    }
  };

  await expect(importLines(MANY_LINES, {}, failHalfway)).rejects.toThrow('disk is full');

  expect([await readProject(), await listSummaries()]).toEqual([
    { controllers: [], points: [] },
    [],
  ]);
});

it('does not overwrite a controller whose instance was edited after its import', async () => {
  await createController(database, { id: deriveControllerId(PROJECT_ID, 7), deviceInstance: 8 });

  await importLines(['7,VAV-7,,,']);

  expect((await readProject()).controllers.map(({ name }) => name)).toEqual(['VAV-7', 'AHU-1']);
});

it('removes the records that a replacing file lacks', async () => {
  await createPoint(database);

  await importLines(['7,VAV-7,ZN-T,AI,1'], { mode: 'replace' });

  expect(await readProject()).toMatchObject({
    controllers: [{ name: 'VAV-7' }],
    points: [{ name: 'ZN-T' }],
  });
});

it('refuses Replace once a verdict exists', async () => {
  const { id: pointId } = await createPoint(database);
  await insertRow(database, 'pointChecks', {
    pointId,
    checkStatus: 'pass',
    checkedById: 'user',
    checkedAt: '2027-01-01',
  });

  await expect(importLines(['7,VAV-7,,,'], { mode: 'replace' })).rejects.toThrow(
    'can’t be replaced',
  );
});

describe('Reuse', () => {
  beforeEach(async () => {
    const projectId = OTHER_PROJECT.id;
    const template = await insertRow(database, 'checklistTemplates', { projectId, name: 'Boiler' });
    await insertRow(database, 'checklistItemTemplates', {
      projectId,
      templateId: template.id,
      order: 0,
      label: 'Gas valve',
      type: 'check',
    });
    const controller = await createController(database, {
      projectId,
      checklistTemplateId: template.id,
      installStatus: 'approved',
    });
    await createPoint(database, { projectId, controllerId: controller.id, checkStatus: 'pass' });
  });

  async function reuseProject() {
    const source = convertProjectToSource(OTHER_PROJECT.name, await readProject(OTHER_PROJECT.id));
    return applyImport(database, {
      projectId: PROJECT_ID,
      source,
      options: OPTIONS,
      templateSource: OTHER_PROJECT,
    });
  }

  it('copies controllers and points without results', async () => {
    await reuseProject();

    expect(await readProject()).toMatchObject({
      controllers: [{ installStatus: 'not_started' }],
      points: [{ checkStatus: 'unchecked' }],
    });
  });

  it('gives a copied controller the copy of its template', async () => {
    await reuseProject();

    const [controller] = (await readProject()).controllers;
    expect(await listTemplates(database.reader, PROJECT_ID)).toMatchObject([
      { id: controller?.checklistTemplateId, name: 'Boiler', items: [{ label: 'Gas valve' }] },
    ]);
  });

  it('copies a template beside a different one of the same name, and only once', async () => {
    await insertRow(database, 'checklistTemplates', { name: 'Boiler' });

    await reuseProject();
    await reuseProject();

    expect(
      (await listTemplates(database.reader, PROJECT_ID)).map(({ name }) => name).sort(),
    ).toEqual(['Boiler', 'Boiler (Tower B)']);
  });
});
