import { syncState } from '@/shared/database/schema/sync';

import { readPdfText } from '../../../../dev/testing/readPdfText';
import {
  createController,
  createPoint,
  insertRow,
  PROJECT_ID,
  USER_ID,
} from '../../../../dev/testing/records';
import { createDeviceReport } from '../application/createDeviceReport';
import { getReportPath } from '../application/reportFiles';
import { listReportHistory } from '../infrastructure/reportRepository';
import { createReportContext } from './context';

// Without an offset, it is the same local time in every time zone.
const LOCAL_TIME = '2026-03-02T09:04:00';

let context;
let database;

beforeEach(async () => {
  context = await createReportContext();
  database = context.database;
});

function createReport(options = {}) {
  return createDeviceReport(
    context,
    { projectId: PROJECT_ID, kind: 'point', controllerId: null, ...options },
    jest.fn(),
  );
}

async function readReport(options = {}) {
  const pdf = readPdfText(context.files.get(getReportPath(await createReport(options))));
  return { ...pdf, text: pdf.pages.join(' ') };
}

async function createPoints(count: number) {
  const controllerId = (await createController(database)).id;
  for (let objectInstance = 0; objectInstance < count; objectInstance++) {
    await createPoint(database, { controllerId, objectInstance });
  }
}

it('lists a point with its values, checker and time', async () => {
  await createPoint(database, {
    checkStatus: 'pass',
    expectedValue: '55',
    observedValue: '55.2',
    liveValue: '55.6 °F',
    units: '°F',
    tolerance: '±1',
    checkedById: USER_ID,
    checkedAt: LOCAL_TIME,
  });

  expect((await readReport()).text).toContain(
    'AI:1 SA-T Pass 55 55.2 55.6 °F ±1 José Ortiz Mar 2, 2026 09:04',
  );
});

it('marks every page as made on the device, with the last sync time', async () => {
  await database.runTransaction(transaction =>
    transaction.insert(syncState).values({ id: 1, lastSyncedAt: LOCAL_TIME }),
  );

  const { pages } = await readReport();

  const mark = expect.stringContaining(
    'Made offline from this device’s data · Last synced Mar 2, 2026 09:04 UTC',
  );
  expect(pages).toEqual([mark, mark]);
});

it('prints accents, symbols and markup as typed', async () => {
  await createPoint(database, { name: 'CO₂ ΔP 21 °C Łódź <b>(a)</b>' });

  expect((await readReport()).text).toContain('CO₂ ΔP 21 °C Łódź <b>(a)</b>');
});

it('counts pass and N/A in the summary', async () => {
  for (const checkStatus of ['pass', 'na', 'fail'] as const) {
    await createPoint(database, { checkStatus });
  }

  expect((await readReport()).pages[0]).toContain(
    'POINTS CHECKED 66% 2 of 3 · 1 pass · 1 N/A · 1 fail',
  );
});

it('repeats the table header and numbers the pages', async () => {
  await createPoints(40);

  expect((await readReport()).pages[2]).toMatch(
    /^AHU-1 \(continued\) OBJECT POINT STATUS .* Page 3 of \d$/,
  );
});

it('has a bookmark for each section', async () => {
  await createPoint(database);

  expect((await readReport()).bookmarks).toEqual([
    'Summary and contents',
    'AHU-1',
    'Open punch items',
    'Values still commanded',
    'Signatures',
  ]);
});

it('leaves other controllers out of a controller’s report', async () => {
  const controller = await createController(database, { name: 'VAV-1' });
  await createPoint(database, { name: 'OTHER-POINT' });

  expect((await readReport({ controllerId: controller.id })).text).not.toContain('OTHER-POINT');
});

it('lists an open punch item that has no number yet', async () => {
  await insertRow(database, 'punchItems', {
    title: 'Loose actuator',
    createdById: USER_ID,
    createdAt: LOCAL_TIME,
  });

  expect((await readReport()).text).toContain('New Loose actuator — Medium Open');
});

describe('install report', () => {
  let response;

  beforeEach(async () => {
    const template = await insertRow(database, 'checklistTemplates', { name: 'Air handler' });
    const controller = await createController(database, { checklistTemplateId: template.id });
    const item = await insertRow(database, 'checklistItemTemplates', {
      templateId: template.id,
      order: 0,
      label: 'Supply voltage',
      type: 'number',
      unit: 'VAC',
      maxValue: 27,
    });
    response = await insertRow(database, 'checklistResponses', {
      controllerId: controller.id,
      itemTemplateId: item.id,
      value: '31',
      answeredById: USER_ID,
      answeredAt: LOCAL_TIME,
    });
  });

  it('shows an answer against its limits', async () => {
    expect((await readReport({ kind: 'install' })).text).toContain(
      'Supply voltage 31 VAC Outside limits at most 27 VAC José Ortiz',
    );
  });

  it('marks a photo whose file is damaged as not included', async () => {
    const photo = await insertRow(database, 'photos', {
      ownerType: 'checklist',
      ownerId: response.id,
      takenById: USER_ID,
      takenAt: LOCAL_TIME,
    });
    context.files.set(`photos/${photo.id}/original.jpg`, new Uint8Array([0xff, 0xd8, 0xff]));

    expect((await readReport({ kind: 'install' })).text).toContain(
      'Photo not included in this copy',
    );
  });
});

it('adds the report to the history', async () => {
  const id = await createReport();

  expect(await listReportHistory(database.reader, PROJECT_ID)).toMatchObject([
    { id, origin: 'device', scope: 'Whole project', pageCount: 2 },
  ]);
});

it('adds nothing to the history if the file cannot be written', async () => {
  context.fileStore.writeBytes = () => Promise.reject(new Error('ENOSPC'));

  await expect(createReport()).rejects.toThrow('ENOSPC');

  expect(await listReportHistory(database.reader, PROJECT_ID)).toEqual([]);
});
