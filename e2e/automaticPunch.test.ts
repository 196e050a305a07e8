import type { Page } from '@playwright/test';

import {
  expect,
  getField,
  openProject,
  openTab,
  pressButton,
  seedScenario,
  setOffline,
  test,
  waitUntilSynced,
} from './support/fixtures';
import { addPhoto, getPhotoTiles } from './support/photos';
import { openPointCheckout, recordVerdict } from './support/points';
import { getPunchDetail, getPunchRows, openPunchList } from './support/punch';

async function openCheckout(page: Page) {
  await openProject(page);
  await openPointCheckout(page, 'AHU-1');
  return page;
}

async function failWithEvidenceOffline(page: Page, comment: string) {
  await setOffline(page, true);
  await pressButton(page, 'Fail');
  await addPhoto(page, page.getByRole('dialog').last());
  await pressButton(page, 'Save');
  await openTab(page, 'Punch list');
  await getField(page, 'Add a comment').fill(comment);
  await pressButton(page, 'Comment');
  await expect(getPunchDetail(page).getByRole('listitem').last()).toContainText(comment);
}

test('punch: two devices that fail one point offline share one item', async ({ openDevice }) => {
  const { technician, lead, manager } = await seedScenario('small');
  const technicianPage = await openCheckout(await openDevice(technician));
  const leadPage = await openCheckout(await openDevice(lead));
  await failWithEvidenceOffline(technicianPage, 'Reads 10 degrees high');
  await failWithEvidenceOffline(leadPage, 'Sensor is in direct sun');

  for (const page of [technicianPage, leadPage]) {
    await setOffline(page, false);
    await waitUntilSynced(page);
  }

  const managerPage = await openPunchList(await openDevice(manager));
  await expect(getPunchRows(managerPage)).toHaveText([/#1.*Open/]);
  await expect(getPhotoTiles(getPunchDetail(managerPage)).locator('img')).toHaveCount(2);
  await expect(getPunchDetail(managerPage).getByRole('listitem')).toHaveText([
    /failed the point/,
    /Reads 10 degrees high/,
    /Sensor is in direct sun/,
  ]);
});

test('punch: resolving the item of a failed point leads to its retest', async ({ openDevice }) => {
  const page = await openCheckout(await openDevice((await seedScenario('small')).technician));
  await recordVerdict(page, 'Fail');
  await openTab(page, 'Punch list');
  await pressButton(page, 'Start work');
  await pressButton(page, 'Resolve');

  await pressButton(page, 'Retest point');

  await expect(page.getByRole('heading', { name: 'Outside air temp' })).toBeVisible();
});
