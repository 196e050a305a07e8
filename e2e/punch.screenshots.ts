import {
  dismissNotice,
  expect,
  getField,
  getText,
  pressButton,
  seedScenario,
  takeScreenshot,
  test,
} from './support/fixtures';
import { addPhoto } from './support/photos';
import { getPunchDetail, getPunchRows, openPunchList, startPunchItem } from './support/punch';

test('punch list', async ({ openDevice }) => {
  const { lead } = await seedScenario('demo');
  const page = await openPunchList(await openDevice(lead));
  await expect(getPunchRows(page).first()).toBeVisible();
  await dismissNotice(page);
  await takeScreenshot(page, 'punch-list');

  await pressButton(page, 'Select');
  await page.getByRole('checkbox', { name: 'Select all' }).click();
  await takeScreenshot(page, 'punch-selection');
  await pressButton(page, 'Reassign');
  await takeScreenshot(page, 'punch-reassign');
  await pressButton(page, 'Close');
  await pressButton(page, 'Cancel');

  if (await page.getByRole('button', { name: 'Filter', exact: true }).isVisible()) {
    await pressButton(page, 'Filter');
    await takeScreenshot(page, 'punch-filters');
    await pressButton(page, 'Close');
  }
  await getField(page, 'Search punch items').fill('chiller');
  await takeScreenshot(page, 'punch-no-match');
  await pressButton(page, 'Clear filters');

  await pressButton(page, /^Freezestat/);
  await addPhoto(page, getPunchDetail(page));
  await takeScreenshot(page, 'punch-item');
  await getField(page, 'Add a comment').fill('Landed and tested.');
  await takeScreenshot(page, 'punch-timeline');

  if (!(await getPunchRows(page).first().isVisible())) {
    await pressButton(page, 'Back');
  }
  await pressButton(page, /^MA-T failed/);
  await pressButton(page, 'Start work');
  await pressButton(page, 'Resolve');
  await expect(getText(page, 'Retest point')).toBeVisible();
  await takeScreenshot(page, 'punch-retest');
});

test('punch form', async ({ openDevice }) => {
  const { technician } = await seedScenario('small');
  const page = await openPunchList(await openDevice(technician));
  await expect(getText(page, 'No punch items')).toBeVisible();
  await takeScreenshot(page, 'punch-empty');

  await startPunchItem(page, 'Damper shaft slips in the actuator clamp');
  await addPhoto(page);
  await takeScreenshot(page, 'punch-form');
  await page.getByRole('radio', { name: 'In a week' }).click();
  await takeScreenshot(page, 'punch-form-planning');

  await page.reload();
  await openPunchList(page);
  await expect(getText(page, 'Unfinished item')).toBeVisible();
  await takeScreenshot(page, 'punch-unfinished');
});

test('punch item with long names', async ({ openDevice }) => {
  const { technician } = await seedScenario('long-names');
  const page = await openPunchList(await openDevice(technician));
  await expect(getPunchRows(page).first()).toBeVisible();
  await takeScreenshot(page, 'punch-list-long');
  await pressButton(page, /^Chilled water valve/);
  await takeScreenshot(page, 'punch-item-long');
  await pressButton(page, 'Start work');
  await pressButton(page, 'Resolve');
  await expect(getText(page, 'Waiting for a lead or manager to close it.')).toBeVisible();
  await getField(page, 'Add a comment').scrollIntoViewIfNeeded();
  await takeScreenshot(page, 'punch-resolved-long');
  await pressButton(page, 'Edit item');
  await page.getByRole('radio', { name: 'In a week' }).scrollIntoViewIfNeeded();
  await takeScreenshot(page, 'punch-form-long');
});
