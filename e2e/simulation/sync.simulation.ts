import { listQueueEntries } from '@/features/sync';
import { OPEN_PUNCH_STATUSES } from '@/shared/database/schema/punch';

import { Simulation } from './Simulation';

const STEP_COUNT = 60;
const seeds = Array.from(
  { length: Number(process.env.SEED_COUNT) },
  (_, index) => Number(process.env.FIRST_SEED) + index,
);

function listSortedValues(rows, fieldName) {
  return rows.map(row => row[fieldName]).sort();
}

it.each(seeds)(
  'converges with nothing lost or doubled for seed %i',
  async seed => {
    const simulation = await new Simulation().start(seed);
    try {
      for (let index = 0; index < STEP_COUNT; index++) {
        await simulation.runStep();
      }
      await simulation.converge();
    } finally {
      simulation.stop();
    }

    const server = await simulation.readServerTables();
    for (const device of simulation.devices) {
      expect(device.unexpectedErrors).toEqual([]);
      expect(await listQueueEntries(device.database.reader)).toEqual([]);
      expect(await device.readAllTables()).toEqual(server);
    }

    const { verdicts, comments, punchTitles } = simulation.accepted;
    const addedItems = server.punchItems.filter(item => item.pointId === null);
    expect(
      listSortedValues(
        server.pointChecks.filter(check => !check.isUndo),
        'observedValue',
      ),
    ).toEqual(verdicts.sort());
    expect(listSortedValues(server.punchComments, 'text')).toEqual(comments.sort());
    expect(listSortedValues(addedItems, 'title')).toEqual(punchTitles.sort());

    const openAutomaticItems = server.punchItems.filter(
      item => item.source === 'point_fail' && OPEN_PUNCH_STATUSES.includes(item.status),
    );
    const pointIds = listSortedValues(openAutomaticItems, 'pointId');
    expect(pointIds).toEqual([...new Set(pointIds)]);
  },
  120_000,
);
