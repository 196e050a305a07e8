import {
  getPlannedStatus,
  type ImportOptions,
  planImport,
  type ProjectConfiguration,
} from '../domain/planImport';
import { buildController, buildPoint, parseLines } from './sources';

const HEADER = 'Device instance,Controller name,Point ID,Point name,Object ID,Tolerance';
const LIST = ['Name,Object ID', 'ZN-T,AI:5', 'ZN-SP,AV:1'];
const project: ProjectConfiguration = {
  controllers: [
    buildController(),
    buildController({ id: 'vav', externalId: 'VAV', name: 'VAV-1', deviceInstance: 2 }),
  ],
  points: [
    buildPoint({ terminal: 'UI-1', tolerance: '1' }),
    buildPoint({ id: 'rat', externalId: 'RAT', name: 'RA-T', objectInstance: 2 }),
  ],
};

async function planLines(lines: string[], options: Partial<ImportOptions> = {}) {
  return planImport(await parseLines(...lines), project, {
    mode: 'merge',
    isPhysicalOnly: false,
    targetInstances: [],
    canEditConfiguration: true,
    ...options,
  });
}

it('classifies rows as unchanged, changed and new', async () => {
  const { points } = await planLines([
    HEADER,
    '1,AHU-1,,SA-T,AI:1',
    '1,AHU-1,,Return,AI:2',
    '1,AHU-1,,Fan,BO:1',
  ]);

  expect(points.map(getPlannedStatus)).toEqual(['unchanged', 'changed', 'new']);
});

it('changes only the fields that the file has', async () => {
  const { points } = await planLines([HEADER, '1,AHU-1,,Supply,AI:1,']);

  expect(points[0]?.changes).toEqual({ name: 'Supply' });
});

it('follows an ID to a new instance and treats the vacated instance as new', async () => {
  const { points } = await planLines([HEADER, '1,AHU-1,MAT,MA-T,AI:1', '1,AHU-1,SAT,SA-T,AI:9']);

  expect(points.map(({ existing }) => existing?.id)).toEqual([undefined, 'sat']);
});

it('matches by instance when two rows share an ID', async () => {
  const { points } = await planLines([HEADER, '1,AHU-1,SAT,SA-T,AI:1', '1,AHU-1,SAT,SA-T,AI:9']);

  expect(points.map(({ existing }) => existing?.id)).toEqual(['sat', undefined]);
});

it('skips rows that would swap the results of two points', async () => {
  const { points, errors } = await planLines([
    HEADER,
    '1,AHU-1,SAT,SA-T,AI:2',
    '1,AHU-1,RAT,RA-T,AI:1',
  ]);

  expect({ points, errorRows: errors.map(({ row }) => row) }).toEqual({
    points: [],
    errorRows: [2, 3],
  });
});

it("leaves the tolerance out of a technician's import", async () => {
  const { points } = await planLines([HEADER, '1,AHU-1,,SA-T,AI:1,5'], {
    canEditConfiguration: false,
  });

  expect(points[0]?.changes).toEqual({});
});

it('applies a list to each chosen controller', async () => {
  const { points } = await planLines(LIST, { targetInstances: [1, 2] });

  expect(points.map(({ controller }) => controller.existing?.id)).toEqual([
    'ahu',
    'ahu',
    'vav',
    'vav',
  ]);
});

it('counts values as ignored when only physical points are imported', async () => {
  const plan = await planLines(LIST, { targetInstances: [2], isPhysicalOnly: true });

  expect(plan).toMatchObject({ points: [{ fields: { name: 'ZN-T' } }], ignoredCount: 1 });
});

it('removes what a replacing file lacks', async () => {
  const plan = await planLines([HEADER, '1,AHU-1,,SA-T,AI:1'], { mode: 'replace' });

  expect(plan).toMatchObject({
    removedControllers: [{ id: 'vav' }],
    removedPoints: [{ id: 'rat' }],
  });
});

it('removes nothing outside the controllers that a replacing list applies to', async () => {
  const plan = await planLines(LIST, { mode: 'replace', targetInstances: [2] });

  expect(plan).toMatchObject({ removedControllers: [], removedPoints: [] });
});
