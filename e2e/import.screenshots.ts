import {
  expect,
  getText,
  openProject,
  pressButton,
  seedScenario,
  takeScreenshot,
  test,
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
import { openMenuRow } from './support/team';

test('import', async ({ openDevice }) => {
  const page = await openDevice((await seedScenario('accounts')).lead);
  await startProjectImport(page);
  await chooseFiles(page, buildFile('points.json', ['{"controllers": [']));
  await expect(page.getByRole('alert')).toBeVisible();
  await takeScreenshot(page, 'import-unreadable');

  await chooseFiles(page, buildFileWithDuplicate());
  await expect(getText(page, 'Row 41')).toBeVisible();
  await takeScreenshot(page, 'import-preview-errors');
  await pressButton(page, 'Merge');
  await expect(getText(page, 'Import complete')).toBeVisible();
  await takeScreenshot(page, 'import-complete');
  await pressButton(page, 'Import more');
  await takeScreenshot(page, 'import-source');

  await chooseFiles(page, UNKNOWN_TABLE);
  await expect(getText(page, 'Match the columns')).toBeVisible();
  await takeScreenshot(page, 'import-mapping');
  await page.getByRole('combobox', { name: 'Regler' }).click();
  await takeScreenshot(page, 'import-mapping-options');
  await pressButton(page, 'Close');
  await pressButton(page, 'Back');

  await chooseFiles(page, loadExample('vav-point-list.csv'));
  await page.getByRole('checkbox', { name: /^Select all/ }).click();
  await takeScreenshot(page, 'import-targets');
  await pressButton(page, /^Apply to/);
  await expect(page.getByRole('tab', { name: '3 changed' })).toBeVisible();
  await takeScreenshot(page, 'import-preview');
  await pressButton(page, 'Replace');
  await expect(getText(page, /^This removes/)).toBeVisible();
  await takeScreenshot(page, 'import-replace');
});

test('import: choosing controllers', async ({ openDevice }) => {
  const page = await openDevice((await seedScenario('empty')).lead);
  await openProject(page);
  await openMenuRow(page, 'Import and export');
  await chooseFiles(page, loadExample('vav-point-list.csv'));
  await expect(getText(page, 'Which controller is this list for?')).toBeVisible();
  await takeScreenshot(page, 'import-targets-empty');
  await pressButton(page, 'Add controller');
  await pressButton(page, 'Add');
  await takeScreenshot(page, 'import-new-controller');
  await pressButton(page, 'Close');
  await pressButton(page, 'Choose another file');

  await mergeFiles(page, loadExample('controller-schedule.csv'));
  await pressButton(page, 'Import more');
  await chooseFiles(page, loadExample('vav-point-list.csv'));
  await page.getByRole('combobox', { name: 'Floor' }).click();
  await takeScreenshot(page, 'import-targets-filter');
});

test('import: export only for a manager', async ({ openDevice }) => {
  const page = await openDevice((await seedScenario('small')).manager);
  await openProject(page);
  await openMenuRow(page, 'Export');
  await takeScreenshot(page, 'import-export-only');
});
