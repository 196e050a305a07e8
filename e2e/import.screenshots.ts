import {
  expect,
  getText,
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
  startProjectImport,
  UNKNOWN_TABLE,
} from './support/importing';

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
