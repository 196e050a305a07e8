import { readFileSync } from 'node:fs';

import type { Page } from '@playwright/test';

import {
  chooseOption,
  expect,
  getField,
  getText,
  pressButton,
  seedScenario,
  setOffline,
  test,
  waitUntilSynced,
} from './support/fixtures';
import {
  buildFile,
  buildFileWithDuplicate,
  chooseFiles,
  loadExample,
  mergeFiles,
  startProjectImport,
  UNKNOWN_TABLE,
} from './support/importing';

let page: Page;

test.beforeEach(async ({ openDevice }) => {
  page = await openDevice((await seedScenario('accounts')).lead);
  await startProjectImport(page);
});

async function importExampleFirst(name: string) {
  await mergeFiles(page, loadExample(name));
  await pressButton(page, 'Import more');
}

test('acceptance 2: an import skips and reports a duplicate point', async () => {
  await chooseFiles(page, buildFileWithDuplicate());
  await expect(page.getByRole('tab', { name: '1 error', exact: true })).toBeVisible();
  await expect(getText(page, 'Row 41')).toBeVisible();

  await pressButton(page, 'Merge');

  await expect(getText(page, /^Added 3 controllers and 39 points\./)).toBeVisible();
  await waitUntilSynced(page);
});

test('import: an unreadable file gets a message and changes nothing', async () => {
  await chooseFiles(page, {
    name: 'points.csv',
    buffer: Buffer.from('Name;Units\nZuluft;°C', 'latin1'),
  });

  await expect(page.getByRole('alert')).toContainText('points.csv is not UTF-8 text');
  await expect(getText(page, 'This project has no controllers to export yet.')).toBeVisible();
});

test('import: one point list sets up 300 VAV boxes offline', async () => {
  const boxes = Array.from({ length: 300 }, (_, index) => `VAV-${index + 1},${2000 + index}`);
  await setOffline(page, true);
  await mergeFiles(page, buildFile('schedule.csv', ['Name,Device instance', 'AHU-1,1', ...boxes]));
  await pressButton(page, 'Import more');

  await chooseFiles(page, loadExample('vav-point-list.csv'));
  await page.getByLabel('Search controllers').fill('vav');
  await page.getByRole('checkbox', { name: 'Select all 300' }).click();
  await pressButton(page, 'Apply to 300 controllers');
  await page.getByRole('switch', { name: 'Physical I/O only' }).click();
  await expect(page.getByRole('tab', { name: '600 ignored' })).toBeVisible();
  await pressButton(page, 'Merge');

  await expect(getText(page, 'Added 1,500 points.')).toBeVisible();
  await setOffline(page, false);
  await waitUntilSynced(page);
});

test('import: a column mapping is remembered', async () => {
  await importExampleFirst('controller-schedule.csv');
  await chooseFiles(page, UNKNOWN_TABLE);
  await chooseOption(page, 'Regler', 'Controller name');
  await chooseOption(page, 'Bezeichnung', 'Point name');
  await chooseOption(page, 'Art', 'Object type');
  await chooseOption(page, 'Nummer', 'Object instance');
  await pressButton(page, 'Continue');
  await pressButton(page, 'Merge');
  await pressButton(page, 'Import more');

  await chooseFiles(page, UNKNOWN_TABLE);

  await expect(page.getByRole('tab', { name: '3 unchanged' })).toBeVisible();
});

test('import: Replace removes what the file lacks', async () => {
  await importExampleFirst('controller-schedule.csv');
  await chooseFiles(page, loadExample('configuration.json'));

  await pressButton(page, 'Replace');
  await pressButton(page, 'Remove and import');

  await expect(getText(page, /Removed 4 controllers\./)).toBeVisible();
  await waitUntilSynced(page);
});

test('import: an exported CSV imports back unchanged', async () => {
  await importExampleFirst('configuration.json');
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    pressButton(page, 'Export CSV'),
  ]);

  await chooseFiles(page, {
    name: download.suggestedFilename(),
    buffer: readFileSync(await download.path()),
  });

  await expect(page.getByRole('tab', { name: '8 unchanged' })).toBeVisible();
});

test('import: Reuse copies another project', async () => {
  await importExampleFirst('configuration.json');
  await page.goto('/');
  await pressButton(page, 'New project');
  await getField(page, 'Project name').fill('Tower B');
  await pressButton(page, 'Create project');
  await pressButton(page, 'Import configuration');

  await pressButton(page, 'Tower A');
  await pressButton(page, 'Merge');

  await expect(getText(page, 'Added 2 controllers and 6 points.')).toBeVisible();
  await waitUntilSynced(page);
});
