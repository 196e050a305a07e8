import { readFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';

import { readPdfText } from '../dev/testing/readPdfText';
import {
  expect,
  getText,
  openProject,
  openTab,
  pressButton,
  seedScenario,
  setOffline,
  test,
  waitUntilSynced,
} from './support/fixtures';

const POINT_REPORT = 'Point checkout report, Whole project';
// The "checked" scenario: AHU-1's first ten points have verdicts, and its other points have none.
const EXPECTED_STATUSES = [
  'AI:1 OA-T Pass',
  'AI:2 MA-T Pass',
  'AI:3 RA-H Pass',
  'AI:4 SA-T Fail',
  'AI:5 SA-SP Pass',
  'AI:6 RA-CO2 N/A',
  'AO:1 CHW-V Pass',
  'AO:2 HW-V Pass',
  'AV:1 SA-T-SP Pass',
  'BI:1 SF-STS Pass',
  'BI:2 FRZ-ALM Unchecked',
  'BO:1 SF-CMD Unchecked',
  'BO:2 EF-CMD Unchecked',
  'MSV:1 OCC-MODE Unchecked',
];

async function openReports(
  openDevice: (session: object) => Promise<Page>,
  scenario = 'checked',
): Promise<Page> {
  const page = await openDevice((await seedScenario(scenario)).technician);
  await openProject(page);
  await waitUntilSynced(page);
  await openTab(page, 'Reports');
  return page;
}

async function readSharedText(page: Page, reportName: string): Promise<string> {
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    pressButton(page, `Share ${reportName}`),
  ]);
  return readPdfText(await readFile(await download.path())).pages.join(' ');
}

function listPointStatuses(text: string): string[] {
  const rows =
    text
      .split('Open punch items')[1]
      ?.matchAll(/([A-Z]+:\d+ \S+) .*? (Pass|Fail|N\/A|Unchecked) /g) ?? [];
  return [...rows].map(([, point, status]) => `${point} ${status}`);
}

test('acceptance 11: a point report lists all points with their statuses', async ({
  openDevice,
}) => {
  const page = await openReports(openDevice);

  await pressButton(page, 'Generate');

  expect(listPointStatuses(await readSharedText(page, POINT_REPORT))).toEqual(EXPECTED_STATUSES);
});

test('a report made offline lists the same points and says where it was made', async ({
  openDevice,
}) => {
  const page = await openReports(openDevice);
  await setOffline(page, true);

  await pressButton(page, 'Generate on this device');

  const text = await readSharedText(page, POINT_REPORT);
  expect(listPointStatuses(text)).toEqual(EXPECTED_STATUSES);
  expect(text).toContain('Made offline from this device’s data · Last synced');
});

test('a finished report opens in the viewer', async ({ openDevice }) => {
  const page = await openReports(openDevice);
  await pressButton(page, 'Generate');

  await pressButton(page, `View ${POINT_REPORT}`);

  await expect(page.getByRole('button', { name: /^Page 1 of \d+$/ })).toBeVisible();
});

test('a device report can be deleted', async ({ openDevice }) => {
  const page = await openReports(openDevice);
  await setOffline(page, true);
  await pressButton(page, 'Generate on this device');
  await pressButton(page, `View ${POINT_REPORT}`);

  await pressButton(page, 'Delete report');
  await pressButton(page, 'Delete');

  await expect(getText(page, 'No reports yet')).toBeVisible();
});

test('a failed report is produced after a retry', async ({ openDevice }) => {
  const page = await openReports(openDevice, 'reports');

  await pressButton(page, 'Retry Install checkout report, Whole project');

  expect(await readSharedText(page, 'Install checkout report, Whole project')).toContain(
    'Install checkout report',
  );
});

test('a controller whose points all passed gets its report with no request', async ({
  openDevice,
}) => {
  const page = await openReports(openDevice, 'reports');

  expect(await readSharedText(page, 'Point checkout report, VAV-1-1')).toContain(
    'Ringout (automatic)',
  );
});
